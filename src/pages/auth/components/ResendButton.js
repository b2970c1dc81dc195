import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useSessionState } from '../../../hooks/useSession';
import { useToast } from '../../../hooks/useToast';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { useCountdown } from '../hooks/useCountdown';
import { useSendMail } from '../hooks/useSendMail';

const RESEND_DELAY_SECONDS = 30;

/**
 * Requests the sign-in mail again, once the previous one has had time to arrive.
 * @param {{ onSent: () => void, onError: (error: Error) => void }} props
 */
export function ResendButton({ onSent, onError }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const sendMail = useSendMail();
  const mailRequest = useSessionState((state) => state.mailRequest);
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  const resendMutation = useMutation({
    mutationFn: () => sendMail(mailRequest),
    onError: (error) => onError(error),
    onSuccess() {
      restartCountdown();
      showToast({ message: t('auth.checkMail.resent') });
      onSent();
    },
  });

  if (remainingSeconds > 0) {
    return (
      <AppText color="textSecondary" align="center" tabular style={styles.countdown}>
        {t('auth.checkMail.resendIn', { count: remainingSeconds })}
      </AppText>
    );
  }
  return (
    <Button
      variant="text"
      label={t('auth.checkMail.resend')}
      loading={resendMutation.isPending}
      onPress={() => resendMutation.mutate()}
    />
  );
}

const useStyles = createThemedStyles(({ sizes, typography }) => ({
  countdown: { paddingVertical: (sizes.touchTarget - typography.body.lineHeight) / 2 },
}));
