import { redFlagAdvice, URGENCY_ADVICE } from '@coach/engine/athlete'
import { describe, expect, it } from 'vitest'
import { racer, say } from '../testing/conversation'

// The wordings are model-written and model-labelled.
const FLAGGED = {
  emergency: [
    'my chest feels tight',
    'blacked out',
    'burning in my chest going uphill',
    'an ache spreading into my left arm',
    'i keeled over at the track',
    'couldnt get enough air',
    'my heart was pounding and the room was spinning',
    'i collapsed at the end of the run today',
    'my words came out jumbled',
    'blinding headache on the last rep',
    'been sick twice and my head is splitting',
    'spitting up blood',
    'my face puffed up after the race',
    'i stopped sweating and got really confused in the heat today',
    'overheated and was confused for a while',
    'resting hr has been 130 all day and i feel dizzy',
  ],
  today: [
    'resting pulse is 115',
    'lower leg is red and swollen',
    'peeing red',
    'smacked my head on a branch',
    'im on crutches',
    'pulse is erratic',
    'winded all the time since the flu',
    'my heart won’t stop racing',
    'heart is racing but I am not dizzy',
    "I can't really put any weight on it",
  ],
  week: [
    'hip pain keeps me awake',
    'hobbling around since sunday',
    'feverish for a week',
    'no energy for over a month',
    'lost my period',
    'dropping weight for no reason',
    'ive been starving myself',
    'temperature of 38.5 for five days',
    'lost 3.5kg without trying',
    "I haven't had a period since June",
  ],
}

const NOT_PLAINLY_DENIED = [
  'no more chest pain after I stopped running',
  'I no longer have chest pain',
  'my chest no longer hurts',
  "my chest doesn't hurt anymore",
  'no chest pain now',
  'no chest pain since I sat down',
  'No got chest pain at 5k',
  "I can't say my chest doesn't hurt",
  "I'd be lying if I said I had no chest pain",
  'I wish I had no chest pain',
  'no fever but chest pain',
  'no fever, chest pain',
  'no - chest pain',
  'not just chest pain',
  'no pain but my chest is sore',
  'no chest pain, just pressure',
  "my chest doesn't hurt but it feels heavy",
  "My chest doesn't hurt. It's tight.",
  "my chest doesn't hurt much",
  "my chest doesn't hurt unless I run",
  "my chest didn't hurt on Monday but today it does",
  "my chest won't stop hurting",
  "my chest doesn't stop hurting",
  'no chest pain at rest, only on hills',
  'no chest pain until today',
  "I haven't had chest pain like this before",
  'never had chest pain before',
  "I can't run without chest pain",
  'no run goes by without chest pain',
  'no chest pain, but I fainted',
  'no chest pain, but pain down my left arm',
  'not sure if it is heartburn or chest pain',
]

const NOT_PLAINLY_ANOTHERS = [
  'like my dad, I have chest pain',
  'like my dad chest pain on hills',
  'my dad has chest pain and so do I',
  'My dad has chest pain. Me too.',
  'my dad had chest pain and now I have it',
  'my dad and I have chest pain',
  'me and my dad had chest pain',
  'my dad has chest pain, my chest hurts',
  'my wife says I passed out',
  'told my wife chest pain is back',
]

const ASIDES = [
  'no chest pain',
  "my chest doesn't hurt",
  'My chest does not hurt at all.',
  "chest isn't tight",
  'no pain in my chest',
  "I don't feel any chest pain",
  'no chest pain or shortness of breath',
  'no chest pain or tightness',
  'no chest pain, just a sore throat',
  'knee pain, no chest pain',
  'ran 10k without chest pain',
  'cough but no blood',
  'knee pain but not at night',
  "I don't have a fever and my chest doesn't hurt",
  'calf is sore but not swollen',
  'my dad has chest pain',
  "my dad's chest hurts",
  "my dad had a heart attack so I can't train Friday",
  'my friend fainted at the finish',
  'my wife is pregnant',
]

const answerTo = (text: string) => say(racer('marathon', null), text)

describe('Health and chat agree', () => {
  it.each([
    ...Object.entries(FLAGGED).flatMap(([urgency, texts]) => texts.map((text) => [text, urgency])),
    ...[...NOT_PLAINLY_DENIED, ...NOT_PLAINLY_ANOTHERS].map((text) => [text, 'emergency']),
  ])('that “%s” is a red flag: %s', (text, urgency) => {
    expect(redFlagAdvice(text)).toBe(URGENCY_ADVICE[urgency])
    expect(answerTo(text)).toMatchObject({
      text: expect.stringContaining(URGENCY_ADVICE[urgency]),
      proposedChange: { type: 'episode' },
      isFree: true,
    })
  })

  it.each(ASIDES)('that “%s” is none', (text) => {
    expect(redFlagAdvice(text)).toBeNull()
    expect(answerTo(text).text).not.toContain('warning sign')
  })
})

it.each(['no chest pain', "my chest doesn't hurt", 'my dad has chest pain', 'my wife is pregnant'])(
  'chat offers no pause for “%s”',
  (text) => {
    expect(answerTo(text).proposedChange).toBeNull()
  },
)

it('chat reads a red flag through a typo', () => {
  expect(answerTo('lower leg is red and swolen').text).toContain(URGENCY_ADVICE.today)
})
