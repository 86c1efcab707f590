import {
  addDays,
  daysBetween,
  mondayOf,
  sevenDaysFrom,
  WEEKDAY_NAMES,
  weekdayIndex,
} from '@coach/engine/calendar'
import { daySchema } from '@coach/engine/records'
import type { Day } from '@coach/engine/records'
import { MONTH } from './readers'

const WEEKDAYS = Object.values(WEEKDAY_NAMES).map((name) => name.toLowerCase())
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ')
const NOT_A_TIME = '(?![\\d:.]| (?:hours|minutes|km|miles))'

const DAY = new RegExp(
  `\\b(?:${[
    '(?<iso>\\d{4}_\\d\\d_\\d\\d)',
    `(?:(?:${WEEKDAYS.join('|')}) )?(?:(?:the )?(?<![:.])(?<date>\\d\\d?)(?: (?:st|nd|rd|th))?(?: of)? (?<month>${MONTH})|(?<month2>${MONTH}) (?:the )?(?<date2>\\d\\d?)${NOT_A_TIME}|the (?<date3>\\d\\d?) (?:st|nd|rd|th))`,
    '(?<overmorrow>day after tomorrow)',
    '(?<near>today|tonight|this (?:morning|afternoon|evening)|tomorrow|yesterday|last night)',
    `(?:(?<which>last|next|this) )?(?:week )?(?<weekday>${WEEKDAYS.join('|')}|weekend)(?<following> next week)?`,
    '(?<rest>rest of the week|(?:all|this|the whole) week)',
    '(?<nextWeek>next week)',
    '(?:next|for) (?<count>\\d\\d?) days',
    '(?<ago>\\d\\d?|a) (?<agoUnit>days?|weeks?) ago',
  ].join('|')})\\b`,
  'g',
)
const RANGE_LINK = /^ (?:to|until|till|til|through|thru) $/
const LONGEST_RANGE_DAYS = 21

/** Which way to look when a day is named without saying: a result lies behind, a day off ahead. */
export type Tense = 'past' | 'future'

function daysFrom(first: Day, count: number): Day[] {
  return Array.from({ length: Math.max(0, Math.min(count, LONGEST_RANGE_DAYS)) }, (_, offset) =>
    addDays(first, offset),
  )
}

function calendarDay(date: number, month: string | undefined, today: Day, tense: Tense): Day[] {
  const step = tense === 'past' ? -1 : 1
  const first = Number(today.slice(0, 4)) * 12 + Number(today.slice(5, 7)) - 1
  for (let count = 0; count <= 12; count++) {
    const months = first + count * step
    const day = [Math.floor(months / 12), (months % 12) + 1, date]
      .map((part) => String(part).padStart(2, '0'))
      .join('-')
    const isNamedMonth = !month || MONTHS[months % 12] === month.slice(0, 3)
    if (isNamedMonth && daysBetween(today, day) * step >= 0 && daySchema.safeParse(day).success) return [day]
  }
  return []
}

function namedWeekday(parts: Partial<Record<string, string>>, today: Day, tense: Tense): Day[] {
  const isWeekend = parts.weekday === 'weekend'
  const index = isWeekend ? 6 : WEEKDAYS.indexOf(parts.weekday ?? '')
  const ahead = (index - weekdayIndex(today) + 7) % 7
  let day = addDays(today, ahead)
  if (parts.which === 'last' || (tense === 'past' && ahead > 0)) day = addDays(day, -7)
  if (parts.which === 'next' || parts.following) day = addDays(mondayOf(today), 7 + index)
  return isWeekend && tense === 'future' ? [addDays(day, -1), day].filter((each) => each >= today) : [day]
}

function daysOf(parts: Partial<Record<string, string>>, today: Day, tense: Tense): Day[] {
  const date = parts.date ?? parts.date2 ?? parts.date3
  if (parts.iso) return [parts.iso.replaceAll('_', '-')].filter((day) => daySchema.safeParse(day).success)
  if (date) return calendarDay(Number(date), parts.month ?? parts.month2, today, tense)
  if (parts.overmorrow) return [addDays(today, 2)]
  if (parts.near)
    return [addDays(today, parts.near === 'tomorrow' ? 1 : /^(?:yes|last)/.test(parts.near) ? -1 : 0)]
  if (parts.weekday) return namedWeekday(parts, today, tense)
  if (parts.rest) return daysFrom(today, 7 - weekdayIndex(today))
  if (parts.nextWeek) return sevenDaysFrom(addDays(mondayOf(today), 7))
  if (parts.count) return daysFrom(today, Number(parts.count))
  return [addDays(today, -(Number(parts.ago) || 1) * (parts.agoUnit?.startsWith('week') ? 7 : 1))]
}

export interface NamedDays {
  days: Day[]
  /** The words just before the name: "to" in "move it to Friday". */
  lead: string
}

/** Each day or span of days that normalised text names, in order. */
export function daysNamedIn(text: string, today: Day, tense: Tense = 'future'): NamedDays[] {
  let end = 0
  return [...text.matchAll(DAY)].map((match) => {
    const lead = text.slice(end, match.index)
    end = match.index + match[0].length
    return { days: daysOf(match.groups ?? {}, today, tense), lead }
  })
}

/** Every coming day that the text names, with "Tuesday to Friday" and "from Monday for 3 days" filled in. */
export function spanNamedIn(text: string, today: Day): Day[] {
  const days: Day[] = []
  for (const named of daysNamedIn(text, today)) {
    const [first] = named.days
    const from = days.at(-1) ?? (/\b(?:until|till|til|through) $/.test(named.lead) ? today : undefined)
    if (!first) continue
    if (days.length > 0 && first === today && named.days.length > 1) {
      if (/\bdays\b/.test(text)) days.push(...daysFrom(days[0] ?? today, named.days.length))
    } else if (from && (days.length === 0 || RANGE_LINK.test(named.lead))) {
      const last = named.days.at(-1) ?? first
      days.push(...daysFrom(from, daysBetween(from, last < from ? addDays(last, 7) : last) + 1))
    } else days.push(...named.days)
  }
  return [...new Set(days)].sort()
}
