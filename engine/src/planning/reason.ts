import { formatDate, mondayOf } from '../calendar'
import { isOffered } from '../records'
import type { Day, OnboardedState, PlannedSession, PlanWeek, Reduction } from '../records'
import { formatMinutes, listOf } from '../units'
import { inWeek } from './amounts'
import { RESTARTS, restDayOf } from './season'
import type { SeasonWeek } from './season'

const NOTABLE_SHORTFALL = 0.93
const REST_IS_OPTIONAL = ' and the rest is optional'

/** Why less is asked than is offered. The draft refers to a week that is still under way. */
function capClause({ reference, capMinutes, normalMinutes }: SeasonWeek, today: Day): string {
  const { weekStart = today, trainedMin = 0, creditMin = 0 } = reference ?? {}
  const verb = weekStart >= mondayOf(today) ? 'are on course for' : 'trained'
  const trained = trainedMin < 1 ? 'recorded no training' : `${verb} ${formatMinutes(trainedMin)}`
  const credit = creditMin < 1 ? '' : ` and were let off ${formatMinutes(creditMin)}`
  const asks =
    capMinutes === Math.ceil(normalMinutes / 2)
      ? `half of your present ${formatMinutes(normalMinutes)}`
      : 'at most 10% more than that'
  return `${trained}${credit} in the week of ${formatDate(weekStart)}, so the plan asks for ${asks}${REST_IS_OPTIONAL}`
}

function sizeClause(
  { profile }: OnboardedState,
  { phase, share, normalMinutes, heldBy, restartShare }: SeasonWeek,
): string {
  const [size, hours] = [formatMinutes(normalMinutes), `${profile.weeklyHours} hours`]
  const percent = `${Math.round(share * 100)}% of ${heldBy === 'hours' ? 'a normal week' : `your present ${size} a week`}`
  const restart = RESTARTS.find((each) => each.share === restartShare)
  if (phase === 'recovery' && share === 0)
    return 'Your race is behind you: set a new goal or start off-season'
  if (phase === 'recovery') return 'Rest first, then only gentle sessions while you recover from your race'
  if (phase === 'race') return 'Race week holds only short sessions'
  if (phase === 'taper') return `The taper cuts this week to ${percent}, so that you start fresh`
  if (share < 1)
    return phase === 'offseason' ? `The easy week of this wave, at ${percent}` : `A deload at ${percent}`
  if (restart)
    return `After ${restart.words} or more with no training recorded, the plan restarts with an easy ${size}`
  if (heldBy === 'start')
    return `The plan starts at ${size}, from what you train now, and grows towards your ${hours}`
  if (heldBy === 'growth') return `${size} is 10% more than your last full week, on the way to your ${hours}`
  if (heldBy === 'hours') return `A full week at your ${hours}`
  if (heldBy === 'done')
    return `Your last weeks were smaller, so the plan offers ${size} and grows again from there`
  return `Your available days${restDayOf(profile) === undefined ? '' : ', with one kept for rest,'} hold ${size} of the ${hours} you asked for`
}

/** One true sentence on why a week has its size. `offered` and `asked` are its minutes with and without the optional. */
export function reasonOf(
  state: OnboardedState,
  row: SeasonWeek,
  today: Day,
  offered: number,
  asked: number,
): string {
  const size = sizeClause(state, row)
  if (asked < offered)
    return `${row.share < 1 || row.restartShare < 1 ? `${size}; you` : 'You'} ${capClause(row, today)}.`
  if (row.phase === 'race' || row.phase === 'recovery') return `${size}.`
  if (offered >= row.normalMinutes * row.share * NOTABLE_SHORTFALL)
    return `${size}${(state.progress.startedOn ?? '') > row.weekStart ? ', counted over your first seven days' : ''}.`
  return row.days.some((day) => !day.allowsLong)
    ? 'The days around your race are kept short and easy.'
    : `Your available days safely hold ${formatMinutes(offered)}; more days would fit more of your hours.`
}

const CHANGED_BY: Record<Reduction['cause'], string> = {
  episode: 'the pause',
  return: 'your return to training',
  afterReturn: 'your return to training',
  travel: 'travel',
  dayOff: 'time off',
  exhausted: 'low readiness',
  readiness: 'low readiness',
  cycle: 'your cycle',
}

/** Why the week has the size that it shows: as it was planned, and what has changed it since. */
export function weekReason(state: Pick<OnboardedState, 'sessions'>, week: PlanWeek): string {
  const sessions = inWeek(state.sessions, week.weekStart)
  if (sessions.length > 0 && sessions.every(({ status }) => status === 'paused'))
    return 'Your plan is paused until your return to training begins.'
  const causeOf = ({ isRace, reduction, origin, swappedFrom }: PlannedSession): string[] =>
    isRace
      ? []
      : reduction
        ? [CHANGED_BY[reduction.cause]]
        : origin === 'athlete' || swappedFrom
          ? ['your own changes']
          : []
  const causes = listOf([...new Set(sessions.flatMap(causeOf))])
  const hasOptional = sessions.some((each) => each.isOptional && isOffered(each))
  const reason = hasOptional ? week.reason : week.reason.replace(REST_IS_OPTIONAL, '')
  return causes ? `${reason} Adjusted since for ${causes}.` : reason
}
