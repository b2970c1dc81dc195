import { View } from 'react-native';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { createThemedStyles } from '../styles/createThemedStyles';
import { AppText } from './AppText';
import { FittedText } from './FittedText';
import { HelpButton } from './HelpButton';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A label with its current value, which is blue when a tap changes it. With large text the value
 * moves below the label. Other props go to the row.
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
  const isStacked = useWindowLayout().columnCount === 1;
  const isPressable = Boolean(onPress) && !locked;
  const Row = isPressable ? Touchable : View;
  const pressProps = isPressable ? { onPress, feedback: 'highlight' } : { accessible: true };
  const isValueEditable = isPressable && !chevron && !valueColor;

  return (
    <View style={styles.container}>
      <Row {...pressProps} {...rowProps} style={[styles.row, helpTopic && styles.rowBeforeHelp]}>
        <View style={isStacked ? styles.stackedContent : styles.content}>
          <View style={!isStacked && styles.labels}>
            <FittedText weight="medium">{label}</FittedText>
            {Boolean(description) && (
              <AppText variant="bodySmall" color="textSecondary">
                {description}
              </AppText>
            )}
          </View>
          <View style={[styles.values, !isStacked && styles.inlineValues]}>
            {locked && <Icon name="lock-outline" size={15} />}
            {Boolean(value) && (
              <AppText
                align={isStacked ? 'left' : 'right'}
                color={valueColor ?? (isValueEditable ? 'primary' : 'textSecondary')}
                weight={isValueEditable ? 'medium' : 'regular'}
                numberOfLines={2}
                style={styles.value}
              >
                {value}
              </AppText>
            )}
            {trailing}
          </View>
        </View>
        {chevron && <Icon name="chevron-right" color="outline" style={styles.chevron} />}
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
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  rowBeforeHelp: { paddingRight: 0 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedContent: { flex: 1, gap: 2 },
  labels: { flex: 1 },
  values: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  inlineValues: { maxWidth: '58%' },
  value: { flexShrink: 1 },
  chevron: { marginRight: -6 },
}));
