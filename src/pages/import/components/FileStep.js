import { useTranslation } from 'react-i18next';

import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { FormScrollView } from '../../../components/FormScrollView';
import { IMPORT_LIMITS } from '../../../services/import/limits';
import { FileIntro } from './FileIntro';
import { FileProblem } from './FileProblem';

/** @typedef {{ flow: import('../hooks/useImportFlow').ImportFlow }} StepProps */

/** @param {StepProps} props */
export function FileStep({ flow }) {
  return (
    <FormScrollView>
      {flow.fileError ? <FileProblem flow={flow} /> : <FileIntro entityType={flow.entityType} />}
    </FormScrollView>
  );
}

/** @param {StepProps} props */
export function FileFooter({ flow }) {
  const { t } = useTranslation();
  const { fileError, isBusy, table } = flow;
  const idleLabel = t(fileError || table ? 'import.file.chooseAnother' : 'import.file.choose');

  return (
    <BottomBar note={t('import.file.limits', IMPORT_LIMITS)}>
      <Button
        variant={fileError?.code === 'wrong_encoding' ? 'tonal' : 'filled'}
        icon="folder-open-outline"
        label={isBusy ? t('import.file.reading') : idleLabel}
        loading={isBusy}
        onPress={flow.chooseFile}
      />
      {table && (
        <Button
          variant="text"
          label={t('import.file.keep')}
          onPress={() => flow.returnToStep('columns')}
        />
      )}
    </BottomBar>
  );
}
