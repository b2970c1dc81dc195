import { DocumentsScreen } from './DocumentsScreen';
import { DocumentViewerScreen } from './DocumentViewerScreen';
import { ImageEditorScreen } from './ImageEditorScreen';
import { ImagesScreen } from './ImagesScreen';

export const routes = [
  { name: 'Documents', component: DocumentsScreen, helpTopic: 'documents.list' },
  { name: 'DocumentViewer', component: DocumentViewerScreen, helpTopic: 'documents.viewer' },
  { name: 'Images', component: ImagesScreen, helpTopic: 'image.list' },
  { name: 'ImageEditor', component: ImageEditorScreen, helpTopic: 'image.editor' },
];
