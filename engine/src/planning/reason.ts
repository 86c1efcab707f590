import { formatDate, mondayOf } from '../calendar'
import type { Day, OnboardedState, PlannedSession, PlanWeek, Reduction, WeekLog } from '../records'
import { formatMinutes } from '../units'
import { inWeek } from './amounts'
import type { SeasonWeek } from './season'
import { restDayOf } from './season/days'
import { RESTARTS } from './season/size'

const NOTABLE_SHORTFALL = 0.93

/** "You trained 2 h in the week of 1 Mar". The draft refers to a week that is still under way. */
function trainedIn({ weekStart, trainedMin, creditMin }: WeekLog, today: Day): string {
  const week = `in the week of ${formatDate(weekStart)}`
  const trained = Math.round(trainedMin)
  if (trained === 0) return `You recorded no training ${week}`
  const verb = weekStart >= mondayOf(today) ? 'are on course for' : 'trained'
  const credit =
    creditMin >= 1 ? `, and the ${formatMinutes(Math.round(creditMin))} that you were let off counts too` : ''
  return `You ${verb} ${formatMinutes(trained)} ${week}${credit}`
}

/** Why less is asked than is offered. */
function capClause({ reference, capMinutes, normalMinutes }: SeasonWeek, today: Day): string {
  const asks = capMinutes === Math.ceil(normalMinutes / 2) ? 'half of a full week' : '10% more than that'
  return `${reference ? trainedIn(reference, today) : 'You are only starting'}, so the plan asks for ${asks} at most and the rest is optional.`
}

function shareReason({ phase, share, normalMinutes, heldBy }: SeasonWeek): string {
  const whole = heldBy === 'hours' ? 'a normal week' : `your present ${formatMinutes(normalMinutes)} a week`
  const percent = `${Math.round(share * 100)}% of ${whole}`
  if (share === 0 && phase === 'recovery')
    return 'Your race is behind you: set a new goal or start off-season.'
  if (phase === 'recovery') return 'Rest first, then only gentle sessions while you recover from your race.'
  if (phase === 'race') return 'Race week holds only short sessions, so that you start fresh.'
  if (phase === 'taper') return `The taper cuts this week to ${percent}, so that you start fresh.`
  if (phase === 'offseason') return `The easy week of this wave, at ${percent}.`
  return `A deload at ${percent}, to let the last weeks’ training sink in.`
}

function fullReason({ profile }: OnboardedState, row: SeasonWeek): string {
  const hours = `${profile.weeklyHours} hours`
  const size = formatMinutes(row.normalMinutes)
  const restart = RESTARTS.find(({ share }) => share === row.restartShare)
  if (restart)
    return `After ${restart.words} or more with no training recorded, the plan restarts with an easy week of ${size}.`
  const isEveryDay = restDayOf(profile) !== undefined
  return {
    hours: `A full week at your ${hours}.`,
    days: `Your available days${isEveryDay ? ', with one kept for rest,' : ''} hold ${size} of the ${hours} you asked for.`,
    start: `The plan starts at ${size}, close to what you train now, and grows towards your ${hours}.`,
    growth: `${size} is 10% more than your last full week, on the way to your ${hours}.`,
    done: `${size} is as much as your last weeks of training support; do it all, and it grows towards your ${hours}.`,
    floor: `Your last weeks were small, so the plan offers ${size} and grows again from there.`,
    restart: '',
  }[row.heldBy]
}

/** One true sentence on why a week has its size. `offered` and `asked` are its minutes with and without the optional. */
export function reasonOf(
  state: OnboardedState,
  row: SeasonWeek,
  today: Day,
  offered: number,
  asked: number,
): string {
  const reason = row.share < 1 ? shareReason(row) : fullReason(state, row)
  if (asked < offered) {
    const clause = capClause(row, today)
    return row.share < 1 || row.restartShare < 1
      ? `${reason.slice(0, -1)}; ${clause[0]?.toLowerCase()}${clause.slice(1)}`
      : clause
  }
  const isShort = offered < row.normalMinutes * row.share * NOTABLE_SHORTFALL
  if (row.phase === 'race' || row.phase === 'recovery') return reason
  if (isShort && row.days.some((day) => !day.allowsLong))
    return 'The days around your race are kept short and easy.'
  if (isShort)
    return `Your available days safely hold ${formatMinutes(offered)}; more days would fit more of your hours.`
  const { startedOn } = state.progress
  return startedOn !== null && startedOn > row.weekStart && row.share === 1
    ? `${reason.slice(0, -1)}, counted over your first seven days.`
    : reason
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

function changesIn(sessions: PlannedSession[], weekStart: Day): Set<string> {
  const causes = sessions.flatMap(({ reduction, isRace }) =>
    reduction && !isRace ? CHANGED_BY[reduction.cause] : [],
  )
  const isOwn = ({ origin, isRace, swappedFrom, movedFrom, date }: PlannedSession): boolean =>
    (origin === 'athlete' && !isRace) || swappedFrom !== null || mondayOf(movedFrom ?? date) !== weekStart
  return new Set([...causes, ...(sessions.some(isOwn) ? ['your own changes'] : [])])
}

/** Why the week has the size that it shows: as it was planned, and what has changed it since. */
export function weekReason(state: Pick<OnboardedState, 'sessions'>, week: PlanWeek): string {
  const sessions = inWeek(state.sessions, week.weekStart)
  if (sessions.length > 0 && sessions.every(({ status }) => status === 'paused'))
    return 'Your plan is paused until your return to training begins.'
  const causes = changesIn(sessions, week.weekStart)
  if (causes.size === 0) return week.reason
  return `${week.reason} Adjusted since for ${[...causes].join(', ').replace(/, (?!.*, )/, ' and ')}.`
}
