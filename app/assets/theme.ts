export const palette = {
  teal: '#027683',
  tealInk: '#02606B',
  tealTint: '#DFF1F3',
  blue: '#055083',
  ink: '#0A1B3F',
  muted: '#55606E',
  outline: '#7F8A96',
  divider: '#DFE6E9',
  well: '#E9EEF0',
  ground: '#F5F8F9',
  white: '#FFFFFF',
  gold: '#E5A83B',
  goldInk: '#714700',
  goldTint: '#FDEBC8',
  red: '#B3261E',
  redTint: '#FDE4E1',
  sand: '#EADDC0',
  sandLight: '#F1D7A5',
  sandDeep: '#DCA35F',
  sandInk: '#4D2F0B',
  scrim: 'rgba(10, 27, 63, 0.5)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof palette;

/** Text on a tinted ground, for pills and notices. */
export const tones = {
  neutral: {text: 'muted', ground: palette.well},
  good: {text: 'tealInk', ground: palette.tealTint},
  warning: {text: 'goldInk', ground: palette.goldTint},
  danger: {text: 'red', ground: palette.redTint},
} as const satisfies Record<string, {text: ColorName; ground: string}>;

export type Tone = keyof typeof tones;

/** Each carries white text, and neighbours differ in hue. */
const LANE_COLORS = [
  '#C2410C',
  '#0B5FA5',
  '#7E22CE',
  '#15803D',
  '#BE185D',
  '#8A6100',
  '#0F766E',
  '#3730A3',
  '#991B1B',
  '#4D6B0F',
  '#86198F',
  '#334155',
] as const;

/** A camel's colour within a round, from its index in the round's `camelIds`. */
export const laneColor = (lane: number): string =>
  LANE_COLORS[lane % LANE_COLORS.length] ?? palette.muted;

export const fonts = {
  regular: 'IBMPlexSansArabic-Regular',
  semiBold: 'IBMPlexSansArabic-SemiBold',
  bold: 'IBMPlexSansArabic-Bold',
} as const;

/** Lines are tall because Arabic letters reach further up and down. */
export const typeScale = {
  display: {fontFamily: fonts.bold, fontSize: 36, lineHeight: 50},
  figure: {fontFamily: fonts.bold, fontSize: 28, lineHeight: 38},
  title: {fontFamily: fonts.bold, fontSize: 22, lineHeight: 32},
  heading: {fontFamily: fonts.bold, fontSize: 17, lineHeight: 26},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 24},
  detail: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 21},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 19},
} as const;

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export const radius = {control: 12, card: 16, sheet: 24, round: 999} as const;

export const TOUCH_DP = 48;

export const shadows = {
  card: '0 2px 8px rgba(10, 27, 63, 0.08)',
  raised: '0 4px 16px rgba(10, 27, 63, 0.2)',
} as const;

/** Keep it out of `StyleSheet.create`, where react-native-web drops it with an error. */
export const unmirrored = {direction: 'ltr'} as const;
