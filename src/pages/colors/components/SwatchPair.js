import { StyleSheet, View } from 'react-native';

import { Swatch } from '../../../components/Swatch';

const SIZE = 32;

/**
 * One swatch split between two colors, for comparing them.
 * @param {{ leftHex: string, rightHex: string }} props
 */
export function SwatchPair({ leftHex, rightHex }) {
  return (
    <View style={styles.pair}>
      <View style={styles.half}>
        <Swatch hex={leftHex} size={SIZE} />
      </View>
      <View style={[styles.half, styles.rightHalf]}>
        <Swatch hex={rightHex} size={SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 1 },
  half: { width: SIZE / 2, overflow: 'hidden' },
  rightHalf: { alignItems: 'flex-end' },
});
