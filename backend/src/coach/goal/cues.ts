import { CHANGE_VERB } from '../language/moods'
import { anywhere, atEnd, atStart, listOf, oneOf, upTo } from '../language/pattern'

/** Words that may stand between a cue and its quantity without changing what the cue says. */
const HEDGE = listOf('hedges')

/** Matches the words before a quantity where they end in this cue. */
export const rightBefore = (cue: string): RegExp => new RegExp(`\\b${oneOf(cue)}(?: ${HEDGE})*$`)

export const GOAL_NOUN = anywhere(`goal|target|race (?:day )?pace|(?:my|the|new) (?:aim|ambition)|
  (?:finish|finishing|race|overall|total|chip|gun|clock|aim|planned|desired|end) time|
  (?:my|the|new|a) (?:marathon|half|ironman|triathlon|DISTANCE) (?:time|pace)`)

export const THE_RACE = anywhere(listOf('theRace'))

export const COMMAND = anywhere(
  `${CHANGE_VERB}|(?:have|has|be|it|goal|target|time) (?:changed|moved|updated|adjusted)`,
)

export const AIM = anywhere(listOf('aiming'))

export const WISH =
  anywhere(`${AIM.source}|want|wanted|wanting|would (?:much |quite |now )?(?:like|love|prefer|rather|take)|
  (?:i|we) (?:like|prefer|choose|pick|say|think|reckon|believe|feel like|guess|fancy|need|intend|expect)|
  prefer|rather|fancy|hope|hoping|going to|going$|try|trying|attempt|attempting|lets|plan|planning|looking (?:to|for|at)|
  thinking|decided|deciding|keen|ready|determined|eyes?|(?:goal|target|it) needs|(?<!you )need|
  (?:am|be|are) (?:after|happy|happier|thrilled|content|delighted|pleased|chuffed|stoked|in for|over the moon)|
  (?:i|we) (?:will|can|could|should|must|have to|shall)|(?:can|could|shall|should) (?:we|i|you)|
  should (?:be|say|read|have been)|(?:how|what) about|what if we|why not|give me|get me|help me|have me|meant|mean|
  time to|this (?:year|time|season)|from now on|going forward|instead|more like|dream|number is|say|go|be`)

/** What may follow a time that its speaker wants. */
export const WISHED_AFTER =
  atStart(`${upTo(4)}(?:please|instead|it is|or bust|or nothing|here (?:i|we) come|for me|
  this (?:year|time)|(?:would|will|should|might) (?:be|do|make|suit|work|feel)|sounds|feels|seems|looks|suits|works|
  (?:is|as|for) (?:now )?(?:my|the|what|where|more|it|fine|good|better|smarter|wiser|perfect|ok|on|happening|realistic)|
  from now|then|baby|not TIME)`)

const NOT_PAST = listOf('notPast')

export const PAST =
  anywhere(`ran|did|(?<!what i have |have i )got(?! to| a new| another| my (?:eye|heart|sights))|came (?:in|home|through)|took|went|
  broke|held|swam|rode|won|had|blew|lost|saw|i read|heard|spent|kept|fell|slept|gave|
  (?:^|(?<=\\b(?:i|we|and|finally|already|only|once|have|recently|also) ))(?!${NOT_PAST}\\b)[a-z]+ed(?! on$)|
  (?<!should )(?:have|has) (?:\\w+ )?(?:run|done|hit|been(?! ${NOT_PAST}| raised| lowered| thinking| hoping| wanting| eyeing| \\w+ about)|gone|broken)|
  i (?:hit|set|beat|put)|was(?! (?:thinking|hoping|wondering|going to say|after|meant|supposed))|were|used to|
  (?<!(?:a|new|to|for) )pb(?= is| of| was| for| in| at| time| stands| so far|$)|^(?:new )?(?:\\S+ )?pb$|
  (?:my|previous|lifetime|season|all time) (?:best|fastest|record)|result|^(?:please )?(?:log|record)(?! (?:my|a|the) (?:new )?(?:goal|target))|race report|official time|time trial|
  ^(?:\\S+ )?done in|came|regret|(?:update|change|correct) my pb|yesterday|previously|originally|ago|back in|
  last (?:year|time|season|spring|autumn|fall|summer|winter|month|week|weekend|race|marathon|half|\\w+day)|
  (?:my|the) (?:last|previous|recent|latest)`)

