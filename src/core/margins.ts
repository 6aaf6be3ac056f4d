export const MARGIN_NAMES = ['narrow', 'normal', 'wide'] as const;

export type MarginName = (typeof MARGIN_NAMES)[number];

export const MARGINS_MM: Record<MarginName, number> = { narrow: 12, normal: 20, wide: 30 };
