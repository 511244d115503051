export type ColorScheme = 'light' | 'dark';

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'pink' | 'neutral';

type ToneColors = Record<Tone, { background: string; foreground: string }>;

const lightColors = {
  page: '#fafafa',
  card: '#ffffff',
  fill: '#f2f3f6',
  raised: '#ffffff',
  border: '#e8e9ee',
  controlBorder: '#8a92a3',
  text: '#0f172a',
  muted: '#5b6577',
  accent: '#4f46e5',
  onAccent: '#ffffff',
  heroStart: '#4f46e5',
  heroEnd: '#312e81',
  onHero: '#ffffff',
  onHeroMuted: '#dcdfff',
  heroFill: 'rgba(255, 255, 255, 0.16)',
  heroPositive: '#6ee7b7',
  heroNegative: '#fca5a5',
  chartWarning: '#d97706',
  badge: '#dc2626',
  onBadge: '#ffffff',
  backdrop: 'rgba(15, 23, 42, 0.45)',
  shadow: 'rgba(15, 23, 42, 0.1)',
};

export type Colors = typeof lightColors;

export const colorsByScheme: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: {
    ...lightColors,
    page: '#0b0d12',
    card: '#15171f',
    fill: '#1e212c',
    raised: '#363c4d',
    border: '#262a35',
    controlBorder: '#667085',
    text: '#f1f5f9',
    muted: '#9aa6ba',
    accent: '#8f98fa',
    onAccent: '#0b0d12',
    heroStart: '#3f39b8',
    heroEnd: '#1e1b4b',
    chartWarning: '#fcd34d',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    shadow: 'rgba(0, 0, 0, 0.5)',
  },
};

export const tonesByScheme: Record<ColorScheme, ToneColors> = {
  light: {
    accent: { background: '#eef0ff', foreground: '#4338ca' },
    success: { background: '#e7f9f0', foreground: '#047857' },
    warning: { background: '#fff5e0', foreground: '#a14a06' },
    danger: { background: '#fef0f0', foreground: '#b91c1c' },
    info: { background: '#eaf3ff', foreground: '#1d4ed8' },
    pink: { background: '#fdf0f7', foreground: '#be185d' },
    neutral: { background: '#f2f3f6', foreground: '#475569' },
  },
  dark: {
    accent: { background: '#22244a', foreground: '#b4bcfd' },
    success: { background: '#122e2a', foreground: '#6ee7b7' },
    warning: { background: '#33291a', foreground: '#fcd34d' },
    danger: { background: '#361b22', foreground: '#fca5a5' },
    info: { background: '#18263f', foreground: '#93c5fd' },
    pink: { background: '#321f31', foreground: '#f9a8d4' },
    neutral: { background: '#232733', foreground: '#cbd5e1' },
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

export const radius = { hero: 24, card: 20, button: 16, input: 14, pill: 999 } as const;

export const sizes = { touchTarget: 44, input: 50, button: 54, clockButton: 60 } as const;
