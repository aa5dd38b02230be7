import * as en from './en/index.js';
import * as ko from './ko/index.js';

export const resources = { en: { translation: { ...en } }, ko: { translation: { ...ko } } };
