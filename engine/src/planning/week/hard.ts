/* eslint-disable max-lines */
import { weeksBetween } from '../../calendar'
import { measureTemplate } from '../../library'
import type { SessionTemplate, Sport } from '../../records'
import { isEndurance, minutesRange } from '../../workout'
import { bestOf, sumOf } from '../amounts'
import { basisOf } from '../season'
import { isNormalWeek } from '../season/calendar'
import { ENDURANCE_SPORTS, FOUR_RUNS_FROM_MIN, isLongCourse } from '../season/demands'
import type { EnduranceSport } from '../season/demands'
import { SHORTEST_SESSION_MIN } from '../season/split'
import { isHard } from '../sessions'
import { minutesOf, newEntry, setTemplate } from './board'
import type { Board, Entry, Job } from './board'
import { builtIn } from './brief'
import type { Brief } from './brief'
import { isGoalPaceDue, LAST_RESORT, rehearsalFor, rehearsalsWanted, weeksSince } from './goalPace'
import type { Rehearsal } from './goalPace'
import { roomFor } from './limits'
import { daysFor, placeOn, placeTogether } from './place'
import { chooseQuality } from './quality'
import type { Slot } from './quality'
import { testFor } from './tests'

export const EASY: Record<EnduranceSport, string> = {
  run: 'run-easy-1',
  bike: 'bike-endurance-1',
  swim: 'swim-aerobic-1',
}
const SHORTEST_HARD_MIN = 25
const UNUSUAL_COST = 12
const DOUBLE_DAYS_FROM_MIN = 720
const USUAL_MIN = { run: 60, bike: 75, swim: 45 }
/** Easy time may lengthen a hard session by this much. */
const PADDING_MIN = 30

/** Holds a hard session's day until its template is chosen. */
function standIn({ state }: Brief, job: Job, sport: EnduranceSport): Entry {
  const entry = newEntry(job, builtIn(EASY[sport]), state.profile, USUAL_MIN[sport])
  entry.minutes = entry.least = sport === 'swim' ? entry.least : SHORTEST_HARD_MIN
  entry.isHard = true
  return entry
}

const ofSport = ({ entries }: Board, sport: Sport): Entry[] =>
  entries.filter((entry) => entry.sport === sport && entry.job !== 'race')
export const minutesLeft = (board: Board, sport: EnduranceSport): number =>
  board.row.sports[sport] - minutesOf(ofSport(board, sport).filter(({ job }) => job !== 'filler'))

/** What a hard session can take of its sport's minutes, leaving a short one for each session that the sport needs. */
function budgetFor(board: Board, entry: Entry): number {
  const sport = entry.sport as EnduranceSport
  const others = ofSport(board, sport).filter((other) => other !== entry)
  const least = { run: board.state.profile.sport === 'tri' ? 2 : 3, bike: 1, swim: board.row.leastSwims }[
    sport
  ]
  return (
    board.row.sports[sport] -
    minutesOf(others) -
    Math.max(0, least - others.length - 1) * SHORTEST_SESSION_MIN
  )
}

function bestRoom(board: Board, entry: Entry): number {
  for (const day of daysFor(board, entry)) {
    const room = roomFor(board, { ...entry, day })
    if (room >= entry.least) return entry.job === 'test' ? room : Math.min(room, budgetFor(board, entry))
  }
  return 0
}

