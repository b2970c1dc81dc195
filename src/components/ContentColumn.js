import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../styles/createThemedStyles';

/** Keeps its children clear of the side insets, and centers them at a readable width on tablets. */
export function ContentColumn({ style, children }) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();

  return (
    <View style={[styles.column, { paddingLeft: left, paddingRight: right }, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
}));
