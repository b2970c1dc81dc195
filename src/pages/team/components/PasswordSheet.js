import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../../components/FormSheet';
import { Notice } from '../../../components/Notice';
import { PasswordField } from '../../../components/PasswordField';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { useSession } from '../../../hooks/useSession';
import { setPassword } from '../../../services/session/account';
import { useConfirmChange } from '../hooks/useTeamMutation';

/** @param {{ hasPassword: boolean, visible: boolean, onDismiss: () => void }} props */
export function PasswordSheet({ hasPassword, visible, onDismiss }) {
  const { t } = useTranslation();
  const session = useSession();
  const confirmChange = useConfirmChange();
  const firstPasswordRule = t('team.password.firstPasswordRule');

  const form = useRequestForm({
    defaultValues: hasPassword ? { currentPassword: '', password: '' } : { password: '' },
    messagesByErrorCode: hasPassword ? {} : { wrong_password: firstPasswordRule },
    resetKey: visible,
    async onSubmit(request) {
      await setPassword(session, request);
      confirmChange(t('team.password.saved'));
      onDismiss();
    },
  });

  return (
    <FormSheet
      visible={visible}
      onDismiss={onDismiss}
      title={t(hasPassword ? 'team.password.changeTitle' : 'auth.setPassword.title')}
      subtitle={t('team.password.subtitle')}
      form={form}
      submitLabel={t('auth.setPassword.submit')}
    >
      {!hasPassword && !form.requestError && <Notice message={firstPasswordRule} />}
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('team.password.current')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
