import { WORKOUT_WORDS } from '../goal/sideTopics'
import { anywhere, oneOf, upTo } from '../language/pattern'
import { MONTH } from '../language/readers'

// These are matched against a part of a message, in which DAY stands for a day or a span of days.

export const SESSION_WORDS = oneOf(`${WORKOUT_WORDS}|run|ride|swim|bike|training|hills|climbs|weights|test`)
const UNABLE =
  oneOf(`(?:can|will|might) not(?: be able to| have time to| get to)?|(?:unable|not able|no time|too busy) (?:to|for)|
  not going to(?: be able to)?|no (?:way|chance)(?: i can| i will| of)?|(?:can|will) not be`)
const TRAIN = oneOf(
  '(?:train|run|ride|swim)(?! (?:outside|outdoors|indoors|long|fast|hard|far|that|early|late|with))|training|running|work ?out|exercise|get out|a run|make it(?! (?:to|through|up|round))|do (?:anything|any)',
)
const NO_MORE =
  '(?=$| (?:at all|please|sorry|then|either|now|for me|after all|that day|unfortunately|thanks)\\b)'
const ON = '(?:on |for |all day |at all |from |until |till )*'

/** With no day named, these mean today. */
export const DAY_OFF =
  anywhere(`(?<!my )days? off(?! work)|rest day|${UNABLE} ${TRAIN}(?:${NO_MORE}| ${upTo(2)}(?:DAY|${MONTH}|month|days|a while))|
  no (?:run|running|training|session|workout|exercise)(?:${NO_MORE}| ${upTo(2)}DAY)|
  (?:need|take|taking|want|having) (?:a (?:break|rest|breather)|(?:some )?time off)(?! (?:between|during|at|after))`)

/** Beside a day's name, these say that the day is lost. */
export const RULES_OUT =
  anywhere(`(?<!(?:i|we)(?<!(?:can|could|may|should) (?:i|we)) (?:have |got )+)DAY off(?! work| school| from work)|
  (?<!(?:am|flying|heading|jetting|setting|head|set) )off (?:on )?DAY|(?:rest|resting) (?:on )?DAY|
  ${UNABLE} (?:fit|manage|be (?:there|around)|(?:do |make |on )?DAY|do (?:it|my|the)|get a chance|have (?:the |any )?time${NO_MORE}|have time ${ON}DAY)|
  no time(?: ${ON}DAY|${NO_MORE})|not (?:available|around|free|happening)|not (?:training|running) ${ON}DAY|no can do|
  ^(?:so )?nothing (?:${ON}DAY|that day)|unavailable|tied up|fully booked|
  (?:can|will) not$|can not be (?:bothered|arsed)|(?:leave|keep) DAY (?:empty|blank|free|clear)|sit DAY out|
  (?:clear|free up|block|cancel|scrap|scratch|bin|wipe|skip|skipping|miss|drop|remove|delete|bail|bailing|pass|write|cross|rule|count me)(?: out| off| on| for)* DAY(?! ${upTo(2)}${SESSION_WORDS}\\b| (?:to|down|back|by)\\b)|
  DAY (?:an? )?write off|(?:DAY|training) (?:is|are|looks) (?:an? )?(?:out|off|write off|no good|no go|impossible|bust|not (?:possible|going to (?:work|happen)))|
  DAY (?:does|will) not work`)
/** Of a day or two this rules them out, unless a "but" follows. */
export const BUSY = anywhere('(?:^|am |be )(?:too |super |so )?(?:busy|swamped|slammed)(?! day| week)')
/** "I can run on Wednesday but not on Thursday." */
export const BUT_NOT = anywhere('^but not (?:on )?DAY$')

export const SKIP = anywhere(
  '(?:skip|skipping|cancel|drop|remove|delete|miss|scrap|ditch|bin)(?! (?:the |my )?warmup)',
)
/** One sport is ruled out, which leaves a triathlete the day's other session. */
export const NO_SUCH_SPORT = anywhere('(?:not|no|unable to|able to) (?:swim|ride|run)')

export const TRAVEL =
  anywhere(`travel|travelling|traveling|trip|(?:^|am |are |be |going |working )away|away (?:DAY|from DAY|on|for|until|with work)|on the road|hotel|
  (?<!bank |public |school |national )holidays?|hols|vacation|vacay|abroad|overseas|out of (?:town|the country)|(?:flying|fly) (?:out|to|off|on|DAY)|conference|
  honeymoon|(?:a|on) cruise|(?:going|off) (?:skiing|camping)|visiting (?:my |the |our )?(?:family|parents|in laws|relatives|friends)|
  (?:am|be) in \\w+ for work`)
/** Before a place's name, these are travel too. */
export const GOES_TO =
  /(?:^|\b(?:am|are|be|DAY|off|going|heading|headed|driving|down|up|over|staying) )(?:in|to|visiting) (?:new |san |los |las |the )?([a-z]+)/g
export const NO_TRIP = anywhere(
  'cancelled|canceled|called off|fell through|postponed|(?:got|am|^) ?back from|not (?:travelling|traveling|going|away)|race|marathon',
)

export const LENGTH = /\d (?:minutes|hours)|\d:\d\d/
export const SHORTER =
  anywhere(`shorter|shorten|(?:halve|cut|trim|reduce) (?:it|that|back|down|DAY|${upTo(3)}${SESSION_WORDS})|less time|(?:short|tight|pressed|pushed) (?:on|for) time|too (?:long|far)|
  not (?:have )?(?:much|enough) time|(?:something|a|it) (?:quick|quicker|short)|in a (?:rush|hurry)`)
export const LONGER = anywhere('longer|extend|lengthen|add|extra|more')
export const EASIER =
  anywhere(`easier|lighter|gentler|lighten|too (?:hard|tough|intense|much)|less (?:hard|intense|intensity|brutal)|ease|
  (?:tone|dial|scale|turn) ${upTo(2)}(?:down|back)|back (?:it )?off|(?:take|make|keep) (?:it|DAY|things) (?:an? )?(?:easy|light|gentle)|go easy|
  something (?:easy|gentle|light)|(?:to|for|be|with) an? (?:easy|gentle|light|recovery)|(?:easy|gentle|recovery) ${upTo(2)}instead|not (?:feel |feeling )?up (?:to|for)`)

export const ASKS_THE_PLAN =
  anywhere(`what is (?:on|planned|next|up for|the plan|DAY)|what (?:am i|do i|should i) (?:doing|do|have)|(?:what|how) about|
  what have i got|anything (?:on|planned|DAY)|plan for|why|DAY an? (?:rest day|day off)|how (?:far|long) (?:am i|do i|is DAY)|(?:am i|do i) (?:running|training|run|train|swim|ride|rest)`)
