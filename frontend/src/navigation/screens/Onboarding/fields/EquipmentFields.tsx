import { EQUIPMENT, EQUIPMENT_NAMES } from '@coach/engine/records'
import type { Equipment, Profile } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { MultiChoices } from '../../../../components'

const NOT_ASKED: Record<Profile['sport'], Equipment[]> = {
  run: ['pool', 'open_water', 'pull_buoy', 'kickboard', 'paddles', 'fins'],
  tri: ['bike', 'pool'],
}

interface Props {
  sport: Profile['sport']
  value: Equipment[]
  onChange: (equipment: Equipment[]) => void
}

export function EquipmentFields({ sport, value, onChange }: Props): ReactElement {
  const asked = EQUIPMENT.filter((item) => !NOT_ASKED[sport].includes(item))
  return (
    <MultiChoices
      label="Equipment"
      hideLabel
      options={asked.map((item) => ({ value: item, label: EQUIPMENT_NAMES[item] }))}
      values={value}
      onChange={onChange}
      hint={`The plan uses only what you have.${sport === 'tri' ? ' A bike and a pool are taken as given.' : ''}`}
    />
  )
}
