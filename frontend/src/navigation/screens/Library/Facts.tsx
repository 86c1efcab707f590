import {
  DISTANCE_NAMES,
  DISTANCES,
  EQUIPMENT_NAMES,
  equipmentOf,
  isTriathlon,
  TRI_DISTANCES,
} from '@coach/engine/records'
import type { Distance, SessionTemplate } from '@coach/engine/records'
import type { ReactElement, ReactNode } from 'react'
import { Caption, Card, Row, Stack, Tag } from '../../../components'
import { useAthlete } from '../../../store/hooks'
import { space } from '../../../theme'
import { phaseName } from './words'

function distanceNames(distances: Distance[]): string[] {
  if (distances.length === DISTANCES.length) return ['Every distance']
  const isEveryTriathlon = distances.length === TRI_DISTANCES.length && distances.every(isTriathlon)
  return isEveryTriathlon ? ['Every triathlon'] : distances.map((distance) => DISTANCE_NAMES[distance])
}

function Fact({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap={space.xs}>
      <Caption bold>{title}</Caption>
      <Row wrap>{children}</Row>
    </Stack>
  )
}

export function Facts({ template }: { template: SessionTemplate }): ReactElement {
  const owned = equipmentOf(useAthlete().profile)
  return (
    <Card title="What it needs and suits">
      <Fact title="Equipment">
        {template.equipment.length === 0 && <Tag label="None" />}
        {template.equipment.map((item) =>
          owned.includes(item) ? (
            <Tag key={item} label={EQUIPMENT_NAMES[item]} />
          ) : (
            <Tag key={item} kind="warning" label={`${EQUIPMENT_NAMES[item]}: not in your settings`} />
          ),
        )}
      </Fact>
      <Fact title="Phases">
        {template.phases.map((phase) => (
          <Tag key={phase} label={phaseName(phase)} />
        ))}
      </Fact>
      <Fact title="Distances">
        {distanceNames(template.distances).map((name) => (
          <Tag key={name} label={name} />
        ))}
      </Fact>
    </Card>
  )
}
