import { RUN_METRES } from '../race'
import { activitiesOf, isTriathlon } from '../records'
import type { OnboardedState, PlannedSession } from '../records'
import { formatTime } from '../units'
import { wholeOf } from './parts'
import { distanceRacedOn, triathlonSeconds } from './triathlon'

/** A GPS track of a race is seldom short, and often a little long. */
const RACE_LENGTH = { least: 0.93, most: 1.12 }
/** A recording with no distance that is shorter than this share of the expected time was given up. */
const LEAST_OF_EXPECTED = 0.7

export function isRaceLength(recordedM: number, raceM: number): boolean {
  return recordedM >= RACE_LENGTH.least * raceM && recordedM <= RACE_LENGTH.most * raceM
}

/** The one finish time of a race, for every screen and for its result. Null where it was given up, or only minutes were given. */
export function finishOf(state: OnboardedState, race: PlannedSession): number | null {
  const [parts, distance] = [activitiesOf(state, race), distanceRacedOn(state, race.date)]
  const given = parts.find(({ finishSec }) => finishSec)?.finishSec
  if (given || parts.length === 0 || !distance) return given ?? null
  const whole = wholeOf(parts)
  if (whole.isFlagged) return null
  if (isTriathlon(distance) && whole.sport === 'run') return triathlonSeconds(state, whole)
  const isFinish =
    whole.distanceM && !isTriathlon(distance)
      ? isRaceLength(whole.distanceM, RUN_METRES[distance])
      : (whole.source === 'import' || whole.isCorrected) &&
        whole.durationSec >= LEAST_OF_EXPECTED * 60 * race.durationMin
  return isFinish ? Math.round(whole.durationSec) : null
}

/** "7:41 over your target of 3:45:00" */
export function againstTarget(finishSec: number, targetSec: number): string {
  const gap = finishSec - targetSec
  const against = gap === 0 ? 'exactly on' : `${formatTime(Math.abs(gap))} ${gap < 0 ? 'under' : 'over'}`
  return `${against} your target of ${formatTime(targetSec)}`
}
