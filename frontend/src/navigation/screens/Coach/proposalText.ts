import { daysBetween, formatDay } from '@coach/engine/calendar'
import { findTemplate } from '@coach/engine/library'
import { runLengthName } from '@coach/engine/race'
import type { Day, OnboardedState, ProposedChange } from '@coach/engine/records'
import { formatMinutes, formatTime } from '@coach/engine/units'
import type { IconName } from '../../../components'

export interface ProposalText {
  icon: IconName
  kind: string
  /** What the plan shows once it is applied. */
  headline: string
}

function daysText(dates: Day[]): string {
  const [first = '', last = ''] = [dates[0], dates.at(-1)]
  const isSpan = dates.length > 2 && daysBetween(first, last) === dates.length - 1
  return isSpan ? `${formatDay(first)} to ${formatDay(last)}` : dates.map(formatDay).join(', ')
}

export function proposalText(change: ProposedChange, state: OnboardedState): ProposalText {
  const session = 'sessionId' in change ? state.sessions.find(({ id }) => id === change.sessionId) : undefined
  switch (change.type) {
    case 'targetTime':
      return {
        icon: 'flag-outline',
        kind: 'New target',
        headline: change.targetTimeSec === null ? 'No target' : formatTime(change.targetTimeSec),
      }
    case 'result':
      return {
        icon: 'timer-outline',
        kind: `Result, ${formatDay(change.date)}`,
        headline: `${formatTime(change.timeSec)} for the ${runLengthName(change.distanceM, state.profile.units)}`,
      }
    case 'dayOff':
      return { icon: 'sleep', kind: 'Time off', headline: daysText(change.dates) }
    case 'travel':
      return {
        icon: 'bag-suitcase-outline',
        kind: 'Travel',
        headline: daysText(change.dates),
      }
    case 'move':
      return {
        icon: 'calendar-arrow-right',
        kind: 'Move',
        headline: `${session?.name ?? 'Session'} to ${formatDay(change.date)}`,
      }
    case 'swap':
      return {
        icon: 'swap-horizontal',
        kind: session ? `Session, ${formatDay(session.date)}` : 'Session',
        headline: `${findTemplate(change.templateId)?.name ?? 'Session'}, ${formatMinutes(change.durationMin)}`,
      }
    case 'episode':
      return {
        icon: 'medical-bag',
        kind: change.kind === 'sick' ? 'Sick mode' : 'Injury',
        headline: `Pause the plan from ${formatDay(change.start)}`,
      }
  }
}
