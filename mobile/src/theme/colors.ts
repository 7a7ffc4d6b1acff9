/** Green is action and progress, amber a pause or an open run, red stop or live, blue the course. */
export const lightColors = {
  primary: '#10b981',
  onPrimary: '#04352a',
  primaryText: '#047857',
  primaryTint: '#e7f8f2',
  background: '#f8fafb',
  card: '#ffffff',
  text: '#111827',
  secondaryText: '#6b7280',
  border: 'rgba(0, 0, 0, 0.06)',
  controlBorder: 'rgba(0, 0, 0, 0.2)',
  neutralTint: '#eef1f4',
  warning: '#f59e0b',
  onWarning: '#3b2303',
  warningText: '#b45309',
  warningTint: '#fffbeb',
  error: '#dc2626',
  onError: '#ffffff',
  errorText: '#b91c1c',
  errorTint: '#fef2f2',
  course: '#2563eb',
  markerRing: '#ffffff',
  firstPosition: '#f59e0b',
  secondPosition: '#9ca3af',
  thirdPosition: '#b45309',
  backdrop: 'rgba(0, 0, 0, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  onPrimary: '#04241c',
  primaryText: '#34d399',
  primaryTint: '#12343a',
  background: '#0f1729',
  card: '#162032',
  text: '#f1f5f9',
  secondaryText: '#cbd5e1',
  border: 'rgba(255, 255, 255, 0.06)',
  controlBorder: 'rgba(255, 255, 255, 0.24)',
  neutralTint: '#243049',
  warning: '#fbbf24',
  warningText: '#fbbf24',
  warningTint: '#2e2008',
  error: '#f87171',
  onError: '#3b0a0a',
  errorText: '#f87171',
  errorTint: '#3b1520',
  course: '#60a5fa',
  firstPosition: '#fbbf24',
  secondPosition: '#cbd5e1',
  thirdPosition: '#d97706',
};

/** The recording panel looks the same in both system themes. */
export const recordingColors: Colors = {
  ...darkColors,
  background: '#0A1A14',
  card: '#14271f',
  neutralTint: '#22382f',
  primaryTint: '#0f3527',
  text: '#FAFAF7',
  secondaryText: '#a9bab2',
};

export type Tone = 'primary' | 'neutral' | 'warning' | 'error';

/** Pairs with a contrast ratio of at least 4.5. */
export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  primary: { foreground: 'primaryText', background: 'primaryTint' },
  neutral: { foreground: 'text', background: 'neutralTint' },
  warning: { foreground: 'warningText', background: 'warningTint' },
  error: { foreground: 'errorText', background: 'errorTint' },
};
