import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { EntryRow } from '../../../components/audit/EntryRow';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { useFormatRecentTime } from '../hooks/useFormatRecentTime';

/**
 * Something that needs the user: what happened, why, and what they can do.
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.at An instant.
 * @param {string} props.reason A few words, in the color of `tone`.
 * @param {string} props.explanation
 * @param {{ label: string, onPress: () => void }[]} props.buttons The first is emphasized.
 * @param {'error' | 'warning'} [props.tone]
 * @param {string} [props.icon]
 * @param {() => void} [props.onPress]
 */
export function ProblemRow({
  title,
  at,
  reason,
  explanation,
  buttons,
  tone = 'error',
  icon = 'alert-circle-outline',
  onPress,
}) {
  const styles = useStyles();
  const { isNarrow } = useWindowLayout();
  const formatTime = useFormatRecentTime();

  return (
    <View>
      <EntryRow
        leading={<IconCircle icon={icon} tone={tone} />}
        title={title}
        time={formatTime(at)}
        onPress={onPress}
        style={styles.row}
      >
        <View>
          <AppText variant="bodySmall" weight="semibold" color={tone}>
            {reason}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {explanation}
          </AppText>
        </View>
      </EntryRow>
      <View style={[styles.buttons, isNarrow && styles.narrowButtons]}>
        {buttons.map((button, index) => (
          <Button
            key={button.label}
            compact
            variant={index === 0 ? 'tonal' : 'text'}
            accessibilityHint={title}
            {...button}
            style={isNarrow && styles.narrowButton}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: { paddingBottom: spacing.xs },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingTop: 6,
    paddingBottom: 10,
    paddingLeft: sizes.rowDividerInset,
    paddingRight: spacing.sm,
  },
  narrowButtons: { paddingLeft: spacing.lg, paddingRight: spacing.lg },
  narrowButton: { flexGrow: 1 },
}));
