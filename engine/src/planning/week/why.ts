import { FAMILIES } from '../../library'
import { DISTANCE_WORDS } from '../../race'
import { FIXED_FAMILY } from '../../records'
import type { SessionTemplate } from '../../records'
import type { Entry } from './entry'
import { NOUNS } from './limits'
import type { Week } from './week'

function whyLong({ row }: Week, { sport, raceDistance, role }: SessionTemplate, race: string): string {
  const long = `The week's long ${NOUNS[sport]}`
  if (raceDistance) return `${long}, with stretches at ${race} pace to rehearse it when you are tired.`
  if (role === 'intro') return `${long}. Walk breaks let you build the time on your feet for your ${race}.`
  if (role === 'brick') return `${long}, with a run straight after it to rehearse your ${race}.`
  if (row.phase === 'taper')
    return `${long}, shorter now: enough to keep your endurance while you freshen up.`
  if (row.isDeload) return `${long}, cut back so that you come out of this easier week fresh.`
  if (row.phase === 'offseason') return `${long} keeps your endurance ready for the next ${race}.`
  return `${long}, on a day with time for it. It builds the endurance for your ${race}.`
}

function whyQuality({ row, phase }: Week, template: SessionTemplate, isHard: boolean, race: string): string {
  const level = `level ${template.level} of ${FAMILIES.get(template.family)?.length}`
  if (!isHard) return `A little steady work (${level}) that rounds out the week without making a hard day.`
  if (phase === 'taper') return `Some intensity (${level}) keeps you sharp while the volume drops.`
  if (row.isDeload)
    return `A lighter dose of quality (${level}) keeps you in touch with pace in an easier week.`
  if (phase === 'base') return `A quality day (${level}) that lays the ground for harder work later.`
  return `A quality day (${level}) that lifts the pace you can hold in your ${race}.`
}

/** One sentence on why a session is in this week. */
export function whyOf(week: Week, { job, day, isHard }: Entry, template: SessionTemplate): string {
  const race = DISTANCE_WORDS[week.state.goal.distance]
  const { sport, role, family, name, zone } = template
  if (family === FIXED_FAMILY) {
    const isEased = zone < 4 && week.row.days[day]?.fixed.some((each) => each.name === name && each.isHard)
    return `Your own weekly session${isEased ? '. Keep it easy this time' : ', which the week is planned around'}.`
  }
  if (job === 'long') return whyLong(week, template, race)
  if (job === 'quality') return whyQuality(week, template, isHard, race)
  if (job === 'offBike') return 'Straight after the ride, so that your legs learn to run off the bike.'
  if (job === 'goalPace') return `A rehearsal of your ${race} pace, so that it feels familiar on the day.`
  if (job === 'test') return `A test to set your ${sport} zones and forecast from what you can do now.`
  if (job === 'opener') return 'A few short efforts before the race, to wake the body up without tiring it.'
  if (job === 'filler')
    return `${sport === 'run' ? 'Walking' : 'Easy riding'} fills your hours while your running stays within safe limits.`
  if (sport === 'mobility') return 'A few minutes of mobility to keep you moving freely through the week.'
  if (sport === 'strength')
    return 'Strength makes you harder to injure. It sits clear of the days before your key runs.'
  if (role === 'recovery') return 'Gentle movement to help you recover from your race.'
  if (role === 'intro')
    return `Efforts with breaks build you up, a step a week, to ${sport === 'run' ? '30 minutes' : '400 m'} without one.`
  if (role === 'technique')
    return `An easy ${NOUNS[sport]} with some skill work, which improves your form at little cost.`
  return `An easy ${NOUNS[sport]}: most of your fitness comes from relaxed minutes like these.`
}
