import { AVATAR_COLORS, COLORS_BY_SCHEME, mixColors } from './colors';

const MIN_CONTRAST = 4.5;
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accent',
  'success',
  'warning',
  'danger',
  'info',
];

/** WCAG 2 relative luminance. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const [darker, lighter] = [getLuminance(first), getLuminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(COLORS_BY_SCHEME))('the %s theme', (_schemeName, colors) => {
  it.each(TEXT_COLORS)('keeps %s readable on every surface and on its own badge', (name) => {
    const backgrounds = [
      colors.background,
      colors.surface,
      colors.surfaceRaised,
      mixColors(colors[name], colors.surface, 0.12),
    ];

    const contrasts = backgrounds.map((background) => getContrast(colors[name], background));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it('keeps initials readable on every avatar', () => {
    const contrasts = AVATAR_COLORS.map((background) => getContrast(colors.onAvatar, background));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
