// The coaching rules, written apart from the planner's own list and read from the sessions alone.
import { addDays, daysBetween, weekdayOf } from '../../calendar'
import { brokenLimits, measureTemplate } from '../../library'
import { isNovice } from '../../race'
import { equipmentOf } from '../../records'
import { minutesRange } from '../../workout'
import { isRun, longestOf, minutesOf } from './live'

const RUN_CAPS = {
  '5k': 75,
  sprint: 75,
  '10k': 100,
  olympic: 100,
  half: 135,
  half_ironman: 135,
  full_ironman: 160,
  marathon: 195,
}
const DEMANDS = {
  '5k': { km: 5, run: 30 },
  '10k': { km: 9, run: 70 },
  half: { km: 17, run: 130 },
  marathon: { km: 32, run: 195 },
  sprint: { run: 40, bike: 70, swim: 1000 },
  olympic: { run: 60, bike: 100, swim: 1800 },
  half_ironman: { run: 105, bike: 195, swim: 2300 },
  full_ironman: { run: 160, bike: 320, swim: 3800 },
}

const isLongRun = (session) => isRun(session) && session.template.role === 'long'
const isHardRun = (session) => isRun(session) && session.isHard
export const isQuality = ({ template }) =>
  template.raceDistance !== null ||
  (template.zone > 2 && ['quality', 'express', 'long'].includes(template.role))

function* sessionFaults({ state, sessions }) {
  const { profile, goal } = state
  for (const { template, durationMin, distanceM, date, brickId, sport } of sessions) {
    const { least, most } = minutesRange(template, profile)
    if (durationMin < least || durationMin > most) yield `length: ${template.id} in ${durationMin}`
    if (brokenLimits(template, profile).length > 0) yield `workout limit: ${template.id}`
    if (!template.equipment.every((item) => equipmentOf(profile).includes(item)))
      yield `equipment: ${template.id}`
    if ((distanceM === null) === (sport === 'run' || sport === 'swim')) yield `distance: ${template.id}`
    if (isRun({ sport, template }) && (durationMin > RUN_CAPS[goal.distance] || distanceM > 35_000))
      yield `run cap: ${durationMin}`
    const sameDay = sessions.filter((other) => other.date === date)
    if (minutesOf(sameDay) > (profile.availability[weekdayOf(date)] ?? 0)) yield `day minutes: ${date}`
    if (sameDay.filter(isRun).length > 1) yield `two runs: ${date}`
    if (brickId && sameDay.filter((other) => other.brickId === brickId).length !== 2)
      yield `half a brick: ${date}`
  }
}

function* spacingFaults({ state, sessions, weekStart, phase }, before) {
  const novice = isNovice(state, weekStart)
  const hardDays = new Set(sessions.filter(({ isHard }) => isHard).map(({ date }) => date)).size
  if (hardDays > (novice ? 1 : state.profile.sport === 'tri' ? 3 : 2)) yield `hard days: ${hardDays}`
  if (new Set(sessions.map(({ date }) => date)).size > 6) yield 'no rest day'
  if (sessions.filter(({ sport }) => sport === 'strength').length > (phase === 'race' ? 0 : 2))
    yield 'strength count'
  if (novice && sessions.filter(isRun).length > 4) yield 'novice runs'
  for (const first of [...(before?.sessions ?? []), ...sessions]) {
    for (const next of sessions.filter(({ date }) => date === addDays(first.date, 1))) {
      if ([first, next].every(({ isHard, sport }) => isHard && sport !== 'swim'))
        yield `hard in a row: ${next.date}`
      if ((isHardRun(first) && isLongRun(next)) || (isLongRun(first) && isHardRun(next)))
        yield `beside long: ${next.date}`
      if (first.sport === 'strength' && (next.sport === 'strength' || isHardRun(next) || isLongRun(next)))
        yield `after strength: ${next.date}`
    }
  }
}

const longRunShare = ({ sessions }) => {
  const runs = sessions.filter(isRun)
  return runs.length > 1 ? longestOf(runs.filter(isLongRun), 'run') / minutesOf(runs) : 0
}

function* growthFaults(week, earlier) {
  const { state, sessions, weekStart, isPartial } = week
  const done = earlier.flatMap((each) => each.done)
  for (const session of daysBetween(state.progress.startedOn, weekStart) < 28 ? [] : sessions) {
    const { sport, template, durationMin, distanceM, date } = session
    if (!['run', 'bike', 'swim'].includes(sport) || ['test', 'intro', 'walk'].includes(template.role))
      continue
    const recent = done.filter((each) => daysBetween(each.date, date) <= 30)
    const longest = longestOf(recent, sport)
    const most =
      sport === 'run'
        ? Math.max(25, Math.round((longest * 1.1) / 5) * 5)
        : Math.max(sport === 'bike' ? 45 : 22, longest * 1.2)
    if (longest > 0 && durationMin > most) yield `${sport} growth: ${longest} to ${durationMin}`
    const furthest = longestOf(recent, sport, 'distanceM')
    if (sport === 'swim' && furthest > 0 && distanceM > Math.max(1000, furthest * 1.2 + 50))
      yield `swim metres: ${furthest} to ${distanceM}`
  }
  const share = isPartial ? 0 : longRunShare(week)
  if (share > 0.705) yield `long share: ${share}`
  if (
    share > 0.505 &&
    earlier.length > 0 &&
    !earlier.at(-1).isPartial &&
    longRunShare(earlier.at(-1)) > 0.505
  )
    yield `over half twice: ${share}`
}

