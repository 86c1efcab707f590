import { addDays, daysBetween, formatDay, mondayOf, sevenDaysFrom } from '@coach/engine/calendar'
import type { Day } from '@coach/engine/records'
import { daysAskedFor, fitting, hintFor, hintIn, isBlank, isForecast } from '../details'
import { noSuchSession, openSessions, OWNS_A_SESSION, sessionsMeant } from '../details'
import { daysNamedIn, WEEKDAY } from '../language/dates'
import type { NamedDays } from '../language/dates'
import { anywhere, atEnd } from '../language/pattern'
import { MONTH } from '../language/readers'
import { askFor, dated, dayName, listed, sentences } from '../reply'
import type { Answer, Reply, Scene } from '../reply'
import { held, propose } from './propose'

const RULES_OUT = anywhere('not|no|nothing|off|rest|out|skip|cancel|clear|block|busy|unable')
const AWAY = anywhere('away|travel\\w*|trip|holiday|vacation|leaving|going|flying|in|to')
const NO_TRAINING =
  /\b(?:no|not|0) (?:(?:be|able|going|to|any|do|doing|time|chance|of|for|get) )*(?:train|run(?!ning shoes)|exercis|anything)|\b(?:week|days?|it|time) off\b|\bblock/
const VAGUE = anywhere(`(?!may)${MONTH}|month|weeks?|few|days|next|soon|sometime|while`)

/** A race is never a part of time off or travel: the days round it are marked, and the athlete is told. */
function marked(scene: Scene, type: 'dayOff' | 'travel', asked: Day[]): Reply | string {
  const { state, today } = scene
  const races = [state.goal.raceDate, ...state.sessions.map(({ isRace, date }) => isRace && date)]
  const dates = [...new Set(asked)].filter((day) => !races.includes(day)).sort()
  const raceDay = asked.find((day) => races.includes(day))
  const kept = raceDay && `Your race on ${formatDay(raceDay)} stays. Tell me if it is off or has moved.`
  const [first, last = today] = [dates[0], dates.at(-1)]
  if (!first) return sentences(kept)
  const isSpan = dates.length > 2 && daysBetween(first, last) === dates.length - 1
  const days = listed(dates.map((day) => dayName(day, today))).replace(/ on /g, ' ')
  const when = isSpan ? `from ${formatDay(first)} to ${formatDay(last)}` : days
  const lost = fitting(openSessions(scene), { days: dates })
  const leads = {
    dayOff: `I can mark time off ${when}${lost[0] ? `, which takes out ${lost.length > 2 ? `${lost.length} sessions` : dated(lost, today)}` : ''}. Nothing is made up later.`,
    travel: `I can mark travel ${when}. You then get short sessions that need no equipment, bike or pool.`,
  }
  return propose(scene, { type, dates }, leads[type], kept)
}

export const dayOff: Answer = (scene) => {
  const spans = daysAskedFor(scene, RULES_OUT)
  if (OWNS_A_SESSION.test(spans[0]?.trail ?? '') && hintFor(scene, scene.text).sport) return skip(scene)
  const dates = spans.flatMap(({ days, endsOnReturn }) => (endsOnReturn ? days.slice(0, -1) : days))
  if (spans.length === 0 && !VAGUE.test(scene.text)) dates.push(hintFor(scene, '').days[0] ?? scene.today)
  const isOneOfThem = dates.length > 2 && /\b(?:a|1|extra|another|more) (?:day off|rest day)/.test(scene.text)
  if (dates.length > 0 && !isOneOfThem) return marked(scene, 'dayOff', dates)
  return askFor('Which days do you want off? You can say “Friday” or “18 March”.', 'Today', 'Tomorrow')
}

export const travel: Answer = (scene) => {
  const dates = daysAskedFor(scene, AWAY).flatMap(({ days }) => days)
  const type = NO_TRAINING.test(scene.text) ? 'dayOff' : 'travel'
  if (dates.length > 0) return marked(scene, type, dates)
  return askFor('Which days are you away? You can say “Tuesday to Friday”.', 'This weekend', 'Next week')
}

/** Takes back days off, travel and skips: those that are named, or else all of the kind that are still to come. */
export const backOn: Answer = (scene) => {
  const { state, today, text } = scene
  const days = daysNamedIn(text, today).flatMap((each) => each.days)
  const meant = <Item extends { date: Day }>(items: Item[], words: RegExp): Item[] =>
    items.filter(({ date }) => date >= today && (days.length > 0 ? days.includes(date) : words.test(text)))
  const skipped = state.sessions.filter(({ status }) => status === 'skipped')
  const writes = [
    ...meant(state.daysOff, /off|rest/).map(({ date }) => held('dayOffUndone', { date })),
    ...meant(state.travelDays, /trip|travel|away|holiday/).map(({ date }) =>
      held('travelUnmarked', { date }),
    ),
    ...meant(skipped, /skip/).map(({ id }) => held('sessionReopened', { sessionId: id })),
  ]
  if (writes.length > 0) return propose(scene, writes, 'I can put that training back in your plan.')
  return 'Nothing is marked as off, away or skipped then. I can add a session, if you name one and its day.'
}

const TO_IT = atEnd('(?:to|until|till|onto|for(?<!(?:forecast|rain).*)|be)(?: on| the)? ')
const FROM_IT = atEnd(
  '(?:from|instead of|than|not(?: \\w+)?|busy|away|working|out|move|push|bring|(?<!can )do|move [\\w ]+ on)(?: on)? ',
)
const STEP =
  /\b(?:by |back |forward |on )(a|\d) days?\b|\b(a|the|\d) days? (?:later|earlier|early|after|before)\b/

