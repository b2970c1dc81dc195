import { ColorEditorScreen } from './ColorEditorScreen';
import { ColorsScreen } from './ColorsScreen';

export const routes = [
  { name: 'Colors', component: ColorsScreen, helpTopic: 'color.list' },
  { name: 'ColorEditor', component: ColorEditorScreen, helpTopic: 'color.editor' },
];
