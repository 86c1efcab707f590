import type { Role, SessionTemplate, Sport } from '../../records'
import { minutesRange } from '../../workout'

import { longRunShare } from '../limits'
import { trim } from '../trim'
import type { Brief } from './brief'
import type { Budget } from './budget'
import { candidatesFor } from './candidates'
import { bestOf } from './days'
import type { PlanDay } from './days'
import { downToFive, isLongRun, isRun, JOBS, minutesOf, roomOn, slotsOn, STEP } from './slots'
import type { Slot } from './slots'

const DOUBLES_FROM_MINUTES = 480

const isLong = (slot: Slot): boolean => slot.job === 'long'
const importance = (slot: Slot): number =>
  (slot.day.isFirst ? JOBS.indexOf('easy') : 0) - JOBS.indexOf(slot.job)

/** Lengthens the shortest sessions first, five minutes at a time, until `group` holds `minutes` or the week is full. */
function grow(brief: Brief, slots: Slot[], group: Slot[], minutes: number, step = STEP): void {
  let left = Math.min(minutes - minutesOf(group), brief.minutes - minutesOf(slots))
  const room = new Map(group.map(({ day }) => [day, roomOn(slots, day)]))
  const gain = (slot: Slot): number => step - (slot.minutes % step)
  for (;;) {
    const open = group.filter(
      (slot) => gain(slot) <= Math.min(left, slot.most - slot.minutes, room.get(slot.day) ?? 0),
    )
    const slot = bestOf(open, (each) => -each.minutes * (each.mayBeHard ? 1.15 : 1))
    if (!slot) return
    const extra = gain(slot)
    slot.minutes += extra
    left -= extra
    room.set(slot.day, (room.get(slot.day) ?? 0) - extra)
  }
}

/** Adds an easy session on the emptiest day that has room and lacks its kind. */
function addFiller(
  brief: Brief,
  slots: Slot[],
  days: PlanDay[],
  sport: Sport,
  role: Role,
  most: number,
): Slot | undefined {
  const left = brief.minutes - minutesOf(slots)
  const least = sport === 'mobility' ? STEP : sport === 'bike' || role === 'recovery' ? 25 : 15
  const open = days.filter(
    (day) =>
      roomOn(slots, day) >= least &&
      !slotsOn(slots, day).some(
        (slot) =>
          slot.sport === sport &&
          (sport !== 'run' || slot.roles[0] === role || (role === 'recovery' && isLongRun(slot))),
      ),
  )
  const day = bestOf(
    open,
    (each) => Math.min(roomOn(slots, each), 60) - minutesOf(slotsOn(slots, each)) + (each.isFirst ? 1 : 0),
  )
  if (!day || left < least) return undefined
  const room = Math.min(left, roomOn(slots, day), most)
  const options = candidatesFor(brief, { sport, roles: [role], room, mayBeHard: false })
  const isUsed = (template: SessionTemplate): boolean =>
    slots.some((slot) => slot.template?.family === template.family)
  const template = bestOf(options, (option) => -option.cost - (isUsed(option.template) ? 10 : 0))?.template
  if (!template) return undefined
  const range = minutesRange(template, brief.state.profile)
  const minutes = Math.max(
    range.least,
    downToFive(Math.min(room, range.most, sport === 'mobility' ? 15 : 30)),
  )
  const slot: Slot = {
    day,
    job: 'filler',
    sport,
    roles: [role],
    mayBeHard: false,
    minutes,
    most: Math.min(most, range.most),
    template,
  }
  slots.push(slot)
  return slot
}

function holdLongRunShare(brief: Brief, slots: Slot[]): void {
  const runs = slots.filter(isRun)
  const long = runs.find(isLongRun)
  const share = longRunShare(brief.state.goal.distance, runs.length)
  if (!long?.template || share === 1) return
  const most = Math.floor(((minutesOf(runs) - long.minutes) * share) / (1 - share))
  const { least } = minutesRange(long.template, brief.state.profile)
  long.most = long.minutes = long.minutes <= most ? long.minutes : Math.max(least, downToFive(most))
}

