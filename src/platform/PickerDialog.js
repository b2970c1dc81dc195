import { Button, Dialog, Portal } from 'react-native-paper';

/** The title and buttons around a picker that has no dialog of its own. */
export function PickerDialog({ title, confirmLabel, cancelLabel, onConfirm, onDismiss, children }) {
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss}>
        <Dialog.Title>{title}</Dialog.Title>
        {children}
        <Dialog.Actions>
          <Button onPress={onDismiss}>{cancelLabel}</Button>
          <Button onPress={onConfirm}>{confirmLabel}</Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}
