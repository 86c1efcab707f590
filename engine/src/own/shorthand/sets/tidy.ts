import { hasBody, isBreak, isCounted, isPlain, isTime } from '../clauses'
import type { Clause } from '../clauses'
import { intensityOf, isEasy } from './items'

const LEAST_TOTAL_M = 500

/** "(plus 10 min wu and 10 min cd)" holds steps like any others. */
function withoutFrameBrackets(clauses: Clause[]): Clause[] {
  const isFrame = (clause: Clause): boolean =>
    !isCounted(clause) && clause.countsAfter.length === 0 && clause.group!.some(({ section }) => section)
  return clauses.flatMap((clause) => (clause.group && isFrame(clause) ? clause.group : clause))
}

/** "Main set 1500", "Warm-up (400):" and "200 cd (1,950 m)" state a total, which is no step. */
function withoutTotals(clauses: Clause[]): Clause[] {
  const hasMain = clauses.some(({ section }) => section === 'main')
  return clauses.flatMap((clause, at): Clause[] => {
    if (isCounted(clause)) return [clause]
    const before = clauses[at - 1]
    const next = clauses[at + 1]
    const isHeading = clause.opensSection && next && hasBody(next) && !next.section
    if (
      isHeading &&
      clause.section === 'main' &&
      next.lines > 0 &&
      clause.amount &&
      clause.words.length === 0
    )
      return [{ ...clause, amount: undefined }]
    const [inside, more] = clause.group ?? []
    if (!inside?.amount || more || !isPlain(inside) || isCounted(inside)) return [clause]
    if (isHeading && (next.link === 'colon' || next.indent > clause.indent || (next.lines > 0 && hasMain)))
      return [{ ...clause, group: undefined }]
    const { value, scale } = inside.amount
    const endsLine = clause.link === 'none' && (!next || next.lines > 0)
    return endsLine && scale === 1 && value >= LEAST_TOTAL_M && value > (before?.amount?.value ?? Infinity)
      ? []
      : [clause]
  })
}

/** A repetition's time, as "3:55" or "84". */
const isSplit = ({ amount }: Clause): boolean =>
  amount?.unit === 'clock' ||
  (amount !== undefined && !amount.unit && amount.value > 25 && amount.value < 100)

/** In "8 x 400 (4 at 10k, 4 at 5k)" and "3 x 1k (4:00, 3:55, 3:50)" the brackets share out the repetitions. */
function withRemarks(clauses: Clause[]): Clause[] {
  return clauses.map((clause, at) => {
    const { group = [] } = clause
    const isTimeEach = group.length > 2 && group.every((each) => isPlain(each) && isSplit(each))
    const shares = isTimeEach
      ? group.length
      : clause.group?.reduce(
          (sum, each) => sum + (each.amount && !each.amount.unit && !isPlain(each) ? each.amount.value : NaN),
          0,
        )
    return shares !== undefined && shares === clauses[at - 1]?.counts.at(-1)?.count
      ? { ...clause, group: undefined, isPart: true }
      : clause
  })
}

/** In "5 x 800 (3:10), 400 jog" the set has its break, so the time in brackets is a target. */
function withTargetTimes(clauses: Clause[]): Clause[] {
  return clauses.map((clause, at) => {
    const [before, next, after] = [clauses[at - 1], clauses[at + 1], clauses[at + 2]]
    const [time, more] = clause.group ?? []
    if (!time || more || !isTime(time) || !isPlain(time) || isCounted(clause) || !next?.amount) return clause
    const isJog =
      isEasy(next) &&
      !isTime(next) &&
      next.amount.value <= (before?.amount?.value ?? 0) &&
      next.amount.scale === 1
    const hasBreak = (isBreak(next) || isJog) && !next.section && next.between !== 'sets' && next.lines === 0
    const endsSets = !after || after.section || isEasy(after) || !hasBody(after)
    const isTarget = before?.counts.length === 1 && before.amount && !isTime(before) && hasBreak && endsSets
    return isTarget ? { ...time, lead: 'in' } : clause
  })
}

