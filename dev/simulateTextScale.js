import { Dimensions } from 'react-native';

/** react-native-web drops the font scaling props, so they are read from React's element tree. */
function findScaleLimit(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Scales text as a phone's text size setting does. Needs Chromium's mobile emulation. */
export function simulateTextScale(textScale) {
  // react-native-web resets fontScale to 1 whenever the window's size changes.
  function setFontScale() {
    Dimensions.get('window').fontScale = textScale;
  }
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);

  new MutationObserver(() => {
    // react-native-web sets `dir` on every Text and TextInput.
    for (const element of document.body.querySelectorAll('[dir]')) {
      element.style.textSizeAdjust = `${Math.min(textScale, findScaleLimit(element)) * 100}%`;
    }
  }).observe(document.body, { childList: true, subtree: true });
}
