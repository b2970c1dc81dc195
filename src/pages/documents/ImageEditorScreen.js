import { useTranslation } from 'react-i18next';

import { FieldMessage } from '../../components/FieldMessage';
import { FileSourceSheets } from '../../components/files/FileSourceSheets';
import { UploadFailureNotice } from '../../components/files/UploadFailureNotice';
import { RecordEditorGate } from '../../components/records/RecordEditorGate';
import { RecordEditorScaffold } from '../../components/records/RecordEditorScaffold';
import { RecordField } from '../../components/records/RecordField';
import { SectionHeader } from '../../components/SectionHeader';
import { EmptyPictureFrame } from './components/EmptyPictureFrame';
import { PictureCard } from './components/PictureCard';
import { useImageForm } from './hooks/useImageForm';
import { useImageEditorStyles } from './styles/ImageEditorStyles';

export function ImageEditorScreen({ route: { params } }) {
  return (
    <RecordEditorGate entityType="image" id={params?.id}>
      <ImageEditor params={params} />
    </RecordEditorGate>
  );
}

function ImageEditor({ params }) {
  const { t } = useTranslation();
  const styles = useImageEditorStyles();
  const { form, picker, picture, isPictureMissing } = useImageForm(params);
  const { record } = form;

  return (
    <RecordEditorScaffold form={form}>
      {record && <UploadFailureNotice record={record} style={styles.notice} />}
      <SectionHeader
        title={t('documents.images.picture')}
        helpTopic="image.picture"
        style={styles.firstHeader}
      />
      {picture || record ? (
        <PictureCard record={record} picture={picture} picker={picker} />
      ) : (
        <EmptyPictureFrame picker={picker} isInvalid={isPictureMissing} />
      )}
      {isPictureMissing && <FieldMessage error={t('documents.images.required')} />}
      <SectionHeader title={t('documents.images.details')} />
      <RecordField form={form} name="name" />
      <FileSourceSheets
        {...picker.sheetProps}
        title={t('documents.images.choose')}
        helpTopic="image.picture"
      />
    </RecordEditorScaffold>
  );
}
