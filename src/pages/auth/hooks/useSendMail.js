import { useTranslation } from 'react-i18next';

import { useSession } from '../../../hooks/useSession';
import { requestSignInMail } from '../../../services/session/signIn';

/**
 * Returns a function that requests a sign-in mail in the app's language.
 * @returns {(request: { email: string, purpose: import('../../../stores/sessionStore').MailPurpose }) => Promise<void>}
 */
export function useSendMail() {
  const session = useSession();
  const { language } = useTranslation().i18n;
  return (request) => requestSignInMail(session, { ...request, language });
}
