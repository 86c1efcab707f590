import type { Distance, Equipment, Role, Sport, Zone } from '../../records'

export const SPORT_WORDS: Record<Sport, string> = {
  run: 'run running runner jog jogging',
  bike: 'bike biking ride riding cycle cycling cyclist bicycle',
  swim: 'swim swimming swimmer freestyle crawl',
  strength: 'strength gym lifting conditioning resistance',
  mobility: 'mobility stretch stretching yoga flexibility',
}

export const ZONE_WORDS: Record<Zone, string> = {
  1: 'recovery easy gentle light',
  2: 'easy aerobic endurance conversational',
  3: 'steady moderate',
  4: 'threshold lactate lt hard',
  5: 'hard vo2 speed fast hiit anaerobic',
}

/** The first word of each is the role's own name, and counts the most. */
export const ROLE_WORDS: Partial<Record<Role, string>> = {
  intro: 'beginner novice starter couch c25k learn',
  walk: 'walking hike',
  recovery: 'recovery shakeout',
  easy: 'easy base endurance',
  long: 'long lsd endurance',
  technique: 'technique skill form drill',
  goalPace: 'race goal pace rehearsal',
  express: 'express quick short busy lunch',
  brick: 'brick transition',
  offBike: 'brick transition',
  travel: 'travel hotel holiday vacation',
  comeback: 'comeback return sick illness injury',
  test: 'test benchmark assessment tt',
  opener: 'opener primer shakeout activation',
}

export const DISTANCE_TERMS: Record<Distance, string> = {
  '5k': '5k parkrun',
  '10k': '10k',
  half: 'half halfmarathon hm',
  marathon: 'marathon mp',
  sprint: 'triathlon tri',
  olympic: 'olympic oly standard triathlon tri',
  half_ironman: 'half halfdistance middle triathlon tri',
  full_ironman: 'full ironman im triathlon tri',
}

export const EQUIPMENT_WORDS: Partial<Record<Equipment, string>> = {
  trainer: 'trainer turbo zwift stationary spinning erg',
  pool: 'pool',
  open_water: 'ows lake sea ocean wetsuit',
  pull_buoy: 'buoy',
  paddles: 'paddle',
  fins: 'fin',
  treadmill: 'treadmill',
  weights: 'weights dumbbell barbell kettlebell',
  band: 'band',
  pull_up_bar: 'pullup chinup',
  foam_roller: 'roller massage',
}

/** A word of a family's name, and what else athletes call it. */
export const NAME_WORDS: Record<string, string> = {
  hill: 'climb uphill hilly',
  climb: 'hill uphill hilly',
  climbing: 'climb hill uphill hilly',
  incline: 'hill climb',
  cruise: 'threshold',
  css: 'threshold critical',
  sweet: 'sst sweetspot',
  overunder: 'over under crisscross',
  ladder: 'pyramid',
  pyramid: 'ladder',
  fartlek: 'speedplay surge',
  stride: 'strider pickup acceleration',
  progression: 'progressive negative split',
  cadence: 'rpm',
  low: 'torque force',
  step: 'cadence',
  jump: 'plyo plyometric',
  core: 'abs trunk',
  calve: 'calf achilles',
  hip: 'glute',
  prerun: 'warmup dynamic',
  postrun: 'cooldown',
  spin: 'spinning',
  aero: 'aerobar tt',
}
