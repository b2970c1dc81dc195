import * as en from './en';
import * as nl from './nl';
import * as pt from './pt';

/** The registered languages by ISO 639-1 code. */
export const LOCALES = { en, nl, pt };

export const DEFAULT_LANGUAGE = 'en';
