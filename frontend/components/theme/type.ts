export const TYPEFACES = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;
export const ICON_TYPEFACE = 'Icons';

export const TYPEFACE_FILES = {
  [TYPEFACES.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [TYPEFACES.semibold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  [TYPEFACES.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
  [ICON_TYPEFACE]: require('../../assets/fonts/Icons.ttf'),
};

export const TYPE_SCALE = {
  h1: { fontSize: 28, lineHeight: 34, fontFamily: TYPEFACES.bold, letterSpacing: -0.5 },
  h2: { fontSize: 22, lineHeight: 28, fontFamily: TYPEFACES.bold, letterSpacing: -0.3 },
  h3: { fontSize: 18, lineHeight: 24, fontFamily: TYPEFACES.bold, letterSpacing: -0.2 },
  title: { fontSize: 16, lineHeight: 22, fontFamily: TYPEFACES.semibold },
  label: { fontSize: 14, lineHeight: 20, fontFamily: TYPEFACES.semibold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: TYPEFACES.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: TYPEFACES.regular },
  tiny: { fontSize: 12, lineHeight: 16, fontFamily: TYPEFACES.regular },
  caption: {
    fontSize: 12,
    lineHeight: 16,
    fontFamily: TYPEFACES.semibold,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;
