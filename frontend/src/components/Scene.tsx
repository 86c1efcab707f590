import type { Sport } from '@coach/engine/records'
import { useId } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg'
import { colors, SCENE_COLORS } from '../theme'

const HILLS = [
  'M0 128C50 96 96 104 150 124S250 96 300 110 345 118 360 114V200H0Z',
  'M0 150C70 126 120 160 190 146S310 128 360 142V200H0Z',
  'M0 184C90 170 170 178 230 168S330 162 360 166V200H0Z',
]
const PEAKS = [
  'M0 130 46 92 78 116 132 70 186 122 222 98 262 128 322 84 360 116V200H0Z',
  'M0 156 60 128 124 152 196 126 262 150 360 124V200H0Z',
  'M0 196 360 158V200H0Z',
]
const WAVES = [
  'M0 118H360V200H0Z',
  'M0 146q22-10 45 0t45 0 45 0 45 0 45 0 45 0 45 0 45 0V200H0Z',
  'M0 174q30 12 60 0t60 0 60 0 60 0 60 0 60 0V200H0Z',
]
const FLOOR = [
  'M0 136V104h34V84h30v30h40V92h36v28h44V100h30v36H360V200H0Z',
  'M0 140H360V200H0Z',
  'M0 166H360V200H0Z',
]

/** A figure is a head and strokes with round ends; `gear` is drawn thinner. */
const PICTURES: Record<Sport, { land: string[]; head: [number, number]; limbs: string; gear?: string }> = {
  run: {
    land: HILLS,
    head: [303, 84],
    limbs:
      'M298 98 289 126 307 139 301 161M289 126 278 144 258 141M298 100 309 114 322 106M298 100 281 103 274 116',
  },
  bike: {
    land: PEAKS,
    head: [306, 96],
    limbs: 'M294 104 272 119 290 131 285 150M294 104 301 119 312 120',
    gear: 'M246 151a17 17 0 1 0 34 0a17 17 0 1 0-34 0M299 145a17 17 0 1 0 34 0a17 17 0 1 0-34 0M263 151 274 127 310 126 316 145M263 151H286L310 126',
  },
  swim: {
    land: WAVES,
    head: [306, 133],
    limbs: 'M292 138 262 146 240 143M292 138 283 113 306 108M296 143 336 147',
  },
  strength: {
    land: FLOOR,
    head: [292, 95],
    limbs: 'M292 110V133L277 146 279 164M292 133 307 146 305 164M292 111 274 100V78M292 111 310 100V78',
    gear: 'M248 76H336M256 62V90M261 65V87M328 62V90M323 65V87',
  },
  mobility: {
    land: HILLS,
    head: [290, 94],
    limbs: 'M290 109V136L312 141 314 162M290 136 276 152 260 163M260 111H322',
  },
}

/** Spare sky, so that a tall card shows more of it, and the athlete doesn't grow in behind the words. */
const SKY = 500

/** Fills its parent with a landscape and an athlete, darkened on the left for white text. */
export function Scene({ sport }: { sport: Sport }): ReactElement {
  const id = useId().replace(/\W/g, '')
  const { sky, land } = SCENE_COLORS[sport]
  const picture = PICTURES[sport]
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${-SKY} 360 ${SKY + 184}`}
        preserveAspectRatio="xMaxYMax slice"
      >
        <Defs>
          <LinearGradient id={`sky${id}`} gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="200">
            <Stop offset="0" stopColor={sky[0]} />
            <Stop offset="0.7" stopColor={sky[1]} />
          </LinearGradient>
          <LinearGradient id={`shade${id}`} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={colors.dark} stopOpacity={0.8} />
            <Stop offset="0.6" stopColor={colors.dark} stopOpacity={0.52} />
            <Stop offset="0.9" stopColor={colors.dark} stopOpacity={0.08} />
          </LinearGradient>
        </Defs>
        <Rect y={-SKY} width={360} height={SKY + 200} fill={`url(#sky${id})`} />
        <Circle cx={296} cy={108} r={58} fill={SCENE_COLORS.sun} opacity={0.18} />
        <Circle cx={296} cy={108} r={42} fill={SCENE_COLORS.sun} />
        {picture.land.map((outline, depth) => (
          <Path key={outline} d={outline} fill={land[depth]} />
        ))}
        <Rect y={-SKY} width={360} height={SKY + 200} fill={`url(#shade${id})`} />
        <G fill="none" stroke={colors.dark} strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={picture.head[0]} cy={picture.head[1]} r={7.5} fill={colors.dark} stroke="none" />
          <Path d={picture.limbs} strokeWidth={8} />
          {picture.gear && <Path d={picture.gear} strokeWidth={3.5} />}
        </G>
      </Svg>
    </View>
  )
}
