import { addDays, mondayOf, sevenDaysFrom, windowStart } from '@coach/engine/calendar'
import { WEEKDAYS } from '@coach/engine/records'
import type { Day, Weekday } from '@coach/engine/records'
import { daysFrom, daysNamedIn } from '../language/dates'
import type { Tense } from '../language/dates'
import { anywhere, atEnd } from '../language/pattern'
import { MONTH, MONTHS } from '../language/readers'
import { IS_FINE, spansOf } from '../language/spans'
import type { Span } from '../language/spans'
import type { Scene } from '../reply'

const BREAK = /[,.?]|\b(?:but|so|because|though)\b/
const EXCEPT = atEnd('(?:except|apart from|other than)(?: for| on)? ')
const SOME_TIME = anywhere(`(?:days|weeks?)(?: off)? (?:in ${MONTH}|next month)(?!.* \\d)`)
const IN_PASSING = atEnd(
  '(?:(?<!(?:way|chance) i )can (?:still )?(?:run|do|train)|free|found out|ran|did|was|(?<!^ |(?:want|take|on|from|me|for|have) )good|great|well)(?: run| on)? ',
)

/** The days of a request: those that its own words lead up to, else those that they follow, else all that are named. */
export function daysAskedFor({ text, today }: Scene, words: RegExp): Span[] {
  const spans = SOME_TIME.test(text) ? [] : spansOf(daysNamedIn(text, today), today)
  const excepted = spans.flatMap(({ lead, days }) => (EXCEPT.test(lead) ? days : []))
  const meant = spans
    .filter(({ lead, trail }) => !EXCEPT.test(lead) && !IN_PASSING.test(lead) && !IS_FINE.test(trail))
    .map((span) => ({ ...span, days: span.days.filter((day) => day >= today && !excepted.includes(day)) }))
  const led = meant.filter(({ lead }) => words.test(lead.split(BREAK).at(-1) ?? ''))
  const followed = meant.filter(({ trail }) => words.test(trail.split(BREAK)[0] ?? ''))
  return [led, followed].find((some) => some.length > 0) ?? meant
}

/** The last single day that a message names. */
export function dayIn({ text, today }: Scene, tense: Tense = 'future'): Day | undefined {
  const named = daysNamedIn(text, today, tense).filter(({ form }) => form !== 'week' && form !== 'length')
  return named.at(-1)?.days.at(-1)
}

export function weekdaysIn(text: string): Weekday[] {
  const names = [...text.matchAll(/\b(?:(mon|tue|wed|thu|fri|sat|sun)[a-z]*day|week(end|day)s?)\b/g)]
  return names.flatMap(
    ([, day, part]) => (day as Weekday) ?? (part === 'end' ? WEEKDAYS.slice(5) : WEEKDAYS.slice(0, 5)),
  )
}

const IN_A_MONTH = anywhere(`(?:(?:in|for|of|does|is|during|over) |^(?!may))(${MONTH})\\b(?! (?:the )?\\d)`)
const monthIn = (text: string): string | undefined => IN_A_MONTH.exec(text)?.[1]?.slice(0, 3)
const OF_THE_RACE = anywhere('(?:race|last|final) week(?! of)|week of (?:the|my) (?:race|marathon)')

/** A day named by the plan's own calendar, or by its distance from today: "week 12", "the day before the race". */
export function planDayIn({ text, today, state: { goal } }: Scene): Day | null {
  const [, number] = /\bweek (\d+)\b/.exec(text) ?? []
  if (number) return addDays(mondayOf(goal.startedOn), 7 * (Number(number) - 1))
  const [, ahead, unit] =
    /\b(?:in |(?=\w+ \w+ from (?:now|today)))(\d+|a) (day|week|month)s?\b/.exec(text) ?? []
  if (ahead) return addDays(today, (Number(ahead) || 1) * (unit === 'day' ? 1 : unit === 'week' ? 7 : 30))
  const [, count, step] =
    /\b(?:(\d+) )?(\w*day|week)s? (?:before|out from) (?:the |my )?(?:race|mara|tri|70)/.exec(text) ?? []
  if (OF_THE_RACE.test(text.replace(/\b(?<!the )last week\b/, ''))) return goal.raceDate
  if (step && goal.raceDate) return addDays(goal.raceDate, -Number(count ?? 1) * (step === 'day' ? 1 : 7))
  const month = MONTHS.indexOf(monthIn(text) ?? '')
  const year = Number(today.slice(0, 4)) + Number(month + 1 < Number(today.slice(5, 7)))
  return month < 0 ? null : `${year}-${String(month + 1).padStart(2, '0')}-04`
}

/** The Monday of the week that a message is about, which is this one unless it says otherwise. */
export function weekIn(scene: Scene): Day {
  const named = daysNamedIn(scene.text, scene.today).find(({ name }) => !/^last week$|^weekend/.test(name))
  return mondayOf(planDayIn(scene) ?? named?.days[0] ?? scene.today)
}

/** The month that a message asks about as a whole, as "2027-05". */
export function wholeMonthIn(scene: Scene): string | undefined {
  const { text, today } = scene
  const [, near] = /\b(this|next) month\b/.exec(text) ?? []
  const inIt = near
    ? addDays(`${today.slice(0, 7)}-15`, near === 'next' ? 30 : 0)
    : monthIn(text) && planDayIn(scene)
  return inIt && !/\bweek\b/.test(text) ? inIt.slice(0, 7) : undefined
}

/** The days gone by that a message asks about, or else all that the state holds. */
export function periodIn({ text, today, state }: Scene): Day[] {
  const first = [windowStart(today), mondayOf(state.progress.startedOn ?? today)].sort()[1] ?? today
  const [, count, unit] = /\b(?:last|past) (\d+ )?(days|weeks|months?)\b/.exec(text) ?? []
  const back = Number(count ?? 1) * (unit === 'days' ? 1 : unit === 'weeks' ? 7 : 30)
  const all = [0, 21, 42]
    .flatMap((offset) => daysFrom(addDays(first, offset), 21))
    .filter((day) => day <= today)
  const month = monthIn(text)
  if (unit) return all.slice(-back)
  if (month) return all.filter((day) => MONTHS[+day.slice(5, 7) - 1] === month)
  if (/\bthis month\b/.test(text)) return all.filter((day) => day.slice(0, 7) === today.slice(0, 7))
  const weeksBack = /week before/.test(text) ? 2 : /\b[lp]ast week\b/.test(text) ? 1 : 0
  const week = sevenDaysFrom(addDays(mondayOf(today), -7 * weeksBack)).filter((day) => day <= today)
  return /\b(?:last|past|this|the) week\b/.test(text) ? week : all
}

/** The race's new date, as named or as so many weeks from the present one. */
export function raceDateIn(scene: Scene): Day | undefined {
  const { text, state } = scene
  const [, count, unit] = /\b(\d+|a|another) (?:more |extra )?(week|month)s?\b/.exec(text) ?? []
  const weeks =
    (Number(count) || 1) * (unit === 'month' ? 4 : 1) * (/earlier|forward|sooner/.test(text) ? -1 : 1)
  // "The 26th" is the one nearest to the race.
  const isBare = state.goal.raceDate && daysNamedIn(text, scene.today)[0]?.form === 'date'
  const today = isBare ? addDays(state.goal.raceDate as Day, -14) : scene.today
  const named = dayIn({ ...scene, today, text: text.replace(/\b(?:not|instead of|following) .*/, '') })
  return named ?? (count && state.goal.raceDate ? addDays(state.goal.raceDate, 7 * weeks) : undefined)
}
