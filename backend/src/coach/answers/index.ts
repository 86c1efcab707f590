import { againstTarget, finishOf } from '@coach/engine/athlete'
import { needsNewGoal } from '@coach/engine/planning'
import { formatTime } from '@coach/engine/units'
import * as days from '../cards/days'
import * as habits from '../cards/habits'
import * as races from '../cards/race'
import * as recording from '../cards/record'
import * as changes from '../cards/sessions'
import { joined } from '../reply'
import type { Answer, Reply, Scene } from '../reply'
import * as figures from './figures'
import { HEALTH } from './health'
import * as outlook from './outlook'
import * as race from './race'
import * as record from './record'
import * as season from './season'
import * as sessions from './sessions'
import { keep, showTarget, target, undo } from './target'
import { suggest } from './verdicts'
import * as whatIf from './whatIf'

/** Once the race is run, its target, pacing and outlook are no longer true of anything. */
export function raceIsOver({ state, today }: Scene): Reply | null {
  if (!needsNewGoal(state, today)) return null
  const race = state.sessions.find(({ isRace, date }) => isRace && date === state.goal.raceDate)
  const [sec, aim] = [race && finishOf(state, race), state.goal.targetTimeSec]
  const finish = sec && joined(', ', `: you finished in ${formatTime(sec)}`, aim && againstTarget(sec, aim))
  const text = `Your race is over${finish || ''}. Name your next one and its date, or take an off-season.`
  return { text, chips: ['Start off-season'] }
}

const chips = ['What is today’s session?', 'How does my week look?', 'Am I on track?']

const TALK: Record<string, Answer> = {
  starters: () => ({ text: '', chips }),
  decline: () => ({ text: '', chips, isUnsure: true }),
  thanks: ({ situation: { offer, topic } }) => ({
    text: offer ? 'The card waits for you.' : 'Any time.',
    topic,
  }),
}

const ofTheRace = Object.entries<Answer>({ ...race, ...outlook, ...whatIf, suggest, showTarget, target })

/** What a topic's `then` can name. */
export const ANSWERS = new Map<string, Answer>([
  ...Object.entries({ ...days, ...habits, ...races, ...recording, ...changes, keep, undo }),
  ...Object.entries({ ...figures, ...HEALTH, ...record, ...season, ...sessions, ...TALK }),
  ...ofTheRace.map(([name, answer]) => [name, (scene: Scene) => raceIsOver(scene) ?? answer(scene)] as const),
])
