const lightColors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  viewerBackground: '#E2E8F0',
  text: '#0F172A',
  textSecondary: '#56657A',
  border: '#E2E8F0',
  /** Outline of a control that has no other visible edge. */
  borderStrong: '#7C8BA1',
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  primaryMuted: '#EEF2FF',
  success: '#059669',
  warningText: '#92400E',
  warningMuted: '#FEF3C7',
  danger: '#DC2626',
  dangerText: '#B91C1C',
  onDanger: '#FFFFFF',
  dangerMuted: '#FEF2F2',
  inverseSurface: '#0F172A',
  onInverseSurface: '#F8FAFC',
  backdrop: 'rgba(15, 23, 42, 0.5)',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  background: '#000000',
  surface: '#121212',
  surfaceMuted: '#1C1C1E',
  viewerBackground: '#1C1C1E',
  text: '#F1F5F9',
  textSecondary: '#94A3B8',
  border: '#262626',
  borderStrong: '#64748B',
  primary: '#818CF8',
  onPrimary: '#0F172A',
  primaryMuted: '#1E1B4B',
  success: '#34D399',
  warningText: '#FCD34D',
  warningMuted: '#3B2A06',
  danger: '#F87171',
  dangerText: '#F87171',
  onDanger: '#0F172A',
  dangerMuted: '#341313',
  inverseSurface: '#F1F5F9',
  onInverseSurface: '#0F172A',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const colorSchemes = { light: lightColors, dark: darkColors };

/** Colors of what looks the same in both themes: pages, photos and the gradient. */
export const fixedColors = {
  paper: '#FFFFFF',
  onAccent: '#FFFFFF',
  /** Background of a control on the gradient. */
  accentControl: 'rgba(15, 23, 42, 0.22)',
  /** Background of a badge or control on a photo or page. */
  scrim: 'rgba(15, 23, 42, 0.78)',
  camera: '#000000',
  /** Outlines and handles on a page. */
  pageAccent: '#4F46E5',
  selection: 'rgba(79, 70, 229, 0.22)',
  match: 'rgba(255, 214, 0, 0.45)',
  currentMatch: 'rgba(255, 109, 0, 0.5)',
};

export const gradientColors = ['#4F46E5', '#7C3AED', '#DB2777'] as const;

export const chipColors = {
  violet: '#7C3AED',
  cyan: '#0891B2',
  pink: '#DB2777',
  blue: '#2563EB',
  green: '#059669',
  orange: '#EA580C',
  indigo: '#4F46E5',
  slate: '#475569',
  red: '#DC2626',
};

export type ChipColor = keyof typeof chipColors;

export const highlightColors = {
  Yellow: '#FFD600',
  Green: '#00C853',
  Blue: '#2979FF',
  Pink: '#FF4081',
  Orange: '#FF6D00',
};

export const inkColors = { black: '#111827', blue: '#1D4ED8' };
