import { useColorScheme } from 'react-native';

const SHARED_COLORS = {
  transparent: 'transparent',
  scrim: 'rgba(4, 12, 10, 0.56)',
  onHero: '#FFFFFF',
  onHeroMuted: '#C5D9D4',
  heroHighlight: '#5FE0BE',
  onHeroHighlight: '#05241D',
  heroInset: 'rgba(255, 255, 255, 0.14)',
  heroDanger: '#FFB3BE',
  heroWarning: '#FFC873',
  toggleThumb: '#FFFFFF',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F3F6F5',
  card: '#FFFFFF',
  inset: '#E9EFED',
  divider: '#DFE7E4',
  control: '#B9C7C3',
  text: '#10201C',
  textMuted: '#566863',
  accent: '#08735F',
  accentSoft: '#90C0B7',
  onAccent: '#FFFFFF',
  accentTint: '#DDF2EB',
  danger: '#B4233C',
  dangerTint: '#FDE8EB',
  warning: '#8A4B00',
  warningTint: '#FFF0D6',
  passwordDigit: '#1D5BD6',
  passwordSymbol: '#B81E78',
  hero: '#0B3B33',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#0B1211',
  card: '#151F1D',
  inset: '#202D2A',
  divider: '#263431',
  control: '#3C4D49',
  text: '#EAF3F0',
  textMuted: '#97ABA5',
  accent: '#5FE0BE',
  accentSoft: '#367665',
  onAccent: '#05241D',
  accentTint: '#12362E',
  danger: '#FF9DAC',
  dangerTint: '#40161E',
  warning: '#FFC873',
  warningTint: '#3A2A0C',
  passwordDigit: '#8AB8FF',
  passwordSymbol: '#FF9AD2',
  hero: '#11382F',
};

export type Tone = 'accent' | 'danger' | 'warning' | 'neutral';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  accent: { foreground: 'accent', background: 'accentTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  neutral: { foreground: 'textMuted', background: 'inset' },
};

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns colours whose hue depends only on `seed`. Every hue has a contrast of 4.5 or more. */
export function useMonogramColors(seed: string): { foreground: string; background: string } {
  let hue = 0;
  for (let index = 0; index < seed.length; index += 1) hue = (hue * 31 + seed.charCodeAt(index)) % 359;
  return useColorScheme() === 'dark'
    ? { foreground: `hsl(${hue}, 75%, 80%)`, background: `hsl(${hue}, 42%, 19%)` }
    : { foreground: `hsl(${hue}, 62%, 25%)`, background: `hsl(${hue}, 72%, 92%)` };
}
