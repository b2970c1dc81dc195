import { AppText } from './AppText';

const SINGLE_WORD_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, minimumFontScale: 0.7 };

/**
 * An `AppText` for a title in a narrow box. Several words wrap, but a single word shrinks to fit
 * instead of breaking between two letters.
 * @param {{ children: string }} props
 */
export function FittedText({ children, ...textProps }) {
  const isSingleWord = !/\s/.test(children);

  return (
    <AppText {...textProps} {...(isSingleWord && SINGLE_WORD_PROPS)}>
      {children}
    </AppText>
  );
}
