import type { Phase, Zone } from '@coach/engine/records'
import { DefaultTheme } from '@react-navigation/native'
import { createTheme } from '@rneui/themed'
import { Platform } from 'react-native'
import type { TextStyle, ViewStyle } from 'react-native'

export const colors = {
  green: '#1E7B34',
  deepGreen: '#14552A',
  brightGreen: '#4CAF50',
  orange: '#FFA500',
  red: '#C7350F',
  ground: '#F4F5F4',
  card: '#FFFFFF',
  text: '#1B1F1C',
  muted: '#666666',
  white: '#FFFFFF',
  line: '#E3E7E3',
  border: '#8A928C',
  softBorder: '#C9D0CA',
  greenTint: '#EAF5EC',
  orangeTint: '#FFF4DE',
  redTint: '#FDF1ED',
  warningText: '#7A4B00',
  dark: '#121212',
  darkCard: '#1F2320',
  mutedOnDark: '#B9C0BA',
  greenOnDark: '#8FDB94',
  darkRed: '#3D1A12',
  redOnDark: '#FF9B80',
  scrim: 'rgba(18, 18, 18, 0.55)',
} as const

export const ZONE_COLORS: Record<Zone, string> = {
  1: '#8FA3AD',
  2: '#3F9FD8',
  3: '#4CAF50',
  4: '#F5A623',
  5: '#E5482B',
}

export const PHASE_COLORS: Record<Phase, string> = {
  base: colors.brightGreen,
  build: colors.green,
  peak: colors.deepGreen,
  taper: ZONE_COLORS[2],
  race: colors.orange,
  recovery: ZONE_COLORS[1],
  offseason: colors.brightGreen,
}

/** The hero pictures: sky from top to horizon, then the land from far to near. */
export const SCENE_COLORS = {
  run: { sky: ['#1C4A4A', '#F2A65A'], land: ['#3E7F5B', '#27663F', '#17492B'] },
  bike: { sky: ['#23305E', '#F08A5D'], land: ['#6A5A86', '#3D4470', '#232A4A'] },
  swim: { sky: ['#12456B', '#9AD4E6'], land: ['#3F9FD8', '#2479B0', '#155685'] },
  strength: { sky: ['#33262B', '#D9763D'], land: ['#7A4A38', '#553329', '#33201C'] },
  mobility: { sky: ['#3B2F5C', '#EBA8A0'], land: ['#8A6F9E', '#5E4D7E', '#3A3157'] },
  sun: '#FFE2A8',
} as const

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const
export const radius = { card: 14, control: 10, pill: 999 } as const

export const TOUCH_SIZE = 44
export const CONTENT_WIDTH = 560
/** How far text follows the phone's text size, where it is large already or has no room to wrap. */
export const TIGHT_TEXT_SCALE = 1.3

export const type = {
  figure: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    letterSpacing: -0.4,
  },
  /** The player's figure, to be read from two metres away. */
  clock: {
    fontSize: 96,
    lineHeight: 104,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    letterSpacing: -2,
  },
  longClock: {
    fontSize: 68,
    lineHeight: 104,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    letterSpacing: -1,
  },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  caption: { fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>

export const shadow = {
  boxShadow: '0 1px 2px rgba(20, 40, 25, 0.06), 0 4px 14px rgba(20, 40, 25, 0.06)',
} satisfies ViewStyle

/** A column that fills a phone and is centred in a larger window. */
export const column = { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' } satisfies ViewStyle

const BUTTON = {
  // Android's ripple needs the clipping, which in a browser would hide the focus ring.
  containerStyle: { overflow: Platform.OS === 'android' ? 'hidden' : 'visible' },
  titleStyle: { fontFamily: undefined },
} as const

export const elementsTheme = createTheme({
  mode: 'light',
  lightColors: {
    primary: colors.green,
    secondary: colors.orange,
    background: colors.card,
    black: colors.text,
    grey3: colors.muted,
    divider: colors.line,
    success: colors.green,
    error: colors.red,
  },
  components: { Button: BUTTON, Chip: BUTTON },
})

// On the web, React Navigation would pick another typeface than the screens' own.
const systemFont = (fontWeight: '400' | '500' | '600' | '700') => ({ fontFamily: 'System', fontWeight })
const WEB_FONTS = {
  regular: systemFont('400'),
  medium: systemFont('500'),
  bold: systemFont('600'),
  heavy: systemFont('700'),
}

export const navigationTheme = {
  dark: false,
  fonts: Platform.OS === 'web' ? WEB_FONTS : DefaultTheme.fonts,
  colors: {
    primary: colors.green,
    background: colors.ground,
    card: colors.card,
    text: colors.text,
    border: colors.line,
    notification: colors.red,
  },
}
