import { View } from 'react-native';

import { useTintColors } from '../hooks/useTintColors';
import { createThemedStyles } from '../styles/createThemedStyles';
import { getIconColorOn } from '../utils/chipColors';
import { Icon } from './Icon';

const RING_OFFSET = 4;

/**
 * A rounded square of exactly `hex`. When `selected`, it has a check mark and a ring outside it.
 * @param {{ hex: string, size?: number, selected?: boolean, style?: object }} props
 */
export function Swatch({ hex, size = 40, selected, style }) {
  const styles = useStyles();
  const { needsBorder } = useTintColors(hex);
  const borderRadius = size * 0.3;

  return (
    <View style={[{ width: size, height: size }, style]}>
      <View
        style={[
          styles.fill,
          { borderRadius, backgroundColor: hex },
          needsBorder && styles.bordered,
        ]}
      >
        {selected && <Icon name="check" size={22} color={getIconColorOn(hex)} />}
      </View>
      {selected && <View style={[styles.ring, { borderRadius: borderRadius + RING_OFFSET }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  bordered: { borderWidth: 1, borderColor: colors.outline },
  ring: { position: 'absolute', inset: -RING_OFFSET, borderWidth: 2, borderColor: colors.primary },
}));
