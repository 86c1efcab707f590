import { addDays, daysBetween, mondayOf } from '@coach/engine/calendar'
import { sevenDaysFrom, WEEKDAY_NAMES, weekdayIndex } from '@coach/engine/calendar'
import { daySchema } from '@coach/engine/records'
import type { Day } from '@coach/engine/records'
import { DATE_LINK, MONTH, MONTHS, TH } from './readers'

const WEEKDAYS = Object.values(WEEKDAY_NAMES).map((name) => name.toLowerCase())
export const WEEKDAY = `(?:${WEEKDAYS.join('|')})`
const NOT_A_TIME = '(?![\\d:.]| (?:hours|minutes|km|miles|days))'
const LINK = `(?:${DATE_LINK}|,)`

const DATES = [
  `(?<date>\\d\\d?)(?: ${TH})?(?: of)? (?<month>${MONTH})`,
  `(?<month2>${MONTH}) (?:the )?(?<date2>\\d\\d?)${NOT_A_TIME}(?: ${TH})?`,
  `(?<date3>\\d\\d?) ${TH}(?! (?:run|session|week|day|time|place|birthday|half|rep))(?<!(?:my|his|her|their|our|s|a) \\d+ ${TH})`,
  // The other end of "18 to 19 Feb" and "Feb 18 to 19".
  `(?<date4>\\d\\d?)(?:(?= ${LINK} (?:the )?\\d\\d? (?:${TH}|${MONTH})\\b)|(?<=(?:${MONTH} \\d\\d?|\\d ${TH}) ${LINK} \\d\\d?)${NOT_A_TIME})`,
  '(?<figures>\\d\\d? / \\d\\d?)(?: / (?:20)?\\d\\d)?',
]

const DAY = new RegExp(
  `(?:${[
    '(?<iso>\\d{4}_\\d\\d_\\d\\d)',
    `(?:(?:the )?(?<whole>week|weekend) of )?(?:${WEEKDAY} )?(?:the )?(?:${DATES.join('|')})`,
    '(?:the )?(?<overmorrow>day after tomorrow)',
    '(?<weekOn>a week (?:on|from) )?(?<near>today|tonight|this (?:morning|afternoon|evening)|tomorrow|yesterday|last night)',
    `(?<weekOn2>a week (?:on|from) )?(?:(?<which>last|next|this|the)(?: coming)? )?(?<weekday>${WEEKDAY}|weekend)(?<afterNext> after next)?(?:(?: of)? (?<week>next|this) week)?`,
    '(?<rest>(?:the )?rest of (?:the|this) week|(?:all|this|the whole) weeks?)',
    '(?<nextWeek>next weeks?|(?:the )?week after next)',
    '(?<lastWeek>last week)',
    '(?<ago>\\d\\d?|a) (?<agoUnit>days?|weeks?) ago',
    '(?:(?:for )?(?:the )?next|for) (?<count>\\d\\d?|a) (?<unit>days?|nights?|weeks?)(?! off)',
    '(?<count2>[2-9]|1\\d|(?:a|1)(?= week)) (?<unit2>days|weeks?)(?= off| from| starting| rest| of rest)',
  ].join('|')})(?= )`,
  'y',
)
/** The words that a name can start with. Trying the whole pattern only at these is several times faster. */
const DAY_START = new RegExp(
  ` (?=\\d|(?:${WEEKDAY}|${MONTH}|today|tonight|tomorrow|yesterday|weekend|last|next|this|rest|all|day|week|for (?:\\d|a|the|next)\\S*|a (?:day|week)s?|the (?:\\d\\S*|\\w*day|week\\w*|next|coming|rest|whole|${MONTH})) )`,
  'g',
)
const LONGEST_RANGE_DAYS = 21
/** "3/2" is day and month in whichever order falls this near, unless both do. */
const FIGURES_REACH_DAYS = 28

/** Which way to look when a day is named without saying: a result lies behind, a day off ahead. */
export type Tense = 'past' | 'future'
type Parts = Partial<Record<string, string>>

export function daysFrom(first: Day, count: number): Day[] {
  return Array.from({ length: Math.max(0, Math.min(count, LONGEST_RANGE_DAYS)) }, (_, offset) =>
    addDays(first, offset),
  )
}

function calendarDay(date: number, month: string | undefined, today: Day, tense: Tense): Day[] {
  const step = tense === 'past' ? -1 : 1
  const first = Number(today.slice(0, 4)) * 12 + Number(today.slice(5, 7)) - 1
  for (let count = 0; count <= 12; count++) {
    const months = first + count * step
    if (month && MONTHS[months % 12] !== month.slice(0, 3)) continue
    const day = [Math.floor(months / 12), (months % 12) + 1, date]
      .map((part) => String(part).padStart(2, '0'))
      .join('-')
    if (daysBetween(today, day) * step >= 0 && daySchema.safeParse(day).success) return [day]
  }
  return []
}

