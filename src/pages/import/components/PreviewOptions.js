import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { OptionSheet } from '../../../components/OptionSheet';
import { SettingRow } from '../../../components/SettingRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { summarizeCells } from '../../../services/import/describePlan';
import { spacing } from '../../../styles/tokens';
import { useAnswerOptions } from '../hooks/useAnswerOptions';
import { useImportStyles } from '../styles/ImportStyles';

const MAX_CATEGORY_LIST_LENGTH = 300;

/**
 * The choices behind the preview. Changing one checks the rows again.
 * @param {{ flow: import('../hooks/useImportFlow').ImportFlow }} props
 */
export function PreviewOptions({ flow }) {
  const { t } = useTranslation();
  const styles = useImportStyles();
  const { questions, answers, userAnswers, showPreview } = flow;
  const { missingCategoryNames } = flow.plan;
  if (questions.length === 0 && missingCategoryNames.length === 0) return null;

  return (
    <Card dividerInset={spacing.lg} style={styles.followingCard}>
      {missingCategoryNames.length > 0 && (
        <SwitchRow
          label={t('import.preview.createCategories', { count: missingCategoryNames.length })}
          description={summarizeCells(missingCategoryNames, MAX_CATEGORY_LIST_LENGTH)}
          checked={flow.createsCategories}
          helpTopic="import.categories"
          onChange={(createsCategories) => showPreview({ createsCategories })}
        />
      )}
      {questions.map((question) => (
        <AnswerRow
          key={question.id}
          question={question}
          answer={answers[question.id]}
          onAnswer={(answer) =>
            showPreview({ userAnswers: { ...userAnswers, [question.id]: answer } })
          }
        />
      ))}
    </Card>
  );
}

function AnswerRow({ question, answer, onAnswer }) {
  const { t } = useTranslation();
  const options = useAnswerOptions(question);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, example } = question;

  return (
    <>
      <SettingRow
        label={t(`import.questions.${id}.label`)}
        value={t(`import.questions.${id}.answers.${answer}.name`)}
        helpTopic={`import.${id}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        title={t(`import.questions.${id}.label`)}
        subtitle={t(`import.questions.${id}.title`, { text: example.text })}
        helpTopic={`import.${id}`}
        options={options}
        value={answer}
        onSelect={onAnswer}
        onDismiss={() => setIsSheetOpen(false)}
      />
    </>
  );
}
