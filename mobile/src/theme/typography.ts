import type { TextStyle } from 'react-native';

export const fonts = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
} as const;

export const fontAssets: Record<string, number> = {
  [fonts.regular]: require('../../assets/fonts/Barlow-Regular.ttf'),
  [fonts.medium]: require('../../assets/fonts/Barlow-Medium.ttf'),
  [fonts.semiBold]: require('../../assets/fonts/Barlow-SemiBold.ttf'),
  [fonts.bold]: require('../../assets/fonts/Barlow-Bold.ttf'),
};

export const MAX_FONT_SCALE = 1.5;
export const MAX_METRIC_FONT_SCALE = 1.2;

const metric: TextStyle = { fontFamily: fonts.semiBold, fontVariant: ['tabular-nums'] };

export const textVariants = {
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  itemTitle: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 17 },
  heading: { fontFamily: fonts.semiBold, fontSize: 19 },
  title: { fontFamily: fonts.bold, fontSize: 22 },
  display: { fontFamily: fonts.bold, fontSize: 30 },
  metricInline: { ...metric, fontSize: 15 },
  metric: { ...metric, fontSize: 26 },
  metricLarge: { ...metric, fontSize: 38 },
  metricTimer: { ...metric, fontSize: 65 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
