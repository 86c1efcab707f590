/** A weighted mean that passes over missing values. */
export class Mean {
  private sum = 0
  private weight = 0

  add(value: number | undefined, weight = 1): void {
    if (value === undefined || Number.isNaN(value)) return
    this.sum += value * weight
    this.weight += weight
  }

  get value(): number | undefined {
    return this.weight > 0 ? this.sum / this.weight : undefined
  }
}

type Measure<Item> = (item: Item) => number

export function sumOf<Item>(items: Item[], measure: Measure<Item>): number {
  return items.reduce((sum, item) => sum + measure(item), 0)
}

interface Timed {
  sec: number
}

/** The mean over time. */
export function meanOf<Item extends Timed>(
  items: Item[],
  measure: (item: Item) => number | undefined,
): number | undefined {
  const mean = new Mean()
  for (const item of items) mean.add(measure(item), item.sec)
  return mean.value
}

const MEDIAN_SAMPLE = 500

/** Passes over NaN. Of many values, an even sample will do. */
export function median(values: number[]): number | undefined {
  const stride = Math.ceil(values.length / MEDIAN_SAMPLE)
  const sample = values.filter((value, index) => index % stride === 0 && !Number.isNaN(value))
  return Float64Array.from(sample).sort()[sample.length >> 1]
}

/** The sum over the items from one index up to, but not including, another. */
export type Between = (from: number, to: number) => number

export function between<Item>(items: Item[], measure: Measure<Item>): Between {
  const sums = new Float64Array(items.length + 1)
  items.forEach((item, index) => (sums[index + 1] = (sums[index] as number) + measure(item)))
  return (from, to) => (sums[to] as number) - (sums[from] as number)
}

/** Visits, for each of `count` items, the shortest run that starts there and has at least this size. */
export function eachWindow(
  count: number,
  size: Between,
  least: number,
  visit: (from: number, to: number) => void,
): void {
  for (let from = 0, to = 0; from < count; from++) {
    while (to < count && size(from, to) < least) to++
    if (size(from, to) < least) return
    visit(from, to)
  }
}
