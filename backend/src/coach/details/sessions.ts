import { addDays, mondayOf } from '@coach/engine/calendar'
import { templateOf } from '@coach/engine/library'
import { weeksAhead } from '@coach/engine/planning'
import type { Day, PlannedSession, Sport } from '@coach/engine/records'
import { daysNamedIn } from '../language/dates'
import { anywhere } from '../language/pattern'
import { dayName, joined } from '../reply'
import type { Reply, Scene } from '../reply'
import { isAboutPlan } from '../situation'
import { libraryItemIn } from '../topics/library'

/** How the athlete pointed at a session: "Sunday's long run", "the intervals", "it". */
export interface Hint {
  days: Day[]
  sport?: Sport
  /** A word of its name or kind. */
  kind?: string
}

const SPORT_WORDS: [Sport, RegExp][] = [
  ['swim', anywhere('swims?|swam|swum|swimming|pool|lengths|masters|css')],
  ['bike', /\b(?:bik\w+|rid(?:es?|den|ing)|rode|cycl\w+|turbo|trainer|spin|zwift|watt\w+|power|ftp)\b/],
  ['strength', anywhere('strength|gym|weights|core|lifting')],
  [
    'mobility',
    anywhere('mobility|yoga|pilates|stretch(?:es|ing)?(?! the| my| it|(?: \\w+){1,4} (?:run|ride|to)\\b)'),
  ],
  ['run', anywhere('runs?|ran|jog\\w*|running|parkrun|treadmill|track')],
]
export const OTHER_SPORT = /\b(?:walk|hik|football|soccer|tennis|padel|squash|row|ski[ie]|elliptical|play)/
const KINDS: [string, RegExp][] = [
  ['long', /\blong (?:run|ride|bike|swim|session|thing|day)|\b(?:go|run|ride) long\b/],
  ['goalPace', anywhere('(?:race|goal|marathon) pace')],
  [
    'interval',
    anywhere(
      'intervals?|reps|repeats|track|speed ?work|speed session|quality|hardest|hard(?= (?:run|ride|session|workout|day|this|next))|vomax',
    ),
  ],
  ['easy', anywhere('(?<!too |go )easy(?! week)|endurance|aerobic')],
  [
    '',
    /\b(tempo|threshold|hill|climb|fartlek|stride|drill|test|brick|recovery|steady|sweet spot|open water|club)s?\b/,
  ],
]

/** Of several, the one that comes first in the text. */
function firstOf<Name extends string>(table: [Name, RegExp][], text: string): Name | undefined {
  const found = table.flatMap(([name, words]) => {
    const match = words.exec(text)
    return match ? { name: name || (match[1] as Name), index: match.index } : []
  })
  return found.sort((a, b) => a.index - b.index)[0]?.name
}

export function hintIn(text: string, days: Day[] = []): Hint {
  const family = libraryItemIn(text)?.levels?.[0]
  return {
    days,
    sport: firstOf(SPORT_WORDS, text),
    kind: firstOf(KINDS, text) ?? family?.familyName.toLowerCase(),
  }
}

/** What follows a day's name in "Thursday's run". */
export const OWNS_A_SESSION =
  /^ (?:s )?(?:long |easy )?(?:run|ride|swim|session|workout|intervals|tempo|strength)\b/

export const isBlank = ({ days, sport, kind }: Hint): boolean => days.length === 0 && !sport && !kind

/** What a session is to become, and what was done before, are not the session that is meant. */
const NOT_THE_SESSION =
  /\b(?:(?:to|for|be|with|do|into|it|today|tomorrow|day) an?|something) \w+(?: (?:run|ride|swim|jog|spin))?|\b(?:ran|did|rode|swam)\b[^,.]*|(?<=run|ride|session|day|tomorrow|it|go|be|to) easy\b(?! run| ride)/g

const IS_A_REASON = /DAY (?:so|but|because)\b|\b(?:from|after|since) DAY/

