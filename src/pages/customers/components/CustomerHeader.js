import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppHeader } from '../../../components/AppHeader';
import { AppText } from '../../../components/AppText';
import { ColorChip } from '../../../components/ColorChip';
import { RecordIcon } from '../../../components/records/RecordIcon';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useRecordSummary } from '../../../hooks/useRecordSummary';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { sizes } from '../../../styles/tokens';

const MAX_HEADLINE_LENGTH = 36;

/** @param {{ customer: import('../../../entities/types').EntityRecord }} props */
export function CustomerHeader({ customer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow } = useWindowLayout();
  const { openEditor } = useRecordNavigation();
  const { summary, color } = useRecordSummary(customer);
  const editAction = {
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: () => openEditor(customer),
  };

  return (
    <AppHeader actions={[editAction]} helpTopic="customers.detail">
      <View style={styles.identity}>
        <RecordIcon record={customer} hex={color?.hex} size={isNarrow ? 44 : 56} />
        <View style={styles.texts}>
          <AppText
            role="heading"
            variant={isNarrow || customer.name.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
            color="onHeader"
            maxFontSizeMultiplier={sizes.maxHeaderFontScale}
            numberOfLines={3}
          >
            {customer.name}
          </AppText>
          <View style={styles.summary}>
            <AppText
              color="onHeaderSecondary"
              maxFontSizeMultiplier={sizes.maxHeaderFontScale}
              numberOfLines={1}
              style={styles.summaryText}
            >
              {summary}
            </AppText>
            {color && <ColorChip name={color.name} hex={color.hex} />}
          </View>
        </View>
      </View>
    </AppHeader>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: spacing.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  summaryText: { maxWidth: '100%' },
}));
