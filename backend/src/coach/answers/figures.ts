import { ZONE_NAMES, ZONES, zoneTarget } from '@coach/engine/library'
import { forecastFor, RUN_METRES } from '@coach/engine/race'
import type { SportLeg } from '@coach/engine/race'
import type { Profile, Zone } from '@coach/engine/records'
import { formatDistance, formatPace, formatSwimPace, formatTime, METRES_PER_MILE } from '@coach/engine/units'
import { formatTarget, heartRateRange } from '@coach/engine/workout'
import { hintIn, metresIn, paceIn, racesIn } from '../details'
import { joined, paragraphs, sentences } from '../reply'
import type { Answer } from '../reply'

const KINDS_BY_ZONE = [/recovery/, /easy|long/, /steady|sweet/, /tempo|threshold/, /interval/]
const SWEET_SPOT = [88, 94] as const
const LONGEST_REPETITION_M = 2000

const speedOf = (secPerKm: number): string =>
  `${(3600 / secPerKm).toFixed(1)} km/h (${(3_600_000 / METRES_PER_MILE / secPerKm).toFixed(1)} mph)`

function leadOf(sport: SportLeg, profile: Profile): string {
  const { thresholdPaceSecPerKm: pace, ftpW, cssSecPer100m: css, weightKg } = profile
  const leads = {
    run: pace && `Your running, from your threshold pace of ${formatPace(pace, profile.units)}:`,
    bike:
      ftpW &&
      `On the bike, from your FTP of ${ftpW} W${weightKg ? ` (${(ftpW / weightKg).toFixed(1)} W/kg)` : ''}:`,
    swim: css && `In the water, from your CSS of ${formatSwimPace(css, profile.pool)}:`,
  }
  return leads[sport] || `Until you give me a result or do a test, your ${sport} sessions go by effort:`
}

/** Pace, power and heart rate for one kind of session, or for every zone. */
export const paces: Answer = (scene) => {
  const { profile } = scene.state
  const text = sentences(scene.of, scene.text)
  const { sport: asked, kind = '' } = hintIn(text)
  const metres = metresIn(scene.message) ?? (/\bmiles (?:repeats|reps)/.test(text) ? METRES_PER_MILE : 0)
  const race = (['5k', '10k'] as const).find((each) => racesIn(scene.message).includes(each))
  if (race && !KINDS_BY_ZONE.some((words) => words.test(kind)))
    return `Your ${race} pace is ${formatPace((forecastFor(scene.state, race).predictedSec * 1000) / RUN_METRES[race], profile.units)}.`
  const lapM = asked !== 'swim' && metres <= LONGEST_REPETITION_M ? metres : 0
  const ofKind =
    kind === 'tempo' && asked === 'bike' ? 3 : KINDS_BY_ZONE.findIndex((words) => words.test(kind)) + 1
  const only = Number(/\b(?:zone|z) ([1-5])\b/.exec(text)?.[1]) || ofKind || (lapM && 5)
  const lineOf = (sport: SportLeg, zone: Zone): string => {
    const isSweet = kind === 'sweet spot' && sport === 'bike'
    const target = zoneTarget(sport, zone, profile, isSweet ? SWEET_SPOT : undefined)
    const [beats, ends] = [
      heartRateRange(sport, zone, profile),
      target.type === 'pace' && [target.low, target.high],
    ]
    return joined(
      ', or ',
      `${isSweet ? 'Sweet spot' : `${ZONE_NAMES[zone]} (zone ${zone})`}: ${formatTarget(target, profile)}`,
      ends &&
        lapM &&
        `${ends.map((sec) => formatTime((sec * lapM) / 1000)).join('–')} for ${Math.round(lapM)} m`,
      ends && /treadmill|speed/.test(text) && `about ${speedOf((target.low + target.high) / 2)}`,
      beats && `a heart rate of ${beats.low}–${beats.high}`,
    )
  }
  const isShown = (sport: SportLeg): boolean =>
    sport === (asked ?? (profile.sport === 'tri' && !only ? sport : 'run'))
  const zones = ZONES.filter((zone) => zone === (only || zone))
  const tables = (['run', 'bike', 'swim'] as const)
    .filter(isShown)
    .map((sport) => joined('\n', leadOf(sport, profile), ...zones.map((zone) => lineOf(sport, zone))))
  const lacksBeats = /heart|pulse|bpm/.test(text) && !(profile.thresholdHr ?? profile.maxHr)
  const plea = 'Tell me your threshold or maximum heart rate, and each zone gets a range of beats too.'
  return paragraphs(lacksBeats && plea, ...tables) || null
}

export const convert: Answer = (scene) => {
  const [pace, metres] = [paceIn(scene), metresIn(scene.message)]
  if (pace) return `${formatPace(pace, 'metric')} is ${formatPace(pace, 'imperial')}, or ${speedOf(pace)}.`
  return metres ? `${formatDistance(metres, 'metric')} is ${formatDistance(metres, 'imperial')}.` : null
}

/** The topic's grams for each kilogram, as grams for this athlete. */
export const grams: Answer = ({ state: { profile }, of = '' }) => {
  const range = of.split(' to ').map((each) => Math.round((Number(each) * (profile.weightKg ?? 0)) / 5) * 5)
  return profile.weightKg ? `For you that is ${range.join(' to ')} g a day.` : null
}
