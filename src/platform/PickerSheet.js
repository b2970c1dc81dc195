import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';

/** The title and buttons around a picker that has no dialog of its own. */
export function PickerSheet({ title, confirmLabel, cancelLabel, onConfirm, onDismiss, children }) {
  const buttons = (
    <>
      <Button label={confirmLabel} onPress={onConfirm} />
      <Button label={cancelLabel} variant="text" onPress={onDismiss} />
    </>
  );

  return (
    <BottomSheet visible title={title} closeButton={false} footer={buttons} onDismiss={onDismiss}>
      {children}
    </BottomSheet>
  );
}
