import { isEndurance } from '../../../records'
import { hasBody, isBreak, isCounted, isPlain, isTime } from '../clauses'
import type { Clause } from '../clauses'
import { Unread } from '../context'
import type { Context } from '../context'
import { addUnsizedBreak, lastEfforts } from './breaks'
import { readPart } from './included'
import { intensityOf, isEasy, leavesOf } from './items'
import type { Item } from './items'
import { describe, remark, timesDone } from './level'
import type { Level, Reading } from './level'
import { NO_LENGTH, opensRepeat, readRepeat, repeatBack } from './repeats'
import { outlineOf } from './stages'
import { readStep } from './step'
import { habitsOf } from './units'

/** Brackets beside a step go on about that step. Any others hold steps of their own. */
function readBrackets(level: Level, reading: Reading): void {
  const { items } = level
  const clause = level.clauses[level.at]!
  const group = clause.group!
  const isBeside =
    items.length > 0 && clause.lines === 0 && (['none', 'with'].includes(clause.link) || isBreak(clause))
  if (isBeside && !clause.section && clause.countsAfter.length === 0 && !group.some(isCounted)) {
    // "4 x 4 x 200 (30s/3min)" gives the break between repetitions, then that between sets.
    if (group.length === 2 && (group.every(isPlain) || group.every(isEasy))) group[1]!.between = 'sets'
    group.at(-1)!.between ??= clause.between
    readLevel({ clauses: group, at: 0, items, count: level.count, isAside: true }, reading)
    return isBreak(clause) && clause.link === 'comma' ? undefined : describe(lastEfforts(items), clause.words)
  }
  const inner = reading.itemsOf(group, timesDone(clause, level))
  describe(
    leavesOf(inner).filter((leaf) => !leaf.isBreak),
    clause.words,
  )
  items.push(...inner.map((item) => ({ ...item, stage: reading.stages.get(clause) })))
}

/** Words with no length: a heading, a break such as "walk back", or more about the efforts before them. */
function readWords({ clauses, at, items }: Level, { context }: Reading): void {
  const clause = clauses[at]!
  const next = clauses[at + 1]
  const unsized = clause.words.find(({ intensity }) => intensity?.share ?? intensity?.isTimed)?.intensity
  // In "full recovery, 4 min" the length follows.
  const isSizedNext =
    !unsized?.share &&
    next?.lines === 0 &&
    !isCounted(next) &&
    !next.section &&
    isTime(next) &&
    (isPlain(next) || isBreak(next))
  if (unsized && !isSizedNext) return addUnsizedBreak(items, clause, unsized, context)
  const isHeading =
    next !== undefined && (next.link === 'colon' || (clause.lines > 0 && !isBreak(next) && !next.section))
  const isRestful = isBreak(clause) || (isEasy(clause) && clause.link !== 'none' && !clause.isAboutAll)
  if (isRestful && leavesOf(items).at(-1)?.isBreak) return
  if (clause.section || isHeading || clause.link === 'then') return
  if (isRestful || items.at(-1)?.stage === 'warmup') remark(lastEfforts(items), clause)
  else if (clause.link !== 'stop' || intensityOf(clause.words))
    describe(lastEfforts(items, clause), clause.words)
}

/** "60 min turbo session" on top of the sets themselves. */
function isTitle({ clauses, at, items }: Level): boolean {
  const clause = clauses[at]!
  const next = clauses[at + 1]
  if (!clause.isTitle || !clause.amount || !next || items.length > 0 || clause.countsAfter.length > 0)
    return false
  // "800s tonight, 7 reps"
  if (clause.isPlural && isCounted(next) && !hasBody(next) && !next.counts[0]!.isSets) return false
  const standsApart = next.lines > 0 || next.link === 'colon' || isCounted(next)
  return standsApart && clauses.slice(at + 1).some((each) => isCounted(each) || each.section)
}

function readClause(level: Level, reading: Reading): void {
  const clause = level.clauses[level.at]!
  if ((clause.isPart && readPart(level, reading)) || (!isCounted(clause) && isTitle(level))) return
  if (isCounted(clause) && (clause.amount || clause.group || opensRepeat(level)))
    return readRepeat(level, reading)
  if (isCounted(clause)) {
    const { isAfter, isSets } = clause.counts[0]!
    if (!isAfter && !isSets && clause.words.length > 0) throw new Unread(clause, NO_LENGTH)
    repeatBack(
      level,
      clause,
      clause.counts.map((each) => ({ ...each, isRepeat: true })),
      reading,
    )
  }
  if (clause.group) readBrackets(level, reading)
  else if (clause.amount) readStep(level, reading)
  else readWords(level, reading)
  repeatBack(level, clause, clause.countsAfter, reading)
}

function readLevel(level: Level, reading: Reading): Item[] {
  for (; level.at < level.clauses.length; level.at++) readClause(level, reading)
  return level.items
}

/** "CSS set:" or "Squats:" describes the steps under it that say nothing themselves. */
function applyHeadings(items: Item[], { clauses, headings, context }: Reading): void {
  for (const item of items) {
    if (item.stage === 'warmup' || item.stage === 'cooldown') continue
    const heading =
      headings.get(clauses.findLast(({ from }) => from <= item.clause.from) ?? item.clause) ?? []
    for (const leaf of leavesOf([item])) {
      if (leaf.isBreak || leaf.isFiller || intensityOf(leaf.words)) continue
      const namesExercise = !isEndurance(context.sport) && leaf.words.length === 0
      leaf.words.unshift(...heading.filter((word) => namesExercise || word.intensity))
    }
  }
}

/** Folds clauses into steps and repeats. */
export function setsOf(written: Clause[], context: Context): Item[] {
  const reading: Reading = {
    ...outlineOf(written),
    context,
    habits: habitsOf(written),
    itemsOf: (clauses, count) => readLevel({ clauses, at: 0, items: [], count }, reading),
  }
  const items = reading.itemsOf(reading.clauses, 1)
  applyHeadings(items, reading)
  return items
}
