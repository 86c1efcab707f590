import { daysBetween, weeksBetween } from '../../calendar'
import { THRESHOLD_FIELDS } from '../../library'
import { ENDURANCE_SPORTS } from '../../records'
import type { EnduranceSport, SessionTemplate } from '../../records'
import { testProtocolOf } from '../../workout'
import { bestOf } from '../amounts'
import { isUnproven } from '../experience'
import { FOUR_RUNS_FROM_MIN, SHORTEST_SESSION_MIN } from '../season'
import { factsOf, minutesOf } from './entry'
import type { Entry, Job } from './entry'
import { isGoalPaceDue, LAST_RESORT, rehearsalFor, rehearsalsWanted, suitsLong, UNUSUAL } from './goalPace'
import type { Rehearsal } from './goalPace'
import { pickForShares } from './intensity'
import type { Option, Slot } from './intensity'
import { roomFor } from './limits'
import { daysFor, place } from './place'
import { lightest, MOST_TIMES, risingOptions } from './quality'
import { EASY } from './week'
import type { Week } from './week'

const USUAL_MIN = { run: 60, bike: 75, swim: 45 }
/** Easy time may lengthen a hard session by this much. */
const PADDING_MIN = 30
const STEADY_MIN = 50
const TESTS = { clearOfRaceDays: 13, againAfterWeeks: 8 }

/** Someone who is new to training does nothing hard in any sport while on run-walk. */
function mayBeHard({ row, state }: Week, sport: EnduranceSport): boolean {
  if (row.sports[sport] === 0 || row.rungs[sport] || (row.rungs.run && isUnproven(state))) return false
  return !(sport === 'run' ? row.isRunEasy : row.isEasy)
}

/** What a hard session must leave of the week: for the runs that carry the long one, the other swims, and strength. */
function reservedFrom(week: Week, sport: EnduranceSport): number {
  const { long, longRunShare, leastSwims, strengthSessions, rungs } = week.row
  const lacking = (long.run?.minutes ?? 0) / longRunShare - minutesOf(week.of('run'))
  const swims = Math.max(0, leastSwims - week.of('swim').length - Number(sport === 'swim'))
  const running = sport !== 'run' && lacking > 0 ? Math.max(SHORTEST_SESSION_MIN, Math.ceil(lacking)) : 0
  return running + swims * (rungs.swim ? 30 : 25) + Math.min(1, strengthSessions) * SHORTEST_SESSION_MIN
}

/** A hard session with no template yet, on the best day for it but not on the board, and its room there. */
function standIn(week: Week, job: Job, sport: EnduranceSport): { entry: Entry; room: number } {
  const entry = Object.assign(week.entry(job, EASY[sport], USUAL_MIN[sport]), { isHard: true })
  if (sport !== 'swim') entry.minutes = entry.least = 25
  // Only a swim shares its day with a hard session.
  const keys = week.entries.filter((each) =>
    sport === 'swim' ? each.job === 'long' : each.isKey && each.sport !== 'swim',
  )
  const days = daysFor(week, entry).filter((day) => keys.every((key) => key.day !== day))
  const room = place(week, entry, days) ? roomFor(week, week.entries.pop() as Entry) : 0
  // The first run test sets every pace, and may crowd out the rest.
  const isUrgent = job === 'test' && sport === 'run' && week.profile.thresholdPaceSecPerKm === null
  return { entry, room: isUrgent ? room : Math.min(room, week.unfilled - reservedFrom(week, sport)) }
}

function fill(week: Week, entry: Entry, template: SessionTemplate, room: number): void {
  const { whole, natural } = factsOf(template, week.profile)
  entry.use(template, whole > room ? room : undefined).most = Math.min(entry.most, natural + PADDING_MIN)
  if (!week.entries.includes(entry)) week.entries.push(entry)
}

