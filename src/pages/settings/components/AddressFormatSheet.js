import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { RadioRow } from '../../../components/RadioRow';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { formatAddressLines } from '../../../utils/address';

/** Takes the props of `OptionSheet`, but shows each format on an example before it is saved. */
export function AddressFormatSheet({ options, value, onSelect, ...sheetProps }) {
  const saveFormat = (format) => {
    sheetProps.onDismiss();
    onSelect(format);
  };

  return (
    <BottomSheet {...sheetProps}>
      <FormatChoice options={options} initialFormat={value} onSave={saveFormat} />
    </BottomSheet>
  );
}

function FormatChoice({ options, initialFormat, onSave }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [format, setFormat] = useState(initialFormat);
  const example = t('settings.addressFormat.example', { returnObjects: true });

  return (
    <>
      <View accessible aria-live="polite" style={styles.example}>
        <View style={styles.address}>
          <AppText variant="caption" color="textSecondary">
            {t('settings.addressFormat.exampleLabel')}
          </AppText>
          <AppText variant="rowTitle">{example.name}</AppText>
          <AppText>{formatAddressLines(example, format).join('\n')}</AppText>
        </View>
        <IconCircle icon="email-outline" />
      </View>
      <View role="radiogroup" style={styles.options}>
        {options.map(({ value, label }) => (
          <RadioRow
            key={value}
            label={label}
            selected={value === format}
            onPress={() => setFormat(value)}
            style={styles.option}
          />
        ))}
      </View>
      <Button label={t('common.save')} onPress={() => onSave(format)} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  // Fits the format with the most lines, so that the sheet keeps its height.
  example: {
    minHeight: 156,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  address: { flex: 1, gap: spacing.xs },
  options: { marginHorizontal: -spacing.xl, marginVertical: spacing.sm },
  option: { paddingHorizontal: spacing.xl },
}));
