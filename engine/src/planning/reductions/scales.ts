import { PREMENSTRUAL_SCALE, readinessBand } from '../../athlete'
import { templateOf } from '../../library'
import type { DailyCheckin, PlannedSession, Profile, Reduction, SessionTemplate } from '../../records'
import { minutesRange } from '../../workout'
import { isHard } from '../sessions'
import { removed, reshaped } from './outcome'
import { closestTemplate, easyFamilies, equipmentFor, isEasy } from './standIns'

export interface Scale extends Reduction {
  value: number
  /** Quality gives way to zone 2. */
  isEasyOnly: boolean
}

const CYCLE: Scale = {
  cause: 'cycle',
  note: 'Lighter for the days before your period.',
  value: PREMENSTRUAL_SCALE,
  isEasyOnly: false,
}

/** The lowest of the day's scales; they never multiply. Null when none is below 1. */
export function scaleOf(checkin: DailyCheckin | undefined, isPremenstrual: boolean): Scale | null {
  const band = checkin && readinessBand(checkin.readiness)
  if (!band || band.intensityScale === 1) return isPremenstrual ? CYCLE : null
  const scale = { value: band.intensityScale, isEasyOnly: band.id === 'low' }
  if (checkin.feeling === 'exhausted') {
    return { ...scale, cause: 'exhausted', note: 'Short and easy, because you checked in exhausted.' }
  }
  const how = scale.isEasyOnly ? 'Short and easy' : 'Lighter'
  return { ...scale, cause: 'readiness', note: `${how}, because your readiness is ${checkin.readiness}.` }
}

function shrunk(
  session: PlannedSession,
  template: SessionTemplate,
  scale: Scale,
  profile: Profile,
): PlannedSession {
  const wanted = Math.round(session.durationMin * scale.value)
  const chosen =
    scale.isEasyOnly && !isEasy(template)
      ? closestTemplate(easyFamilies(template), wanted, profile, equipmentFor(template, profile))
      : template
  const note = session.reduction ? `${session.reduction.note} ${scale.note}` : scale.note
  const reduction = { cause: scale.cause, note }
  if (!chosen) return removed(session, reduction)
  const { least, most } = minutesRange(chosen, profile)
  const minutes = Math.min(
    session.durationMin,
    Math.max(least, chosen === template ? wanted : Math.min(wanted, most)),
  )
  return { ...reshaped(session, chosen, minutes), intensityScale: scale.value, reduction }
}

/** Shrinks a day's sessions. An exhausted athlete loses the hard ones, and a brick goes as a whole. */
export function scaled(sessions: PlannedSession[], scale: Scale, profile: Profile): PlannedSession[] {
  const dropped =
    scale.cause === 'exhausted' ? sessions.filter((session) => isHard(templateOf(session), profile)) : []
  return sessions.map((session) => {
    const template = templateOf(session)
    if (session.isRace || session.status !== 'planned' || !template) return session
    if (
      dropped.some(
        ({ id, brickId }) => id === session.id || (brickId !== null && brickId === session.brickId),
      )
    ) {
      const note = 'Removed, because you checked in exhausted. It will not be made up.'
      return { ...removed(session, { cause: 'exhausted', note }), intensityScale: scale.value }
    }
    return shrunk(session, template, scale, profile)
  })
}
