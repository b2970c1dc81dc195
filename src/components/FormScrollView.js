import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomPadding } from '../hooks/useBottomPadding';
import { createThemedStyles } from '../styles/createThemedStyles';
import { sizes } from '../styles/tokens';
import { ScrollFade } from './ScrollFade';

/** Distance from the caret to the keyboard: the rest of the field plus its error message. */
const KEYBOARD_OFFSET = 64;

/**
 * The scrolling body of a screen. It has the screen margins and keeps the focused field above the
 * keyboard. Other props go to `ScrollView`.
 * @param {import('react-native').ScrollViewProps} props
 */
export function FormScrollView({ contentContainerStyle, ...scrollViewProps }) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding(sizes.scrollFadeHeight);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        {...scrollViewProps}
        contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      />
      <ScrollFade />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
