import { hoursStep, likelyAfterDaysOff, whatIf } from '@coach/engine/advice'
import type { Change } from '@coach/engine/advice'
import { addDays, formatDay } from '@coach/engine/calendar'
import { forecastOf } from '@coach/engine/race'
import { formatElevation, formatTemperature, formatTime, METRES_PER_FOOT } from '@coach/engine/units'
import { proposeChange, STANDS } from '../cards/propose'
import { figuresIn, finishIn, hoursIn, metresIn, planDayIn, raceDateIn } from '../details'
import { askFor, sentences } from '../reply'
import type { Answer, Reply, Scene } from '../reply'

function outcome(sec: number, { state }: Scene): string {
  const gap = sec - forecastOf(state).likelySec
  return `your likely time is ${formatTime(sec)}${gap ? `, ${formatTime(Math.abs(gap))} ${gap < 0 ? 'faster' : 'slower'} than now` : ''}.`
}

const WONDERS = /\?|\b(?:if|what|how|would|could|might|should|does|enough)\b|^(?:is|are|can|do|will)\b/

/** What a change would bring. Only a fact about the race, plainly stated, gets a card. */
function supposing(scene: Scene, lead: string, change: Change, ...chips: string[]): Reply {
  const card = proposeChange(scene, change)
  if (!card.proposedChange && card.text !== STANDS) return card
  const namesATime = /\b(?:sub|under|break) \d|\d:\d/.test(scene.text)
  const named = namesATime ? finishIn(scene) : scene.situation.discussedSec
  const targetTimeSec = named || scene.state.goal.targetTimeSec
  const goal = { ...change.goal, ...(named && { targetTimeSec }) }
  const { likelySec, verdict, preparation } = whatIf(scene.state, { ...change, goal }, scene.today)
  const judged = targetTimeSec && verdict && `That makes ${formatTime(targetTimeSec)} ${verdict}.`
  const text = sentences(lead, outcome(likelySec, scene), judged, preparation.warning)
  const isFact = change.goal && /\d/.test(scene.text) && !WONDERS.test(scene.text)
  return isFact ? { ...card, text } : { text, chips: card.proposedChange ? chips : [] }
}

export const hoursEnough: Answer = (scene) => {
  const step = Number(/more|another|extra|increase/.test(scene.text)) - Number(/less|fewer/.test(scene.text))
  const hours = Math.round(hoursIn(scene) ?? scene.state.profile.weeklyHours + step)
  const [change, chip] = [hoursStep(scene.state, hours), `Set my weekly hours to ${hours}`]
  const lead = `On ${hours} hours a week${change.profile?.availability ? ' and longer days' : ''},`
  return supposing(scene, lead, change, chip)
}

const SUPPOSED = { tempC: 25, climbM: 300, daysOff: 14, daysLater: 28 }
const HOTTEST_C = 45

export const heat: Answer = (scene) => {
  const { text, state } = scene
  const [, told, unit] = /\b([\d.]+) (?:degrees )?(c|f|deg)/.exec(text) ?? / (\d\d)(?![\d:])/.exec(text) ?? []
  const degrees = Number(told ?? SUPPOSED.tempC)
  const expectedTempC = unit === 'f' || degrees > HOTTEST_C ? Math.round((degrees - 32) / 0.18) / 10 : degrees
  const shown = formatTemperature(expectedTempC, expectedTempC === degrees ? state.profile.units : 'imperial')
  return supposing(scene, `At ${shown},`, { goal: { expectedTempC } }, `Set the race temperature to ${shown}`)
}

export const climb: Answer = (scene) => {
  const [, told, unit] = /\b(\d+) (feet|ft|metres|minutes of)\b/.exec(scene.text) ?? []
  const metres = Number(told ?? metresIn(scene.message) ?? (/\bflat/.test(scene.text) ? 0 : SUPPOSED.climbM))
  const courseElevationM = Math.round(metres * (unit?.[0] === 'f' ? METRES_PER_FOOT : 1))
  const lead = `With ${formatElevation(courseElevationM, scene.state.profile.units)} of climbing,`
  const chip = `Set the course elevation to ${courseElevationM} metres`
  return supposing(scene, lead, { goal: { courseElevationM } }, chip)
}

export const laterRace: Answer = (scene) => {
  const later = addDays(scene.state.goal.raceDate ?? scene.today, SUPPOSED.daysLater)
  const raceDate = raceDateIn(scene) ?? planDayIn(scene) ?? later
  return supposing(scene, `With the race on ${formatDay(raceDate)},`, { goal: { raceDate } })
}

export const otherFigure: Answer = (scene) => {
  const profile = figuresIn(scene)
  return profile ? supposing(scene, 'With that,', { profile }) : askFor('What would the new figure be?')
}

export const timeOff: Answer = (scene) => {
  const [, count, unit] = /\b(\d+|a) (?:whole |full )?(day|week|month)/.exec(scene.text) ?? []
  const days = unit ? (Number(count) || 1) * ({ day: 1, week: 7 }[unit] ?? 30) : SUPPOSED.daysOff
  const sec = days < 365 ? likelyAfterDaysOff(scene.state, days, scene.today) : null
  return sec
    ? `After ${days} days off from today, ${outcome(sec, scene)}`
    : 'So long a break leaves no training for a race.'
}
