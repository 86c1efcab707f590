import { MOST_NESTING } from '../../records'
import { startsAnother } from './boundaries'
import type { Cursor } from './boundaries'
import { hasBody } from './clauses'
import type { Clause } from './clauses'
import { across, Unread } from './context'
import type { Context } from './context'
import type { Term } from './grammar'
import { MOVING_BREAK } from './intensities'

/** Of several links in a row, as in ", then", the strongest counts. */
const LINK_STRENGTH: Clause['link'][] = [
  'none',
  'comma',
  'slash',
  'plus',
  'stop',
  'line',
  'with',
  'including',
  'then',
  'colon',
  'as',
]

/** Brackets around words alone, as in "(RPE 8)", group nothing. */
function withoutIdleBrackets(terms: Term[]): Term[] {
  const idle = new Set<Term>()
  let open = -1
  terms.forEach((term, at) => {
    if (term.type === 'open') open = at
    else if (term.type === 'amount') open = -1
    else if (term.type === 'close' && open >= 0) {
      for (const each of terms.slice(open, at + 1))
        if (['open', 'close', 'link'].includes(each.type)) idle.add(each)
      open = -1
    }
  })
  return terms.filter((term) => !idle.has(term))
}

function take(clause: Clause, term: Term, cursor: Cursor): void {
  const next = cursor.terms[cursor.at]
  if (term.type === 'amount') clause.amount = term.amount
  else if (term.type === 'count') (hasBody(clause) ? clause.countsAfter : clause.counts).push(term)
  else if (term.type === 'intensity') clause.words.push(term)
  else if (term.type === 'note') clause.words.push({ ...across(term, term), isUnknown: !term.isKnown })
  else if (term.type === 'section')
    Object.assign(clause, { section: term.section, opensSection: !hasBody(clause) })
  else if (term.type === 'between')
    Object.assign(clause, { between: term.between, isAboutAll: term.isAboutAll ?? clause.isAboutAll })
  else if (term.type === 'all') clause.isAboutAll = true
  else if (term.type === 'occasion') clause.isNews = true
  else if (term.type === 'title') clause.isTitle = true
  else if (term.type === 'plural') clause.isPlural = clause.isTitle = true
  else if (term.type === 'part') clause.isPart = next?.type !== 'count'
  else if (term.type === 'lead' && !hasBody(clause) && next?.type === 'amount') clause.lead = term.lead
  else if (term.type === 'lead' && clause.amount && next?.type !== 'note') {
    if (term.lead === 'off') clause.words.push({ from: term.to, to: term.to, intensity: MOVING_BREAK })
    if (term.lead === 'on' || term.lead === 'off') clause.isOn = cursor.awaitsOff = term.lead === 'on'
  }
}

function readClause(cursor: Cursor, joint: Pick<Clause, 'link' | 'lines'>, depth: number): Clause {
  const { terms, indent } = cursor
  const { from, to } = terms[cursor.at]!
  const clause: Clause = { from, to, ...joint, indent, counts: [], countsAfter: [], words: [] }
  for (let term = terms[cursor.at]; term; term = terms[cursor.at]) {
    if (term.type === 'link' || term.type === 'close' || (term.from > from && startsAnother(clause, cursor)))
      break
    cursor.at++
    if (term.type === 'open') {
      if (depth > MOST_NESTING)
        throw new Unread(term, `goes too deep. Repeats can nest ${MOST_NESTING} deep.`)
      clause.group = readClauses(cursor, depth + 1)
      if (!terms[cursor.at++]) throw new Unread(term, 'is never closed.')
    } else take(clause, term, cursor)
    clause.to = terms[cursor.at - 1]!.to
  }
  return clause
}

/** Reads up to a closing bracket, or to the end. */
function readClauses(cursor: Cursor, depth: number): Clause[] {
  const clauses: Clause[] = []
  let joint: Pick<Clause, 'link' | 'lines'> = { link: 'none', lines: 0 }
  for (let term = cursor.terms[cursor.at]; term && term.type !== 'close'; term = cursor.terms[cursor.at]) {
    if (term.type !== 'link') {
      clauses.push(readClause(cursor, joint, depth))
      joint = { link: 'none', lines: 0 }
      continue
    }
    cursor.at++
    if (term.link === 'line') [cursor.indent, joint.lines] = [term.indent ?? 0, joint.lines + 1]
    if (LINK_STRENGTH.indexOf(term.link) > LINK_STRENGTH.indexOf(joint.link)) joint.link = term.link
  }
  return clauses
}

export function clausesOf(terms: Term[], context: Context): Clause[] {
  const cursor = { terms: withoutIdleBrackets(terms), at: 0, indent: 0, awaitsOff: false, context }
  const clauses = readClauses(cursor, 0)
  const stray = cursor.terms[cursor.at]
  if (stray) throw new Unread(stray, 'closes no bracket.')
  return clauses
}
