import { daysBetween, formatDate } from '@coach/engine/calendar'
import { roundingFor } from '@coach/engine/race'
import type { ForecastPoint, Goal } from '@coach/engine/records'
import { formatGap, formatTime } from '@coach/engine/units'
import { Fragment } from 'react'
import type { ReactElement } from 'react'
import { Circle, Line, Path, Svg } from 'react-native-svg'
import { Caption, Card, Row } from '../../../../components'
import { colors, space } from '../../../../theme'
import { pathThrough, Plot } from '../Plot'
import type { Place } from '../Plot'

const LINES = {
  forecastSec: { name: 'Forecast', look: { stroke: colors.border, strokeWidth: 2 } },
  likelySec: { name: 'Likely', look: { stroke: colors.text, strokeWidth: 3 } },
  target: { name: 'Target', look: { stroke: colors.green, strokeWidth: 2, strokeDasharray: '6 4' } },
}
const SERIES = ['forecastSec', 'likelySec'] as const
/** A target further than this from every point would flatten the lines, so it is left out. */
const NEAR = 0.15
const LEAST_SPAN = 0.04

/** Three round times that take in all of these, the fastest first. */
function levelsFor(times: number[]): [number, number, number] {
  const [fastest, slowest] = [Math.min(...times), Math.max(...times)]
  const unit = roundingFor(slowest)
  const centre = Math.round((fastest + slowest) / 2 / unit) * unit
  const reach = Math.ceil((Math.max(slowest - fastest, LEAST_SPAN * slowest) / 2 + unit) / unit) * unit
  return [centre - reach, centre, centre + reach]
}

function describeChange(first: ForecastPoint, last: ForecastPoint): string {
  if (first === last) return 'Each week adds a point. Faster is higher.'
  const change = last.likelySec - first.likelySec
  const moved =
    change === 0
      ? 'is where it was on'
      : `is ${formatGap(change)} ${change < 0 ? 'faster' : 'slower'} than on`
  return `Your likely time ${moved} ${formatDate(first.date)}. Faster is higher.`
}

export function SeasonChart({
  history,
  goal,
}: {
  history: ForecastPoint[]
  goal: Goal
}): ReactElement | null {
  const [first, last] = [history[0], history.at(-1)]
  if (!first || !last) return null
  const times = history.flatMap((point) => SERIES.map((key) => point[key]))
  const isNear = (sec: number) => times.some((time) => Math.abs(sec / time - 1) <= NEAR)
  const targetSec = goal.targetTimeSec !== null && isNear(goal.targetTimeSec) ? goal.targetTimeSec : null
  const levels = levelsFor(targetSec === null ? times : [...times, targetSec])
  const end = goal.raceDate ?? last.date
  const down = (sec: number) => (sec - levels[0]) / (levels[2] - levels[0])
  const across = (date: string) =>
    Math.min(1, daysBetween(first.date, date) / (daysBetween(first.date, end) || 1))

  const draw = (place: Place) => (
    <>
      {targetSec !== null && (
        <Path d={pathThrough([0, 1].map((side) => place(side, down(targetSec))))} {...LINES.target.look} />
      )}
      {SERIES.map((key) => {
        const points = history.map((point) => place(across(point.date), down(point[key])))
        const { x, y } = place(across(last.date), down(last[key]))
        return (
          <Fragment key={key}>
            <Path
              d={pathThrough(points)}
              fill="none"
              strokeLinejoin="round"
              strokeLinecap="round"
              {...LINES[key].look}
            />
            <Circle
              cx={x}
              cy={y}
              r={5}
              fill={LINES[key].look.stroke}
              stroke={colors.card}
              strokeWidth={1.5}
            />
          </Fragment>
        )
      })}
    </>
  )
  const label = SERIES.map(
    (key) => `${LINES[key].name} from ${formatTime(first[key])} to ${formatTime(last[key])}`,
  ).join('. ')
  return (
    <Card title="Your season">
      <Plot
        label={label}
        height={150}
        levels={levels.map(formatTime)}
        marks={
          end === first.date
            ? [formatDate(end)]
            : [formatDate(first.date), goal.raceDate ? `Race, ${formatDate(end)}` : formatDate(end)]
        }
        draw={draw}
      />
      <Row wrap gap={space.md}>
        {[...SERIES, ...(targetSec === null ? [] : (['target'] as const))].map((key) => (
          <Row key={key} gap={space.xs}>
            <Svg width={18} height={6}>
              <Line x1={0} x2={18} y1={3} y2={3} {...LINES[key].look} />
            </Svg>
            <Caption>{LINES[key].name}</Caption>
          </Row>
        ))}
      </Row>
      <Caption>{`${describeChange(first, last)}${goal.targetTimeSec !== targetSec ? ' Your target is far outside the chart.' : ''}`}</Caption>
    </Card>
  )
}
