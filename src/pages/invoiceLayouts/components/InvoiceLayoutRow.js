import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { RecordRow } from '../../../components/records/RecordRow';
import { isActiveRecord } from '../../../entities';
import { useRecord } from '../../../hooks/useRecords';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { spacing } from '../../../styles/tokens';
import { InvoicePage } from './InvoicePage';

const THUMBNAIL_WIDTH = 60;

export const LAYOUT_ROW_DIVIDER_INSET = spacing.lg + THUMBNAIL_WIDTH + spacing.md;

/**
 * A `RecordRow` with a thumbnail of the page and the name of the logo.
 * @param {{ record: import('../../../entities/types').EntityRecord }} props
 */
export function InvoiceLayoutRow({ record, ...rowProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const logo = useRecord('image', record.logoImageId);
  const isMuted = !isActiveRecord(record);

  return (
    <RecordRow
      record={record}
      leading={
        <InvoicePage
          aria-hidden
          layout={record}
          width={THUMBNAIL_WIDTH}
          style={isMuted && styles.muted}
        />
      }
      {...rowProps}
    >
      <AppText variant="bodySmall" color="textSecondary" numberOfLines={1}>
        {logo ? t('invoiceLayouts.logo', { name: logo.name }) : t('invoiceLayouts.noLogo')}
      </AppText>
    </RecordRow>
  );
}

const useStyles = createThemedStyles(({ opacity }) => ({
  muted: { opacity: opacity.disabled },
}));
