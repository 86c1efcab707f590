import { readFileSync } from 'node:fs'
import { flattenSteps, MIDDLING_PACES } from '../../../library'
import type { Sport, Step } from '../../../records'
import { readShorthand } from '..'

export const read = (sport: Sport, text: string) =>
  readShorthand(text, { sport, profile: { ...MIDDLING_PACES, units: 'metric' }, race: 'marathon' })

/** Each step of the main set as `800m`, `90s` or `12r`. */
export const effortsOf = (steps: Step[]) =>
  flattenSteps(steps).flatMap(({ kind, sec, m, reps }) =>
    kind !== 'work' ? [] : sec ? `${sec}s` : m ? `${m}m` : `${reps}r`,
  )

function writtenOut(efforts: string): string {
  const next = efforts.replace(/(\d+)x(?:\(([^()]*)\)|(\d\w+))/, (_, count, group, one) =>
    Array(Number(count))
      .fill(group ?? one)
      .join(' '),
  )
  return next === efforts ? efforts : writtenOut(next)
}

/** `efforts` is null for text that is no session. */
export const EXAMPLES = readFileSync(new URL('examples.txt', import.meta.url), 'utf8')
  .split('\n')
  .filter((line) => line && !line.startsWith('#'))
  .map((line) => {
    const [sport, efforts, text] = line.split(' | ') as [Sport, string, string]
    return {
      sport,
      text: text.replaceAll('\\n', '\n'),
      efforts: efforts === '-' ? null : writtenOut(efforts).split(' '),
    }
  })
