import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../styles/useTheme';
import { CardItem } from './CardItem';
import { ScrollFade } from './ScrollFade';

/**
 * A screen's `FlatList`, whose rows form one card and scroll clear of the `Fab`. Other props go to
 * `FlatList`.
 * @param {import('react-native').FlatListProps & { dividerInset?: number }} props
 */
export function CardList({ data, renderItem, dividerInset, contentContainerStyle, ...listProps }) {
  const { sizes, spacing } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + sizes.listBottomPadding;

  return (
    <>
      <FlatList
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        {...listProps}
        data={data}
        contentContainerStyle={[
          { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom },
          contentContainerStyle,
        ]}
        renderItem={(info) => (
          <CardItem
            isFirst={info.index === 0}
            isLast={info.index === data.length - 1}
            dividerInset={dividerInset}
          >
            {renderItem(info)}
          </CardItem>
        )}
      />
      <ScrollFade />
    </>
  );
}
