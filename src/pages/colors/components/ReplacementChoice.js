import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ColorChooser } from '../../../components/colors/ColorChooser';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useRecords, useSettings } from '../../../hooks/useRecords';
import { useMembership } from '../../../hooks/useSync';
import { findDefaultSettings } from '../../../services/colors/colorDefaults';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { getSaveErrorMessage } from '../../../utils/errorMessage';
import { useUsageCounts } from '../hooks/useUsageCounts';

/**
 * The first step of "Replace with…", or the reason why it cannot start.
 * @param {{ replacement: import('../hooks/useColorReplacement').ColorReplacement }} props
 */
export function ReplacementChoice({ replacement: { state, selectTarget, moveReferrers } }) {
  const { source, target, error } = state;
  const { t } = useTranslation();
  const styles = useStyles();
  const { isAdmin } = useMembership();
  const { openNewRecord } = useRecordNavigation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isDefault = findDefaultSettings(useSettings(), source.id).length > 0;
  const isOffered = (color) => color.active && color.id !== source.id;
  const hasTargets = useRecords('color').some(isOffered);
  const count = useUsageCounts().get(source.id);

  if (isDefault && !isAdmin) {
    return (
      <ScrollView alwaysBounceVertical={false}>
        <EmptyState
          compact
          icon="lock-outline"
          title={t('colors.replace.adminOnlyTitle')}
          message={t('colors.replace.adminOnlyMessage', { name: source.name })}
        />
      </ScrollView>
    );
  }
  if (!hasTargets) {
    return (
      <ScrollView alwaysBounceVertical={false}>
        <EmptyState
          compact
          icon="palette-outline"
          title={t('colors.replace.noColorsTitle')}
          message={t('colors.replace.noColorsMessage')}
          action={{ label: t('entities.color.add'), onPress: () => openNewRecord('color') }}
        />
      </ScrollView>
    );
  }
  return (
    <>
      <ColorChooser isOffered={isOffered} selectedId={target?.id} onSelect={selectTarget} />
      <View style={isKeyboardVisible ? styles.hidden : styles.footer}>
        {error && (
          <Notice
            tone="error"
            title={t('colors.replace.failed')}
            message={getSaveErrorMessage(error, t)}
          />
        )}
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {t(isDefault ? 'colors.replace.defaultConsequence' : 'colors.replace.consequence')}
        </AppText>
        <Button
          label={
            count
              ? t('colors.replace.confirm', { count })
              : t('colors.replace.confirmWithoutRecords')
          }
          disabled={!target}
          onPress={moveReferrers}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  hidden: { display: 'none' },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
}));
