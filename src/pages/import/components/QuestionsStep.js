import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FormScrollView } from '../../../components/FormScrollView';
import { HelpButton } from '../../../components/HelpButton';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RadioRow } from '../../../components/RadioRow';
import { getColumnTitle } from '../../../services/import/describePlan';
import { useAnswerOptions } from '../hooks/useAnswerOptions';
import { useImportStyles } from '../styles/ImportStyles';
import { StepFooter } from './StepFooter';

/** @typedef {import('./FileStep').StepProps} StepProps */

const ICONS_BY_QUESTION = {
  dateOrder: 'calendar-question-outline',
  decimalMark: 'numeric',
  percentScale: 'percent-outline',
  nullCells: 'database-outline',
};

/** @param {StepProps} props */
export function QuestionsStep({ flow }) {
  const { t } = useTranslation();
  const styles = useImportStyles();
  const openQuestions = flow.questions.filter(({ inferredAnswer }) => !inferredAnswer);

  return (
    <FormScrollView contentContainerStyle={styles.stack}>
      <View style={styles.intro}>
        <AppText role="heading" variant="title">
          {t('import.questions.title', { count: openQuestions.length })}
        </AppText>
        <AppText color="textSecondary">{t('import.questions.message')}</AppText>
      </View>
      {openQuestions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          answer={flow.answers[question.id]}
          onAnswer={(answer) => flow.answerQuestion(question.id, answer)}
        />
      ))}
    </FormScrollView>
  );
}

function QuestionCard({ question, answer, onAnswer }) {
  const { t } = useTranslation();
  const options = useAnswerOptions(question);
  const { line, column, text } = question.example;
  const title = t(`import.questions.${question.id}.title`, { text });

  return (
    <Card dividerInset={0}>
      <ListRow
        leading={<IconCircle icon={ICONS_BY_QUESTION[question.id]} />}
        title={title}
        subtitle={t('import.questions.source', { line, column: getColumnTitle(column, t) })}
        numberOfLines={3}
        control={<HelpButton topic={`import.${question.id}`} />}
      />
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <RadioRow
            key={option.value}
            {...option}
            selected={option.value === answer}
            onPress={() => onAnswer(option.value)}
          />
        ))}
      </View>
    </Card>
  );
}

/** @param {StepProps} props */
export function QuestionsFooter({ flow }) {
  const { t } = useTranslation();
  const count = Object.values(flow.answers).filter((answer) => !answer).length;

  return (
    <StepFooter
      note={count > 0 ? t('import.questions.unanswered', { count }) : t('import.questions.note')}
      label={t(flow.isBusy ? 'import.checking' : 'import.continue')}
      loading={flow.isBusy}
      disabled={count > 0}
      onPress={() => flow.showPreview()}
      onBack={() => flow.returnToStep('columns')}
    />
  );
}
