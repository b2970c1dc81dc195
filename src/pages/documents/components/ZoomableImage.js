import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useZoomGesture } from '../hooks/useZoomGesture';

/** @param {{ uri: string, label: string, onError: () => void }} props */
export function ZoomableImage({ uri, label, onError }) {
  const { t } = useTranslation();
  const { gesture, zoomStyle, onLayout } = useZoomGesture();

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityHint={t('documents.viewer.zoomHint')}
        collapsable={false}
        onLayout={onLayout}
        style={styles.viewport}
      >
        <Animated.Image
          accessibilityIgnoresInvertColors
          source={{ uri }}
          resizeMode="contain"
          // Android otherwise decodes a local file at the view's size, which blurs it when zoomed.
          resizeMethod="scale"
          onError={onError}
          style={[StyleSheet.absoluteFill, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
