import { across, Unread } from './context'
import type { Context, Span } from './context'
import { RULES } from './grammar'
import type { Rule, Scan, Term, TermBody } from './grammar'
import type { Token } from './tokens'

interface Atom {
  names: Set<string>
  isOptional: boolean
}
interface Compiled {
  atoms: Atom[]
  read: Rule[1]
  order: number
}

/** The rules, by each tag or word that they can start with. */
const byStart = new Map<string, Compiled[]>()
RULES.forEach(([pattern, read], order) => {
  const atoms = pattern.split(' ').map((atom) => ({
    names: new Set(atom.replace(/\?$/, '').replaceAll('_', ' ').split('|')),
    isOptional: atom.endsWith('?'),
  }))
  const starts = atoms.slice(0, atoms.findIndex(({ isOptional }) => !isOptional) + 1)
  for (const name of new Set(starts.flatMap(({ names }) => [...names])))
    byStart.set(name, [...(byStart.get(name) ?? []), { atoms, read, order }])
})

function rulesFor({ tag, text }: Token): Compiled[] {
  const [ofTag = [], ofWord] = [byStart.get(tag), byStart.get(`'${text}'`)]
  return ofWord ? [...ofTag, ...ofWord].sort((a, b) => a.order - b.order) : ofTag
}

/** The tokens that a rule takes at `start`, with a gap for each optional one that is missing. */
function match(atoms: Atom[], tokens: Token[], start: number): { found: Token[]; end: number } | null {
  const found: Token[] = []
  let end = start
  for (let at = 0; at < atoms.length; at++) {
    const [{ names, isOptional }, token] = [atoms[at]!, tokens[end]]
    if (token && (names.has(token.tag) || names.has(`'${token.text}'`))) found[at] = tokens[end++]!
    else if (!isOptional) return null
  }
  return { found, end }
}

/** Reads tokens from left to right, by the first rule of the grammar that fits. */
export function termsOf(tokens: Token[], context: Context): Term[] {
  const terms: Term[] = []
  let [hasAmount, hasSet] = [false, false]
  const add = (body: TermBody, span: Span): void => {
    terms.push({ ...span, ...body })
    if (body.type === 'count') hasSet = true
    if (body.type === 'amount' || body.type === 'link') hasAmount = body.type === 'amount'
  }
  for (let at = 0; at < tokens.length;) {
    const start = at
    for (const { atoms, read } of rulesFor(tokens[at]!)) {
      const matched = match(atoms, tokens, at)
      if (!matched) continue
      const span = across(tokens[at]!, tokens[matched.end - 1]!)
      const scan: Scan = {
        context,
        span,
        hasAmount,
        hasSet,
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
    if (token.tag === 'otherSport' && hasAmount)
      throw new Unread(token, 'is another sport. Make it a session of its own.')
    if (token.tag !== 'sign') add({ type: 'note', isKnown: token.tag !== 'word' }, across(token, token))
  }
  return terms
}
