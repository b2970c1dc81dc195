import { useState } from 'react';

/**
 * Tracks which of a screen's sheets and dialogs is open, and for which list item. The item stays
 * set after closing, for the exit animation.
 * @returns {{
 *   item: any,
 *   openOverlay: (name: string, item?: object) => void,
 *   getOverlayProps: (name: string) => { visible: boolean, onDismiss: () => void },
 * }}
 */
export function useOverlay() {
  const [openName, setOpenName] = useState(null);
  const [item, setItem] = useState(null);

  return {
    item,
    openOverlay(name, nextItem = item) {
      setOpenName(name);
      setItem(nextItem);
    },
    getOverlayProps: (name) => ({ visible: openName === name, onDismiss: () => setOpenName(null) }),
  };
}
