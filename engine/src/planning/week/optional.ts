import { ENDURANCE_SPORTS, isEndurance } from '../../records'
import type { EnduranceSport } from '../../records'
import { ceilingOf, flexible, holdLongRun, overlongRun, SHORTEST_EASY_MIN, topUp } from './easy'
import { factsOf, minutesOf } from './entry'
import type { Entry } from './entry'
import { LONG } from './long'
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

const leastOf = ({ profile }: Week, { template, isChosen, least }: Entry): number =>
  template && !isChosen ? Math.min(least, factsOf(template, profile).least) : least

const canBePlain = ({ row }: Week, { sport, job, isChosen }: Entry): boolean =>
  !isChosen && !['race', 'offBike', 'filler'].includes(job) && isEndurance(sport) && !row.rungs[sport]

function makePlain(week: Week, entry: Entry): void {
  const sport = entry.sport as EnduranceSport
  if (entry.job !== 'long') entry.job = 'easy'
  const minutes = Math.min(entry.minutes, week.row.longest[sport])
  entry.use(entry.job === 'long' ? LONG[sport](week, minutes) : EASY[sport], minutes)
}

/** The last resort: frees the `needed` minutes by dropping efforts, or else all work. */
function squeeze(week: Week, entries: Entry[], needed: () => number): void {
  for (const entry of inOrder(entries)) {
    if (needed() <= 0) return
    if (canBePlain(week, entry) && entry.minutes - leastOf(week, entry) < needed()) makePlain(week, entry)
    entry.least = leastOf(week, entry)
    shrink([entry], needed())
  }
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
    const isLast = week.of(entry.sport).every((other) => other === entry || other.isOptional)
    if (over() <= 0 || (isOwnSport && isLast)) continue
    // A sport's last easy session stays where shortening the others makes room for it.
    const easy = week.of(entry.sport).filter(({ job, isOptional }) => job === 'easy' && !isOptional)
    if (easy.length === 1 && easy[0] === entry && spareOf(open()) >= over()) break
    if (entry === staying) {
      makePlain(week, entry)
      continue
    }
    entry.isOptional = true
    flagged.unshift(entry)
  }
  // Minutes pass from the optional sessions to the others, unless the last one to go was only just too much.
  if (-over() <= (flagged[0]?.minutes ?? 0) / 2) shrink(week.entries.filter(isSpare), -over())
  // The runs that carry the long one get theirs back.
  const spareRuns = week.of('run').filter(isSpare)
  for (let left = week.unfilled; left > 0 && overlongRun(week); left--) grow(week, spareRuns, 1)
  growAsked()
  for (const entry of flagged) {
    if (-over() <= SLACK_MIN) break
    for (const easy of open())
      if (easy.template === EASY.run) easy.least = Math.min(easy.least, SHORTEST_EASY_MIN)
    const most = spareOf(open()) - over()
    if (canBePlain(week, entry) && most < SHORTEST_EASY_MIN) continue
    // Skill or steady work that is too long for what is left becomes plain easy time.
    if (canBePlain(week, entry) && !entry.isHard && leastOf(week, entry) > most) makePlain(week, entry)
    if (leastOf(week, entry) > most) continue
    Object.assign(entry, { isOptional: false, least: Math.min(entry.least, most) })
    shrink(open(), over())
  }
  shrink(open(), over())
  shrink(asked().filter(isOpen), over())
  squeeze(week, asked().filter(isOpen), over)
  growAsked()
  const canGrow = ({ job, minutes, sport }: Entry): boolean =>
    job === 'easy' && minutes < ceilingOf(week, sport as EnduranceSport)
  if (week.unfilled === 0 && open().some(canGrow))
    squeeze(week, week.entries.filter(isSpare), () => -over() - SLACK_MIN - week.unfilled)
  growAsked()
  for (const entry of topUp(week, isSpare)) entry.isOptional = true
  holdLongRun(week)
  growAsked()
}
