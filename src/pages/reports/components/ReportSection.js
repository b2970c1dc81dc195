import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardItem } from '../../../components/CardItem';
import { SectionHeader } from '../../../components/SectionHeader';
import { spacing } from '../../../styles/tokens';
import { ReportItem } from './ReportItem';

const INITIAL_EXPANSION = { customer: true };

/**
 * The reports of one family of lists. Collapsed neighbors share a card; an expanded one has its own.
 * @param {object} props
 * @param {string} props.name
 * @param {import('../../../entities/types').EntityDefinition[]} props.definitions
 * @param {(view: View) => void} props.onExpanded See `ReportItem`.
 */
export function ReportSection({ name, definitions, onExpanded }) {
  const { t } = useTranslation();
  const [expansionByType, setExpansionByType] = useState(INITIAL_EXPANSION);

  const isExpandedAt = (index) => Boolean(expansionByType[definitions[index].entityType]);
  const startsCard = (index) => index === 0 || isExpandedAt(index) || isExpandedAt(index - 1);
  const endsCard = (index) => index === definitions.length - 1 || startsCard(index + 1);
  const toggleReport = ({ entityType }) =>
    setExpansionByType((previous) => ({ ...previous, [entityType]: !previous[entityType] }));

  return (
    <View>
      <SectionHeader title={t(`reports.sections.${name}`)} />
      {definitions.map((definition, index) => (
        <View key={definition.entityType} style={index > 0 && startsCard(index) && styles.nextCard}>
          <CardItem isFirst={startsCard(index)} isLast={endsCard(index)}>
            <ReportItem
              definition={definition}
              isExpanded={isExpandedAt(index)}
              onToggle={() => toggleReport(definition)}
              onExpanded={onExpanded}
            />
          </CardItem>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ nextCard: { marginTop: spacing.sm } });
