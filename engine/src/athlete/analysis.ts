import type { Activity, ActivitySport, Analysis, OnboardedState, PlannedSession } from '../records'
import { formatDistance, formatMinutes, formatPace } from '../units'

export const ACTIVITY_NAMES: Record<ActivitySport, string> = {
  run: 'Run',
  bike: 'Ride',
  swim: 'Swim',
  strength: 'Strength',
  mobility: 'Mobility',
  other: 'Other activity',
}

type Feedback = Pick<Analysis, 'worked' | 'change'>

/** The share of the planned time within which a session counts as done as planned. */
const ON_TIME = 0.15
/** Zone 2 ends at 87% of threshold speed; the rest allows for GPS error and downhills. */
const FASTEST_EASY_SHARE = 0.9

const paceOf = ({ sport, distanceM, durationSec }: Activity): number | null =>
  sport === 'run' && distanceM ? (durationSec * 1000) / distanceM : null

function summary(
  { profile }: OnboardedState,
  activity: Activity,
  session: PlannedSession | undefined,
): string {
  const { distanceM, avgHr, rpe, sport } = activity
  const pace = paceOf(activity)
  const facts = [
    formatMinutes(activity.durationSec / 60) +
      (session ? ` of ${formatMinutes(session.durationMin)} planned` : ''),
    distanceM && (sport === 'swim' ? `${Math.round(distanceM)} m` : formatDistance(distanceM, profile.units)),
    pace && formatPace(pace, profile.units),
    avgHr && `average heart rate ${avgHr}`,
    rpe && `effort ${rpe} out of 10`,
  ]
  return `${session?.name ?? ACTIVITY_NAMES[sport]}. ${facts.filter(Boolean).join(', ')}.`
}

function unplanned(state: OnboardedState, { date, sport }: Activity): Feedback {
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

function planned({ profile }: OnboardedState, activity: Activity, session: PlannedSession): Feedback {
  const share = activity.durationSec / 60 / session.durationMin
  const isEasy = session.zone <= 2
  const pace = paceOf(activity)
  const threshold = profile.thresholdPaceSecPerKm
  // Each zone spans two points of felt effort: zone 2 is 3 to 4 out of 10.
  const overEffort = activity.rpe === null ? 0 : activity.rpe - session.zone * 2
  const wasTooFast = isEasy && pace !== null && threshold !== null && threshold / pace > FASTEST_EASY_SHARE
  const [wasShort, wasLong] = [share < 1 - ON_TIME, share > 1 + ON_TIME]

  let worked = 'You did the planned time.'
  if (wasShort)
    worked = `You got ${formatMinutes(activity.durationSec / 60)} in, and a shorter session still counts.`
  else if (wasLong) worked = 'You had the stamina for the whole session and more.'
  else if (activity.rpe !== null && Math.abs(overEffort + 0.5) < 2 && !wasTooFast) {
    worked = `You did the planned time at the right effort, ${isEasy ? 'which builds endurance' : 'which builds speed and strength'}.`
  }

  let change = 'Nothing to change. Do the next one the same way.'
  if (overEffort >= 2 && wasShort) {
    change =
      'It felt harder than it should and ended early. Start slower next time, and check in tomorrow so the plan can ease off.'
  } else if (wasTooFast)
    change = 'That was too fast for an easy run. Slow down until you can talk in full sentences.'
  else if (overEffort >= 2) {
    change = isEasy
      ? 'It felt too hard for an easy day. Back off next time until you could hold a conversation.'
      : 'It felt harder than intended. Start the efforts at the easier end of their range next time.'
  } else if (wasShort)
    change = 'Do not make up the missing minutes. If time is tight, shorten the session before you start.'
  else if (wasLong) change = 'Stop nearer the planned time, so that you are fresh for the next session.'
  else if (overEffort <= -3 && !isEasy) {
    change = 'It felt easier than intended. Aim for the harder end of the range next time.'
  }
  return { worked, change }
}

function feedback(state: OnboardedState, activity: Activity, session: PlannedSession | undefined): Feedback {
  if (activity.isFlagged) {
    return {
      worked:
        'It is saved, but its speed or length is not possible, so it is left out of your forecast and training.',
      change: 'Check the sport and distance on your watch, then delete this and add it again.',
    }
  }
  if (session?.isRace) {
    return {
      worked: 'You raced. This is what the training was for.',
      change: 'Rest, eat well and keep the next days easy.',
    }
  }
  return session ? planned(state, activity, session) : unplanned(state, activity)
}

/** What worked and what to change. The state already holds the activity and its matched session, done. */
export function analyse(state: OnboardedState, activity: Activity): Analysis {
  const session = state.sessions.find(({ id }) => id === activity.matchedSessionId)
  const text = summary(state, activity, session)
  return { activityId: activity.id, date: activity.date, text, ...feedback(state, activity, session) }
}
