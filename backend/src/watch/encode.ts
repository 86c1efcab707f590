import { createHash } from 'node:crypto'
import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder'
import type { FitEncoderField } from 'fit-file-parser/encoder'
import { Refusal } from '@coach/engine/records'
import type { Instant, Pool, SingleStep, Target } from '@coach/engine/records'
import { poolLengthM } from '@coach/engine/workout'
import { distinctNames, shortName } from './names'

/** What watches have been seen to take. The format itself documents no limits. */
const MOST_STEPS = 50
const NAME_BYTES = 31
const STEP_NAME_BYTES = 15
const NOTES_BYTES = 199

export interface WatchStep {
  name: string
  notes: string
  kind: SingleStep['kind']
  /** At most one of these, with `m` in true metres. With none, the step ends on the lap button. */
  sec?: number
  m?: number
  reps?: number
  target?: Target | { type: 'heartRate'; low: number; high: number }
  stroke?: keyof typeof STROKES
  kit?: keyof typeof KIT
  isExercise?: boolean
}
export type WatchNode = WatchStep | { repeat: number; steps: WatchNode[] }

/** FIT's sport and sub-sport numbers. */
const SPORTS = {
  run: [1, 0],
  walk: [11, 0],
  bike: [2, 0],
  pool: [5, 17],
  openWater: [5, 18],
  strength: [10, 20],
  mobility: [10, 19],
  cardio: [10, 26],
} as const

export interface WatchWorkout {
  /** Tells this workout from every other: a watch overwrites a file that has the same serial number. */
  key: string
  name: string
  sport: keyof typeof SPORTS
  pool?: Pool
  steps: WatchNode[]
}

const MESSAGE = { fileId: 0, workout: 26, step: 27, exerciseTitle: 264 }
const DURATION = { time: 0, distance: 1, lapButton: 5, repeat: 6, reps: 29 }
const TARGET = { speed: 0, heartRate: 1, none: 2, power: 4, stroke: 11 }
const STROKES = { freestyle: 0, backstroke: 1, breaststroke: 2, butterfly: 3, drill: 4, mixed: 5, medley: 6 }
const KIT = { fins: 1, paddles: 3, pullBuoy: 4 }
const INTENSITY = { work: 0, rest: 1, warmup: 2, cooldown: 3, recovery: 4 }
const WORKOUT_FILE = 5
const DEVELOPMENT_MAKER = 255
const UNKNOWN_CATEGORY = 0xfffe
/** Values up to these mean a percentage of FTP or of maximum heart rate. */
const WATTS_OFFSET = 1000
const BEATS_OFFSET = 100

const field = (baseType: FitBaseType, size: number) => (number: number, value: number) => ({
  number,
  size,
  baseType,
  value: Math.round(value),
})
const choice = field(FitBaseType.Enum, 1)
const short = field(FitBaseType.Uint16, 2)
const long = field(FitBaseType.Uint32, 4)
const serial = field(FitBaseType.Uint32z, 4)

/** `encodeInto` stops before a character that doesn't fit, and the spare byte is the terminator. */
function text(number: number, value: string, mostBytes: number): FitEncoderField {
  const bytes = new Uint8Array(mostBytes + 1)
  const { written } = new TextEncoder().encodeInto(value, bytes.subarray(0, mostBytes))
  return { number, size: written + 1, baseType: FitBaseType.String, value: bytes.subarray(0, written + 1) }
}

function durationFields({ sec, m, reps }: WatchStep): FitEncoderField[] {
  if (sec !== undefined) return [choice(1, DURATION.time), long(2, sec * 1000)]
  if (m !== undefined) return [choice(1, DURATION.distance), long(2, m * 100)]
  if (reps !== undefined) return [choice(1, DURATION.reps), long(2, reps)]
  return [choice(1, DURATION.lapButton)]
}

