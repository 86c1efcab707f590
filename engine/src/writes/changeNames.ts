import { ACTIVITY_NAMES } from '../athlete'
import { formatDay } from '../calendar'
import { findTemplate } from '../library'
import type { ActivitySport, Day, QueuedWriteType, Write } from '../records'

const NAMES: Record<QueuedWriteType, string> = {
  onboarded: 'Your setup',
  profileChanged: 'A change to your settings',
  favouriteAdded: 'Adding a favourite',
  favouriteRemoved: 'Removing a favourite',
  goalStarted: 'Your new goal',
  raceEdited: 'A change to your race',
  courseRemoved: "Removing your race's course",
  targetChanged: 'A change to your target time',
  resultAdded: 'Your new result',
  resultCorrected: 'Correcting a result',
  resultRemoved: 'Removing a result',
  weekRecalculated: 'Recalculating your week',
  templateAdded: 'Saving a session of your own',
  templateEdited: 'Editing a session of your own',
  templateDeleted: 'Deleting a session of your own',
  tuneUpAdded: 'Adding a tune-up race',
  tuneUpRemoved: 'Removing a tune-up race',
  changeUndone: 'Undoing a change',
  sessionAdded: 'Adding a session',
  sessionDeleted: 'Removing a session',
  sessionDone: 'Marking a session done',
  sessionSkipped: 'Skipping a session',
  sessionReopened: 'Putting a session back in your plan',
  sessionMoved: 'Moving a session',
  sessionSwapped: 'Swapping a session',
  swapUndone: 'Undoing a swap',
  activityLogged: 'Logging a workout',
  activityCorrected: 'Correcting an activity',
  activityDeleted: 'Deleting an activity',
  checkedIn: 'Your check-in',
  dayOffTaken: 'Your day off',
  dayOffUndone: 'Undoing a day off',
  travelMarked: 'Your travel day',
  travelUnmarked: 'Undoing a travel day',
  episodeStarted: 'Pausing your plan',
  episodeEnded: 'Your return to training',
  episodeCleared: "Your doctor's clearance",
  episodeRemoved: 'Removing a sickness or injury',
}

interface Subject {
  name?: string
  templateId?: string
  sport?: ActivitySport
  date?: Day
}

/** Which change a write was, for an athlete who made it a while ago: "moving a session (Easy run, Tue 2 Mar)". */
export function nameOfChange({ type, payload }: Write<QueuedWriteType>): string {
  const { seen, ...own } = payload as Subject & { seen?: Subject }
  const { name, templateId, sport, date } = seen ?? own
  const what = name ?? findTemplate(templateId ?? '')?.name ?? (sport && ACTIVITY_NAMES[sport])
  const subject = [what, date && formatDay(date)].filter(Boolean).join(', ')
  const change = NAMES[type].charAt(0).toLowerCase() + NAMES[type].slice(1)
  return subject ? `${change} (${subject})` : change
}
