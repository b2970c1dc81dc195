import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';

/** @returns {import('../topics/topics').TopicContext} Stable until the language or a format changes. */
export function useTopicContext() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(() => ({ t, formatters }), [t, formatters]);
}
