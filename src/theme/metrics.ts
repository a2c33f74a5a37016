export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tile: 12, control: 14, card: 16, dialog: 22, sheet: 28, full: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, header: 56, drivingTarget: 64 } as const;
