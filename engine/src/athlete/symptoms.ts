import type { HealthEpisode } from '../records'
import { isAside } from './redFlags/asides'
import { plainText } from './redFlags/plainText'
import { WORDINGS } from './redFlags/wordings'
import type { Urgency } from './redFlags/wordings'

export const URGENCY_ADVICE: Record<Urgency, string> = {
  emergency: 'Stop training and call emergency services now. See a doctor before you train again.',
  today: 'Stop training and see a doctor today.',
  week: 'Pause training and see a doctor this week.',
}

export const COMMON_SYMPTOMS: Record<HealthEpisode['kind'], string[]> = {
  sick: ['Runny nose', 'Sore throat', 'Cough', 'Fever', 'Upset stomach', 'Aching all over'],
  injured: ['Sore muscle', 'Sore tendon', 'Joint pain', 'Back pain', 'Swelling', 'Blister or bruise'],
}

export interface RedFlag {
  label: string
  urgency: Urgency
}

export const RED_FLAGS: readonly RedFlag[] = WORDINGS.map(([label, urgency]) => ({ label, urgency }))

const PICKED = new Set([...Object.values(COMMON_SYMPTOMS).flat(), ...RED_FLAGS.map(({ label }) => label)])

const patterns: RegExp[] = []

/** Compiled for the first typed symptom, so most starts of the app compile none. */
function patternOf(index: number): RegExp {
  return (patterns[index] ??= new RegExp(`\\b(?:${WORDINGS[index]?.slice(2).join('|')})\\b`, 'gm'))
}

/** A text with more asides than this is not plain, so the next one counts. That also bounds the work. */
const MOST_ASIDES = 5
const NEXT_CLAUSE = /,| (?:but|and) /

/** Wordings are looked for across commas, and `text` still has them, in the same places as spaces in `unbroken`. */
function isReported(pattern: RegExp, text: string, unbroken: string): boolean {
  pattern.lastIndex = 0
  for (let asides = 0; asides < MOST_ASIDES; asides++) {
    const start = pattern.exec(unbroken)?.index
    if (start === undefined) return false
    const words = text.slice(start, pattern.lastIndex)
    if (!isAside({ before: text.slice(0, start), words, after: text.slice(pattern.lastIndex) })) return true
    // What is said of one clause does not cover the next.
    const next = words.search(NEXT_CLAUSE)
    if (next > 0) pattern.lastIndex = start + next
  }
  return pattern.test(unbroken)
}

const flagsBySymptoms = new WeakMap<readonly string[], RedFlag[]>()

/** The red flags named in picked symptoms or in free English text, most urgent first. It diagnoses nothing. */
export function redFlagsIn(symptoms: string | readonly string[]): RedFlag[] {
  if (typeof symptoms === 'string') return redFlagsIn([symptoms])
  let flags = flagsBySymptoms.get(symptoms)
  if (!flags) {
    const texts = [...new Set(symptoms.filter((symptom) => !PICKED.has(symptom)).map(plainText))]
    const forms = texts.map((text) => [text, text.replace(/,/g, ' ')] as const)
    flags = RED_FLAGS.filter(
      ({ label }, index) =>
        symptoms.includes(label) || forms.some((form) => isReported(patternOf(index), ...form)),
    )
    flagsBySymptoms.set(symptoms, flags)
  }
  return flags
}

/** What to do about the most urgent red flag; null when there is none. */
export function redFlagAdvice(symptoms: string | readonly string[]): string | null {
  const [worst] = redFlagsIn(symptoms)
  return worst ? URGENCY_ADVICE[worst.urgency] : null
}
