import type { LegTime, Units } from '../records'
import { legSeconds } from './legs'
import { totalOf } from './prediction'

export interface Feed {
  /** On the race clock. */
  minute: number
  item: string
  carbsG: number
  leg: 'bike' | 'run'
}

const FIRST_FEED_MIN = 15
const FEED_EVERY_MIN = 20
/** Food taken later than this before the finish arrives too late to help. */
const LAST_FEED_BEFORE_MIN = 10
const OFF_THE_BIKE = 0.75
/** The most that the gut takes up from glucose alone. */
const GLUCOSE_G_PER_HOUR = 60

interface Needs {
  carbsPerHour: number
  fluid: Record<Units, string>
  sodium: string
}

const SOME_FLUID = { metric: '400–600 ml', imperial: '14–20 fl oz' }
const MORE_FLUID = { metric: '400–800 ml', imperial: '14–27 fl oz' }
const MEAL_BY_WEIGHT = {
  metric: '1–3 g of carbohydrate for each kg',
  imperial: '0.5–1.4 g of carbohydrate for each pound',
}

function needsOf(legs: LegTime[]): Needs | null {
  const minutes = totalOf(legs) / 60
  if (minutes < 75) return null
  if (minutes < 120) return { carbsPerHour: 30, fluid: SOME_FLUID, sodium: 'up to 300' }
  if (minutes <= 180) return { carbsPerHour: 60, fluid: MORE_FLUID, sodium: '300–600' }
  // Food goes down more easily on a bike, so only a triathlon is planned above what glucose alone can give.
  const carbsPerHour = legSeconds(legs, 'bike') > 0 ? 80 : GLUCOSE_G_PER_HOUR
  return { carbsPerHour, fluid: MORE_FLUID, sodium: '400–800' }
}

function itemFor(carbsG: number, leg: Feed['leg']): string {
  if (carbsG <= 12) return 'Half a gel, or a few mouthfuls of sports drink'
  if (leg === 'bike') return 'Drink mix, gel or half a bar'
  return carbsG < 20 ? 'Most of a gel, with water' : 'A gel, with water'
}

/** A feed every 20 minutes, from 15 minutes into the bike or a running race. Nothing in the swim. */
export function feedsOf(legs: LegTime[]): Feed[] {
  const needs = needsOf(legs)
  if (!needs) return []
  const startMin = (legSeconds(legs, 'swim') + legSeconds(legs, 't1')) / 60
  const bikeMin = legSeconds(legs, 'bike') / 60
  const lastMin = totalOf(legs) / 60 - LAST_FEED_BEFORE_MIN
  const feeds: Feed[] = []
  for (let minute = Math.ceil(startMin) + FIRST_FEED_MIN; minute <= lastMin; minute += FEED_EVERY_MIN) {
    const leg = minute < startMin + bikeMin ? 'bike' : 'run'
    const share = leg === 'run' && bikeMin > 0 ? OFF_THE_BIKE : 1
    const carbsG = Math.round((needs.carbsPerHour * share * FEED_EVERY_MIN) / 60)
    feeds.push({ minute, item: itemFor(carbsG, leg), carbsG, leg })
  }
  return feeds
}

export function fuelAdviceOf(legs: LegTime[], weightKg: number | null, units: Units): string[] {
  const meal = weightKg
    ? `${Math.round(weightKg)}–${Math.round(weightKg * 3)} g of carbohydrate`
    : `${MEAL_BY_WEIGHT[units]} you weigh`
  const before = `Three hours before the start, eat a familiar meal with ${meal}.`
  const needs = needsOf(legs)
  if (!needs) return [before, 'Under 75 minutes you need no fuel on the way. Drink if you are thirsty.']
  const where = legSeconds(legs, 'bike') > 0 ? ' on the bike, and a quarter less on the run' : ''
  const mix = needs.carbsPerHour > GLUCOSE_G_PER_HOUR ? ' That much needs a glucose and fructose mix.' : ''
  return [
    before,
    `Take ${needs.carbsPerHour} g of carbohydrate an hour${where}.${mix} Rehearse it in your long sessions.`,
    `Expect to need ${needs.fluid[units]} of fluid and ${needs.sodium} mg of sodium an hour, but go by thirst: drinking too much is dangerous.`,
  ]
}
