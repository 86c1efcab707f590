import { FAMILIES } from '../../library'
import { DISTANCE_WORDS } from '../../race'
import type { SessionTemplate } from '../../records'
import type { Brief } from './brief'
import type { Slot } from './slots'

const NOUNS = {
  swim: 'swim',
  bike: 'ride',
  run: 'run',
  strength: 'strength session',
  mobility: 'mobility session',
}

function whyLong(brief: Brief, template: SessionTemplate, race: string): string {
  const noun = NOUNS[template.sport]
  if (template.role === 'goalPace')
    return `The week's long ${noun}, with stretches at ${race} pace to rehearse it on tired legs.`
  if (template.role === 'brick')
    return `The week's long ride, with a run straight after it to rehearse your ${race}.`
  if (brief.phase === 'taper')
    return `A shorter long ${noun}: enough to keep your endurance while the taper freshens you up.`
  if (brief.isDeload)
    return `The week's long ${noun}, cut back so that you come out of this easier week fresh.`
  if (brief.phase === 'offseason')
    return `The week's long ${noun} keeps your endurance ready for the next ${race}.`
  return `The week's long ${noun}, on a day with time for it. It builds the endurance for your ${race}.`
}

function whyQuality(brief: Brief, template: SessionTemplate, isHard: boolean, race: string): string {
  const level = `level ${template.level} of ${FAMILIES.get(template.family)?.length}`
  if (!isHard) return `A little steady work (${level}) that rounds out the week without making a hard day.`
  if (brief.phase === 'taper') return `Some intensity (${level}) keeps you sharp while the volume drops.`
  if (brief.isDeload)
    return `A lighter dose of quality (${level}) keeps you in touch with pace in an easier week.`
  if (brief.phase === 'base' || brief.phase === 'offseason')
    return `A quality day (${level}) that lays the ground for harder work later.`
  return `A quality day (${level}) that lifts the pace you can hold in your ${race}.`
}

/** One sentence on why a session is in this week. */
export function whyOf(brief: Brief, slot: Slot, template: SessionTemplate): string {
  const race = DISTANCE_WORDS[brief.state.goal.distance]
  if (slot.job === 'long') return whyLong(brief, template, race)
  if (slot.job === 'brickRun') return 'Straight after the ride, so that your legs learn to run off the bike.'
  if (brief.phase === 'recovery' && template.sport !== 'mobility')
    return 'Gentle movement to help you recover from your race.'
  switch (template.role) {
    case 'goalPace':
      return `A rehearsal of your ${race} pace, so that it feels familiar on the day.`
    case 'test':
      return `A test to set your ${template.sport} zones and forecast from what you can do now.`
    case 'opener':
      return 'A few short efforts before the race, to wake the body up without tiring it.'
    case 'quality':
    case 'express':
      return whyQuality(brief, template, slot.mayBeHard, race)
    case 'brick':
      return 'A brick: practice at changing from riding to running, as you will in the race.'
    case 'intro':
      return 'Short efforts with breaks build you up safely, a step every two weeks.'
    case 'technique':
      return `An easy ${NOUNS[template.sport]} with some skill work, which improves your form at little cost.`
    case 'walk':
      return 'Walking fills your hours with time on your feet, while your running stays within safe limits.'
    case 'recovery':
      return 'Very gentle extra minutes that add to your base and loosen you up.'
    case 'mobility':
      return 'A few minutes of mobility to keep you moving freely through the week.'
    default:
      if (template.sport === 'strength')
        return 'Strength makes you harder to injure. It sits clear of the days before your key runs.'
      if (template.sport === 'bike' && brief.state.profile.sport === 'run')
        return 'Easy riding fills your hours without more pounding than your legs are ready for.'
      return `An easy ${NOUNS[template.sport]}: most of your fitness comes from relaxed minutes like these.`
  }
}
