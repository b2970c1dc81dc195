import { useState } from 'react';
import { Image, View } from 'react-native';

import { useStoredFile } from '../../hooks/useStoredFile';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { Icon } from '../Icon';

function getPlaceholderIcon({ uri, error }) {
  if (['offline', 'file_not_uploaded'].includes(error?.code)) return 'cloud-outline';
  return uri || error ? 'image-broken-variant' : 'image-outline';
}

/**
 * The picture of an image or a photo document, and an icon while this device has no copy.
 * @param {object} props
 * @param {import('../../services/files/recordFiles').FileRecord} props.record
 * @param {'cover' | 'contain'} [props.resizeMode]
 * @param {object} props.style Must set the size.
 */
export function StoredImage({ record, resizeMode = 'contain', style }) {
  const styles = useStyles();
  const file = useStoredFile(record);
  const [undecodableUri, setUndecodableUri] = useState(null);

  if (!file.uri || file.uri === undecodableUri) {
    return (
      <View style={[style, styles.placeholder]}>
        <Icon name={getPlaceholderIcon(file)} color="outline" />
      </View>
    );
  }
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={{ uri: file.uri }}
      resizeMode={resizeMode}
      // Android otherwise keeps the full-size bitmap of every thumbnail in memory.
      resizeMethod="resize"
      onError={() => setUndecodableUri(file.uri)}
      style={style}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
}));
