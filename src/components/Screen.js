import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { ContentColumn } from './ContentColumn';

/**
 * The root of every screen. `header` and `footer` span the window; `children` fill the rest.
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] An `AppHeader`.
 * @param {import('react').ReactNode} [props.footer] A `BottomBar`.
 */
export function Screen({ header, footer, children }) {
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      {header}
      <ContentColumn style={styles.content}>{children}</ContentColumn>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
