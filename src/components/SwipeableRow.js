import { useCallback, useState } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useAdapters } from '../hooks/useAdapters';
import { createThemedStyles } from '../styles/createThemedStyles';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * Reveals `action` on a left swipe, and offers it as the accessibility action `action.name`.
 * @example
 * <SwipeableRow action={action} onPress={openRecord}>
 *   {(rowProps) => <ListRow title={name} {...rowProps} />}
 * </SwipeableRow>
 * @param {object} props
 * @param {{ name: string, label: string, icon: string, tone?: 'error' | 'warning' | 'primary' | 'success', onPress: () => void }} props.action
 * @param {() => void} props.onPress The row's tap handler. Not called for a swipe.
 * @param {(rowProps: object) => import('react').ReactNode} props.children
 */
export function SwipeableRow({ action, onPress, children }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { haptics } = useAdapters();
  const [isRevealed, setIsRevealed] = useState(false);
  // Stable callbacks, so that revealing the action does not rebuild the gesture in mid-swipe.
  const revealAction = useCallback(() => setIsRevealed(true), []);
  const hideAction = useCallback(() => setIsRevealed(false), []);

  const renderAction = (_progress, _translation, swipeable) => (
    <Touchable
      aria-hidden={!isRevealed}
      disabled={!isRevealed}
      onPress={() => {
        swipeable.close();
        action.onPress();
      }}
      style={[styles.action, isRevealed && { backgroundColor: colors[action.tone ?? 'error'] }]}
    >
      {isRevealed && (
        <>
          <Icon name={action.icon} size={22} color="onPrimary" />
          <AppText
            variant="caption"
            weight="semibold"
            color="onPrimary"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {action.label}
          </AppText>
        </>
      )}
    </Touchable>
  );

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={revealAction}
      onSwipeableWillOpen={haptics.notifySelection}
      onSwipeableClose={hideAction}
      childrenContainerStyle={styles.row}
    >
      {children({
        // The release that ends a swipe can also reach the row as a press.
        onPress: () => {
          if (!isRevealed) onPress();
        },
        accessibilityActions: [{ name: action.name, label: action.label }],
        onAccessibilityAction: ({ nativeEvent }) => {
          if (nativeEvent.actionName === action.name) action.onPress();
        },
      })}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { backgroundColor: colors.surface },
  action: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
  },
}));
