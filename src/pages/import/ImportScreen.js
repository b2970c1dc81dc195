import { useTranslation } from 'react-i18next';

import { AppHeader } from '../../components/AppHeader';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { ColumnsFooter, ColumnsStep } from './components/ColumnsStep';
import { FileFooter, FileStep } from './components/FileStep';
import { PreviewFooter, PreviewStep } from './components/PreviewStep';
import { QuestionsFooter, QuestionsStep } from './components/QuestionsStep';
import { SaveFooter, SaveStep } from './components/SaveStep';
import { StepIndicator } from './components/StepIndicator';
import { useImportFlow } from './hooks/useImportFlow';

const STEPS = {
  file: { Body: FileStep, Footer: FileFooter, stage: 'file', helpTopic: 'import.screen' },
  columns: {
    Body: ColumnsStep,
    Footer: ColumnsFooter,
    stage: 'columns',
    helpTopic: 'import.columns',
  },
  questions: {
    Body: QuestionsStep,
    Footer: QuestionsFooter,
    stage: 'check',
    helpTopic: 'import.questions',
  },
  preview: {
    Body: PreviewStep,
    Footer: PreviewFooter,
    stage: 'check',
    helpTopic: 'import.preview',
  },
  save: { Body: SaveStep, Footer: SaveFooter, stage: 'import', helpTopic: 'import.saving' },
};

/** Imports a CSV file into the list `route.params.entityType`, step by step. */
export function ImportScreen({ route }) {
  const { entityType } = route.params;
  const { t } = useTranslation();
  const flow = useImportFlow(entityType);
  const { Body, Footer, stage, helpTopic } = STEPS[flow.step];
  const isSaving = flow.run.status === 'running';
  const { dialogProps, disableGuard } = useDiscardGuard(
    isSaving || stage === 'columns' || stage === 'check',
  );
  const leaveKey = isSaving ? 'import.leaveSaving' : 'import.leave';

  return (
    <Screen
      header={
        <AppHeader
          title={t(`import.titles.${entityType}`)}
          navigationIcon="close"
          helpTopic={helpTopic}
        >
          <StepIndicator stage={stage} />
        </AppHeader>
      }
      footer={<Footer flow={flow} disableGuard={disableGuard} />}
    >
      <Body flow={flow} />
      <ConfirmDialog
        {...dialogProps}
        title={t(`${leaveKey}.title`)}
        message={t(`${leaveKey}.message`)}
        confirmLabel={t(`${leaveKey}.confirm`)}
        cancelLabel={t(`${leaveKey}.cancel`)}
      />
    </Screen>
  );
}
