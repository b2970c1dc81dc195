import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

/**
 * Replaces content that failed to load. Other props go to `EmptyState`.
 * @param {{ message: string, title?: string, onRetry?: () => void }} props
 */
export function ErrorState({ title, onRetry, ...stateProps }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title ?? t('common.loadError.title')}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: () => onRetry() }}
      {...stateProps}
    />
  );
}
