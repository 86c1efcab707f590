import { addDays, mondayOf, weekdayIndex, windowStart } from '../calendar'
import type { SeasonWeek } from '../planning'
import { easySpeed } from '../planning'
import { isEndurance, isSame, totalMinutes } from '../records'
import type { Activity, Day, LogWeek, OnboardedState, PlannedSession, PlanWeek, WeekAsked } from '../records'
import { sharesOf } from './asked'
import { sampleOf } from './samples'
import { worthOf } from './volume'

const WEEKS_KEPT = 52
const MOST_SAMPLES_A_WEEK = 20

type Recorded = Pick<LogWeek, 'minutes' | 'runM' | 'days' | 'samples'>
const NOTHING_RECORDED: Recorded = { minutes: 0, runM: 0, days: {}, samples: [] }
/** A week that passed while the app and the server were both away, so that it was never planned. */
const UNPLANNED: WeekAsked = { due: 1, missed: 1, excused: 0, worthMin: 0, isLight: false }

function byWeek<Item extends { date: Day }>(items: Item[]): Map<Day, Item[]> {
  const weeks = new Map<Day, Item[]>()
  for (const item of items) {
    const monday = mondayOf(item.date)
    if (!weeks.get(monday)?.push(item)) weeks.set(monday, [item])
  }
  return weeks
}

function recordedIn(
  state: OnboardedState,
  activities: Activity[],
  sessions: Map<string | null, PlannedSession>,
): Recorded {
  const week: Recorded = { minutes: 0, runM: 0, days: {}, samples: [] }
  for (const activity of activities) {
    const { sport, date, durationSec, distanceM, matchedSessionId } = activity
    if (sport === 'strength' || sport === 'mobility') continue
    week.days[sport] = (week.days[sport] ?? 0) | (1 << weekdayIndex(date))
    if (isEndurance(sport)) week.minutes += Math.round(durationSec / 60)
    if (sport === 'run')
      week.runM += Math.round(distanceM ?? (easySpeed('run', state.profile) * durationSec) / 60)
    const sample = sampleOf(state, activity, sessions.get(matchedSessionId), activities)
    if (sample && week.samples.length < MOST_SAMPLES_A_WEEK) week.samples.push(sample)
  }
  return week
}

function thresholdsOf({ profile }: OnboardedState): LogWeek['thresholds'] {
  const { cssSecPer100m: swim, ftpW: bike, thresholdPaceSecPerKm: run } = profile
  return { ...(swim && { swim }), ...(bike && { bike }), ...(run && { run }) }
}

const isLight = ({ isDeload, phase }: Pick<PlanWeek, 'isDeload' | 'phase'>): boolean =>
  isDeload || phase === 'taper' || phase === 'race' || phase === 'recovery'

/** The weeks that the logbook holds, those with an activity, and every one since its last. */
function mondaysOf({ logbook, progress }: OnboardedState, recorded: Iterable<Day>, today: Day): Day[] {
  const [monday, oldest] = [mondayOf(today), addDays(mondayOf(today), -7 * WEEKS_KEPT)]
  const mondays = new Set([...logbook.weeks.map(({ weekStart }) => weekStart), ...recorded, monday])
  const last =
    logbook.weeks.at(-1)?.weekStart ?? [windowStart(today), mondayOf(progress.startedOn ?? today)].sort()[1]
  for (let day = monday; day >= oldest && day >= (last as Day); day = addDays(day, -7)) mondays.add(day)
  return [...mondays].filter((day) => day >= oldest && day <= monday).sort()
}

/**
 * Sums up afresh every week that the state holds: the last six, and an older one that a write has loaded whole.
 * The other rows stay as they were.
 */
export function withLogbook(
  state: OnboardedState,
  today: Day,
  thisWeek: SeasonWeek | undefined,
): OnboardedState {
  const { logbook, profile, progress } = state
  const activities = byWeek(state.activities.filter(({ isFlagged }) => !isFlagged))
  const [sessions, sessionsById] = [
    byWeek(state.sessions),
    new Map<string | null, PlannedSession>(state.sessions.map((each) => [each.id, each])),
  ]
  const known = new Map(logbook.weeks.map((week) => [week.weekStart, week]))
  const [first, monday] = [windowStart(today), mondayOf(today)]
  const lastKnown = logbook.weeks.at(-1)?.weekStart ?? today

  function askedIn(weekStart: Day, old: LogWeek | undefined): WeekAsked | null {
    const planned = state.weeks.find((week) => week.weekStart === weekStart)
    if (!planned || weekStart < mondayOf(progress.startedOn ?? today))
      return old?.asked ?? (weekStart > lastKnown ? UNPLANNED : null)
    const { required, ...shares } = sharesOf(
      sessions.get(weekStart) ?? [],
      activities.get(weekStart) ?? [],
      today,
    )
    const worthMin =
      weekStart === monday && thisWeek
        ? Math.round(required * worthOf(state, thisWeek))
        : (old?.asked?.worthMin ?? planned.normalMinutes)
    return { ...shares, worthMin, isLight: isLight(planned) }
  }

  const weeks = mondaysOf(state, activities.keys(), today).map((weekStart) => {
    const old = known.get(weekStart)
    const isHeld = weekStart >= first || activities.has(weekStart)
    if (old && !isHeld && weekStart < lastKnown) return old
    const week: LogWeek = {
      weekStart,
      ...NOTHING_RECORDED,
      ...old,
      ...(isHeld && recordedIn(state, activities.get(weekStart) ?? [], sessionsById)),
      asked: askedIn(weekStart, old),
      thresholds: weekStart === monday ? thresholdsOf(state) : (old?.thresholds ?? null),
    }
    return old && isSame(old, week) ? old : week
  })
  const freeMin = totalMinutes(profile.availability)
  const setupMin = logbook.setupMin ?? Math.min(60 * profile.weeklyHours, freeMin)
  return isSame(weeks, logbook.weeks) && setupMin === logbook.setupMin
    ? state
    : { ...state, logbook: { setupMin, weeks } }
}

/** The logbook with this week as large as `row`, and nothing else summed up again. */
export function withWeekResized(state: OnboardedState, row: SeasonWeek): OnboardedState {
  const required = Math.min(1, row.capMinutes / (row.minutes || 1))
  const weeks = state.logbook.weeks.map((week) =>
    week.weekStart === row.weekStart && week.asked
      ? { ...week, asked: { ...week.asked, worthMin: Math.round(required * worthOf(state, row)) } }
      : week,
  )
  return { ...state, logbook: { ...state.logbook, weeks } }
}

/** For a write that may have taken the last activity out of an old week, which nothing would then sum up again. */
export function withoutRecorded(state: OnboardedState, day: Day): OnboardedState {
  if (state.activities.some(({ date, isFlagged }) => !isFlagged && mondayOf(date) === mondayOf(day)))
    return state
  const weeks = state.logbook.weeks.map((week) =>
    week.weekStart === mondayOf(day) ? { ...week, ...NOTHING_RECORDED } : week,
  )
  return { ...state, logbook: { ...state.logbook, weeks } }
}
