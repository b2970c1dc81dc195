import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { SearchField } from '../SearchField';
import { useRecords } from '../../hooks/useRecords';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { ColorGrid } from './ColorGrid';

function getMarkerProps({ id, name, active }, defaultId, t) {
  if (!active) {
    return {
      labelIcon: 'eye-off-outline',
      accessibilityLabel: t('colors.picker.inactiveOption', { name }),
    };
  }
  if (id !== defaultId) return {};
  return { labelIcon: 'star', accessibilityLabel: t('colors.picker.defaultOption', { name }) };
}

/**
 * A search field above a grid of the workspace's colors, of which one is selected.
 * @param {object} props
 * @param {(color: import('../../entities/types').EntityRecord) => boolean} props.isOffered
 * @param {string | null} [props.selectedId]
 * @param {string | null} [props.defaultId] Marked with a star.
 * @param {(color: import('../../entities/types').EntityRecord) => void} props.onSelect
 * @param {import('./ColorGrid').Tile} [props.firstTile] Hidden during a search.
 * @param {(query: string) => void} [props.onCreate] Adds a last tile for a new color.
 */
export function ColorChooser({ isOffered, selectedId, defaultId, onSelect, firstTile, onCreate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const query = text.trim();
  const offeredColors = useRecords('color').filter(isOffered);
  const matchingColors = useRecords('color', { query }).filter(isOffered);

  const colorTiles = matchingColors.map((color) => ({
    id: color.id,
    label: color.name,
    hex: color.hex,
    isChecked: color.id === selectedId,
    onPress: () => onSelect(color),
    ...getMarkerProps(color, defaultId, t),
  }));
  const lastTile = onCreate && {
    id: 'new',
    role: 'button',
    icon: 'plus',
    label: t('entities.color.new'),
    onPress: () => onCreate(query),
  };

  return (
    <>
      {offeredColors.length > 0 && (
        <SearchField
          variant="sheet"
          placeholder={t('entities.color.search')}
          value={text}
          onChangeText={setText}
          style={styles.search}
        />
      )}
      {matchingColors.length === 0 && (
        <AppText color="textSecondary" style={styles.message}>
          {query ? t('common.noMatches', { query }) : t('entities.color.empty')}
        </AppText>
      )}
      <ColorGrid
        role="radiogroup"
        tiles={[!query && firstTile, ...colorTiles, lastTile].filter(Boolean)}
        reservedTileCount={[firstTile, ...offeredColors, lastTile].filter(Boolean).length}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  search: { marginHorizontal: spacing.xl, marginBottom: spacing.sm },
  message: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.xs },
}));
