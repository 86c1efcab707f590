import type { Paces } from '../library'
import type { SessionTemplate } from '../records'
import { minutesRange } from '../workout'
import { sumOf } from './history'
import { bestOf } from './week/days'
import { SHORTEST_SESSION, STEP } from './week/slots'

/** Lesser sessions are dropped before a long one loses more than the rest of this share. */
const LONG_KEPT = 0.85

/** Shortens sessions until they fit, and where that can't do it drops the least important. A long one gives way last. */
export function trim<Item extends { minutes: number; template?: SessionTemplate }>(
  items: Item[],
  limit: number,
  paces: Paces,
  importance: (item: Item) => number,
  isLong: (item: Item) => boolean,
): Item[] {
  const least = ({ template, minutes }: Item): number =>
    Math.min(
      minutes,
      template
        ? Math.max(minutesRange(template, paces).least, Math.min(SHORTEST_SESSION, template.durationMin))
        : 0,
    )
  const floor = (item: Item): number =>
    isLong(item) ? Math.max(least(item), item.minutes * LONG_KEPT) : least(item)
  const kept = [...items].sort((a, b) => importance(b) - importance(a))
  while (sumOf(kept, kept.length > 2 ? floor : least) > limit && kept.length > 0) kept.pop()
  for (let over = sumOf(kept, ({ minutes }) => minutes) - Math.max(0, limit); over > 0;) {
    const item = bestOf(kept, (each) => (each.minutes - least(each)) / (isLong(each) ? 100 : 1)) as Item
    const cut = Math.min(item.minutes % STEP || STEP, item.minutes - least(item))
    item.minutes -= cut
    over -= cut
  }
  return items.filter((item) => kept.includes(item))
}
