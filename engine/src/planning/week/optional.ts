import { isEndurance } from '../../workout'
import { ENDURANCE_SPORTS } from '../season'
import type { EnduranceSport } from '../season'
import { ceilingOf, flexible, holdLongRun, SHORTEST_EASY_MIN, topUp } from './easy'
import { factsOf, minutesOf } from './entry'
import type { Entry } from './entry'
import { grow, shrink, spareOf } from './place'
import { EASY } from './week'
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
    return !isEndurance(entry.sport) ? 0 : entry.isHard ? 1 : 2
  }
  return entries.sort((a, b) => turn(a) - turn(b) || b.rank - a.rank || a.minutes - b.minutes)
}

function makePlain(entry: Entry): void {
  entry.job = 'easy'
  entry.use(EASY[entry.sport as EnduranceSport], entry.minutes)
}

/** A runner whose plan has shrunk leaves optional sessions out. One more run stays asked, so that the long one is never alone. */
function secondRun({ row, isTri }: Week, ordered: Entry[]): Entry | undefined {
  if (isTri || row.heldBy !== 'done' || row.rungs.run) return undefined
  const runs = ordered.filter(({ isRun, isChosen }) => isRun && !isChosen)
  return runs.findLast(({ isHard }) => !isHard) ?? runs[0]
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
  const ordered = inOrder(open())
  const staying = secondRun(week, ordered)
  for (const entry of ordered) {
    const isOwnSport = entry.job !== 'filler' && week.row.sports[entry.sport as 'run'] > 0
    if (
      over() <= 0 ||
      (isOwnSport && week.of(entry.sport).every((other) => other === entry || other.isOptional))
    )
      continue
    // A sport's last easy session stays where shortening the others makes room for it.
    const easy = week.of(entry.sport).filter(({ job, isOptional }) => job === 'easy' && !isOptional)
    if (easy.length === 1 && easy[0] === entry && spareOf(open()) >= over()) break
    if (entry === staying) {
      makePlain(entry)
      continue
    }
    entry.isOptional = true
    flagged.unshift(entry)
  }
  // Minutes pass from the optional sessions to the others, unless the last one to go was only just too much.
  if (-over() <= (flagged[0]?.minutes ?? 0) / 2) shrink(week.entries.filter(isSpare), -over())
  growAsked()
  const leastOf = ({ template, isChosen, least }: Entry): number =>
    template && !isChosen ? Math.min(least, factsOf(template, week.profile).least) : least
  for (const entry of flagged) {
    const { sport, job, isHard, isChosen } = entry
    const most = spareOf(open()) - over()
    if (-over() <= SLACK_MIN) break
    // Skill or steady work that is too long for what is left becomes plain easy time.
    const canBePlain =
      !isHard && !isChosen && job !== 'offBike' && isEndurance(sport) && !week.row.rungs[sport]
    if (canBePlain && most >= SHORTEST_EASY_MIN && leastOf(entry) > most) makePlain(entry)
    if (leastOf(entry) > most || (canBePlain && most < SHORTEST_EASY_MIN)) continue
    Object.assign(entry, { isOptional: false, least: Math.min(entry.least, most) })
    shrink(open(), over())
  }
  shrink(open(), over())
  shrink(asked().filter(isOpen), over())
  if (over() > 0) for (const entry of asked().filter(isOpen)) entry.least = leastOf(entry)
  shrink(asked().filter(isOpen), over())
  growAsked()
  for (let before = 0; -over() > SLACK_MIN && over() !== before; growAsked()) {
    const spare = week.entries.filter(isSpare)
    for (const entry of spare) entry.least = leastOf(entry)
    before = over()
    shrink(spare, SLACK_MIN + 1 - week.unfilled)
  }
  for (const entry of topUp(week, isSpare)) entry.isOptional = true
  holdLongRun(week)
  growAsked()
}
