import { formatDay } from '@coach/engine/calendar'
import { tuneUpWarning } from '@coach/engine/planning'
import { DISTANCE_WORDS, raceSeconds } from '@coach/engine/race'
import { isTriathlon, isTuneUp, raceDistanceOf } from '@coach/engine/records'
import { dayIn, legIn, openSessions, planDayIn, raceDateIn, racesIn } from '../details'
import { parseMessage } from '../language'
import { askFor } from '../reply'
import type { Answer } from '../reply'
import { held, propose } from './propose'

export const tuneUp: Answer = (scene) => {
  const [named, date] = [racesIn(scene.message), dayIn(scene) ?? planDayIn(scene)]
  const distance = named.find((each) => each !== scene.state.goal.distance) ?? named[0]
  if (!distance) return askFor('Which of the usual distances is it nearest to?', '5K', '10K', 'Half marathon')
  if (!date) return askFor(`On what date is the ${DISTANCE_WORDS[distance]}?`)
  const lead = `I can add the ${DISTANCE_WORDS[distance]} on ${formatDay(date)} as a tune-up race, with easy days before and after it.`
  const warning = tuneUpWarning(scene.state, date, distance) ?? ''
  return propose(scene, [held('tuneUpAdded', { date, distance })], lead, warning)
}

export const noTuneUp: Answer = (scene) => {
  const [all, named] = [openSessions(scene).filter(isTuneUp), racesIn(scene.message)]
  const race = all.find(
    (s) => !all[1] || s.date === dayIn(scene) || named.includes(raceDistanceOf(scene.state, s)),
  )
  if (race) return propose(scene, [held('tuneUpRemoved', { sessionId: race.id })])
  return all[0] ? askFor('On what date is that race?') : 'You have no tune-up race in your plan.'
}

export const raceDate: Answer = (scene) => {
  const payload = { raceDate: raceDateIn(scene), goalId: scene.state.goal.id }
  return payload.raceDate
    ? propose(scene, [held('raceEdited', payload)])
    : askFor('What is the race’s new date?')
}

export const newGoal: Answer = (scene) => {
  const { goal } = scene.state
  if (/\boff ?season|maintain|tick\w* over|(?:keep|stay)(?: me)? fit/.test(scene.text))
    return propose(scene, [held('goalStarted', { type: 'offseason' })])
  const wanted = parseMessage(scene.text.replace(/(?:instead of|rather than) (?:the |an? |my )?\S+/, ''))
  const [named, date] = [racesIn(wanted), dayIn(scene) ?? planDayIn(scene)]
  const distance = named.find((each) => each !== goal.distance) ?? (date && named[0])
  if (!distance) return askFor('What comes next? Name a distance and a date.', 'Start off-season')
  const raceDate = date ?? goal.raceDate
  if (!raceDate || raceDate < scene.today) return askFor(`On what date is the ${DISTANCE_WORDS[distance]}?`)
  const lead = `I can make your goal the ${DISTANCE_WORDS[distance]} on ${formatDay(raceDate)}, in place of your present one.`
  return propose(scene, [held('goalStarted', { type: 'race', distance, raceDate })], lead)
}

export const pinLeg: Answer = (scene) => {
  const asked = legIn(scene)
  if (!asked) return isTriathlon(scene.state.goal.distance) ? askFor('Which leg, and in what time?') : null
  const pinnedLegs = { ...scene.state.goal.pinnedLegs, [asked.leg]: asked.sec }
  const write = held('targetChanged', { targetTimeSec: raceSeconds(scene.state), pinnedLegs, source: 'chat' })
  return propose(scene, [write], '', 'The other legs share the rest of your target.')
}
