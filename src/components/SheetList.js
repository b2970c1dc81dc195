import { FlatList } from 'react-native';

import { useScrollOverflow } from '../hooks/useScrollOverflow';
import { createThemedStyles } from '../styles/createThemedStyles';

/**
 * The `FlatList` of a `BottomSheet`. A line along its bottom edge shows that more rows follow.
 * @param {import('react-native').FlatListProps} props
 */
export function SheetList({ style, ...listProps }) {
  const styles = useStyles();
  const { hasOverflow, scrollViewProps } = useScrollOverflow('y');

  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      {...listProps}
      {...scrollViewProps}
      style={[styles.list, hasOverflow && styles.dividedList, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { borderBottomWidth: 1, borderBottomColor: colors.transparent },
  dividedList: { borderBottomColor: colors.divider },
}));
