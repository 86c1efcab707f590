import { formatDate, windowStart } from '../calendar'
import type { EnduranceSport, OnboardedState } from '../records'
import { capitalised, formatDistance, formatMinutes, formatSwimDistance, listOf, unitMetres } from '../units'
import type { BuildUp } from './buildUp'
import { ORDINARY_SHARE, shareOfDemand } from './longest'
import type { Longest, LongSession } from './longest'

/** A sport's longest session so far, against the demand: "Longest run", "24 of 32 km", "due on 9 May". */
interface Standing {
  sport: EnduranceSport
  name: string
  amount: string
  next: string | null
  share: number
}

export interface Preparation {
  /** The season reaches what the race demands, and the athlete does enough of it. */
  isEnough: boolean
  /** The sessions' texts and the warning, as one. */
  text: string
  sessions: Standing[]
  warning: string | null
}

const NAMES: Record<EnduranceSport, string> = {
  swim: 'longest swim',
  bike: 'longest ride',
  run: 'longest run',
}

/** A share of the demand: "24 km", "2 h 30 min" or "1,500 m". */
function formatPart({ profile }: OnboardedState, { sport, needed }: LongSession, share: number): string {
  if (!needed.distanceM) return formatMinutes(share * needed.minutes)
  const metres = share * needed.distanceM
  if (sport === 'swim') return formatSwimDistance(metres, profile.pool)
  const step = unitMetres(profile.units) / 2
  return formatDistance(Math.round(metres / step) * step, profile.units)
}

/** "24 of 32 km", or "2 h of 3 h 15 min". */
function formatOfDemand(state: OnboardedState, session: LongSession, share: number): string {
  const part = formatPart(state, session, share)
  return `${session.needed.distanceM ? part.split(' ')[0] : part} of ${formatPart(state, session, 1)}`
}

/** The longest run stated at setup, as a share of the demand. It counts for six weeks, like a recorded one. */
function shareAtSetup({ state, today, startedOn }: BuildUp, { sport, needed }: LongSession): number {
  const counts = sport === 'run' && windowStart(today) <= startedOn
  return counts ? (state.profile.longestRunMin ?? 0) / needed.minutes : 0
}

/** A session this far past the demand is given as it was. */
const WELL_PAST = 1.03

function standingOf(buildUp: BuildUp, session: LongSession): Standing {
  const { state } = buildUp
  const { sport, needed, done, planned, dueOn } = session
  const [stated, ofDemand] = [shareAtSetup(buildUp, session), shareOfDemand(sport, done, needed)]
  const recorded = ofDemand < 1 ? ofDemand : Math.max(1, done.minutes / needed.minutes)
  const longest = Math.max(stated, recorded)
  const [share, ahead] = [Math.min(1, longest), shareOfDemand(sport, planned, needed)]
  const when = dueOn && ahead > share && `due ${sport === 'swim' ? 'by' : 'on'} ${formatDate(dueOn)}`
  const next =
    share === 1
      ? stated > recorded
        ? 'going by your setup'
        : 'done'
      : when && (ahead === 1 && share > 0 ? when : `with ${formatPart(state, session, ahead)} ${when}`)
  return {
    sport,
    name: capitalised(NAMES[sport]),
    amount:
      longest === 0
        ? `not recorded ${windowStart(buildUp.today) <= buildUp.startedOn ? 'yet' : 'lately'}`
        : longest > WELL_PAST
          ? `${formatPart(state, session, longest)} (${formatPart(state, session, 1)} needed)`
          : formatOfDemand(state, session, share),
    next: next || null,
    share,
  }
}

const NEXT_TO_NONE = 0.1

/** What the longest sessions come to by race day. */
export function describeReach(state: OnboardedState, sessions: LongSession[]): string {
  const reaches = sessions.map((session) =>
    session.share < NEXT_TO_NONE
      ? `no real long ${session.sport === 'bike' ? 'ride' : session.sport}`
      : `a ${NAMES[session.sport]} of about ${formatOfDemand(state, session, session.share)}`,
  )
  return `You are heading for ${listOf(reaches)}.`
}

/** Once the long sessions are behind the athlete, this share of the demand is no cause to speak of another race. */
const NEAR_ENOUGH = 0.85

function warningsOf({ state }: BuildUp, { sessions, shortfall, cause, isFarUnder }: Longest): string[] {
  const isNearEnough =
    cause === 'weeks' &&
    sessions.every(({ isMet, dueOn, share }) => isMet || (!dueOn && share >= NEAR_ENOUGH))
  const short = sessions.filter(({ share }) => share < ORDINARY_SHARE)
  const missed = short.filter(
    ({ sport, share, planned, needed }) => share < shareOfDemand(sport, planned, needed) - 0.05,
  )
  const warnings = shortfall && !isNearEnough ? [shortfall] : []
  if (missed.length > 0) warnings.push(`You have been missing sessions. ${describeReach(state, missed)}`)
  if (isFarUnder)
    warnings.push('Your training is far short of what this race demands, so the question is finishing.')
  return warnings.length === 0 && short.length > 0 ? [describeReach(state, short)] : warnings
}

export function preparationFor(buildUp: BuildUp, longest: Longest): Preparation {
  if (!buildUp.raceDay) {
    const text = 'With no race ahead, the likely time is for a race today, after an ordinary build-up.'
    return { isEnough: true, text, sessions: [], warning: null }
  }
  const warnings = warningsOf(buildUp, longest)
  const sessions = longest.sessions.map((session) => standingOf(buildUp, session))
  const text = [
    ...sessions.map(({ name, amount, next }) => `${name} ${amount}${next ? `, ${next}` : ''}.`),
    ...warnings,
  ].join(' ')
  return { isEnough: warnings.length === 0, text, sessions, warning: warnings.join(' ') || null }
}
