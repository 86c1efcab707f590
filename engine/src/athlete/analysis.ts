import { formatDay } from '../calendar'
import { formatLegPace } from '../race'
import { activitiesOf } from '../records'
import type { Activity, ActivitySport, Analysis, OnboardedState, PlannedSession, Profile } from '../records'
import { formatDistance, formatMinutes, formatPace, formatTime, poolUnitMetres, poolUnitName } from '../units'
import { AFTER_A_RACE, onSession, paceOf } from './feedback'
import type { Feedback } from './feedback'
import { effortsDone, lapsFeedback, lapsText, verdictOf } from './laps'
import type { LapsVerdict } from './laps'
import { finishOf } from './finish'
import { wholeOf } from './parts'
import { isRaceLeg } from './triathlon'

export const ACTIVITY_NAMES: Record<ActivitySport, string> = {
  run: 'Run',
  bike: 'Ride',
  swim: 'Swim',
  strength: 'Strength',
  mobility: 'Mobility',
  other: 'Other activity',
}

/** A swim is in the pool's unit. Null where no distance was recorded. */
export function formatActivityDistance(
  { sport, distanceM }: Activity,
  { units, pool }: Pick<Profile, 'units' | 'pool'>,
): string | null {
  if (!distanceM) return null
  if (sport !== 'swim') return formatDistance(distanceM, units)
  return `${Math.round(distanceM / poolUnitMetres(pool))} ${poolUnitName(pool)}`
}

function summary(state: OnboardedState, activity: Activity, session: PlannedSession | undefined): string {
  const { profile } = state
  const { distanceM, durationSec, avgHr, rpe, sport } = activity
  const pace = paceOf(activity)
  const facts = [
    session?.isRace
      ? formatTime(activity.durationSec)
      : formatMinutes(activity.durationSec / 60) +
        (session ? ` of ${formatMinutes(session.durationMin)} planned` : ''),
    formatActivityDistance(activity, profile),
    sport === 'bike' && distanceM && formatLegPace(sport, (durationSec * 1000) / distanceM, profile),
    pace && formatPace(pace, profile.units),
    avgHr && `average heart rate ${avgHr}`,
    rpe && `effort ${rpe} out of 10`,
  ]
  const isLastLeg = session?.isRace && isRaceLeg(state, activity)
  const whole = isLastLeg && finishOf(state, session)
  const lead = `${whole ? `${formatTime(whole)} from start to finish. ` : ''}${isLastLeg ? 'The run: ' : ''}`
  return `${session?.name ?? ACTIVITY_NAMES[sport]}. ${lead}${facts.filter(Boolean).join(', ')}.`
}

function unplanned(state: OnboardedState, activity: Activity): Feedback {
  const { date, sport } = activity
  if (sport !== 'run' && isRaceLeg(state, activity))
    return { worked: 'This was a leg of your race.', change: AFTER_A_RACE }
  if (date < (state.progress.startedOn ?? date)) {
    return { worked: 'This shows what you were doing before your plan began.', change: 'Nothing to change.' }
  }
  if (state.episodes.some(({ start, end }) => start <= date && (end === null || date < end))) {
    return {
      worked: 'You recorded it, so your history is complete.',
      change:
        'Your plan was paused that day. Rest until you are well, then start the return on the Health screen.',
    }
  }
  if (activity.isSportUnknown) {
    return {
      worked: 'It is saved, but its file does not say which sport it was.',
      change: 'Choose the sport, so that it can finish a session and count towards your forecast.',
    }
  }
  if (sport === 'other') {
    return {
      worked: 'Moving in other ways adds to your fitness.',
      change: 'If it left you tired, say so in your next check-in and that day will be lighter.',
    }
  }
  return {
    worked: 'You found time to train, and these minutes count towards your week.',
    change: 'It was not in your plan, so keep the next day easy if your legs feel it.',
  }
}

function lapsVerdict(state: OnboardedState, session: PlannedSession | undefined): LapsVerdict | undefined {
  const efforts = session && effortsDone(state, session)
  return efforts ? verdictOf(efforts, session.sport) : undefined
}

function feedback(state: OnboardedState, activity: Activity, session: PlannedSession | undefined): Feedback {
  if (activity.isFlagged) {
    return {
      worked:
        'It is saved, but its speed or length is not possible, so it is left out of your forecast and training.',
      change: 'Correct its sport, time or distance.',
    }
  }
  if (!session) return unplanned(state, activity)
  const verdict = lapsVerdict(state, session)
  return { ...onSession(state, activity, session), ...(verdict && lapsFeedback(verdict)) }
}

/** The session that an activity finished, and the workout that it is a part of. */
function workoutOf(state: OnboardedState, activity: Activity) {
  const session = state.sessions.find(({ id }) => id === activity.matchedSessionId)
  const parts =
    session && !activity.isFlagged
      ? activitiesOf(state, session).filter(({ isFlagged }) => !isFlagged)
      : [activity]
  return { session, whole: wholeOf(parts), partCount: parts.length }
}

function factsOf(state: OnboardedState, activity: Activity): string {
  const { session, whole, partCount } = workoutOf(state, activity)
  const { forecastMove: move, isLeftOut } = activity
  const verdict = lapsVerdict(state, session)
  const sentences = [
    summary(state, whole, session),
    session && verdict && lapsText(verdict, session.sport, state.profile),
    partCount > 1 && `It was recorded in ${partCount} parts.`,
    session &&
      !session.isRace &&
      session.date !== whole.date &&
      `It was planned for ${formatDay(session.date)}.`,
    move && `It moved your forecast from ${formatTime(move.fromSec)} to ${formatTime(move.toSec)}.`,
    isLeftOut && 'It is left out of your forecast.',
  ]
  return sentences.filter(Boolean).join(' ')
}

/** What worked and what to change. The state already holds the activity and its matched session, done. */
export function analyse(state: OnboardedState, activity: Activity): Analysis {
  const { session, whole } = workoutOf(state, activity)
  const text = factsOf(state, activity)
  const analysis = { activityId: activity.id, date: activity.date, text, ...feedback(state, whole, session) }
  const isHeld = lapsVerdict(state, session)?.isHeld
  return isHeld === undefined ? analysis : { ...analysis, isHeld }
}

/** The analyses with their facts in the athlete's present units. What was made of them stands, and names no unit. */
export function rewordedAnalyses(state: OnboardedState): Analysis[] {
  return state.analyses.map((analysis) => {
    const activity = state.activities.find(({ id }) => id === analysis.activityId)
    return activity ? { ...analysis, text: factsOf(state, activity) } : analysis
  })
}
