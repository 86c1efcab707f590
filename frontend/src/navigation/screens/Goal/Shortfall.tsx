import { preparationAfter } from '@coach/engine/advice'
import type { Payload } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { bulleted, Notice } from '../../../components'
import { useAthleteOrNull, useClock } from '../../../store/hooks'

interface Props<Type extends 'onboarded' | 'goalStarted'> {
  type: Type
  payload: Payload<Type>
  /** Leads to the answer that would mend it. */
  onMend?: (answer: 'goal' | 'time') => void
}

/** Says so where the plan that this write would start can't reach what its race demands. */
export function Shortfall<Type extends 'onboarded' | 'goalStarted'>({
  type,
  payload,
  onMend,
}: Props<Type>): ReactElement | null {
  const state = useAthleteOrNull()
  const clock = useClock()
  const preparation = state && preparationAfter(state, clock, type, payload)
  if (!preparation?.shortfall) return null
  const answer = preparation.cause === 'weeks' ? 'goal' : 'time'
  return (
    <Notice
      kind="warning"
      title="This plan can’t fully prepare you"
      action={onMend && { title: `Change my ${answer}`, onPress: () => onMend(answer) }}
    >
      {bulleted(preparation.shortfall.split(/(?<=\.) /))}
    </Notice>
  )
}