/** Goal pace in the sport's long session or on a day of its own, whichever suits better. */
function rehearsalIn(
  brief: Brief,
  board: Board,
  sport: EnduranceSport,
): (Rehearsal & { long?: Entry }) | undefined {
  const { state, row, memory } = brief
  const room = bestRoom(board, standIn(brief, 'goalPace', sport))
  const apart = room >= SHORTEST_SESSION_MIN ? rehearsalFor(brief, sport, room, false) : undefined
  const long = ofSport(board, sport).find(({ job, isChosen }) => job === 'long' && !isChosen)
  if (!long) return apart
  const last = memory.last.get(`${sport}:goalPace`)
  const isLongest = row.wave !== 'opening' && row.wave.isBig && row.wave.bigLeft === 0
  const isAgain = last?.template.role === 'long' && weeksBetween(last.week, row.weekStart) < 2
  const isTooMuch = sport === 'run' && (isLongest || isAgain || long.minutes * 1.04 > row.reach.run.most)
  const isUsual = !isTooMuch && sport !== 'swim' && isLongCourse(state.goal.distance) && isNormalWeek(row)
  const inLong =
    isUsual || (apart?.cost ?? Infinity) >= LAST_RESORT
      ? rehearsalFor(brief, sport, long.minutes, true)
      : undefined
  if (!inLong) return apart
  const cost = inLong.cost + (isUsual ? 0 : UNUSUAL_COST)
  const { template } = inLong
  const others = { ...board, entries: board.entries.filter((entry) => entry !== long) }
  const isAllowed =
    roomFor(others, { ...long, template, isHard: isHard(template, state.profile) }) >= long.minutes
  return isAllowed && cost < (apart?.cost ?? Infinity) ? { template, cost, long } : apart
}

/** Puts goal pace into the long sessions that take it, and gives the stand-ins for that on other days. */
function rehearse(brief: Brief, board: Board, open: EnduranceSport[]): Entry[] {
  const wanted = rehearsalsWanted(brief)
  const waiting = wanted === 0 ? [] : [...open].sort((a, b) => weeksSince(brief, b) - weeksSince(brief, a))
  const offers = waiting.flatMap((sport) => rehearsalIn(brief, board, sport) ?? [])
  const good = offers.filter(({ cost }) => cost < UNUSUAL_COST)
  const best = bestOf(offers, ({ cost }) => (cost < LAST_RESORT || isGoalPaceDue(brief) ? -cost : -Infinity))
  const chosen = good.length > 0 || !best ? good.slice(0, wanted) : [best]
  return chosen.flatMap(({ template, long }, at) => {
    if (!long) return standIn(brief, 'goalPace', template.sport as EnduranceSport)
    // The first may have made its day hard.
    const host = at === 0 || rehearsalIn(brief, board, template.sport as EnduranceSport)?.long
    if (host)
      Object.assign(long, {
        template,
        isHard: isHard(template, brief.state.profile),
        least: minutesRange(template, brief.state.profile).whole,
      })
    return []
  })
}

/** The sports that may have hard sessions this week. */
export function hardSports({ state, row }: Brief): EnduranceSport[] {
  const isOpen = { run: !row.isRunEasy, bike: !row.isEasy, swim: !row.isEasy && !row.rungs.swim }
  return ENDURANCE_SPORTS.filter(
    (sport) => isOpen[sport] && (sport === 'run' || state.profile.sport === 'tri'),
  )
}

