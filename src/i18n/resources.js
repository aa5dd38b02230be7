import * as en from './en/index.js';
import * as ko from './ko/index.js';

export const resources = { en: { translation: { ...en } }, ko: { translation: { ...ko } } };

/** Each language under its own name, so that its reader can find it from any other. */
export const LANGUAGE_NAMES = { ko: '한국어', en: 'English' };
