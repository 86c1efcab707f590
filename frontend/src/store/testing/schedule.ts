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
const EASY_RUN = TEMPLATES.find(({ sport, role }) => sport === 'run' && role === 'easy')!

type Tap = Parameters<MakeWrite>
/** Gives the taps that the screen state offers on one subject. `detail` varies their figures. */
type Subject = (athlete: OnboardedState, today: Day, detail: number) => Tap[]

const nearSession = ({ sessions }: OnboardedState, today: Day, detail: number): string => {
  const near = sessions.filter(({ date }) => date >= today && date <= addDays(today, 1))
  return near[detail % near.length]?.id ?? 'none'
}

const SUBJECTS: Record<string, Subject> = {
  checkin: (_, date, detail) => [['checkedIn', { date, feeling: FEELINGS[detail % 4]!, sleepMin: detail }]],
  profile: (_, __, detail) => {
    const club = { weekday: 'thu', sport: 'run', durationMin: 45, isHard: true, name: 'Club' } as const
    return [
      {},
      { fixedSessions: detail % 2 ? [club] : [], strength: detail % 3 > 0 },
      { longRunDay: detail % 2 ? ('sat' as const) : null },
      { weeklyHours: 5 + (detail % 3) },
      { thresholdPaceSecPerKm: 300 + (detail % 30) },
    ].map((fields) => ['profileChanged', { weightKg: 50 + detail / 20, ...fields }])
  },
  race: (_, __, detail) => [
    ['targetChanged', { targetTimeSec: 14_000 + detail }],
    ['raceEdited', { targetTimeSec: 15_000 + detail, expectedTempC: detail % 30 }],
    ['courseRemoved', {}],
  ],
  days: (_, today) => [
    ['dayOffTaken', { date: addDays(today, 2) }],
    ['dayOffUndone', { date: addDays(today, 2) }],
    ['travelMarked', { date: addDays(today, 3) }],
    ['travelUnmarked', { date: addDays(today, 3) }],
    ['weekRecalculated', {}],
  ],
  library: ({ sessions }, today, detail) => {
    const added = sessions.findLast(({ origin, isRace }) => origin === 'athlete' && !isRace)
    return [
      ['sessionAdded', { templateId: EASY_RUN.id, date: today }],
      ['sessionAdded', { templateId: EASY_RUN.id, date: addDays(today, detail % 3) }],
      added
        ? ['sessionDeleted', { sessionId: added.id }]
        : [detail % 2 ? 'favouriteAdded' : 'favouriteRemoved', { familyId: EASY_RUN.family }],
    ]
  },
  session: (athlete, today, detail) => {
    const sessionId = nearSession(athlete, today, detail)
    const skipped = athlete.sessions.find(({ status }) => status === 'skipped')
    const swapped = athlete.sessions.find(({ swappedFrom }) => swappedFrom)
    return [
      ['sessionDone', { sessionId, durationMin: 20 + (detail % 60), rpe: 4 }],
      ['sessionMoved', { sessionId, date: addDays(today, detail % 3) }],
      skipped ? ['sessionReopened', { sessionId: skipped.id }] : ['sessionSkipped', { sessionId }],
      swapped
        ? ['swapUndone', { sessionId: swapped.id }]
        : ['sessionSwapped', { sessionId, templateId: EASY_RUN.id }],
    ]
  },
  activity: ({ activities }, date, detail) => {
    const logged: Tap = ['activityLogged', { sport: 'bike', date, durationMin: 30 + (detail % 60), rpe: 4 }]
    const activityId = activities.at(-1)?.id
    if (!activityId) return [logged]
    return [
      logged,
      ['activityCorrected', { activityId, rpe: 1 + (detail % 10) }],
      ['activityDeleted', { activityId }],
    ]
  },
  ownTemplate: (athlete, today, detail) => {
    const templateId = athlete.templates.at(-1)?.id
    if (!templateId)
      return [['templateAdded', { sport: 'run', text: `${2 + (detail % 6)} x 3 min Z4, 1 min jog` }]]
    return [
      ['templateDeleted', { templateId }],
      ['templateEdited', { templateId, sport: 'run', text: `${20 + (detail % 30)} min easy` }],
      ['sessionSwapped', { sessionId: nearSession(athlete, today, detail), templateId }],
    ]
  },
  otherRaces: ({ sessions, efforts }, today, detail) => {
    const sessionId = sessions.findLast(isTuneUp)?.id
    const resultId = detail % 3 ? efforts.at(-1)?.id : undefined
    const result = { distanceM: 5000, timeSec: 1400 + (detail % 200) }
    return [
      sessionId
        ? ['tuneUpRemoved', { sessionId }]
        : ['tuneUpAdded', { date: addDays(today, 20 + (detail % 2)), distance: '10k' }],
      resultId
        ? [detail % 2 ? 'resultCorrected' : 'resultRemoved', { resultId, ...result }]
        : ['resultAdded', result],
    ]
  },
  undo: ({ undoable }) => [['changeUndone', { changeId: undoable.at(-1)?.id ?? 'none' }]],
}

/** A write that an athlete might make on this screen state. Few records are in play, so the devices collide. */
export function someWrite(athlete: OnboardedState, today: Day, pick: number): Tap {
  const subjects = Object.values(SUBJECTS)
  const rest = Math.floor(pick / subjects.length)
  const taps = subjects[pick % subjects.length]!(athlete, today, Math.floor(rest / 7))
  return taps[rest % taps.length]!
}
