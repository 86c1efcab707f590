import { TENS, UNDER_TWENTY } from '../../units'

const NUMBER_WORD = `(?:${[...TENS, ...UNDER_TWENTY, 'fourty', 'hundred', 'thousand'].join('|')})`
const SPOKEN = String.raw`(?:a (?=hundred|thousand))?${NUMBER_WORD}(?:[ -](?:and )?${NUMBER_WORD})*`
const UNIT = String.raw`[ -](?:min|hour|hr|sec|mile|k\b|km|kilomet|met|yard|x\b|by\b|times\b)`
/** Only beside a unit or in a set is a number an amount: "three gears" is a name. */
const SPOKEN_AMOUNT = new RegExp(
  String.raw`\b${SPOKEN}(?=${UNIT})|(?<=\b(?:x|by|times|zone) )${SPOKEN}\b|\b${NUMBER_WORD} hundred(?=s\b)`,
  'g',
)
const HOURS = /\b(\d+(?:\.\d+)?)[ -]?h(?:(?:ou)?rs?)?(?: ?(?:and )?(\d{1,2})(?: ?m(?:in(?:ute)?s?)?)?)?\b/g

function valueOf(spoken: string): number {
  return spoken.split(/[ -]/).reduce((sum, word) => {
    if (word === 'hundred' || word === 'thousand') return (sum || 1) * (word === 'hundred' ? 100 : 1000)
    const tens = TENS.indexOf(word.replace('fourty', 'forty'))
    return sum + (tens < 0 ? UNDER_TWENTY.indexOf(word) + 1 : tens * 10 + 20)
  }, 0)
}

/** "forty five minute", "an hour and a half" and "four by eight" in figures, with hours as minutes. */
export function withFigures(plain: string): string {
  return plain
    .replace(SPOKEN_AMOUNT, (spoken) => `${valueOf(spoken)}`)
    .replace(/(\d) (?:by|times) (?=\d|mile)/g, '$1 x ')
    .replace(/\bx ?mile/g, 'x 1 mile')
    .replace(/(\dx)(?=mile)/g, '$1 1 ')
    .replace(/\bhalf[ -](?:an )?hour\b/g, '30 min')
    .replace(/\b(?:an? |1 )?hour and a half\b/g, '90 min')
    .replace(
      /\b(\d+|one|two|three|four|five) and a half (?=hours)/g,
      (_, whole: string) => `${Number(whole) || valueOf(whole)}.5 `,
    )
    .replace(/\b(\d):([0-5]\d)\b/g, '$1h$2')
    .replace(
      HOURS,
      (_, hours: string, minutes = '0') => `${Math.round(Number(hours) * 60 + Number(minutes))} min`,
    )
    .replace(/\b(?:an )?hour\b(?! of power)/g, '60 min')
}
