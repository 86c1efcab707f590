import { formatDay } from '../calendar'
import { isFinished, isOffered } from '../records'
import type { OnboardedState, PlannedSession } from '../records'
import { formatMinutes } from '../units'

/** What a write changed in the open sessions from today on, a sentence each, in the order of their days. */
export function planChanges(before: OnboardedState, after: OnboardedState): string[] {
  const open = ({ sessions }: OnboardedState): PlannedSession[] =>
    sessions.filter(
      (session) => session.date >= (after.asOf ?? '') && isOffered(session) && !isFinished(session),
    )
  const olds = open(before)
  const changes: [date: string, text: string][] = []
  const take = (isIt: (old: PlannedSession) => boolean): PlannedSession | undefined => {
    const at = olds.findIndex(isIt)
    return at < 0 ? undefined : olds.splice(at, 1)[0]
  }
  for (const { id, date, sport, name, durationMin, isOptional } of open(after)) {
    const old =
      take((each) => each.date === date && each.name === name) ??
      take((each) => each.id === id && (each.sport === sport || each.isPinned)) ??
      take((each) => each.date === date && each.sport === sport)
    const [day, length] = [formatDay(date), formatMinutes(durationMin)]
    if (!old) changes.push([date, `${day} gains ${name} (${length}).`])
    else if (old.date !== date) changes.push([date, `${name} moves from ${formatDay(old.date)} to ${day}.`])
    else if (old.name !== name) changes.push([date, `${day}: ${old.name} becomes ${name} (${length}).`])
    else if (old.durationMin !== durationMin)
      changes.push([date, `${day}: ${name} goes from ${formatMinutes(old.durationMin)} to ${length}.`])
    else if (old.isOptional !== isOptional)
      changes.push([date, `${day}: ${name} is ${isOptional ? 'now' : 'no longer'} optional.`])
  }
  const finished = new Set(after.sessions.filter(isFinished).map(({ id }) => id))
  for (const { id, date, name } of olds)
    if (!finished.has(id)) changes.push([date, `${formatDay(date)} loses ${name}.`])
  return changes.sort(([a], [b]) => (a < b ? -1 : a > b ? 1 : 0)).map(([, text]) => text)
}
