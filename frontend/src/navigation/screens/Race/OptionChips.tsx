import type { ReactElement } from 'react'
import { Caption, Chip, Row } from '../../../components'

interface Props {
  /** What an unclear time could have meant. */
  options: string[]
  lead?: string
  onPick: (text: string) => void
}

export function OptionChips({ options, lead, onPick }: Props): ReactElement | null {
  if (options.length === 0) return null
  return (
    <Row wrap>
      {lead ? <Caption>{lead}</Caption> : null}
      {options.map((option) => (
        <Chip key={option} label={option} onPress={() => onPick(option)} />
      ))}
    </Row>
  )
}
