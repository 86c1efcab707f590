import { addDays, daysBetween, mondayOf, weekdayIndex } from '@coach/engine/calendar'
import type { Day } from '@coach/engine/records'
import { daysFrom } from './dates'
import type { NamedDays } from './dates'
import { oneOf } from './pattern'

const PART_OF_DAY = '(?: (?:morning|afternoon|evening|night|am|pm))?'
const link = (words: string): RegExp => new RegExp(`^${PART_OF_DAY}${words} $`)

const UNTIL = '(?:until|till|til|through|thru)'
const RANGE = link(`(?: up| right| all the way)? (?:to|${UNTIL}(?: to)?)(?: and including)?`)
const RETURN = link(
  `(?: (?:for|on) (?:an? )?\\w+)?(?: [,.])?(?: and)?(?: \\w+){0,3} ${oneOf('back|home|return|returns|returning')}(?: home)?(?: late| early)?(?: on| ${UNTIL})?`,
)
const LIST = link('(?: ,)?(?: (?:and|or|nor|plus|/|as well as))?(?: also| maybe)?(?: on| all| all of)?')
const JOINS = /\b(?:and|or|nor|plus|to|until|till|til|through)\b/
const NEW_THOUGHT = /[,.?]|\b(?:but|so|because|though)\b/
const LAST_LINK = /(?: [,.]| from| on| back| home){0,4} $/
const FROM_TODAY = new RegExp(`\\b${UNTIL} $`)

/** After a day's name, these say that nothing is wrong with it. */
export const IS_FINE =
  /^ (?:(?:is|are|should be|will be|looks|still|i am) )+(?:fine|ok|good|free|all good|better)\b|^ (?:works\b|i can (?:run |train )?(?:$|[,.]|but\b))/

function isLinked(group: NamedDays[], { form, lead, trail }: NamedDays): boolean {
  const last = group.at(-1)?.form
  if (form === 'length' || last === 'length') return !/[.?]|\b(?:but|so|because)\b/.test(lead)
  if (RANGE.test(lead) || RETURN.test(lead)) return true
  // "Next week I am away from Tuesday": the week only says which Tuesday.
  if ((form === 'week') !== (last === 'week') && !NEW_THOUGHT.test(lead)) return true
  const startsAfresh = group.length === 1 && lead === ' , ' && /^ (?:is|i|it)\b/.test(trail)
  return LIST.test(lead) && !startsAfresh && !IS_FINE.test(trail)
}

/** Bare weekdays take their week, and bare dates their month, from the names beside them. */
function placed(group: NamedDays[], today: Day): NamedDays[] {
  const isQualifier = ({ form, lead }: NamedDays, place: number): boolean =>
    form === 'week' &&
    group.some((other) => other.form === 'weekday') &&
    !JOINS.test(place > 0 ? lead : (group[1]?.lead ?? ''))
  const last = group.at(-1)
  const week = (group.find(isQualifier) ?? (last?.form === 'inNextWeek' ? last : undefined))?.days[0]
  const names = group.filter((each, place) => !isQualifier(each, place))
  const lastDay = names.at(-1)?.days[0] ?? today
  const month = names.find(({ form }) => form === 'exact')?.days[0]?.slice(0, 8)
  let earliest = today
  return names.map((named) => {
    const [first = today] = named.days
    let { days } = named
    if (named.form === 'weekday') {
      // In "Friday to Monday next week", only the Monday is next week's.
      if (week && week > today && weekdayIndex(first) <= weekdayIndex(lastDay)) earliest = mondayOf(week)
      const weeksOn = Math.max(0, Math.ceil(daysBetween(first, earliest) / 7))
      days = days.map((day) => addDays(day, 7 * weeksOn))
    } else if (named.form === 'date' && month && first.slice(0, 8) < month && Number(first.slice(8)) <= 28) {
      const isEarlierMonth = named !== names.at(-1) && first.slice(8) > lastDay.slice(8)
      if (!isEarlierMonth) days = [month + first.slice(8)]
    } else if (named.form !== 'length' && first > earliest) earliest = first
    return { ...named, days }
  })
}

function daysOf(group: NamedDays[], today: Day): Day[] {
  const names = placed(group, today)
  const length = names.find(({ form }) => form === 'length')?.days.length
  const dated = names.filter(({ form }) => form !== 'length')
  if (dated.some(({ days }) => days.length === 0)) return []
  if (length && dated.length < 2) return daysFrom(dated[0]?.days[0] ?? today, length)
  const isBetween = /\bbetween $/.test(group[0]?.lead ?? '')
  const all: Day[] = []
  for (const { days, lead } of dated) {
    const isRange =
      all.length > 0 ? isBetween || RANGE.test(lead) || RETURN.test(lead) : FROM_TODAY.test(lead)
    const from = all.at(-1) ?? today
    const last = days.at(-1) ?? from
    all.push(
      ...(isRange ? daysFrom(from, daysBetween(from, last < from ? addDays(last, 7) : last) + 1) : days),
    )
  }
  return [...new Set(all)].sort()
}

export interface Span {
  days: Day[]
  /** "Away on Thursday, back on Sunday": its last day is the day of return. */
  endsOnReturn: boolean
  lead: string
  trail: string
}

/** No real list of days is longer, and stopping here bounds the work. */
const MOST_NAMES = 14

/** Names that belong together, as one span each: "Tuesday to Friday", "Monday and Thursday", "from tomorrow for 3 days". */
export function spansOf(named: NamedDays[], today: Day): Span[] {
  const groups: NamedDays[][] = []
  for (const each of named) {
    const group = groups.at(-1)
    if (group && group.length < MOST_NAMES && isLinked(group, each)) group.push(each)
    else groups.push([each])
  }
  return groups.map((group) => {
    const [first, ...rest] = group as [NamedDays, ...NamedDays[]]
    // The words between a week and its days, or a day and its length, may hold the request.
    const between = rest.filter(({ lead }) => !LIST.test(lead) && !RANGE.test(lead))
    return {
      days: daysOf(group, today),
      endsOnReturn: RETURN.test(rest.at(-1)?.lead ?? ''),
      lead: first.lead,
      trail: [...between.map(({ lead }) => lead.replace(LAST_LINK, '')), (rest.at(-1) ?? first).trail].join(
        '',
      ),
    }
  })
}
