import { isTriathlon } from '@coach/engine/records'
import type { Distance } from '@coach/engine/records'
import { RUN_METRES } from '@coach/engine/race'
import type { Mention, Message } from '../language'
import { anywhere, atEnd, atStart, lastEnd, oneOf, upTo } from '../language/pattern'
import { BOUND, COMMAND, GOAL_NOUN, PAST, THE_RACE } from './cues'

export const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day'

export const WORKOUT_WORDS =
  oneOf(`sessions?|workouts?|intervals?|tempos?|fartlek|reps?|repeats|strides|warmup|cooldown|drills?|
  (?:long|easy|recovery|steady|training|morning|evening|lunch|next|club|group|base|threshold|progression|shakeout|hill|weekend|
    midweek|daily|short|today|tomorrow|tonight|${WEEKDAY}) (?:runs?|rides?|jog|swims?|bike|effort|thing|training)|
  (?:easy|long|recovery) (?:pace|days?)|runs|rides|jog|jogging|brick|turbo|treadmill|gym|strength|yoga|mobility|stretching|plank|
  (?:the|on) track(?! for| to)|spin|threshold|zone|rest|recovery|recoveries|laps?|pool|walk breaks?`)

const PART_OF_THE_RACE =
  oneOf(`splits?|halfway|half way|(?:first|second|last|back|opening|final|closing) (?:half|DISTANCE|km|miles|few)|
  transitions?|leg|go out|start out|aid stations?`)
const TRIATHLON_LEG = oneOf(
  'swim|swims|swimming|bike|biking|ride|riding|cycle|cycling|(?:the|my) run|run (?:goal|target|time|pace|split)|water',
)

const DAILY_LIFE =
  oneOf(`sleep|sleeping|slept|nap|bed|bedtime|wake|woke|alarm|commute|drive|flight|meeting|shift|lunch|dinner|
  breakfast|eat|ate|gels?|drink|fuel|carbs|caffeine|coffee|remind|reminder|appointment|wait|late|early|delayed|free|spare|
  available|availability|(?:at|from|of) work|weight|body fat|heart rate|hrv|ftp|cadence|volume|mileage|incline|gradient|battery|
  humidity|effort|intensity|weekly|daily|(?:a|per|each|every|this|next|/) (?:week|night|day)|every|each|of (?:training|running|exercise)|
  training (?:time|hours|load|goal|target)|screen|steps`)

const SIDE = `${WORKOUT_WORDS}|${PART_OF_THE_RACE}|${DAILY_LIFE}`
const RUNNERS_SIDE = anywhere(`${SIDE}|swim|bike|ride|cycle|walk|(?:my|the|a) run(?! at| in)`)
const TRIATHLETES_SIDE = anywhere(`${SIDE}|${TRIATHLON_LEG}|walk`)
const LEG = anywhere(`${PART_OF_THE_RACE}|${TRIATHLON_LEG}`)

const NEAR_DAY = anywhere(
  `today|tomorrow|tonight|this (?:morning|afternoon|evening|weekend)|weekends?|weekdays?|${WEEKDAY}`,
)
const GOAL_OF_A_DAY = anywhere(
  `(?:goal|target)(?: time| pace)? (?:for )?(?:today|tomorrow|tonight)(?! to)|(?:today|tomorrow|tonight) (?:goal|target)`,
)
const OWN_GOAL =
  anywhere(`(?:my|the|new|a) (?:race |overall |finish )?(?:goal|target)|overall|total|whole (?:thing|race)|finish time|race day|
  (?:aim|aiming|go|going|shoot) for`)
const SETS_THE_SCENE = atStart('for|on|in|during|about|regarding|re|as for')
const OUTING_BEFORE =
  atEnd(`(?:run|running|ride|exercise|go out|be out|train(?= for$)(?<=(?:only|can) train)) for(?: about| only)?|
  (?:have|got)(?: only| about| got)*(?<!(?:can|could|lets|will) (?:i |we )?have)|only(?: \\w+){0,2}|train|training|trained|work|working`)
const OUTING_AFTER = atStart(
  'run|runs|easy|steady|hard|shorter|long|ago|before|after|away|early|late|left|to (?:train|run|spare)|of|into|out from',
)

const START_WORDS =
  anywhere(`starts?|started|starting|begins?|gun|goes off|kicks? off|wave|corral|opens?|closes?|leaves?|leaving|meet|
  meeting|arrive|there|up|bus|train(?! for)|shuttle|sunrise|sunset|pickup|briefing|registration|schedule|reschedule|home|done|now`)

/** "The race starts at 7:30", "out of the door by 6". */
export function isTimeOfDay({ quantity, before, after, clause }: Mention): boolean {
  if (quantity.kind !== 'TIME' || quantity.form === 'units') return false
  if (/^(?:start|wave|gun|alarm|kick ?off|in the morning|at night|sharp)\b/.test(after)) return true
  if (/\b(?:start|gun|wave)(?: time)?(?: \w+){0,3} (?:is|to|be)$|\b(?:until|till|til|start)$/.test(before))
    return true
  if (!/\b(?:at|by|from)(?: about| around)?$/.test(before) || GOAL_NOUN.test(before)) return false
  if (
    /\b(?:aim\w*|look\w*|crack|go|shot|stab|bash|pop|come in|finish|clock|it|me|set)(?: in| down)? (?:at|by|from)$/.test(
      before,
    )
  )
    return false
  return (
    !/\b(?:pace|off|to)\b/.test(after.slice(0, 5)) &&
    (START_WORDS.test(before) || NEAR_DAY.test(clause.text) || /\bis at$/.test(before))
  )
}

