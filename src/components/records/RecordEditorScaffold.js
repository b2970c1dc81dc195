import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { AppHeader } from '../AppHeader';
import { ConfirmDialog } from '../ConfirmDialog';
import { FormScrollView } from '../FormScrollView';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { RecordEditorFooter } from './RecordEditorFooter';
import { RecordNotices } from './RecordNotices';

/**
 * A whole editor screen around its fields: Save, notices, the record's actions and the discard dialog.
 * @param {object} props
 * @param {import('../../hooks/useRecordForm').RecordForm} props.form
 * @param {(record: object) => object | undefined} [props.getInUseAction] See `InUseSheet`.
 */
export function RecordEditorScaffold({ form, getInUseAction, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entityType, record, fieldNavigation } = form;

  return (
    <Screen
      header={
        <AppHeader
          navigationIcon="close"
          title={t(`entities.${entityType}.${record ? 'edit' : 'new'}`)}
          helpTopic={`${entityType}.editor`}
          button={{
            label: t(record?.deleted ? 'records.actions.restore' : 'common.save'),
            onPress: form.submitForm,
          }}
        />
      }
    >
      {form.hasSaveFailed && (
        <Notice
          tone="error"
          title={t('records.editor.saveFailed')}
          message={t('errors.storage_failed')}
          style={styles.saveFailure}
        />
      )}
      <FormScrollView ref={(view) => fieldNavigation.registerScrollView(view)}>
        <View ref={(view) => fieldNavigation.registerContentView(view)} collapsable={false}>
          {record && <RecordNotices record={record} failedItem={form.failedItem} />}
          {children}
          {record && <RecordEditorFooter form={form} getInUseAction={getInUseAction} />}
        </View>
      </FormScrollView>
      <ConfirmDialog {...form.discardDialogProps} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  saveFailure: { marginHorizontal: spacing.lg, marginTop: spacing.md },
}));
