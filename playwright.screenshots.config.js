import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

const LOCALES = { ko: 'ko-KR', en: 'en-US' };
const PHONES = {
  390: { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  320: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
};

// TEXT_SCALE=2 runs the same scenarios with text at 200%.
const textScale = Number(process.env.TEXT_SCALE ?? 1);
const nameSuffix = textScale === 1 ? '' : `-text${textScale * 100}`;

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.js',
  projects: Object.entries(LOCALES).flatMap(([language, locale]) =>
    Object.entries(PHONES).map(([width, phone]) => ({
      name: `${language}-${width}${nameSuffix}`,
      use: { ...phone, locale, textScale, deviceScaleFactor: 2 },
    })),
  ),
});