/** Finds days for tests, goal pace and quality, in that order of need. Quality gets its templates later. */
export function placeHard(brief: Brief, board: Board): void {
  const { state, row } = brief
  const open = hardSports(brief)
  const tests = open.flatMap((sport) => {
    const template =
      testFor(brief, sport, Infinity) && testFor(brief, sport, bestRoom(board, standIn(brief, 'test', sport)))
    return template ? newEntry('test', template, state.profile, template.durationMin) : []
  })
  const rehearsals = rehearse(brief, board, open)
  const isEven = weeksBetween(state.goal.startedOn, basisOf(state, row.weekStart)) % 2 === 0
  const isMostlyLong = (row.long.run?.minutes ?? 0) > row.sports.run / 2
  const turns: EnduranceSport[] =
    state.profile.sport === 'run'
      ? isMostlyLong
        ? ['run']
        : ['run', 'run']
      : isEven
        ? ['bike', 'run', 'swim']
        : ['run', 'bike', 'swim']
  if (row.sports.bike >= 300) turns.push('bike')
  // With two swims, one is long and the other is hard in every second week.
  const hasSwimTurn = row.sports.swim >= 110 || isEven
  const wishes =
    isGoalPaceDue(brief) && state.profile.thresholdPaceSecPerKm !== null
      ? [...rehearsals, ...tests]
      : [...tests, ...rehearsals]
  for (const { sport } of [...wishes, ...board.entries.filter(({ isHard }) => isHard)]) {
    const at = turns.indexOf(sport as EnduranceSport)
    if (at >= 0) turns.splice(at, 1)
  }
  for (const sport of turns)
    if (open.includes(sport) && (sport !== 'swim' || hasSwimTurn))
      wishes.push(standIn(brief, 'quality', sport))

  const isLight =
    row.isDeload ||
    row.phase === 'race' ||
    (row.phase === 'taper' && row.sports.run < FOUR_RUNS_FROM_MIN && open.length < 2)
  const most = isLight
    ? Math.min(2, open.length) - board.entries.filter(({ isHard, job }) => isHard && job !== 'race').length
    : Infinity
  const left = {
    run: minutesLeft(board, 'run'),
    bike: minutesLeft(board, 'bike'),
    swim: minutesLeft(board, 'swim'),
  }
  const affordable = wishes.filter(({ sport, minutes, job }, at) => {
    const isKept =
      (at < most || job === 'goalPace') && (left[sport as EnduranceSport] >= minutes || job !== 'quality')
    if (isKept) left[sport as EnduranceSport] -= minutes
    return isKept
  })
  const onLand = affordable.filter(({ sport }) => sport !== 'swim')
  placeTogether(
    board,
    onLand.slice(0, row.isNovice || row.phase === 'race' ? 1 : row.minutes >= DOUBLE_DAYS_FROM_MIN ? 2 : 3),
  )
  const isDouble = row.minutes >= DOUBLE_DAYS_FROM_MIN && isNormalWeek(row)
  for (const entry of affordable) {
    const isWanted = entry.sport === 'swim' || (isDouble && !board.entries.includes(entry))
    if (isWanted && (!row.isNovice || onLand.length === 0 || entry.job !== 'quality'))
      placeOn(board, entry, daysFor(board, entry))
  }
  for (const entry of rehearsals.filter((each) => board.entries.includes(each))) {
    const others = board.entries.filter(
      (other) => other !== entry && other.sport === entry.sport && other.job === 'quality',
    )
    const room = Math.min(roomFor(board, entry), budgetFor(board, entry) + minutesOf(others) * 0.2)
    const rehearsal = rehearsalFor(brief, entry.sport as EnduranceSport, Math.floor(room), false)
    if (rehearsal && (rehearsal.cost < LAST_RESORT || isGoalPaceDue(brief)))
      fill(brief, entry, rehearsal.template, Math.floor(room))
    else entry.job = 'quality'
  }
}

function fill({ state }: Brief, entry: Entry, template: SessionTemplate, room: number): void {
  const { natural } = minutesRange(template, state.profile)
  setTemplate(entry, template, state.profile)
  entry.minutes = entry.least = Math.min(entry.least, room)
  entry.most = Math.min(entry.most, natural + PADDING_MIN)
}

