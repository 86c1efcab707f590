import { sumOf } from '../history'
import type { Brief } from './brief'
import type { Budget } from './budget'
import { bestOf } from './days'
import type { PlanDay } from './days'
import { isWellSpaced, place } from './place'
import { roomOn, SHORTEST_SESSION, slotsOn } from './slots'
import type { Slot } from './slots'

const STRAIN = { sport: 'strength', isHard: false, isLong: false }
const SHORTEST_STRENGTH = 15
const SHORTEST_BESIDE_STRENGTH = { easy: 25, hard: 30 }
/** With this many sessions in a sport, one is worth less than the week's only strength work. */
const SESSIONS_TO_SPARE_ONE = 4

const isEasy = ({ job }: Slot): boolean => job === 'easy' || job === 'technique'

function spareOf(slot: Slot): number {
  if (!isEasy(slot) && slot.job !== 'hard' && slot.job !== 'goalPace') return 0
  return Math.max(0, slot.minutes - SHORTEST_BESIDE_STRENGTH[isEasy(slot) ? 'easy' : 'hard'])
}

/** Frees minutes on one of these full days: from an easy session before a hard one, or else by dropping one. */
function makeRoom(slots: Slot[], days: PlanDay[]): void {
  const roomAfter = (day: PlanDay): number => roomOn(slots, day) + sumOf(slotsOn(slots, day), spareOf)
  const day = bestOf(
    days.filter((each) => roomAfter(each) >= SHORTEST_STRENGTH),
    (each) => Math.min(roomAfter(each), SHORTEST_SESSION) - (slotsOn(slots, each).every(isEasy) ? 0 : 10),
  )
  if (day) {
    for (const slot of slotsOn(slots, day))
      slot.minutes -= Math.min(spareOf(slot), Math.max(0, SHORTEST_SESSION - roomOn(slots, day)))
    return
  }
  const isSpare = (slot: Slot): boolean =>
    days.includes(slot.day) &&
    slots.filter(({ sport }) => sport === slot.sport).length >= SESSIONS_TO_SPARE_ONE
  const hasTwoHard = slots.filter(({ mayBeHard }) => mayBeHard).length > 1
  const spared =
    slots.findLast((slot) => isSpare(slot) && isEasy(slot)) ??
    slots.findLast((slot) => isSpare(slot) && slot.job === 'hard' && hasTwoHard)
  if (spared) slots.splice(slots.indexOf(spared), 1)
}

/** The week's first strength session is worth another training day, or minutes from a full one. A second is not. */
export function addStrength(brief: Brief, slots: Slot[], days: PlanDay[], budget: Budget): void {
  const isOpen = (day: PlanDay): boolean => day.allowsLong && isWellSpaced(brief, slots, day, STRAIN)
  const placeOn = (among: PlanDay[], least?: number): Slot | undefined =>
    place(
      slots,
      among.filter(isOpen),
      {
        sport: 'strength',
        job: 'strength',
        roles: ['strength', 'travel'],
        minutes: budget.strengthMinutes,
        most: 45,
        least,
      },
      (day) => (slotsOn(slots, day).some(({ job }) => job === 'long') ? -40 : 0),
    )
  if (budget.strengthSessions === 0) return
  if (!placeOn(days) && !placeOn(brief.days)) {
    makeRoom(slots, brief.days.filter(isOpen))
    placeOn(brief.days, SHORTEST_STRENGTH)
  }
  if (budget.strengthSessions > 1) placeOn(days)
}
