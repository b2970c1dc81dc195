import { StyleSheet, View } from 'react-native';

import { ColorDot } from '../../../components/ColorDot';
import { useRecords } from '../../../hooks/useRecords';

const MAX_DOT_COUNT = 5;

/** The first few of the workspace's active colors. */
export function ColorDots() {
  const colors = useRecords('color', { status: 'active' });

  return (
    <View style={styles.dots}>
      {colors.slice(0, MAX_DOT_COUNT).map(({ id, hex }) => (
        <ColorDot key={id} hex={hex} size={8} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 2 },
});
