import { ENDURANCE_SPORTS } from '../season'
import { ceilingOf, flexible, holdLongRun, topUp } from './easy'
import { factsOf, minutesOf } from './entry'
import type { Entry } from './entry'
import { grow, shrink, spareOf } from './place'
import type { Week } from './week'

/** Planned minutes come within this many of the cap. */
const SLACK_MIN = 4

/** The order in which sessions become optional: strength and mobility, hard ones beyond one, easy ones, the rest. */
function inOrder(entries: Entry[]): Entry[] {
  const [firstHard] = entries
    .filter(({ isHard }) => isHard)
    .sort((a, b) => +b.isChosen - +a.isChosen || a.rank - b.rank)
  const turn = (entry: Entry): number => {
    if (entry.isChosen || entry === firstHard) return 3 + Number(entry.isChosen)
    return entry.sport === 'strength' || entry.sport === 'mobility' ? 0 : entry.isHard ? 1 : 2
  }
  return entries.sort((a, b) => turn(a) - turn(b) || b.rank - a.rank || a.minutes - b.minutes)
}

/**
 * Makes sessions optional until the rest of those `counted` is within `cap`, and sizes the easy ones so that it comes
 * close. A long session and a sport's last are never optional, and are shortened when nothing else is left.
 */
export function applyCap(week: Week, cap: number, counted: Entry[], isOpen: (entry: Entry) => boolean): void {
  const asked = (): Entry[] => counted.filter(({ isOptional }) => !isOptional)
  const over = (): number => minutesOf(asked()) - cap
  if (over() <= 0) return
  const open = (): Entry[] =>
    asked().filter((entry) => isOpen(entry) && entry.job !== 'long' && entry.job !== 'race')
  const isSpare = (entry: Entry): boolean => entry.isOptional && isOpen(entry)
  const growAsked = (): void => {
    for (const sport of ENDURANCE_SPORTS) {
      const entries = flexible(week, sport).filter((entry) => open().includes(entry))
      grow(week, entries, Math.min(-over(), week.unfilled), ceilingOf(week, sport))
    }
    for (const entry of open())
      if (entry.job === 'filler') grow(week, [entry], Math.min(-over(), week.unfilled))
  }

  const flagged: Entry[] = []
  for (const entry of inOrder(open())) {
    const isOwnSport = entry.job !== 'filler' && week.row.sports[entry.sport as 'run'] > 0
    if (
      over() <= 0 ||
      (isOwnSport && week.of(entry.sport).every((other) => other === entry || other.isOptional))
    )
      continue
    entry.isOptional = true
    flagged.unshift(entry)
  }
  // Minutes pass from the optional sessions to the others, unless the last one to go was only just too much.
  if (-over() <= (flagged[0]?.minutes ?? 0) / 2) shrink(week.entries.filter(isSpare), -over())
  growAsked()
  for (const entry of flagged) {
    const { template, isHard, isChosen } = entry
    const least =
      template && !isHard && !isChosen
        ? Math.min(entry.least, factsOf(template, week.profile).least)
        : entry.least
    const most = spareOf(open()) - over()
    if (-over() <= SLACK_MIN || least > most) continue
    Object.assign(entry, { isOptional: false, least: Math.min(entry.least, most) })
    shrink(open(), over())
  }
  shrink(open(), over())
  shrink(asked().filter(isOpen), over())
  holdLongRun(week)
  growAsked()
  for (const entry of topUp(week, isSpare)) entry.isOptional = true
}
