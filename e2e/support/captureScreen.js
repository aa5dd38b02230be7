import path from 'node:path';

const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
// Sheets and navigation animate in JavaScript, which Playwright cannot fast-forward.
const ANIMATION_DURATION_MS = 450;
const MAX_PAGE_HEIGHT = 6000;

/** Runs in the page: the most pixels that the page or a visible scroll view is hiding. */
function measureHiddenHeight() {
  const hiddenHeights = [...document.querySelectorAll('div')]
    .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(document.documentElement.scrollHeight - window.innerHeight, ...hiddenHeights, 0);
}

/** Writes `<name>.<variant>.png`. `isFullLength` enlarges the viewport until nothing scrolls. */
export async function captureScreen(page, name, { variant, isFullLength = false }) {
  const viewport = page.viewportSize();
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  if (isFullLength) {
    const fullHeight = viewport.height + (await page.evaluate(measureHiddenHeight));
    await page.setViewportSize({ ...viewport, height: Math.min(fullHeight, MAX_PAGE_HEIGHT) });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  }
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.${variant}.png`) });
  await page.setViewportSize(viewport);
}
