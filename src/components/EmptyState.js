import { View } from 'react-native';

import { useHelp } from '../hooks/useHelp';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { createThemedStyles } from '../styles/createThemedStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { StateIllustration } from './StateIllustration';

/**
 * Says why there is nothing to show, and what to do next. It fills and centers in its parent.
 * @param {object} props
 * @param {string} props.icon
 * @param {string} [props.tint] A hex color. Takes precedence over `tone`.
 * @param {import('../styles/theme').Tone} [props.tone]
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {object} [props.action] `Button` props.
 * @param {object} [props.secondaryAction] `Button` props.
 * @param {object} [props.tertiaryAction] `Button` props.
 * @param {{ label: string, topic: string }} [props.help] A link to a help topic.
 * @param {boolean} [props.compact] Smaller, for a card or a sheet.
 */
export function EmptyState({
  icon,
  tint,
  tone,
  title,
  message,
  action,
  secondaryAction,
  tertiaryAction,
  help,
  compact,
}) {
  const styles = useStyles();
  const { isShort } = useWindowLayout();

  return (
    <View style={styles.container}>
      {compact || isShort ? (
        <IconCircle icon={icon} tint={tint} tone={tone} size={48} />
      ) : (
        <StateIllustration icon={icon} tint={tint} tone={tone} />
      )}
      <View
        style={[styles.texts, isShort && styles.textsBelowIcon, compact && styles.compactTexts]}
      >
        <AppText role="heading" variant={compact ? 'rowTitle' : 'headline'} align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant={compact ? 'bodySmall' : 'input'} color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {(action || secondaryAction || help) && (
        <View style={[styles.actions, compact && styles.compactActions]}>
          {action && <Button compact={compact} {...action} />}
          {secondaryAction && <Button variant="tonal" compact={compact} {...secondaryAction} />}
          {tertiaryAction && <Button variant="tonal" compact={compact} {...tertiaryAction} />}
          {help && <HelpLink compact={compact} {...help} />}
        </View>
      )}
    </View>
  );
}

function HelpLink({ label, topic, compact }) {
  const { openHelp } = useHelp();

  return <Button variant="text" compact={compact} label={label} onPress={() => openHelp(topic)} />;
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  texts: { width: '100%', maxWidth: 326, gap: spacing.sm, marginTop: 28 },
  textsBelowIcon: { marginTop: spacing.md },
  compactTexts: { gap: spacing.xs, marginTop: spacing.md },
  actions: { maxWidth: '100%', gap: spacing.sm, marginTop: spacing.xxl },
  compactActions: { marginTop: spacing.md },
}));
