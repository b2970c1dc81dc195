import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useRecords } from '../../../hooks/useRecords';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { formatUsageCount } from '../../../services/colors/colorUsage';
import { findSimilarColor } from '../../../utils/colorComparison';
import { SwatchPair } from './SwatchPair';

/** A longer name in the action's label would leave no room for it in the title. */
const MAX_ACTION_NAME_LENGTH = 7;

/**
 * Reports on the hex field: its error, a similar color, or neither. There is always a notice, so
 * that the sliders below it do not shift during a drag.
 * @param {object} props
 * @param {string} props.colorId The color being edited.
 * @param {import('../hooks/useColorInput').ColorInput} props.input
 * @param {Map<string, number>} props.usageCounts
 */
export function HexNotice({ colorId, input, usageCounts }) {
  const { text, hex, error, isEmpty, isErrorShown } = input;
  const { t } = useTranslation();
  const otherColors = useRecords('color').filter(({ id }) => id !== colorId);

  if (error) {
    const message = t(`colors.hexErrors.${error.code}`, error);
    if (isErrorShown) {
      return <Notice tone="error" title={t('errors.invalid_hex')} message={message} />;
    }
    const title = t(isEmpty ? 'entities.color.choose' : 'colors.editor.incomplete');
    return <Notice icon="palette-outline" title={title} message={message} />;
  }

  const similarColor = findSimilarColor(hex, otherColors);
  if (similarColor) {
    const usageCount = usageCounts.get(similarColor.id);
    return <SimilarColorNotice hex={hex} color={similarColor} usageCount={usageCount} />;
  }
  return (
    <Notice
      tone="success"
      title={t('colors.editor.distinctTitle')}
      message={t(text === hex ? 'colors.editor.distinctMessage' : 'colors.editor.savedAs', { hex })}
    />
  );
}

function SimilarColorNotice({ hex, color, usageCount }) {
  const { t } = useTranslation();
  const { openEditor } = useRecordNavigation();
  const hasLargeText = useWindowLayout().columnCount === 1;
  const { name } = color;
  const details = [
    color.hex,
    formatUsageCount(usageCount, t),
    !color.active && t('records.status.inactive'),
  ];

  return (
    <Notice
      tone="warning"
      numberOfLines={hasLargeText ? undefined : 1}
      leading={<SwatchPair leftHex={hex} rightHex={color.hex} />}
      title={t(hex === color.hex ? 'colors.editor.sameAs' : 'colors.editor.closeTo', { name })}
      message={details.filter(Boolean).join(' · ')}
      action={{
        label: t(
          name.length > MAX_ACTION_NAME_LENGTH ? 'colors.editor.open' : 'colors.editor.openNamed',
          { name },
        ),
        onPress: () => openEditor(color),
      }}
    />
  );
}
