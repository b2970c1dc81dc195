import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { getEntityDefinition } from '../../../entities';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/**
 * Stands in the image form until a picture is chosen.
 * @param {{ picker: ReturnType<typeof import('../../../hooks/useFilePicker').useFilePicker>, isInvalid: boolean }} props
 */
export function EmptyPictureFrame({ picker, isInvalid }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.frame, isInvalid && styles.invalid]}>
      <EmptyState
        compact
        icon="image-plus-outline"
        tint={getEntityDefinition('image').tint}
        title={t('documents.images.noPicture')}
        message={t('documents.images.hint')}
        action={{
          label: t('documents.images.choose'),
          loading: picker.isProcessing,
          onPress: picker.openPicker,
        }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  frame: {
    minHeight: 240,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radii.card,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
}));
