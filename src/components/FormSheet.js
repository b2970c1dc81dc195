import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDiscardDialogTexts } from '../hooks/useDiscardGuard';
import { createThemedStyles } from '../styles/createThemedStyles';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { ErrorNotice } from './ErrorNotice';

/**
 * A sheet for a short form of `useRequestForm`, which asks before it discards changes.
 * Other props go to `BottomSheet`.
 * @param {object} props
 * @param {ReturnType<typeof import('../hooks/useRequestForm').useRequestForm>} props.form
 * @param {string} props.submitLabel
 * @param {() => void} props.onDismiss
 * @param {object} [props.secondaryAction] `Button` props.
 */
export function FormSheet({
  form,
  submitLabel,
  secondaryAction,
  onDismiss,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);

  const discardChanges = () => {
    setIsDiscardDialogOpen(false);
    form.reset();
    onDismiss();
  };

  return (
    <>
      <BottomSheet
        onDismiss={form.hasUnsentChanges ? () => setIsDiscardDialogOpen(true) : onDismiss}
        footer={
          <>
            <Button label={submitLabel} loading={form.isSubmitting} onPress={form.submit} />
            {secondaryAction && <Button {...secondaryAction} />}
          </>
        }
        {...sheetProps}
      >
        <View style={styles.fields}>
          <ErrorNotice message={form.requestError} />
          {children}
        </View>
      </BottomSheet>
      <ConfirmDialog
        {...getDiscardDialogTexts(t)}
        visible={isDiscardDialogOpen}
        destructive
        onConfirm={discardChanges}
        onDismiss={() => setIsDiscardDialogOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fields: { gap: spacing.sm, paddingTop: spacing.xs },
}));
