import { across, Unread } from './context'
import type { Context, Span } from './context'
import { RULES } from './grammar'
import type { Rule, Scan, Term, TermBody } from './grammar'
import type { Token } from './tokens'

interface Atom {
  tags: Set<string>
  words: Set<string>
  isOptional: boolean
}
interface Compiled {
  atoms: Atom[]
  read: Rule[1]
}

function atomOf(written: string): Atom {
  const names = written.replace(/\?$/, '').split('|')
  const words = names
    .filter((name) => name.startsWith("'"))
    .map((name) => name.slice(1, -1).replaceAll('_', ' '))
  return { tags: new Set(names), words: new Set(words), isOptional: written.endsWith('?') }
}

const COMPILED: Compiled[] = RULES.map(([pattern, read]) => ({ atoms: pattern.split(' ').map(atomOf), read }))
const QUOTED_WORDS = new Set(COMPILED.flatMap(({ atoms }) => atoms.flatMap(({ words }) => [...words])))

const takes = (atom: Atom, token: Token | undefined): boolean =>
  token !== undefined && (atom.tags.has(token.tag) || atom.words.has(token.text))

/** Whether a rule can start with these tokens, whatever follows them. */
function canStart(atoms: Atom[], tokens: (Token | undefined)[], at = 0, taken = 0): boolean {
  const atom = atoms[at]
  if (!atom || taken === tokens.length) return true
  return takes(atom, tokens[taken])
    ? canStart(atoms, tokens, at + 1, taken + 1)
    : atom.isOptional && canStart(atoms, tokens, at + 1, taken)
}

const classOf = (token: Token | undefined): string =>
  !token ? '' : QUOTED_WORDS.has(token.text) ? `${token.tag} ${token.text}` : token.tag
const rulesByStart = new Map<string, Compiled[]>()

/** Most rules start with a number, so the second token is what narrows them down. */
function rulesFor(first: Token, second: Token | undefined): Compiled[] {
  const key = `${classOf(first)}|${classOf(second)}`
  let found = rulesByStart.get(key)
  if (!found)
    rulesByStart.set(key, (found = COMPILED.filter(({ atoms }) => canStart(atoms, [first, second]))))
  return found
}

/** The tokens that a rule takes at `start`, with a gap for each optional one that is missing. */
function match(atoms: Atom[], tokens: Token[], start: number): { found: Token[]; end: number } | null {
  const found: Token[] = []
  let end = start
  for (let at = 0; at < atoms.length; at++) {
    if (takes(atoms[at]!, tokens[end])) found[at] = tokens[end++]!
    else if (!atoms[at]!.isOptional) return null
  }
  return { found, end }
}

/** Reads tokens from left to right, by the first rule of the grammar that fits. */
export function termsOf(tokens: Token[], context: Context): Term[] {
  const terms: Term[] = []
  const seen = {
    writtenUnitM: 0,
    hasAmount: false,
    hasLength: false,
    hasSet: false,
    isInSet: false,
    hasWarmUp: false,
  }
  const add = (body: TermBody, span: Span): void => {
    terms.push(Object.assign({ from: span.from, to: span.to }, body))
    if (body.type === 'count') seen.hasSet = true
    if (body.type === 'count' || body.type === 'link') seen.isInSet = body.type === 'count'
    if (body.type === 'amount') seen.hasLength = true
    if (body.type === 'amount' && body.amount.unit === 'metres' && body.amount.scale >= 1000)
      seen.writtenUnitM = body.amount.scale
    if (body.type === 'section' && body.section === 'warmup') seen.hasWarmUp = true
    if (body.type === 'amount' || body.type === 'link') seen.hasAmount = body.type === 'amount'
  }
  for (let at = 0; at < tokens.length;) {
    const start = at
    for (const { atoms, read } of rulesFor(tokens[at]!, tokens[at + 1])) {
      const matched = match(atoms, tokens, at)
      if (!matched) continue
      const span = across(tokens[at]!, tokens[matched.end - 1]!)
      const scan: Scan = {
        context,
        span,
        ...seen,
        before: terms.at(-1),
        ahead: (count = 0) => tokens[matched.end + count],
      }
      const bodies = read(matched.found, scan)
      if (!bodies) continue
      for (const body of Array.isArray(bodies) ? bodies : [bodies]) add(body, span)
      at = matched.end
      break
    }
    if (at > start) continue
    const token = tokens[at++]!
    if (token.tag === 'otherSport' && seen.hasAmount)
      throw new Unread(token, 'is another sport. Make it a session of its own.')
    if (token.tag !== 'sign') add({ type: 'note', isKnown: token.tag !== 'word' }, across(token, token))
  }
  return terms
}
