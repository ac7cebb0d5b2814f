export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = {
  cover: 8,
  tile: 10,
  input: 12,
  button: 14,
  group: 16,
  card: 22,
  sheet: 28,
  round: 999,
} as const;

export const sizes = {
  gutter: 20,
  border: 1,
  touchTarget: 44,
  chip: 36,
  field: 52,
  row: 54,
  topBar: 60,
  tabBar: 62,
  maxContentWidth: 640,
  maxWideContentWidth: 1040,
} as const;

export const iconSizes = { xs: 14, sm: 16, md: 18, lg: 20, xl: 22, hero: 30 } as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;

export const durationsMs = { enter: 260, exit: 220, fade: 150, pulse: 900 } as const;
