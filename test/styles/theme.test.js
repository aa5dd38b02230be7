import { colors, tones } from '../../src/styles/theme';

const MIN_CONTRAST_RATIO = 4.5;

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function pairColors(textColors, backgroundColors) {
  return textColors.flatMap((textColor) =>
    backgroundColors.map((backgroundColor) => [textColor, backgroundColor]),
  );
}

const { onDark, ...lightTones } = tones;

test.each([
  ...pairColors(
    [
      colors.text,
      colors.textSecondary,
      colors.primary,
      colors.success,
      colors.warning,
      colors.danger,
    ],
    [colors.background, colors.surface, tones.info.fill],
  ),
  ...pairColors(
    [colors.textOnDark, colors.textSecondaryOnDark, onDark.color],
    [colors.primaryLight, colors.primaryDark],
  ),
  ...Object.values(lightTones).map(({ color, fill }) => [color, fill]),
  [colors.primaryDark, colors.accent],
  [colors.textOnDark, colors.danger],
])('text %s on %s has enough contrast', (textColor, backgroundColor) => {
  expect(getContrastRatio(textColor, backgroundColor)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
