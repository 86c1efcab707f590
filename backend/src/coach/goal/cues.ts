import { CHANGE_VERB } from '../language/clauses'
import { anywhere, atEnd, atStart, oneOf, upTo } from '../language/pattern'

/** Words that may stand between a cue and its quantity without changing what the cue says. */
export const HEDGE = `(?: ${oneOf(`a|an|the|my|that|about|around|like|maybe|perhaps|say|more|only|exactly|at least|something|
  somewhere|nearer|near|closer to|close to|nice|solid|flat|even|round|cheeky|full|good|whole|clean|comfortable|bit|little|
  slightly|well|comfortably|now|still|sub|under`)})*`

const GOAL_WORDS =
  oneOf(`goal|target|(?:finish|finishing|race|overall|total|chip|gun|clock|aim|planned|desired|end) time|
  race (?:day )?pace|(?:my|the|new) aim|(?:my|the|new|a) (?:marathon|half|ironman|triathlon|DISTANCE) (?:time|pace)`)
export const GOAL_NOUN = anywhere(GOAL_WORDS)

export const THE_RACE =
  anywhere(`race|racing|finish|finishing|finish line|the line|overall|total|marathon|ironman|triathlon|
  olympic|the (?:half|full|sprint|event|DISTANCE)|(?:the|big) day|the whole thing|all in`)

export const COMMAND = anywhere(`${CHANGE_VERB}(?<!changed|made|moved)|(?:have|has) (?:changed|moved)`)

export const WISH =
  anywhere(`want|wanted|wanting|would (?:much |quite |now )?(?:like|love|prefer|rather|settle|take)|
  (?:i|we) (?:like|prefer|choose|pick|say|mean|meant|think|reckon|believe|feel like|guess|fancy|need|intend|expect)|
  prefer|rather|fancy|hope|hoping|aim|aiming|targeting|targetting|shoot|shooting|gun for|gunning|chase|chasing|
  go (?:for|with|after|sub|under|back to)|going (?:for|with|after|to|sub|under)|try|trying|attempt|attempting|lets|
  plan|planning|(?:train|training|work|working|build|building|prepare|prep|push|pushing|pace|coach) (?:me )?(?:for|towards?|to|around)|
  looking (?:to|for|at)|thinking|decided|deciding|settle|settled|settling|commit|committing|committed|keen|ready|
  determined|sights|eyes?|eyeing|(?:am|be|are) (?:after|happy|happier|thrilled|content|delighted|pleased|chuffed|stoked|in for)|
  (?:i|we) (?:will|can|could|should|must|have to|shall)|(?:can|could|shall|should) (?:we|i|you)|should (?:be|say|read)|
  (?:how|what) about|what if we|why not|need|needs to|give me|get me|help me|have me|down for|meant|mean|time to|
  this (?:year|time|season)|from now on|going forward|instead|more like|stick (?:with|to)|dream|mission|
  (?:have a|a) (?:crack|go|shot|stab|bash|pop) at|number is|call it|say|go|be`)

/** What may follow a time that its speaker wants. */
export const WISHED_AFTER = atStart(
  `${upTo(4)}${oneOf(`please|instead|it is|or bust|or nothing|here (?:i|we) come|for me|this (?:year|time)|
  (?:is|as|for) (?:now )?(?:my|the|what|where|more|it|fine|good|better|perfect|ok|on|happening|realistic|doable|achievable)|
  (?:would|will|should|might) (?:be|do|make|suit|work|feel)|sounds|feels|seems|looks|suits|works|from now|then|baby`)}`,
)

export const PAST =
  anywhere(`ran|raced|did|finished|got(?! to)|clocked|managed|came (?:in|home|through)|took|went|broke|
  completed|averaged|held|posted|logged|recorded|crossed|smashed|nailed|swam|rode|biked|cycled|jogged|walked|achieved|won|
  scored|bagged|missed|did it|pbed|pb d|had|tried|aimed|targeted|(?:have|has) (?:\\w+ )?(?:run|done|hit|been|gone|broken)|
  i (?:hit|set|beat|put)|was(?! (?:thinking|hoping|wondering|going to say|after|meant|supposed))|were|used to|
  (?<!(?:a|new|to|for) )pb|(?:my|previous|lifetime|season|all time) (?:best|fastest|record)|result|
  last (?:year|time|season|spring|autumn|fall|summer|winter|month|week|weekend|race|marathon|half|\\w+day)|
  (?:my|the) (?:last|previous|first|recent|latest)|yesterday|previously|originally|ago|back in`)