/** The session that these words point at. "Make it shorter" means the one of the message before. */
export function hintFor(scene: Scene, words: string): Hint {
  const { situation, today } = scene
  const read = (text: string): Hint => {
    const named = daysNamedIn(text, today).filter(({ days }) => days.some((day) => day >= today))
    const main = named.find(({ lead, trail }) => !IS_A_REASON.test(`${lead}DAY${trail}`))
    return hintIn(text.replace(NOT_THE_SESSION, ''), (main ?? named[0])?.days)
  }
  const own = read(words)
  const [next] = isBlank(own) && /\bnext (?:session|workout)\b/.test(words) ? openSessions(scene) : []
  if (next) return { days: [next.date] }
  return isBlank(own) && isAboutPlan(situation) ? read(situation.previous().text) : own
}

const HARD_KINDS = ['interval', 'tempo', 'threshold']

function isOfKind(session: PlannedSession, kind: string): boolean {
  const template = templateOf(session)
  if (kind === 'brick') return session.brickId !== null
  if (template?.role === kind || kind === 'long') return template?.role === kind || template?.role === 'brick'
  const name = `${session.name} ${template?.familyName}`.toLowerCase()
  return kind === 'interval'
    ? /\d ?[×x]|\d00s|repeat|interval/.test(name) && session.zone > 3
    : name.replace('climb', 'climb hill').includes(kind)
}

/** Athletes call any hard session "the intervals", and any gentle one "the recovery run". */
function passesFor({ zone, sport }: PlannedSession, kind: string): boolean {
  if (sport === 'strength' || sport === 'mobility') return false
  return HARD_KINDS.includes(kind) ? zone >= 3 : ['easy', 'recovery'].includes(kind) && zone <= 2
}

/** The sessions that a hint fits, in their order. One of the very kind wins, unless it is over a week further off. */
export function fitting(sessions: PlannedSession[], { days, sport, kind }: Hint): PlannedSession[] {
  const some = sessions.filter(
    (each) => (days.length === 0 || days.includes(each.date)) && each.sport === (sport ?? each.sport),
  )
  if (!kind) return some
  const exact = some.filter((each) => isOfKind(each, kind))
  const like = some.filter((each) => exact.includes(each) || passesFor(each, kind))
  return exact[0] && like[0] && exact[0].date < addDays(like[0].date, 4) ? exact : like
}

/** Of the first day that has any, the longest first. */
export function onFirstDay(sessions: PlannedSession[]): PlannedSession[] {
  return sessions
    .filter(({ date }) => date === sessions[0]?.date)
    .sort((a, b) => b.durationMin - a.durationMin)
}

export const openSessions = ({ state, today }: Scene): PlannedSession[] =>
  state.sessions.filter(({ status, date }) => status === 'planned' && date >= today)

/** The open sessions up to `until`, or to the race. Those after next week are worked out now. */
export function sessionsAhead(scene: Scene, until?: Day): PlannedSession[] {
  const sessions = weeksAhead(scene.state, scene.today, until).flatMap((week) => week.sessions)
  return openSessions({ ...scene, state: { ...scene.state, sessions } })
}

/** The open sessions that a hint means, which are today's where it says nothing. */
export const sessionsMeant = (scene: Scene, hint: Hint): PlannedSession[] =>
  onFirstDay(fitting(openSessions(scene), isBlank(hint) ? { days: [scene.today] } : hint))

export const isForecast = (day: Day, today: Day): boolean => day >= addDays(mondayOf(today), 14)
const TOO_FAR = 'I can change sessions of this week and next. For later, I can mark days off or travel.'

export function noSuchSession({ days, sport, kind }: Hint, today: Day, horizon?: string): Reply {
  if (!horizon && days[0] && isForecast(days[0], today)) return { text: TOO_FAR }
  const what = joined(' ', kind?.replace('goalPace', 'race-pace'), sport?.replace('bike', 'ride'))
  const [day = what ? null : today] = days
  const when =
    days.length > 1 ? 'on those days' : day ? dayName(day, today) : (horizon ?? 'this week or next')
  const noun = /(?:run|ride|swim|test|brick)$/.test(what) ? what : `${what} session`.trim()
  const text = `You have no open ${noun} ${when}.`.replace('open open', 'open')
  return { text, chips: ['How does my week look?'], topic: 'plan' }
}
