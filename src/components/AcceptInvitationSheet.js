import { useTranslation } from 'react-i18next';

import { useRequestForm } from '../hooks/useRequestForm';
import { useSession, useSessionState } from '../hooks/useSession';
import { acceptInvitation } from '../services/session/account';
import { selectSuggestedDisplayName } from '../stores/sessionStore';
import { Avatar } from './Avatar';
import { DisplayNameField } from './DisplayNameField';
import { FormSheet } from './FormSheet';
import { Notice } from './Notice';

/**
 * Asks for the user's name in the inviting workspace, and joins it. Open while `invitation` is set.
 * @param {object} props
 * @param {import('../stores/sessionStore').ReceivedInvitation | null} props.invitation
 * @param {() => void} props.onDismiss
 */
export function AcceptInvitationSheet({ invitation, onDismiss }) {
  const { t } = useTranslation();
  const session = useSession();
  const form = useRequestForm({
    defaultValues: { displayName: useSessionState(selectSuggestedDisplayName) },
    messagesByErrorCode: { not_found: t('auth.invitations.unavailable') },
    onSubmit: ({ displayName }) => acceptInvitation(session, invitation.id, displayName.trim()),
  });

  return (
    <FormSheet
      visible={Boolean(invitation)}
      onDismiss={onDismiss}
      leading={invitation && <Avatar name={invitation.workspaceName} tone="primary" size={48} />}
      title={invitation?.workspaceName}
      subtitle={invitation && t(`auth.invitations.invitedAs.${invitation.role}`, invitation)}
      helpTopic="auth.invitations"
      form={form}
      submitLabel={t('auth.invitations.join')}
    >
      <DisplayNameField control={form.control} onSubmitEditing={form.submit} />
      <Notice tone="neutral" message={t('auth.invitations.dataNotice')} />
    </FormSheet>
  );
}
