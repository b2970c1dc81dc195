import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useRequestForm } from '../../../hooks/useRequestForm';
import { useSession, useSessionState } from '../../../hooks/useSession';
import { signInWithPassword } from '../../../services/session/signIn';
import { useSendMail } from './useSendMail';

/**
 * Manages the sign-in form, whose address also serves the magic link.
 * @returns {{
 *   form: ReturnType<typeof useRequestForm>,
 *   sendMagicLink: () => Promise<void>,
 *   isSendingMagicLink: boolean,
 *   openMailRequest: (purpose: import('../../../stores/sessionStore').MailPurpose) => void,
 * }}
 */
export function useSignInForm() {
  const navigation = useNavigation();
  const session = useSession();
  const sendMail = useSendMail();
  const lastEmail = useSessionState((state) => (state.endedSession ?? state.mailRequest)?.email);

  const form = useRequestForm({
    defaultValues: { email: lastEmail ?? '', password: '' },
    fieldsByErrorCode: { invalid_credentials: 'password' },
    onSubmit: (credentials) => signInWithPassword(session, credentials),
  });

  const magicLinkMutation = useMutation({
    mutationFn: (email) => sendMail({ email, purpose: 'signIn' }),
    onSuccess: () => navigation.navigate('CheckMail'),
    onError: (error) => form.showError(error),
  });

  async function sendMagicLink() {
    form.clearErrors();
    const isEmailValid = await form.trigger('email', { shouldFocus: true });
    if (isEmailValid) magicLinkMutation.mutate(form.getValues('email'));
  }

  function openMailRequest(purpose) {
    navigation.navigate('RequestMail', { purpose, email: form.getValues('email') });
  }

  return { form, sendMagicLink, isSendingMagicLink: magicLinkMutation.isPending, openMailRequest };
}
