import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { RecordRow } from '../records/RecordRow';
import { getRecordLabel } from '../../entities';
import { useRecord } from '../../hooks/useRecords';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useWorkspaceClient } from '../../hooks/useWorkspaceClient';
import { getRecordColor } from '../../services/recordColor';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { parseHexInput } from '../../utils/hexInput';
import { ColorChooser } from './ColorChooser';

/** Tells a hex code from a word of the letters A to F, such as "Facade". */
const HEX_MARKER_PATTERN = /[#\d]/;

function getInitialValues(query) {
  const { hex } = parseHexInput(query);
  return hex && HEX_MARKER_PATTERN.test(query) ? { hex } : { name: query };
}

/**
 * Chooses a record's color, with a preview of that record's row.
 * @param {import('../records/referencePickers').PickerProps} props
 */
export function ColorPickerSheet({ visible, title, ...pickerProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { defaultId, draftRecord, onDismiss } = pickerProps;
  const defaultColor = useRecord('color', defaultId);

  return (
    <BottomSheet
      visible={visible}
      title={title ?? t('entities.color.choose')}
      subtitle={
        defaultColor?.active && (
          <View style={styles.subtitle}>
            <Icon name="star" size={14} />
            <AppText variant="bodySmall" color="textSecondary" style={styles.subtitleText}>
              {t(`colors.picker.defaults.${draftRecord.entityType}`, { name: defaultColor.name })}
            </AppText>
          </View>
        )
      }
      helpTopic="colors.picker"
      scrollable={false}
      onDismiss={onDismiss}
    >
      <PickerContent {...pickerProps} />
    </BottomSheet>
  );
}

function PickerContent({ value, defaultId, draftRecord, onSelect, onCreate, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedId, setSelectedId] = useState(value);
  const selectedColor = useRecord('color', selectedId);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { columnCount } = useWindowLayout();
  // Above the keyboard, or with large text, there is room for the colors or the preview, not both.
  const hasRoomForPreview = !isKeyboardVisible && columnCount > 1;

  const confirmSelection = () => {
    onDismiss();
    onSelect(selectedId);
  };

  return (
    <>
      {draftRecord && hasRoomForPreview && (
        <RowPreview record={{ ...draftRecord, colorId: selectedId }} />
      )}
      <ColorChooser
        isOffered={(color) => color.active || color.id === value}
        selectedId={selectedId}
        defaultId={defaultId}
        onSelect={(color) => setSelectedId(color.id)}
        firstTile={{
          id: 'none',
          icon: 'water-off-outline',
          label: t('entities.color.none'),
          isChecked: selectedId === null,
          onPress: () => setSelectedId(null),
        }}
        onCreate={(query) => onCreate(getInitialValues(query))}
      />
      <Button
        label={
          selectedColor
            ? t('colors.picker.use', { name: selectedColor.name })
            : t('colors.picker.useNone')
        }
        onPress={confirmSelection}
        style={styles.button}
      />
    </>
  );
}

function RowPreview({ record }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const client = useWorkspaceClient();
  const hasCategoryColor = !record.colorId && getRecordColor(client, record);

  return (
    <Card outlined accessible role="figure" style={styles.preview}>
      <RecordRow
        record={record}
        title={getRecordLabel(record) || t(`entities.${record.entityType}.new`)}
        {...(hasCategoryColor && { subtitle: t('colors.picker.categoryColor') })}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  subtitleText: { flexShrink: 1 },
  preview: { marginHorizontal: spacing.xl, marginBottom: spacing.md },
  button: { marginHorizontal: spacing.xl, marginVertical: spacing.sm },
}));
