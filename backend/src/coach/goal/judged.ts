import type { Mention } from '../language'
import type { Reading } from './readings'

export type Role =
  | 'wanted'
  | 'asked' // the subject of a question, or a mere possibility
  | 'unclear' // could be a target, with too little to say that it is
  | 'rejected' // the old value, or one that is turned down
  | 'past'
  | 'others' // someone else's
  | 'fact'
  | 'otherRace'
  | 'leg'
  | 'training' // a workout's length, sleep, the week's hours
  | 'timeOfDay'

export const SIDE_ROLES: Role[] = ['training', 'timeOfDay', 'leg', 'otherRace']

export interface Candidate {
  mention: Mention
  /** The finish time that it would stand for, with any bound or change worked in. */
  reading: Reading
  isChange: boolean
  weight: number
}

export interface Judged extends Candidate {
  role: Role
}

export const secOf = ({ reading }: Judged): number | null => (reading.kind === 'time' ? reading.sec : null)
