import { forecastOf } from '@coach/engine/race'
import type { ChatMessage, Clock, Day, Distance, OnboardedState, Units } from '@coach/engine/records'
import { parseMessage } from './language'
import type { Message } from './language'

/** Everything besides its words that decides what a message means. */
export interface Situation {
  distance: Distance
  units: Units
  today: Day
  targetSec: number | null
  forecastSec: number
  /** The target, or else the likely time. A number is held against it to tell a finish from a pace or a change. */
  usualSec: number
  topic: ChatMessage['topic']
  discussedSec: number | null
  /** The coach's last message, if its card is still waiting for Apply or Dismiss. */
  offer: ChatMessage | null
  /** The athlete's message before this one, as typed and as parsed. */
  previousText: string
  previous: () => Message
  /** The athlete's last few messages, oldest first. */
  earlier: () => Message[]
}

/** After this long, "yes" or "45 minutes" no longer answers what the coach last said. */
const THREAD_MEMORY_MS = 24 * 3600 * 1000
const MESSAGES_RECALLED = 3

export function situationOf(state: OnboardedState, clock: Clock): Situation {
  const isRecent = ({ createdAt }: ChatMessage): boolean =>
    Date.parse(clock.now) - Date.parse(createdAt) < THREAD_MEMORY_MS
  const last = state.messages.findLast(({ role }) => role === 'coach')
  const coach = last && isRecent(last) && !last.dismissed ? last : undefined
  const targetSec = state.goal.targetTimeSec
  const forecast = forecastOf(state)
  const asked = coach ? state.messages.filter((message) => message.role === 'user' && isRecent(message)) : []
  const previousText = asked.at(-1)?.text ?? ''
  let previous: Message | undefined
  return {
    distance: state.goal.distance,
    units: state.profile.units,
    today: clock.today,
    targetSec,
    forecastSec: forecast.predictedSec,
    usualSec: targetSec ?? forecast.likelySec,
    topic: coach?.topic ?? null,
    discussedSec: coach && !coach.applied ? coach.discussedSec : null,
    offer: coach?.proposedChange && !coach.applied ? coach : null,
    previousText,
    previous: () => (previous ??= parseMessage(previousText)),
    earlier: () => asked.slice(-MESSAGES_RECALLED).map(({ text }) => parseMessage(text)),
  }
}

export function isAboutTarget({ topic }: Situation): boolean {
  return topic === 'target' || topic === 'assessment'
}

export function isAboutPlan({ topic }: Situation): boolean {
  return topic === 'plan' || topic === 'planQuestion'
}