export const PAST_AFTER =
  atStart(`${upTo(3)}(?:last \\w+|yesterday|ago|back in|this morning|earlier|pb|was|in NUMBER$|at parkrun)|
  is my (?:current )?(?:pb|best|fastest|record)`)

/** "I'd be glad if I ran 3:45" is a wish, for all its past tense. */
export const UNREAL = anywhere('would|rather|if|what about|how about')

const PERSON =
  oneOf(`friends?|mates?|buddy|buddies|pal|bestie|wife|husband|hubby|partner|girlfriend|boyfriend|gf|bf|
  fiancee?|spouse|brother|bro|sister|sis|dad|father|mum|mom|mother|son|daughter|kids?|cousin|uncle|aunt|nephew|niece|
  colleagues?|coworker|boss|neighbou?r|roommate|flatmate|teammates?|clubmates?|rival|club|group|guy|girl|bloke|lady|
  woman|man|women|men|people|everyone|everybody|someone|somebody|others|he|she|they|his|her|their|winner|leaders?|
  elites?|pros?|pacers?|runners|athletes|(?:my|old|club) coach|physio|doctor|trainer`)
const NOT_A_NAME =
  oneOf(`i|we|you|it|that|this|goal|target|time|pace|aim|plan|training|race|TIME|PACE|what|which|and|now|
  new|the|my|all|coach|day|marathon|half|DISTANCE|me|number|dream|everything|life|ironman|to|heart|head|gut|body`)

export const SOMEONE_ELSE = anywhere(`(?<!(?:beat|with|than|like|match|for|from) (?:my |the |a )?)${PERSON}|
  (?<!\\S)(?!${NOT_A_NAME} )\\w+ (?:wants|hopes|aims|plans|runs|thinks|reckons|s (?:goal|target|pb|time|aiming|going|best)|
    (?:is|are) (?:going for|aiming|targeting|chasing|shooting|hoping|trying|gunning|training for))|
  ^(?!${NOT_A_NAME} |(?:have|finally|recently|already|only|also|once|never|yesterday|today|even|still) )[a-z]+ (?=ran|finished|broke|clocked|won)\\w+`)

export const MY_OWN = anywhere(`(?<!(?:thinks?|says?|said|reckons?|suggests?|suggested)(?: that)? )i|lets|
  (?<!(?:wants?|told|tells|telling|asked) )me|my (?:own |new )?(?:goal|target)|mine`)
export const ADVISED = anywhere(
  'says?|said|thinks?|reckons?|suggests?|suggested|recommends?|recommended|told me|wants me',
)

/** Times that are facts about the world, and nobody's wish. */
export const FACT =
  anywhere(`cutoff|time limit|record|average (?:finish|time|runner|marathon|age|is|for)|median|winning|
  (?:qualifying|qualifier|qualification|bq|gfa|good for age|standard)(?: \\w+){0,4} is|predicts?|predicted|predicting|
  prediction|predictor|forecasts?|estimates?|estimated|projects?|projected|calculator|garmin|strava|
  (?:watch|app|screen|page|it|plan|you) (?:says?|said|shows?|showed|thinks|has me|reckons)|
  (?:threshold|easy|current|usual|normal|average|comfortable|tempo|recovery|training) pace|usually|normally|typically`)

const RIGHT_BEFORE = (cue: string): RegExp => new RegExp(`\\b${oneOf(cue)}${HEDGE}$`)

