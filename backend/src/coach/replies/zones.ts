import { ZONE_NAMES, ZONE_TALK, zoneTarget } from '@coach/engine/library'
import type { Profile } from '@coach/engine/records'
import { formatSwimPace } from '@coach/engine/units'
import { formatTarget } from '@coach/engine/workout'
import type { Reply, Scene } from './reply'

const ZONES = [2, 3, 4, 5] as const

function runZones(profile: Profile): string {
  const lines = ZONES.map(
    (zone) =>
      `${ZONE_NAMES[zone]}: ${formatTarget(zoneTarget('run', zone, profile), profile)}. ${ZONE_TALK[zone]}`,
  )
  const lead =
    profile.thresholdPaceSecPerKm === null
      ? 'Until you add a result or run a test, your running goes by effort:'
      : 'Your running paces come from your fitness, whatever your target is:'
  return `${lead}\n\n${lines.join('\n')}`
}

const zoneLines = (sport: 'bike' | 'swim', profile: Profile): string =>
  ZONES.map((zone) => `${ZONE_NAMES[zone]}: ${formatTarget(zoneTarget(sport, zone, profile), profile)}`).join(
    '\n',
  )

function bikeZones(profile: Profile): string {
  return profile.ftpW === null
    ? 'Your rides go by effort until you have an FTP, the power that you can hold for about an hour.'
    : `On the bike, from your FTP of ${profile.ftpW} W:\n${zoneLines('bike', profile)}`
}

function swimZones(profile: Profile): string {
  const { cssSecPer100m, pool } = profile
  const lead =
    cssSecPer100m === null
      ? 'Your swims go by effort until you have a CSS, your pace over a hard 1,000:'
      : `In the water, from your CSS of ${formatSwimPace(cssSecPer100m, pool)}:`
  return `${lead}\n${zoneLines('swim', profile)}`
}

export function swimPaceReply({ state: { profile } }: Scene): Reply {
  return { text: swimZones(profile), chips: profile.sport === 'tri' ? ['When is my next swim?'] : [] }
}

export function pacesReply({ state: { profile } }: Scene): Reply {
  const others = [
    bikeZones(profile),
    swimZones(profile),
    'A test sets your FTP or CSS, or you can type a new one in Settings.',
  ]
  const parts = [runZones(profile), ...(profile.sport === 'tri' ? others : [])]
  return { text: parts.join('\n\n'), chips: ['How should I pace the race?'] }
}