export type SideTopic = 'leg' | 'training'

function topicIn({ before, after, quantity, clause }: Mention, side: RegExp): boolean {
  const sideEnd = lastEnd(side, before)
  const goalEnd = lastEnd(OWN_GOAL, before)
  const isGoalAgain =
    goalEnd > sideEnd && !SETS_THE_SCENE.test(before) && !/\b(?:should|to) \w+ for$/.test(before)
  if (sideEnd >= 0 && !isGoalAgain) return true
  const following = new RegExp(`^${upTo(5)}\\S*`).exec(after.split(/\b(?:TIME|PACE)\b/)[0] ?? '')?.[0] ?? ''
  if (
    side.test(following) &&
    !/^(?:overall|total|finish)\b|\b(?:update|adjust|change|including|off the back)\b/.test(following)
  )
    return true
  if (GOAL_OF_A_DAY.test(clause.text) && !THE_RACE.test(clause.text)) return true
  if (GOAL_NOUN.test(clause.text) || THE_RACE.test(clause.text) || BOUND.test(before)) return false
  const isLength = quantity.kind === 'TIME' && quantity.form === 'units'
  if (isLength && (OUTING_BEFORE.test(before) || OUTING_AFTER.test(after))) return true
  return (
    NEAR_DAY.test(clause.text) &&
    (isLength || quantity.kind !== 'TIME' || COMMAND.test(before) || !/\w+day\b/.test(after))
  )
}

/** A workout, a leg or daily life that the quantity belongs to, named in its clause or in the one that leads up to it. */
export function sideTopicOf(mention: Mention, message: Message, distance: Distance): SideTopic | null {
  const side = isTriathlon(distance) ? TRIATHLETES_SIDE : RUNNERS_SIDE
  const kindOf = (text: string): SideTopic =>
    LEG.test(text) && !NEAR_DAY.test(text) && !/\b(?:long|session|workout|easy)\b/.test(text)
      ? 'leg'
      : 'training'
  if (topicIn(mention, side)) return kindOf(mention.clause.text)
  const lead = message.clauses[message.clauses.indexOf(mention.clause) - 1]
  if (!lead || THE_RACE.test(mention.clause.text) || THE_RACE.test(lead.text) || GOAL_NOUN.test(lead.text))
    return null
  if (!side.test(lead.text) && !NEAR_DAY.test(lead.text)) return null
  if (SETS_THE_SCENE.test(lead.text) && !/TIME|PACE/.test(lead.text) && side.test(lead.text))
    return kindOf(lead.text)
  const isLength = mention.quantity.kind === 'TIME' && mention.quantity.form === 'units'
  const refersBack = /\b(?:it|them|that)\b/.test(mention.before) && !GOAL_NOUN.test(message.skeleton)
  const isComplaint = /\btoo (?:long|much|short|hard)\b|\bbusy\b|\bshort on\b/.test(lead.text)
  return refersBack &&
    (isComplaint || (isLength && !PAST.test(lead.text) && !/\bwell|great|good\b/.test(lead.text)))
    ? kindOf(lead.text)
    : null
}

const NAMED_RUN =
  /\b(?:(half marathon|(?<!first |second |back |and a |other )half(?! ironman| iron| distance| way)|hm)|(marathon|full(?! ironman| iron| distance))|(parkrun)|(DISTANCE))\b/g

/** The metres of the run that a clause names nearest to the quantity. */
export function runNamedWith(mention: Mention, message: Message): number | null {
  const siblings = message.mentions.filter(({ clause }) => clause === mention.clause)
  const distances = siblings.flatMap(({ quantity }) =>
    quantity.kind === 'DISTANCE' ? [quantity.metres] : [],
  )
  const position = mention.clause.text.length - mention.after.length
  const named = [...mention.clause.text.matchAll(NAMED_RUN)].map(
    ({ 1: half, 2: full, 3: parkrun, index }) => ({
      metres: half ? RUN_METRES.half : full ? RUN_METRES.marathon : parkrun ? 5000 : (distances.shift() ?? 0),
      gap: Math.abs(index - position),
    }),
  )
  return named.sort((a, b) => a.gap - b.gap)[0]?.metres ?? null
}

const NAMED_TRIATHLONS: [RegExp, Distance[]][] = [
  [/\bhalf (?:ironman|iron|distance)\b/, ['half_ironman']],
  [/\bironman\b/, ['half_ironman', 'full_ironman']],
  [/\bolympic\b/, ['olympic']],
  [/\bsprint triathlon\b/, ['sprint']],
]

/** Whether the quantity is about another distance than the goal's: "a sub 20 5K" from a marathoner. */
export function isOtherRace(mention: Mention, message: Message, distance: Distance): boolean {
  const triathlons = NAMED_TRIATHLONS.find(([name]) => name.test(mention.clause.text))?.[1]
  if (triathlons) return !triathlons.includes(distance)
  const metres = runNamedWith(mention, message)
  if (metres === null) return false
  if (!isTriathlon(distance)) return Math.abs(metres / RUN_METRES[distance] - 1) > 0.04
  const ownName = { half_ironman: /\bhalf\b(?! marathon)/, full_ironman: /\bfull\b(?! marathon)/ }[
    distance as string
  ]
  return !ownName?.test(mention.clause.text)
}
