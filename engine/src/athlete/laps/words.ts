import type { Analysis, Sport } from '../../records'
import {
  capitalised,
  formatPace,
  formatSwimPace,
  formatTime,
  listOf,
  unitMetres,
  unitName,
} from '../../units'
import type { Display } from '../../workout'
import type { DoneEffort } from './efforts'
import type { Fade, LapsVerdict } from './verdict'

const NUMBERS = ['none', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten']
const spelled = (count: number): string => NUMBERS[count] ?? String(count)

/** How an effort outside its range is called. */
export function verdictWord(verdict: 'within' | 'harder' | 'easier', sport: Sport): string {
  if (verdict === 'within') return 'in range'
  return (sport === 'bike' ? { harder: 'over', easier: 'under' } : { harder: 'faster', easier: 'slower' })[
    verdict
  ]
}

/** "3:58, 3:58/km" for a distance, "4:10/km" for a time, and "262 W" on a bike. */
export function formatDone(
  { step, done }: Required<DoneEffort>,
  sport: Sport,
  { units, pool }: Display,
): string {
  if (sport === 'bike') return `${Math.round(done.value)} W`
  const pace = sport === 'swim' ? formatSwimPace(done.value, pool) : formatPace(done.value, units)
  const time = formatTime(done.sec)
  return step.m === undefined || pace.startsWith(`${time}/`) ? pace : `${time}, ${pace}`
}

function fadeText({ count, value, sec, isByDistance }: Fade, sport: Sport, { units }: Display): string {
  const perLength =
    sport === 'swim'
      ? `${Math.round(value)} s per 100`
      : `${Math.round((value * unitMetres(units)) / 1000)} s/${unitName(units)}`
  const amount =
    sport === 'bike'
      ? `${Math.round(value)} W`
      : isByDistance
        ? `${Math.max(1, Math.round(sec))} s`
        : perLength
  return `The last ${spelled(count)} faded by ${amount}.`
}

function rangeText({ planned, matched, within, harder, easier }: LapsVerdict, sport: Sport): string | null {
  if (within + harder + easier === 0) return null
  const counts = (['within', 'harder', 'easier'] as const)
    .map((verdict) => ({ verdict, count: { within, harder, easier }[verdict] }))
    .filter(({ count }) => count > 0)
  const said = (verdict: 'within' | 'harder' | 'easier'): string =>
    verdict === 'within'
      ? 'in range'
      : `${verdictWord(verdict, sport)}${sport === 'bike' ? '' : ' than'} the range`
  const [{ verdict, count }] = counts as [(typeof counts)[number]]
  if (count === planned)
    return `${planned === 1 ? 'The effort was' : planned === 2 ? 'Both efforts were' : `All ${spelled(planned)} efforts were`} ${said(verdict)}.`
  const parts = counts.map(
    (each, at) =>
      `${spelled(each.count)} ${at > 0 ? '' : each.count === 1 ? 'was ' : 'were '}${said(each.verdict)}`,
  )
  const lead =
    matched < planned
      ? `Your laps show ${spelled(matched)} of the ${spelled(planned)} efforts:`
      : `Of ${spelled(planned)} efforts,`
  return `${lead} ${listOf(parts)}.`
}

/** "Of six efforts, four were in range and two slower than the range. The last two faded by 8 s." */
export function lapsText(verdict: LapsVerdict, sport: Sport, display: Display): string {
  return capitalised(
    [rangeText(verdict, sport), verdict.fade && fadeText(verdict.fade, sport, display)]
      .filter(Boolean)
      .join(' '),
  )
}

/** What the laps have to say over the session's totals. It names no unit, as it is not reworded when those change. */
export function lapsFeedback({
  planned,
  within,
  harder,
  easier,
  fade,
  isHeld,
}: LapsVerdict): Partial<Pick<Analysis, 'worked' | 'change'>> {
  if (fade && harder > 0)
    return {
      change:
        'You started harder than the range and faded. Hold back on the first efforts, and the last will match them.',
    }
  if (fade && (easier > 0 || fade.isCostly) && easier <= fade.count)
    return {
      change: 'Start at the easier end of the range next time, so that the last efforts match the first.',
    }
  if (isHeld === false)
    return {
      change:
        'The range was out of reach this time. Heat, hills or tired legs can do that. If it keeps happening, enter a recent result or take a test, so that your ranges fit you.',
    }
  if (harder > planned / 2)
    return {
      change:
        'That was harder than it needed to be. Stay in the range: it gives the same gain, and you recover sooner.',
    }
  return within === planned
    ? {
        worked: `You held ${planned === 1 ? 'the' : 'every'} effort in its range, which is what this session is for.`,
      }
    : {}
}