/** A target's type, value, low and high stand in four fields from `first`. A range has the value 0. */
function rangeFields(first: number, target: WatchStep['target']): FitEncoderField[] | null {
  const range = (type: number, low: number, high: number) => [
    choice(first, type),
    long(first + 1, 0),
    long(first + 2, low),
    long(first + 3, high),
  ]
  if (!target || target.type === 'rpe') return null
  const { type, low, high } = target
  if (type === 'power') return range(TARGET.power, low + WATTS_OFFSET, high + WATTS_OFFSET)
  if (type === 'heartRate') return range(TARGET.heartRate, low + BEATS_OFFSET, high + BEATS_OFFSET)
  // Speed is in mm/s, so its low end is the slower pace.
  const millimetres = type === 'pace' ? 1_000_000 : 100_000
  return range(TARGET.speed, millimetres / high, millimetres / low)
}

/** In a pool the stroke is the target, and the pace comes second. */
function targetFields({ target, stroke, kit }: WatchStep): FitEncoderField[] {
  if (!stroke) return rangeFields(3, target) ?? [choice(3, TARGET.none), long(4, 0)]
  return [
    choice(3, TARGET.stroke),
    long(4, STROKES[stroke]),
    ...(kit ? [choice(9, KIT[kit])] : []),
    ...(rangeFields(19, target) ?? []),
  ]
}

function singleSteps(nodes: WatchNode[]): WatchStep[] {
  return nodes.flatMap((node) => ('repeat' in node ? singleSteps(node.steps) : node))
}

/** FIT has no nesting: a repeat is a step after its block that points back at the block's first step. */
function stepMessages(nodes: WatchNode[], exercises: string[]): FitEncoderField[][] {
  const names = distinctNames(
    singleSteps(nodes).map(({ name }) => name),
    STEP_NAME_BYTES,
  )
  const messages: FitEncoderField[][] = []
  const add = (node: WatchNode): void => {
    if ('repeat' in node) {
      const first = messages.length
      node.steps.forEach(add)
      messages.push([choice(1, DURATION.repeat), long(2, first), long(4, node.repeat)])
      return
    }
    messages.push([
      text(0, names.get(node.name)!, STEP_NAME_BYTES),
      ...durationFields(node),
      ...targetFields(node),
      choice(7, INTENSITY[node.kind]),
      text(8, node.notes, NOTES_BYTES),
      ...(node.isExercise ? [short(10, UNKNOWN_CATEGORY), short(11, exercises.indexOf(node.name))] : []),
    ])
  }
  nodes.forEach(add)
  return messages
}

export function encodeWorkout(workout: WatchWorkout, now: Instant): Uint8Array {
  const exercises = [
    ...new Set(singleSteps(workout.steps).flatMap(({ name, isExercise }) => (isExercise ? name : []))),
  ]
  const steps = stepMessages(workout.steps, exercises)
  if (steps.length === 0) throw new Refusal(`${workout.name} has no steps to send.`, 'conflict')
  if (steps.length > MOST_STEPS) {
    throw new Refusal(
      `${workout.name} has ${steps.length} steps, and a watch takes ${MOST_STEPS}.`,
      'conflict',
    )
  }
  const [sport, subSport] = SPORTS[workout.sport]
  const { pool } = workout
  const encoder = new FitEncoder()
    .writeMessage(MESSAGE.fileId, [
      choice(0, WORKOUT_FILE),
      short(1, DEVELOPMENT_MAKER),
      short(2, 0),
      serial(3, (createHash('sha256').update(workout.key).digest().readUInt32BE() % 0xfffffffe) + 1),
      long(4, FitEncoder.toFitTimestamp(new Date(now))),
    ])
    .writeMessage(MESSAGE.workout, [
      choice(4, sport),
      choice(11, subSport),
      short(6, steps.length),
      text(8, shortName(workout.name, NAME_BYTES), NAME_BYTES),
      ...(pool ? [short(14, poolLengthM(pool) * 100), choice(15, pool === '25yd' ? 1 : 0)] : []),
    ])
  steps.forEach((fields, index) => encoder.writeMessage(MESSAGE.step, [short(254, index), ...fields]))
  // Without its title, a watch is reported to show only "Go" for an exercise.
  const titles = [...distinctNames(exercises, NAME_BYTES).values()]
  titles.forEach((title, index) =>
    encoder.writeMessage(MESSAGE.exerciseTitle, [
      short(254, index),
      short(0, UNKNOWN_CATEGORY),
      short(1, index),
      text(2, title, NAME_BYTES),
    ]),
  )
  return encoder.close()
}
