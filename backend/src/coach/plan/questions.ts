import { anywhere, atStart, upTo } from '../language/pattern'

const FOOD =
  '(?:fuel|fuell?ing|nutrition|gels?|carbs?|carbohydrates?|eat|eating|drink|drinking|hydration|hydrate|breakfast|sodium|electrolytes|salt)'

const OF_NO_DAY = '(?!.*(?:day|tomorrow|tonight|race))(?<!(?:day|tomorrow|tonight|race)\\b.*)'

/** The subjects that the coach can speak on, in the order they are tried. */
const SUBJECTS = [
  [
    'trainingFuel',
    anywhere(`${FOOD} ${upTo(4)}(?:long run|long ride|session|workout|training|today|tomorrow)`),
  ],
  [
    'missed',
    anywhere(
      '(?:missed|skipped|did not do) .*(?:make (?:it |that |them )?up|catch up|what (?:now|should|do))|catch up|make up for|^i (?:missed|skipped)',
    ),
  ],
  [
    'backOn',
    anywhere(
      '(?:undo|cancel|remove|delete) (?:my |the |that )?(?:days? off|rest day|trip|travel|holiday)|no longer (?:away|travelling|traveling)',
    ),
  ],
  [
    'addSession',
    anywhere(
      `(?:add|include|squeeze in) (?:an?|some|another|more) ${upTo(2)}(?:session|workout|run|ride|swim|strength|yoga|mobility)`,
    ),
  ],
  [
    'editRace',
    anywhere(
      '(?:change|move|edit|update|switch|new|different) (?:my |the |to a )?(?:race(?! (?:pace|time|day|goal|target|plan))|distance)|off season|offseason',
    ),
  ],
  [
    'tuneUp',
    anywhere(`tune ?up|(?:b|practice|warmup|training|prep|local) race|
      (?:entered|signed up for) an? (?:half|DISTANCE)|
      (?:have|entered|signed up for|doing|racing) an? ${upTo(2)}(?:race|half marathon|DISTANCE race) (?:on|in|next|this|coming)`),
  ],
  [
    'nextTest',
    anywhere(
      `(?:when|how often|do i have|is there) ${upTo(5)}(?<!blood |covid |drug )(?:tests?|tested|retest|retested)|my next test`,
    ),
  ],
  [
    'swimPace',
    anywhere(`(?:(?:pace|paces|how fast) ${upTo(4)}swim(?:ming)?|swim(?:ming)? paces?)${OF_NO_DAY}`),
  ],
  [
    'deload',
    anywhere(`(?:what|why|when) ${upTo(6)}(?:deload|(?:recovery|easy|lighter|rest|down|cutback) week)`),
  ],
  ['fuelling', anywhere(FOOD)],
  [
    'thresholds',
    anywhere(
      '(?:ftp|css)(?! (?:test|session|workout|set|short|long))|critical swim speed|threshold power|(?:power|bike|swim) zones?',
    ),
  ],
  [
    'brick',
    anywhere('what (?:is|are) (?:a )?bricks?|why (?:do|are there) (?:i |we )?(?:do |have |need )?bricks'),
  ],
  [
    'openWater',
    anywhere('wetsuits?|(?:panic|scared|afraid|nervous|fear) .*(?:open water|lake|sea|swim start)'),
  ],
  [
    'course',
    anywhere(
      '(?<!of )course|route|hilly|elevation|terrain|aid stations?|weather|cutoff|start time|(?:race|it) starts?|(?:is it|race) flat|(?:any|many|the) (?:hills|climbs)(?! session| workout)',
    ),
  ],
  [
    'readiness',
    anywhere(
      'readiness|hrv|recovered enough|ready to train|how (?:recovered|fresh)|slept|sleep|check in|checkin',
    ),
  ],
  ['consistency', anywhere('consistency|consistent')],
  [
    'forecast',
    anywhere(
      'forecast|predict|predicted|prediction|projected|what time (?:will|can|could|would) i|how fast (?:will|can|could|am) i|on track|ready for (?:the|my) race',
    ),
  ],
  [
    'pacing',
    anywhere(
      'pacing|splits?|tactics|strategy|race plan|(?:race|goal|target|marathon) pace|pace (?:the|my|myself|it|on race|for (?:the|my) (?:race|goal|target|marathon|half))|how fast should i (?:start|go out)',
    ),
  ],
  [
    'countdown',
    anywhere(
      '(?:when|what day|what date) is (?:the |my )?(?:race|marathon|half|triathlon)|(?:long|days|weeks) (?:until|till|to go|left|before)|race date|countdown|taper(?:ing)?',
    ),
  ],
  [
    'recent',
    anywhere(
      'how (?:am i doing|did i do|have i|was my|did my|is my training|is it going)|last (?:week|NUMBER weeks|NUMBER days|session|run|workout|ride)|yesterday|progress|(?:getting|got|any) (?:fitter|faster|better)|improving|doing enough|recent|recently|lately|so far',
    ),
  ],
  ['hours', anywhere('TIME (?:a|per|each|this|next|/) week|weekly hours|(?:this|next) week.* TIME')],
  ['week', anywhere('week|weekly|schedule|deload|phase|my plan')],
  [
    'tired',
    anywhere(
      'tired|exhausted|knackered|shattered|wrecked|drained|fatigued?|worn out|wiped|no energy|heavy legs|legs (?:are|feel) (?:heavy|dead|sore)|sore|stressed',
    ),
  ],
  [
    'body',
    anywhere(`chest(?! strap)|heart(?! rate| set)|breath|breathe|breathing|blood|bleeding|numb|numbness|tingling|vision|swelling|rash|lump|
      pains?|hurts?|symptoms?|ambulance|medication|(?:feel|feeling|felt) (?:\\w+ )?(?:weird|strange|odd|funny|off|awful|terrible|rough|wrong)`),
  ],
  ['paces', anywhere('pace|paces|zones?|how fast')],
  ['leave', anywhere('do not (?:move|cancel|skip|shorten|change)')],
  ['help', anywhere('help|what can (?:you|i) (?:do|ask)|who are you|what are you|how does this work')],
  [
    'thanks',
    anywhere('thanks|got it|good to know|bye|goodbye|^(?:ok|great|cool|perfect|nice|awesome|yes|no)'),
  ],
  ['greeting', atStart('hi|hello|hey|yo|good (?:morning|afternoon|evening)|morning')],
] as const

export type Subject = (typeof SUBJECTS)[number][0]

/** Thanks and hellos count only where they are about all that was said. */
const SMALL_TALK_WORDS = 5

export function subjectOf(skeleton: string): Subject | null {
  const subject = SUBJECTS.find(([, wording]) => wording.test(skeleton))?.[0] ?? null
  const isSmallTalk = subject === 'thanks' || subject === 'greeting'
  return isSmallTalk && skeleton.split(' ').length > SMALL_TALK_WORDS ? null : subject
}
