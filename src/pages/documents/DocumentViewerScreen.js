import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppHeader } from '../../components/AppHeader';
import { DocumentModals } from '../../components/documents/DocumentModals';
import { RecordEditorGate } from '../../components/records/RecordEditorGate';
import { Screen } from '../../components/Screen';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useDocumentSummary } from '../../hooks/useDocuments';
import { useRecord } from '../../hooks/useRecords';
import { useStoredFile } from '../../hooks/useStoredFile';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { DocumentContent } from './components/DocumentContent';
import { UnavailableFile } from './components/UnavailableFile';
import { ViewerFooter } from './components/ViewerFooter';
import { ViewerNotices } from './components/ViewerNotices';

export function DocumentViewerScreen({ route: { params } }) {
  return (
    <RecordEditorGate entityType="document" id={params.id} helpTopic="documents.viewer">
      <DocumentViewer id={params.id} />
    </RecordEditorGate>
  );
}

function DocumentViewer({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useWindowLayout();
  const document = useRecord('document', id);
  const summary = useDocumentSummary(document, { includesOrigin: !isNarrow });
  const { uri, error, reload } = useStoredFile(document);
  const { actions, modal } = useDocumentActions();

  const deleteAndClose = async () => {
    if ((await actions.deleteRecord(document)) && navigation.isFocused()) navigation.goBack();
  };
  const menuAction = {
    icon: 'dots-vertical',
    label: t('common.moreActions'),
    onPress: () => actions.openMenu(document),
  };

  return (
    <Screen
      header={
        <AppHeader
          title={document.title}
          subtitle={summary}
          actions={[menuAction]}
          helpTopic="documents.viewer"
        />
      }
      footer={
        !document.deleted && (
          <ViewerFooter document={document} actions={actions} canShare={Boolean(uri)} />
        )
      }
    >
      <ViewerNotices document={document} onRestore={() => actions.restoreRecord(document)} />
      {uri ? (
        <DocumentContent
          key={uri}
          document={document}
          uri={uri}
          onShare={() => actions.shareDocument(document)}
        />
      ) : (
        <UnavailableFile document={document} error={error} onRetry={reload} />
      )}
      <DocumentModals actions={{ ...actions, deleteRecord: deleteAndClose }} modal={modal} />
    </Screen>
  );
}
