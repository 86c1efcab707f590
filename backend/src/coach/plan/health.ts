import { COMMON_SYMPTOMS } from '@coach/engine/athlete'
import type { HealthEpisode } from '@coach/engine/records'
import { MY_OWN, SOMEONE_ELSE } from '../goal/cues'
import type { Message } from '../language'
import type { Clause } from '../language/clauses'
import { anywhere, lastEnd, oneOf, upTo } from '../language/pattern'

const BODY_PART =
  oneOf(`knees?|kneecap|ankles?|foot|feet|shins?|calf|calves|hamstrings?|hammy|hips?|achilles|(?<=(?:my|lower|upper|bad|sore) |^)back|back(?= pain| ache| spasm)|
  heels?|groin|quads?|thigh|glutes?|shoulders?|toes?|itb|it band|tendon|ligament|muscle|leg|neck|arch|wrist|elbow|ribs?|collarbone`)
const HURTS =
  oneOf(`hurts?|hurting|pains?(?! in the (?:neck|ass|arse|butt))|painful|aches?|aching|sore|swollen|killing|agony|playing up|acting up|twinge|niggle|niggling|
  grumbling|throbbing|clicking|locking|inflamed|tender|flared|flaring|gave way|giving (?:way|me (?:grief|trouble))|bothering|bugging|
  seized|spasms?|pop|popped|snapped|went ping|dodgy|bruised|not right|messed up`)
const DAMAGED = oneOf(
  'pulled|twisted|rolled|tweaked|tore|torn|hurt|sprained|strained|broke|broken|bruised|dislocated|jarred',
)

const WORDINGS: [HealthEpisode['kind'], RegExp][] = [
  [
    'sick',
    anywhere(`sick(?! of| and tired| (?:run|session|workout|ride))|ill|illness|unwell|(?<!(?:ed|slept|ran|went|going|sleeping) )poorly|under the weather|
      (?:a|head|chest|bad|heavy|stinking|nasty|rotten|full of|this|my|their|his|her) cold(?! (?:day|morning|race|start|swim|weather|snap|shower|bath|wind|thing))|(?:flu|covid)(?! jab| shot| vaccine| booster)|manflu|lurgy|
      strep|tonsillitis|bronchitis|pneumonia|sinusitis|noro|norovirus|gastro|shingles|antibiotics|
      fever|feverish|(?:a|high) (?:temperature|temp)|(?:temperature|temp) (?:is|of) TIME|sore throat|throat (?:is|feels|hurts)|cough|coughing|runny nose|congested|bunged up|
      virus|infection|(?:stomach|tummy|sickness|caught a|picked up a|nasty|got a|have a) bug(?! in| with| report)|vomiting|vomited|(?:throwing|threw) up|puking|
      nausea|nauseous|diarrh\\w+|upset (?:stomach|tummy)|food poisoning|(?<!gives me |gave me )chills|shivery|migraine|(?<!(?:such|what|is) a )headache|dizzy|dizziness|vertigo|woozy|light ?headed|(?:room|head|world) (?:\\w+ ){0,2}spinning|(?:saw|seeing) stars|
      (?<=^|\\b(?:i|am|have|be) )(?:come|coming|came|gone) down$|caught (?:something|whatever|what)|(?:streaming|blocked|stuffy) nose|sniffles|
      tested positive|(?<=^|\\b(?:am|do) )not (?:feeling|feel) (?:too |that |so )?well(?! \\w+ed)|(?<=am )not well(?! \\w+ed)|feel(?:ing)? (?:fluey|grotty|lousy|like death)`),
  ],
  [
    'injured',
    anywhere(`injured|(?<!^the |^my )injury|sprained|sprain|strained|tendinitis|tendonitis|tendinopathy|bursitis|sciatica|shin splints|plantar|niggle|runners? (?:s )?knee|
      ${DAMAGED} (?:a|my) ${upTo(1)}${BODY_PART}|(?:hurt|pulled|tweaked|tore) (?:myself|something)|
      (?:over on|done|turned|busted|wrecked) my ${BODY_PART}(?! \\w+s| day| work| session)|(?:did|put|threw|thrown) my ${BODY_PART} (?:in|out)|
      ${BODY_PART} ${upTo(4)}${HURTS}|${HURTS} ${upTo(5)}${BODY_PART}|in pain|hurts (?:to (?:walk|run)|when|every)|^(?:it |still )*hurts|
      (?:physio|doctor|doc|gp|pt) ${upTo(3)}(?:no running|not (?:to )?run|stop running|to rest)`),
  ],
]

const DENIED =
  /\b(?:no|not(?! stop| shake| shift)|never|without|avoid|prevent|before|get me|makes me|if i (?:get|am|have))(?: \w+){0,2} $/
const IS_OVER = anywhere(
  `(?:does|do|is|are) not (?:\\w+ )?${HURTS}|no (?:longer|pain)|pain free|(?:is|has|have) (?:all |nearly |finally )?(?:gone|cleared|healed|fine)(?! down)|stopped hurting|tested negative|(?:am|got|finally|^) ?over (?:the|my|that) (?!weekend|last|past)\\w+|recovered from|(?:end|stop|turn off|exit|leave) sick mode`,
)
const WAS = anywhere('was|were|(?<!have |has )had|used to|last (?:week|month|year)|years? ago')
const STILL_IS = anywhere('since|still|today|this morning|last night|all (?:night|day|week)|yesterday|again')
const RECOVERED =
  anywhere(`(?:^|(?:feel|feeling|am) )(?:all |much |a lot |loads )?better(?! to| if| on| for| than| off)|recovered|over (?:the|my) (?:cold|flu)|(?:end|stop|turn off|exit|leave) sick mode|
  (?:resume|unpause|restart) (?:my |the )?(?:training|plan)|healthy again|well again|back to normal`)

export function symptomsIn({ text }: Message, kind: HealthEpisode['kind']): string[] {
  return COMMON_SYMPTOMS[kind].filter((symptom) => {
    const index = text.indexOf(symptom.toLowerCase())
    return index >= 0 && !DENIED.test(text.slice(0, index))
  })
}

export function isRecovered({ skeleton }: Message): boolean {
  return RECOVERED.test(skeleton) && !/\b(?:not|no|enough)\b/.test(skeleton)
}

function isOwnAndPresent({ text, opener }: Clause, next: Clause | undefined, wording: RegExp): boolean {
  const match = wording.exec(text)
  if (!match || IS_OVER.test(text)) return false
  const before = text.slice(0, match.index)
  const isOver = WAS.test(before) || (WAS.test(text) && !/^(?:caught|picked)/.test(match[0]))
  const isAnothers =
    lastEnd(SOMEONE_ELSE, before.replace(/\b(?:physio|doctor)\b/, '')) > lastEnd(MY_OWN, before)
  return (
    (!isOver || STILL_IS.test(text) || Boolean(next?.text.startsWith('since'))) &&
    !DENIED.test(opener + before) &&
    (!isAnothers || /\b(?:gave|given) me\b/.test(before))
  )
}

/** Sickness or injury that the athlete says they have now. Red flags are looked for separately. */
export function ailmentIn({ clauses }: Message): HealthEpisode['kind'] | null {
  return (
    WORDINGS.find(([, wording]) =>
      clauses.some((clause, place) => isOwnAndPresent(clause, clauses[place + 1], wording)),
    )?.[0] ?? null
  )
}
