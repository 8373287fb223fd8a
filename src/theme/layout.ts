export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { icon: 12, control: 14, card: 18, sheet: 26, pill: 999 };

export const sizes = {
  touchTarget: 44,
  button: 52,
  /** Forms, lists and sheets stay this narrow on a tablet. */
  contentWidth: 720,
};

export const MOTION_DURATION_MS = 200;
