import { StyleSheet, View } from 'react-native';

/**
 * A filled circle that centers its children.
 * @param {{ size: number, fill: string, style?: object, children?: import('react').ReactNode }} props
 */
export function Circle({ size, fill, style, children }) {
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: fill },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
