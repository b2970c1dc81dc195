import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { HelpButton } from '../../../components/HelpButton';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { getOptionLabel } from '../../../entities/labels';
import { useDraftRecord } from '../../../hooks/useRecordForm';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { sizes, spacing } from '../../../styles/tokens';
import { PAPER_SIZES } from '../../../utils/paperSizes';
import { getPaperSize, InvoicePage } from './InvoicePage';

/** Display points per paper point. Both paper sizes share it, so their difference shows. */
const PREVIEW_SCALE = 0.33;

/**
 * A sample invoice in the layout that `form` holds at this moment. A tap enlarges it.
 * @param {{ form: import('../../../hooks/useRecordForm').RecordForm }} props
 */
export function LayoutPreview({ form }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const layout = useDraftRecord(form);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const sheetWidth = Math.min(useSafeAreaFrame().width, sizes.maxContentWidth);
  const caption = t('invoiceLayouts.preview.caption', {
    paperSize: getOptionLabel(layout.entityType, 'paperSize', layout.paperSize, t),
  });

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={t('invoiceLayouts.preview.enlarge')}
        onPress={() => setIsEnlarged(true)}
        style={styles.preview}
      >
        <View style={styles.pageArea}>
          <InvoicePage layout={layout} width={getPaperSize(layout).width * PREVIEW_SCALE} />
        </View>
        <View style={styles.caption}>
          <Icon name="magnify-plus-outline" size={16} color="primary" />
          <AppText variant="caption" color="primary">
            {caption}
          </AppText>
        </View>
      </Touchable>
      <HelpButton topic="invoiceLayout.preview" style={styles.help} />
      <BottomSheet
        visible={isEnlarged}
        title={t('invoiceLayouts.preview.title')}
        subtitle={caption}
        helpTopic="invoiceLayout.preview"
        onDismiss={() => setIsEnlarged(false)}
      >
        <InvoicePage
          layout={layout}
          width={sheetWidth - 2 * spacing.xl}
          style={styles.enlargedPage}
        />
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  container: {
    marginBottom: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  preview: { alignItems: 'center', gap: spacing.sm, padding: spacing.md, paddingTop: spacing.lg },
  // As high as the taller paper, so that the fields stay in place when the size changes.
  pageArea: { height: PAPER_SIZES.A4.height * PREVIEW_SCALE, justifyContent: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  help: { position: 'absolute', top: 0, right: 0 },
  enlargedPage: { marginTop: spacing.xs },
}));
