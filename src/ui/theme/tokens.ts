import { Platform, type TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { badge: 8, tile: 12, card: 20, capsule: 999 } as const;

export const MIN_TOUCH_SIZE = Platform.OS === 'android' ? 48 : 44;

export const LARGE_BUTTON_HEIGHT = 52;

/** On a tablet, content is centred at this width. */
export const MAX_CONTENT_WIDTH = 600;

export const MOTION_MS = { fast: 150, standard: 220, slow: 300 } as const;

export const OPACITY = { pressed: 0.65, disabled: 0.4 } as const;

const MONOSPACE: TextStyle = { fontFamily: 'JetBrainsMono_500Medium' };

/** React Native cannot turn off the ligatures of JetBrains Mono, and a text field cannot avoid them. */
export const INPUT_MONOSPACE_FONT_FAMILY = Platform.OS === 'ios' ? 'Menlo' : 'monospace';

export const TYPOGRAPHY = {
  display: { fontFamily: 'Figtree_700Bold', fontSize: 56, lineHeight: 64, letterSpacing: -1.5 },
  largeTitle: { fontFamily: 'Figtree_700Bold', fontSize: 32, lineHeight: 38, letterSpacing: -0.7 },
  title: { fontFamily: 'Figtree_700Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  headline: { fontFamily: 'Figtree_600SemiBold', fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  value: { fontFamily: 'Figtree_400Regular', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'Figtree_400Regular', fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: 'Figtree_600SemiBold', fontSize: 15, lineHeight: 20 },
  footnote: { fontFamily: 'Figtree_400Regular', fontSize: 13, lineHeight: 18 },
  footnoteStrong: { fontFamily: 'Figtree_600SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Figtree_600SemiBold', fontSize: 12, lineHeight: 16 },
  password: { ...MONOSPACE, fontSize: 24, lineHeight: 34 },
  code: { ...MONOSPACE, fontSize: 17, lineHeight: 24 },
  smallCode: { ...MONOSPACE, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
