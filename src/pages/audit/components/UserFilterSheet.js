import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { IconCircle } from '../../../components/IconCircle';
import { Notice } from '../../../components/Notice';
import { OptionSheet } from '../../../components/OptionSheet';
import { useAuditQuery } from '../../../hooks/useAuditQuery';
import { listAuthors } from '../../../services/audit/authors';

const ICON_SIZE = 32;

function createAuthorOption({ id, name, kind }, t) {
  const tone = kind === 'member' || kind === 'app' ? 'primary' : 'neutral';
  const isApp = kind === 'app' || kind === 'formerApp';
  return {
    value: id,
    label: name,
    description: kind === 'member' ? undefined : t(`audit.authorKinds.${kind}`),
    leading: isApp ? (
      <IconCircle icon="connection" tone={tone} size={ICON_SIZE} />
    ) : (
      <Avatar name={name} tone={tone} size={ICON_SIZE} />
    ),
  };
}

/** @param {import('./TrailFilters').FilterSheetProps} props */
export function UserFilterSheet({ visible, onDismiss, selection, onChange }) {
  const { t } = useTranslation();
  // Listing the authors reads the summary of every page, so it waits until the sheet is asked for.
  const { status, data: authors } = useAuditQuery(
    useCallback(async (client) => (visible ? listAuthors(client) : undefined), [visible]),
  );
  const options = [
    {
      value: null,
      label: t('audit.filters.allUsers'),
      leading: <IconCircle icon="account-multiple-outline" size={ICON_SIZE} />,
    },
    ...(authors ?? []).map((author) => createAuthorOption(author, t)),
  ];

  return (
    <OptionSheet
      visible={visible && (authors !== undefined || status === 'failed')}
      onDismiss={onDismiss}
      title={t('audit.filters.user')}
      helpTopic="audit.userFilter"
      options={options}
      value={selection.author?.id ?? null}
      onSelect={(id) => onChange({ author: authors?.find((author) => author.id === id) ?? null })}
    >
      {status === 'failed' && <Notice tone="error" message={t('audit.readFailed')} />}
    </OptionSheet>
  );
}
