import { ZONES } from '@coach/engine/library'
import { EQUIPMENT, EQUIPMENT_NAMES, templatePhaseSchema } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { Button, Choices, Grow, Row, Sheet, zoneWords } from '../../../components'
import type { Option } from '../../../components'
import { LENGTHS } from './filters'
import type { Filters } from './filters'
import { phaseName, sessionCount, SPORT_OPTIONS } from './words'

type Chosen = 'sport' | 'zone' | 'length' | 'phase' | 'equipment'

const GROUPS: { key: Chosen; label: string; options: Option<Filters[Chosen]>[] }[] = [
  {
    key: 'sport',
    label: 'Sport',
    options: SPORT_OPTIONS,
  },
  {
    key: 'zone',
    label: 'Zone',
    options: ZONES.map((value) => ({ value, label: zoneWords(value) })),
  },
  {
    key: 'length',
    label: 'Length',
    options: Object.entries(LENGTHS).map(([value, { label }]) => ({
      value: value as Filters['length'],
      label,
    })),
  },
  {
    key: 'phase',
    label: 'Phase',
    options: templatePhaseSchema.options.map((value) => ({ value, label: phaseName(value) })),
  },
  {
    key: 'equipment',
    label: 'Equipment',
    options: [
      { value: 'mine', label: 'Only what I have' },
      { value: 'none', label: 'No equipment' },
      ...EQUIPMENT.map((value) => ({ value, label: EQUIPMENT_NAMES[value] })),
    ],
  },
]

interface Props {
  filters: Filters
  matches: number
  onChange: (filters: Filters) => void
  onClose: () => void
}

export function FilterSheet({ filters, matches, onChange, onClose }: Props): ReactElement {
  const footer = (
    <Row>
      <Button kind="quiet" title="Reset" onPress={() => onChange({})} />
      <Grow>
        <Button title={matches > 0 ? `Show ${sessionCount(matches)}` : 'Nothing matches'} onPress={onClose} />
      </Grow>
    </Row>
  )
  return (
    <Sheet visible title="Filters" onClose={onClose} footer={footer}>
      {GROUPS.map(({ key, label, options }) => (
        <Choices
          key={key}
          label={label}
          options={[{ value: null, label: 'Any' }, ...options]}
          value={filters[key] ?? null}
          onChange={(value) => onChange({ ...filters, [key]: value ?? undefined })}
        />
      ))}
    </Sheet>
  )
}
