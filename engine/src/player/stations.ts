import { isRepeat } from '../library'
import { isEndurance } from '../records'
import type { SingleStep, Sport, Step } from '../records'

/** A step as it comes up, with the round of each repeat that it is in, outermost first. */
export interface Station extends SingleStep {
  rounds: { round: number; of: number }[]
}

export function stationsOf(steps: readonly Step[], rounds: Station['rounds'] = []): Station[] {
  return steps.flatMap((step) =>
    isRepeat(step)
      ? Array.from({ length: step.repeat }, (_, at) =>
          stationsOf(step.steps, [...rounds, { round: at + 1, of: step.repeat }]),
        ).flat()
      : { ...step, rounds },
  )
}

/** "Set 2 of 3 · Rep 1 of 4", or the part of the session where the step is in no repeat. */
export function placeOf({ rounds, kind }: Station, sport: Sport): string {
  const names = isEndurance(sport) ? ['Block', 'Set', 'Rep'] : ['Block', 'Round', 'Set']
  const part =
    kind === 'warmup' ? 'Warm-up' : kind === 'cooldown' ? 'Cool-down' : rounds.length > 0 ? [] : 'Main set'
  return [part, rounds.map(({ round, of }, at) => `${names.at(at - rounds.length)} ${round} of ${of}`)]
    .flat()
    .join(' · ')
}
