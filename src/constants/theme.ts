export const colors = {
  background: '#000000',
  glow: '#4C1D95',
  accent: '#A855F7',
  accentFill: '#25103A',
  accentBorder: 'rgba(168,85,247,0.45)',
  card: 'rgba(255,255,255,0.08)',
  row: 'rgba(255,255,255,0.12)',
  input: 'rgba(255,255,255,0.10)',
  inset: 'rgba(0,0,0,0.45)',
  border: 'rgba(255,255,255,0.14)',
  overlay: '#1A181E',
  tabBar: 'rgba(22,21,25,0.92)',
  backdrop: 'rgba(0,0,0,0.7)',
} as const;

/** Foreground colours for text and icons. Each has a contrast of at least 4.5 on every surface. */
export const tones = {
  primary: '#FFFFFF',
  secondary: '#D9D9D9',
  muted: '#B3B3B3',
  accent: '#C084FC',
  pink: '#F472B6',
  green: '#34D399',
  gold: '#F59E0B',
  red: '#F87171',
  blue: '#60A5FA',
} as const;

export type Tone = keyof typeof tones;

/** The tone at 14% opacity, as a background behind that tone. */
export function getToneFill(tone: Tone): string {
  return `${tones[tone]}24`;
}

export const gradients = {
  brand: ['#A855F7', '#EC4899'],
  highlight: ['rgba(168,85,247,0.20)', 'rgba(236,72,153,0.08)'],
  fade: ['rgba(0,0,0,0)', colors.background],
} as const;

export const shadows = { glow: '0 4px 18px rgba(168,85,247,0.35)' } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24 } as const;

export const radii = { inset: 12, card: 16, sheet: 24, row: 36, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 56,
  iconDisc: 40,
  tabBar: 60,
  maxContentWidth: 520,
} as const;

export const ANIMATION_DURATION_MS = 250;

export const typography = {
  display: { fontFamily: 'Nunito_700Bold', fontSize: 38, lineHeight: 46, letterSpacing: -0.5 },
  title: { fontFamily: 'Nunito_700Bold', fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: 'Nunito_600SemiBold', fontSize: 24, lineHeight: 29, letterSpacing: -0.25 },
  subheading: { fontFamily: 'Nunito_600SemiBold', fontSize: 19, lineHeight: 24 },
  button: { fontFamily: 'Nunito_600SemiBold', fontSize: 18, lineHeight: 24 },
  label: { fontFamily: 'Nunito_600SemiBold', fontSize: 16, lineHeight: 21 },
  chip: { fontFamily: 'Nunito_600SemiBold', fontSize: 14, lineHeight: 19 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 24 },
  small: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;

/** The largest multiple of its size to which the system's text setting enlarges text. */
export const MAX_FONT_SCALE = 2;

/** The limit for text in a bar that does not scroll. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Score rings, and icons inside a line of text, grow with the text up to this multiple. */
export const MAX_GRAPHIC_SCALE = 1.5;

/** As in the system's own styles, type that is already large grows less, so that its words still fit a line. */
export const HEADING_FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.5,
  subheading: 1.75,
  button: 1.75,
};
