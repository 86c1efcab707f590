import { formatDay } from '@coach/engine/calendar'
import type { Day } from '@coach/engine/records'
import { useToast } from '../../../components'
import { useAthlete, useWrite } from '../../../store/hooks'

const MARKS = {
  daysOff: { on: 'dayOffTaken', off: 'dayOffUndone', name: 'a day off' },
  travelDays: { on: 'travelMarked', off: 'travelUnmarked', name: 'a travel day' },
} as const

export type Mark = keyof typeof MARKS

interface DayMarks {
  has: (mark: Mark, date: Day) => boolean
  /** Says what changed, and offers to undo a new mark. */
  set: (mark: Mark, date: Day, isOn: boolean) => void
}

export function useDayMarks(): DayMarks {
  const state = useAthlete()
  const write = useWrite()
  const toast = useToast()
  const set: DayMarks['set'] = (mark, date, isOn) => {
    const { on, off, name } = MARKS[mark]
    const result = write(isOn ? on : off, { date })
    if (!result.ok) toast(result.message, { isError: true })
    else if (isOn) toast(`${formatDay(date)} is ${name}`, { undo: () => set(mark, date, false) })
    else toast(`${formatDay(date)} is no longer ${name}`)
  }
  return { has: (mark, date) => state[mark].some((day) => day.date === date), set }
}
