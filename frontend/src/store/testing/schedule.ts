import { addDays } from '@coach/engine/calendar'
import { TEMPLATES } from '@coach/engine/library'
import { isTuneUp } from '@coach/engine/records'
import type { Day, OnboardedState } from '@coach/engine/records'
import fc from 'fast-check'
import type { MakeWrite } from '../write'

const weighted = <const Name extends string>(weights: Record<Name, number>) =>
  fc.constantFrom(
    ...(Object.entries<number>(weights).flatMap(([name, weight]) => Array(weight).fill(name)) as Name[]),
  )

/** A tap is a write, `call` moves one waiting call on, and `wait` lets a back-off run out. */
const action = weighted({ tap: 9, call: 16, wait: 4, restart: 2, signOut: 1 })

/** A `slow` call has taken effect but is not yet answered. A `late` one times out, and still arrives afterwards. */
const fate = weighted({ ok: 10, slow: 2, late: 1, lostReply: 2, dropped: 1, 401: 2, 429: 1, 500: 1 })

const pick = fc.noBias(fc.nat(9999))
const step = fc.record({ device: fc.constantFrom(0, 1), action, fate, pick })
export type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never

export const schedule = fc.noBias(
  fc.record({
    steps: fc.array(step, { minLength: 25, maxLength: 45 }),
    /** How slow the second device's clock is. */
    lagMs: fc.constantFrom(0, 0, 40_000, 3_600_000),
    /** Whether what is left in the queues is sent only in the next week. */
    endsOnMonday: fc.constantFrom(false, false, false, true),
  }),
)

const FEELINGS = ['great', 'ok', 'tired', 'exhausted'] as const
const EASY_RUN = TEMPLATES.find(({ sport, role }) => sport === 'run' && role === 'easy')!.id

/** A write that an athlete might make on this screen state. Few records are in play, so the devices collide. */
export function someWrite(athlete: OnboardedState, today: Day, pick: number): Parameters<MakeWrite> {
  const detail = Math.floor(pick / 10)
  const near = athlete.sessions.filter(({ date }) => date >= today && date <= addDays(today, 1))
  const sessionId = near[detail % near.length]?.id ?? 'none'
  const ownId =
    athlete.sessions.findLast(({ origin, isRace }) => origin === 'athlete' && !isRace)?.id ?? 'none'
  const tuneUpId = athlete.sessions.findLast(isTuneUp)?.id
  const activityId = athlete.activities.at(-1)?.id
  const templateId = athlete.templates.at(-1)?.id
  const date = addDays(today, detail % 3)
  const writes: Parameters<MakeWrite>[] = [
    ['checkedIn', { date: today, feeling: FEELINGS[detail % 4]!, sleepMin: detail }],
    ['profileChanged', { weightKg: 50 + detail / 20 }],
    ['targetChanged', { targetTimeSec: 14_000 + detail }],
    [detail % 2 ? 'dayOffTaken' : 'dayOffUndone', { date: addDays(today, 2) }],
    ['sessionAdded', { templateId: EASY_RUN, date }],
    ['sessionAdded', { templateId: EASY_RUN, date: today }],
    ['sessionDeleted', { sessionId: ownId }],
    ['sessionDone', { sessionId, durationMin: 20 + (detail % 60), rpe: 4 }],
    ['sessionMoved', { sessionId, date }],
    detail % 3 ? ['sessionSkipped', { sessionId }] : ['weekRecalculated', {}],
    !activityId || detail % 3 === 0
      ? ['activityLogged', { sport: 'bike', date: today, durationMin: 30 + (detail % 60), rpe: 4 }]
      : detail % 3 === 1
        ? ['activityCorrected', { activityId, rpe: 1 + (detail % 10) }]
        : ['activityDeleted', { activityId }],
    !templateId
      ? ['templateAdded', { sport: 'run', text: `${2 + (detail % 6)} x 3 min Z4, 1 min jog` }]
      : detail % 3 === 0
        ? ['templateDeleted', { templateId }]
        : detail % 3 === 1
          ? ['templateEdited', { templateId, sport: 'run', text: `${20 + (detail % 30)} min easy` }]
          : ['sessionSwapped', { sessionId, templateId }],
    !tuneUpId
      ? ['tuneUpAdded', { date: addDays(today, 20 + (detail % 2)), distance: '10k' }]
      : detail % 2
        ? ['tuneUpRemoved', { sessionId: tuneUpId }]
        : ['changeUndone', { changeId: tuneUpId }],
  ]
  return writes[pick % writes.length]!
}
