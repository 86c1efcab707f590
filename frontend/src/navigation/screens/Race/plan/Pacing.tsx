import { courseMetres, formatLegPace, LEG_NAMES, SPORT_LEGS } from '@coach/engine/race'
import type { RacePlan, Split, SportLeg } from '@coach/engine/race'
import type { Goal, Profile } from '@coach/engine/records'
import { formatElevation, formatTime, unitMetres, unitName } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { Card } from '../../../../components'
import { SendToWatch } from '../../../../components/SendToWatch'
import { CourseProfile } from '../CourseProfile'
import { LegTable } from '../LegTable'
import { Table } from '../Table'

type Display = Pick<Profile, 'units' | 'pool' | 'ftpW'>

const MARK_EVERY = 5

function formatRise(riseM: number, { units }: Display): string {
  return `${riseM > 0 ? '+' : riseM < 0 ? '−' : ''}${formatElevation(Math.abs(riseM), units)}`
}

function SplitTable({ leg, splits, display }: { leg: SportLeg; splits: Split[]; display: Display }) {
  const [unit, metres] = leg === 'swim' ? ['m', 1] : [unitName(display.units), unitMetres(display.units)]
  // On a known course the rise takes the place of the split's time, and on the bike the power that of the speed.
  const hasHills = splits.some(({ riseM }) => riseM !== undefined)
  const hasPower = hasHills && leg === 'bike' && display.ftpW !== null
  const columns = [
    { title: unit, isText: true, flex: 0.8 },
    { title: hasPower ? 'Power' : 'Pace', flex: leg === 'swim' ? 1.8 : 1.4 },
    hasHills ? { title: 'Rise', flex: 1.3 } : { title: 'Split' },
    { title: 'Clock', flex: 1.2 },
  ]
  const rows = splits.map((split, index) => ({
    cells: [
      `${Number(((split.km * 1000) / metres).toFixed(1))}`,
      hasPower ? `${split.watts} W` : formatLegPace(leg, split.paceSec, display),
      hasHills ? formatRise(split.riseM ?? 0, display) : formatTime(split.timeSec),
      formatTime(split.elapsedSec),
    ],
    isMarked: index === splits.length - 1 || (leg === 'run' && (index + 1) % MARK_EVERY === 0),
  }))
  return <Table label={`${LEG_NAMES[leg]} splits`} columns={columns} rows={rows} />
}

export function Pacing({
  plan,
  goal,
  display,
}: {
  plan: RacePlan
  goal: Goal
  display: Display
}): ReactElement {
  return (
    <>
      {plan.legs && (
        <Card title="Legs">
          <LegTable legs={plan.legs} display={display} />
        </Card>
      )}
      {(plan.legs ? SPORT_LEGS : (['run'] as const)).map((leg) => (
        <Card key={leg} title={plan.legs ? `${LEG_NAMES[leg]} splits` : 'Splits'}>
          {leg !== 'swim' && goal.courses[leg] && (
            <CourseProfile
              course={goal.courses[leg]}
              metres={courseMetres(goal.distance, leg)}
              units={display.units}
            />
          )}
          <SendToWatch racePlan leg={plan.legs && leg} />
          <SplitTable leg={leg} splits={plan.splits.filter((split) => split.leg === leg)} display={display} />
        </Card>
      ))}
    </>
  )
}
