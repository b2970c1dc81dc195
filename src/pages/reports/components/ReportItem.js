import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { useRecordCounts } from '../../../hooks/useRecords';
import { getReportName } from '../../../services/reports/listReport';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { useReport } from '../hooks/useReport';
import { EmptyListNotice } from './EmptyListNotice';
import { GenerateSection } from './GenerateSection';
import { ReportFilters } from './ReportFilters';

/**
 * A report's row, which expands to its filters and "Generate PDF".
 * @param {object} props
 * @param {import('../../../entities/types').EntityDefinition} props.definition
 * @param {boolean} props.isExpanded
 * @param {() => void} props.onToggle
 * @param {(view: View) => void} props.onExpanded Gets the content that a tap has just revealed.
 */
export function ReportItem({ definition, isExpanded, onToggle, onExpanded }) {
  const { entityType, icon, tint } = definition;
  const { t } = useTranslation();
  const styles = useStyles();
  const report = useReport(entityType);
  const hasRecords = useRecordCounts()[entityType] > 0;
  const contentRef = useRef(null);
  const isExpandingRef = useRef(false);
  const name = getReportName(entityType, t);

  const toggleExpanded = () => {
    isExpandingRef.current = !isExpanded;
    onToggle();
  };
  const handleContentLayout = () => {
    if (isExpandingRef.current) onExpanded(contentRef.current);
    isExpandingRef.current = false;
  };

  return (
    <View>
      <ListRow
        aria-expanded={isExpanded}
        title={name}
        subtitle={t(`reports.descriptions.${entityType}`)}
        numberOfLines={2}
        leading={<IconCircle icon={icon} tint={tint} />}
        trailingIcon={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="outline"
            style={styles.chevron}
          />
        }
        onPress={toggleExpanded}
      />
      {isExpanded && (
        <View ref={contentRef} role="group" aria-label={name} onLayout={handleContentLayout}>
          {hasRecords ? (
            <>
              <ReportFilters report={report} />
              <GenerateSection report={report} />
            </>
          ) : (
            <EmptyListNotice entityType={entityType} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs / 2 },
}));
