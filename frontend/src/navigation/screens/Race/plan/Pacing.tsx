import { formatLegPace, LEG_NAMES, SPORT_LEGS } from '@coach/engine/race'
import type { RacePlan, Split, SportLeg } from '@coach/engine/race'
import type { Profile } from '@coach/engine/records'
import { formatTime, unitMetres, unitName } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { Card } from '../../../../components'
import { SendToWatch } from '../../../../components/SendToWatch'
import { LegTable } from '../LegTable'
import { Table } from '../Table'

type Display = Pick<Profile, 'units' | 'pool'>

const MARK_EVERY = 5

function SplitTable({ leg, splits, display }: { leg: SportLeg; splits: Split[]; display: Display }) {
  const [unit, metres] = leg === 'swim' ? ['m', 1] : [unitName(display.units), unitMetres(display.units)]
  const columns = [
    { title: unit, isText: true, flex: 0.8 },
    { title: 'Pace', flex: leg === 'swim' ? 1.8 : 1.4 },
    { title: 'Split' },
    { title: 'Clock', flex: 1.2 },
  ]
  const rows = splits.map((split, index) => ({
    cells: [
      `${Number(((split.km * 1000) / metres).toFixed(1))}`,
      formatLegPace(leg, split.paceSec, display),
      formatTime(split.timeSec),
      formatTime(split.elapsedSec),
    ],
    isMarked: index === splits.length - 1 || (leg === 'run' && (index + 1) % MARK_EVERY === 0),
  }))
  return <Table label={`${LEG_NAMES[leg]} splits`} columns={columns} rows={rows} />
}

export function Pacing({ plan, display }: { plan: RacePlan; display: Display }): ReactElement {
  if (!plan.legs) {
    return (
      <Card title="Splits">
        <SendToWatch racePlan />
        <SplitTable leg="run" splits={plan.splits} display={display} />
      </Card>
    )
  }
  return (
    <>
      <Card title="Legs">
        <LegTable legs={plan.legs} display={display} />
      </Card>
      {SPORT_LEGS.map((leg) => (
        <Card key={leg} title={`${LEG_NAMES[leg]} splits`}>
          <SendToWatch racePlan leg={leg} />
          <SplitTable leg={leg} splits={plan.splits.filter((split) => split.leg === leg)} display={display} />
        </Card>
      ))}
    </>
  )
}
