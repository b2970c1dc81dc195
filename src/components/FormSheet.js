import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

/**
 * A sheet for a short form of `useRequestForm`. Other props go to `BottomSheet`.
 * @param {object} props
 * @param {ReturnType<typeof import('../hooks/useRequestForm').useRequestForm>} props.form
 * @param {string} props.submitLabel
 * @param {object} [props.secondaryAction] `Button` props.
 */
export function FormSheet({ form, submitLabel, secondaryAction, children, ...sheetProps }) {
  const styles = useStyles();

  return (
    <BottomSheet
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
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fields: { gap: spacing.sm, paddingTop: spacing.xs },
}));
