import { DISTANCES } from '../../records'
import type { Bundle, BundledFamily, BundledLevel } from '../bundle'
import { MIDDLING_PACES } from '../paces'
import { flattenSteps, totalSeconds } from '../steps'
import { EXERCISE_SOURCE } from './exercises'
import type { ExerciseId } from './exercises'
import type { Family, Level } from './family'

function sessionName(family: Family, level: Level): string {
  if (!level.name) return family.name
  const isSet = /^\d+( ×|-|,| \+| sets| min)/.test(level.name) && !/\d\w*$/.test(family.name)
  return `${family.name}${isSet ? '' : ':'} ${level.name}`
}

function compileLevel(family: Family, level: Level): BundledLevel {
  const steps = [...family.before, ...level.mainSet, ...family.after]
  const needs = flattenSteps(steps).flatMap(({ exercise }) =>
    exercise ? (EXERCISE_SOURCE[exercise as ExerciseId].needs ?? []) : [],
  )
  return {
    ...level,
    name: sessionName(family, level),
    durationMin: Math.round(totalSeconds(steps, family.sport, MIDDLING_PACES) / 60),
    equipment: [...new Set([...(level.equipment ?? family.equipment ?? []), ...needs])],
    indoors: level.indoors ?? family.indoors ?? false,
    followedBy: level.followedBy ?? null,
    ...(level.aliases && { aliases: [...level.aliases, ...(family.aliases ?? [])] }),
  }
}

function compileFamily(family: Family): BundledFamily {
  const { id, name, sport, role, zone, purpose, feel, tip, mistake, phases, before, after } = family
  return {
    family: id,
    familyName: name,
    sport,
    role,
    zone,
    purpose,
    feel,
    tip,
    mistake,
    phases,
    distances: family.distances ?? [...DISTANCES],
    raceDistance: family.raceDistance ?? null,
    aliases: family.aliases,
    isClassic: family.isClassic,
    byChoice: family.byChoice,
    before,
    after,
    levels: family.levels.map((level) => compileLevel(family, level)),
  }
}

export function compileLibrary(families: Family[]): Bundle {
  const exercises = Object.entries(EXERCISE_SOURCE).map(
    ([id, { name, howTo }]) => [id, { name, howTo }] as const,
  )
  return { families: families.map(compileFamily), exercises: Object.fromEntries(exercises) }
}
