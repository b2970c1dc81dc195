import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/**
 * "Back" beside a step's main button. Other props go to that button.
 * @param {{ note?: string, onBack: () => void }} props
 */
export function StepFooter({ note, onBack, ...buttonProps }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <BottomBar note={note}>
      <View style={styles.buttons}>
        <Button variant="tonal" label={t('common.back')} onPress={onBack} />
        <Button style={styles.mainButton} {...buttonProps} />
      </View>
    </BottomBar>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1 },
}));
