import type { Role, SessionTemplate, Sport } from '../../records'
import { sumOf } from '../history'
import type { PlanDay } from './days'

/** The part that a session plays in its week, most important first: trimming drops from the end. */
export const JOBS = [
  'long',
  'goalPace',
  'test',
  'opener',
  'hard',
  'brickRun',
  'easy',
  'technique',
  'strength',
  'mobility',
  'filler',
] as const
export type Job = (typeof JOBS)[number]

export const SHORTEST_SESSION = 20
/** Sessions come in steps of five minutes where they can. */
export const STEP = 5

/** A session in the making. */
export interface Slot {
  day: PlanDay
  job: Job
  sport: Sport
  roles: Role[]
  mayBeHard: boolean
  /** The minutes set aside for it, and in the end its length. */
  minutes: number
  /** The most that it may grow to. */
  most: number
  template?: SessionTemplate
  /** The ride that a brick's run follows. */
  after?: Slot
}

export function minutesOf(slots: Slot[]): number {
  return sumOf(slots, ({ minutes }) => minutes)
}

export function slotsOn(slots: Slot[], day: PlanDay): Slot[] {
  return slots.filter((slot) => slot.day === day)
}

export function roomOn(slots: Slot[], day: PlanDay): number {
  let room = day.minutes
  for (const slot of slots) if (slot.day === day) room -= slot.minutes
  return room
}

export function isRun(slot: Slot): boolean {
  return slot.sport === 'run' && slot.roles[0] !== 'walk'
}

export function isLongRun(slot: Slot): boolean {
  return slot.sport === 'run' && slot.job === 'long'
}

export const downToFive = (minutes: number): number => Math.floor(minutes / 5) * 5
export const upToFive = (minutes: number): number => Math.ceil(minutes / 5) * 5
export const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value))
