import { redFlagsIn } from '@coach/engine/athlete'
import type { RedFlag } from '@coach/engine/athlete'
import type { HealthEpisode } from '@coach/engine/records'
import { GOAL_NOUN } from './goal/cues'
import { followUpIntent, untimedIntent } from './goal/followUps'
import { timedIntent } from './goal/intent'
import type { GoalIntent } from './goal/intent'
import { resultIntent } from './goal/results'
import type { ResultIntent } from './goal/results'
import { judgeQuantities } from './goal/roles'
import type { Judged, Role } from './goal/roles'
import { parseMessage } from './language'
import type { Message } from './language'
import { ailmentIn, RECOVERED } from './plan/health'
import { planIntent } from './plan/intent'
import type { PlanIntent } from './plan/intent'
import { subjectOf } from './plan/questions'
import type { Subject } from './plan/questions'
import type { Situation } from './situation'

export type Intent =
  | GoalIntent
  | ResultIntent
  | PlanIntent
  | { kind: 'redFlag'; flags: RedFlag[]; ailment: HealthEpisode['kind'] | null }
  | { kind: 'ailment'; ailment: HealthEpisode['kind'] }
  | { kind: 'recovered' | 'unknown' }
  | { kind: 'question'; subject: Subject; isNextWeek: boolean }
  | { kind: 'noted'; role: Role }

export interface Understanding {
  intent: Intent
  /** Named beside another request, which then carries a word of caution. */
  ailment: HealthEpisode['kind'] | null
  /** The last time in the message that could be this athlete's finish time. */
  mentionedSec: number | null
}

function question({ skeleton }: Message): Intent | null {
  const subject = subjectOf(skeleton)
  return subject && { kind: 'question', subject, isNextWeek: /\bnext week\b/.test(skeleton) }
}

function noted(judged: Judged[], roles: Role[]): Intent | null {
  const item = judged.findLast(({ role }) => roles.includes(role))
  return item ? { kind: 'noted', role: item.role } : null
}

function intentOf(
  message: Message,
  judged: Judged[],
  ailment: Understanding['ailment'],
  situation: Situation,
): Intent | null {
  const timed = timedIntent(judged, message, situation)
  const isFirm = timed !== null && timed.kind !== 'confirmTarget'
  if (isFirm) return timed
  if (RECOVERED.test(message.skeleton) && !/\b(?:not|no|enough)\b/.test(message.skeleton))
    return { kind: 'recovered' }
  if (ailment) return { kind: 'ailment', ailment }
  const isOfTraining = judged.some(
    ({ role }) => role === 'training' || role === 'timeOfDay' || role === 'leg' || role === 'otherRace',
  )
  const onlyRejects = judged.every(({ role }) => role === 'rejected' || role === 'fact')
  const followUp = onlyRejects ? followUpIntent(message, situation) : null
  const isAnswer = judged.length === 0 || followUp?.kind !== 'setTarget'
  const asked = question(message)
  const isFactual =
    asked?.kind === 'question' && ['fuelling', 'course', 'readiness', 'hours'].includes(asked.subject)
  return (
    (isAnswer ? followUp : null) ??
    resultIntent(judged, message, situation) ??
    noted(judged, ['others', 'leg', 'otherRace']) ??
    (isOfTraining ? null : untimedIntent(message, situation)) ??
    (isFactual ? asked : null) ??
    (GOAL_NOUN.test(message.skeleton) && !isOfTraining ? null : planIntent(message, judged, situation)) ??
    timed ??
    noted(judged, ['rejected', 'past']) ??
    asked ??
    noted(judged, ['fact', 'training', 'timeOfDay'])
  )
}

/** What a message asks for. Red flags outrank everything else in it. */
export function understand(typed: string, situation: Situation): Understanding {
  const message = parseMessage(typed)
  const ailment = ailmentIn(message)
  const flags = redFlagsIn([typed, message.text])
  if (flags.length > 0) return { intent: { kind: 'redFlag', flags, ailment }, ailment, mentionedSec: null }
  const judged = judgeQuantities(message, situation)
  const isAnswer =
    (situation.topic === 'planQuestion' || situation.topic === 'resultQuestion') &&
    message.skeleton.split(' ').length <= 5
  if (
    isAnswer &&
    !GOAL_NOUN.test(message.skeleton) &&
    !/\b(?:no|never|cancel|what|how|why|thanks)\b/.test(message.skeleton)
  ) {
    // "Friday" answers "Which day?", so it is read as the end of the request that raised the question.
    const link =
      /^(?:on|to|from|until)\b/.test(message.text) || situation.topic === 'resultQuestion' ? '' : 'for'
    const joined = `${situation.previousText.replace(/[.?!\s]+$/, '')} ${link} ${typed}`
    const isFragment = intentOf(message, judged, ailment, { ...situation, topic: null })?.kind
    if (!isFragment || ['session', 'question', 'noted'].includes(isFragment))
      return understand(joined, { ...situation, topic: null })
  }
  const last = judged.findLast(
    ({ role, reading }) => reading.kind === 'time' && ['past', 'others', 'fact'].includes(role),
  )
  return {
    intent: intentOf(message, judged, ailment, situation) ?? { kind: 'unknown' },
    ailment,
    mentionedSec: last?.reading.kind === 'time' && !last.isChange ? last.reading.sec : null,
  }
}
