import { useLayoutEffect, useRef } from 'react';

import { useAdapters } from '../hooks/useAdapters';
import { durations } from '../styles/tokens';
import { AppText } from './AppText';

/**
 * The heading of a sheet or dialog. It takes screen-reader focus once the modal has animated in,
 * and again when `title` changes.
 * @param {{ title: string }} props
 */
export function ModalTitle({ title }) {
  const { screenReader } = useAdapters();
  const titleRef = useRef(null);

  // A layout effect, so that the timer is cleared in the same commit that detaches `titleRef`.
  useLayoutEffect(() => {
    const timeout = setTimeout(() => screenReader.focusView(titleRef.current), durations.medium);
    return () => clearTimeout(timeout);
  }, [screenReader, title]);

  return (
    <AppText ref={titleRef} role="heading" variant="headline" numberOfLines={3}>
      {title}
    </AppText>
  );
}
