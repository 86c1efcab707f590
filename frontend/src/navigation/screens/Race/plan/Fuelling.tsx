import { LEG_NAMES } from '@coach/engine/race'
import type { RacePlan } from '@coach/engine/race'
import { formatTime } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { Body, Card } from '../../../../components'
import { Table } from '../Table'

const COLUMNS = [
  { title: 'Clock', isText: true, flex: 1.4 },
  { title: 'Take', isText: true, flex: 4.2 },
  { title: 'Carbs' },
]

export function Fuelling({ plan }: { plan: RacePlan }): ReactElement {
  return (
    <>
      <Card title="Food and drink">
        {plan.fuelAdvice.map((advice) => (
          <Body key={advice}>{advice}</Body>
        ))}
      </Card>
      {(['bike', 'run'] as const).map((leg) => {
        const feeds = plan.fueling.filter((feed) => feed.leg === leg)
        if (feeds.length === 0) return null
        const title = plan.legs ? `${LEG_NAMES[leg]} timetable` : 'Timetable'
        const rows = feeds.map(({ minute, item, carbsG }) => ({
          cells: [formatTime(minute * 60), item, `${carbsG} g`],
        }))
        const total = `${feeds.reduce((sum, { carbsG }) => sum + carbsG, 0)} g in all`
        return (
          <Card key={leg} title={title} action={<Body tone="muted">{total}</Body>}>
            <Table label={title} columns={COLUMNS} rows={rows} />
          </Card>
        )
      })}
    </>
  )
}
