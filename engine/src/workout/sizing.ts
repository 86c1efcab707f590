import { FARTHEST_M, isUnbroken } from '../library'
import type { Paces } from '../library'
import { isEndurance, Refusal } from '../records'
import type { Profile, SessionTemplate } from '../records'
import { formatDistance, formatMinutes } from '../units'
import { isAquaJog } from './anatomy'
import { minutesFor } from './distance'
import { minutesRange } from './fit'

export interface SessionSize {
  durationMin: number
  /** Only an unbroken session keeps a distance. */
  distanceM?: number
}

function checkedMinutes(
  template: SessionTemplate,
  paces: Paces,
  asked: number | undefined,
  field: string,
): SessionSize {
  const { least, natural, most } = minutesRange(template, paces)
  if (asked === undefined || (asked >= least && asked <= most)) return { durationMin: asked ?? natural }
  const range = `${formatMinutes(least)} to ${formatMinutes(most)}`
  throw new Refusal(
    `${template.name} keeps its purpose from ${range}, so it can't take ${formatMinutes(asked)}.`,
    'invalid',
    field,
  )
}

export function wholeMinutesFor(template: SessionTemplate, paces: Paces, metres: number): number {
  return Math.max(1, Math.round(minutesFor(template, paces, metres)))
}

/** The size that a session takes for the minutes or the distance asked for. Refuses one at which it loses its purpose. */
export function checkedSize(
  template: SessionTemplate,
  profile: Profile,
  { durationMin, distanceM }: Partial<SessionSize>,
): SessionSize {
  if (distanceM === undefined) return checkedMinutes(template, profile, durationMin, 'durationMin')
  if (!isEndurance(template.sport) || isAquaJog(template))
    throw new Refusal(`${template.name} goes by minutes, not by distance.`, 'invalid', 'distanceM')
  const farthest = FARTHEST_M[template.sport]!
  if (distanceM > farthest) {
    const message = `${template.name} can be ${formatDistance(farthest, profile.units)} at most.`
    throw new Refusal(message, 'invalid', 'distanceM')
  }
  const minutes = wholeMinutesFor(template, profile, distanceM)
  // The distance is the athlete's choice however long it takes them, and the week's warnings say what it costs.
  if (isUnbroken(template)) return { durationMin: minutes, distanceM: Math.round(distanceM) }
  return checkedMinutes(template, profile, minutes, 'distanceM')
}
