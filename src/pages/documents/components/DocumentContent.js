import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { FormScrollView } from '../../../components/FormScrollView';
import { getFileType } from '../../../services/files/fileType';
import { createFileName } from '../../../utils/fileNames';
import { PdfPages } from './PdfPages';
import { ZoomableImage } from './ZoomableImage';

/**
 * Shows a local PDF or photo, and offers the share sheet for any file that it cannot show.
 * @param {{ document: import('../../../entities/types').EntityRecord, uri: string, onShare: () => void }} props
 */
export function DocumentContent({ document, uri, onShare }) {
  const { t } = useTranslation();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const fileType = getFileType(document);
  const markUnreadable = () => setIsUnreadable(true);

  if (fileType === 'pdf' && !isUnreadable) return <PdfPages uri={uri} onError={markUnreadable} />;
  if (fileType === 'photo' && !isUnreadable) {
    return <ZoomableImage uri={uri} label={document.title} onError={markUnreadable} />;
  }

  const explanation = isUnreadable
    ? {
        icon: 'file-alert-outline',
        tone: 'warning',
        title: t('documents.viewer.unreadableTitle'),
        message: t('documents.viewer.unreadableMessage'),
      }
    : {
        icon: 'file-outline',
        title: t('documents.viewer.noPreviewTitle'),
        message: t('documents.viewer.noPreviewMessage', { fileName: createFileName(document) }),
      };
  return (
    <FormScrollView>
      <EmptyState
        {...explanation}
        action={{ icon: 'open-in-new', label: t('documents.viewer.openWith'), onPress: onShare }}
      />
    </FormScrollView>
  );
}
