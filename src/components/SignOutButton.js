import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { SignOutDialog } from './SignOutDialog';

/** Signs out after a confirmation. Props go to `Button`. */
export function SignOutButton(buttonProps) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Button
        variant="text"
        label={t('auth.signOut.action')}
        onPress={() => setIsDialogOpen(true)}
        {...buttonProps}
      />
      <SignOutDialog visible={isDialogOpen} onDismiss={() => setIsDialogOpen(false)} />
    </>
  );
}