export const PAST_AFTER =
  atStart(`${upTo(3)}(?:last \\w+|yesterday|ago|back in|this morning|earlier|pb|was|done|at parkrun)|
  is my (?:current )?(?:pb|best|fastest|record)|(?:in|at) (?!the|total|mind|my|this|a\\b|least|most|worst|best|race)(?:new |san )?[a-z]+$`)

const PERSON = listOf('people')
const NOT_A_NAME = listOf('notNames')

export const SOMEONE_ELSE =
  anywhere(`(?<!(?:beat|with|than|like|match|for|from|pacing|into) (?:my |the |a )?)${PERSON}s?|
  (?<!\\S)(?!${NOT_A_NAME} )\\w+ (?:wants|hopes|aims|plans|runs|thinks|reckons|s (?:goal|target|pb|time|best|[a-z]+ing)|
    (?:is|are) (?:going for|doing|running|aiming|targeting|chasing|shooting|hoping|trying|gunning|training for))|
  ^(?!${NOT_A_NAME} |(?:have|finally|recently|already|only|also|once|never|yesterday|today|even|still) )[a-z]+
    (?:ran|finished|broke|clocked|won)`)

export const MY_OWN = anywhere(`(?<!(?:thinks?|says?|said|reckons?|suggests?|suggested)(?: that)? )i|lets|
  (?<!(?:wants?|told|tells|telling|asked) )me|my (?:own |new )?(?:goal|target)|mine`)

/** Times that are facts about the world, and nobody's wish. */
export const FACT = anywhere(listOf('facts'))

export const REJECTED_BEFORE = rightBefore(`not|no longer|instead of|rather than|as opposed to|in place of|
  forget(?: about)?|scrap|scratch|ditch|abandon|bin|screw|sod|cancel|never mind|hold off on|(?:give|giving|given) up on|done with|
  no more|goodbye|bye|(?:i|you) (?:said|typed|wrote|put|entered|picked|chose)|i know|down from|up from|
  (?:current|currently|old|original|previous|existing)(?: goal| target)?(?: time| pace)?(?: is| of| at| set at| set to| says)?`)

export const REJECTED_AFTER =
  atStart(`${upTo(3)}(?:(?:is|was|feels?|felt|seems?|looks?|sounds?|be|being|looking|feeling)
  ${upTo(3)}(?:too|not|never|unrealistic|impossible|out|off|beyond|wrong|mistake|typo|crazy|silly|mad|dead|gone|stretch|
    much|optimistic|soft|fantasy|pipe|unlikely|no longer|over|history|ridiculous|in the bag)|
  (?:will|does|would) not|scares|terrifies|worries|no longer|too (?:fast|slow|hard|easy|much|ambitious))`)

export const NEGATED =
  anywhere(`(?<!why |why do |daft |mad |silly |crazy |stupid )not(?! (?:sure|only|mind|bad|too late|matter|care|greedy))|never|neither|nor|
  (?:no|zero) (?:way|chance|intention|plans?|need|interest|point|desire|business|circumstances|account)|doubt|scared|afraid|stop(?! the (?:clock|watch)| at)|refuse|unlikely`)

/** "No slower than 3:45" and "not over four hours" ask for that very time. */
export const AT_WORST = rightBefore(
  '(?:no|not|nothing)(?: \\w+){0,4} (?:(?:slower|more|longer|worse|later) than|over|above|exceed)',
)

export const BEAT = listOf('beating')
const UNDER = oneOf(`${BEAT}|before|bust|smash(?:ing)?(?= the| through)|(?:south|shy|short|ahead|minus) of|
  (?:right|good|fast|sunny|happy|better|quick|low) side of|before (?:the ${upTo(1)}(?:clock|watch|timer)|it)(?: \\w+){1,3}`)
const THE_MARK =
  oneOf(`a|an|the|my|that|about|magic|magical|elusive|mythical|big|old|current|previous|last|year|pb|
  best|time|of|through|(?!sub)[a-z]+(?:ed|ing|ous)(?<=(?:the|that) \\w+)`)
/** The words before a time that is to be beaten. */
export const BOUND = new RegExp(`(?<!no |nothing )\\b${UNDER}(?: ${THE_MARK})*$`)

/** "A time that starts with a 3" is anything under four hours. */
export const FIRST_DIGIT = atEnd('(?:starts?|starting|begins?|beginning) with (?:a|an|the number)')

export const CORRECTION = anywhere(listOf('corrections'))

const SMALL_WORD = listOf('besideAQuantity')
export const ONLY_A_QUANTITY = new RegExp(`^(?:(?:[A-Z]+|${SMALL_WORD})(?: |$))+$`)
