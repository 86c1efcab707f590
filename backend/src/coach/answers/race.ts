import { assessTarget, COURSE_TOPIC, DISTANCE_WORDS, forecastFor } from '@coach/engine/race'
import { formatLegPace, LEG_NAMES, paceOf } from '@coach/engine/race'
import { raceLegs, racePlan, raceSeconds, RUN_METRES, withTarget } from '@coach/engine/race'
import { isTriathlon } from '@coach/engine/records'
import type { OnboardedState } from '@coach/engine/records'
import { formatDistance, formatMinutes, formatPace, formatTime } from '@coach/engine/units'
import { finishIn, legIn, paceIn, racesIn, secondsIn } from '../details'
import { joined, paragraphs, sentences } from '../reply'
import type { Answer, Scene } from '../reply'

/** The state with the finish time, or the time for one leg, that a question supposes. */
function supposed(scene: Scene): OnboardedState {
  const [leg, targetTimeSec] = [legIn(scene), finishIn(scene)]
  if (!leg) return targetTimeSec ? withTarget(scene.state, { targetTimeSec }) : scene.state
  const totalSec = raceSeconds(scene.state) + leg.sec - leg.plannedSec
  return withTarget(scene.state, { targetTimeSec: totalSec, pinnedLegs: { [leg.leg]: leg.sec } })
}

const leadOf = (state: OnboardedState, today: string): string =>
  `For a finish in ${formatTime(raceSeconds(state))}${assessTarget(state, raceSeconds(state), today).verdict === 'unrealistic' ? ', which is unrealistic for you, so I would start slower' : ''}:`

export const pacing: Answer = ({ state, today }) => {
  const tactics = racePlan(state).tacticsByTopic.filter(({ title }) => title !== COURSE_TOPIC)
  return paragraphs(leadOf(state, today), ...tactics.map(({ title, text }) => `${title}: ${text}`))
}

export const splits: Answer = (scene) => {
  const { distance } = scene.state.goal
  if (isTriathlon(distance)) return legs(scene)
  const state = supposed(scene)
  const { units } = state.profile
  const all = racePlan(state, units).splits
  const shown = all.filter(
    (each, place) => (place + 1) % (all.length > 15 ? 5 : 1) === 0 || each === all.at(-1),
  )
  const halfKm = RUN_METRES[distance] / 2000
  const past = all.find(({ km }) => km >= halfKm)
  const halfway = past && `Halfway: ${formatTime(past.elapsedSec - (past.km - halfKm) * past.paceSec)}`
  const lines = shown.map(
    ({ km, elapsedSec }) => `${formatDistance(km * 1000, units)}: ${formatTime(elapsedSec)}`,
  )
  return paragraphs(leadOf(state, scene.today), halfway, lines.join('\n'))
}

export const legs: Answer = (scene) => {
  if (!isTriathlon(scene.state.goal.distance)) return null
  const state = supposed(scene)
  const { legs: all, powerNote } = raceLegs(state)
  const lines = all.map((each) => {
    const pace = formatLegPace(each.leg, paceOf(each), state.profile)
    return `${LEG_NAMES[each.leg]}: ${joined(', ', formatTime(each.timeSec), pace, each.watts && `${Math.round(each.watts)} W`)}`
  })
  return paragraphs(leadOf(state, scene.today), lines.join('\n'), powerNote)
}

export const paceOfTime: Answer = (scene) => {
  const { state, message, situation } = scene
  const isThat = /^\D*\bthat\b\D*$/.test(scene.text)
  const [distance = state.goal.distance] = racesIn(isThat ? situation.previous() : message)
  if (isTriathlon(distance)) return legs(scene)
  const [km, pace, isGoal] = [RUN_METRES[distance] / 1000, paceIn(scene), distance === state.goal.distance]
  const stated = pace ? Math.round(pace * km) : isGoal ? finishIn(scene) : secondsIn(message, km * 330)
  const own = isGoal ? (isThat && situation.discussedSec) || raceSeconds(state) : null
  const sec = stated ?? own ?? forecastFor(state, distance).predictedSec
  const text = `A ${DISTANCE_WORDS[distance]} in ${formatTime(sec)} is a pace of ${formatPace(sec / km, 'metric')}, or ${formatPace(sec / km, 'imperial')}.`
  return isGoal && sec !== raceSeconds(state) ? { text, discussedSec: sec, topic: 'assessment' } : text
}

export const raceFuel: Answer = ({ state }) => {
  const { totalSec, fuelAdvice, fueling } = racePlan(state)
  const feeds = `That is ${fueling.length} feeds, such as gels, from ${formatMinutes(fueling[0]?.minute ?? 0)} on. Race plan has the timetable.`
  return paragraphs(
    `For a race of about ${formatMinutes(totalSec / 60)}:`,
    ...fuelAdvice,
    fueling[0] && feeds,
  )
}

export const course: Answer = ({ state }) => {
  const known = racePlan(state).tacticsByTopic.find(({ title }) => title === COURSE_TOPIC)?.text
  return sentences(known, 'For the route, start time, cut-offs and aid stations, see the organiser’s guide.')
}
