import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { useTheme } from '../../../styles/useTheme';

const CHECK_ICONS = { entries: 'link-variant', records: 'database-outline' };

const STATE_ICONS = {
  passed: { name: 'check-circle', color: 'success' },
  failed: { name: 'close-circle', color: 'error' },
  skipped: { name: 'minus-circle-outline', color: 'outline' },
};

/** The server replays the entries against its records only when their chain is intact. */
function getCheckStates(result) {
  if (!result) return { entries: 'running', records: 'running' };
  if (result.valid) return { entries: 'passed', records: 'passed' };
  if (result.firstInvalidRecord) return { entries: 'passed', records: 'failed' };
  return { entries: 'failed', records: 'skipped' };
}

/**
 * The two checks of a verification, each with its outcome.
 * @param {{ result?: Awaited<ReturnType<typeof import('../../../services/audit/verifyAuditTrail').verifyAuditTrail>> }} props
 */
export function VerifyChecks({ result }) {
  const { t } = useTranslation();
  const { colors, sizes } = useTheme();

  return (
    <Card outlined dividerInset={sizes.rowDividerInset}>
      {Object.entries(getCheckStates(result)).map(([check, state]) => (
        <ListRow
          key={check}
          accessible
          leading={<IconCircle icon={CHECK_ICONS[check]} tone="neutral" />}
          title={t(`audit.verify.checks.${check}.title`)}
          subtitle={t(`audit.verify.checks.${check}.${state}`)}
          numberOfLines={4}
          trailingIcon={
            state === 'running' ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Icon {...STATE_ICONS[state]} size={24} />
            )
          }
        />
      ))}
    </Card>
  );
}
