import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';

/** A number is written without grouping, so that only its decimal mark can appear. */
const FORMAT_READING_BY_QUESTION = {
  dateOrder: (reading, { formatDate }) => formatDate(reading),
  decimalMark: (reading, { formatNumberInput }) => formatNumberInput(Number(reading)),
  percentScale: (reading, { formatPercent }) => formatPercent(Number(reading)),
};

/**
 * @param {import('../../../services/import/types').Question} question
 * @returns {import('../../../components/OptionSheet').Option[]} Each with what it makes of the example.
 */
export function useAnswerOptions({ id, options, example }) {
  const { t } = useTranslation();
  const formatters = useFormatters();

  return options.map(({ answer, reading }) => ({
    value: answer,
    label: t(`import.questions.${id}.answers.${answer}.name`),
    description: t(`import.questions.${id}.answers.${answer}.description`, {
      text: example.text,
      reading: reading && FORMAT_READING_BY_QUESTION[id](reading, formatters),
    }),
  }));
}
