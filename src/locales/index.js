import * as en from './en';
import * as pt from './pt';

/** The registered languages by ISO 639-1 code. */
export const LOCALES = { en, pt };

export const DEFAULT_LANGUAGE = 'en';
