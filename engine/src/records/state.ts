import { z } from 'zod'
import { connectionSchema, entitlementSchema } from './account'
import { daySchema, idSchema, instantSchema } from './basics'
import type { Day, Instant } from './basics'
import { messageSchema } from './chat'
import { effortSchema, forecastPointSchema, forecastSchema, goalSchema, targetChangeSchema } from './goal'
import type { Goal } from './goal'
import { checkinSchema, episodeSchema, markedDaySchema } from './health'
import { logbookSchema } from './logbook'
import { ownTemplateSchema } from './own'
import { sessionSchema, weekSchema } from './plan'
import { NO_PROGRESS, progressSchema } from './progress'
import { profileSchema, userSchema } from './profile'
import type { Profile, User } from './profile'
import { activitySchema, analysisSchema } from './training'
import type { Activity } from './training'
import { undoableSchema } from './undo'

/** The engine's whole input, on the phone and on the server: the last six weeks and the future. */
export const stateSchema = z.object({
  /** Set by the server, which raises it with every write. */
  revision: z.number(),
  /** Set by the server: the ids of the latest writes that this state includes. */
  writeIds: z.array(idSchema),
  /** The day that the derived values were worked out for. */
  asOf: daySchema.nullable(),
  /** When the athlete last wrote each record, for last-write-wins. A deletion keeps its stamp. */
  stamps: z.record(z.string(), instantSchema),
  /** The latest changes that can be taken back, oldest first. */
  undoable: z.array(undoableSchema),
  user: userSchema,
  profile: profileSchema.nullable(),
  goal: goalSchema.nullable(),
  forecast: forecastSchema.nullable(),
  /** The present goal's, oldest first. */
  forecastHistory: z.array(forecastPointSchema),
  consistency: z.number().nullable(),
  entitlement: entitlementSchema,
  progress: progressSchema,
  logbook: logbookSchema,
  /** The latest results, and the best recorded runs of the last 90 days. */
  efforts: z.array(effortSchema),
  targetChanges: z.array(targetChangeSchema),
  weeks: z.array(weekSchema),
  sessions: z.array(sessionSchema),
  activities: z.array(activitySchema),
  analyses: z.array(analysisSchema),
  checkins: z.array(checkinSchema),
  episodes: z.array(episodeSchema),
  daysOff: z.array(markedDaySchema),
  travelDays: z.array(markedDaySchema),
  messages: z.array(messageSchema),
  connections: z.array(connectionSchema),
  /** The athlete's own sessions, of any age. */
  templates: z.array(ownTemplateSchema),
  /** The files on the watch, each with the day that it is named for. They outlast a session that moves or goes. */
  sentToWatch: z.array(z.object({ sessionId: idSchema, date: daySchema })),
})
export type AthleteState = z.infer<typeof stateSchema>

/** The state of an athlete who has finished onboarding. */
export type OnboardedState = AthleteState & { profile: Profile; goal: Goal }

export function isOnboarded(state: AthleteState): state is OnboardedState {
  return state.profile !== null && state.goal !== null
}

/** The activities that finished a session, in order of start: several where a workout was saved in parts. */
export function activitiesOf(
  { activities }: Pick<AthleteState, 'activities'>,
  session: { id: string },
): Activity[] {
  return activities.filter(({ matchedSessionId }) => matchedSessionId === session.id)
}

/** The main activity of a session, which holds what the athlete entered for it: the one with an effort, else the longest. */
export function activityOf(
  state: Pick<AthleteState, 'activities'>,
  session: { id: string },
): Activity | undefined {
  const parts = activitiesOf(state, session).sort((a, b) => b.durationSec - a.durationSec)
  return parts.find(({ rpe }) => rpe !== null) ?? parts[0]
}

/** The present, for whoever runs the engine. */
export interface Clock {
  now: Instant
  today: Day
}

export function emptyState(user: User): AthleteState {
  return {
    revision: 0,
    writeIds: [],
    asOf: null,
    stamps: {},
    undoable: [],
    user,
    profile: null,
    goal: null,
    forecast: null,
    forecastHistory: [],
    consistency: null,
    entitlement: { userId: user.id, premium: false, expiresAt: null },
    progress: NO_PROGRESS,
    logbook: { setupMin: null, weeks: [] },
    efforts: [],
    targetChanges: [],
    weeks: [],
    sessions: [],
    activities: [],
    analyses: [],
    checkins: [],
    episodes: [],
    daysOff: [],
    travelDays: [],
    messages: [],
    connections: [],
    templates: [],
    sentToWatch: [],
  }
}
