import { anywhere, atStart, listOf, oneOf, upTo } from '../language/pattern'
import { BEAT } from './cues'

const THE_GOAL =
  '(?:my|the) (?:current |old |original |existing )?(?:goal|target|thing|time|change|request|last \\w+)'
const ITSELF = oneOf(`it|that|this|things|everything|anything|me|${THE_GOAL}`)
const ALTER = listOf('alterVerbs')
const REFUSE = listOf('refusals')

export const CANCEL = anywhere(`never mind(?! TIME)|
  (?:forget|cancel|scrap|scratch|ignore|disregard|dismiss|undo|revert|drop|bin|skip)(?: about)?
    (?:${ITSELF}|i (?:said|asked|spoke)|what i said)(?! (?:to|by|down|back to|a bit|TIME|PERCENT|off))|
  ^(?:cancel|undo|revert|dismiss|stop|abort|disregard|ignore)(?! TIME)|^do not$|
  (?<!take it or )(?:leave|keep) ${ITSELF}(?! (?:on the|else|there|at that|realistic|simple|sensible|safe|honest|posted|under))|
  leave as|keep as|keep what|${REFUSE}(?: want to| actually| you)? ${ALTER}(?: ${ITSELF}(?! else)|$| yet)|
  no changes?|not (?:yet|now|today|right now|for now)$|no thanks|hold off|maybe (?:later|not)|joking|kidding|jk|
  unchanged|(?:stick|stay|sticking|staying) (?:with|to|at|on) (?:${THE_GOAL}|what|where)|
  (?:goal|target|it) (?:stays|can stay|is fine as)|(?:fine|good|ok|happy) (?:as|the way|where) it (?:is|was)|
  happy with (?:my|the) (?:current|old|original|goal|target)|(?:put|change|set|switch) it back(?! to (?:a |sub )?TIME| by| TIME)|hold that thought|
  go back to (?:the|my|what|how)|changed my mind$|take (?:that|it) back|was a mistake|what i feared|thought so|bad idea|
  (?:will|let me|need to|want to) (?:think|sleep) (?:about|on|it)|(?:only|^) ?(?:asking|curious|wondering)$`)

export const UNDO = anywhere('undo|revert|(?:change|put|set|switch) (?:it|my (?:goal|target)) back')

/** Takes up a time that was named before. */
export const TAKE_THAT =
  anywhere(`(?:set|make|use|lock|put|save|take|try|do|pick|choose|apply|enter|pencil|plug|book|want|
    (?:go|going|aim|aiming|shoot|train|gun|run|roll) (?:for|with|at)|target|chase|
    (?:change|switch|update|move|set|adjust)(?: \\w+){0,3} to)(?: me (?:down|up) for)?
    (?:that|this|the same)(?! (?:off|down|back|year|week|morning|race))|to match|match (?:that|it|him|her)|
  (?:that|this)(?: thing| time)? (?:is|is now|as|will be|can be|should be|be|to be)
    (?:(?:my|the|our) (?:new )?(?:goal|target|thing|plan)|what i want)|
  make it my|as (?:my|the) (?:new )?(?:goal|target)|same (?:goal |target |time )?for me|me too|(?:goal|target) ${upTo(3)}by (?:that much|the same)`)

export const BEAT_THAT = anywhere(`${BEAT} (?:that|it|him|her)(?! by)`)

export const ACCEPT =
  anywhere(`(?:do|set|lock|apply|save|change|update|make|send|book|use|try|take|put|switch|want|like|love|confirm|adjust|
    write|pencil|enter|stick|(?<=lets |will )have)
    (?:it|that)|you are on|(?:convinced|persuaded|sold) me|talked me (?:into|round)|won me over|make the (?:change|switch)|aim there|
  that is what (?:we are|i am) (?:doing|going for|aiming for)|pull the trigger|that is the thing|lets \\w+ it|go (?:for it|ahead|on|with it)|lets (?:go|do|try|roll|switch|change|plan)|switch me|
  (?:update|change|set|adjust|switch) (?:my|the) (?:goal|target|plan)|sounds (?:good|great|right|fine|perfect|like a plan)|
  (?:that|it) (?:works|will do|is fine|is good|is perfect|is it)|works for me|(?:fine|good|ok) (?:by|with) me|(?:count|sign|put|pencil|lock) me (?:in|up|down)|commit me|
  i am (?:in|game|sold|convinced|up for it)|please do|why not|bring it on|game on|challenge accepted|(?:aim|shoot|train|try|push|going) for it|^lets$|^that thing|(?:doing|risk|chase) it|
  (?:like|want|love|will|going) (?:to )?(?:try|give it)|
  ^(?:deal|agreed|confirm|confirmed|apply|done|sold|sure|go|correct|exactly|of course|for sure|update|set|do|save)`)

export const PRAISE = atStart(
  'great|perfect|good(?! to know| morning| evening)|cool|nice|awesome|brilliant|excellent|lovely|sweet|fine',
)

export const CLEAR =
  anywhere(`(?<!not |never )(?:clear|remove|delete|erase|wipe|unset|get rid of|take away|scrap|ditch|drop)
    (?:my|the|any) (?:race |time |current )?(?:goal|target|finish)(?: time)?(?: altogether| completely| entirely| please| for now)?$|
  (?:not|no longer) (?:want|need) (?:a|any|to have a) (?:time )?(?:goal|target)|
  ^i (?:only )?want to (?:finish|get round)(?: it| the race)?$|
  ^no (?:more )?(?:time )?(?:goal|target)|without a (?:time )?(?:goal|target)`)
