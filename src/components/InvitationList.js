import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountRefresh } from '../hooks/useAccountRefresh';
import { useSessionState } from '../hooks/useSession';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { createThemedStyles } from '../styles/createThemedStyles';
import { sizes } from '../styles/tokens';
import { AcceptInvitationSheet } from './AcceptInvitationSheet';
import { Button } from './Button';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';

/**
 * The invitations that the user has received, if any, each with a button to accept it.
 * @param {{ style?: object }} props
 */
export function InvitationList({ style }) {
  const invitations = useSessionState((state) => state.invitations);
  const [selectedInvitation, setSelectedInvitation] = useState(null);
  useAccountRefresh();

  if (invitations.length === 0) return null;
  return (
    <>
      <Card dividerInset={sizes.rowDividerInset} style={style}>
        {invitations.map((invitation) => (
          <InvitationRow
            key={invitation.id}
            invitation={invitation}
            onAccept={() => setSelectedInvitation(invitation)}
          />
        ))}
      </Card>
      <AcceptInvitationSheet
        invitation={selectedInvitation}
        onDismiss={() => setSelectedInvitation(null)}
      />
    </>
  );
}

function InvitationRow({ invitation, onAccept }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow } = useWindowLayout();
  const button = (
    <Button
      compact
      label={t('auth.invitations.accept')}
      accessibilityHint={invitation.workspaceName}
      onPress={onAccept}
      style={isNarrow ? styles.stackedButton : styles.button}
    />
  );

  return (
    <ListRow
      leading={<IconCircle icon="email-open-outline" />}
      title={invitation.workspaceName}
      subtitle={t(`auth.invitations.invitedAs.${invitation.role}`, invitation)}
      numberOfLines={3}
      control={!isNarrow && button}
    >
      {isNarrow && button}
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  button: { marginLeft: spacing.md, marginRight: spacing.lg },
  stackedButton: { alignSelf: 'flex-start', marginVertical: 6 },
}));
