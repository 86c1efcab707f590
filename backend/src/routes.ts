import { changePassword, deleteAccount, exportAccount } from './controllers/account'
import { listActivities } from './controllers/activities'
import { login, logout, refresh, register } from './controllers/auth'
import { applyProposal, dismissProposal, sendChat } from './controllers/chat'
import { addConnection, revokeConnection } from './controllers/connections'
import { putCourse } from './controllers/course'
import {
  expireEntitlement,
  getEntitlement,
  listOffers,
  purchase,
  restorePurchases,
} from './controllers/entitlement'
import { importActivities } from './controllers/imports'
import { health, openApiDocument } from './controllers/meta'
import { getOutlook, getRacePlan } from './controllers/race'
import { getSeason } from './controllers/season'
import { getSession } from './controllers/sessions'
import { getState } from './controllers/state'
import {
  getRaceWorkout,
  getSessionWorkout,
  getTrainerWorkout,
  getWeekWorkouts,
  pushSession,
  pushWeek,
} from './controllers/watch'
import { listTemplates, readTemplate } from './controllers/templates'
import { queuedWrites } from './controllers/writes'
import type { Route } from './http/route'

export const ROUTES: Route[] = [
  health,
  openApiDocument,
  register,
  login,
  refresh,
  logout,
  getState,
  ...queuedWrites,
  listTemplates,
  readTemplate,
  getSeason,
  getSession,
  getOutlook,
  putCourse,
  getRacePlan,
  getSessionWorkout,
  getTrainerWorkout,
  pushSession,
  getWeekWorkouts,
  pushWeek,
  getRaceWorkout,
  sendChat,
  applyProposal,
  dismissProposal,
  importActivities,
  listActivities,
  addConnection,
  revokeConnection,
  getEntitlement,
  listOffers,
  purchase,
  restorePurchases,
  expireEntitlement,
  changePassword,
  exportAccount,
  deleteAccount,
]
