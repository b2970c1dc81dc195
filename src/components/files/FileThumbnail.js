import { View } from 'react-native';

import { getFileType } from '../../services/files/fileType';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { thumbnailColors } from '../../styles/tokens';
import { getDocumentExtension } from '../../utils/fileNames';
import { AppText } from '../AppText';
import { StoredImage } from './StoredImage';

const CHART_BAR_WIDTHS = ['100%', '74%', '56%', '34%'];
const MAX_EXTENSION_LENGTH = 4;

/**
 * The picture of an image or a photo, and a drawn page for any other document.
 * @param {{ record: import('../../entities/types').EntityRecord, style?: object }} props
 */
export function FileThumbnail({ record, style }) {
  const styles = useStyles();
  if (record.entityType === 'image') {
    return <StoredImage record={record} style={[styles.image, style]} />;
  }
  if (getFileType(record) === 'photo') {
    return <StoredImage record={record} resizeMode="cover" style={[styles.frame, style]} />;
  }
  return (
    <View aria-hidden style={[styles.frame, styles.page, style]}>
      <View style={[styles.heading, record.kind !== 'upload' && styles.generatedHeading]} />
      <PageContent document={record} />
    </View>
  );
}

function PageContent({ document }) {
  const styles = useStyles();

  if (document.kind === 'dashboard') {
    return CHART_BAR_WIDTHS.map((width, index) => (
      <View
        key={width}
        style={[styles.bar, { width, backgroundColor: thumbnailColors.chartBars[index] }]}
      />
    ));
  }
  if (document.kind !== 'upload') return <TextLines count={4} />;
  if (getFileType(document) === 'pdf') {
    return (
      <>
        <TextLines count={3} />
        <View style={styles.pdfMark} />
      </>
    );
  }
  return (
    <>
      <TextLines count={2} />
      <AppText allowFontScaling={false} weight="bold" color="primary" style={styles.extension}>
        {getDocumentExtension(document)?.slice(0, MAX_EXTENSION_LENGTH).toUpperCase()}
      </AppText>
    </>
  );
}

function TextLines({ count }) {
  const styles = useStyles();
  return Array.from({ length: count }, (_, index) => (
    <View key={index} style={[styles.line, index === count - 1 && styles.lastLine]} />
  ));
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  frame: { width: 40, height: 48, borderRadius: radii.tag },
  image: {
    width: 40,
    height: 40,
    borderWidth: 1,
    borderRadius: 10,
    borderColor: colors.divider,
    backgroundColor: thumbnailColors.paper,
  },
  page: {
    justifyContent: 'space-between',
    paddingHorizontal: 6,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  heading: { width: '76%', height: 3, borderRadius: 2, backgroundColor: colors.textSecondary },
  generatedHeading: { width: '58%', height: 4, backgroundColor: colors.primary },
  line: { height: 2, borderRadius: 1, backgroundColor: colors.fieldBorder },
  lastLine: { width: '70%' },
  bar: { height: 4, borderRadius: 2 },
  pdfMark: { width: 12, height: 6, borderRadius: 2, backgroundColor: thumbnailColors.pdfMark },
  extension: { marginRight: -5, marginBottom: -2, fontSize: 9, lineHeight: 11 },
}));
