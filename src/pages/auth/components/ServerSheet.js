import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../../components/FormSheet';
import { RequestField } from '../../../components/RequestField';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { useSession, useSessionState } from '../../../hooks/useSession';
import {
  changeServer,
  MAX_SERVER_URL_LENGTH,
  parseServerUrl,
} from '../../../services/session/serverAddress';

/**
 * Changes the address of the server that the user signs in to.
 * @param {{ visible: boolean, onDismiss: () => void }} props
 */
export function ServerSheet({ visible, onDismiss }) {
  const { t } = useTranslation();
  const session = useSession();
  const currentUrl = useSessionState((state) => state.serverUrl);

  const form = useRequestForm({
    defaultValues: { address: currentUrl },
    fieldsByErrorCode: { offline: 'address', timeout: 'address' },
    async onSubmit({ address }) {
      const serverUrl = parseServerUrl(address);
      if (!serverUrl) {
        form.setError('address', { message: t('auth.server.invalidAddress') });
        return;
      }
      await changeServer(session, serverUrl);
      onDismiss();
    },
  });

  return (
    <FormSheet
      visible={visible}
      onDismiss={onDismiss}
      title={t('auth.server.title')}
      subtitle={t('auth.server.subtitle')}
      form={form}
      submitLabel={t('auth.server.submit')}
    >
      <RequestField
        control={form.control}
        name="address"
        label={t('auth.server.address')}
        hint={t('auth.server.hint')}
        helpTopic="auth.serverAddress"
        limits={{ required: true, maxLength: MAX_SERVER_URL_LENGTH }}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
