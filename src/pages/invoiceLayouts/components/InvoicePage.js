import { View } from 'react-native';

import { StoredImage } from '../../../components/files/StoredImage';
import { useRecord } from '../../../hooks/useRecords';
import { lightTheme } from '../../../styles/theme';
import { ThemeContext } from '../../../styles/useTheme';
import { PAPER_SIZES } from '../../../utils/paperSizes';
import { invoicePageStyles as styles } from '../styles/InvoicePageStyles';
import { PageText } from './PageText';
import { SampleInvoice } from './SampleInvoice';

const MAX_LOGO_SIZE = { width: 200, height: 80 };
const MAX_HEADER_LINE_COUNT = 8;
const MAX_FOOTER_LINE_COUNT = 5;

/**
 * @param {{ paperSize: string }} layout
 * @returns {{ width: number, height: number }} In points. A size from a newer server reads as A4.
 */
export function getPaperSize({ paperSize }) {
  return PAPER_SIZES[paperSize] ?? PAPER_SIZES.A4;
}

/**
 * A sample invoice in `layout`, laid out at the paper's size and scaled to `width`. Paper is white
 * in both themes. Other props go to the root view.
 * @param {{ layout: import('../../../entities/types').EntityRecord, width: number, style?: object }} props
 */
export function InvoicePage({ layout, width, style, ...viewProps }) {
  const logo = useRecord('image', layout.logoImageId);
  const paperSize = getPaperSize(layout);
  const scale = width / paperSize.width;

  return (
    <View {...viewProps} style={[styles.paper, { width, height: paperSize.height * scale }, style]}>
      <ThemeContext value={lightTheme}>
        <View testID="invoice-page" style={[styles.page, paperSize, { transform: [{ scale }] }]}>
          <View style={styles.header}>
            {logo && <Logo image={logo} />}
            <PageText
              align={logo ? 'right' : 'left'}
              numberOfLines={MAX_HEADER_LINE_COUNT}
              style={styles.fill}
            >
              {layout.headerText}
            </PageText>
          </View>
          <SampleInvoice showTaxBreakdown={layout.showTaxBreakdown} />
          {Boolean(layout.footerText) && (
            <View style={styles.footer}>
              <PageText align="center" numberOfLines={MAX_FOOTER_LINE_COUNT}>
                {layout.footerText}
              </PageText>
            </View>
          )}
        </View>
      </ThemeContext>
    </View>
  );
}

function Logo({ image }) {
  const aspectRatio = image.width && image.height ? image.width / image.height : 1;
  const width = Math.min(MAX_LOGO_SIZE.width, MAX_LOGO_SIZE.height * aspectRatio);

  return <StoredImage record={image} style={{ width, height: width / aspectRatio }} />;
}
