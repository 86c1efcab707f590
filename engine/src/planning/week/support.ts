import { daysBetween } from '../../calendar'
import type { Role, Sport } from '../../records'
import { NOVICE_RUNS } from '../limits'
import { hasHardDayFor } from '../spacing'
import type { Brief } from './brief'
import { isLongCourse } from './budget'
import type { Budget } from './budget'
import { capacityOf } from './days'
import type { PlanDay } from './days'
import { hardDaysOf } from './keySessions'
import { place } from './place'
import { clamp, minutesOf, SHORTEST_SESSION, slotsOn } from './slots'
import type { Job, Slot } from './slots'
import { addStrength } from './strength'
import { isTestDue } from './tests'

const LONGEST_EASY_RUN = 90
const USUAL_MINUTES = { swim: 45, bike: 75, run: 50 }
const MOST_SESSIONS = { swim: 4, bike: 4, run: 4 }

function addOpener(brief: Brief, slots: Slot[], sport: Sport): void {
  const { raceDate } = brief.state.goal
  const days = brief.days.filter(
    ({ date }) => raceDate !== null && [1, 2, 3].includes(daysBetween(date, raceDate)),
  )
  place(
    slots,
    days,
    { sport, job: 'opener', roles: ['opener'], minutes: 25, most: 35 },
    (day) => day.weekday * 3,
  )
}

function addBrickRun(brief: Brief, slots: Slot[], budget: Budget): void {
  const ride = slots.find(({ sport, job }) => sport === 'bike' && job === 'long')
  const isSpecific = (brief.phase === 'build' || brief.phase === 'peak') && !brief.isDeload
  const { isRunWalk, runLimit } = brief.running
  const isItsTurn = isRunWalk ? brief.phase === 'peak' : brief.weeksSince.get('run-off-bike') !== 1
  const isDue = ride?.template?.role === 'brick' || (isSpecific && isItsTurn)
  if (!ride || !isDue || slotsOn(slots, ride.day).length > 1) return
  const usual = clamp(Math.round(budget.run * (isLongCourse(brief) ? 0.15 : 0.1)), 10, Math.min(40, runLimit))
  const minutes = isRunWalk ? SHORTEST_SESSION : usual
  if (ride.day.minutes - minutes < SHORTEST_SESSION) return
  ride.minutes = ride.most = Math.min(ride.minutes, ride.day.minutes - minutes)
  slots.push({
    day: ride.day,
    job: 'brickRun',
    sport: 'run',
    roles: [isRunWalk ? 'intro' : 'offBike'],
    mayBeHard: false,
    minutes,
    most: minutes + 5,
    after: ride,
  })
}

function addSwims(brief: Brief, slots: Slot[], days: PlanDay[], budget: Budget): void {
  const left = budget.swim - minutesOf(slots.filter(({ sport }) => sport === 'swim'))
  const count =
    left < 10
      ? 0
      : clamp(Math.round(left / (brief.isNovice ? 32 : USUAL_MINUTES.swim)), 1, MOST_SESSIONS.swim)
  const most = brief.isNovice ? 45 : 80
  const wish = { sport: 'swim' as const, minutes: clamp(left / count, 25, most), most }
  const isLearning =
    brief.isNovice && brief.state.profile.cssSecPer100m === null && brief.index < 4 && brief.running.isRunWalk
  const easy: Role[] = isLearning
    ? ['intro', 'technique']
    : [brief.phase === 'recovery' ? 'recovery' : 'easy', 'technique']
  const isDistanceDue = isLongCourse(brief) ? brief.index % 2 === 1 : brief.index % 4 === 1
  const isLongDue = isDistanceDue && (brief.phase === 'build' || brief.phase === 'peak')

  const hardDays = hardDaysOf(slots)
  const open = days.filter((day) => day.allowsHard && hasHardDayFor(hardDays, day, brief.hardDays))
  const job: Job = isTestDue(brief, 'swim')
    ? 'test'
    : brief.isGoalPaceDue && brief.phase !== 'build'
      ? 'goalPace'
      : 'hard'
  const roles: Role[] = job === 'hard' ? ['quality', 'express'] : [job === 'test' ? 'test' : 'goalPace']
  const wantsHard =
    count > 0 && !isLearning && brief.hardDays > 0 && (count > 1 || job === 'test' || brief.index % 2 === 0)
  const awayFromTests = (day: PlanDay): number =>
    slotsOn(slots, day).some((slot) => slot.job === 'test') ? -100 : 0
  const hard =
    wantsHard && place(slots, open, { ...wish, job, roles, mayBeHard: true, least: 30 }, awayFromTests)

  for (let placed = hard ? 1 : 0; placed < count; placed++) {
    const isEndurance = (placed + (count <= 2 ? brief.index : 1)) % 2 === 0
    if (isLearning && placed === 0) place(slots, days, { ...wish, job: 'easy', roles: ['intro'] })
    else if (isEndurance)
      place(slots, days, { ...wish, job: 'easy', roles: isLongDue && placed < 2 ? ['long', 'easy'] : easy })
    else place(slots, days, { ...wish, job: 'technique', roles: isLearning ? easy : ['technique', 'easy'] })
  }
}

