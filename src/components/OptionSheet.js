import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../hooks/useAdapters';
import { createThemedStyles } from '../styles/createThemedStyles';
import { createSearchMatcher, createSearchText } from '../utils/text';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { RadioRow } from './RadioRow';
import { SearchField } from './SearchField';
import { SheetList } from './SheetList';

/**
 * @typedef {object} Option
 * @property {string | number | boolean | null} value
 * @property {string} label
 * @property {string} [description]
 * @property {import('react').ReactNode} [leading]
 * @property {import('react').ReactNode} [trailing]
 * @property {boolean} [disabled]
 */

/**
 * A sheet for a single choice. A tap calls `onDismiss` and then `onSelect`. Other props go to
 * `BottomSheet`.
 * @param {object} props
 * @param {Option[]} props.options
 * @param {Option['value']} props.value The selected value.
 * @param {(value: Option['value']) => void} props.onSelect
 * @param {string} [props.searchPlaceholder] Adds a field that searches labels and descriptions.
 * @param {import('react').ReactNode} [props.children] Shown above the options.
 */
export function OptionSheet({
  options,
  value,
  onSelect,
  searchPlaceholder,
  children,
  ...sheetProps
}) {
  const { haptics } = useAdapters();

  const selectOption = (option) => {
    haptics.notifySelection();
    sheetProps.onDismiss();
    onSelect(option.value);
  };

  return (
    <BottomSheet scrollable={false} tall={Boolean(searchPlaceholder)} {...sheetProps}>
      <OptionList
        options={options}
        value={value}
        searchPlaceholder={searchPlaceholder}
        header={children}
        onSelect={selectOption}
      />
    </BottomSheet>
  );
}

function filterOptions(options, query) {
  if (!query) return options;
  const matchesQuery = createSearchMatcher(query);
  return options.filter(({ label, description }) =>
    matchesQuery(createSearchText([label, description])),
  );
}

function OptionList({ options, value, searchPlaceholder, header, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');

  return (
    <>
      {Boolean(searchPlaceholder) && (
        <SearchField
          variant="sheet"
          placeholder={searchPlaceholder}
          value={query}
          onChangeText={setQuery}
          style={styles.inset}
        />
      )}
      <SheetList
        role="radiogroup"
        data={filterOptions(options, query)}
        initialNumToRender={20}
        keyExtractor={(option) => String(option.value)}
        ListHeaderComponent={header ? <>{header}</> : null}
        ListHeaderComponentStyle={styles.inset}
        ListEmptyComponent={
          query ? (
            <AppText color="textSecondary" align="center" style={styles.noMatches}>
              {t('common.noMatches', { query })}
            </AppText>
          ) : null
        }
        renderItem={({ item: option }) => (
          <RadioRow
            {...option}
            selected={option.value === value}
            onPress={() => onSelect(option)}
            style={styles.row}
          />
        )}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  inset: { marginHorizontal: spacing.xl, marginBottom: spacing.sm },
  row: { paddingHorizontal: spacing.xl },
  noMatches: { padding: spacing.xxl },
}));
