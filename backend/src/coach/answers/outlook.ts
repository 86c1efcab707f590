import { describeBasis, DISTANCE_WORDS, forecastFor, forecastOf } from '@coach/engine/race'
import { formatTime } from '@coach/engine/units'
import { sentences } from '../reply'
import type { Answer } from '../reply'
import { showTarget } from './target'
import { withPace } from './verdicts'

export const forecast: Answer = (scene) => {
  const { state } = scene
  const { predictedSec } = forecastFor(state, state.goal.distance)
  const lead = `Your ${DISTANCE_WORDS[state.goal.distance]} forecast is ${withPace(predictedSec, scene)}.`
  const text = sentences(
    lead,
    describeBasis(state),
    `Your likely time on race day is ${formatTime(forecastOf(state).likelySec)}.`,
  )
  return { text, discussedSec: predictedSec, topic: 'assessment' }
}

export const onTrack = showTarget
export const whatItTakes = showTarget
