import { mondayOf } from '../calendar'
import type { SeasonWeek } from '../planning'
import { taperStartOf } from '../race'
import type { Day, OnboardedState } from '../records'
import { adherenceOf } from './asked'

/** The training up to race day: the logbook behind, and the season table ahead. */
export interface BuildUp {
  state: OnboardedState
  today: Day
  season: SeasonWeek[]
  /** How much of the plan this athlete does, and so is taken to do from here. */
  adherence: number
  startedOn: Day
  /** Null in the off-season and after the race, when the likely time is for a race today. */
  raceDay: Day | null
  taperStart: Day
}

export function buildUpOf(state: OnboardedState, today: Day, season: SeasonWeek[]): BuildUp {
  const { raceDate, distance } = state.goal
  const startedOn = state.progress.startedOn ?? today
  const raceDay = raceDate !== null && raceDate >= today ? raceDate : null
  const taperStart = raceDay ? taperStartOf(raceDay, distance) : mondayOf(today)
  return {
    state,
    today,
    season,
    adherence: adherenceOf(state.logbook.weeks, startedOn),
    startedOn,
    raceDay,
    taperStart,
  }
}
