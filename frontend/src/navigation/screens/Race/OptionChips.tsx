import type { ReactElement } from 'react'
import { Chip, Row } from '../../../components'

interface Props {
  /** What an unclear time could have meant. */
  options: string[]
  onPick: (text: string) => void
}

export function OptionChips({ options, onPick }: Props): ReactElement | null {
  if (options.length === 0) return null
  return (
    <Row wrap>
      {options.map((option) => (
        <Chip key={option} label={option} onPress={() => onPick(option)} />
      ))}
    </Row>
  )
}
