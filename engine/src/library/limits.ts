// PENDING(content)
import type { SessionTemplate } from '../records'
import type { Paces } from './paces'

/** The one-workout limits that a template breaks at these paces, in words. The planner withholds any that do. */
export function brokenLimits(_template: SessionTemplate, _paces: Paces): string[] {
  return []
}
