const AMOUNT = String.raw`(?:\d+ h )?\d[\d-]*(?: (?:h|min|s|m|km|mi|yd|sets)\b)?`
const SET = new RegExp(String.raw`(?:\d+ × )?\([^)]*\)|${AMOUNT}(?: [×+] ${AMOUNT})*`, 'g')
/** The most characters that a row holds on the narrowest phone. */
const LONGEST_SET = 18

const glued = (text: string): string => text.replace(/ /g, '\u00a0')

/** Text whose sets and amounts, such as "4 × 6 min", stay on one line. A set too long for that breaks between its parts. */
export function keepSetsTogether(name: string): string {
  return name.replace(SET, (set) =>
    set.length <= LONGEST_SET ? glued(set) : set.replace(/ × | \+| (?:min|s|m)\b/g, glued),
  )
}
