import { weekdayIndex, weeksBetween } from '../../calendar'
import { templateOf } from '../../library'
import type { Day, OnboardedState, SessionTemplate } from '../../records'

/** As long as the state holds them, so that a forecast is what comes. */
const WEEKS_REMEMBERED = 6
const weekNumber = (day: Day): number => weeksBetween('1970-01-05', day)

/** What the season has held before the week of `now`. */
export class Memory {
  readonly counts: Map<string, number>
  private readonly latest = new Map<string, { week: number; template: SessionTemplate }>()
  onSundays: { date: Day; template: SessionTemplate }[] = []
  private week = 0

  constructor(
    { sessions, progress, goal }: OnboardedState,
    public now: Day,
  ) {
    this.moveTo(now)
    this.counts = new Map(Object.entries(progress.timesPlanned))
    for (const { date, prescribed } of sessions) {
      const template = date < now && date >= (progress.levelsUntil ?? '') && templateOf(prescribed)
      if (template) this.add(date, template, date >= goal.startedOn && !prescribed.own)
    }
  }

  moveTo(now: Day): void {
    this.now = now
    this.week = weekNumber(now)
  }

  add(date: Day, template: SessionTemplate, isCounted: boolean): void {
    const met = { week: weekNumber(date), template }
    if (isCounted) this.counts.set(template.id, this.times(template) + 1)
    this.latest.set(template.family, met)
    if (template.raceDistance) this.latest.set(template.sport, met)
    if (weekdayIndex(date) === 6) this.onSundays.push({ date, template })
  }

  times({ id }: SessionTemplate): number {
    return this.counts.get(id) ?? 0
  }

  /** The latest session of a family, or for a sport its latest at race pace. */
  last(key: string): SessionTemplate | undefined {
    return this.weeksSince(key) <= WEEKS_REMEMBERED ? this.latest.get(key)?.template : undefined
  }

  weeksSince(key: string): number {
    const met = this.latest.get(key)
    return Math.min(WEEKS_REMEMBERED + 1, met ? this.week - met.week : Infinity)
  }
}
