import { formatLegPace, LEG_NAMES, paceOf } from '@coach/engine/race'
import type { LegPlan } from '@coach/engine/race'
import type { Profile } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { Table } from './Table'

const COLUMNS = [
  { title: 'Leg', isText: true },
  { title: 'Pace', flex: 3 },
  { title: 'Time', flex: 1.4 },
]

interface Props {
  legs: LegPlan[]
  display: Pick<Profile, 'units' | 'pool'>
}

export function LegTable({ legs, display }: Props): ReactElement {
  const rows = legs.map((plan) => {
    const pace = formatLegPace(plan.leg, paceOf(plan), display)
    const effort = plan.watts === null ? pace : `${plan.watts} W · ${pace}`
    return { cells: [LEG_NAMES[plan.leg], effort, formatTime(plan.timeSec)] }
  })
  return <Table label="Legs" columns={COLUMNS} rows={rows} />
}
