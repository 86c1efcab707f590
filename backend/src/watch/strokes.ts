import type { SingleStep } from '@coach/engine/records'
import type { WatchStep } from './encode'

/** The first that matches a step's exercise or label. A watch can't count the lengths of a drill, so it is told. */
const STROKES: [NonNullable<WatchStep['stroke']>, RegExp][] = [
  ['drill', /kick|scull|drill|dog.paddle|(single|one).arm|glide|switch|catch.up|fingertip|somersault/i],
  ['medley', /medley|\bIM\b/],
  ['mixed', /any stroke|choice|mixed/i],
  ['backstroke', /\bback(stroke)?\b/i],
  ['breaststroke', /\bbreast/i],
  ['butterfly', /\b(butter)?fly\b/i],
]

const KIT: [NonNullable<WatchStep['kit']>, RegExp][] = [
  ['fins', /\bfins\b/i],
  ['paddles', /\bpaddles\b/i],
  ['pullBuoy', /\bpull\b/i],
]

export function strokeOf({ exercise = '', label }: SingleStep): Pick<WatchStep, 'stroke' | 'kit'> {
  const first = <Name>(table: [Name, RegExp][]) =>
    table.find(([, words]) => words.test(`${exercise} ${label}`))?.[0]
  return { stroke: first(STROKES) ?? 'freestyle', kit: first(KIT) }
}
