import { isTriathlon } from '@coach/engine/records'
import type { Distance } from '@coach/engine/records'
import { hasForm } from '../language'
import type { Mention, Message } from '../language'
import { WEEKDAY } from '../language/dates'
import { anywhere, atEnd, atStart, isIn, lastEnd, listOf, oneOf, upTo } from '../language/pattern'
import { AIM, BOUND, GOAL_NOUN, PAST, THE_RACE } from './cues'

export const WORKOUT_WORDS =
  oneOf(`sessions?|workouts?|intervals?|tempos?|fartlek|reps?|repeats|strides|warmup|cooldown|
  (?:long|longest|easy|recovery|steady|training|morning|evening|lunch|next|club|group|base|threshold|progression|shakeout|
    hill|weekend|midweek|daily|short|today|tomorrow|tonight|${WEEKDAY}) (?:runs?|rides?|jog|swims?|bike|effort|thing|training)|
  (?:easy|long|recovery) (?:pace|days?)|runs|rides|jog|jogging|brick|turbo|treadmill|gym|strength|yoga|mobility|
  stretch(?= for)|stretching|plank|drills?|the track|spin|threshold|zone|rest(?! of)|recovery|recoveries|laps?|pool`)

const PART_OF_THE_RACE = listOf('partsOfTheRace')
const TRIATHLON_LEG = listOf('triathlonLegs')

const DAILY_LIFE = listOf('dailyLife')

const SIDE = `${WORKOUT_WORDS}|${PART_OF_THE_RACE}|${DAILY_LIFE}|walk`
const RUNNERS_SIDE = anywhere(`${SIDE}|swim|bike|ride|cycle|(?:my|a) run(?! at| in)`)
const TRIATHLETES_SIDE = anywhere(`${SIDE}|${TRIATHLON_LEG}`)
const LEG = anywhere(`${PART_OF_THE_RACE}|${TRIATHLON_LEG}`)

export const NEAR_DAY = anywhere(
  `today|tomorrow|tonight|this (?:morning|afternoon|evening|weekend)|weekends?|weekdays?|${WEEKDAY}`,
)
const GOAL_OF_A_DAY = anywhere(
  `(?:goal|target)(?: time| pace)? (?:for )?(?:today|tomorrow|tonight)(?! to)|(?:today|tomorrow|tonight) (?:goal|target)`,
)
/** After a side topic, these bring a run-on sentence back to the race. */
const BACK_TO_THE_RACE =
  anywhere(`(?:my|the|new|a) (?:race |overall |finish )?(?:goal|target)|overall|(?<!weekly |daily )total|whole (?:thing|race)|
  finish time|race day|(?<!should |to )(?:aim|aiming|go|going|shoot) for`)
const NAMES_THE_FINISH = atStart(
  'overall|finish|(?:goal|target|marathon|half|race)(?! pace| split| off| leg)',
)
const SETS_THE_SCENE = atStart('for|on|in|during|about|regarding|re|as for')
const FIRST_WORDS = new RegExp(`^${upTo(5)}\\S*`)
const NEW_REQUEST = anywhere(`TIME|PACE|update|adjust|change|including|off the back|
  (?<!(?:for|on|in|of|during|at|off) )(?:the|my) (?!goal|target)${upTo(2)}(?:are|have|has|was|were|went|felt)`)
const OUTING_BEFORE =
  atEnd(`(?:run|running|ride|exercise|go out|be out|(?:only|can) train) for(?: about| only)?|
  (?:have|got)(?: only| about| got)*(?<!(?:can|could|lets|will) (?:i |we )?have)|only(?: \\w+){0,2}|train|training|trained|work|working`)
const OUTING_AFTER = atStart(listOf('afterAnOuting'))

const STARTS_AFTER = atStart('start|wave|gun|alarm|kick ?off|in the morning|at night|sharp')
const STARTS_BEFORE = atEnd(
  '(?:start|gun|wave)(?: time)?(?: \\w+){0,3} (?:is|to|be)|(?:start|gun|wave|briefing|registration)(?: \\w+){0,3} from TIME to|until|till|til|starts?|begins|goes off|leaves|closes|opens|lands|departs|arrives|ends',
)
const AT_OR_BY = atEnd('(?:at|by|from)(?: about| around)?')
const AIMS_AT = atEnd(
  '(?:aim\\w*|chances?|odds|(?<=set (?:my|the) )(?:marathon|half)|attempt|try|(?:want|like) to race|look\\w*|crack|go|shot|stab|bash|pop|come in|finish|clock|line|it|me|set|am|sights|done|plan|pointed|land|stay|keep|leave)(?: in| down)? (?:at|by|from)',
)

