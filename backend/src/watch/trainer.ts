import { BIKE_ZONES, isRepeat, middle, stepSeconds, templateOf } from '@coach/engine/library'
import type { Band } from '@coach/engine/library'
import { Refusal } from '@coach/engine/records'
import type { OnboardedState, PlannedSession, Profile, SingleStep, Step } from '@coach/engine/records'
import { formatStepAmount, sessionSteps } from '@coach/engine/workout'

/** The ramp test goes by effort outdoors. A trainer sets its steps: from half of FTP, up by 6% each. */
const RAMP = { templateId: 'bike-test-2', first: 50, step: 6 }

type Attributes = Record<string, string | number | undefined>

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' }

/** XML has no way to write most control characters, so they become spaces. */
function escaped(text: string | number): string {
  return `${text}`.replace(/[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, ' ').replace(/[&<>"]/g, (sign) => ESCAPES[sign]!)
}

function block(name: string, attributes: Attributes, message: string): string {
  const written = Object.entries(attributes).flatMap(([key, value]) =>
    value === undefined ? [] : ` ${key}="${escaped(value)}"`,
  )
  return `    <${name}${written.join('')}>\n      <textevent timeoffset="0" message="${escaped(message)}"/>\n    </${name}>`
}

const share = (percent: number) => Math.round(percent * 10) / 1000
const cadenceOf = ({ label }: SingleStep) => /(\d{2,3}) ?rpm/i.exec(label)?.[1]

/** Percent of FTP. Null where the trainer must let go: for a sprint, a test, or a run in a brick. */
function bandOf(step: SingleStep, { ftpW }: Profile, isTest: boolean): Band | null {
  const { target, kind, zone, byEffort, sport = 'bike' } = step
  if (sport !== 'bike' || (byEffort && kind === 'work' && (zone === 5 || isTest))) return null
  if (target?.type === 'power' && ftpW) return [(100 * target.low) / ftpW, (100 * target.high) / ftpW]
  return step.percent ?? BIKE_ZONES[zone]
}

function blocksOf(state: OnboardedState, session: PlannedSession): string[] {
  const { profile } = state
  const isTest = templateOf(session)?.role === 'test'
  const seconds = (step: SingleStep) => Math.round(stepSeconds(step, 'bike', profile))
  const said = (step: SingleStep) => `${step.label}, ${formatStepAmount(step, 'bike', profile)}`
  let rampSteps = 0

  const single = (step: SingleStep, isInRepeat: boolean): string => {
    const isRamp = session.templateId === RAMP.templateId && step.kind === 'work'
    const rampPercent = isRamp ? RAMP.first + RAMP.step * rampSteps++ : 0
    const band: Band | null = isRamp ? [rampPercent, rampPercent] : bandOf(step, profile, isTest)
    const Duration = seconds(step)
    if (!band) return block('FreeRide', { Duration }, said(step))
    const [low, high] = band.map(share)
    // In a ramp, PowerLow is where it starts and PowerHigh where it ends.
    if (step.kind === 'warmup' && !isInRepeat)
      return block('Warmup', { Duration, PowerLow: low, PowerHigh: high }, said(step))
    if (step.kind === 'cooldown' && !isInRepeat)
      return block('Cooldown', { Duration, PowerLow: high, PowerHigh: low }, said(step))
    return block(
      'SteadyState',
      { Duration, Power: share(middle(band)), Cadence: cadenceOf(step) },
      said(step),
    )
  }

  const intervals = (Repeat: number, [on, off, ...more]: Step[]): string | null => {
    if (!on || !off || more.length > 0 || isRepeat(on) || isRepeat(off)) return null
    const [onBand, offBand] = [on, off].map((step) => bandOf(step, profile, isTest))
    if (!onBand || !offBand) return null
    const attributes = {
      Repeat,
      OnDuration: seconds(on),
      OffDuration: seconds(off),
      OnPower: share(middle(onBand)),
      OffPower: share(middle(offBand)),
      Cadence: cadenceOf(on),
    }
    return block('IntervalsT', attributes, `${Repeat} × ${said(on)}`)
  }

  const written = (steps: Step[], isInRepeat: boolean): string[] =>
    steps.flatMap((step) => {
      if (!isRepeat(step)) return single(step, isInRepeat)
      return (
        intervals(step.repeat, step.steps) ??
        Array.from({ length: step.repeat }, () => written(step.steps, true)).flat()
      )
    })
  return written(sessionSteps(state, session), false)
}

/** A ride as a .zwo file. Its power is a share of FTP, so it works with whatever FTP the trainer's app holds. */
export function trainerFile(state: OnboardedState, session: PlannedSession): string {
  if (session.sport !== 'bike' || session.isRace)
    throw new Refusal('Only a training ride has a trainer file. Use the FIT file for this session.')
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<workout_file>',
    `  <name>${escaped(session.name)}</name>`,
    `  <description>${escaped(templateOf(session)?.purpose ?? session.why)}</description>`,
    '  <sportType>bike</sportType>',
    '  <workout>',
    ...blocksOf(state, session),
    '  </workout>',
    '</workout_file>\n',
  ].join('\n')
}
