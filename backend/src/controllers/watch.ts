import { SPORT_LEGS } from '@coach/engine/race'
import { daySchema, Refusal, sessionSchema } from '@coach/engine/records'
import type { AthleteState, Day, OnboardedState, PlannedSession } from '@coach/engine/records'
import {
  FIT_TYPE,
  raceFileName,
  sessionsForWatch,
  TRAINER_TYPE,
  weekFileName,
  workoutFileName,
} from '@coach/engine/workout'
import { zipSync } from 'fflate'
import { z } from 'zod'
import type { Call } from '../http/call'
import { route } from '../http/route'
import { encodeWorkout } from '../watch/encode'
import { trainerFile } from '../watch/trainer'
import { raceWorkout, sessionWorkout } from '../watch/workouts'

/** Seven days from today, unless another first day is given. */
const sevenDaysSchema = z.object({ from: daySchema.optional() })
const askedLegSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.enum(['', ...SPORT_LEGS], { error: 'The leg must be swim, bike or run.' }))

function file({ reply }: Pick<Call, 'reply'>, name: string, type: string, bytes: Uint8Array): Buffer {
  reply.type(type).header('content-disposition', `attachment; filename="${name}"`)
  return Buffer.from(bytes)
}

function sessionOf(state: AthleteState, sessionId: string | undefined): PlannedSession {
  const session = state.sessions.find(({ id }) => id === sessionId)
  if (!session) throw new Refusal('That session is not in your plan.', 'missing')
  return session
}

function weekOf(state: OnboardedState, from: Day, today: Day): PlannedSession[] {
  const sessions = sessionsForWatch(state, from, today)
  if (sessions.length === 0) throw new Refusal('Those seven days have no session left to do.', 'conflict')
  return sessions
}

export const getSessionWorkout = route({
  method: 'GET',
  path: '/sessions/:sessionId/workout.fit',
  summary: 'A session as a FIT workout file',
  access: 'premium',
  async handle(call) {
    const { state, clock } = await call.readOnboarded()
    const session = sessionOf(state, call.params.sessionId)
    return file(
      call,
      workoutFileName(session),
      FIT_TYPE,
      encodeWorkout(sessionWorkout(state, session), clock.now),
    )
  },
})

export const getTrainerWorkout = route({
  method: 'GET',
  path: '/sessions/:sessionId/workout.zwo',
  summary: 'A ride as a .zwo file for an indoor trainer',
  access: 'premium',
  async handle(call) {
    const { state } = await call.readOnboarded()
    const session = sessionOf(state, call.params.sessionId)
    const bytes = Buffer.from(trainerFile(state, session))
    return file(call, workoutFileName(session, 'zwo'), `${TRAINER_TYPE}; charset=utf-8`, bytes)
  },
})

export const pushSession = route({
  method: 'POST',
  path: '/sessions/:sessionId/push',
  summary: "Records that a session's present steps went to the watch",
  access: 'premium',
  answer: sessionSchema,
  async handle(call) {
    const { sessionId } = call.params
    const { state } = await call.commit('sessionsPushed', (now) => ({
      sessionIds: [sessionOf(now, sessionId).id],
    }))
    return sessionOf(state, sessionId)
  },
})

export const getWeekWorkouts = route({
  method: 'GET',
  path: '/weeks/workouts.zip',
  summary: 'The sessions still to do in seven days, as a zip of FIT workout files',
  access: 'premium',
  query: sevenDaysSchema,
  async handle(call) {
    const { state, clock } = await call.readOnboarded()
    const from = call.query.from ?? clock.today
    const files: Record<string, Uint8Array> = {}
    for (const [index, session] of weekOf(state, from, clock.today).entries()) {
      const name = workoutFileName(session)
      // A day can hold the same session twice.
      const free = name in files ? name.replace('.fit', `-${index + 1}.fit`) : name
      files[free] = encodeWorkout(sessionWorkout(state, session), clock.now)
    }
    return file(call, weekFileName(from), 'application/zip', zipSync(files))
  },
})

export const pushWeek = route({
  method: 'POST',
  path: '/weeks/push',
  summary: 'Records that the sessions still to do in seven days went to the watch',
  access: 'premium',
  body: sevenDaysSchema,
  answer: z.object({ sessionIds: z.array(z.string()) }),
  async handle(call) {
    const { state, clock } = await call.readOnboarded()
    const weekFrom = call.body.from ?? clock.today
    const sessionIds = weekOf(state, weekFrom, clock.today).map(({ id }) => id)
    await call.commit('sessionsPushed', { sessionIds, weekFrom })
    return { sessionIds }
  },
})

export const getRaceWorkout = route({
  method: 'GET',
  path: '/race-plan/workout.fit',
  summary: 'The race plan as a FIT workout with every split. A triathlon has one file a leg',
  access: 'premium',
  query: z.object({ leg: askedLegSchema.optional() }),
  async handle(call) {
    const { state, clock } = await call.readOnboarded()
    const leg = call.query.leg || undefined
    return file(call, raceFileName(leg), FIT_TYPE, encodeWorkout(raceWorkout(state, leg), clock.now))
  },
})