/** "The race starts at 7:30", "out of the door by 6". */
export function isTimeOfDay(mention: Mention): boolean {
  const { before, after } = mention
  if (mention.quantity.kind !== 'TIME' || hasForm(mention, 'units')) return false
  if (STARTS_AFTER.test(after) || STARTS_BEFORE.test(before)) return true
  const isPaceOrOldValue = /^(?:pace|(?:down |up )?to (?:a |sub )?TIME)/.test(after)
  return AT_OR_BY.test(before) && !GOAL_NOUN.test(before) && !AIMS_AT.test(before) && !isPaceOrOldValue
}

function isInClause(mention: Mention, side: RegExp): boolean {
  const { before, after, clause } = mention
  const sideEnd = lastEnd(side, before)
  const isBack = lastEnd(BACK_TO_THE_RACE, before) > sideEnd || NAMES_THE_FINISH.test(after)
  if (sideEnd >= 0 && (!isBack || SETS_THE_SCENE.test(before))) return true
  const following = FIRST_WORDS.exec(after.split(NEW_REQUEST)[0] ?? '')?.[0] ?? ''
  const isOfWholeRace =
    /^(?:overall|total|finish)\b/.test(following) ||
    ((mention.quantity.kind === 'PACE' || GOAL_NOUN.test(before)) &&
      /^splits?(?! for the first)/.test(following))
  if (side.test(following) && !isOfWholeRace) return true
  if (isIn(THE_RACE, clause)) return false
  if (isIn(GOAL_OF_A_DAY, clause)) return true
  if (isIn(GOAL_NOUN, clause) || BOUND.test(before)) return false
  const isLength = hasForm(mention, 'units')
  if (isLength && (OUTING_BEFORE.test(before) || OUTING_AFTER.test(after))) return true
  if (!isIn(NEAR_DAY, clause)) return false
  // Races fall on weekends too: "I want to run 1:50 on Sunday" is a target, and "2 hours on Sunday" is not.
  const isRaceLike =
    hasForm(mention, 'clock') && (AIM.test(before) || /\b(?:want|like|love|hope|hoping)\b/.test(before))
  return !isRaceLike || /\b(?:today|tomorrow|tonight)\b/.test(after)
}

const COMPLAINT = anywhere('too (?:long|much|short|hard)|busy|short on')
const GOING_WELL = anywhere('well|great|good|easy|easily|strong|amazing')

/** "For tomorrow's run, 45 minutes", "the ride is too long, make it 2 hours". */
function isInLead(mention: Mention, side: RegExp, message: Message): boolean {
  const { lead, before, clause } = mention
  if (isIn(THE_RACE, clause) || THE_RACE.test(lead) || GOAL_NOUN.test(lead)) return false
  if (SETS_THE_SCENE.test(lead) && side.test(lead) && !/TIME|PACE/.test(lead)) return true
  if (isIn(GOAL_NOUN, message) || !(side.test(lead) || NEAR_DAY.test(lead))) return false
  const refersBack = /\b(?:it|them|that)\b/.test(before) || cueless(mention)
  return (
    refersBack &&
    (COMPLAINT.test(lead) || (hasForm(mention, 'units') && !PAST.test(lead) && !GOING_WELL.test(lead)))
  )
}

const cueless = ({ before, after }: Mention): boolean => before === '' && after.split(' ').length < 3

/** A workout, a leg or daily life that the quantity belongs to, named in its clause or in the one that leads up to it. */
export function sideTopicOf(
  mention: Mention,
  message: Message,
  distance: Distance,
): 'leg' | 'training' | null {
  const side = isTriathlon(distance) ? TRIATHLETES_SIDE : RUNNERS_SIDE
  const isOwn = isInClause(mention, side)
  if (!isOwn && !isInLead(mention, side, message)) return null
  const text = isOwn ? mention.clause.text : mention.lead
  return LEG.test(text) && !NEAR_DAY.test(text) && !/\b(?:long|session|workout|easy)\b/.test(text)
    ? 'leg'
    : 'training'
}
