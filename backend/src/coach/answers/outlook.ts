import { optionsFor } from '@coach/engine/advice'
import { formatDay } from '@coach/engine/calendar'
import { describeSpread, equivalentTime, outlookOf, paceOffers } from '@coach/engine/outlook'
import { describeBasis, DISTANCE_WORDS, forecastFor, forecastOf, raceSeconds } from '@coach/engine/race'
import { riegel, runFitness } from '@coach/engine/race'
import { DISTANCES, isTriathlon } from '@coach/engine/records'
import type { Distance } from '@coach/engine/records'
import { capitalised, formatDistance, formatTime, METRES_PER_MILE } from '@coach/engine/units'
import { proposeChange } from '../cards/propose'
import { finishIn, metresIn, racesIn } from '../details'
import { joined, paragraphs, sentences } from '../reply'
import type { Answer, Scene } from '../reply'
import { assess, withPace } from './verdicts'

export const forecast: Answer = (scene) => {
  const { predictedSec, likelySec } = forecastOf(scene.state)
  const text = `Your ${DISTANCE_WORDS[scene.state.goal.distance]} forecast is ${withPace(predictedSec, scene)}. ${describeBasis(scene.state)} Your likely time on race day is ${formatTime(likelySec)}. ${describeSpread(scene.state)}`
  return { text, discussedSec: predictedSec, topic: 'assessment' }
}

export const factors: Answer = ({ state, today }) => {
  const { forecastSec, likelySec, factors: all } = outlookOf(state, today)
  return paragraphs(
    `${describeBasis(state)} It is ${formatTime(forecastSec)}, and moves with results, tests and some weeks of training. Your likely time on race day is ${formatTime(likelySec)}.`,
    ...all.map((f) => `${f.cause}, ${f.sec > 0 ? '+' : '−'}${formatTime(Math.abs(f.sec))}: ${f.text}`),
    describeSpread(state),
  )
}

const scoreOf = ({ state: { consistency } }: Pick<Scene, 'state'>): string =>
  consistency === null ? '' : `Your consistency is ${consistency} out of 100.`

export const onTrack: Answer = (scene) => {
  const sec = finishIn(scene) ?? scene.state.goal.targetTimeSec
  const { likelySec, preparation } = outlookOf(scene.state, scene.today)
  const reply = sec ? assess(sec, scene) : { text: `Your likely time is ${formatTime(likelySec)}.` }
  const lead = preparation.isEnough && preparation.sessions[0] && 'Your preparation is on track.'
  return { ...reply, text: paragraphs(reply.text, sentences(lead, preparation.text, scoreOf(scene))) }
}

export const progress: Answer = ({ state }) => {
  const [[first], now] = [state.forecastHistory, forecastOf(state).predictedSec]
  const gap = first ? now - first.forecastSec : 0
  return sentences(
    `Your forecast, which measures your fitness, is ${formatTime(now)}.`,
    first && gap !== 0
      ? `That is ${formatTime(Math.abs(gap))} ${gap < 0 ? 'faster' : 'slower'} than on ${formatDay(first.date)}.`
      : 'It shows no change yet: gains take six to eight weeks, and a race or a test shows them soonest.',
    scoreOf({ state }),
    ...paceOffers(state).map(({ text }) => text),
  )
}

export const whatItTakes: Answer = (scene) => {
  const { state, today, situation } = scene
  const minutesOff = Number(/(\d+) minutes (?:off|on my|faster|quicker)/.exec(scene.text)?.[1])
  const named = minutesOff ? forecastOf(state).likelySec - 60 * minutesOff : finishIn(scene)
  const inMind = situation.discussedSec !== situation.forecastSec && situation.discussedSec
  const sec = Math.max(0, named ?? 0) || inMind || raceSeconds(state)
  const [{ options, note }, verdict] = [optionsFor(state, sec, today), assess(sec, scene)]
  const lines = options.map((each) => `${each.text}: likely ${formatTime(each.likelySec)}, ${each.verdict}.`)
  const advice = joined('\n', note, ...lines) || 'It takes no more than following your plan.'
  const [text, first] = [paragraphs(verdict.text, advice), options.find(({ goal }) => !goal?.targetTimeSec)]
  const card = first && proposeChange(scene, first, paragraphs(text, 'Apply takes the first.'))
  return card ? { ...card, discussedSec: sec } : { ...verdict, text, chips: ['What should I aim for?'] }
}

/** A named time, or the one under discussion, at other distances. With neither, what the athlete could do today. */
export const equivalent: Answer = (scene) => {
  const { state, today, text, situation } = scene
  const [own, named] = [state.goal.distance, racesIn(scene.message)]
  const odd = !named[0] && (metresIn(scene.message) ?? (/\bmiles\b/.test(text) && METRES_PER_MILE))
  if (odd)
    return `On today’s fitness, ${formatDistance(odd, state.profile.units)} takes ${formatTime(riegel(runFitness(state).from, odd))}.`
  const usual = (distance: Distance): number => forecastFor(state, distance).predictedSec
  const from = [...named, own].find((each) => finishIn(scene, usual(each))) ?? own
  const meant = /\b(?:that|goal|target)\b/.test(text) && (situation.discussedSec ?? raceSeconds(state))
  const sec = finishIn(scene, usual(from)) ?? meant
  const others = DISTANCES.filter((each) => isTriathlon(each) === isTriathlon(from))
  const asked = [named, [own], others].find((some) => some.some((each) => each !== from))
  const lines = [...new Set(asked?.filter((each) => each !== from))].map((to) => {
    const { formulaSec, typicalSec } = equivalentTime(state, today, to, sec || usual(from), from)
    const isApart = sec && Math.abs(typicalSec / formulaSec - 1) > 0.01
    return `${capitalised(DISTANCE_WORDS[to])}: ${formatTime(formulaSec)}${isApart ? ` by formula, and ${formatTime(typicalSec)} among real runners on your weekly distance` : ''}.`
  })
  const lead = sec ? `${formatTime(sec)} for the ${DISTANCE_WORDS[from]} equals:` : 'On today’s fitness:'
  return joined('\n', lead, ...lines)
}

export const basis: Answer = ({ state }) => describeBasis(state)
