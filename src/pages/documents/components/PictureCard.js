import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { StoredImage } from '../../../components/files/StoredImage';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { thumbnailColors } from '../../../styles/tokens';

/** A taller or wider picture is shown with margins. */
const MIN_ASPECT_RATIO = 4 / 3;
const MAX_ASPECT_RATIO = 2.5;

/**
 * Shows the newly chosen picture, or else the stored one, with its dimensions and size.
 * @param {object} props
 * @param {import('../../../entities/types').EntityRecord} [props.record]
 * @param {import('../../../services/files/compressImage').CompressedImage | null} props.picture
 * @param {ReturnType<typeof import('../../../hooks/useFilePicker').useFilePicker>} props.picker
 */
export function PictureCard({ record, picture, picker }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatFileSize } = useFormatters();
  const { width, height, sizeBytes } = picture ?? record;
  const aspectRatio = Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  const pictureStyle = [styles.picture, { aspectRatio }];

  return (
    <Card>
      {picture ? (
        <Image
          aria-hidden
          source={{ uri: picture.uri }}
          resizeMode="contain"
          style={pictureStyle}
        />
      ) : (
        <StoredImage record={record} style={pictureStyle} />
      )}
      <Divider />
      <ListRow
        title={t('documents.images.dimensions', { width, height })}
        subtitle={formatFileSize(sizeBytes)}
        numberOfLines={2}
        control={
          <Button
            variant="tonal"
            compact
            icon="image-edit-outline"
            label={t('documents.images.replace')}
            loading={picker.isProcessing}
            onPress={picker.openPicker}
            style={styles.button}
          />
        }
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  picture: { width: '100%', backgroundColor: thumbnailColors.paper },
  button: { maxWidth: '50%', marginLeft: spacing.sm, marginRight: spacing.lg },
}));
