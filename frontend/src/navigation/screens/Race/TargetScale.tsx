import { allowanceOf, forecastFor, VERDICT_NAMES, verdictLimits } from '@coach/engine/race'
import type { Day, OnboardedState, Verdict } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
import { memo } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { TextStyle } from 'react-native'
import Svg, { Circle, Line, Rect } from 'react-native-svg'
import { Caption, Row } from '../../../components'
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

const percent = (share: number) => `${(share * 100).toFixed(2)}%`

/** Centres a line of text under a mark, by leaving as much room on either side. */
function under(share: number): TextStyle {
  const room = `${Math.abs(share * 2 - 1) * 100}%` as const
  return { textAlign: 'center', ...(share < 0.5 ? { marginRight: room } : { marginLeft: room }) }
}

/** Slides with its mark, and so never leaves the picture. */
function Label({ at, children }: { at: number; children: ReactNode }) {
  return (
    <Row gap={0}>
      <View style={{ flex: at }} />
      {children}
      <View style={{ flex: 1 - at }} />
    </Row>
  )
}

const Legend = memo(function Legend() {
  return (
    <Row wrap spread gap={space.xs} style={styles.legend}>
      {BANDS.map(([verdict, backgroundColor]) => (
        <Row key={verdict} gap={3}>
          <View style={[styles.dot, { backgroundColor }]} />
          <Caption style={styles.key}>{VERDICT_NAMES[verdict]}</Caption>
        </Row>
      ))}
    </Row>
  )
})

interface Props {
  state: OnboardedState
  today: Day
  targetSec: number | null
}

/** Where a target sits against the forecast's range, the likely time and the verdicts. Faster is to the left. */
export function TargetScale({ state, today, targetSec }: Props): ReactElement {
  const { predictedSec, lowSec, highSec, likelySec } = forecastFor(state, state.goal.distance)
  const limits = verdictLimits(likelySec, allowanceOf(state, today).percent)
  const first = Math.min(limits.ambitious, lowSec) - likelySec * MARGIN
  const last = Math.max(limits.comfortable, highSec) + likelySec * MARGIN
  const at = (sec: number) => Math.min(1 - INSET, Math.max(INSET, (sec - first) / (last - first)))
  const x = (sec: number) => percent(at(sec))
  const edges = [0, at(limits.ambitious), at(limits.realistic), at(limits.comfortable), 1]

  const hasLikely = likelySec !== predictedSec
  const forecast = `Forecast ${formatTime(predictedSec)}`
  const likely = `Likely ${formatTime(likelySec)}`
  const target = targetSec === null ? null : `Target ${formatTime(targetSec)}`
  const summary = [
    target,
    `${forecast}, from ${formatTime(lowSec)} to ${formatTime(highSec)}`,
    hasLikely && likely,
  ]
  return (
    <View accessible role="img" aria-label={summary.filter(Boolean).join('. ')}>
      {targetSec !== null && (
        <Label at={at(targetSec)}>
          <View style={styles.flag}>
            <Caption bold tone="light">
              {`${targetSec < first ? '‹ ' : ''}${target}${targetSec > last ? ' ›' : ''}`}
            </Caption>
          </View>
        </Label>
      )}
      <Svg width="100%" height={42}>
        {BANDS.map(([verdict, fill], index) => {
          const [from = 0, to = 1] = edges.slice(index)
          return (
            <Rect
              key={verdict}
              x={percent(from)}
              width={percent(to - from - 0.005)}
              y={10}
              height={12}
              rx={4}
              fill={fill}
            />
          )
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
        {targetSec !== null && (
          <>
            <Line x1={x(targetSec)} x2={x(targetSec)} y1={0} y2={12} stroke={colors.dark} strokeWidth={2} />
            <Circle cx={x(targetSec)} cy={16} r={8} fill={colors.dark} stroke={colors.card} strokeWidth={2} />
          </>
        )}
      </Svg>
      <Caption style={under(at(predictedSec))}>{forecast}</Caption>
      {hasLikely && <Caption style={under(at(likelySec))}>{likely}</Caption>}
      <Legend />
    </View>
  )
}

const styles = StyleSheet.create({
  flag: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: 6, backgroundColor: colors.dark },
  legend: { marginTop: space.sm },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  key: { fontSize: 12 },
})