/** An easy day of the sport that is clear of its key days can take a steady finish, or else the long run. */
function steadyEntries({ state, row }: Brief, board: Board, open: EnduranceSport[]): Entry[] {
  if (row.isNovice || !isNormalWeek(row) || state.profile.planMode === 'polarized') return []
  const keys = board.entries.filter(({ isHard, job }) => isHard || job === 'long')
  const isClear = ({ day, sport }: Entry): boolean => {
    const beside = keys.filter((key) => key.sport === sport && Math.abs(key.day - day) === 1)
    return (
      beside.length < 2 &&
      !beside.some((key) => key.job === 'long' && key.isRun && key.day > day) &&
      keys.every((key) => key.day !== day)
    )
  }
  const entries = board.entries.filter(({ isChosen, day }) => !isChosen && row.days[day]?.allowsHard)
  const isLongest = row.wave !== 'opening' && row.wave.isBig && row.wave.bigLeft < 2
  const long = isLongest ? undefined : entries.find(({ template }) => template?.family === 'run-long')
  return open.flatMap((sport) => {
    const easy = entries.findLast((each) => each.sport === sport && each.job === 'easy' && isClear(each))
    return easy ?? (sport === 'run' && long ? long : [])
  })
}

/** Gives the hard days their templates, once everything else has its day. One that gets none becomes easy. */
export function chooseHard(brief: Brief, board: Board): void {
  const { state, row } = brief
  const { profile } = state
  const standIns = board.entries.filter(({ job, isChosen }) => job === 'quality' && !isChosen)
  /** Its day's room, within its part of what the sport has left once the easy sessions have half an hour. */
  const roomOf = (entry: Entry, sharers: number): number => {
    const sport = entry.sport as EnduranceSport
    const kept = sumOf(ofSport(board, sport), ({ job, minutes }) =>
      job === 'easy' ? Math.max(0, (isNormalWeek(row) ? 30 : 0) - minutes) : 0,
    )
    const spare = Math.max(0, minutesLeft(board, sport) - kept) / sharers
    const longest = Math.max(row.long[sport]?.minutes ?? Infinity, { run: 45, bike: 90, swim: 0 }[sport])
    return Math.floor(Math.min(roomFor(board, entry), entry.minutes + spare, longest))
  }
  const sharers = (entry: Entry): number => standIns.filter(({ sport }) => sport === entry.sport).length

  const hasKey = board.entries.some(({ isHard, template }) => isHard && template?.role !== 'easy')
  const slots: Slot[] = standIns.map((entry, at, all) => {
    const isFirst =
      all.findIndex(({ sport }) => sport === entry.sport) === at && (profile.sport === 'tri' || !hasKey)
    const isSpare =
      !isFirst && (profile.sport === 'tri' || board.entries.filter(({ isRun }) => isRun).length < 4)
    const easyCost = isSpare ? 0 : at === 0 && !hasKey ? 40 : 9
    return { entry, room: roomOf(entry, sharers(entry)), isSteady: false, easyCost }
  })
  for (const entry of steadyEntries(brief, board, hardSports(brief)))
    slots.push({
      entry,
      room: entry.job === 'long' ? entry.minutes : Math.min(roomFor(board, entry), 50),
      isSteady: true,
      easyCost: 0,
    })

  const exempt = { mid: 0, high: 0 }
  // The skill sessions' warm-ups and the rounding of the hard ones are still to come.
  let mainMin = row.minutes - row.mobilityMin - (profile.sport === 'tri' ? 30 : 14) - standIns.length * 4
  for (const { template, sport, minutes } of board.entries) {
    if (!template || !isEndurance(sport)) mainMin -= sport === 'mobility' ? 0 : minutes
    if (!template) continue
    const { midSec, highSec, frameSec } = measureTemplate(template, profile)
    exempt.mid += midSec / 60
    exempt.high += highSec / 60
    mainMin -= frameSec / 60
  }
  chooseQuality(brief, slots, mainMin, exempt).forEach((template, at) => {
    const { entry, isSteady, room } = slots[at] as Slot
    const left = Math.min(room, roomFor(board, entry))
    const { least, whole } = template ? minutesRange(template, profile) : { least: Infinity, whole: Infinity }
    if (template && entry.job === 'long') Object.assign(entry, { template, least: whole })
    else if (template && least <= left) fill(brief, Object.assign(entry, { job: 'quality' }), template, left)
    else if (!isSteady) Object.assign(entry, { job: 'easy', isHard: false })
  })
}
