import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { SettingRow } from '../../../components/SettingRow';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { formatUsageCount } from '../../../services/colors/colorUsage';
import { spacing } from '../../../styles/tokens';

/**
 * Opens the records that use a color, or moves them to another.
 * @param {object} props
 * @param {import('../../../entities/types').EntityRecord} props.color
 * @param {number} props.usageCount
 * @param {{ label: string, onPress: () => void }} props.replaceAction
 */
export function UsageSection({ color, usageCount, replaceAction }) {
  const { t } = useTranslation();
  const { openReferrers } = useRecordNavigation();

  return (
    <>
      <SectionHeader title={t('colors.editor.usage')} />
      <Card dividerInset={spacing.lg}>
        <SettingRow
          chevron
          label={t('records.referrers.title')}
          value={formatUsageCount(usageCount, t)}
          helpTopic="records.referrers"
          onPress={() => openReferrers(color)}
        />
        <SettingRow
          chevron
          label={replaceAction.label}
          helpTopic="colors.replace"
          onPress={replaceAction.onPress}
        />
      </Card>
    </>
  );
}
