import { WEEKDAY_NAMES } from '@coach/engine/calendar'
import { WEEKDAYS } from '@coach/engine/records'
import type { Weekday } from '@coach/engine/records'
import type { Option } from '../../../../components'

export const WEEKDAY_OPTIONS: Option<Weekday>[] = WEEKDAYS.map((value) => ({
  value,
  label: WEEKDAY_NAMES[value],
}))