/** A test sets an unknown threshold by the third week, and checks a known one once, after a deload in the build. */
export function testFor(week: Week, sport: EnduranceSport, room: number): SessionTemplate | undefined {
  const { state, profile, row, memory } = week
  const isClear =
    !state.goal.raceDate || daysBetween(row.weekStart, state.goal.raceDate) >= TESTS.clearOfRaceDays
  const isSettled =
    week.isNormal && !row.isOpening && !row.isPartial && (row.reference?.restartShare ?? 1) === 1
  if (!isSettled || !isClear || !mayBeHard(week, sport)) return undefined
  const family = week
    .families(sport, 'test')
    .find(([first]) => testProtocolOf(first) && !memory.last(first.family))
  const isItsWeek = row.phase === 'build' && row.blockIndex === (sport === 'run' ? 0 : 1) && !row.isNovice
  const isLate =
    weeksBetween(state.progress.startedOn ?? row.weekStart, row.weekStart) >= TESTS.againAfterWeeks
  if (
    profile[THRESHOLD_FIELDS[sport]] !== null &&
    !(isItsWeek && isLate && family?.every((each) => memory.times(each) === 0))
  )
    return undefined
  return family?.find((each) => memory.times(each) < MOST_TIMES && week.levelIn([each], room))
}

function placeTests(week: Week): void {
  for (const sport of ENDURANCE_SPORTS.filter((each) => testFor(week, each, Infinity))) {
    const { entry, room } = standIn(week, 'test', sport)
    const test = testFor(week, sport, room)
    if (test) fill(week, entry, test, room)
  }
}

type Offer = Rehearsal & { entry: Entry; room: number }

/** Goal pace on a day of its own, which leaves a short session for each that the sport still needs, or in the long one. */
function offerIn(week: Week, sport: EnduranceSport): Offer | undefined {
  const needed =
    { run: week.isTri ? 2 : 3, bike: 1, swim: week.row.leastSwims }[sport] - week.of(sport).length - 1
  const { entry, room: free } = standIn(week, 'goalPace', sport)
  const room = Math.min(free, week.left(sport) - Math.max(0, needed) * SHORTEST_SESSION_MIN)
  const apart = rehearsalFor(week, sport, room, false)
  const long = week.of(sport).find(({ job, day }) => job === 'long' && week.row.days[day]?.allowsHard)
  const extra = suitsLong(week, sport) ? 0 : UNUSUAL
  const inLong = long && extra < (apart?.cost ?? Infinity) && rehearsalFor(week, sport, long.minutes, true)
  if (long && inLong && inLong.cost + extra < (apart?.cost ?? Infinity)) {
    long.isHard = factsOf(inLong.template, week.profile).isHard
    const isAllowed = roomFor(week, long) >= long.minutes
    long.isHard = false
    if (isAllowed)
      return { template: inLong.template, cost: inLong.cost + extra, entry: long, room: long.minutes }
  }
  return apart && { ...apart, entry, room }
}

function placeGoalPace(week: Week): void {
  const take = ({ entry, template, room }: Offer): void => {
    if (entry.job === 'long') entry.use(template, room).most = room
    else fill(week, entry, template, room)
  }
  const waiting = ENDURANCE_SPORTS.filter((sport) => mayBeHard(week, sport))
  const [wanted, poor] = [rehearsalsWanted(week), [] as Offer[]]
  let taken = 0
  for (const sport of waiting.sort((a, b) => week.memory.weeksSince(b) - week.memory.weeksSince(a))) {
    const offer = taken < wanted && offerIn(week, sport)
    if (offer && offer.cost >= UNUSUAL) poor.push(offer)
    else if (offer && ++taken) take(offer)
  }
  const best =
    taken === 0 && bestOf(poor, ({ cost }) => (cost < LAST_RESORT || isGoalPaceDue(week) ? -cost : -Infinity))
  if (best) take(best)
}

