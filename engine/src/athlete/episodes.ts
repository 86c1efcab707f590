import { addDays, mondayOf, windowStart } from '../calendar'
import { isSame, SHORTEST_TRAINING_DAY_MIN } from '../records'
import type { AthleteState, Day, HealthEpisode, OnboardedState } from '../records'
import { checkinOn } from './readiness'
import { redFlagsIn } from './symptoms'

export const STAGE_PERCENTS = [30, 50, 70, 90] as const
export const STAGE_DAYS = 2
const SHORTEST_RETURN_DAY_MIN = 5

const later = (a: Day, b: Day): Day => (a > b ? a : b)

/** A finished return stays finished, even if a later release reads its words as a red flag. */
export function needsClearance({ clearedOn, recoveredOn, symptoms }: HealthEpisode): boolean {
  return clearedOn === null && recoveredOn === null && redFlagsIn(symptoms).length > 0
}

/** The first day of stage 1. Null while the plan is paused, which a red flag prolongs until a doctor's clearance. */
export function returnStart(episode: HealthEpisode): Day | null {
  if (episode.end === null || needsClearance(episode)) return null
  return later(episode.end, episode.clearedOn ?? episode.end)
}

/** A normal week's minutes, shared among the available days; one day of seven is rest. */
export function normalDayMinutes({ profile, weeks }: OnboardedState, today: Day): number {
  const monday = mondayOf(today)
  const weekly =
    weeks.find(({ weekStart }) => weekStart === monday)?.normalMinutes || profile.weeklyHours * 60
  const days = Object.values(profile.availability).filter((minutes) => minutes >= SHORTEST_TRAINING_DAY_MIN)
  return Math.round(weekly / Math.min(6, days.length))
}

/** The exact minutes of a day in each of the four stages, where the weekday has that much time. */
export function stageMinutes(normalDayMin: number, availableMinutes: number | null): number[] {
  return STAGE_PERCENTS.map((percent) =>
    Math.min(
      availableMinutes ?? Infinity,
      Math.max(SHORTEST_RETURN_DAY_MIN, Math.floor((normalDayMin * percent) / 100)),
    ),
  )
}

/** That morning's check-in decides, or else the one of the day before. */
function feelsWell(state: AthleteState, day: Day): boolean {
  const feeling = (checkinOn(state, day) ?? checkinOn(state, addDays(day, -1)))?.feeling
  return feeling === 'great' || feeling === 'ok'
}

/** The first day of each stage reached by today. A fifth entry is the first day of normal training. */
function reachedStarts(state: AthleteState, episode: HealthEpisode, today: Day): Day[] {
  const first = returnStart(episode)
  if (first === null || first > today) return []
  const oldest = windowStart(today)
  const known =
    episode.stageStarts[0] === first ? [...episode.stageStarts, episode.recoveredOn ?? []].flat() : []
  const starts = [first, ...known.slice(1).filter((day) => day <= oldest)]
  let day = later(addDays(starts.at(-1) ?? first, STAGE_DAYS), oldest)
  while (day <= today && starts.length <= STAGE_PERCENTS.length) {
    const advances = feelsWell(state, day)
    if (advances) starts.push(day)
    day = addDays(day, advances ? STAGE_DAYS : 1)
  }
  return starts
}

/** Brings each episode's stage in line with the check-ins. */
export function withReturnStages(state: OnboardedState, today: Day): OnboardedState {
  const episodes = state.episodes.map((episode) => {
    const starts = reachedStarts(state, episode, today)
    const stageStarts = starts.slice(0, STAGE_PERCENTS.length)
    const recoveredOn = starts[STAGE_PERCENTS.length] ?? null
    const next = { ...episode, stageStarts, returnStep: stageStarts.length, recoveredOn }
    return isSame(next, episode) ? episode : next
  })
  return episodes.every((episode, index) => episode === state.episodes[index])
    ? state
    : { ...state, episodes }
}

/**
 * The first day of each stage and of normal training: as reached, then as expected if every check-in goes well.
 * An expected stage never starts before tomorrow, so it slips by a day for each day without a good check-in.
 */
export function returnSchedule(episode: HealthEpisode, today: Day): Day[] {
  const starts = [...episode.stageStarts, episode.recoveredOn ?? []].flat()
  while (starts.length > 0 && starts.length <= STAGE_PERCENTS.length) {
    starts.push(later(addDays(starts.at(-1) ?? today, STAGE_DAYS), addDays(today, 1)))
  }
  return starts
}

/** The episode that governs today: one that awaits a doctor, one that pauses the plan, or else the latest return under way. */
export function currentEpisode({ episodes }: AthleteState): HealthEpisode | undefined {
  const active = episodes.filter(({ recoveredOn }) => recoveredOn === null)
  return (
    active.find(needsClearance) ??
    active.find(({ end }) => end === null) ??
    active.find(({ returnStep }) => returnStep === 0) ??
    active.at(-1)
  )
}