export const REJECTED_BEFORE =
  RIGHT_BEFORE(`not|no longer|instead of|rather than|as opposed to|in place of|forget(?: about)?|
  scrap|scratch|ditch|abandon|bin|screw|sod|cancel|never mind|(?:give|giving|given) up on|done with|no more|goodbye|bye|
  (?:current|currently|old|original|previous|existing)(?: goal| target)?(?: time| pace)?(?: is| of| at| set at| set to| says)?|
  (?:i|you) (?:said|typed|wrote|put|entered|picked|chose)|i know|down from|up from`)

export const REJECTED_AFTER = atStart(
  `${upTo(3)}${oneOf(`(?:is|was|feels?|felt|seems?|looks?|sounds?|be|being|looking|feeling) ${upTo(3)}
    (?:too|not|never|unrealistic|impossible|out|off|beyond|wrong|mistake|typo|crazy|silly|mad|dead|gone|stretch|much|
    optimistic|soft|fantasy|pipe|unlikely|no longer|over|history|ridiculous)|
  (?:will|does|would) not|scares|terrifies|worries|no longer|too (?:fast|slow|hard|easy|much|ambitious)`)}`,
)

export const NEGATED =
  anywhere(`(?<!why |why do )not(?! (?:sure|only|mind|bad|too late|matter|care|greedy))|never|no way|no chance|
  no intention|no plans?|no need|no interest|no point|doubt|stop|refuse|unlikely`)

/** "No slower than 3:45" and "not over four hours" ask for that very time. */
export const AT_WORST = RIGHT_BEFORE(
  '(?:no|not|nothing)(?: \\w+){0,4} (?:slower than|more than|longer than|worse than|later than|over|above|exceed)',
)

export const BOUND = new RegExp(
  `(?<!no )\\b${oneOf(`sub|under|below|beneath|inside|break|breaking|beat|beating|crack|cracking|bust|(?:less|faster|quicker|better|lower) than|
    smash(?= the)|south of|improve on`)}(?: ${oneOf(`a|an|the|my|that|about|magic|magical|elusive|big|old|current|previous|last|year|pb|
    best|time|of|through|mythical`)})*$`,
)
export const BOUND_AFTER = atStart('barrier')

export const CORRECTION =
  anywhere(`actually|sorry|oops|whoops|wait|meant|mean|no|typo|correction|rather|instead|scratch that|
  scrap that|second thoughts?|make (?:that|it)|but|for now|realistically`)

const ITSELF = oneOf(
  'it|that|this|things|everything|anything|(?:my|the) (?:current |old |original |existing )?(?:goal|target|thing|time|change|request|last \\w+)',
)

export const CANCEL =
  anywhere(`never mind(?! TIME)|(?:forget|cancel|scrap|scratch|ignore|disregard|dismiss|undo|revert|drop|bin|skip)
    (?: about)?(?: ${ITSELF}| i (?:said|asked)| what i said)(?! (?:to|by|down|back to|a bit|TIME|PERCENT|off))|
  ^(?:cancel|undo|revert|dismiss|stop|abort|disregard|ignore)(?! TIME)|
  (?:leave|keep)(?: ${ITSELF})(?! (?:else|there|at that|realistic|simple|sensible|safe|honest))|leave as|keep as|keep what|
  (?:do not|not going to|no need to|not want to|rather not|lets not|never|without|not ready to)(?: want to| actually| you| ever)?
    (?: (?:change|changing|touch|update|set|alter|adjust|move|save|apply|do|bother|switch|lock|commit))
    (?: ${ITSELF}(?! else)|$| yet)|
  no changes?|not (?:yet|now|today|right now|for now)$|no thanks|hold off|maybe (?:later|not)|joking|kidding|jk|unchanged|
  (?:stick|stay|sticking|staying) (?:with|to|at|on) (?:${ITSELF}|what|where)|(?:goal|target|it) (?:stays|can stay|is fine as)|
  (?:fine|good|ok|happy) (?:as|the way|where) it (?:is|was)|happy with (?:my|the) (?:current|old|original|goal|target)|
  (?:put|change|set|switch) it back$|go back to (?:the|my|what)|changed my mind$|take (?:that|it) back|
  (?:will|let me|need to|want to) (?:think|sleep) (?:about|on|it)|only (?:asking|curious|wondering)|bad idea`)

