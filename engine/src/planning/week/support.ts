import { daysBetween, weeksBetween } from '../../calendar'
import type { SessionTemplate } from '../../records'
import { minutesRange } from '../../workout'
import { clamp } from '../amounts'
import { basisOf } from '../season'
import { firstDayOf } from '../season/days'
import { ENDURANCE_SPORTS, FOUR_RUNS_FROM_MIN } from '../season/demands'
import type { EnduranceSport } from '../season/demands'
import { newEntry, setTemplate } from './board'
import type { Board, Entry, Job } from './board'
import { builtIn, nextInTurn } from './brief'
import type { Brief } from './brief'
import { EASY, minutesLeft } from './hard'
import { roomFor } from './limits'
import { levelHeldBy } from './long'
import { daysFor, placeOn } from './place'

const USUAL_MIN = { run: 52, bike: 75, swim: 42 }
const TRIATHLETES_RUN_MIN = 48
/** A sport needs this many minutes left for one more session. */
const WORTHWHILE_MIN = { run: 30, bike: 40, swim: 25 }
const MOST_SESSIONS = 4
const LONGEST_RECOVERY_MIN = { run: 30, bike: 45, swim: 25 }

/** In the plan's first two weeks, the weekday of its first day, which always gets a session. */
export function firstWeekday({ state, row }: Brief): number {
  const basis = basisOf(state, row.weekStart)
  const first = weeksBetween(state.progress.startedOn ?? basis, basis) === 0 && firstDayOf(state)
  return first ? daysBetween(basis, first) % 7 : -1
}

export function add(
  brief: Brief,
  board: Board,
  job: Job,
  template: SessionTemplate,
  wish: number,
): Entry | undefined {
  const entry = newEntry(job, template, brief.state.profile, wish)
  return placeOn(board, entry, daysFor(board, entry, firstWeekday(brief)))
}

/** A learner's session is their rung, and is never lengthened. After the race, anyone's is a short recovery session. */
export function addEasy(brief: Brief, board: Board, sport: EnduranceSport, wish: number): Entry | undefined {
  const { state, row } = brief
  const rung = sport === 'bike' ? undefined : row.rungs[sport]
  const entry = newEntry('easy', rung ?? builtIn(EASY[sport]), state.profile, wish)
  const days = daysFor(board, entry, firstWeekday(brief))
  if (rung) {
    const { least, natural } = minutesRange(rung, state.profile)
    entry.most = entry.wish = natural
    if (placeOn(board, entry, days)) return entry
    entry.minutes = entry.least = Math.max(least, 20)
  }
  if (!placeOn(board, entry, days)) return undefined
  const isAfterRace =
    row.phase === 'recovery' ||
    board.entries.some(({ job, day, minutes }) => job === 'race' && minutes === 0 && day < entry.day)
  if (isAfterRace && !rung) {
    entry.template = builtIn(`${sport}-recovery-1`)
    entry.most = Math.max(entry.minutes, LONGEST_RECOVERY_MIN[sport])
  }
  return entry
}

/** The least and the usual number of sessions in a sport. A taper keeps the number, and shortens each. */
function countsOf(
  { state, row }: Brief,
  board: Board,
  sport: EnduranceSport,
): [least: number, usual: number] {
  const isTri = state.profile.sport === 'tri'
  const minutes = row.sports[sport]
  const rung = sport === 'bike' ? undefined : row.rungs[sport]
  if (minutes < 15) return [0, 0]
  if (rung) return [2, clamp(Math.round(minutes / minutesRange(rung, state.profile).natural), 2, 3)]
  const long = board.entries.find((entry) => entry.sport === sport && entry.job === 'long')?.minutes ?? 0
  const each = sport === 'run' && isTri ? TRIATHLETES_RUN_MIN : USUAL_MIN[sport]
  const usual = Math.min(
    each * (row.isDeload ? 1 : Math.max(0.6, row.share)),
    long ? Math.max(40, long * 0.9) : Infinity,
  )
  const least = { run: isTri ? 2 : 3, bike: 1, swim: row.leastSwims }[sport]
  const most = sport === 'run' && minutes < FOUR_RUNS_FROM_MIN ? 3 : isTri ? MOST_SESSIONS : 6
  return [least, clamp(Math.sign(long) + Math.round((minutes - long) / usual), least, most)]
}

function addUpTo(brief: Brief, board: Board, sport: EnduranceSport, count: number, isNeeded: boolean): void {
  let has = board.entries.filter(
    (entry) => entry.sport === sport && entry.minutes > 0 && !(isNeeded && entry.after),
  ).length
  const wish = clamp(
    (brief.row.sports[sport] - (brief.row.long[sport]?.minutes ?? 0)) / Math.max(1, count - 1),
    20,
    120,
  )
  while (
    has++ < count &&
    (isNeeded || minutesLeft(board, sport) >= WORTHWHILE_MIN[sport]) &&
    addEasy(brief, board, sport, wish)
  );
}

/** The sessions that no week goes without, such as a triathlete's second swim. */
export function placeNeeded(brief: Brief, board: Board): void {
  const isNearRace = brief.row.phase === 'race' || brief.row.phase === 'recovery'
  for (const sport of ['swim', 'run', 'bike'] as const)
    addUpTo(brief, board, sport, countsOf(brief, board, sport)[0], !isNearRace)
}

export function addGym(
  brief: Brief,
  board: Board,
  sport: 'strength' | 'mobility',
  minutes: number,
): Entry | undefined {
  const taken = new Set(board.entries.map(({ template }) => template?.family ?? ''))
  for (const room of [minutes, sport === 'strength' ? 17 : 8]) {
    const template = nextInTurn(brief, sport, sport, Math.min(room, minutes), taken)
    const entry = template && add(brief, board, sport, template, minutes)
    if (entry) return entry
  }
  return undefined
}

/** Strength, and each sport's other easy sessions. */
export function placeSupport(brief: Brief, board: Board): void {
  const { row } = brief
  for (let count = 0; count < row.strengthSessions; count++) addGym(brief, board, 'strength', row.strengthMin)
  for (const sport of ['bike', 'run', 'swim'] as const)
    addUpTo(brief, board, sport, countsOf(brief, board, sport)[1], false)
}

/** Gives one easy session in each sport some skill work, and each other swim the repeats that fit its minutes. */
export function addVariety(brief: Brief, board: Board): void {
  const { state, row } = brief
  const taken = new Set<string>()
  const hasHills = board.entries.some(
    ({ template }) => template && /^run-(hill|long-climbs)/.test(template.family),
  )
  if (hasHills) taken.add('run-hill-sprints')
  for (const sport of ENDURANCE_SPORTS) {
    const plain = board.entries.filter(({ template, job }) => job === 'easy' && template?.id === EASY[sport])
    plain.forEach((entry, at) => {
      const { minutes } = entry
      const isSkilled = at === 0 && !!row.days[entry.day]?.allowsHard
      const skill = isSkilled ? nextInTurn(brief, sport, 'technique', minutes, taken) : undefined
      const template =
        skill && minutesRange(skill, state.profile).most >= minutes
          ? skill
          : sport === 'swim' && levelHeldBy(brief, 'swim-aerobic', minutes)
      if (!template || roomFor(board, { ...entry, template }) < 0) return
      setTemplate(entry, template, state.profile)
      entry.minutes = minutes
      entry.least = Math.min(entry.least, minutes)
    })
  }
}
