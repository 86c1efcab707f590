import { assessTarget, DISTANCE_WORDS, forecastFor } from '@coach/engine/race'
import { roundingFor, suggestTargets, undoOf } from '@coach/engine/race'
import { isTriathlon, targetTimeSchema } from '@coach/engine/records'
import { formatTime, spellTime } from '@coach/engine/units'
import { isUndo, undoProblem } from '@coach/engine/writes'
import { held, propose } from '../cards/propose'
import { GOAL_NOUN } from '../goal/cues'
import { directionIn } from '../goal/directions'
import type { Direction } from '../goal/directions'
import type { GoalIntent } from '../goal/intent'
import { FEASIBILITY } from '../language/moods'
import type { Answer, Reply, Scene } from '../reply'
import { isAboutTarget } from '../situation'
import { assess, setChips, suggest } from './verdicts'

const refused = (cause: string): Reply => ({ text: `${cause} Nothing has changed.`, topic: 'target' })

function problemWith(sec: number): Reply | null {
  const message = targetTimeSchema.safeParse(sec).error?.issues[0]?.message
  return message ? refused(message) : null
}

function offerTarget(sec: number | null, scene: Scene): Reply {
  const { state, today, situation } = scene
  const from = state.goal.targetTimeSec
  const withdrawn = situation.offer?.proposedChange?.type === 'targetTime' ? situation.offer : undefined
  const stands = sec
    ? `${formatTime(sec)} is already your target, so it stays.`
    : 'You have no target to clear.'
  if (sec === from) return { text: stands, topic: 'target', withdrawn }
  const card = (lead: string): Reply => propose(scene, { type: 'targetTime', targetTimeSec: sec }, lead)
  if (sec === null)
    return { ...card('Without a target, goal pace and race plan follow the forecast.'), topic: 'target' }
  const gap = from
    ? `, ${spellTime(Math.abs(from - sec))} ${sec < from ? 'faster' : 'slower'} than your target now`
    : ''
  const { realistic } = suggestTargets(state)
  const isTooFar = assessTarget(state, sec, today).verdict === 'unrealistic' && realistic !== from
  const reply = card(`Here is what ${formatTime(sec)} would mean${gap}. Nothing changes until you tap Apply.`)
  return { ...reply, chips: isTooFar ? setChips(scene, realistic) : [], discussedSec: sec, topic: 'target' }
}

function askForTime(direction: Direction | null, scene: Scene): Reply {
  const { state, situation } = scene
  const from = situation.discussedSec ?? state.goal.targetTimeSec
  const { safe, likely, stretch } = suggestTargets(state)
  const step = (from ? roundingFor(from) : 0) * (direction === 'faster' ? -5 : 5)
  const options = direction && from ? [from + step, from + 2 * step] : [safe, likely, stretch]
  const example = isTriathlon(state.goal.distance) ? 'a finish time' : 'a finish time or a pace'
  const text = `${direction && from ? `How much ${direction} than ${formatTime(from)}? Give me the difference, or` : 'What would you like to aim for? Give me'} ${example}.`
  const chips = setChips(scene, ...options.filter((sec) => sec > 0))
  return { text, chips, discussedSec: situation.discussedSec, topic: 'target', isUnsure: true }
}

function choose(options: number[], scene: Scene): Reply {
  const [first = 0, second] = options
  const far = `I read that as ${spellTime(Math.max(0, first))}, which is far from any usual ${DISTANCE_WORDS[scene.state.goal.distance]} time. Is it what you mean? If not, give me the time again.`
  const text = second ? `Do you mean ${options.map(formatTime).join(' or ')}?` : far
  const [chips, discussedSec] = [setChips(scene, ...options), second ? null : first]
  return problemWith(first) ?? { text, chips, discussedSec, isUnsure: true, topic: 'target' }
}

export function keep({ state: { goal }, situation }: Scene): Reply {
  const isOfTarget = isAboutTarget(situation) && goal.targetTimeSec
  const text = `All right. Your ${isOfTarget ? `target stays at ${formatTime(isOfTarget)}` : 'plan stays as it is'}.`
  return { text, withdrawn: situation.offer ?? undefined, topic: isAboutTarget(situation) ? 'target' : null }
}

/** Takes back the last card that was applied, or else the last change of target. */
export function undo(scene: Scene): Reply {
  const { state, situation, text } = scene
  if (situation.offer) return keep(scene)
  const card = state.messages.findLast(
    (each) => each.changeId && !each.undone && !isUndo(each.proposedChange),
  )
  const [changeId, earlier] = [card?.changeId ?? '', undoOf(state)]
  const isMeant =
    card?.proposedChange?.type === 'targetTime' ? !undoProblem(state, changeId) : !GOAL_NOUN.test(text)
  const lead = 'I can undo the last card that you applied, which puts everything back as it was.'
  if (card && isMeant) return propose(scene, [held('changeUndone', { changeId })], lead)
  return earlier ? offerTarget(earlier.targetTimeSec, scene) : { text: 'There is no applied card to undo.' }
}

export const showTarget: Answer = (scene) => {
  const sec = (!GOAL_NOUN.test(scene.text) && scene.situation.discussedSec) || scene.state.goal.targetTimeSec
  return sec
    ? assess(sec, scene)
    : { ...suggest(scene), text: `You have no target yet. ${suggest(scene).text}` }
}

const NOT_A_TIME =
  /\b(?:goal|target)(?: time)? (?:to|is|as) (?:be )?(?!something|the|that|my|too|a\b)([a-z]+)$/

/** A message about the target in which the goal-time reader found no time to take. */
export const target: Answer = (scene) => {
  const { text, message } = scene
  if (message.clauses.some(({ mood }) => mood === 'question') && FEASIBILITY.test(text))
    return showTarget(scene)
  const direction = directionIn(text.replace('aim higher', 'faster').replace('aim lower', 'slower'))
  const word = !direction && NOT_A_TIME.exec(text)?.[1]
  if (word) return refused(`“${word}” is not a time. Give me one such as 3:45:00 or 22:30.`)
  return GOAL_NOUN.test(text) || direction ? askForTime(direction, scene) : null
}

export function targetReply(intent: GoalIntent, scene: Scene): Reply {
  const { state, situation } = scene
  switch (intent.kind) {
    case 'setTarget':
      return problemWith(intent.sec) ?? offerTarget(intent.sec, scene)
    case 'assess':
      return problemWith(intent.sec) ?? assess(intent.sec, scene)
    case 'confirmTarget': {
      const text = `Do you want ${formatTime(intent.sec)} as your race target?`
      const chips = [...setChips(scene, intent.sec), 'No, leave it']
      return { text, chips, discussedSec: intent.sec, topic: 'assessment', isUnsure: true }
    }
    case 'chooseTarget':
      return choose(intent.options, scene)
    case 'badTarget':
      return refused(intent.message)
    case 'askTarget':
      return askForTime(intent.direction, scene)
    case 'takeSuggestion': {
      const forecast = forecastFor(state, state.goal.distance).predictedSec
      return offerTarget({ ...suggestTargets(state), forecast }[intent.which], scene)
    }
    case 'repeatOffer':
      return { text: 'Tap Apply on the card above. I change nothing by myself.', topic: situation.topic }
    case 'clearTarget':
      return offerTarget(null, scene)
    default:
      return { undo, keep }[intent.kind](scene)
  }
}
