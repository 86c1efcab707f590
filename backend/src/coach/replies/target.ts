import {
  assessTarget,
  describeBasis,
  describeLikely,
  DISTANCE_WORDS,
  forecastFor,
  formatChance,
  PLAUSIBLE_SECONDS,
  roundingFor,
  RUN_METRES,
  suggestTargets,
  undoOf,
  VERDICT_NAMES,
} from '@coach/engine/race'
import { isTriathlon, targetTimeSchema } from '@coach/engine/records'
import type { OnboardedState } from '@coach/engine/records'
import { formatPace, formatTime, spellTime } from '@coach/engine/units'
import type { Direction } from '../goal/changes'
import type { GoalIntent } from '../goal/intent'
import { isWithin } from '../goal/readings'
import { offer, sentences } from './reply'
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

function problemWith(sec: number): Reply | null {
  const message = targetTimeSchema.safeParse(sec).error?.issues[0]?.message
  return message ? { text: `${message} Nothing has changed.`, topic: 'target' } : null
}

function propose(sec: number, scene: Scene): Reply {
  const { state, clock, situation } = scene
  const from = state.goal.targetTimeSec
  if (sec === from) {
    const withdrawn = situation.offer?.proposedChange?.type === 'targetTime' ? situation.offer : undefined
    return { text: `${formatTime(sec)} is already your target, so it stays.`, topic: 'target', withdrawn }
  }
  return (
    problemWith(sec) ??
    offer(scene, { type: 'targetTime', targetTimeSec: sec }, () => {
      const { verdict } = assessTarget(state, sec, clock.today)
      const gap =
        from &&
        `, ${spellTime(Math.abs(from - sec))} ${sec < from ? 'faster' : 'slower'} than your target now`
      const { realistic } = suggestTargets(state, clock.today)
      return {
        text: `Here is what ${formatTime(sec)} would mean${gap || ''}. Nothing changes until you tap Apply.`,
        chips: verdict === 'unrealistic' && realistic !== from ? [setChip(realistic, state)] : [],
        discussedSec: sec,
        topic: 'target',
      }
    })
  )
}

function assess(sec: number, { state, clock }: Scene): Reply {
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

function suggest({ state, clock }: Scene): Reply {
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

function askForTime(direction: Direction | null, { state, clock, situation }: Scene): Reply {
  const fromSec = situation.discussedSec ?? state.goal.targetTimeSec
  const { safe, likely, stretch } = suggestTargets(state, clock.today)
  const step = (fromSec ? roundingFor(fromSec) : 0) * (direction === 'faster' ? -5 : 5)
  const options = direction && fromSec ? [fromSec + step, fromSec + 2 * step] : [safe, likely, stretch]
  const example = isTriathlon(state.goal.distance) ? 'a finish time' : 'a finish time or a pace'
  const text =
    direction && fromSec
      ? `How much ${direction} than ${formatTime(fromSec)}? Give me the difference, or ${example}.`
      : sentences(
          fromSec !== null && `We are at ${formatTime(fromSec)}.`,
          `What would you like to aim for? Give me ${example}.`,
        )
  const chips = options.filter((sec) => sec > 0).map((sec) => setChip(sec, state))
  return { text, chips, discussedSec: situation.discussedSec, topic: 'target' }
}

function choose(options: number[], { state }: Scene): Reply {
  const [first = 0] = options
  const text =
    options.length > 1
      ? `Do you mean ${options.map(formatTime).join(' or ')}?`
      : `I read that as ${spellTime(Math.max(0, first))}, which is far from any usual ${DISTANCE_WORDS[state.goal.distance]} time. Is it what you mean? If not, give me the time again.`
  const reply: Reply = { text, chips: options.map((sec) => setChip(sec, state)), topic: 'target' }
  return problemWith(first) ?? { ...reply, discussedSec: options.length === 1 ? first : null }
}

function clear(scene: Scene): Reply {
  if (scene.state.goal.targetTimeSec === null)
    return { text: 'You have no target, so there is nothing to clear.', chips: [SUGGEST_CHIP] }
  return offer(scene, { type: 'targetTime', targetTimeSec: null }, () => ({
    text: 'Without a target, your goal pace and race plan follow the forecast. Tap Apply to clear it.',
    topic: 'target',
  }))
}

export function keep({ state, situation }: Scene): Reply {
  const { targetTimeSec } = state.goal
  const withdrawn = situation.offer ?? undefined
  if (withdrawn && withdrawn.proposedChange?.type !== 'targetTime')
    return { text: 'All right. Your plan stays as it is.', withdrawn }
  const text = targetTimeSec
    ? `All right. Your target stays at ${formatTime(targetTimeSec)}.`
    : 'All right. Nothing changes.'
  return {
    text,
    withdrawn,
    topic: situation.topic === 'assessment' || situation.topic === 'target' ? 'target' : null,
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

export function targetReply(intent: GoalIntent, scene: Scene): Reply {
  const { state, clock, situation } = scene
  const { targetTimeSec } = state.goal
  switch (intent.kind) {
    case 'setTarget':
      return propose(intent.sec, scene)
    case 'assess':
      return problemWith(intent.sec) ?? assess(intent.sec, scene)
    case 'confirmTarget': {
      const text = `Do you want ${formatTime(intent.sec)} as your race target?`
      return {
        text,
        chips: [setChip(intent.sec, state), 'No, leave it'],
        discussedSec: intent.sec,
        topic: 'assessment',
      }
    }
    case 'chooseTarget':
      return choose(intent.options, scene)
    case 'badTarget':
      return { text: `${intent.message} Nothing has changed.`, chips: [SUGGEST_CHIP], topic: 'target' }
    case 'askTarget':
      return askForTime(intent.direction, scene)
    case 'takeSuggestion':
      return propose(
        intent.which === 'forecast'
          ? forecastFor(state, state.goal.distance).predictedSec
          : suggestTargets(state, clock.today)[intent.which],
        scene,
      )
    case 'clearTarget':
      return clear(scene)
    case 'suggest':
      return suggest(scene)
    case 'showTarget':
      return targetTimeSec
        ? assess(targetTimeSec, scene)
        : { ...suggest(scene), text: `You have no target yet. ${suggest(scene).text}` }
    case 'undo': {
      const undo = undoOf(state)
      return undo
        ? undo.targetTimeSec === null
          ? clear(scene)
          : propose(undo.targetTimeSec, scene)
        : keep(scene)
    }
    case 'repeatOffer':
      return {
        text: 'Tap Apply on the card above, and it is done. I change nothing by myself.',
        topic: situation.topic,
      }
    case 'keep':
      return keep(scene)
  }
}
