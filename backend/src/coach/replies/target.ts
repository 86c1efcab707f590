import {
  assessTarget,
  DISTANCE_WORDS,
  forecastFor,
  roundingFor,
  suggestTargets,
  undoOf,
} from '@coach/engine/race'
import { isTriathlon, targetTimeSchema } from '@coach/engine/records'
import { formatTime, spellTime } from '@coach/engine/units'
import type { Direction } from '../goal/directions'
import type { GoalIntent } from '../goal/intent'
import { isAboutTarget } from '../situation'
import { assess, setChip, suggest, SUGGEST_CHIP } from './outlook'
import { offer, sentences } from './reply'
import type { Reply, Scene } from './reply'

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

function keep({ state, situation }: Scene): Reply {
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
    topic: isAboutTarget(situation) ? 'target' : null,
  }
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
    case 'showTarget': {
      if (targetTimeSec) return assess(targetTimeSec, scene)
      const suggestion = suggest(scene)
      return { ...suggestion, text: `You have no target yet. ${suggestion.text}` }
    }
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
