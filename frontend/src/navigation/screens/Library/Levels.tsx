import { neighboursOf } from '@coach/engine/advice'
import { FAMILIES, minutesOf } from '@coach/engine/library'
import type { SessionTemplate } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { Button, Grow, Card, Row } from '../../../components'
import { useAthlete } from '../../../store/hooks'
import { LevelRow } from './LevelRow'

interface Props {
  template: SessionTemplate
  onShow: (template: SessionTemplate) => void
}

export function EasierHarder({ template, onShow }: Props): ReactElement | null {
  const { easier, harder } = neighboursOf(template)
  if (!easier && !harder) return null
  // A family's tests are other ways to measure the same thing, and none is easier.
  if (template.role === 'test') {
    return (
      <Button
        kind="outline"
        icon="swap-horizontal"
        title="The other way to test"
        onPress={() => onShow((harder ?? easier)!)}
      />
    )
  }
  return (
    <Row>
      <Grow>
        <Button
          kind="outline"
          icon="arrow-down"
          title="Easier"
          disabled={!easier}
          onPress={() => easier && onShow(easier)}
        />
      </Grow>
      <Grow>
        <Button
          kind="outline"
          icon="arrow-up"
          title="Harder"
          disabled={!harder}
          onPress={() => harder && onShow(harder)}
        />
      </Grow>
    </Row>
  )
}

export function Levels({
  template,
  suited,
  onShow,
}: Props & { suited: ReadonlySet<SessionTemplate> }): ReactElement | null {
  const { profile } = useAthlete()
  const levels = FAMILIES.get(template.family) ?? []
  if (levels.length < 2) return null
  return (
    <Card flush title="All levels">
      {levels.map((level) => (
        <LevelRow
          key={level.id}
          template={level}
          minutes={minutesOf(level, profile)}
          isSuited={suited.has(level)}
          isOpen={level === template}
          onPress={() => onShow(level)}
        />
      ))}
    </Card>
  )
}
