import type { ProposedChange } from '@coach/engine/records'
import { writesOf } from '@coach/engine/writes'
import type { HeldWrite } from '@coach/engine/writes'
import type { IconName } from '../../../components'

const KINDS: Record<HeldWrite['type'], [title: string, icon: IconName]> = {
  activityLogged: ['Log a workout', 'check-circle-outline'],
  changeUndone: ['Undo', 'undo'],
  checkedIn: ['Check-in', 'emoticon-outline'],
  dayOffTaken: ['Time off', 'sleep'],
  dayOffUndone: ['Back in the plan', 'calendar-check'],
  episodeEnded: ['Return to training', 'medical-bag'],
  episodeStarted: ['Pause the plan', 'medical-bag'],
  goalStarted: ['New goal', 'flag-checkered'],
  profileChanged: ['Settings', 'tune'],
  raceEdited: ['Your race', 'flag-checkered'],
  resultAdded: ['Race result', 'timer-outline'],
  sessionAdded: ['Add a session', 'calendar-plus'],
  sessionDone: ['Mark done', 'check-circle-outline'],
  sessionMoved: ['Move', 'calendar-arrow-right'],
  sessionReopened: ['Back in the plan', 'calendar-check'],
  sessionSkipped: ['Skip', 'calendar-remove'],
  sessionSwapped: ['Change of session', 'swap-horizontal'],
  targetChanged: ['New target', 'flag-outline'],
  travelMarked: ['Travel', 'bag-suitcase-outline'],
  travelUnmarked: ['Back in the plan', 'calendar-check'],
  tuneUpAdded: ['Tune-up race', 'flag-checkered'],
  tuneUpRemoved: ['Remove a tune-up race', 'calendar-remove'],
  weekRecalculated: ['Recalculate', 'refresh'],
}

/** A card is headed by the first of its writes. */
export function cardKind(change: ProposedChange): [title: string, icon: IconName] {
  return KINDS[writesOf(change)[0]?.type ?? 'weekRecalculated']
}
