import { BRICKS } from './bike/bricks'
import { BIKE_CLASSICS } from './bike/classics'
import { EASY_RIDES } from './bike/easy'
import { HARD_RIDES } from './bike/hard'
import { RIDE_OUTINGS } from './bike/outings'
import { RACE_PACE_RIDES } from './bike/racePace'
import { BIKE_SKILLS } from './bike/skills'
import { STEADY_RIDES } from './bike/steady'
import { TRIATHLON_PRACTICE } from './bike/triathlon'
import type { Family } from './family'
import { MOBILITY_AREAS } from './mobility/areas'
import { MOBILITY_OCCASIONS } from './mobility/occasions'
import { MOBILITY_RESETS } from './mobility/resets'
import { MOBILITY_ROUTINES } from './mobility/routines'
import { CLUB_CLASSICS } from './run/clubClassics'
import { EASY_RUNS } from './run/easy'
import { LONG_RUNS } from './run/long'
import { LOW_IMPACT_RUNS } from './run/lowImpact'
import { OCCASION_RUNS } from './run/occasions'
import { RACE_PACE_RUNS } from './run/racePace'
import { ROAD_CLASSICS } from './run/roadClassics'
import { SPEED_RUNS } from './run/speed'
import { RUN_TECHNIQUE } from './run/technique'
import { TEMPO_RUNS } from './run/tempo'
import { TERRAIN_RUNS } from './run/terrain'
import { THRESHOLD_RUNS } from './run/threshold'
import { TRACK_CLASSICS } from './run/trackClassics'
import { RUN_TRIALS } from './run/trials'
import { TRIATHLON_PACE_RUNS } from './run/triathlonPace'
import { CIRCUITS } from './strength/circuits'
import { GENERAL_STRENGTH } from './strength/general'
import { KIT_STRENGTH } from './strength/kit'
import { LEG_STRENGTH } from './strength/legs'
import { LOWER_LEG_STRENGTH } from './strength/lowerLegs'
import { RESILIENCE } from './strength/resilience'
import { TIMED_STRENGTH } from './strength/timed'
import { TRUNK_STRENGTH } from './strength/trunk'
import { SWIM_BRICKS } from './swim/bricks'
import { ENDURANCE_SWIMS } from './swim/endurance'
import { GENTLE_SWIMS } from './swim/gentle'
import { HARD_SWIMS } from './swim/hard'
import { RACE_PACE_SWIMS } from './swim/racePace'
import { SWIM_SETS } from './swim/sets'
import { STROKE_LENGTH } from './swim/strokeLength'
import { SWIM_STROKES } from './swim/strokes'
import { SWIM_TECHNIQUE } from './swim/technique'
import { SWIM_TRIALS } from './swim/trials'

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
  TRACK_CLASSICS,
  ROAD_CLASSICS,
  CLUB_CLASSICS,
  RUN_TRIALS,
  TERRAIN_RUNS,
  LOW_IMPACT_RUNS,
  STEADY_RIDES,
  EASY_RIDES,
  HARD_RIDES,
  RACE_PACE_RIDES,
  BRICKS,
  TRIATHLON_PRACTICE,
  BIKE_CLASSICS,
  RIDE_OUTINGS,
  BIKE_SKILLS,
  ENDURANCE_SWIMS,
  SWIM_TECHNIQUE,
  STROKE_LENGTH,
  GENTLE_SWIMS,
  HARD_SWIMS,
  RACE_PACE_SWIMS,
  SWIM_SETS,
  SWIM_STROKES,
  SWIM_BRICKS,
  SWIM_TRIALS,
  GENERAL_STRENGTH,
  CIRCUITS,
  TRUNK_STRENGTH,
  LEG_STRENGTH,
  LOWER_LEG_STRENGTH,
  KIT_STRENGTH,
  RESILIENCE,
  TIMED_STRENGTH,
  MOBILITY_ROUTINES,
  MOBILITY_RESETS,
  MOBILITY_AREAS,
  MOBILITY_OCCASIONS,
].flat()
