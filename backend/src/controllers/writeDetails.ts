import { ownTemplateId } from '@coach/engine/own'
import { profileSchema } from '@coach/engine/records'
import type { Day, Payload, QueuedWriteType } from '@coach/engine/records'
import type { z } from 'zod'
import type { Call } from '../http/call'
import { findRecord } from '../storage/records'
import { knownTimezone } from '../time'
import { courseQuerySchema } from './course'
import { targetAnswer, targetAnswerSchema } from './race'
import { tuneUpAnswer } from './season'
import { theEpisode, theGoal, theRecord, theSession } from './writeAnswers'
import type { Answer } from './writeAnswers'

interface Prepared<Given> {
  payload?: Given
  timezone?: string
  withDays?: Day[]
  withSessionId?: string | null
}

interface Details<Given> {
  summary: string
  /** Fields of the payload that may come in the address. */
  query?: z.ZodObject
  prepare?(payload: Given, call: Call): Prepared<Given> | Promise<Prepared<Given>>
  answer?: Answer<Given>
}

/** The server can load an activity of any age, so what the athlete saw of it plays no part here. */
async function withItsHistory(
  { seen, ...payload }: Payload<'activityCorrected'>,
  { services, athleteId }: Call,
): Promise<Prepared<Payload<'activityCorrected'>>> {
  const activity = await findRecord(services.database.db, athleteId, 'activities', payload.activityId)
  const withDays = [activity?.date, payload.date].filter((day) => day !== undefined)
  return { payload, withDays, withSessionId: payload.matchedSessionId }
}

/** A race's result, like a recorded run, has its activity's id. */
async function withItsRace({ resultId }: { resultId: string }, call: Call): Promise<Prepared<never>> {
  return { withDays: (await withItsHistory({ activityId: resultId }, call)).withDays }
}

/** What the server adds to each queued write: checks and lookups that the engine cannot make, and the answer. */
export const WRITE_DETAILS: { [Type in QueuedWriteType]: Details<Payload<Type>> } = {
  onboarded: {
    summary: 'Set the profile and the first goal, and plan the first week',
    prepare(payload) {
      const timezone = knownTimezone(payload.profile.timezone, 'profile.timezone')
      return { payload: { ...payload, profile: { ...payload.profile, timezone } }, timezone }
    },
  },
  profileChanged: {
    summary: 'Change fields of the profile',
    prepare: ({ timezone, ...others }) => ({
      payload: timezone === undefined ? others : { ...others, timezone: knownTimezone(timezone, 'timezone') },
    }),
    answer: { schema: profileSchema, of: ({ state }) => state.profile },
  },
  favouriteAdded: { summary: 'Mark a session family as a favourite' },
  favouriteRemoved: { summary: 'Unmark a favourite' },
  goalStarted: { summary: 'Start a new race goal or the off-season', answer: theGoal },
  raceEdited: { summary: "Change the race's date, course, expected temperature or target", answer: theGoal },
  courseRemoved: {
    summary: "Remove the race's course, or one leg's",
    query: courseQuerySchema,
    answer: theGoal,
  },
  targetChanged: {
    summary: 'Set or clear the target time',
    answer: { schema: targetAnswerSchema, of: targetAnswer },
  },
  resultAdded: { summary: 'Add a race result' },
  resultCorrected: { summary: 'Correct a result', prepare: withItsRace },
  resultRemoved: {
    summary: 'Remove a result, or leave a recorded run out of the forecast',
    prepare: withItsRace,
  },
  weekRecalculated: { summary: 'Plan the open sessions again' },
  templateAdded: {
    summary: "Save a session of the athlete's own, from text or from steps",
    answer: theRecord('templates', (_payload, writeId) => ownTemplateId(writeId)),
  },
  templateEdited: {
    summary: 'Replace an own session. Those planned from it and still to do follow',
    answer: theRecord('templates', ({ templateId }) => templateId),
  },
  templateDeleted: { summary: 'Delete an own session. Those planned from it stay' },
  tuneUpAdded: { summary: 'Add a race on the way to the goal', answer: tuneUpAnswer },
  tuneUpRemoved: { summary: 'Remove a tune-up race' },
  changeUndone: {
    summary: 'Take back a recent change, named by its Idempotency-Key or its id in `undoable`',
  },
  sessionAdded: {
    summary: 'Add a session from the library',
    answer: theRecord('sessions', (_payload, writeId) => writeId),
  },
  sessionDeleted: { summary: 'Take a session out of the plan' },
  sessionDone: { summary: 'Mark a session done', answer: theSession },
  sessionSkipped: { summary: 'Skip a session', answer: theSession },
  sessionReopened: { summary: 'Undo done or skipped', answer: theSession },
  sessionMoved: { summary: 'Move a session to another day', answer: theSession },
  sessionSwapped: { summary: 'Swap a session for another, or fit it to other minutes', answer: theSession },
  swapUndone: { summary: 'Undo a swap', answer: theSession },
  activityLogged: {
    summary: 'Log a workout that was not planned',
    prepare: ({ date }) => ({ withDays: [date] }),
    answer: theRecord('activities', (_payload, writeId) => writeId),
  },
  activityCorrected: {
    summary: 'Correct an activity of any age: its sport, its figures or its session',
    prepare: withItsHistory,
    answer: theRecord('activities', ({ activityId }) => activityId),
  },
  activityDeleted: { summary: 'Delete an activity of any age', prepare: withItsHistory },
  checkedIn: {
    summary: 'Check in for a day',
    answer: theRecord('checkins', ({ date }) => date),
  },
  dayOffTaken: { summary: 'Take a day off' },
  dayOffUndone: { summary: 'Undo a day off' },
  travelMarked: { summary: 'Mark a travel day' },
  travelUnmarked: { summary: 'Unmark a travel day' },
  episodeStarted: {
    summary: 'Pause the plan for sickness or injury. An episode that is already open takes the new symptoms',
    answer: theEpisode,
  },
  episodeEnded: { summary: 'Begin the return to training', answer: theEpisode },
  episodeCleared: { summary: "Confirm a doctor's clearance", answer: theEpisode },
  episodeRemoved: { summary: 'Remove an episode that was entered by mistake' },
}
