import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { EventIcon } from '../../../components/audit/EventIcon';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { useOpenEntryRecord } from '../hooks/useOpenEntryRecord';

const LABEL_WIDTH = 84;

function Fact({ label, value, note }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { columnCount } = useWindowLayout();

  return (
    <View accessible style={columnCount > 1 && styles.inlineFact}>
      <AppText color="textSecondary" style={[styles.label, { minWidth: LABEL_WIDTH * fontScale }]}>
        {label}
      </AppText>
      <View style={styles.value}>
        <AppText weight="medium">{value}</AppText>
        {note && (
          <AppText variant="bodySmall" color="textSecondary">
            {note}
          </AppText>
        )}
      </View>
    </View>
  );
}

/**
 * The record of an entry, and who changed it, when and in which app.
 * @param {object} props
 * @param {import('../../../services/auditEntries').TrailEntry} props.entry
 * @param {import('../../../services/audit/describeEntry').DescribedEntry} props.description
 */
export function EntryOverview({ entry, description }) {
  const { title, code, typeName, event, eventLabel, userName, appName, delayText } = description;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatInstant } = useFormatters();
  const openRecord = useOpenEntryRecord(entry);

  return (
    <Card dividerInset={0}>
      <ListRow
        leading={<EventIcon event={event} isFlagged={entry.flagged} />}
        title={title}
        subtitle={`${code ? `${typeName} ${code}` : typeName} · ${eventLabel}`}
        numberOfLines={4}
        chevron={Boolean(openRecord)}
        onPress={openRecord}
      />
      <View style={styles.facts}>
        <Fact label={t('audit.entry.by')} value={userName} />
        <Fact
          label={t('audit.entry.when')}
          value={formatInstant(entry.at, 'dateTimeWithSeconds')}
        />
        {delayText && (
          <Fact
            label={t('audit.entry.received')}
            value={formatInstant(entry.receivedAt, 'dateTimeWithSeconds')}
            note={delayText}
          />
        )}
        <Fact label={t('audit.entry.app')} value={appName} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  facts: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  inlineFact: { flexDirection: 'row' },
  label: { paddingRight: spacing.sm },
  value: { flexShrink: 1 },
}));
