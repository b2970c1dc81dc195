import { useLayoutEffect, useRef } from 'react';

import { useAdapters } from '../hooks/useAdapters';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { durations, sizes } from '../styles/tokens';
import { FittedText } from './FittedText';

/**
 * The heading of a sheet or dialog. It takes screen-reader focus once the modal has animated in,
 * and again when `title` changes.
 * @param {{ title: string }} props
 */
export function ModalTitle({ title }) {
  const { screenReader } = useAdapters();
  const { isSmallPhone } = useWindowLayout();
  const titleRef = useRef(null);

  // A layout effect, so that the timer is cleared in the same commit that detaches `titleRef`.
  useLayoutEffect(() => {
    const timeout = setTimeout(() => screenReader.focusView(titleRef.current), durations.medium);
    return () => clearTimeout(timeout);
  }, [screenReader, title]);

  return (
    <FittedText
      ref={titleRef}
      role="heading"
      variant={isSmallPhone ? 'title' : 'headline'}
      weight="bold"
      numberOfLines={3}
      maxFontSizeMultiplier={sizes.maxHeaderFontScale}
    >
      {title}
    </FittedText>
  );
}
