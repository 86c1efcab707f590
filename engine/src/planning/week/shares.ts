import type { Intensity } from '../intensity'
import { isNormalWeek } from '../season'
import type { Brief } from './brief'
import type { Budget } from './budget'
import { exchanged, exchangesIn } from './exchanges'
import type { Exchange } from './exchanges'
import { mainSetsOf, NO_SETS, plus, pointsOver, pointsUnder } from './mix'
import type { MainSets } from './mix'
import type { Slot } from './slots'

const MOST_POINTS = 5
/** Going under this counts for nothing, so that level and variety choose among the weeks that are near enough. */
const NEAR_ENOUGH = 4
const COST_OF_A_POINT = 4

function setsOf({ state }: Brief, slots: Slot[]): MainSets {
  return slots.reduce(
    (sum, { template, minutes }) =>
      template ? plus(sum, mainSetsOf(template, state.profile, minutes)) : sum,
    NO_SETS,
  )
}

/** What the best of these exchanges could add, taking each figure from whichever is best at it. */
function mostGainOf(exchanges: Exchange[]): MainSets {
  const most = (of: (change: MainSets) => number): number =>
    Math.max(0, ...exchanges.map(({ change }) => of(change)))
  return {
    ...NO_SETS,
    all: -most(({ all }) => -all),
    mid: most(({ mid }) => mid),
    high: most(({ high }) => high),
  }
}

/** The ways of one or two exchanges that bring the week within the limit, cheapest first. */
function waysWithin(
  exchanges: Exchange[],
  week: MainSets,
  shares: Intensity,
  mayStayUnder: boolean,
): Exchange[][] {
  const under = (sets: MainSets): number => (mayStayUnder ? 0 : pointsUnder(sets, shares))
  const mostGain = mostGainOf(exchanges)
  const found: { made: Exchange[]; cost: number }[] = []
  const consider = (after: MainSets, first: Exchange, second?: Exchange): void => {
    const stray = Math.max(under(after), pointsOver(after, shares))
    if (stray > MOST_POINTS) return
    const cost = first.cost + (second?.cost ?? 0) + COST_OF_A_POINT * Math.max(stray, NEAR_ENOUGH)
    found.push({ made: second ? [first, second] : [first], cost })
  }
  exchanges.forEach((first, at) => {
    const after = plus(week, first.change)
    if (under(plus(after, mostGain)) > MOST_POINTS) return
    consider(after, first)
    for (let other = 0; other < at; other++) {
      const second = exchanges[other] as Exchange
      if (second.slot === first.slot) break
      consider(plus(after, second.change), first, second)
    }
  })
  return found.sort((a, b) => a.cost - b.cost).map(({ made }) => made)
}

/**
 * Templates are chosen before lengths are set, so a finished week can miss its intensity shares. One or two sessions
 * are then exchanged. Where the limits keep the week short of a share, it still goes over none.
 */
export function holdShares(brief: Brief, slots: Slot[], budget: Budget): Slot[] {
  if (!isNormalWeek(brief)) return slots
  const week = setsOf(brief, slots)
  const isOver = pointsOver(week, brief.intensity) > MOST_POINTS
  if (week.all === 0 || (!isOver && pointsUnder(week, brief.intensity) <= MOST_POINTS)) return slots
  const exchanges = exchangesIn(brief, budget, slots)
  for (const mayStayUnder of isOver ? [false, true] : [false]) {
    for (const made of waysWithin(exchanges, week, brief.intensity, mayStayUnder)) {
      const next = exchanged(brief, budget, slots, made)
      if (next) return next
    }
  }
  return slots
}
