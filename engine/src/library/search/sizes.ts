import type { Role, SessionTemplate } from '../../records'
import { MIDDLING_PACES } from '../paces'
import type { Paces } from '../paces'
import { flattenSteps, totalMetres } from '../steps'
import { FARTHEST_M, isUnbroken, minutesOf, suitsDistance, usualLength } from './lengths'
import type { SearchIndex } from './searchIndex'

const BEST = 20
/** Every athlete here runs, so a distance without a sport is a run's first. */
const RUN_LEAD = 10
/** How far a session may be from the length or distance that was asked for. */
const LEEWAY = 0.12
/** Seldom what someone who only names a length is after. */
const OCCASIONAL: Role[] = ['test', 'opener', 'comeback', 'offBike']

/** A session as written, at one athlete's paces. */
interface Size {
  template: SessionTemplate
  minutes: number
  isUnbroken: boolean
  /** How much a near length or distance counts for it. */
  share: number
  /** Worked out for the first search by distance. */
  reach: Reach | undefined
}

interface Reach {
  metres: number
  /** Of its efforts above zone 2. */
  effortMetres: number
  /** The most that easy time usually stretches it to. */
  farthest: number
}

const known = new WeakMap<SearchIndex, WeakMap<Paces, Size[]>>()

function sizesOf(index: SearchIndex, paces: Paces): Size[] {
  if (!known.has(index)) known.set(index, new WeakMap())
  const byPaces = known.get(index)!
  if (!byPaces.has(paces)) {
    const sizes = index.templates.map((template) => ({
      template,
      minutes: minutesOf(template, paces),
      isUnbroken: isUnbroken(template),
      share: template.byChoice || OCCASIONAL.includes(template.role) ? 0.75 : 1,
      reach: undefined,
    }))
    byPaces.set(paces, sizes)
  }
  return byPaces.get(paces)!
}

function reachOf({ sport, steps, role, equipment, isClassic }: SessionTemplate, paces: Paces): Reach {
  if (!(sport in FARTHEST_M) || (sport === 'run' && equipment.includes('pool')))
    return { metres: 0, effortMetres: 0, farthest: 0 }
  const metres = totalMetres(steps, sport, paces)
  if (role === 'long') return { metres, effortMetres: 0, farthest: isClassic ? metres : metres * 1.5 }
  const efforts = flattenSteps(steps).filter(({ kind, zone }) => kind === 'work' && zone >= 3)
  return { metres, effortMetres: totalMetres(efforts, sport, paces), farthest: metres }
}

/** Falls from 1 to 0.75 as `value` strays up to `leeway` from `wanted`, and is 0 beyond. */
function nearness(value: number, wanted: number, leeway: number): number {
  const miss = Math.abs(value - wanted) / leeway
  return miss <= 1 ? 1 - miss / 4 : 0
}

function scored(index: SearchIndex, paces: Paces, scoreOf: (size: Size) => number): Float32Array {
  const sizes = sizesOf(index, paces)
  const scores = new Float32Array(sizes.length)
  for (let place = 0; place < sizes.length; place++) scores[place] = scoreOf(sizes[place]!)
  return scores
}

export function boundScores(
  least: number,
  most: number,
  index: SearchIndex,
  paces: Paces = MIDDLING_PACES,
): Float32Array {
  return scored(index, paces, ({ minutes }) => Number(minutes >= least && minutes <= most))
}

export function lengthScores(
  wanted: number,
  index: SearchIndex,
  paces: Paces = MIDDLING_PACES,
): Float32Array {
  const leeway = Math.max(5, wanted * LEEWAY)
  return scored(index, paces, ({ template, minutes, isUnbroken, share }) => {
    const near = BEST * share * nearness(minutes, wanted, leeway)
    const takesIt = isUnbroken && usualLength(template, wanted) === wanted
    return takesIt ? Math.max(near, BEST - (template.role === 'easy' ? 0.3 : 0.5)) : near
  })
}

/** An unbroken session over that very distance comes first, then efforts that add up to it, then whole sessions. */
export function distanceScores(
  wanted: number,
  index: SearchIndex,
  paces: Paces = MIDDLING_PACES,
): Float32Array {
  const leeway = wanted * LEEWAY
  return scored(index, paces, (size) => {
    const { template } = size
    const lead = template.sport === 'run' ? RUN_LEAD : 0
    if (size.isUnbroken) {
      const isEveryday = template.role === 'easy' || template.role === 'long'
      return suitsDistance(template, wanted, paces) ? BEST - (isEveryday ? 0 : 0.5) + lead : 0
    }
    const { metres, effortMetres, farthest } = (size.reach ??= reachOf(template, paces))
    const stretched = wanted > metres && wanted < farthest ? 9 : 0
    const near = Math.max(
      15 * nearness(effortMetres, wanted, leeway),
      13 * nearness(metres, wanted, leeway),
      stretched,
    )
    return near && size.share * near + lead
  })
}
