import { ZONE_NAMES } from '../../library'
import { isEndurance } from '../../records'
import type { SingleStep, Step, Zone } from '../../records'
import { KIND_LABELS } from '../labels'
import { hasUse } from './clauses'
import { Unread } from './context'
import type { Context } from './context'
import { raceZone } from './figures'
import { EXACTNESS } from './intensities'
import type { Kinds } from './kinds'
import { exerciseIn, labelOf } from './labels'
import { intensityOf, isBlock } from './sets/items'
import type { Item, Leaf, Stage } from './sets/items'

interface Finished extends Context {
  work: Kinds['work']
  text: string
}

/** Swimmers and lifters stop for a timed break, a runner where the text says so, and a rider pedals on. */
function isStill(leaf: Leaf, { sport }: Context): boolean {
  if (!leaf.isBreak || leaf.size.measure !== 'sec' || sport === 'bike') return false
  return (
    sport !== 'run' || (leaf.words.some((word) => word.intensity?.isStill) && !hasUse(leaf, 'gentle', 'walk'))
  )
}

/** Where the text names no intensity, a repetition is hard. A step on its own, and the running of a run-walk, is easy. */
function unstatedZone(leaf: Leaf, label: string, { sport, work, text }: Finished): Zone {
  if (!isEndurance(sport)) return sport === 'strength' ? 3 : 1
  const isRunWalk = leaf.size.measure === 'sec' && /^run(ning)?$/i.test(label) && /walk/i.test(text)
  if (isRunWalk || (work.size === 1 && !leaf.leadsSet)) return 2
  return sport === 'swim' ? 3 : 4
}

/** How the step's range is found. No pace is made up for a step that names none: it goes by effort. */
function rangeOf(leaf: Leaf, zone: Zone, { sport }: Context): Partial<SingleStep> {
  const stated = intensityOf(leaf.words)
  const { target, percent, goalPace } = stated ?? {}
  if (target) return { ...(percent && { percent }), target }
  const saysByEffort = leaf.words.some(
    ({ intensity }) =>
      intensity?.byEffort &&
      (intensity === stated || intensity.exactness === EXACTNESS.manner || intensity.isRelative),
  )
  // Watts hold on a hill, and paces don't.
  const isOverruled = sport === 'bike' && (percent ?? goalPace) !== undefined
  if (!isEndurance(sport) || (!stated && zone > 2) || (saysByEffort && !isOverruled))
    return { byEffort: true }
  return goalPace ? { goalPace } : percent ? { percent } : {}
}

function singleStep(leaf: Leaf, stage: Stage, finished: Finished): SingleStep {
  const { sport, work, text } = finished
  const size = { [leaf.size.measure]: leaf.size.value }
  if (isStill(leaf, finished)) return { kind: 'rest', zone: 1, label: KIND_LABELS.rest, ...size }
  const kind = work.has(leaf) ? 'work' : stage === 'main' ? 'recovery' : stage
  const typed = labelOf(leaf.words, text)
  if (kind === 'work' && !isEndurance(sport) && !typed && (work.size > 1 || leaf.leadsSet))
    throw new Unread(leaf.clause, 'names no exercise, as in 3 x 10 squats.')

  const intensity = intensityOf(leaf.words)
  const stated = intensity?.goalPace ? (intensity.zone ?? raceZone(finished.race, sport)) : intensity?.zone
  const unstated =
    kind === 'work' ? unstatedZone(leaf, typed, finished) : kind === 'warmup' && !leaf.isBreak ? 2 : 1
  const zone = kind === 'recovery' && intensity?.use === 'gentle' ? 1 : (stated ?? unstated)
  const breakName = leaf.clause.between === 'sets' ? 'Break between sets' : KIND_LABELS.recovery
  const plainName =
    kind !== 'work'
      ? leaf.isBreak
        ? breakName
        : KIND_LABELS[kind]
      : stated || zone < 3
        ? ZONE_NAMES[zone]
        : 'Effort'
  // The library's "Butterfly" is a stretch.
  const exercise =
    sport === 'bike' || leaf.isBreak || (sport === 'swim' && /^butterfly/i.test(typed))
      ? undefined
      : exerciseIn(typed)
  return {
    kind,
    zone,
    label: typed || plainName,
    ...size,
    ...rangeOf(leaf, zone, finished),
    ...(exercise && { exercise }),
  }
}

export function stepsOf(items: Item[], { stages, work }: Kinds, text: string, context: Context): Step[] {
  const finished = { ...context, work, text }
  const convert = (item: Item, stage: Stage): Step[] => {
    if (!isBlock(item)) return [singleStep(item, stage, finished)]
    const steps = item.items.flatMap((each) => convert(each, stage))
    return item.count === 1 ? steps : [{ repeat: item.count, steps }]
  }
  return items.flatMap((item, at) => convert(item, stages[at]!))
}
