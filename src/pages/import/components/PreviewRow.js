import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { EntrySummary } from '../../../components/audit/EntrySummary';
import { IconCircle } from '../../../components/IconCircle';
import { useFormatContext } from '../../../hooks/useFormatContext';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import {
  describeProblem,
  describeRowFields,
  getRowTitle,
  summarizeNewRow,
} from '../../../services/import/describePlan';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { STATUS_APPEARANCES } from './statusAppearances';

const DETAILS_BY_STATUS = {
  new: NewValues,
  changed: ChangedValues,
  unchanged: MatchedRecord,
  rejected: Problems,
};

/**
 * A row of the file, and what importing does with it.
 * @param {object} props
 * @param {import('../../../services/import/types').ImportPlan} props.plan
 * @param {import('../../../services/import/types').PlannedRow} props.plannedRow
 */
export function PreviewRow({ plan, plannedRow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const Details = DETAILS_BY_STATUS[plannedRow.status];

  return (
    <View accessible role="listitem" style={styles.row}>
      <IconCircle {...STATUS_APPEARANCES[plannedRow.status]} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="rowTitle" numberOfLines={1} style={styles.title}>
            {getRowTitle(plan.entityType, plannedRow)}
          </AppText>
          <AppText variant="caption" color="textSecondary" tabular>
            {t('import.line', { line: plannedRow.row.line })}
          </AppText>
        </View>
        <Details plan={plan} plannedRow={plannedRow} />
      </View>
    </View>
  );
}

function NewValues({ plan, plannedRow }) {
  const summary = summarizeNewRow(useWorkspaceClient(), plan, plannedRow, useFormatContext());

  return (
    <AppText variant="bodySmall" color="textSecondary" numberOfLines={3}>
      {summary}
    </AppText>
  );
}

function ChangedValues({ plan, plannedRow }) {
  const fields = describeRowFields(useWorkspaceClient(), plan, plannedRow, useFormatContext());

  return fields.map((field) => <EntrySummary key={field.name} field={field} otherCount={0} />);
}

function MatchedRecord({ plannedRow }) {
  const { t } = useTranslation();

  return (
    <AppText variant="bodySmall" color="textSecondary" numberOfLines={1}>
      {[plannedRow.record.code, t('import.preview.upToDate')].filter(Boolean).join(' · ')}
    </AppText>
  );
}

function Problems({ plan, plannedRow }) {
  const { t } = useTranslation();

  return plannedRow.problems.map((problem) => {
    const { reason, location } = describeProblem(plan.entityType, problem, t);
    return (
      <View key={problem.fieldName ?? problem.code}>
        <AppText variant="bodySmall" weight="semibold" color="error">
          {reason}
        </AppText>
        {location !== null && (
          <AppText variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {location}
          </AppText>
        )}
      </View>
    );
  });
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
