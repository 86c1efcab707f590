import { COMMON_SYMPTOMS } from '@coach/engine/athlete'
import type { HealthEpisode } from '@coach/engine/records'
import type { Message } from '../language'
import { anywhere, upTo } from '../language/pattern'

const BODY_PART = `(?:knees?|ankles?|foot|feet|shins?|calf|calves|hamstrings?|hips?|achilles|back|heel|groin|quads?|glutes?|shoulders?|
  toes?|itb|it band|tendon|leg|neck|arch)`
const HURTS =
  '(?:hurts?|hurting|pain|painful|aches?|aching|sore|swollen|killing|playing up|acting up|twinge|niggle|niggling|grumbling|throbbing|clicking|locking|inflamed|tender|flared|flaring|gave way)'

const WORDINGS: [HealthEpisode['kind'], RegExp][] = [
  [
    'sick',
    anywhere(`sick(?! of| and tired)|ill|unwell|poorly|under the weather|(?:a|head|chest|bad|heavy|stinking) cold(?! day| morning| race| start| swim)|flu|covid|
      fever|feverish|(?:a|high) temperature|sore throat|cough|coughing|runny nose|congested|virus|infection|bug|vomiting|throwing up|
      nausea|nauseous|diarrh\\w+|upset stomach|food poisoning|(?<!gives me |gave me )chills|migraine|headache|dizzy|(?<=^|\\b(?:i|am|have|be) )(?:come|coming|came|gone) down$|(?:streaming|blocked|stuffy) nose|sniffles|
      tested positive|(?<=^|\\b(?:am|do) )not (?:feeling|feel) (?:too |that |so )?well(?! \\w+ed)|(?<=am )not well(?! \\w+ed)|feel(?:ing)? (?:fluey|grotty|lousy)`),
  ],
  [
    'injured',
    anywhere(`injured|injury|sprained|sprain|strained|tendinitis|tendonitis|shin splints|plantar|niggle|
      (?:pulled|twisted|rolled|tweaked|tore|torn|hurt) (?:a|my) (?!arm\\b(?<=twisted my arm)|socks|finger out|weight|pride|feelings|goal|target|plan)\\w+|(?:over on|done|turned|busted|wrecked) my ${BODY_PART}(?! \\w+s| day| work| session)|
      ${BODY_PART} ${upTo(3)}${HURTS}|${HURTS} ${upTo(3)}${BODY_PART}|in pain`),
  ],
]

const DENIED = /\b(?:no|not|never|without|avoid|prevent|if i (?:get|am|have))(?: \w+){0,2} $/
const RECOVERED =
  anywhere(`(?:feel|feeling|am|all|much) better|recovered|over (?:the|my) (?:cold|flu)|(?:end|stop|turn off|exit|leave) sick mode|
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

/** Sickness or injury that the athlete says they have now. Red flags are looked for separately. */
export function ailmentIn({ clauses }: Message): HealthEpisode['kind'] | null {
  const current = clauses.filter(
    ({ text }) =>
      !/\b(?:was|were|had|last (?:week|month|year)|(?:my|the) (?:kids?|son|daughter|wife|husband|partner|friend))\b/.test(
        text,
      ),
  )
  for (const [kind, wording] of WORDINGS) {
    const isSaid = current.some(({ text, opener }) => {
      const match = wording.exec(text)
      return match !== null && !DENIED.test(opener + text.slice(0, match.index))
    })
    if (isSaid) return kind
  }
  return null
}
