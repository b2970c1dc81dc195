import { useTranslation } from 'react-i18next';

import { Tag } from '../Tag';

const APPEARANCES = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
};

/**
 * Marks a file that is not on the server.
 * @param {{ uploadState: 'pending' | 'failed' | 'uploaded', style?: object }} props
 */
export function UploadStateTag({ uploadState, style }) {
  const { t } = useTranslation();
  if (uploadState === 'uploaded') return null;
  return (
    <Tag {...APPEARANCES[uploadState]} label={t(`documents.upload.${uploadState}`)} style={style} />
  );
}
