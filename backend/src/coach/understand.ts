import { redFlagsIn } from '@coach/engine/athlete'
import type { RedFlag } from '@coach/engine/athlete'
import type { HealthEpisode } from '@coach/engine/records'
import { GOAL_NOUN } from './goal/cues'
import { followUpIntent } from './goal/followUps'
import type { GoalIntent } from './goal/intent'
import { resultIntent } from './goal/results'
import type { ResultIntent } from './goal/results'
import { secOf, SIDE_ROLES } from './goal/judged'
import type { Judged, Role } from './goal/judged'
import { settle } from './goal/scorer/settle'
import { untimedIntent } from './goal/untimed'
import { parseMessage } from './language'
import type { Message } from './language'
import { anywhere, isIn } from './language/pattern'
import { ailmentIn, isRecovered, symptomsIn } from './plan/health'
import { planIntent } from './plan/intent'
import type { PlanIntent } from './plan/intent'
import { subjectOf } from './plan/questions'
import type { Subject } from './plan/questions'
import type { Situation } from './situation'

type Ailment = HealthEpisode['kind']

export type Intent =
  | GoalIntent
  | ResultIntent
  | PlanIntent
  | { kind: 'redFlag'; flags: RedFlag[]; ailment: Ailment | null }
  | { kind: 'ailment'; ailment: Ailment; symptoms: string[] }
  | { kind: 'recovered' | 'unknown' }
  | { kind: 'question'; subject: Subject; isNextWeek: boolean }
  | { kind: 'noted'; role: Role }

export interface Understanding {
  intent: Intent
  /** Named beside another request, which then carries a word of caution. */
  ailment: Ailment | null
  /** The last time in the message that could be this athlete's finish time. */
  mentionedSec: number | null
}

/** These subjects win over a session that the same message names: "what do I eat before the long run?". */
const LEADING_SUBJECTS: Subject[] = [
  'trainingFuel',
  'missed',
  'backOn',
  'addSession',
  'editRace',
  'fuelling',
  'tuneUp',
  'nextTest',
  'swimPace',
  'thresholds',
  'brick',
  'openWater',
  'course',
  'readiness',
  'hours',
  'deload',
]

/** The intent of a message that asks for no target and reports no ailment. The likeliest reading is tried first. */
function otherIntent(
  message: Message,
  judged: Judged[],
  guess: GoalIntent | null,
  situation: Situation,
): Intent | null {
  const noted = (...roles: Role[]): Intent | null => {
    const item = judged.findLast(({ role }) => roles.includes(role))
    return item ? { kind: 'noted', role: item.role } : null
  }
  const { topic, discussedSec } = situation
  const isOfTraining = judged.some(({ role }) => SIDE_ROLES.includes(role))
  const followUp = judged.every(({ role }) => role === 'rejected' || role === 'fact')
    ? followUpIntent(message, situation)
    : null
  const isOfTarget = isIn(GOAL_NOUN, message) && !isOfTraining
  const plan = isOfTarget ? null : planIntent(message, judged, situation)
  const subject = subjectOf(message.skeleton)
  const question =
    subject && ({ kind: 'question', subject, isNextWeek: /\bnext week\b/.test(message.skeleton) } as const)
  return (
    (judged.length > 0 && followUp?.kind === 'setTarget' ? null : followUp) ??
    resultIntent(judged, message, situation) ??
    noted('others', 'leg', 'otherRace') ??
    (isOfTraining ? null : untimedIntent(message, situation)) ??
    (subject && LEADING_SUBJECTS.includes(subject) && (!plan || plan.kind === 'session') ? question : null) ??
    plan ??
    guess ??
    noted('rejected', 'past') ??
    question ??
    noted('fact', 'training', 'timeOfDay') ??
    // Words that mean nothing else, straight after a time was weighed, are likeliest a yes to it.
    (topic === 'assessment' && discussedSec ? { kind: 'confirmTarget', sec: discussedSec } : null)
  )
}

function read(typed: string, situation: Situation): Understanding {
  const message = parseMessage(typed)
  const ailment = ailmentIn(message)
  // As typed for words that normalising drops, and normalised for typos.
  const flags = redFlagsIn([typed, message.text])
  if (flags.length > 0) return { intent: { kind: 'redFlag', flags, ailment }, ailment, mentionedSec: null }
  const { judged, intent: timed, guess } = settle(message, situation)
  // A sore knee can be the reason for a day off. Sickness pauses the plan, whatever else is asked.
  const asked = ailment === 'injured' ? planIntent(message, judged, situation) : null
  const intent =
    (timed?.kind === 'confirmTarget' && ailment ? null : timed) ??
    (!ailment && isRecovered(message) ? ({ kind: 'recovered' } as const) : null) ??
    (asked && asked.kind !== 'session' && asked.kind !== 'travel' ? asked : null) ??
    (ailment && ({ kind: 'ailment', ailment, symptoms: symptomsIn(message, ailment) } as const)) ??
    otherIntent(message, judged, guess, situation)
  const mentioned = judged.findLast(
    (item) => secOf(item) && !item.isChange && ['past', 'others', 'fact'].includes(item.role),
  )
  return { intent: intent ?? { kind: 'unknown' }, ailment, mentionedSec: mentioned ? secOf(mentioned) : null }
}

const NOT_AN_ANSWER = anywhere('no|never|cancel|what|how|why|thanks')
const LONGEST_FRAGMENT = 40

/** What a message asks for. Red flags outrank everything else in it. */
export function understand(typed: string, situation: Situation): Understanding {
  const alone = read(typed, situation)
  const wasAsked = situation.topic === 'planQuestion' || situation.topic === 'resultQuestion'
  const isFragment =
    ['unknown', 'session', 'question', 'noted'].includes(alone.intent.kind) && typed.length < LONGEST_FRAGMENT
  if (!wasAsked || !isFragment || NOT_AN_ANSWER.test(typed.toLowerCase())) return alone
  // "Friday" answers "Which day?", so it is read as the end of the request that raised the question.
  const link = situation.topic === 'resultQuestion' ? ' ' : ' for '
  const joined = read(situation.previousText.replace(/[.?!]+$/, '') + link + typed, {
    ...situation,
    topic: null,
  })
  return joined.intent.kind === 'unknown' ? alone : joined
}
