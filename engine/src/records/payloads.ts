import { z } from 'zod'
import { connectionSchema, entitlementSchema } from './account'
import { daySchema, distanceSchema, durationMinSchema, idSchema, instantSchema, metresSchema } from './basics'
import type { Day, Instant } from './basics'
import { messageSchema } from './chat'
import {
  courseLegSchema,
  courseSchema,
  goalSchema,
  performanceSchema,
  pinnedLegsSchema,
  targetSourceSchema,
} from './goal'
import { checkinSchema, episodeSchema, VITALS } from './health'
import { ownDraftSchema } from './own'
import { profileFieldsSchema } from './profile'
import { seenActivitySchema, seenSessionSchema } from './seen'
import { activitySchema, correctionSchema, loggedActivitySchema, typedFiguresSchema } from './training'

const newGoal = goalSchema
  .pick({
    type: true,
    raceDate: true,
    courseName: true,
    courseElevationM: true,
    expectedTempC: true,
    targetTimeSec: true,
  })
  .extend({ distance: distanceSchema })
  .partial()
  .required({ type: true })

const onSession = z.object({ sessionId: idSchema, seen: seenSessionSchema.optional() })
const onActivity = z.object({ activityId: idSchema, seen: seenActivitySchema.optional() })

/** The goal that the athlete saw, so that a change made offline never lands on a goal started since. */
const goalId = idSchema.optional()

/** How long a library session is to be, or in place of that how far. */
const size = {
  durationMin: durationMinSchema.optional(),
  distanceM: metresSchema.optional(),
}

const onDay = z.object({ date: daySchema })
const onEpisode = z.object({ episodeId: idSchema })
const onMessage = z.object({ messageId: idSchema })
const nothing = z.object({})
const symptom = z.string().trim().max(500, 'A symptom can have 500 characters at most.')

/** Writes that the app applies at once and queues. */
export const QUEUED_PAYLOADS = {
  onboarded: z.object({
    profile: profileFieldsSchema
      .partial()
      .extend(
        profileFieldsSchema.pick({ sport: true, weeklyHours: true, availability: true, timezone: true })
          .shape,
      ),
    goal: newGoal,
    recentResult: performanceSchema.extend({ date: daySchema.optional() }).nullish(),
  }),
  profileChanged: profileFieldsSchema.partial(),
  favouriteAdded: z.object({ familyId: idSchema }),
  favouriteRemoved: z.object({ familyId: idSchema }),
  goalStarted: newGoal,
  raceEdited: newGoal
    .omit({ type: true, distance: true })
    .extend({ pinnedLegs: pinnedLegsSchema.optional(), goalId }),
  /** Without a leg, every course of the race goes. */
  courseRemoved: z.object({ leg: courseLegSchema.optional(), goalId }),
  targetChanged: z.object({
    targetTimeSec: goalSchema.shape.targetTimeSec,
    pinnedLegs: pinnedLegsSchema.optional(),
    source: targetSourceSchema.optional(),
    goalId,
  }),
  resultAdded: performanceSchema.extend({ date: daySchema.optional() }),
  resultCorrected: performanceSchema.extend({ resultId: idSchema, date: daySchema.optional() }),
  resultRemoved: z.object({ resultId: idSchema }),
  weekRecalculated: nothing,
  tuneUpAdded: z.object({
    date: daySchema,
    distance: distanceSchema,
    name: goalSchema.shape.courseName.optional(),
  }),
  tuneUpRemoved: z.object({ sessionId: idSchema }),
  /** `changeId` is the id of the write to take back. */
  changeUndone: z.object({ changeId: idSchema }),
  templateAdded: ownDraftSchema,
  templateEdited: ownDraftSchema.extend({ templateId: idSchema }),
  templateDeleted: z.object({ templateId: idSchema }),
  sessionAdded: z.object({ templateId: idSchema, date: daySchema, ...size }),
  sessionDeleted: onSession,
  sessionDone: onSession.extend({
    ...typedFiguresSchema.shape,
    /** What a test session measured, or as `run` a running race's finish. */
    test: z
      .object({
        run: performanceSchema.optional(),
        ftpW: profileFieldsSchema.shape.ftpW.unwrap().optional(),
        cssSecPer100m: profileFieldsSchema.shape.cssSecPer100m.unwrap().optional(),
        thresholdHr: profileFieldsSchema.shape.thresholdHr.unwrap().unwrap().optional(),
      })
      .optional(),
  }),
  sessionSkipped: onSession,
  sessionReopened: onSession,
  sessionMoved: onSession.extend({ date: daySchema }),
  /** Also fits a session to other minutes, when `templateId` is its own. */
  sessionSwapped: onSession.extend({ templateId: idSchema, ...size }),
  swapUndone: onSession,
  activityLogged: loggedActivitySchema,
  activityCorrected: onActivity.extend(correctionSchema.shape),
  activityDeleted: onActivity,
  /** A figure that is null or left out stays as it was. Only `cleared` removes one. */
  checkedIn: checkinSchema
    .pick({ date: true, feeling: true, hrvMs: true, sleepMin: true })
    .partial({ hrvMs: true, sleepMin: true })
    .extend({ cleared: z.array(z.enum(VITALS)).optional() }),
  dayOffTaken: onDay,
  dayOffUndone: onDay,
  travelMarked: onDay,
  travelUnmarked: onDay,
  episodeStarted: z.object({
    kind: episodeSchema.shape.kind,
    start: daySchema.optional(),
    symptoms: z.union([z.array(symptom).max(40), symptom]).nullish(),
  }),
  episodeEnded: onEpisode.extend({
    end: daySchema.optional(),
    availableMinutes: episodeSchema.shape.availableMinutes.optional(),
  }),
  episodeCleared: onEpisode,
  episodeRemoved: onEpisode,
}

/** Writes that only the server makes, in answer to a call that needs it or on its own schedule. */
const SERVER_PAYLOADS = {
  timePassed: nothing,
  courseGiven: z.object({ leg: courseLegSchema, course: courseSchema, goalId }),
  sessionsPushed: z.object({ sessionIds: z.array(idSchema), weekFrom: daySchema.optional() }),
  activitiesImported: z.object({
    activities: z.array(
      activitySchema.pick({
        externalId: true,
        sport: true,
        start: true,
        date: true,
        durationSec: true,
        distanceM: true,
        avgHr: true,
        isSportUnknown: true,
        detail: true,
      }),
    ),
    connectionId: idSchema.optional(),
  }),
  messagesPosted: z.object({ messages: z.array(messageSchema) }),
  proposalApplied: onMessage,
  proposalDismissed: onMessage,
  connectionAdded: connectionSchema.pick({ provider: true }).extend({ expiresAt: instantSchema }),
  connectionRevoked: z.object({ connectionId: idSchema }),
  entitlementChanged: entitlementSchema.omit({ userId: true }),
}

export const PAYLOADS = { ...QUEUED_PAYLOADS, ...SERVER_PAYLOADS }

export type WriteType = keyof typeof PAYLOADS
export type QueuedWriteType = keyof typeof QUEUED_PAYLOADS
export type Payload<Type extends WriteType> = z.output<(typeof PAYLOADS)[Type]>

/** One change to an athlete's data. A record that it creates takes its id. */
export interface Write<Type extends WriteType = WriteType> {
  id: string
  /** When the athlete made it, and on which of their days. */
  at: Instant
  day: Day
  type: Type
  payload: Payload<Type>
}
