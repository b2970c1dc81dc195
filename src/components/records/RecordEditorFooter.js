import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecordActions } from '../../hooks/useRecordActions';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { Button } from '../Button';
import { Card } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { InUseSheet } from './InUseSheet';
import { LastChangeRow } from './LastChangeRow';

/** Closes the editor, and the record's own screens directly beneath it. */
function closeRecordScreens(navigation, id) {
  const { routes } = navigation.getState();
  const remainingCount = routes.findLastIndex((route) => route.params?.id !== id) + 1;
  navigation.pop(routes.length - remainingCount);
}

/**
 * The end of an existing record's form: its last change, and deactivation and deletion.
 * @param {{ form: import('../../hooks/useRecordForm').RecordForm, getInUseAction?: Function }} props
 */
export function RecordEditorFooter({ form: { record, disableGuard }, getInUseAction }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { actions, inUseSheetProps } = useRecordActions();

  const deleteAndClose = async () => {
    const isDeleted = await actions.deleteRecord(record);
    if (!isDeleted || !navigation.isFocused()) return;
    disableGuard();
    closeRecordScreens(navigation, record.id);
  };

  return (
    <>
      <SectionHeader
        title={t('records.editor.recordSection')}
        helpTopic="records.deactivate"
        style={styles.header}
      />
      <Card>
        <LastChangeRow record={record} />
      </Card>
      {!record.deleted && (
        <View style={styles.buttons}>
          <Button
            variant="tonal"
            icon={record.active ? 'eye-off-outline' : 'eye-outline'}
            label={t(record.active ? 'records.actions.deactivate' : 'records.actions.reactivate')}
            onPress={() => actions.setRecordActive(record, !record.active)}
            style={styles.button}
          />
          <Button
            variant="dangerTonal"
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={deleteAndClose}
            style={styles.button}
          />
        </View>
      )}
      <InUseSheet {...inUseSheetProps} getAlternativeAction={getInUseAction} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { marginTop: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  button: { flexGrow: 1, minWidth: '48%' },
}));