export const TAKE_THAT =
  anywhere(`(?:set|make|use|lock|put|save|take|try|do|pick|choose|apply|enter|match|pencil|plug|book|want|
    (?:go|going|aim|aiming|shoot|train|gun) (?:for|with|at)|target|chase|(?:change|switch|update|move|set|adjust)(?: \\w+){0,3} to)
    (?: me (?:down|up) for)? (?:that|this|the same|match)(?! (?:off|down|back|year|week|morning|race))|
  (?:that|this)(?: thing| time)? (?:is|as|will be|can be|should be|be|to be) (?:my|the|our) (?:new )?(?:goal|target|thing|plan)|
  make it my|as my (?:new )?(?:goal|target)|same for me|me too`)

export const ACCEPT =
  anywhere(`(?:do|set|lock|apply|save|change|update|make|send|book|use|try|take|put|switch|want|like|love|confirm|adjust) (?:it|that)|
  go (?:for it|ahead|on|with it)|lets (?:go|do|try|roll|switch|change)|(?:update|change|set|adjust|switch) (?:my|the) (?:goal|target|plan)|
  sounds (?:good|great|right|fine|perfect|like a plan)|(?:that|it) (?:works|will do|is fine|is good|is perfect|is it)|works for me|
  (?:count|sign|put) me (?:in|up|down)|i am (?:in|game|sold|up for it)|please do|why not|bring it on|game on|
  ^(?:deal|agreed|confirm|confirmed|apply|done|sold|sure|go|correct|exactly|of course|for sure)`)

export const PRAISE = atStart(
  'great|perfect|good(?! to know| (?:morning|evening|afternoon|night))|cool|nice|awesome|brilliant|excellent|lovely|sweet|fine',
)

export const CLEAR =
  anywhere(`(?:clear|remove|delete|erase|wipe|unset|get rid of|take away|scrap|ditch|drop) (?:my|the|any) (?:race |time |current )?
    (?:goal|target|finish)(?: time)?(?: altogether| completely| entirely| please| for now)?$|
  (?:not|no longer) (?:want|need) (?:a|any|to have a) (?:time )?(?:goal|target)|^no (?:more )?(?:time )?(?:goal|target)|without a (?:time )?(?:goal|target)`)

export const SUGGEST =
  anywhere(`(?:what|which|how fast)(?: \\w+){0,4} (?:should|could|can|would|do you)(?: \\w+){0,4}
    (?:aim|target|goal|go for|shoot|set|finish|expect|suggest|recommend|run (?:it|the|my race|on race))|
  (?:good|realistic|sensible|reasonable|achievable|right|safe|stretch|best|better|suitable) (?:goal|target|time|finish)|
  (?:suggest|recommend|pick|choose)(?: \\w+){0,3} (?:goal|target|time)|what is (?:realistic|achievable|possible)|capable of|
  what (?:should|would) (?:my|the) (?:goal|target)|what do you (?:suggest|recommend)`)

export const DISCONTENT =
  anywhere(`too \\w+|not (?:right|realistic|happy)|unrealistic|wrong|soft|new|different|another|rethink|
  revisit|reconsider|review|harder|easier|tougher|faster|slower|quicker|ambitious|aggressive|conservative|needs?`)

export const ONLY_A_QUANTITY = new RegExp(
  `^(?:${oneOf(`TIME|PACE|SPEED|PERCENT|DISTANCE|sub|under|break|a|an|the|to|for|at|in|it|is|of|or|about|around|maybe|perhaps|like|
    flat|dead|even|exactly|then|now|please|thanks|ok|coach|pace|marathon|half|finish|ironman|i|guess|think|suppose|say|tops|max|
    better|less|so|something|somewhere|on|dot|nose|more|by|off|faster|slower|quicker|plus|minus|another|extra|NUMBER|yes|no`)}(?: |$))+$`,
)

export const ENDS_IN_TO = atEnd(`(?:to|at|as|is|be)${HEDGE}(?<!(?:add|knock|take) \\w+)`)
