import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useAdapters } from '../../../hooks/useAdapters';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { darkColors } from '../../../styles/tokens';
import { useTheme } from '../../../styles/useTheme';

/**
 * The pages of a local PDF, with the number of the current one.
 * @param {{ uri: string, onError: () => void }} props
 */
export function PdfPages({ uri, onError }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { PdfViewer } = useAdapters();
  const [position, setPosition] = useState(null);

  return (
    <View style={styles.container}>
      <PdfViewer
        uri={uri}
        backgroundColor={colors.background}
        onPageChange={setPosition}
        onError={onError}
      />
      {position && (
        <View style={styles.position}>
          <AppText variant="caption" color="onHeader" tabular>
            {t('documents.viewer.pagePosition', position)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  container: { flex: 1 },
  position: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.full,
    // Pages are white in both themes.
    backgroundColor: darkColors.surface,
    pointerEvents: 'none',
  },
}));
