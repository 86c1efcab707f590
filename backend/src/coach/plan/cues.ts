import { anywhere, upTo } from '../language/pattern'

const DAY = '(?:\\w+day|tomorrow|tonight|the weekend)'
const UNABLE = `(?:can not|will not be able to|unable to|no time (?:to|for)|too busy (?:to|for)|not going to|will not)`
export const DAY_OFF =
  anywhere(`days? off|(?:today|tomorrow|tonight|\\w+day|weekend|week|days) off|off (?:today|tomorrow|on)|rest (?:day|today|tomorrow)|
  ${UNABLE} (?:train|run|ride|swim|training|running|work ?out|exercise|make it|do (?:it|anything|any|today|tomorrow|my|the))|
  no (?:run|running|training|session)$|no (?:run|running|session|training|time)(?: at all)? (?:today|tomorrow|on|this|next|\\w+day)|(?:clear|free up|block|cancel) (?:out )?(?:today|tomorrow|\\w+day)$|
  (?:need|take|want) a (?:break|rest)|(?:am|be) (?:busy|unavailable|swamped)|skip (?:today|tomorrow|\\w+day)$`)
export const SKIP = anywhere('skip|cancel|drop|remove|delete|miss')
export const TRAVEL =
  anywhere(`travel|travelling|traveling|trip|(?:am|be|going) away|away (?:from|on|for|until|next|this)|on the road|hotel|
  holidays?|vacation|abroad|out of town|flying|conference|
  off to (?!(?:the|a|my|bed|work|run|ride|swim|train|do|race|parkrun)\\b)\\w+ (?:on |from )?${DAY} (?:until|till|to)|(?:am|be) in \\w+ for work`)
export const MOVE = anywhere(
  `move|moving|shift|reschedule|postpone|push|bring|swap|switch|put|delay|(?:do|run) ${upTo(5)}instead`,
)
export const SHORTER = anywhere(
  `shorter|shorten|halve|cut|trim|reduce|less time|(?:short|tight|pressed|pushed) (?:on|for) time|too long|not (?:have )?(?:much|enough) time|quick`,
)
export const LONGER = anywhere('longer|extend|lengthen|add|extra|more')
export const EASIER =
  anywhere(`easier|lighter|gentler|too (?:hard|tough|intense|much)|less (?:hard|intense|intensity)|ease|tone down|dial (?:it )?back|
  take it easy|go easy|something easy|(?:to|for|be) an? (?:easy|gentle|light|recovery)|easy ${upTo(1)}instead|not (?:feel )?up (?:to|for)`)
export const ASKS_THE_PLAN =
  anywhere(`what is (?:on|planned|next|up for|the plan)|what (?:am i|do i|should i) (?:doing|do|have)|(?:what|how) about|
  what have i got|what is (?:today|tomorrow|\\w+day)|anything (?:on|planned)|plan for|why`)

/** Beside a day's name, and with no other request, these say that the day is lost. */
export const RULES_OUT =
  anywhere(`(?:can|will) not (?:get out|fit|manage|be (?:there|around|training|running)|(?:do |make )?${DAY})|
  no chance of (?:a )?(?:run|running|training)|not (?:available|around|free)|not (?:training|running) (?:on )?${DAY}|^nothing (?:on |for )?${DAY}|
  unavailable|tied up|fully booked|(?:leave|keep) ${DAY} (?:empty|blank|free|clear)|sit ${DAY} out|
  ${DAY} (?:an? )?write off|${DAY} (?:is|are|looks) (?:an? )?(?:out|write off|no good|no go|impossible|not (?:happening|possible))`)
/** "Sunday's run on Saturday", "a day earlier": a session given another day, whatever the verb. */
export const TO_ANOTHER_DAY =
  anywhere(`(?:run|ride|swim|session|workout|intervals|tempo|brick) (?:go |be |happen )?(?:to|on|until|onto) ${DAY}(?= instead| please| this| [?.,]|$)|
  days? (?:earlier|later|sooner)`)
export const ASKS_FOR_IT = anywhere(
  '^(?:can|could|do the|do my|lets|bump|slide|change|stick|pull)|(?:would|can|could) (?:rather|prefer|like|you|we|i)|want|need|please',
)
/** With these, a session and a day are a question about it, or a wish for one more. */
export const NOT_A_MOVE = anywhere(
  `add|extra|another|(?:an?|to|can i) (?:easy |long |short )?(?:run|ride|swim|session)|explain|tell|show|about|for|see|know|describe|send|keep|before|after`,
)
