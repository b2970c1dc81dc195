import { View } from 'react-native';

import { useTintColors } from '../hooks/useTintColors';
import { createThemedStyles } from '../styles/createThemedStyles';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';

/**
 * A color with its name, readable for any `hex` in both themes. In a column, set `alignItems` on
 * the parent so that the chip does not stretch.
 * @param {{ name: string, hex: string, style?: object }} props
 */
export function ColorChip({ name, hex, style }) {
  const styles = useStyles();
  const { label, fill, needsBorder } = useTintColors(hex);

  return (
    <View
      style={[
        styles.chip,
        { backgroundColor: fill, borderColor: fill },
        needsBorder && styles.bordered,
        style,
      ]}
    >
      <ColorDot hex={hex} size={10} />
      <AppText
        variant="caption"
        weight="semibold"
        color={label}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  chip: {
    minHeight: 24,
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 7,
    paddingRight: 9,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  bordered: { borderColor: colors.fieldBorder },
  name: { flexShrink: 1 },
}));