/** "2 x 10 min + 5 x 45s (2 min / 75s rec)" lists one break for each set. */
function withListedBreaks(clauses: Clause[]): Clause[] {
  const end = clauses.findLastIndex(isCounted) + 1
  const start = clauses.findLastIndex((each, at) => at < end && !(isCounted(each) && each.amount)) + 1
  const after = clauses.findIndex((each, at) => at > end && each.link !== 'slash')
  const listEnd = after < 0 ? clauses.length : after
  const list = clauses[end]?.group ?? clauses.slice(end, listEnd)
  const [named, ...others] = list.filter((each) => !isPlain(each))
  const isOneEach = end - start > 1 && list.length === end - start && list.every((each) => each.amount)
  if (!isOneEach || !named || !isBreak(named) || named.between || others.length > 0) return clauses
  const sets = clauses
    .slice(start, end)
    .flatMap((set, at): Clause[] => [
      set,
      { ...list[at]!, words: named.words, lead: named.lead, link: 'with', lines: 0 },
    ])
  return [...clauses.slice(0, start), ...sets, ...clauses.slice(listEnd)]
}

/** A warm-up that is mentioned after the efforts still comes first. */
function withWarmUpFirst(clauses: Clause[]): Clause[] {
  const at = clauses.findIndex(({ section }) => section === 'warmup')
  const warmUp = clauses[at]
  if (!warmUp || warmUp.group) return clauses
  const isEffort = (each: Clause): boolean =>
    isCounted(each) || (hasBody(each) && !isEasy(each) && !isPlain(each) && warmUp.lines === 0)
  const isLate =
    clauses.slice(0, at).some(isEffort) &&
    clauses.slice(at + 1).every((each) => each.section === 'cooldown' || !hasBody(each))
  return isLate ? [...(warmUp.amount ? [warmUp] : []), ...clauses.filter((each) => each !== warmUp)] : clauses
}

/** "2 km wu and cd" is the first step and the last. */
function withBothEnds(clauses: Clause[]): Clause[] {
  const both = clauses.find((clause) => clause.section === 'bothEnds' && hasBody(clause))
  const others = clauses.filter((clause) => clause.section !== 'bothEnds')
  if (!both) return others
  const end = (section: 'warmup' | 'cooldown'): Clause => ({
    ...both,
    section,
    opensSection: false,
    link: 'stop',
  })
  return [
    end('warmup'),
    ...others.map((clause, at) => (at === 0 ? { ...clause, link: 'stop' as const } : clause)),
    end('cooldown'),
  ]
}

/** The time in "meet at the track 6:45", or in an opening "Track 19:00.", is a time of day. */
const isTimeOfDay = (clause: Clause, [first, second]: Clause[]): boolean =>
  (clause.isNews ??
    (clause === first && isPlain(clause) && clause.words.length > 0 && second?.link === 'stop')) &&
  !isCounted(clause) &&
  clause.amount?.unit === 'clock' &&
  clause.amount.value >= 5 * 60 &&
  !intensityOf(clause.words)

/** The 24 of "Thanks to the 24 who marshalled!": a small number with no unit, in a sentence about something else. */
const isSmallTalk = (clause: Clause, next: Clause | undefined): boolean =>
  clause.amount !== undefined &&
  !clause.amount.unit &&
  clause.amount.value < 100 &&
  isPlain(clause) &&
  clause.counts.length + clause.countsAfter.length === 0 &&
  clause.words.filter((word) => word.isUnknown).length > 2 &&
  (clause.link === 'stop' || clause.lines > 0) &&
  (!next || next.link === 'stop' || next.lines > 0)

/** The clauses in the order in which they are done, without those that only look like steps. */
export function tidied(written: Clause[]): Clause[] {
  const steps = withoutTotals(
    withoutFrameBrackets(
      written.filter((clause, at) => !isTimeOfDay(clause, written) && !isSmallTalk(clause, written[at + 1])),
    ),
  )
  return withWarmUpFirst(withBothEnds(withListedBreaks(withRemarks(withTargetTimes(steps)))))
}
