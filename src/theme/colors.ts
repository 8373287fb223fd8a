const darkColors = {
  background: '#0B110F',
  surface: '#151D1A',
  surfaceRaised: '#1F2925',
  border: '#2A3631',
  textPrimary: '#F3F1E9',
  textSecondary: '#A4B1AA',
  accent: '#E8BC5A',
  onAccent: '#1C1503',
  success: '#52D69B',
  warning: '#F8A257',
  danger: '#FF8277',
  info: '#80BBFF',
  tableGradientStart: '#1B7554',
  tableGradientEnd: '#0D4332',
  tableBorder: '#2E261F',
  onTable: '#F3F1E9',
  onAvatar: '#13201A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  background: '#F5F3EC',
  surface: '#FFFFFF',
  surfaceRaised: '#EBE8DD',
  border: '#DDD9CB',
  textPrimary: '#13201A',
  textSecondary: '#526059',
  accent: '#0F5A41',
  onAccent: '#FFFFFF',
  success: '#0B6E45',
  warning: '#9A4A06',
  danger: '#B32D25',
  info: '#1B5CAD',
  tableGradientStart: '#23875F',
  tableGradientEnd: '#125A41',
  tableBorder: '#3A2F26',
  onTable: '#F3F1E9',
  onAvatar: '#13201A',
  backdrop: 'rgba(11, 17, 15, 0.5)',
};

export const COLORS_BY_SCHEME = { dark: darkColors, light: lightColors };

export const AVATAR_COLORS = ['#E9D8A6', '#B7DFCB', '#BBD3F0', '#F0C5B4', '#D6C8EE', '#CFE0A9'];

/** The colors that carry a status. `textSecondary` is the neutral one. */
export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'accent' | 'textSecondary';

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** `color` is `#RRGGBB`. */
export function applyOpacity(color: string, opacity: number): string {
  return color + formatChannel(opacity * 255);
}

/** The opaque result of `ratio` of `color` over `baseColor`. Both are `#RRGGBB`. */
export function mixColors(color: string, baseColor: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const value = parseInt(color.slice(offset, offset + 2), 16);
    const baseValue = parseInt(baseColor.slice(offset, offset + 2), 16);
    return formatChannel(baseValue + (value - baseValue) * ratio);
  });
  return `#${channels.join('')}`;
}
