import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/**
 * The last step of "Replace with…". It offers to delete the replaced color once nothing uses it.
 * @param {object} props
 * @param {import('../hooks/useColorReplacement').ReplacementState} props.state
 * @param {() => void} props.onDelete
 * @param {() => void} props.onClose
 */
export function ReplacementResult({ state: { source, target, result }, onDelete, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openReferrers } = useRecordNavigation();
  const isComplete = result.skippedCount === 0;

  const showSkippedRecords = () => {
    onClose();
    openReferrers(source);
  };

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.result}>
      {(isComplete || result.movedCount > 0) && (
        <Notice
          tone="success"
          title={
            result.movedCount > 0
              ? t('colors.replace.moved', { count: result.movedCount, name: target.name })
              : t('colors.replace.replaced', { name: target.name })
          }
          message={isComplete && t('colors.replace.nowUnused', { name: source.name })}
        />
      )}
      {!isComplete && (
        <Notice
          tone="warning"
          title={t('colors.replace.skipped', { count: result.skippedCount })}
          message={t('colors.replace.skippedMessage')}
          action={{ label: t('colors.replace.showSkipped'), onPress: showSkippedRecords }}
        />
      )}
      <View style={styles.buttons}>
        {isComplete && (
          <Button
            variant="dangerTonal"
            icon="trash-can-outline"
            label={t('colors.replace.delete', { name: source.name })}
            onPress={onDelete}
          />
        )}
        <Button label={t('common.done')} onPress={onClose} />
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  result: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
}));
