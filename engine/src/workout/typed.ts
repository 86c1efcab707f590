import { readResultTime, thresholdPaceFrom } from '../race'
import type { Sport } from '../records'
import {
  durationReadings,
  formatPace,
  formatSwimPace,
  parseDistance,
  parseNumber,
  parsePace,
  parseTime,
  unreadable,
} from '../units'
import type { Parsed } from '../units'
import type { TestProtocol, TestQuestion, TestResult } from './testResult'
import type { Display } from './text'

const LONGEST_MIN = 2880

/**
 * Whole minutes from what was typed for a session's length: "45", "45,5", "45 min", "1h30" or "1:30".
 * "12:30" is hours or minutes, whichever is nearer to `expectedMin`.
 */
export function readMinutes(text: string, expectedMin = 60): Parsed<number> {
  const readings = durationReadings(text)
  if (!readings.ok) return text.trim() ? readings : unreadable('Enter the minutes, such as 45.')
  const bare = /^\d+([.,]\d+)?$/.test(text.trim()) ? Number(text.replace(',', '.')) : undefined
  if (bare !== undefined && bare < 10 && !Number.isInteger(bare)) {
    return unreadable(
      `“${text.trim()}” could be hours or minutes. Enter whole minutes, or write it like 1h30.`,
    )
  }
  const offBy = (sec: number) => Math.abs(Math.log(sec / 60 / expectedMin))
  const [nearest = 0] = [...readings.value.seconds].sort((a, b) => offBy(a) - offBy(b))
  const minutes = Math.round(bare ?? nearest / 60)
  if (minutes < 1 || minutes > LONGEST_MIN) return unreadable('A session lasts from 1 minute to 48 hours.')
  return { ok: true, value: minutes }
}

/** Metres from a typed distance. A bare number is in the athlete's unit, and for a swim in the pool's. */
export function readDistance(text: string, sport: Sport, { units, pool }: Display): Parsed<number> {
  if (sport !== 'swim' || /[a-z]/i.test(text)) return parseDistance(text, units)
  const unit = pool === '25yd' ? 'yd' : 'm'
  const metres = parseDistance(`${text.trim()} ${unit}`, units)
  if (metres.ok && metres.value >= 20) return metres
  return unreadable(`Enter the swim in ${unit}, such as 1500, or add a unit, as in 1.5 km.`)
}

function readAnswer({ answer }: TestQuestion, text: string, { units }: Display): Parsed<number> {
  if (answer.type === 'runTime') {
    const time = readResultTime(text, answer.metres, units)
    return time.ok ? { ok: true, value: time.sec } : time
  }
  if (answer.type === 'swimTime')
    return parseTime(text, { least: answer.distance * 0.4, most: answer.distance * 5 })
  return answer.type === 'pace' ? parsePace(text, units) : parseNumber(text, /w|watts?/)
}

export type TestReading =
  { ok: true; result: TestResult; summary: string } | { ok: false; message: string; at: number }

/** A test's result from what was typed for each question. `at` is the question at fault. */
export function readTest(protocol: TestProtocol, texts: string[], display: Display): TestReading {
  const answers: number[] = []
  for (const [at, question] of protocol.questions.entries()) {
    const answer = readAnswer(question, texts[at] ?? '', display)
    if (!answer.ok) return { ok: false, message: answer.message, at }
    answers.push(answer.value)
  }
  const problem = protocol.problemWith?.(answers)
  if (problem) return { ok: false, message: problem, at: answers.length - 1 }
  const result = protocol.resultOf(answers, display.pool)
  const summary = result.run
    ? `Your threshold pace becomes ${formatPace(thresholdPaceFrom(result.run), display.units)}.`
    : result.cssSecPer100m === undefined
      ? `Your FTP becomes ${result.ftpW} W.`
      : `Your swim threshold pace becomes ${formatSwimPace(result.cssSecPer100m, display.pool)}.`
  return { ok: true, result, summary }
}
