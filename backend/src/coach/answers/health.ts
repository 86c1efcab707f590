import { COMMON_SYMPTOMS, currentEpisode, needsClearance, URGENCY_ADVICE } from '@coach/engine/athlete'
import type { RedFlag } from '@coach/engine/athlete'
import type { HealthEpisode } from '@coach/engine/records'
import { held, propose } from '../cards/propose'
import { sentences } from '../reply'
import type { Answer, Reply, Scene } from '../reply'
import type { Match } from '../topics/likeness'
import { featuresOf } from '../topics/terms'

type Kind = HealthEpisode['kind']

const CAUTION: Record<Kind, string> = {
  sick: 'Never train with a fever, and see a doctor if it gets worse or lasts more than a few days.',
  injured: 'Don’t train through pain. See a doctor or physio if it is sharp, changes how you move or lasts.',
}
const NO_DIAGNOSIS = 'I can’t tell you what it is.'
const EMERGENCY_SIGNS = `With chest pain, fainting, trouble breathing, confusion, sudden weakness or a fever with a stiff neck, stop and call emergency services.`

/** The advice stands even where the card can't be offered, and stays readable without premium. */
function withPause(advice: string, kind: Kind, symptoms: string[], until: string, scene: Scene): Reply {
  const open = scene.state.episodes.find(({ end }) => end === null)
  if (open && symptoms.every((symptom) => open.symptoms.includes(symptom)))
    return { text: `${advice} Your plan is already paused.`, isFree: true }
  const card = propose(scene, { type: 'episode', kind: open?.kind ?? kind, start: scene.today, symptoms })
  const text = sentences(advice, card.proposedChange && `Apply pauses your plan until ${until}.`)
  return { ...card, text, topic: null, isFree: true }
}

/** From this chance on, a message that got another answer may still be a report of an ailment. */
const DOUBTFUL = 0.12
const kindOf = ({ of }: { of?: string }): Kind => (of === 'injury' ? 'injured' : 'sick')

function ailmentIn(text: string): Kind | null {
  const words = featuresOf(text)
  return words.has('ILLNESS') ? 'sick' : words.has('BODY') && words.has('HARM') ? 'injured' : null
}

export function redFlagReply(flags: RedFlag[], scene: Scene): Reply {
  const labels = flags.map(({ label }) => label)
  const advice = labels.every((label) => label.startsWith('Pregnancy'))
    ? 'With a pregnancy or a known heart condition, ask a doctor what training is right for you before you go on.'
    : `${URGENCY_ADVICE[flags[0]?.urgency ?? 'today']} What you describe is a warning sign. ${NO_DIAGNOSIS}`
  const kind = /calf|head\b|bear weight|bone|Limping/.test(labels.join()) ? 'injured' : ailmentIn(scene.text)
  return withPause(advice, kind ?? 'sick', labels, 'a doctor clears you', scene)
}

/** Whatever else a message asks, sickness or pain in it gets a word of caution and a way to pause. */
export function withCaution(reply: Reply, matches: Match[], { text }: Scene): Reply {
  const near = matches.find(({ topic, chance }) => topic.then === 'ailment' && chance >= DOUBTFUL)?.topic
  const kind = ailmentIn(text) ?? (near && kindOf(near))
  if (!kind || reply.isFree) return reply
  const caution = !reply.text.includes('doctor') && CAUTION[kind]
  const chips = [`I am ${kind}`, ...(reply.chips ?? [])]
  return { ...reply, text: sentences(reply.text, caution, near && kind === 'sick' && EMERGENCY_SIGNS), chips }
}

const ailment: Answer = (scene) => {
  const kind = kindOf(scene)
  const isNamed = (name: string): boolean => new RegExp(`(?<!\\bno )\\b${name}`, 'i').test(scene.text)
  // A red flag in unusual words can read as plain sickness.
  const signs = kind === 'sick' && EMERGENCY_SIGNS
  const advice = sentences('Sorry to hear that.', NO_DIAGNOSIS, CAUTION[kind], signs)
  const symptoms = COMMON_SYMPTOMS[kind].filter(isNamed)
  return withPause(advice, kind, symptoms, 'you tell me that you are well', scene)
}

/** The coach can't rule a warning sign out in words about the body that it does not know. */
const symptom: Answer = () => ({
  text: `I can’t judge symptoms. ${EMERGENCY_SIGNS} For anything else that worries you, see a doctor before you train.`,
  chips: ['I am sick', 'I am injured'],
  isFree: true,
})

const recovered: Answer = (scene) => {
  const episode = currentEpisode(scene.state)
  if (!episode) return 'Good to hear. Your plan is running as usual.'
  if (needsClearance(episode))
    return 'What you reported needs a doctor’s clearance first. Confirm it in Health.'
  if (episode.end) return `Good to hear. You are in stage ${episode.returnStep} of 4 of your return.`
  const lead = 'Good to hear. I can end the pause, and bring you back in four gentle stages.'
  return propose(scene, [held('episodeEnded', { episodeId: episode.id })], lead)
}

export const HEALTH: Record<string, Answer> = {
  ailment,
  symptom,
  recovered,
  niggle: () => `I can’t diagnose yours. ${CAUTION.injured}`,
}
