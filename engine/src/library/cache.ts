import type { SessionTemplate } from '../records'
import type { Paces } from './paces'
import { someStep } from './steps'

/** Bounds memory on a server that sees every pace. */
const MOST_PACES_A_TEMPLATE = 256
const POOL_KEYS = { '25m': 0, '50m': 1000, '25yd': 2000 }

/**
 * Remembers `compute` by the one pace that can change a template's timing, so that a session made of
 * minutes is worked out once for all athletes. Results are shared: treat them as read-only.
 */
export function cachedByPaces<T>(
  compute: (template: SessionTemplate, paces: Paces) => T,
): (template: SessionTemplate, paces: Paces) => T {
  const cache = new WeakMap<SessionTemplate, { hasDistance: boolean; results: Map<number, T> }>()
  return (template, paces) => {
    let entry = cache.get(template)
    if (!entry) {
      entry = {
        hasDistance: someStep(template.steps, (step) => step.m !== undefined),
        results: new Map(),
      }
      cache.set(template, entry)
    }
    let key = 0
    if (entry.hasDistance && template.sport === 'swim')
      key = (paces.cssSecPer100m ?? 0) + POOL_KEYS[paces.pool]
    else if (entry.hasDistance) key = paces.thresholdPaceSecPerKm ?? 0
    let result = entry.results.get(key)
    if (result === undefined) {
      if (entry.results.size >= MOST_PACES_A_TEMPLATE) entry.results.clear()
      entry.results.set(key, (result = compute(template, paces)))
    }
    return result
  }
}
