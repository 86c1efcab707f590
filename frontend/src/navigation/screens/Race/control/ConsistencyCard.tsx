import type { ReactElement } from 'react'
import { Body, Caption, Card, ProgressBar } from '../../../../components'

export function ConsistencyCard({ score }: { score: number | null }): ReactElement {
  const figure =
    score === null ? <Body tone="muted">No data yet</Body> : <Body bold>{`${score} of 100`}</Body>
  return (
    <Card title="Consistency" action={figure}>
      {score !== null && <ProgressBar value={score / 100} label="Consistency" />}
      <Caption>
        {score === null
          ? 'Mark a session done, and this shows how much of your plan you complete.'
          : 'How much of the last six weeks’ plan you completed. Recent weeks count most.'}
      </Caption>
    </Card>
  )
}
