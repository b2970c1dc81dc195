import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { AppText } from './AppText';
import { HelpButton } from './HelpButton';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A label with its current value, which is blue when a tap changes it. Other props go to the row.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.description] A second line below the label.
 * @param {string} [props.value]
 * @param {string} [props.valueColor] Overrides the color that follows from the other props.
 * @param {import('react').ReactNode} [props.trailing] Shown after the value, such as a `ColorChip`.
 * @param {boolean} [props.locked] Shows a padlock and ignores `onPress`.
 * @param {boolean} [props.chevron] Marks a row that opens another screen.
 * @param {string} [props.helpTopic]
 * @param {() => void} [props.onPress]
 */
export function SettingRow({
  label,
  description,
  value,
  valueColor,
  trailing,
  locked,
  chevron,
  helpTopic,
  onPress,
  ...rowProps
}) {
  const styles = useStyles();
  const isPressable = Boolean(onPress) && !locked;
  const Row = isPressable ? Touchable : View;
  const pressProps = isPressable ? { onPress, feedback: 'highlight' } : { accessible: true };
  const isValueEditable = isPressable && !chevron && !valueColor;

  return (
    <View style={styles.container}>
      <Row {...pressProps} {...rowProps} style={[styles.row, helpTopic && styles.rowBeforeHelp]}>
        <View style={styles.labels}>
          <AppText weight="medium">{label}</AppText>
          {Boolean(description) && (
            <AppText variant="bodySmall" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
        <View style={styles.values}>
          {locked && <Icon name="lock-outline" size={15} />}
          {Boolean(value) && (
            <AppText
              align="right"
              color={valueColor ?? (isValueEditable ? 'primary' : 'textSecondary')}
              weight={isValueEditable ? 'medium' : 'regular'}
              numberOfLines={2}
              style={styles.value}
            >
              {value}
            </AppText>
          )}
          {trailing}
          {chevron && <Icon name="chevron-right" color="outline" style={styles.chevron} />}
        </View>
      </Row>
      {helpTopic && <HelpButton topic={helpTopic} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  rowBeforeHelp: { paddingRight: 0 },
  labels: { flex: 1 },
  values: { maxWidth: '58%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { flexShrink: 1 },
  chevron: { marginRight: -6 },
}));
