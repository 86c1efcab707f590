import { FAMILIES } from '../../library'
import { DISTANCE_WORDS } from '../../race'
import type { SessionTemplate } from '../../records'
import type { Entry } from './board'
import type { Brief } from './brief'
import { FIXED_FAMILY } from './fixed'

export const NOUNS = {
  swim: 'swim',
  bike: 'ride',
  run: 'run',
  strength: 'strength session',
  mobility: 'mobility session',
}

function whyLong({ row }: Brief, template: SessionTemplate, race: string): string {
  const noun = NOUNS[template.sport]
  if (template.raceDistance)
    return `The week's long ${noun}, with stretches at ${race} pace to rehearse it on tired legs.`
  if (template.role === 'brick')
    return `The week's long ride, with a run straight after it to rehearse your ${race}.`
  if (row.phase === 'taper')
    return `A shorter long ${noun}: enough to keep your endurance while the taper freshens you up.`
  if (row.isDeload) return `The week's long ${noun}, cut back so that you come out of this easier week fresh.`
  if (row.phase === 'offseason')
    return `The week's long ${noun} keeps your endurance ready for the next ${race}.`
  return `The week's long ${noun}, on a day with time for it. It builds the endurance for your ${race}.`
}

function whyQuality({ row }: Brief, template: SessionTemplate, isHard: boolean, race: string): string {
  const level = `level ${template.level} of ${FAMILIES.get(template.family)?.length}`
  if (!isHard) return `A little steady work (${level}) that rounds out the week without making a hard day.`
  if (row.phase === 'taper' || row.phase === 'race')
    return `Some intensity (${level}) keeps you sharp while the volume drops.`
  if (row.isDeload)
    return `A lighter dose of quality (${level}) keeps you in touch with pace in an easier week.`
  if (row.phase === 'base' || row.phase === 'offseason')
    return `A quality day (${level}) that lays the ground for harder work later.`
  return `A quality day (${level}) that lifts the pace you can hold in your ${race}.`
}

/** One sentence on why a session is in this week. */
export function whyOf(brief: Brief, entry: Entry, template: SessionTemplate): string {
  const race = DISTANCE_WORDS[brief.state.goal.distance]
  const { sport, role } = template
  if (template.family === FIXED_FAMILY) {
    const isEased =
      brief.row.days[entry.day]?.fixed.some((each) => each.name === template.name && each.isHard) &&
      template.zone < 4
    return isEased
      ? 'Your own weekly session. Keep it easy this time.'
      : 'Your own weekly session, which the week is planned around.'
  }
  if (entry.job === 'long') return whyLong(brief, template, race)
  if (entry.job === 'brickRun') return 'Straight after the ride, so that your legs learn to run off the bike.'
  if (role === 'recovery') return 'Gentle movement to help you recover from your race.'
  if (role === 'goalPace') return `A rehearsal of your ${race} pace, so that it feels familiar on the day.`
  if (role === 'test') return `A test to set your ${sport} zones and forecast from what you can do now.`
  if (role === 'opener') return 'A few short efforts before the race, to wake the body up without tiring it.'
  if (role === 'quality' || role === 'express') return whyQuality(brief, template, entry.isHard, race)
  if (role === 'intro')
    return `Efforts with breaks build you up, a step a week, to ${sport === 'run' ? '30 minutes' : '400 m'} without one.`
  if (role === 'technique')
    return `An easy ${NOUNS[sport]} with some skill work, which improves your form at little cost.`
  if (role === 'walk')
    return 'Walking fills your hours with time on your feet, while your running stays within safe limits.'
  if (sport === 'mobility') return 'A few minutes of mobility to keep you moving freely through the week.'
  if (sport === 'strength')
    return 'Strength makes you harder to injure. It sits clear of the days before your key runs.'
  if (entry.job === 'filler')
    return 'Easy riding fills your hours without more pounding than your legs are ready for.'
  return `An easy ${NOUNS[sport]}: most of your fitness comes from relaxed minutes like these.`
}