function dayInFigures(figures: string, today: Day, tense: Tense): Day[] {
  const [a = 0, b = 0] = figures.split(' / ').map(Number)
  const readings = [
    ...calendarDay(a, MONTHS[b - 1] ?? 'none', today, tense),
    ...calendarDay(b, MONTHS[a - 1] ?? 'none', today, tense),
  ]
  const near = [...new Set(readings)].filter((day) => Math.abs(daysBetween(today, day)) <= FIGURES_REACH_DAYS)
  return near.length === 1 ? near : []
}

function namedWeekday(parts: Parts, today: Day, tense: Tense): Day[] {
  const isWeekend = parts.weekday === 'weekend'
  const index = isWeekend ? 6 : WEEKDAYS.indexOf(parts.weekday ?? '')
  const ahead = (index - weekdayIndex(today) + 7) % 7
  let day = addDays(today, ahead)
  if (parts.which === 'last' || (tense === 'past' && ahead > 0)) day = addDays(day, -7)
  if (parts.which === 'next' || parts.week === 'next') day = addDays(mondayOf(today), 7 + index)
  if (parts.afterNext ?? parts.weekOn2) day = addDays(day, 7)
  return isWeekend && tense === 'future' ? [addDays(day, -1), day].filter((each) => each >= today) : [day]
}

function daysOf(parts: Parts, today: Day, tense: Tense): Day[] {
  const date = parts.date ?? parts.date2 ?? parts.date3 ?? parts.date4
  const inDays = (count = '', unit = ''): number => (Number(count) || 1) * (unit.startsWith('week') ? 7 : 1)
  if (parts.iso) return [parts.iso.replaceAll('_', '-')].filter((day) => daySchema.safeParse(day).success)
  const round = (day: Day): Day[] =>
    parts.whole ? sevenDaysFrom(mondayOf(day)).slice(parts.whole === 'week' ? 0 : 5) : [day]
  if (date) return calendarDay(Number(date), parts.month ?? parts.month2, today, tense).flatMap(round)
  if (parts.figures) return dayInFigures(parts.figures, today, tense)
  if (parts.overmorrow) return [addDays(today, 2)]
  if (parts.near) {
    const offset = parts.near === 'tomorrow' ? 1 : /^(?:yes|last)/.test(parts.near) ? -1 : 0
    return [addDays(today, offset + (parts.weekOn ? 7 : 0))]
  }
  if (parts.weekday) return namedWeekday(parts, today, tense)
  if (parts.rest) return daysFrom(today, 7 - weekdayIndex(today))
  if (parts.nextWeek)
    return sevenDaysFrom(addDays(mondayOf(today), parts.nextWeek.includes('after') ? 14 : 7))
  if (parts.lastWeek) return sevenDaysFrom(addDays(mondayOf(today), -7))
  if (parts.ago) return [addDays(today, -inDays(parts.ago, parts.agoUnit))]
  return daysFrom(today, inDays(parts.count ?? parts.count2, parts.unit ?? parts.unit2))
}

/** `weekday` and `date` leave the week or the month unsaid, and `length` ("for 3 days") its start. */
type Form = 'weekday' | 'date' | 'length' | 'week' | 'inNextWeek' | 'exact'

function formOf(parts: Parts): Form {
  if (parts.week === 'next') return 'inNextWeek'
  if (parts.whole === 'week') return 'week'
  if (parts.weekday)
    return (parts.which ?? parts.week ?? parts.afterNext ?? parts.weekOn2) ? 'exact' : 'weekday'
  if (parts.date3 ?? parts.date4) return 'date'
  if (parts.count ?? parts.count2) return 'length'
  return (parts.rest ?? parts.nextWeek ?? parts.lastWeek) ? 'week' : 'exact'
}

export interface NamedDays {
  name: string
  /** None for a date that does not exist or could be read in two ways. */
  days: Day[]
  form: Form
  /** The words since the name before it, and up to the one after it. */
  lead: string
  trail: string
}

function namesIn(text: string): RegExpExecArray[] {
  const names: RegExpExecArray[] = []
  while (DAY_START.test(text)) {
    DAY.lastIndex = DAY_START.lastIndex
    const name = DAY.exec(text)
    if (!name) continue
    names.push(name)
    DAY_START.lastIndex = DAY.lastIndex
  }
  return names
}

/** Each day or run of days that normalised text names, in order. */
export function daysNamedIn(text: string, today: Day, tense: Tense = 'future'): NamedDays[] {
  const padded = ` ${text} `
  const matches = namesIn(padded)
  const known = new Map<string, Pick<NamedDays, 'days' | 'form'>>()
  let [end, near] = [0, today]
  return matches.map(({ 0: name, index, groups = {} }, place) => {
    // After "15 May", "the 13th" is in May too.
    const from = formOf(groups) === 'date' && near > today ? near : today
    const read = known.get(name) ?? { days: daysOf(groups, from, tense), form: formOf(groups) }
    if (read.days[0] && (groups.month ?? groups.month2)) near = addDays(read.days[0], -7)
    known.set(name, read)
    const lead = padded.slice(end, index)
    end = index + name.length
    return { name, ...read, lead, trail: padded.slice(end, matches[place + 1]?.index) }
  })
}
