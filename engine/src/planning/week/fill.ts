import type { Role, SessionTemplate, Sport } from '../../records'
import { minutesRange } from '../../workout'
import type { Brief } from './brief'
import { candidatesFor } from './candidates'
import { bestOf } from './days'
import type { PlanDay } from './days'
import { downToFive, isLongRun, isRun, minutesOf, roomOn, slotsOn, STEP } from './slots'
import type { Slot } from './slots'

/** Lengthens the shortest sessions first, five minutes at a time, until `group` holds `minutes` or the week is full. */
export function grow(brief: Brief, slots: Slot[], group: Slot[], minutes: number, step = STEP): void {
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
export function addFiller(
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

/** Minutes that the limits keep from running become easy riding, walking or mobility, so the hours still hold. */
export function fillUp(brief: Brief, slots: Slot[], days: PlanDay[]): void {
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
      // Whoever can ride, or run freely, has better uses for a few spare minutes than a walk.
      const worthAWalk =
        kinds.length > 1 ? 45 : brief.running.weekLimit === null && brief.share === 1 ? 25 : 0
      if (role === 'walk' && !isShort(worthAWalk)) continue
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