/** Places tests and goal pace, and holds days for quality, which gets its templates once everything else has a day. */
export function placeHard(week: Week): void {
  const { row, isTri } = week
  const isGoalPaceFirst = isGoalPaceDue(week) && week.profile.thresholdPaceSecPerKm !== null
  for (const step of isGoalPaceFirst ? [placeGoalPace, placeTests] : [placeTests, placeGoalPace]) step(week)

  const isEven = weeksBetween(week.state.goal.startedOn, week.memory.now) % 2 === 0
  const turns: EnduranceSport[] = !isTri ? ['run', 'run'] : isEven ? ['bike', 'run', 'swim'] : ['run', 'bike']
  // With two swims, one is long and the other is hard in every second week.
  if (!isEven && row.sports.swim >= 110) turns.push('swim')
  if (row.sports.bike >= 300) turns.push('bike')
  const isSmall =
    row.phase === 'taper'
      ? row.sports.run < FOUR_RUNS_FROM_MIN
      : (row.long.run?.minutes ?? 0) > row.sports.run / 2
  const isLastWeek = row.phase === 'race' || (row.phase === 'taper' && !row.days[5]?.allowsLong)
  const most =
    row.isNovice || isLastWeek || (!isTri && (row.isDeload || isSmall)) ? 1 : row.isDeload ? 2 : Infinity
  const turnsHad = { run: 0, bike: 0, swim: 0 }
  for (const sport of turns) {
    const hard = week.entries.filter(
      ({ isHard, job, minutes }) => (isHard && minutes > 0) || (isLastWeek && job === 'goalPace'),
    )
    const isTaken = hard.filter((each) => each.sport === sport).length >= ++turnsHad[sport]
    if (isTaken || hard.length >= most || !mayBeHard(week, sport) || week.left(sport) < 25) continue
    const { entry, room } = standIn(week, 'quality', sport)
    if (room >= entry.minutes) week.entries.push(entry)
  }
}

/** In each sport, an easy session that is clear of the key days and so can take a steady finish. */
function steadyEntries(week: Week): Entry[] {
  const { row } = week
  if (!week.isNormal || row.isNovice || row.isPartial) return []
  const keys = week.entries.filter(({ isKey }) => isKey)
  const isClear = ({ day, sport, job, isChosen }: Entry): boolean => {
    if (job !== 'easy' || isChosen || !row.days[day]?.allowsHard) return false
    const beside = keys.filter((key) => key.sport === sport && Math.abs(key.day - day) === 1)
    const isEveOfLongRun = beside.some((key) => key.isLongRun && key.day > day)
    return beside.length < 2 && !isEveOfLongRun && keys.every((key) => key.day !== day)
  }
  return ENDURANCE_SPORTS.flatMap(
    (sport) => (mayBeHard(week, sport) && week.of(sport).findLast(isClear)) || [],
  )
}

/** Gives the days that were held for quality their templates. One that gets none becomes easy. */
export function chooseQuality(week: Week): void {
  const held = week.entries.filter(({ job, isChosen }) => job === 'quality' && !isChosen)
  const hasKey = week.entries.some((entry) => entry.isHard && !held.includes(entry))
  const bySport: Partial<Record<EnduranceSport, Option[]>> = {}
  const slots = [...held, ...steadyEntries(week)].map((entry, at): Slot => {
    const sport = entry.sport as EnduranceSport
    const ofSport = held.filter((other) => other.sport === sport)
    const options = (bySport[sport] ??= week.isNormal ? risingOptions(week, sport, ofSport.length) : [])
    const free = roomFor(week, entry)
    if (!entry.isHard)
      return { entry, options, room: Math.min(free, STEADY_MIN), isSteady: true, easyCost: 0 }
    const longest = Math.max(week.row.long[sport]?.minutes ?? Infinity, { run: 45, bike: 90, swim: 0 }[sport])
    const part = entry.minutes + Math.floor(Math.max(0, week.left(sport) - 10) / ofSport.length)
    // A week needs one hard session, and does well with one in each sport, or with two among four runs.
    const isWanted = week.isTri ? ofSport[0] === entry : week.of('run').length >= 4
    const easyCost = at === 0 && !hasKey ? 40 : isWanted ? 9 : 0
    return { entry, options, room: Math.min(free, longest, part), isSteady: false, easyCost }
  })
  if (week.isNormal) pickForShares(week, slots)
  for (const { entry, room, picked } of slots) {
    const left = Math.min(room, roomFor(week, entry))
    const template = week.isNormal
      ? picked?.template
      : lightest(week, week.families(entry.sport, 'quality'), left)
    const fits = template && factsOf(template, week.profile).least <= left
    Object.assign(entry, { job: fits ? 'quality' : 'easy', isHard: false })
    if (fits) fill(week, entry, template, left)
  }
}