function addEasy(brief: Brief, slots: Slot[], days: PlanDay[], sport: 'run' | 'bike', budget: Budget): void {
  const { running, state } = brief
  const existing = slots.filter((slot) => slot.sport === sport)
  const left = budget[sport] - minutesOf(existing)
  const isRunner = state.profile.sport === 'run'
  const isLimited =
    sport === 'run' && running.weekLimit !== null && (brief.isNovice || budget.run < brief.minutes * 0.6)
  const most = sport === 'run' ? Math.min(LONGEST_EASY_RUN, running.runLimit) : 150
  const usualLimit = isLimited ? NOVICE_RUNS : isRunner ? days.length : MOST_SESSIONS[sport]
  const limit = (sport === 'run' && budget.hasFewRuns) || (isLimited && budget.run < 150) ? 3 : usualLimit
  const usual = isRunner || isLimited ? Math.min(most, 33) : Math.min(most, USUAL_MINUTES[sport])
  const least = existing.length === 0 && left > 0 ? 1 : 0
  const count = clamp(Math.round(left / usual), least, Math.max(0, limit - existing.length))

  for (let placed = 0; placed < count; placed++) {
    const wish = { sport, minutes: clamp(left / count, SHORTEST_SESSION, most), most }
    if (sport === 'run' && running.isRunWalk) place(slots, days, { ...wish, job: 'easy', roles: ['intro'] })
    else if (brief.phase === 'recovery')
      place(slots, days, { ...wish, job: 'easy', roles: ['recovery'], most: sport === 'run' ? 30 : 45 })
    else if (placed === 0 && (count > 1 || brief.index % 2 === 0))
      place(slots, days, { ...wish, job: 'technique', roles: ['technique', 'easy'] })
    else place(slots, days, { ...wish, job: 'easy', roles: ['easy'] })
  }
}

/** Adds everything around the key sessions. */
export function addSupport(brief: Brief, slots: Slot[], days: PlanDay[], budget: Budget): void {
  const sports = brief.state.profile.sport === 'tri' ? (['run', 'bike', 'swim'] as const) : (['run'] as const)
  if (!brief.running.isEasyOnly) for (const sport of sports) addOpener(brief, slots, sport)
  addBrickRun(brief, slots, budget)
  // Rides need whole evenings, so they choose first where there is time to spare. Otherwise swims would lose out.
  const isRoomy = capacityOf(days) >= brief.minutes * 1.2
  if (isRoomy) addEasy(brief, slots, days, 'bike', budget)
  addSwims(brief, slots, days, budget)
  addEasy(brief, slots, days, 'run', budget)
  if (!isRoomy) addEasy(brief, slots, days, 'bike', budget)
  addStrength(brief, slots, days, budget)
  if (budget.mobility > 0) {
    const wish = {
      sport: 'mobility' as const,
      job: 'mobility' as const,
      minutes: budget.mobility,
      most: 20,
      least: 10,
    }
    place(slots, days, { ...wish, roles: ['mobility'] })
  }
}
