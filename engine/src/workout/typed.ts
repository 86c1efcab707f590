import { impossibleResult, readResultTime, thresholdPaceFrom } from '../race'
import {
  loggedActivitySchema,
  LONGEST_EFFORT_SEC,
  LONGEST_TYPED_METRES,
  profileFieldsSchema,
} from '../records'
import type { ActivitySport } from '../records'
import {
  durationReadings,
  formatDistance,
  formatPace,
  formatSwimPace,
  parseDistance,
  parseNumber,
  parsePace,
  parseTime,
  poolUnitMetres,
  poolUnitName,
  unitMetres,
  unitName,
  unreadable,
} from '../units'
import type { Parsed } from '../units'
import type { TestProtocol, TestQuestion, TestResult } from './testResult'
import type { Display } from './text'

/**
 * Seconds from what was typed for a workout's length: "45", "45,5", "45 min", "1h30" or "1:30".
 * "12:30" is hours or minutes, whichever is nearer to `expectedMin`.
 */
export function readDuration(text: string, expectedMin = 60): Parsed<number> {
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
  const sec = Math.round(bare === undefined ? nearest : bare * 60)
  if (sec < 60 || sec > LONGEST_EFFORT_SEC) return unreadable('A session lasts from 1 minute to 48 hours.')
  return { ok: true, value: sec }
}

/** The same, in whole minutes. */
export function readMinutes(text: string, expectedMin = 60): Parsed<number> {
  const sec = readDuration(text, expectedMin)
  return sec.ok ? { ok: true, value: Math.round(sec.value / 60) } : sec
}

/** What a bare number means in a distance field: the athlete's unit, and for a swim the pool's. */
export function typedUnitOf(sport: ActivitySport, { units, pool }: Display): string {
  return sport !== 'swim' ? unitName(units) : poolUnitName(pool)
}

/** A distance as a number to put in such a field. */
export function distanceText(metres: number, sport: ActivitySport, { units, pool }: Display): string {
  if (sport !== 'swim') return String(Number((metres / unitMetres(units)).toFixed(2)))
  return String(Math.round(metres / poolUnitMetres(pool)))
}

function metresIn(text: string, sport: ActivitySport, display: Display): Parsed<number> {
  const { units } = display
  if (sport !== 'swim' || /[a-z]/i.test(text)) return parseDistance(text, units)
  const unit = typedUnitOf(sport, display)
  const metres = parseDistance(`${text.trim()} ${unit}`, units)
  if (metres.ok && metres.value >= 20) return metres
  return unreadable(`Enter the swim in ${unit}, such as 1500, or add a unit, as in 1.5 km.`)
}

/** Metres from a typed distance. */
export function readDistance(text: string, sport: ActivitySport, display: Display): Parsed<number> {
  const metres = metresIn(text, sport, display)
  if (!metres.ok || metres.value <= LONGEST_TYPED_METRES) return metres
  const typed = formatDistance(metres.value, display.units)
  return unreadable(`${typed} is too far for one workout. If you mean metres, add the unit, as in 8000 m.`)
}

const HEART_RATE_FIELDS = {
  thresholdHr: profileFieldsSchema.shape.thresholdHr,
  maxHr: profileFieldsSchema.shape.maxHr,
  avgHr: loggedActivitySchema.shape.avgHr,
}

/** Beats a minute from "165" or "165 bpm", within the limits of its field. */
export function readHeartRate(text: string, field: keyof typeof HEART_RATE_FIELDS): Parsed<number> {
  const beats = parseNumber(text, /bpm|beats?(?: (?:a|per) min(?:ute)?)?/)
  if (!beats.ok) return beats
  const value = Math.round(beats.value)
  const [issue] = HEART_RATE_FIELDS[field].safeParse(value).error?.issues ?? []
  return issue ? unreadable(issue.message) : { ok: true, value }
}

function readAnswer({ answer, isOptional }: TestQuestion, text: string, { units }: Display): Parsed<number> {
  if (isOptional && !text.trim()) return { ok: true, value: 0 }
  if (answer.type === 'heartRate') return readHeartRate(text, 'thresholdHr')
  if (answer.type === 'runTime') {
    const time = readResultTime(text, answer.metres, units)
    return time.ok ? { ok: true, value: time.sec } : time
  }
  if (answer.type === 'swimTime')
    return parseTime(text, { least: answer.distance * 0.4, most: answer.distance * 5 })
  return answer.type === 'pace' ? parsePace(text, units) : parseNumber(text, /w|watts?/)
}

/** The threshold that a test's result sets, as it is stored. */
function thresholdOf({ run, ftpW = 0, cssSecPer100m }: TestResult, { units, pool }: Display) {
  if (run) {
    const value = Math.round(thresholdPaceFrom(run))
    return {
      field: 'thresholdPaceSecPerKm',
      name: 'threshold pace',
      value,
      text: formatPace(value, units),
    } as const
  }
  if (cssSecPer100m === undefined)
    return { field: 'ftpW', name: 'FTP', value: ftpW, text: `${ftpW} W` } as const
  const text = formatSwimPace(cssSecPer100m, pool)
  return { field: 'cssSecPer100m', name: 'swim threshold pace', value: cssSecPer100m, text } as const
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
  const { field, name, value, text } = thresholdOf(result, display)
  const isPossible =
    profileFieldsSchema.shape[field].safeParse(value).success && !(result.run && impossibleResult(result.run))
  const pulse = result.thresholdHr ? `, and your threshold heart rate ${result.thresholdHr} bpm` : ''
  return isPossible
    ? { ok: true, result, summary: `Your ${name} becomes ${text}${pulse}.` }
    : {
        ok: false,
        message: `That would make your ${name} ${text}, which can't be right.`,
        at: protocol.questions.findLastIndex(({ isOptional }) => !isOptional),
      }
}