function* sizeFaults(week, earlier) {
  const { state, sessions, normalMinutes } = week
  const asked = minutesOf(sessions.filter(({ isOptional }) => !isOptional))
  if (minutesOf(sessions) > Math.min(normalMinutes, state.profile.weeklyHours * 60))
    yield `over size: ${minutesOf(sessions)}`
  const reference = earlier.findLast(({ isNormal, isPartial }) => isNormal && !isPartial)
  if (!reference) return
  if (normalMinutes > reference.normalMinutes * 1.1) yield `full week growth: ${normalMinutes}`
  const cap = Math.max(minutesOf(reference.done) * 1.1, Math.ceil(normalMinutes / 2))
  if (asked > cap + 1e-6) yield `over cap: ${asked} of ${cap}`
  const hasEasy = sessions.some(({ isOptional, why }) => !isOptional && why.startsWith('An easy'))
  if (hasEasy && asked < minutesOf(sessions) && asked < cap - 5) yield `under cap: ${asked} of ${cap}`
  if (sessions.some(({ isOptional, template }) => isOptional && template.role === 'long'))
    yield 'optional long'
  for (const sport of state.profile.sport === 'tri' ? ['run', 'bike', 'swim'] : ['run']) {
    const ofSport = sessions.filter((each) => each.sport === sport)
    if (ofSport.length > 0 && ofSport.every(({ isOptional }) => isOptional)) yield `optional last: ${sport}`
  }
}

/** What no week of any season may hold. */
export function limitFaults(weeks): string[] {
  return weeks.flatMap((week, at) =>
    [
      ...sessionFaults(week),
      ...spacingFaults(week, weeks[at - 1]),
      ...growthFaults(week, weeks.slice(0, at)),
      ...sizeFaults(week, weeks.slice(0, at)),
    ].map((fault) => `${fault}, week ${at + 1}`),
  )
}

/** The sports whose longest session falls short of what the race demands. */
export function shortSports(weeks): string[] {
  const { km = Infinity, run, bike = 0, swim = 0 } = DEMANDS[weeks[0].state.goal.distance]
  const all = weeks.flatMap(({ sessions }) => sessions)
  return [
    ...(longestOf(all, 'run') < run && longestOf(all, 'run', 'distanceM') < km * 1000 ? ['run'] : []),
    ...(longestOf(all, 'bike') < bike ? ['bike'] : []),
    ...(longestOf(all, 'swim', 'distanceM') < swim ? ['swim'] : []),
  ]
}

function* longFaults(weeks, sport) {
  const { raceDate } = weeks[0].state.goal
  const longs = weeks.flatMap(({ sessions }) => {
    const ofSport = sessions.filter((each) => each.sport === sport && / long (run|ride|swim)/.test(each.why))
    return ofSport.find(({ durationMin }) => durationMin === longestOf(ofSport, sport)) ?? []
  })
  const top = longestOf(longs, sport)
  // Steps of five minutes are too coarse for these shares of a short session.
  if (top < 60) return
  const isInTime = ({ date }) => daysBetween(date, raceDate) >= 14 && daysBetween(date, raceDate) <= 35
  if (!longs.some((each) => each.durationMin === top && isInTime(each))) yield `longest ${sport} out of time`
  if (longs.filter(({ durationMin }) => durationMin >= top * 0.8).length < 3) yield `too few long: ${sport}`
  const shares = longs.map(({ durationMin }) => durationMin / top)
  if (shares.some((share, at) => share > 0.805 && shares[at - 1] >= 0.85 && shares[at - 2] >= 0.85))
    yield `no relief: ${sport}`
}

/** What a season with the time for its race should never show. */
export function* seasonFaults(weeks) {
  const { profile } = weeks[0].state
  for (const sport of shortSports(weeks)) yield `short: ${sport}`
  for (const sport of profile.sport === 'tri' ? ['run', 'bike'] : ['run']) yield* longFaults(weeks, sport)
  const [times, met] = [new Map(), new Set()]
  let peakPace = 0
  for (const [at, { sessions, phase, isNormal, isPartial, isDeload, normalMinutes }] of weeks.entries()) {
    const isTaper = phase === 'taper' || phase === 'race'
    for (const { templateId, template } of sessions.filter(isQuality)) {
      times.set(templateId, (times.get(templateId) ?? 0) + 1)
      if (times.get(templateId) > 2) yield `third time: ${templateId}`
      // A smaller dose of a race pace that has been rehearsed is nothing new.
      const kind = template.raceDistance ? template.sport : templateId
      if (isTaper && !met.has(kind)) yield `new in the taper: ${templateId}`
      met.add(kind)
    }
    const paceOf = (week) =>
      Math.max(0, ...week.sessions.map(({ template }) => measureTemplate(template, profile).goalPaceSec))
    const isRehearsing = (week) =>
      week &&
      week.phase !== 'base' &&
      !(week.phase === 'race' && daysBetween(week.weekStart, week.races[0].date) < 5)
    if ([weeks[at - 1], weeks[at]].every((week) => isRehearsing(week) && paceOf(week) === 0))
      yield `no goal pace: week ${at + 1}`
    if (phase === 'build') peakPace = Math.max(peakPace, paceOf(weeks[at]))
    if (
      isTaper &&
      weeks[at - 1].phase === 'peak' &&
      weeks.every((week) => week.phase !== 'peak' || paceOf(week) < peakPace)
    )
      yield 'goal pace falls'
    if (isPartial || isTaper) continue
    if (minutesOf(sessions) < normalMinutes * (isDeload ? 0.6 : 1) - 5) yield `under size: week ${at + 1}`
    if (
      profile.sport === 'tri' &&
      profile.weeklyHours >= 4 &&
      sessions.filter(({ sport }) => sport === 'swim').length < 2
    )
      yield `one swim: week ${at + 1}`
    if (isNormal && sessions.every(({ sport }) => sport !== 'strength')) yield `no strength: week ${at + 1}`
  }
}
