import { BRICKS } from './bike/bricks'
import { EASY_RIDES } from './bike/easy'
import { HARD_RIDES } from './bike/hard'
import { RACE_PACE_RIDES } from './bike/racePace'
import { STEADY_RIDES } from './bike/steady'
import type { Family } from './family'
import { MOBILITY_AREAS } from './mobility/areas'
import { MOBILITY_ROUTINES } from './mobility/routines'
import { MOBILITY_RESETS } from './mobility/resets'
import { EASY_RUNS } from './run/easy'
import { LONG_RUNS } from './run/long'
import { OCCASION_RUNS } from './run/occasions'
import { RACE_PACE_RUNS } from './run/racePace'
import { SPEED_RUNS } from './run/speed'
import { RUN_TECHNIQUE } from './run/technique'
import { TEMPO_RUNS } from './run/tempo'
import { THRESHOLD_RUNS } from './run/threshold'
import { TRIATHLON_PACE_RUNS } from './run/triathlonPace'
import { GENERAL_STRENGTH } from './strength/general'
import { CIRCUITS } from './strength/circuits'
import { TRUNK_STRENGTH } from './strength/trunk'
import { LEG_STRENGTH } from './strength/legs'
import { LOWER_LEG_STRENGTH } from './strength/lowerLegs'
import { ENDURANCE_SWIMS } from './swim/endurance'
import { HARD_SWIMS } from './swim/hard'
import { RACE_PACE_SWIMS } from './swim/racePace'
import { SWIM_TECHNIQUE } from './swim/technique'
import { GENTLE_SWIMS } from './swim/gentle'

/** In the order in which the Library lists them. */
export const FAMILY_SOURCE: Family[] = [
  THRESHOLD_RUNS,
  TEMPO_RUNS,
  SPEED_RUNS,
  EASY_RUNS,
  RUN_TECHNIQUE,
  RACE_PACE_RUNS,
  TRIATHLON_PACE_RUNS,
  LONG_RUNS,
  OCCASION_RUNS,
  STEADY_RIDES,
  EASY_RIDES,
  HARD_RIDES,
  RACE_PACE_RIDES,
  BRICKS,
  ENDURANCE_SWIMS,
  SWIM_TECHNIQUE,
  GENTLE_SWIMS,
  HARD_SWIMS,
  RACE_PACE_SWIMS,
  GENERAL_STRENGTH,
  CIRCUITS,
  TRUNK_STRENGTH,
  LEG_STRENGTH,
  LOWER_LEG_STRENGTH,
  MOBILITY_ROUTINES,
  MOBILITY_RESETS,
  MOBILITY_AREAS,
].flat()