const isSource = ({ lead, trail }: NamedDays): boolean =>
  !TO_IT.test(lead) && (FROM_IT.test(lead) || OWNS_A_SESSION.test(trail))

/** Where a session of this date is to go. "Saturday", for one well past the coming Saturday, is the one after. */
function destination(date: Day, to: NamedDays | undefined, words: string): Day | undefined {
  const [, steps] = STEP.exec(words)?.filter(Boolean) ?? []
  if (steps) return addDays(date, (Number(steps) || 1) * (/early|earlier|before|bring/.test(words) ? -1 : 1))
  const [day] = to?.days ?? []
  const isFar =
    day &&
    /^(?:the )?(?!to)\w+day$/.test(to?.name ?? '') &&
    daysBetween(day, date) >= (mondayOf(date) > day ? 3 : 5)
  return isFar ? addDays(day, 7) : day
}

export const move: Answer = (scene) => {
  const { today } = scene
  const words = scene.text.replace(/ (?:and )?(?:keep|leave) .*/, '')
  const names = daysNamedIn(words, today).filter(({ days }) => days.some((day) => day >= today))
  const others = names.filter(
    (n) =>
      !isSource(n) &&
      !/^(?:week|length)$/.test(n.form) &&
      !/^ so (?!.* the(?:n|re)$|.* then\b)/.test(n.trail),
  )
  const pointed = names.findLast(({ lead, days }) => TO_IT.test(lead) && !days[1])
  const to = STEP.test(words) ? undefined : (pointed ?? others.at(-1))
  const from = names.find((each) => each !== to && isSource(each)) ?? names.find((each) => each !== to)
  const own = hintIn(words, from?.days)
  if (own.days[0] && isForecast(own.days[0], today)) return noSuchSession(own, today)
  const hint = isBlank(own) ? hintFor(scene, '') : own
  // A day that is only the reason for the move need not hold the session.
  const anyDay = own.kind && !OWNS_A_SESSION.test(from?.trail ?? '') ? { ...hint, days: [] } : hint
  const [session] = [hint, anyDay].flatMap((each) => sessionsMeant(scene, each))
  if (!session) return noSuchSession(hint, today)
  const moveTo = (date: Day): Reply => propose(scene, { type: 'move', sessionId: session.id, date })
  const date = destination(session.date, to, words)
  const asked = date && date !== session.date ? moveTo(date) : undefined
  if (asked?.proposedChange) return asked
  const free = sevenDaysFrom(today).filter((day) => moveTo(day).proposedChange)
  const chips = free.map(
    (day) => `Move the ${session.sport} from ${formatDay(session.date)} to ${formatDay(day)}`,
  )
  const question = sentences(asked?.text, `You have ${dated([session], today)}. Which day suits it better?`)
  return askFor(question, ...chips.slice(0, 3), `Skip the ${session.sport} on ${formatDay(session.date)}`)
}

const A_WEEKDAY = new RegExp(`(?:next )?(${WEEKDAY})`, 'g')
export const swapDays: Answer = (scene) => {
  const isNextWeek = /\bnext week\b/.test(scene.text) && !/\bthis\b/.test(scene.text)
  const text = isNextWeek ? scene.text.replace(A_WEEKDAY, 'next $1').replace(/^next week/, '') : scene.text
  const words = text.replace(
    /^.*?\b(?:swap|switch|flip|trade|exchange) (?!with|places|days$|it|that|them)/,
    '',
  )
  const hints = words.split(/ (?:and|with|for|\/) /).map((side) => hintFor(scene, side))
  const dayOf = (hint: (typeof hints)[number]): Day[] => sessionsMeant(scene, hint).map(({ date }) => date)
  const [a, b] = new Set(hints.flatMap((hint) => (hint.days[0] && !hint.days[2] ? hint.days : dayOf(hint))))
  if (!a || !b) return move(scene)
  if (new Set(words.match(/\b\w{3,}day\b/g)).size > 2) return 'I swap two days at a time. Name the first two.'
  const moved = fitting(openSessions(scene), { days: [a, b] })
  const writes = moved.map(({ id, date }) =>
    held('sessionMoved', { sessionId: id, date: date === a ? b : a }),
  )
  return propose(scene, writes, moved.length > 3 ? `I can swap ${formatDay(a)} and ${formatDay(b)}.` : '')
}

export const skip: Answer = (scene) => {
  const whole = hintFor(scene, scene.text)
  const own = hintIn(/\b(?:skip\w*|cancel|drop|remove|no|not|ditch)\b.*/.exec(scene.text)?.[0] ?? '')
  const range = daysAskedFor(scene, RULES_OUT).find(({ days }) => days.includes(whole.days[0] ?? ''))
  const hint = { ...(isBlank(own) ? whole : own), days: (range ?? whole).days }
  if (!hint.sport && !hint.kind) return dayOff(scene)
  const most = Number(/\bnext (\d) (?!days|weeks)/.exec(scene.text)?.[1] ?? (hint.days[1] && Infinity))
  const all = most ? fitting(openSessions(scene), hint) : sessionsMeant(scene, hint)
  const meant = all.slice(0, most || 1)
  if (meant.length === 0) return noSuchSession(hint, scene.today)
  const writes = meant.map(({ id }) => held('sessionSkipped', { sessionId: id }))
  return propose(scene, writes, `I can skip ${dated(meant, scene.today)}. Nothing is made up later.`)
}

export const recalculate: Answer = (scene) => propose(scene, [held('weekRecalculated', {})])
