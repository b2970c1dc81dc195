import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRecordLabel } from '../../entities';
import { getUsedByText } from '../../entities/labels';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useReferences } from '../../hooks/useReferences';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconCircle } from '../IconCircle';
import { SectionHeader } from '../SectionHeader';
import { Touchable } from '../Touchable';
import { REFERRER_DIVIDER_INSET, ReferrerRow } from './ReferrerRow';

const PREVIEW_ROW_COUNT = 3;

/**
 * Explains why `record` cannot be deleted, and offers deactivation. It is open while `record` is set.
 * @param {object} props
 * @param {import('../../entities/types').EntityRecord | null} props.record
 * @param {() => void} props.onDeactivate
 * @param {() => void} props.onDismiss
 * @param {(record: object) => { label: string, onPress: () => void } | undefined}
 *   [props.getAlternativeAction] An alternative to deactivation, such as replacing a color.
 */
export function InUseSheet({ record, onDeactivate, onDismiss, getAlternativeAction }) {
  const { t } = useTranslation();
  const alternativeAction = record && getAlternativeAction?.(record);
  const dismissAndRun = (action) => {
    onDismiss();
    action();
  };

  return (
    <BottomSheet
      visible={record !== null}
      title={record && t('records.inUse.title', { name: getRecordLabel(record) })}
      subtitle={t(record?.active ? 'records.inUse.subtitle' : 'records.inUse.inactiveSubtitle')}
      leading={<IconCircle icon="link-variant" tone="warning" size={48} />}
      closeButton={false}
      onDismiss={onDismiss}
      footer={
        <>
          {record?.active && (
            <Button
              label={t('records.actions.deactivate')}
              onPress={() => dismissAndRun(onDeactivate)}
            />
          )}
          {alternativeAction && (
            <Button
              variant="tonal"
              label={alternativeAction.label}
              onPress={() => dismissAndRun(alternativeAction.onPress)}
            />
          )}
          <Button
            variant="text"
            label={t(record?.active ? 'records.inUse.keepActive' : 'common.close')}
            onPress={onDismiss}
          />
        </>
      }
    >
      {record && <InUseDetails record={record} onDismiss={onDismiss} />}
    </BottomSheet>
  );
}

function InUseDetails({ record, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openRecord, openReferrers } = useRecordNavigation();
  const { settingReferences, recordReferences } = useReferences(record.entityType, record.id);
  const references = [...settingReferences, ...recordReferences];

  return (
    <>
      <SectionHeader title={getUsedByText(recordReferences, t)} />
      <Card outlined dividerInset={REFERRER_DIVIDER_INSET}>
        {references.slice(0, PREVIEW_ROW_COUNT).map((reference) => (
          <ReferrerRow
            key={`${reference.record.id}.${reference.fieldName}`}
            reference={reference}
            onOpen={(referrer) => {
              onDismiss();
              openRecord(referrer);
            }}
          />
        ))}
        {references.length > PREVIEW_ROW_COUNT && (
          <Touchable
            feedback="highlight"
            style={styles.showAll}
            onPress={() => {
              onDismiss();
              openReferrers(record);
            }}
          >
            <AppText variant="label" color="primary" style={styles.text}>
              {t('records.inUse.showAll', { total: recordReferences.length })}
            </AppText>
            <Icon name="chevron-right" color="outline" />
          </Touchable>
        )}
      </Card>
      {record.active && (
        <>
          <SectionHeader title={t('records.inUse.consequences')} helpTopic="records.deactivate" />
          {recordReferences.length > 0 && (
            <Consequence icon="check" text={t('records.inUse.keepsReferences')} />
          )}
          <Consequence icon="eye-off-outline" text={t('records.inUse.notOffered')} />
          {settingReferences.length > 0 && (
            <Consequence icon="star-off-outline" text={t('records.inUse.notDefault')} />
          )}
          <Consequence icon="restore" text={t('records.inUse.reversible')} />
        </>
      )}
    </>
  );
}

function Consequence({ icon, text }) {
  const styles = useStyles();
  return (
    <View style={styles.consequence}>
      <Icon name={icon} size={18} />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  showAll: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: 10,
  },
  consequence: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.xs },
  text: { flex: 1 },
}));
