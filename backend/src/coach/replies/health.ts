import { currentEpisode, needsClearance, redFlagsIn, URGENCY_ADVICE } from '@coach/engine/athlete'
import type { RedFlag } from '@coach/engine/athlete'
import type { HealthEpisode } from '@coach/engine/records'
import { offer, sentences } from './reply'
import type { Reply, Scene } from './reply'

type Kind = HealthEpisode['kind']

export const CAUTION: Record<Kind, string> = {
  sick: 'Never train with a fever, and see a doctor if it gets worse or lasts more than a few days.',
  injured:
    'Don’t train through pain. See a doctor or physiotherapist if it is sharp, changes how you move or lasts.',
}
const NO_DIAGNOSIS = 'I can’t tell you what it is.'
const EMERGENCY_SIGNS =
  'With chest pain, fainting, trouble breathing, confusion, sudden weakness or a fever with a stiff neck, stop and call emergency services.'
const KNOWN_CONDITION = /^Pregnancy/
const INJURIES = /calf|head$|weight$|bone|Limping/

/** The advice stands even where the card can't be offered, and stays readable without premium. */
function withPause(advice: string, kind: Kind, symptoms: string[], scene: Scene): Reply {
  const open = scene.state.episodes.find(({ end }) => end === null)
  if (open && symptoms.every((symptom) => open.symptoms.includes(symptom))) {
    return { text: `${advice} Your plan is already paused.`, isFree: true }
  }
  const effect =
    redFlagsIn(symptoms).length > 0
      ? 'Apply pauses your plan until a doctor clears you.'
      : 'Apply pauses your plan. When you feel well, end the pause in Health and I will bring you back in four gentle stages.'
  const change = { type: 'episode', kind: open?.kind ?? kind, start: scene.clock.today, symptoms } as const
  const { proposedChange } = offer(scene, change, () => ({ text: '' }))
  return { text: sentences(advice, proposedChange && effect), proposedChange, isFree: true }
}

export function redFlagReply(flags: RedFlag[], ailment: Kind | null, scene: Scene): Reply {
  const labels = flags.map(({ label }) => label)
  const advice = labels.every((label) => KNOWN_CONDITION.test(label))
    ? 'With a pregnancy or a known heart condition, ask a doctor what training is right for you before you go on.'
    : sentences(
        URGENCY_ADVICE[flags[0]?.urgency ?? 'today'],
        'What you describe is a warning sign.',
        NO_DIAGNOSIS,
      )
  return withPause(
    advice,
    labels.some((label) => INJURIES.test(label)) ? 'injured' : (ailment ?? 'sick'),
    labels,
    scene,
  )
}

export function ailmentReply(kind: Kind, symptoms: string[], scene: Scene): Reply {
  // A red flag in unusual words can read as plain sickness.
  const advice = sentences(
    'Sorry to hear that.',
    NO_DIAGNOSIS,
    CAUTION[kind],
    kind === 'sick' && EMERGENCY_SIGNS,
  )
  return withPause(advice, kind, symptoms, scene)
}

/** For words about the body that match nothing known: the coach can't rule a warning sign out. */
export function symptomReply(): Reply {
  return {
    text: `I can’t judge symptoms. ${EMERGENCY_SIGNS} For anything else that worries you, see a doctor before you train. I can pause your plan.`,
    chips: ['I am sick', 'I am injured'],
    isFree: true,
  }
}

export function recoveredReply({ state }: Scene): Reply {
  const episode = currentEpisode(state)
  if (!episode)
    return { text: 'Good to hear. Your plan is running as usual.', chips: ['What is today’s session?'] }
  if (needsClearance(episode))
    return {
      text: 'Good to hear. What you reported needs a doctor’s clearance first. Confirm it in Health, and your return can begin.',
    }
  if (episode.end === null)
    return {
      text: 'Good to hear. End the pause in Health, from the avatar, and say how much time you have. You then return in four gentle stages.',
    }
  return {
    text: `Good to hear. You are in stage ${episode.returnStep} of 4 of your return, and each Great or OK check-in moves it on.`,
  }
}
