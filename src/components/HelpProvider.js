import { useMemo, useState } from 'react';

import { HelpContext } from '../hooks/useHelp';

/** Holds the topic that a screen's `HelpSheet` was opened with. */
export function HelpProvider({ children }) {
  const [openTopicId, setOpenTopicId] = useState(null);
  const help = useMemo(
    () => ({ openTopicId, openHelp: setOpenTopicId, closeHelp: () => setOpenTopicId(null) }),
    [openTopicId],
  );

  return <HelpContext value={help}>{children}</HelpContext>;
}
