export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  inner: 12,
  control: 16,
  card: 20,
  panel: 24,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 56,
  /** Menus stay this narrow on tablets. */
  maxContentWidth: 560,
  maxDialogWidth: 400,
} as const;

export const iconSizes = { xs: 14, sm: 18, md: 22, lg: 28, xl: 52 } as const;

export const shadows = {
  card: '0 2px 10px rgba(120, 72, 30, 0.08)',
  primary: '0 6px 14px rgba(180, 56, 11, 0.26)',
  overlay: '0 12px 32px rgba(0, 0, 0, 0.4)',
  glow: '0 0 24px rgba(255, 209, 92, 0.3)',
} as const;

export const opacities = { pressed: 0.7, disabled: 0.4, knockedOut: 0.4 } as const;

export const durationsMs = { pulse: 120, sheet: 220, knockout: 300 } as const;
