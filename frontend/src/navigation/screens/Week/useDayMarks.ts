import { formatDay } from '@coach/engine/calendar'
import type { Day } from '@coach/engine/records'
import { useChange } from '../../../components'
import { useAthlete } from '../../../store/hooks'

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
  const change = useChange()
  const set: DayMarks['set'] = (mark, date, isOn) => {
    const { on, off, name } = MARKS[mark]
    change(isOn ? on : off, { date }, `${formatDay(date)} is ${isOn ? name : `no longer ${name}`}`)
  }
  return { has: (mark, date) => state[mark].some((day) => day.date === date), set }
}