/** Minutes that the limits keep from running become easy riding, walking or mobility, so the hours still hold. */
function fillUp(brief: Brief, slots: Slot[], days: PlanDay[]): void {
  const isShort = (by = STEP): boolean => brief.minutes - minutesOf(slots) >= by
  const growFillers = (): void =>
    grow(
      brief,
      slots,
      slots.filter((slot) => !isRun(slot) && slot.job !== 'strength' && slot.job !== 'mobility'),
      Infinity,
    )
  const kinds: [Sport, Role, number][] = brief.phase === 'race' ? [] : [['run', 'walk', 120]]
  if (brief.equipment.includes('bike'))
    kinds.unshift(['bike', brief.phase === 'recovery' ? 'recovery' : 'easy', 150])

  for (const open of [days, brief.days]) {
    for (const [sport, role, most] of kinds) {
      growFillers()
      // Whoever can ride has better uses for a few spare minutes than a walk.
      if (role === 'walk' && kinds.length > 1 && !isShort(45)) continue
      const wanted = Math.ceil((brief.minutes - minutesOf(slots)) / 60)
      for (let added = 0; added < wanted && addFiller(brief, slots, open, sport, role, most);) added++
      do growFillers()
      while (isShort(15) && addFiller(brief, slots, open, sport, role, most))
    }
  }
  if (brief.phase === 'race') return
  for (const slot of slots) {
    if (!isRun(slot) && slot.template && !slot.mayBeHard)
      slot.most = minutesRange(slot.template, brief.state.profile).most
  }
  do
    grow(
      brief,
      slots,
      slots.filter((slot) => !isRun(slot)),
      Infinity,
    )
  while (isShort(10) && addFiller(brief, slots, brief.days, 'mobility', 'mobility', 30))
}

/** Sets every session's length so that the week has its size, each sport its share and each day its limit. */
export function balance(brief: Brief, chosen: Slot[], days: PlanDay[], budget: Budget): Slot[] {
  const { profile } = brief.state
  const { weekLimit, runLimit, isRunWalk } = brief.running
  const mostRunning = weekLimit === null ? Infinity : budget.run
  const runs = trim(chosen.filter(isRun), mostRunning, profile, importance, isLong)
  let slots = trim(
    chosen.filter((slot) => !isRun(slot) || runs.includes(slot)),
    brief.minutes,
    profile,
    importance,
    isLong,
  )
  slots = slots.filter(({ after }) => !after || slots.includes(after))

  const long = slots.find(isLongRun)
  for (const slot of slots) {
    if (isRun(slot) && long && slot !== long)
      slot.most = Math.min(
        slot.most,
        Math.max(slot.minutes, long.minutes * (profile.sport === 'tri' ? 0.75 : 1)),
      )
  }
  for (const sport of ['swim', 'bike'] as const)
    grow(
      brief,
      slots,
      slots.filter((slot) => slot.sport === sport),
      budget[sport] + 2,
    )
  const growRuns = (minutes: number): void =>
    grow(brief, slots, slots.filter(isRun), Math.min(mostRunning, minutes))
  growRuns(budget.run + 2)
  if (profile.sport === 'run') {
    growRuns(Infinity)
    const runsTwice = weekLimit === null && brief.minutes >= DOUBLES_FROM_MINUTES
    while (
      runsTwice &&
      brief.minutes - minutesOf(slots) >= 25 &&
      addFiller(brief, slots, days, 'run', 'recovery', Math.min(45, runLimit))
    )
      growRuns(Infinity)
  }
  holdLongRunShare(brief, slots)
  if (profile.sport === 'tri')
    grow(
      brief,
      slots,
      slots.filter(({ sport }) => sport === 'bike' || sport === 'swim'),
      Infinity,
    )
  growRuns(Infinity)
  // A new runner's limit grows from what was run, so it is filled to the minute.
  if (weekLimit !== null && !isRunWalk && mostRunning < 150)
    grow(brief, slots, slots.filter(isRun), Math.floor(mostRunning), 1)
  fillUp(brief, slots, days)
  // The last odd minutes go to one easy session, so that the week has its size exactly.
  for (const slot of slots.filter((each) => each.job !== 'long' && each.sport !== 'strength').reverse()) {
    const runningLeft = isRun(slot) ? Math.floor(mostRunning) - minutesOf(slots.filter(isRun)) : Infinity
    const extra = Math.min(
      brief.minutes - minutesOf(slots),
      slot.most - slot.minutes,
      roomOn(slots, slot.day),
      runningLeft,
    )
    slot.minutes += Math.max(0, Math.floor(extra))
  }
  return slots
}
