import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pickFile } from '../services/files/pickFile';
import { getSaveErrorMessage } from '../utils/errorMessage';
import { useAdapters } from './useAdapters';
import { useToast } from './useToast';

/**
 * Lets the user take a photo or choose a photo or file. A failure, also one of `onPick`, becomes a
 * toast. Render `<FileSourceSheets {...sheetProps} />`.
 *
 * @param {object} options
 * @param {(file: import('../platform/documentPicker').PickedFile, source: import('../services/files/pickFile').FileSource) => Promise<void>} options.onPick
 * @param {string[]} [options.mimeTypes]
 */
export function useFilePicker({ onPick, mimeTypes }) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState(null);
  const [isProcessing, setIsProcessing] = useState(false);
  const isPickerOpenRef = useRef(false);

  async function selectSource(source) {
    // The system's pickers reject a second call while they are open.
    if (isPickerOpenRef.current) return;
    isPickerOpenRef.current = true;
    setOpenSheet(null);
    try {
      const file = await pickFile(adapters, { source, mimeTypes }).finally(() => {
        isPickerOpenRef.current = false;
      });
      if (!file) return;
      setIsProcessing(true);
      await onPick(file, source).catch(async (error) => {
        // The picker's copy of a refused file can take gigabytes.
        await adapters.files.remove(file.uri);
        throw error;
      });
    } catch (error) {
      if (error.code === 'camera_denied') setOpenSheet('cameraDenied');
      else showToast({ message: getSaveErrorMessage(error, t) });
    } finally {
      setIsProcessing(false);
    }
  }

  return {
    openPicker: () => setOpenSheet('sources'),
    isProcessing,
    sheetProps: { openSheet, onSelect: selectSource, onDismiss: () => setOpenSheet(null) },
  };
}
