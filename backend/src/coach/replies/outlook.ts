import {
  assessTarget,
  describeBasis,
  describeLikely,
  DISTANCE_WORDS,
  forecastFor,
  formatChance,
  PLAUSIBLE_SECONDS,
  RUN_METRES,
  suggestTargets,
  VERDICT_NAMES,
} from '@coach/engine/race'
import { isTriathlon } from '@coach/engine/records'
import type { OnboardedState } from '@coach/engine/records'
import { formatPace, formatTime } from '@coach/engine/units'
import { isWithin } from '../goal/readings'
import { sentences } from './reply'
import type { Reply, Scene } from './reply'

export const SUGGEST_CHIP = 'What should I aim for?'

/** An unusual time is written with its hours, which is the one form that is taken without a question. */
export function setChip(sec: number, { goal }: OnboardedState): string {
  const isUnusual = sec < 3600 && !isWithin(sec, PLAUSIBLE_SECONDS[goal.distance])
  return `Set my target to ${isUnusual ? `0:${formatTime(sec).padStart(5, '0')}` : formatTime(sec)}`
}

function withPace(sec: number, { goal, profile }: OnboardedState): string {
  if (isTriathlon(goal.distance)) return formatTime(sec)
  return `${formatTime(sec)} (${formatPace((sec * 1000) / RUN_METRES[goal.distance], profile.units)})`
}

export function assess(sec: number, { state, clock }: Scene): Reply {
  const { verdict, reason, chance, testOffer } = assessTarget(state, sec, clock.today)
  const { targetTimeSec } = state.goal
  const isOwn = sec === targetTimeSec
  const { realistic } = suggestTargets(state, clock.today)
  const lead = isOwn ? `Your target is ${withPace(sec, state)}, which is` : `${withPace(sec, state)} would be`
  const text = sentences(
    `${lead} ${VERDICT_NAMES[verdict].toLowerCase()} for you.`,
    reason,
    chance !== null && `If you raced today, your chance would be ${formatChance(chance)}.`,
    testOffer,
    !isOwn &&
      (targetTimeSec ? `Your target is still ${formatTime(targetTimeSec)}.` : 'You have no target yet.'),
  )
  const options = [...(isOwn ? [] : [sec]), ...(verdict === 'unrealistic' ? [realistic] : [])]
  const chips = [...options.map((option) => setChip(option, state)), SUGGEST_CHIP]
  return { text, chips, discussedSec: isOwn ? null : sec, topic: 'assessment' }
}

export function suggest({ state, clock }: Scene): Reply {
  const { safe, likely, stretch } = suggestTargets(state, clock.today)
  const lines = [
    `Safe: ${withPace(safe, state)}`,
    `Likely: ${withPace(likely, state)}`,
    `Stretch: ${withPace(stretch, state)}`,
  ]
  return {
    text: [
      `For your ${DISTANCE_WORDS[state.goal.distance]} I would aim for ${formatTime(likely)}.`,
      lines.join('\n'),
      describeBasis(state),
    ].join('\n\n'),
    chips: [safe, likely, stretch].map((sec) => setChip(sec, state)),
    discussedSec: likely,
    topic: 'assessment',
  }
}

export function forecastReply({ state }: Scene): Reply {
  const { predictedSec, lowSec, highSec } = forecastFor(state, state.goal.distance)
  const text = sentences(
    `Your ${DISTANCE_WORDS[state.goal.distance]} forecast is ${withPace(predictedSec, state)}, with a range of ${formatTime(lowSec)} to ${formatTime(highSec)}.`,
    describeBasis(state),
    describeLikely(state),
  )
  return { text, chips: [SUGGEST_CHIP], discussedSec: predictedSec, topic: 'assessment' }
}
