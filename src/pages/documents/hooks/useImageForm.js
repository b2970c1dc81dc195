import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { useFilePicker } from '../../../hooks/useFilePicker';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { compressImage, PHOTO_MIME_TYPES } from '../../../services/files/compressImage';
import { saveRecordWithFile } from '../../../services/files/saveRecordWithFile';
import { saveRecord } from '../../../services/saveRecord';
import { removeExtension } from '../../../utils/fileNames';

/**
 * The form of an image. A chosen picture stays a temporary file until the form is saved.
 *
 * @param {{ id?: string, newId?: string, initialValues?: object }} params The route's params.
 */
export function useImageForm(params) {
  const client = useWorkspaceClient();
  const [picture, setPicture] = useState(null);
  const form = useRecordForm({
    ...params,
    entityType: 'image',
    hasOtherChanges: picture !== null,
    saveDraft: (_client, draft) =>
      picture ? saveRecordWithFile(client, draft, picture.uri) : saveRecord(client, draft),
  });
  const name = useWatch({ control: form.control, name: 'name' });
  const { errors } = useFormState({ control: form.control });

  const picker = useFilePicker({
    mimeTypes: PHOTO_MIME_TYPES,
    async onPick(file, source) {
      const image = await compressImage(client, file.uri);
      setPicture(image);
      form.setFieldValue('width', String(image.width));
      form.setFieldValue('height', String(image.height));
      form.setFieldValue('sizeBytes', image.sizeBytes);
      // The camera names its file with a random id.
      if (!name && file.name && source !== 'camera') {
        form.setFieldValue('name', removeExtension(file.name));
      }
    },
  });

  return {
    form,
    picker,
    /** @type {import('../../../services/files/compressImage').CompressedImage | null} */
    picture,
    // Only a picture sets the required `sizeBytes`.
    isPictureMissing: Boolean(errors.sizeBytes),
  };
}
