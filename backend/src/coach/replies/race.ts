import { daysBetween, formatDay } from '@coach/engine/calendar'
import { describeBasis, DISTANCE_WORDS, forecastFor, racePlan, runLengthName } from '@coach/engine/race'
import { formatMinutes, formatTime } from '@coach/engine/units'
import type { ResultIntent } from '../goal/results'
import { dayName } from './findSession'
import { offer, sentences } from './reply'
import type { Reply, Scene } from './reply'

const COURSE_TITLE = 'The course'

export function pacingReply({ state }: Scene): Reply {
  const { totalSec, tacticsByTopic } = racePlan(state)
  const lead = `For your ${state.goal.targetTimeSec ? 'target' : 'forecast'} of ${formatTime(totalSec)}:`
  const tactics = tacticsByTopic
    .filter(({ title }) => title !== COURSE_TITLE)
    .map(({ title, text }) => `${title}: ${text}`)
  const text = [lead, ...tactics, 'Every split is in Race plan, on the Race tab.'].join('\n\n')
  return { text, chips: ['How should I fuel?', 'What is the course like?'] }
}

export function fuellingReply({ state }: Scene): Reply {
  const { totalSec, fuelAdvice, fueling } = racePlan(state)
  const [first] = fueling
  const timetable =
    first &&
    `Race plan has the timetable: ${fueling.length} feeds, the first at ${formatMinutes(first.minute)}.`
  const text = [`For a race of about ${formatMinutes(totalSec / 60)}:`, ...fuelAdvice, timetable]
    .filter(Boolean)
    .join('\n\n')
  return { text, chips: ['How should I pace the race?'] }
}

export function courseReply({ state }: Scene): Reply {
  if (state.goal.type !== 'race')
    return {
      text: 'You are in the off-season, so there is no course yet. Set a race goal when you have one.',
    }
  const course = racePlan(state).tacticsByTopic.find(({ title }) => title === COURSE_TITLE)?.text
  const limit =
    'I know only the name and climb that you entered. For the route, start time, cut-offs, aid stations and weather, see the organiser’s guide.'
  return { text: sentences(course, limit), chips: ['How should I pace the race?'] }
}

export function countdownReply({ state: { goal, weeks }, clock: { today } }: Scene): Reply {
  if (!goal.raceDate || goal.raceDate < today)
    return { text: 'You have no race ahead. Set a new goal from the Race tab when you have one.' }
  const days = daysBetween(today, goal.raceDate)
  const taper = weeks.find(
    ({ phase, weekStart }) => (phase === 'taper' || phase === 'race') && weekStart > today,
  )
  const isTapering = weeks.some(({ phase, weekStart }) => phase === 'taper' && weekStart <= today)
  const race = goal.courseName ?? `Your ${DISTANCE_WORDS[goal.distance]}`
  const text = sentences(
    `${race} is ${dayName(goal.raceDate, today)}${days > 1 ? `, in ${days} days` : ''}.`,
    taper && !isTapering && `The taper starts on ${formatDay(taper.weekStart)}.`,
  )
  return { text, chips: ['What is my forecast?'] }
}

export function resultReply(intent: ResultIntent, scene: Scene): Reply {
  const { state, clock } = scene
  const nameOf = (distanceM: number): string => runLengthName(distanceM, state.profile.units)
  if (intent.kind === 'resultDistance') {
    const chips = intent.options.map(
      ({ distanceM, timeSec }) => `I ran a ${nameOf(distanceM)} in ${formatTime(timeSec)}`,
    )
    return {
      text: 'If that was a race, I can record it for your forecast. How far was it?',
      chips,
      topic: 'resultQuestion',
    }
  }
  const { distanceM, timeSec, date } = intent
  const result = `${nameOf(distanceM)} in ${formatTime(timeSec)}`
  if (date === null) {
    const text = `I can record your ${result}. On what date was it? You can say “12 April”. Your forecast rests on your newest result.`
    return { text, topic: 'resultQuestion' }
  }
  return offer(scene, { type: 'result', distanceM, timeSec, date }, (after) => {
    const [from, to] = [state, after].map((each) =>
      formatTime(forecastFor(each, state.goal.distance).predictedSec),
    )
    const effect =
      from === to
        ? `Your forecast would stay at ${to}. ${describeBasis(after)}`
        : `Your forecast would go from ${from} to ${to}.`
    return {
      text: `Shall I record your ${result} ${dayName(date, clock.today)} as a result? ${effect} Your target stays as it is.`,
    }
  })
}
