import { readinessBand } from '@coach/engine/athlete'
import type { ReactElement } from 'react'
import { Figure, Grow, ProgressBar, Row, Tag } from '../../../components'
import { colors, space } from '../../../theme'

const LOOKS = {
  low: { kind: 'error', color: colors.red },
  moderate: { kind: 'warning', color: colors.orange },
  good: { kind: 'success', color: colors.brightGreen },
} as const

export function ReadinessLine({ score }: { score: number }): ReactElement {
  const { id, name } = readinessBand(score)
  return (
    <Row gap={space.md}>
      <Figure testID="readiness-score">{score}</Figure>
      <Grow>
        <ProgressBar value={score / 100} label="Readiness out of 100" color={LOOKS[id].color} />
      </Grow>
      <Tag label={name} kind={LOOKS[id].kind} />
    </Row>
  )
}
