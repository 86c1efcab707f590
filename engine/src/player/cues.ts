import { isEndurance } from '../records'
import type { SingleStep, Sport } from '../records'
import { formatShortAmount, formatTarget } from '../workout'
import type { Display } from '../workout'
import { secondsLeft } from './playback'
import type { Position } from './playback'
import type { Station } from './stations'

export interface Cue {
  /** The same for as long as nothing new is to be said. */
  key: string
  words: string
  /** Work and rest feel different, for those who can't hear or see the phone. */
  buzz: 'work' | 'ease' | 'finish' | null
}

const WARNING_SEC = 10
const SHORTEST_WARNED_SEC = 30
/** A step that has run this long when it is announced was joined late, as after a locked screen. */
const LATE_MS = 3000

/** A player that has waited this long, at its end or for a tap, says nothing more when the app opens. */
const FORGOTTEN_MS = 3_600_000

const UNIT_WORDS: Record<string, string> = {
  h: 'hour',
  min: 'minute',
  s: 'second',
  km: 'kilometre',
  mi: 'mile',
  m: 'metre',
  yd: 'yard',
  W: 'watt',
}

/** Speech engines read "5 m" and "4:30" each in their own way, so units and times are spelled out. */
function spoken(text: string): string {
  return text
    .replace(/\/(km|mi)\b/, (_, unit: string) => ` per ${UNIT_WORDS[unit]}`)
    .replace(/\/100 (m|yd)\b/, ' per hundred')
    .replace(
      /(\d+):(\d\d)/g,
      (_, minutes: string, sec: string) => `${minutes} ${sec === '00' ? 'flat' : sec.replace(/^0/, 'oh ')}`,
    )
    .replace(
      /([\d.]+) (h|min|s|km|mi|m|yd|W)\b/g,
      (_, count: string, unit: string) => `${count} ${UNIT_WORDS[unit]}${count === '1' ? '' : 's'}`,
    )
    .replace(/–/g, ' to ')
}

function stepWords(station: Station, stepMs: number, sport: Sport, display: Display): string {
  const { kind, label, sec, target, rounds } = station
  const isLate = sec !== undefined && stepMs > LATE_MS
  const shown: SingleStep = isLate ? { ...station, sec: secondsLeft(sec, stepMs) } : station
  const round = kind === 'work' ? rounds.at(-1) : undefined
  const hasRange = target && kind === 'work' && isEndurance(sport)
  const parts = [
    round && (round.round === round.of ? 'Last one' : `${round.round} of ${round.of}`),
    spoken(label),
    `${spoken(formatShortAmount(shown, sport, display))}${isLate ? ' left' : ''}`,
    hasRange && spoken(formatTarget(target, display)),
  ]
  return `${parts.filter(Boolean).join('. ')}.`
}

/** What to say now: the step as it starts, what comes next shortly before it ends, and the finish. */
export function cueAt(
  stations: readonly Station[],
  { at, stepMs }: Position,
  sport: Sport,
  display: Display,
): Cue | null {
  const [station, next] = [stations[at], stations[at + 1]]
  if (station?.sec === undefined && stepMs > FORGOTTEN_MS) return null
  if (!station) return { key: 'finish', words: 'Session complete. Well done.', buzz: 'finish' }
  const { sec = 0 } = station
  const left = secondsLeft(sec, stepMs)
  if (sec >= SHORTEST_WARNED_SEC && left <= WARNING_SEC)
    return {
      key: `${at} ending`,
      words: `${left} ${left === 1 ? 'second' : 'seconds'}${next ? `, then ${spoken(next.label)}` : ' to go'}.`,
      buzz: null,
    }
  return {
    key: `${at}`,
    words: stepWords(station, stepMs, sport, display),
    buzz: station.kind === 'work' ? 'work' : 'ease',
  }
}
