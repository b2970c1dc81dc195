import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { AuditValue } from './AuditValue';
import { ChangeArrow } from './ChangeArrow';

function getLeadingText({ field, eventLabel, t }) {
  if (!field) return eventLabel;
  // Two chips need the whole line, and say by themselves that a color changed.
  if (field.oldValue?.hex && field.newValue.hex) return null;
  return t('audit.summaryLabel', {
    label: field.oldValue || !eventLabel ? field.label : eventLabel,
  });
}

/**
 * One line that says what an entry changed, such as "City: Leeds → York".
 * @param {object} props
 * @param {import('../../services/audit/describeEntry').DescribedField} [props.field]
 * @param {number} props.otherCount
 * @param {string} [props.eventLabel] Omitted when the row's title already shows it.
 */
export function EntrySummary({ field, otherCount, eventLabel }) {
  const { t } = useTranslation();
  if (!field && !eventLabel) return null;
  const leadingText = getLeadingText({ field, eventLabel, t });

  return (
    <View style={styles.line}>
      {leadingText !== null && <AppText color="textSecondary">{leadingText}</AppText>}
      {field?.oldValue && <AuditValue value={field.oldValue} numberOfLines={1} />}
      {field && (
        <View style={styles.newValue}>
          {field.oldValue && <ChangeArrow size={16} />}
          <AuditValue
            value={field.newValue}
            emphasized={field.isApplied}
            struck={!field.isApplied}
            numberOfLines={1}
          />
        </View>
      )}
      {otherCount > 0 && (
        <AppText variant="bodySmall" color="textSecondary">
          {t('audit.moreFields', { count: otherCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 5 },
  newValue: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
});
