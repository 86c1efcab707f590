import { addDays, formatDay, mondayOf, sevenDaysFrom } from '@coach/engine/calendar'
import { isRepeat, templateOf } from '@coach/engine/library'
import { isEndurance, isOffered } from '@coach/engine/records'
import type { Day, PlannedSession, Sport, Step } from '@coach/engine/records'
import { capitalised } from '@coach/engine/units'
import { formatStepAmount, formatStepHeartRate, formatTarget } from '@coach/engine/workout'
import { sectionsOf, sessionSteps } from '@coach/engine/workout'
import { fitting, hintFor, isBlank, noSuchSession, onFirstDay, openSessions, planDayIn } from '../details'
import { hintIn, isForecast, sessionsAhead } from '../details/sessions'
import { dated, dayName, IS_FORECAST, joined, listed, paragraphs, sentences, sizeOf } from '../reply'
import type { Answer, Scene } from '../reply'
import { libraryItemIn } from '../topics/library'

function stepsText(steps: Step[], sport: Sport, scene: Scene): string {
  const display = scene.state.profile
  const parts = steps.map((step) => {
    if (isRepeat(step)) return `${step.repeat} × (${stepsText(step.steps, sport, scene)})`
    const what = `${formatStepAmount(step, sport, display)} ${step.label.toLowerCase()}`
    if (!isEndurance(sport) || step.kind !== 'work' || !step.target) return step.kind !== 'rest' && what
    return joined(
      ' or ',
      `${what} at ${formatTarget(step.target, display).replace('E', 'e')}`,
      formatStepHeartRate(step),
    )
  })
  return joined(', ', ...parts)
}

function explain(session: PlannedSession, scene: Scene): string {
  const { purpose, feel, tip } = templateOf(session) ?? {}
  const sections = session.isRace ? [] : sectionsOf(sessionSteps(scene.state, session))
  const main = sections.find(({ name }) => name === 'Main set')?.steps
  return sentences(
    `${session.name} (${joined(', ', sizeOf(session, scene.state), session.isOptional && 'optional')}).`,
    main && `${sections[1] ? 'After an easy warm-up' : 'Steps'}: ${stepsText(main, session.sport, scene)}.`,
    session.reduction?.note ?? session.why,
    /\b(?:why|purpose|point|for$|tips?|feel|explain)/.test(scene.text) && sentences(purpose, feel, tip),
  )
}

function noneOn(days: Day[], scene: Scene): string {
  const { state, today } = scene
  const closed = fitting(state.sessions, { days }).map(
    (s) => s.reduction?.note ?? `${s.name} is ${s.status}.`,
  )
  const next = onFirstDay(openSessions(scene).filter(({ date }) => days.every((day) => date > day)))
  const rest = `You rest ${listed(days.map((day) => dayName(day, today)))}: nothing is planned.`
  return sentences(...new Set(closed[0] ? closed : [rest]), next[0] && `Next: ${dated(next, today)}.`)
}

export const session: Answer = (scene) => {
  const { today, text } = scene
  const [hint, planDay] = [hintFor(scene, sentences(scene.of, text)), planDayIn(scene)]
  if (planDay && (!hint.days[0] || /from today|day before/.test(text)))
    hint.days = /(?<!race )\bdays?\b|from (?:now|today)/.test(text)
      ? [planDay]
      : sevenDaysFrom(mondayOf(planDay))
  if (isBlank(hint) && !/\b(?:next|coming)\b/.test(text)) hint.days = [today]
  const { days } = hint
  const ahead = sessionsAhead(scene, days.at(-1))
  const exact = fitting(ahead, hint)
  // "What are Thursday's intervals?" is answered with whatever Thursday holds.
  const found = days[0] ? (exact[0] || days[2] ? exact : fitting(ahead, { days })) : onFirstDay(exact)
  const [first] = found
  if (!first && (!days[0] || days[2])) return noSuchSession(hint, today, 'planned before your race')
  if (!first) return { text: noneOn(days, scene), topic: 'plan' }
  if (!days[0] && /\bdays\b/.test(text))
    return `This week and next: ${dated(fitting(openSessions(scene), hint), today) || 'none'}.`
  const lines = found.map((each) => `${capitalised(dayName(each.date, today))}: ${explain(each, scene)}`)
  const isFar = isForecast(first.date, today)
  const day = dayName(first.date, today).replace(/^on /, '')
  const chips = isFar || first.isRace ? [] : [`Make ${day} shorter`, `Make ${day} easier`, `Take ${day} off`]
  const lacking = !exact[0] && noSuchSession(hint, today, 'planned').text
  return { text: paragraphs(lacking, ...lines, isFar && IS_FORECAST), chips, topic: 'plan' }
}

export const restDay: Answer = ({ state, today }) => {
  const days = [mondayOf(today), addDays(mondayOf(today), 7)].flatMap(sevenDaysFrom)
  const free = days.filter(
    (day) => day >= today && !state.sessions.some((s) => s.date === day && isOffered(s)),
  )
  if (!free[0]) return 'You have no rest day left this week or next.'
  return `Your next rest day is ${dayName(free[0], today)}. This week and next, you rest on ${listed(free.map(formatDay))}.`
}

export const nextTest: Answer = (scene) => {
  const tests = onFirstDay(fitting(sessionsAhead(scene), { ...hintIn(scene.text), kind: 'test' }))
  return tests[0]
    ? `Your next test is ${dated(tests, scene.today)}.`
    : 'You have no test planned. I can add one.'
}

export const optional: Answer = (scene) => {
  const all = openSessions(scene).filter(({ isOptional }) => isOptional)
  return `Yours, this week and next: ${dated(all, scene.today) || 'none'}.`
}

/** The library's own words on a family of sessions or an exercise. */
export const library: Answer = ({ text }) => {
  const item = libraryItemIn(text)
  const [first] = item?.levels ?? []
  const about = first && `${first.purpose} ${first.feel} ${first.tip} A common mistake: ${first.mistake}`
  const example = first && `In the Library, it goes up to “${item?.levels?.at(-1)?.name}”.`
  return item && `${item.name}: ${paragraphs(about, ...item.howTos, example)}`
}
