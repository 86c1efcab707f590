import { THRESHOLD_FIELDS } from '../library'
import {
  effortsThatCount,
  forecastFor,
  hourAt,
  improvedBy,
  isFaster,
  legSeconds,
  lossOver,
  newestResult,
  runFitness,
  runSeconds,
  RUN_METRES,
  trendSince,
} from '../race'
import { isTriathlon } from '../records'
import type { Day, EnduranceSport, OnboardedState, Performance } from '../records'
import type { BuildUp } from './buildUp'
import { raceVolume, volumeOn, weeklyKm } from './volume'

/** A leg's time on race day, going by what the athlete showed on one day, before any training since. */
export interface Mark {
  date: Day
  sec: number
}

/** Besides the result's, the trends of this many of the fastest efforts are followed. */
const TRENDS_FOLLOWED = 3

/** A sport's thresholds since it last got worse or became known, each with the week in which it was set. */
export function thresholdsSet(
  { logbook }: OnboardedState,
  sport: EnduranceSport,
): { date: Day; value: number | null }[] {
  let steps: { date: Day; value: number | null }[] = []
  for (const { weekStart, thresholds } of logbook.weeks) {
    if (!thresholds) continue
    const [value, before] = [thresholds[sport] ?? null, steps.at(-1)?.value]
    if (value === before) continue
    const isBetter = value && before && value > before === (sport === 'bike')
    steps = [...(isBetter ? steps : []), { date: weekStart, value }]
  }
  return steps
}

/** What real runners add to the formula between an effort of `metres` on a day and the goal race, as a multiple. */
export function runnersFactor(buildUp: BuildUp): (metres: number, day: Day) => number {
  const { state } = buildUp
  const { distance } = state.goal
  if (isTriathlon(distance)) return () => 1
  const atRace = lossOver(RUN_METRES[distance], weeklyKm(state, raceVolume(buildUp)))
  // Whoever ran a distance then ran at least that much a week, whatever they do now.
  return (metres, day) =>
    Math.exp(atRace - lossOver(metres, Math.max(metres / 1000, weeklyKm(state, volumeOn(buildUp, day)))))
}

/** The newest result, every run that has beaten it, and each new height of the trend. */
function runMarks(buildUp: BuildUp): Mark[] {
  const { state, startedOn } = buildUp
  const factorFor = runnersFactor(buildUp)
  const secondsOf = (run: Performance): number => runSeconds(state, state.goal.distance, run)
  const markOf = (run: Performance, date: Day): Mark => ({
    date,
    sec: secondsOf(run) * factorFor(run.distanceM, date),
  })
  const [result, efforts, { basis, from }] = [
    newestResult(state.efforts),
    effortsThatCount(state.efforts),
    runFitness(state),
  ]
  const typed = result ? [] : thresholdsSet(state, 'run')
  const marks = [
    ...efforts.map((effort) => markOf(effort, effort.date)),
    ...typed.flatMap(({ date, value }) => (value === null ? [] : markOf(hourAt(value), date))),
  ]
  const fastest = [...efforts].sort((a, b) => (isFaster(a, b) ? -1 : 1)).slice(0, TRENDS_FOLLOWED)
  for (const effort of new Set([result, basis, ...fastest])) {
    if (!effort) continue
    const factor = factorFor(effort.distanceM, effort.date)
    let highest = 0
    for (const { date, gain } of trendSince(state.logbook, 'run', effort.date))
      if (gain > highest) marks.push({ date, sec: secondsOf(improvedBy(effort, (highest = gain))) * factor })
  }
  return marks.length > 0 ? marks : [markOf(from, startedOn)]
}

/** Everything that has shown the athlete's fitness in a sport since its last result. */
export function marksOf(buildUp: BuildUp, sport: EnduranceSport): Mark[] {
  if (sport === 'run') return runMarks(buildUp)
  const { state } = buildUp
  return thresholdsSet(state, sport).map(({ date, value }) => {
    const then = { ...state, profile: { ...state.profile, [THRESHOLD_FIELDS[sport]]: value } }
    return { date, sec: legSeconds(forecastFor(then, state.goal.distance).legs ?? [], sport) }
  })
}
