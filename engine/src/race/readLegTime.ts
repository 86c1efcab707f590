import type { OnboardedState, TriDistance } from '../records'
import { isSwimPaceText, parseNumber, parseSwimPace, unmistakableTime, unreadable } from '../units'
import type { Parsed, SecondsRange } from '../units'
import { rideSeconds } from './bike'
import { TRIATHLONS } from './distances'
import type { SportLeg } from './legs'
import { bikeLeg } from './prediction'
import { readTime } from './readTime'
import type { TimeReading } from './readTime'

const SECONDS_PER_KM: Record<SportLeg, SecondsRange> = {
  swim: { least: 600, most: 3600 },
  bike: { least: 70, most: 300 },
  run: { least: 160, most: 900 },
}
const WATTS = /w|watts?/

/** The seconds that a swim pace or a bike power makes of its leg. Null for any other text. */
function secondsAtEffort(
  text: string,
  state: OnboardedState,
  distance: TriDistance,
  leg: SportLeg,
): Parsed<number> | null {
  if (leg === 'swim' && isSwimPaceText(text)) {
    const pace = parseSwimPace(text, state.profile.pool)
    return pace.ok ? { ok: true, value: (pace.value * TRIATHLONS[distance].metres.swim) / 100 } : pace
  }
  const watts = leg === 'bike' && /w/i.test(text) ? parseNumber(text, WATTS) : null
  if (!watts?.ok) return watts
  if (watts.value < 1) return unreadable('The power must be more than zero.')
  return { ok: true, value: rideSeconds(bikeLeg(state, distance, state.goal.courses.bike), watts.value) }
}

/** One leg's time, typed as a time or as "1:50/100m", "180 W", "32 km/h" or "5:30/km". */
export function readLegTime(
  text: string,
  state: OnboardedState,
  distance: TriDistance,
  leg: SportLeg,
): TimeReading {
  const atEffort = secondsAtEffort(text, state, distance, leg)
  if (atEffort && !atEffort.ok) return atEffort
  const metres = TRIATHLONS[distance].metres[leg]
  const { least, most } = SECONDS_PER_KM[leg]
  const range = { least: (least * metres) / 1000, most: (most * metres) / 1000 }
  return readTime(
    atEffort ? unmistakableTime(Math.round(atEffort.value)) : text,
    range,
    metres,
    state.profile.units,
  )
}
