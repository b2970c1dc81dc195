import { SectionList } from 'react-native';

import { useBottomPadding } from '../hooks/useBottomPadding';
import { useTheme } from '../styles/useTheme';
import { CardItem } from './CardItem';
import { ScrollFade } from './ScrollFade';
import { SectionHeader } from './SectionHeader';

/**
 * A screen's `SectionList`, in which each section is a card under a `SectionHeader`. A section may
 * have that header's `title`, `helpTopic` and `trailing`. With `hasFooterRow`, its footer ends the card.
 * Other props go to `SectionList`.
 * @param {import('react-native').SectionListProps} props
 */
export function CardSectionList({ renderItem, contentContainerStyle, ...listProps }) {
  const { sizes, spacing } = useTheme();
  const paddingBottom = useBottomPadding(sizes.scrollFadeHeight);

  return (
    <>
      <SectionList
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        {...listProps}
        contentContainerStyle={[
          { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom },
          contentContainerStyle,
        ]}
        renderSectionHeader={({ section: { title, helpTopic, trailing } }) => (
          <SectionHeader title={title} helpTopic={helpTopic} trailing={trailing} />
        )}
        renderItem={(info) => (
          <CardItem
            isFirst={info.index === 0}
            isLast={info.index === info.section.data.length - 1 && !info.section.hasFooterRow}
          >
            {renderItem(info)}
          </CardItem>
        )}
      />
      <ScrollFade />
    </>
  );
}
