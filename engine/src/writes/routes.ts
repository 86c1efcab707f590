import type { QueuedWriteType } from '../records'

export interface WriteRoute {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  /** Each `:name` is the payload's field of that name. The other fields are the JSON body. */
  path: string
}

/** Where the API takes each queued write. The app and the server both read this table. */
export const WRITE_ROUTES: Record<QueuedWriteType, WriteRoute> = {
  onboarded: { method: 'POST', path: '/onboarding' },
  profileChanged: { method: 'PATCH', path: '/profile' },
  favouriteAdded: { method: 'PUT', path: '/favourites/:familyId' },
  favouriteRemoved: { method: 'DELETE', path: '/favourites/:familyId' },
  goalStarted: { method: 'POST', path: '/goals' },
  raceEdited: { method: 'PATCH', path: '/goal' },
  courseRemoved: { method: 'DELETE', path: '/goal/course' },
  targetChanged: { method: 'PUT', path: '/goal/target' },
  resultAdded: { method: 'POST', path: '/results' },
  resultCorrected: { method: 'PUT', path: '/results/:resultId' },
  resultRemoved: { method: 'DELETE', path: '/results/:resultId' },
  weekRecalculated: { method: 'POST', path: '/weeks/recalculate' },
  templateAdded: { method: 'POST', path: '/templates' },
  templateEdited: { method: 'PUT', path: '/templates/:templateId' },
  templateDeleted: { method: 'DELETE', path: '/templates/:templateId' },
  tuneUpAdded: { method: 'POST', path: '/tune-ups' },
  tuneUpRemoved: { method: 'DELETE', path: '/tune-ups/:sessionId' },
  changeUndone: { method: 'POST', path: '/changes/:changeId/undo' },
  sessionAdded: { method: 'POST', path: '/sessions' },
  sessionDeleted: { method: 'DELETE', path: '/sessions/:sessionId' },
  sessionDone: { method: 'POST', path: '/sessions/:sessionId/done' },
  sessionSkipped: { method: 'POST', path: '/sessions/:sessionId/skip' },
  sessionReopened: { method: 'POST', path: '/sessions/:sessionId/reopen' },
  sessionMoved: { method: 'POST', path: '/sessions/:sessionId/move' },
  sessionSwapped: { method: 'POST', path: '/sessions/:sessionId/swap' },
  swapUndone: { method: 'POST', path: '/sessions/:sessionId/unswap' },
  activityLogged: { method: 'POST', path: '/activities' },
  activityCorrected: { method: 'PATCH', path: '/activities/:activityId' },
  activityDeleted: { method: 'DELETE', path: '/activities/:activityId' },
  checkedIn: { method: 'PUT', path: '/checkins/:date' },
  dayOffTaken: { method: 'PUT', path: '/days-off/:date' },
  dayOffUndone: { method: 'DELETE', path: '/days-off/:date' },
  travelMarked: { method: 'PUT', path: '/travel-days/:date' },
  travelUnmarked: { method: 'DELETE', path: '/travel-days/:date' },
  episodeStarted: { method: 'POST', path: '/health-episodes' },
  episodeEnded: { method: 'POST', path: '/health-episodes/:episodeId/end' },
  episodeCleared: { method: 'POST', path: '/health-episodes/:episodeId/clearance' },
  episodeRemoved: { method: 'DELETE', path: '/health-episodes/:episodeId' },
}
