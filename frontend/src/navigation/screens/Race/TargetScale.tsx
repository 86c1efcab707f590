import { forecastOf, VERDICT_NAMES, verdictLimits } from '@coach/engine/race'
import type { Forecast, OnboardedState, Verdict } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { TextStyle } from 'react-native'
import { Caption, Row, useIsNarrow } from '../../../components'
import { TightText } from '../../../components/TightText'
import { Circle, Line, Rect, Svg } from 'react-native-svg'
import { colors, radius, space, ZONE_COLORS } from '../../../theme'

const BANDS: [Verdict, string][] = [
  ['unrealistic', ZONE_COLORS[5]],
  ['ambitious', ZONE_COLORS[4]],
  ['realistic', ZONE_COLORS[3]],
  ['comfortable', ZONE_COLORS[2]],
]
/** Of the likely time, left free at each end. */
const MARGIN = 0.035
/** Of the width, so that a mark at either end is drawn whole. */
const INSET = 0.03
const PIN = 18

interface Axis extends Forecast {
  limits: ReturnType<typeof verdictLimits>
  firstSec: number
  lastSec: number
}

function axisOf(state: OnboardedState): Axis {
  const forecast = forecastOf(state)
  const limits = verdictLimits(forecast)
  const margin = forecast.likelySec * MARGIN
  const firstSec = Math.min(limits.ambitious, forecast.lowSec) - margin
  return { ...forecast, limits, firstSec, lastSec: Math.max(limits.comfortable, forecast.highSec) + margin }
}

function shareOf({ firstSec, lastSec }: Axis, sec: number): number {
  return Math.min(1 - INSET, Math.max(INSET, (sec - firstSec) / (lastSec - firstSec)))
}

const percent = (share: number) => `${Math.round(share * 1000) / 10}%` as const

/** Centres a line of text under a mark, by leaving as much room on either side. */
function under(share: number): TextStyle {
  return {
    textAlign: 'center',
    [share < 0.5 ? 'marginRight' : 'marginLeft']: percent(Math.abs(share * 2 - 1)),
  }
}

function Track({ axis }: { axis: Axis }) {
  const { predictedSec, lowSec, highSec, likelySec, limits, isFinishInDoubt } = axis
  const at = (sec: number) => shareOf(axis, sec)
  const x = (sec: number) => percent(at(sec))
  // Where the question is finishing, no time is better than ambitious.
  const upper = isFinishInDoubt ? [1, 1] : [at(limits.realistic), at(limits.comfortable)]
  const edges = [0, at(limits.ambitious), ...upper, 1]
  const isNarrow = useIsNarrow()
  const hasLikely = likelySec !== predictedSec
  return (
    <>
      <Svg width="100%" height={42}>
        {BANDS.map(([verdict, fill], index) => {
          const [from = 0, to = 1] = edges.slice(index)
          const width = percent(Math.max(0, to - from - 0.005))
          return <Rect key={verdict} x={percent(from)} width={width} y={10} height={12} rx={4} fill={fill} />
        })}
        <Line
          x1={x(lowSec)}
          x2={x(highSec)}
          y1={33}
          y2={33}
          stroke={colors.softBorder}
          strokeWidth={8}
          strokeLinecap="round"
        />
        <Circle cx={x(predictedSec)} cy={33} r={6} fill={colors.deepGreen} />
        {hasLikely && (
          <Circle
            cx={x(likelySec)}
            cy={33}
            r={5}
            fill={colors.card}
            stroke={colors.deepGreen}
            strokeWidth={2}
          />
        )}
      </Svg>
      <Caption style={under(at(predictedSec))}>{`Forecast ${formatTime(predictedSec)}`}</Caption>
      {hasLikely && <Caption style={under(at(likelySec))}>{`Likely ${formatTime(likelySec)}`}</Caption>}
      <Row wrap spread gap={space.xs} style={styles.legend}>
        {BANDS.map(([verdict, backgroundColor]) => (
          <Row key={verdict} gap={3} style={isNarrow && styles.half}>
            <View style={[styles.dot, { backgroundColor }]} />
            <Caption style={styles.key}>{VERDICT_NAMES[verdict]}</Caption>
          </Row>
        ))}
      </Row>
    </>
  )
}

/** The flag slides by the same share as its pin, and so never leaves the picture. */
function Marker({ axis, sec }: { axis: Axis; sec: number }) {
  const share = shareOf(axis, sec)
  return (
    <View style={styles.marker}>
      <View style={{ flex: share }} />
      <Caption bold tone="light" style={styles.flag}>
        {`${sec < axis.firstSec ? '‹ ' : ''}Target ${formatTime(sec)}${sec > axis.lastSec ? ' ›' : ''}`}
      </Caption>
      <View style={{ flex: 1 - share }} />
      <View style={[styles.stem, { left: percent(share) }]} />
      <View style={[styles.pin, { left: percent(share) }]} />
    </View>
  )
}

interface Props {
  state: OnboardedState
  targetSec: number | null
}

/** Where a target sits against the forecast's range, the likely time and the verdicts. Faster is to the left. */
export function TargetScale({ state, targetSec }: Props): ReactElement {
  const axis = axisOf(state)
  const summary = [
    targetSec !== null && `Target ${formatTime(targetSec)}`,
    `Forecast ${formatTime(axis.predictedSec)}, from ${formatTime(axis.lowSec)} to ${formatTime(axis.highSec)}`,
    axis.likelySec !== axis.predictedSec && `Likely ${formatTime(axis.likelySec)}`,
  ]
  return (
    <TightText>
      <View accessible role="img" aria-label={summary.filter(Boolean).join('. ')}>
        {targetSec !== null && <Marker axis={axis} sec={targetSec} />}
        <Track axis={axis} />
      </View>
    </TightText>
  )
}

const styles = StyleSheet.create({
  marker: { flexDirection: 'row', zIndex: 1 },
  flag: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.dark,
  },
  stem: {
    position: 'absolute',
    bottom: -10,
    width: 2,
    height: 12,
    marginLeft: -1,
    backgroundColor: colors.dark,
  },
  pin: {
    position: 'absolute',
    bottom: -16 - PIN / 2,
    width: PIN,
    height: PIN,
    marginLeft: -PIN / 2,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colors.card,
    backgroundColor: colors.dark,
  },
  legend: { marginTop: space.sm },
  half: { width: '48%' },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  key: { fontSize: 12 },
})
