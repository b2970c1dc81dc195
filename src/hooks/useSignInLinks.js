import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from './useAdapters';
import { useSession, useSessionState } from './useSession';
import { useToast } from './useToast';
import { parseSignInLink, signInWithLinkToken } from '../services/session/signIn';

/** Signs in with a magic link that started the app or arrives while it runs. */
export function useSignInLinks() {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const showToast = useToast();
  const session = useSession();
  const isRestored = useSessionState((state) => state.isRestored);

  const handleUrl = useEffectEvent((url) => {
    const linkToken = parseSignInLink(url);
    if (!linkToken) return;
    const { user } = session.store.getState();
    // A link never replaces a session, or anyone could send one that switches the user's account.
    if (user) showToast({ message: t('auth.link.alreadySignedIn', { email: user.email }) });
    else signInWithLinkToken(session, linkToken);
  });

  useEffect(() => {
    if (!isRestored) return undefined;
    links.getInitialUrl().then((url) => handleUrl(url));
    return links.subscribe((url) => handleUrl(url));
  }, [isRestored, links]);
}
