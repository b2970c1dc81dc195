import * as en from './en';

/** The registered languages by ISO 639-1 code. */
export const LOCALES = { en };

export const DEFAULT_LANGUAGE = 'en';
