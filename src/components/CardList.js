import { FlatList, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../styles/useTheme';
import { CardItem } from './CardItem';
import { ScrollFade } from './ScrollFade';

/**
 * A hidden screen's cells measure zero. `FlatList` would cache that height and lose its scroll
 * position when the screen is shown again, so those layout events are dropped.
 */
function ListCell({ onLayout, onFocusCapture, style, children }) {
  const reportVisibleLayout = (event) => {
    if (event.nativeEvent.layout.height > 0) onLayout?.(event);
  };
  return (
    <View onLayout={reportVisibleLayout} onFocusCapture={onFocusCapture} style={style}>
      {children}
    </View>
  );
}

/** A scroll event that arrives after the screen is hidden has offset zero, so it is dropped too. */
function renderScrollView({ onScroll, ...scrollViewProps }) {
  const reportVisibleScroll = (event) => {
    if (event.nativeEvent.layoutMeasurement?.height !== 0) onScroll(event);
  };
  return <ScrollView {...scrollViewProps} onScroll={reportVisibleScroll} />;
}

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
        CellRendererComponent={ListCell}
        renderScrollComponent={renderScrollView}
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
