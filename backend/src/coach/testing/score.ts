import type { Distance } from '@coach/engine/records'
import { racer, say } from './conversation'

/** A conversation, and the target that its last answer should propose: null for none. */
export interface Phrase {
  kind: string
  distance: Distance
  currentSec: number | null
  say: string[]
  expectSec: number | null
}

export const OUTCOMES = ['right', 'wrong time', 'missed', 'false proposal'] as const

export function score(phrase: Phrase) {
  const answer = say(racer(phrase.distance, phrase.currentSec), ...phrase.say)
  const gotSec = answer.proposedChange?.type === 'targetTime' ? answer.proposedChange.targetTimeSec : null
  const miss = phrase.expectSec === null ? 'false proposal' : gotSec === null ? 'missed' : 'wrong time'
  const outcome: (typeof OUTCOMES)[number] = gotSec === phrase.expectSec ? 'right' : miss
  return { phrase, outcome, gotSec, answer: answer.text }
}
