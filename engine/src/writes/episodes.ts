import { needsClearance, normalDayMinutes, redFlagsIn } from '../athlete'
import type { RedFlag } from '../athlete'
import { addDays, formatDay } from '../calendar'
import { applyReductions, replan } from '../planning'
import { dropRecords, putRecords, Refusal } from '../records'
import type { AthleteState, Day, HealthEpisode, OnboardedState } from '../records'
import { ifLatest, isSuperseded, requireOnboarded, stamp } from './context'
import type { Handler, WriteContext } from './context'
import { stampKey } from './stamps'

const OLDEST_START_DAYS = 366
const MOST_SYMPTOMS = 60

function findEpisode(state: AthleteState, episodeId: string): HealthEpisode {
  const episode = state.episodes.find(({ id }) => id === episodeId)
  if (!episode) throw new Refusal('That sickness or injury is no longer on record.', 'missing')
  return episode
}

/** The planner reads stages and paused sessions, so they are derived before it runs. */
function replanned(state: OnboardedState, today: Day): OnboardedState {
  return replan(applyReductions(state, today), today)
}

/**
 * The pause that a report belongs to: the open one, one that awaits a doctor's clearance, or one that the athlete
 * ended only after making the report.
 */
function episodeJoined(state: AthleteState, context: WriteContext): HealthEpisode | undefined {
  return (
    state.episodes.find(({ end }) => end === null) ??
    state.episodes.find(needsClearance) ??
    state.episodes.find(({ id }) => isSuperseded(state, stampKey('episode', 'return', id), context))
  )
}

/** A clearance covers a red flag only if it was confirmed later, and with that flag on the episode. */
function isCovered(
  state: AthleteState,
  episode: HealthEpisode,
  flag: RedFlag,
  context: WriteContext,
): boolean {
  return (
    isSuperseded(state, stampKey('episode', 'clearance', episode.id), context) &&
    redFlagsIn(episode.symptoms).includes(flag)
  )
}

const BEFORE_RETURN = { clearedOn: null, returnStep: 0, stageStarts: [], recoveredOn: null }

/** Reporting again while the plan is paused adds to that episode, so that a new red flag is never lost. */
export const episodeStarted: Handler<'episodeStarted'> = (unchecked, payload, context) => {
  const state = requireOnboarded(unchecked)
  const start = payload.start ?? context.day
  if (start > context.day)
    throw new Refusal('A sickness or injury cannot start in the future.', 'invalid', 'start')
  if (start < addDays(context.day, -OLDEST_START_DAYS)) {
    throw new Refusal('That start date is over a year ago. Choose a later day.', 'invalid', 'start')
  }
  const joined = episodeJoined(state, context)
  const reported = [payload.symptoms ?? []].flat().filter(Boolean)
  const symptoms = [...new Set([...(joined?.symptoms ?? []), ...reported])]
  if (symptoms.length > MOST_SYMPTOMS) {
    throw new Refusal(`An episode can list ${MOST_SYMPTOMS} symptoms at most.`, 'invalid', 'symptoms')
  }
  const { kind } = payload
  if (!joined) {
    const unended = { end: null, normalDayMin: null, availableMinutes: null, ...BEFORE_RETURN }
    const episode = { id: context.writeId, userId: state.user.id, kind, start, symptoms, ...unended }
    return replanned(putRecords(state, 'episodes', episode), context.today)
  }
  const hasNewFlag = redFlagsIn(reported).some((flag) => !isCovered(state, joined, flag, context))
  const hasEndedSince = isSuperseded(state, stampKey('episode', 'return', joined.id), context)
  let next = putRecords(state, 'episodes', {
    ...joined,
    ...(!hasEndedSince && { end: null }),
    ...(hasNewFlag && BEFORE_RETURN),
    kind,
    start: joined.start < start ? joined.start : start,
    symptoms,
  })
  // An end or a clearance from before this report says nothing about it.
  next = stamp(next, stampKey('episode', 'end', joined.id), context)
  if (hasNewFlag) next = stamp(next, stampKey('episode', 'clearance', joined.id), context)
  return replanned(next, context.today)
}

/** Also changes the available minutes of a return that is under way. */
export const episodeEnded: Handler<'episodeEnded'> = (unchecked, payload, context) => {
  const episode = findEpisode(unchecked, payload.episodeId)
  if (episode.recoveredOn !== null)
    throw new Refusal('You have already finished this return to training.', 'conflict')
  const end = payload.end ?? episode.end ?? context.day
  if (end < episode.start) {
    throw new Refusal(`It cannot end before it started, on ${formatDay(episode.start)}.`, 'invalid', 'end')
  }
  if (end > context.today)
    throw new Refusal('It cannot end in the future. End it once you feel well.', 'invalid', 'end')
  return ifLatest(requireOnboarded(unchecked), stampKey('episode', 'end', episode.id), context, (state) => {
    const availableMinutes =
      payload.availableMinutes === undefined ? episode.availableMinutes : payload.availableMinutes
    const normalDayMin = episode.normalDayMin ?? normalDayMinutes(state, context.today)
    // The stamp of the end moves with each change of minutes, and this one does not.
    const begun =
      episode.end === null ? stamp(state, stampKey('episode', 'return', episode.id), context) : state
    return replanned(
      putRecords(begun, 'episodes', { ...episode, end, availableMinutes, normalDayMin }),
      context.today,
    )
  })
}

export const episodeCleared: Handler<'episodeCleared'> = (unchecked, { episodeId }, context) => {
  const state = requireOnboarded(unchecked)
  const episode = findEpisode(state, episodeId)
  if (!needsClearance(episode)) return state
  return ifLatest(state, stampKey('episode', 'clearance', episodeId), context, (old) =>
    replanned(putRecords(old, 'episodes', { ...episode, clearedOn: context.day }), context.today),
  )
}

/** For an episode that was entered by mistake: the plan is as if it had never been. */
export const episodeRemoved: Handler<'episodeRemoved'> = (unchecked, { episodeId }, context) => {
  const episode = findEpisode(unchecked, episodeId)
  return ifLatest(requireOnboarded(unchecked), stampKey('episode', 'end', episodeId), context, (state) =>
    replanned(
      dropRecords(state, 'episodes', (other) => other === episode),
      context.today,
    ),
  )
}
