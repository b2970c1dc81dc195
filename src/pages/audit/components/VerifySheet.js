import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { Notice } from '../../../components/Notice';
import { useOutbox, useSyncState } from '../../../hooks/useSync';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { getErrorMessage } from '../../../utils/errorMessage';
import { VerifyChecks } from './VerifyChecks';
import { VerifyProblem } from './VerifyProblem';

const APPEARANCES = {
  running: { icon: 'shield-search', tone: 'primary' },
  valid: { icon: 'shield-check', tone: 'success' },
  replaced: { icon: 'shield-alert', tone: 'warning' },
  invalid: { icon: 'shield-alert', tone: 'error' },
  failed: { icon: 'cloud-off-outline', tone: 'neutral' },
};

const selectIsHistoryReplaced = ({ notices }) =>
  notices.some(({ type }) => type === 'historyChanged');

function getOutcome({ isError, data }, isHistoryReplaced) {
  if (isError) return 'failed';
  if (!data) return 'running';
  if (!data.valid) return 'invalid';
  return isHistoryReplaced ? 'replaced' : 'valid';
}

/**
 * The progress and the result of "Verify audit trail".
 * @param {{ verification: import('@tanstack/react-query').UseMutationResult }} props
 */
export function VerifySheet({ verification }) {
  const { data: result, error, isIdle, mutate, reset } = verification;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const unsyncedCount = useOutbox().length;
  const outcome = getOutcome(verification, useSyncState(selectIsHistoryReplaced));

  return (
    <BottomSheet
      visible={!isIdle}
      onDismiss={reset}
      title={t(`audit.verify.titles.${outcome}`)}
      subtitle={
        result?.valid ? t('audit.verify.checkedCount', { count: result.entryCount }) : undefined
      }
      leading={<IconCircle {...APPEARANCES[outcome]} size={48} />}
      helpTopic="audit.verify"
      closeButton={false}
      footer={
        <>
          {outcome === 'failed' && (
            <Button icon="refresh" label={t('common.retry')} onPress={() => mutate()} />
          )}
          <Button
            variant={result ? 'filled' : 'text'}
            label={t(result ? 'common.done' : 'common.cancel')}
            onPress={() => reset()}
          />
        </>
      }
    >
      <View style={styles.content}>
        {outcome === 'failed' ? (
          <Notice
            tone="error"
            title={getErrorMessage(error, t)}
            message={t('audit.verify.needsServer')}
          />
        ) : (
          <VerifyChecks result={result} />
        )}
        {outcome === 'invalid' && <VerifyProblem result={result} />}
        {outcome === 'replaced' && (
          <Notice
            tone="warning"
            message={t('audit.verify.replacedMessage')}
            action={{
              label: t('sync.open'),
              onPress: () => navigation.navigate('Sync'),
            }}
          />
        )}
        {result?.valid && unsyncedCount > 0 && (
          <Notice tone="neutral" message={t('audit.verify.unsynced', { count: unsyncedCount })} />
        )}
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.md },
}));
