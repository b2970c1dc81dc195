import { Keyboard, useWindowDimensions, View } from 'react-native';

import { FittedText } from '../FittedText';
import { Icon } from '../Icon';
import { SheetList } from '../SheetList';
import { Swatch } from '../Swatch';
import { Touchable } from '../Touchable';
import { useAdapters } from '../../hooks/useAdapters';
import { createThemedStyles } from '../../styles/createThemedStyles';

const MAX_COLUMN_COUNT = 4;
/** At the default text size. Larger text gets fewer columns. */
const MIN_COLUMN_WIDTH = 80;
const ROW_HEIGHT = 92;
/** Room for a second line in the last row's labels. */
const LAST_ROW_EXTRA_HEIGHT = 12;
const SWATCH_SIZE = 48;

/**
 * @typedef {object} Tile
 * @property {string} id
 * @property {string} label
 * @property {() => void} onPress
 * @property {'radio' | 'checkbox' | 'button'} [role] Defaults to `radio`.
 * @property {string} [hex] Without it, the tile shows `icon`.
 * @property {string} [icon]
 * @property {string} [labelIcon] Shown before the label.
 * @property {string} [accessibilityLabel] Says what `labelIcon` means.
 * @property {boolean} [isChecked]
 */

/**
 * A scrolling grid of named swatches, for a sheet. Other props go to `FlatList`.
 * @param {object} props
 * @param {Tile[]} props.tiles
 * @param {number} [props.reservedTileCount] Sets the height, so that a search does not resize the sheet.
 */
export function ColorGrid({ tiles, reservedTileCount = tiles.length, ...listProps }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.min(Math.ceil(width / fontScale / MIN_COLUMN_WIDTH), MAX_COLUMN_COUNT);
  const rowCount = Math.ceil(reservedTileCount / columnCount);

  return (
    <SheetList
      // `numColumns` cannot change on a mounted list.
      key={columnCount}
      {...listProps}
      data={tiles}
      numColumns={columnCount}
      alwaysBounceVertical={false}
      renderItem={({ item }) => <ColorTile {...item} width={`${100 / columnCount}%`} />}
      style={{ height: rowCount * ROW_HEIGHT + LAST_ROW_EXTRA_HEIGHT }}
      contentContainerStyle={styles.grid}
    />
  );
}

function ColorTile({
  role = 'radio',
  label,
  accessibilityLabel = label,
  hex,
  icon,
  labelIcon,
  isChecked,
  width,
  onPress,
}) {
  const styles = useStyles();
  const { haptics } = useAdapters();
  const isHighlighted = isChecked || role === 'button';

  const pressTile = () => {
    Keyboard.dismiss();
    haptics.notifySelection();
    onPress();
  };

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={pressTile}
      style={[styles.tile, { width }]}
    >
      {hex ? (
        <Swatch hex={hex} size={SWATCH_SIZE} selected={isChecked} />
      ) : (
        <View style={[styles.iconBox, isChecked && styles.checkedIconBox]}>
          <Icon name={icon} size={22} color={isHighlighted ? 'primary' : 'textSecondary'} />
        </View>
      )}
      <View style={styles.labelRow}>
        {labelIcon && <Icon name={labelIcon} size={13} color={isChecked ? 'primary' : undefined} />}
        <FittedText
          variant="bodySmall"
          weight={isChecked ? 'semibold' : 'medium'}
          color={isHighlighted ? 'primary' : 'textPrimary'}
          align="center"
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </FittedText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  grid: { paddingHorizontal: spacing.xl },
  tile: {
    minHeight: ROW_HEIGHT,
    alignItems: 'center',
    gap: 6,
    paddingTop: spacing.md,
    paddingHorizontal: 2,
  },
  iconBox: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: SWATCH_SIZE * 0.3,
    borderColor: colors.outline,
  },
  checkedIconBox: {
    borderWidth: 2,
    borderStyle: 'solid',
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  labelRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { flexShrink: 1 },
}));
