import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useHelp } from '../hooks/useHelp';
import { getTopicTitle } from '../locales/i18n';
import { createThemedStyles } from '../styles/createThemedStyles';
import { useTheme } from '../styles/useTheme';
import { Circle } from './Circle';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/**
 * The "?" that opens a help topic. Its accessibility label is "Help: topic title".
 * @param {{ topic: string, variant?: 'inline' | 'header', style?: object }} props
 */
export function HelpButton({ topic, variant = 'inline', style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { openHelp, openTopicId } = useHelp();
  const label = t('help.buttonLabel', { title: getTopicTitle(topic, t) });
  const openTopic = () => openHelp(topic);

  if (variant === 'header') {
    return (
      <IconButton
        icon="help-circle-outline"
        size={22}
        color="onHeader"
        label={label}
        onPress={openTopic}
        style={style}
      />
    );
  }

  return (
    <Pressable role="button" aria-label={label} onPress={openTopic} style={[styles.target, style]}>
      {({ pressed }) => {
        const isActive = pressed || openTopicId === topic;
        return (
          <Circle size={20} fill={isActive ? colors.primary : colors.surfaceVariant}>
            <Icon name="help" size={12} color={isActive ? 'onPrimary' : 'textSecondary'} />
          </Circle>
        );
      }}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
