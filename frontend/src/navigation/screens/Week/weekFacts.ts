import { mondayOf, weeksBetween } from '@coach/engine/calendar'
import { seasonOf } from '@coach/engine/planning'
import { countsAsPlanned, isOffered } from '@coach/engine/records'
import type { Day, OnboardedState, Phase, PlannedSession, PlanWeek, Profile } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import { distanceWords } from '../../../components/sessionWords'

/** "About 42 km on foot and 3,000 m of swimming" */
export function distanceLine(sessions: PlannedSession[], profile: Profile): string | null {
  const parts = (['run', 'swim'] as const).flatMap((sport) => {
    const distanceM = sessions
      .filter((session) => session.sport === sport && countsAsPlanned(session))
      .reduce((sum, session) => sum + (session.distanceM ?? 0), 0)
    const distance = distanceWords({ sport, distanceM }, profile)
    return distance ? `${distance} ${sport === 'run' ? 'on foot' : 'of swimming'}` : []
  })
  return parts.length > 0 ? `About ${parts.join(' and ')}` : null
}

export function weekName(day: Day, today: Day): string {
  const weeks = weeksBetween(today, day)
  if (Math.abs(weeks) > 1) return weeks > 0 ? `In ${weeks} weeks` : `${-weeks} weeks ago`
  return weeks === 0 ? 'This week' : weeks > 0 ? 'Next week' : 'Last week'
}

export function waveName({ isDeload, phase }: PlanWeek): 'Recovery' | 'Easy' | 'Build' {
  if (phase === 'recovery') return 'Recovery'
  return isDeload ? 'Easy' : 'Build'
}

type Long = Pick<PlannedSession, 'sport' | 'durationMin' | 'distanceM'>
export type OutlineWeek = PlanWeek & { long: Long[] }

const LONG_NAMES = { run: 'Long run', bike: 'Long ride', swim: 'Long swim' }
const LONG_SPORTS = ['run', 'bike', 'swim'] as const

function longestOf(sessions: Long[], sport: Long['sport']): Long | undefined {
  return sessions
    .filter((session) => session.sport === sport)
    .sort((a, b) => b.durationMin - a.durationMin)[0]
}

/** Each week with its long sessions: as they stand where it has sessions, and else as the season's table has them. */
export function withLongSessions(state: OnboardedState, today: Day, weeks: PlanWeek[]): OutlineWeek[] {
  const rows = new Map(seasonOf(state, today).map((row) => [row.weekStart, row.long]))
  const training = state.sessions.filter((session) => isOffered(session) && !session.isRace)
  return weeks.map((week) => ({
    ...week,
    long: LONG_SPORTS.flatMap((sport) => {
      const long = rows.get(week.weekStart)?.[sport]
      if (!long) return []
      if (week.isOutline) return { sport, durationMin: long.minutes, distanceM: long.distanceM }
      return (
        longestOf(
          training.filter(({ date }) => mondayOf(date) === week.weekStart),
          sport,
        ) ?? []
      )
    }),
  }))
}

/** A line a sport: "Long run 2 h, about 18 km", and over several weeks "Long run up to…". */
export function longLines(weeks: OutlineWeek[], profile: Profile): string[] {
  const sessions = weeks.flatMap(({ long }) => long)
  return LONG_SPORTS.flatMap((sport) => {
    const long = longestOf(sessions, sport)
    if (!long) return []
    const distance = distanceWords(long, profile)
    const size = `${formatMinutes(long.durationMin)}${distance ? `, about ${distance}` : ''}`
    return `${LONG_NAMES[sport]} ${weeks.length > 1 ? 'up to ' : ''}${size}`
  })
}

export interface Stretch {
  phase: Phase
  weekStart: Day
  weeks: OutlineWeek[]
}

/** Each run of weeks in one phase. */
export function stretchesOf(weeks: OutlineWeek[]): Stretch[] {
  const stretches: Stretch[] = []
  for (const week of weeks) {
    const last = stretches.at(-1)
    if (last?.phase === week.phase) last.weeks.push(week)
    else stretches.push({ phase: week.phase, weekStart: week.weekStart, weeks: [week] })
  }
  return stretches
}
