import { assessTarget, describeBasis } from '@coach/engine/race'
import { DISTANCE_WORDS, formatChance, PLAUSIBLE_SECONDS } from '@coach/engine/race'
import { RUN_METRES, suggestTargets, VERDICT_NAMES } from '@coach/engine/race'
import { isTriathlon } from '@coach/engine/records'
import { formatPace, formatTime } from '@coach/engine/units'
import { isWithin } from '../goal/readings'
import { sentences } from '../reply'
import type { Reply, Scene } from '../reply'

/** An unusual time is written with its hours, which is the one form that is taken without a question. */
export function setChips({ state }: Scene, ...times: number[]): string[] {
  const isUnusual = (sec: number): boolean =>
    sec < 3600 && !isWithin(sec, PLAUSIBLE_SECONDS[state.goal.distance])
  return times.map((sec) => `Set my target to ${formatTime(sec).padStart(isUnusual(sec) ? 7 : 0, '0:00')}`)
}

export function withPace(sec: number, { state: { goal, profile } }: Scene): string {
  if (isTriathlon(goal.distance)) return formatTime(sec)
  return `${formatTime(sec)} (${formatPace((sec * 1000) / RUN_METRES[goal.distance], profile.units)})`
}

export function assess(sec: number, scene: Scene): Reply {
  const { verdict, reason, chance, testOffer } = assessTarget(scene.state, sec, scene.today)
  const own = scene.state.goal.targetTimeSec
  const text = sentences(
    `${sec === own ? `Your target is ${withPace(sec, scene)}, which is` : `${withPace(sec, scene)} would be`} ${VERDICT_NAMES[verdict].toLowerCase()} for you. ${reason}`,
    chance !== null && `Your chance on race day is ${formatChance(chance)}.`,
    testOffer,
    sec !== own && (own ? `Your target is still ${formatTime(own)}.` : 'You have no target yet.'),
  )
  const further =
    verdict === 'ambitious' || verdict === 'unrealistic'
      ? [`What would it take to run ${formatTime(sec)}?`]
      : []
  const chips = [...(sec === own ? [] : setChips(scene, sec)), ...further, 'What should I aim for?']
  return { text, chips, discussedSec: sec === own ? null : sec, topic: 'assessment' }
}

export function suggest(scene: Scene): Reply {
  const { safe, likely, stretch } = suggestTargets(scene.state)
  const text = `For your ${DISTANCE_WORDS[scene.state.goal.distance]} I would aim for ${formatTime(likely)}.\n\nSafe: ${withPace(safe, scene)}\nLikely: ${withPace(likely, scene)}\nStretch: ${withPace(stretch, scene)}\n\n${describeBasis(scene.state)}`
  return { text, chips: setChips(scene, safe, likely, stretch), discussedSec: likely, topic: 'assessment' }
}
