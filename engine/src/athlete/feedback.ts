import { templateOf } from '../library'
import { isEndurance, isTuneUp } from '../records'
import type { Activity, Analysis, OnboardedState, PlannedSession } from '../records'
import { formatMinutes } from '../units'
import { testProtocolOf } from '../workout'
import { againstTarget, finishOf } from './finish'

export type Feedback = Pick<Analysis, 'worked' | 'change'>

/** The share of the planned time within which a session counts as done as planned. */
const ON_TIME = 0.15
/** Zone 2 ends at 87% of threshold speed; the rest allows for GPS error and downhills. */
const FASTEST_EASY_SHARE = 0.9
const LEAST_TEST_EFFORT = 7

export const AFTER_A_RACE = 'Rest, eat well and keep the next days easy.'

const KINDS = {
  easy: {
    gain: 'builds endurance',
    tooHard: 'It felt too hard for an easy day. Back off next time until you could hold a conversation.',
  },
  gentle: {
    gain: 'keeps you moving without tiring you',
    tooHard: 'It felt too hard for such a gentle session. Ease right off next time.',
  },
  hard: {
    gain: 'builds speed and strength',
    tooHard: 'It felt harder than intended. Start the efforts at the easier end of their range next time.',
  },
  strength: {
    gain: 'makes you harder to injure',
    tooHard: 'It felt harder than intended. Stop each set two repetitions before your form would go.',
  },
  mobility: {
    gain: 'keeps you moving freely',
    tooHard: 'Mobility should feel gentle. Go only as far as a mild stretch, and never into pain.',
  },
}

function kindOf({ sport, zone }: PlannedSession): keyof typeof KINDS {
  if (!isEndurance(sport)) return sport
  return zone > 2 ? 'hard' : zone === 2 ? 'easy' : 'gentle'
}

export const paceOf = ({ sport, distanceM, durationSec }: Activity): number | null =>
  sport === 'run' && distanceM ? (durationSec * 1000) / distanceM : null

function onTraining({ profile }: OnboardedState, activity: Activity, session: PlannedSession): Feedback {
  const share = activity.durationSec / 60 / session.durationMin
  const kind = kindOf(session)
  const pace = paceOf(activity)
  const threshold = profile.thresholdPaceSecPerKm
  // Each zone spans two points of felt effort: zone 2 is 3 to 4 out of 10. A strength zone is only a rough guide.
  const usualEffort = kind === 'strength' ? Math.max(6, session.zone * 2) : session.zone * 2
  const overEffort = activity.rpe === null ? 0 : activity.rpe - usualEffort
  const wasTooEasy = overEffort <= -3 && kind === 'hard'
  const wasTooFast =
    session.zone <= 2 && pace !== null && threshold !== null && threshold / pace > FASTEST_EASY_SHARE
  const [wasShort, wasLong] = [share < 1 - ON_TIME, share > 1 + ON_TIME]

  let worked = 'You did the planned time.'
  if (wasShort)
    worked = `You got ${formatMinutes(activity.durationSec / 60)} in, and a shorter session still counts.`
  else if (wasLong)
    worked = `You ${isEndurance(session.sport) ? 'had the stamina for' : 'did'} the whole session and more.`
  else if (activity.rpe !== null && overEffort < 2 && !wasTooEasy && !wasTooFast)
    worked = `You did the planned time at the right effort, which ${KINDS[kind].gain}.`

  let change = 'Nothing to change. Do the next one the same way.'
  if (overEffort >= 2 && wasShort) {
    change =
      'It felt harder than it should and ended early. Start more gently next time, and check in tomorrow so the plan can ease off.'
  } else if (wasTooFast)
    change = 'That was too fast for an easy run. Slow down until you can talk in full sentences.'
  else if (overEffort >= 2) change = KINDS[kind].tooHard
  else if (wasShort)
    change = 'Do not make up the missing minutes. If time is tight, shorten the session before you start.'
  else if (wasLong && kind !== 'mobility')
    change = 'Stop nearer the planned time, so that you are fresh for the next session.'
  else if (wasTooEasy) change = 'It felt easier than intended. Aim for the harder end of the range next time.'
  return { worked, change }
}

/** A test is meant to be all out, and is over when its effort is. */
function onTest({ rpe }: Activity, { templateId }: PlannedSession): Feedback {
  return {
    worked: testProtocolOf({ id: templateId })
      ? 'You took the test. Its result, once entered, sets your zones and forecast.'
      : 'You took the test. Note the result, to compare with the next time.',
    change:
      rpe !== null && rpe < LEAST_TEST_EFFORT
        ? 'It felt easy for a test, so it may undersell you. Go closer to your limit next time.'
        : 'A test takes as much out of you as a short race. Keep the next day easy.',
  }
}

function onRace(state: OnboardedState, race: PlannedSession): Feedback {
  if (isTuneUp(race))
    return { worked: 'You raced, which is good practice for your goal.', change: AFTER_A_RACE }
  const { raceDate, targetTimeSec } = state.goal
  const finishSec = finishOf(state, race)
  const worked =
    finishSec && targetTimeSec && race.date === raceDate
      ? `You finished, ${againstTarget(finishSec, targetTimeSec)}.`
      : 'You raced. This is what the training was for.'
  return { worked, change: AFTER_A_RACE }
}

/** Planned against done. */
export function onSession(state: OnboardedState, activity: Activity, session: PlannedSession): Feedback {
  if (session.isRace) return onRace(state, session)
  return templateOf(session)?.role === 'test'
    ? onTest(activity, session)
    : onTraining(state, activity, session)
}
