// PENDING(server)
import type { Handler } from './context'

export const activitiesImported: Handler<'activitiesImported'> = (state) => state

export const activityDeleted: Handler<'activityDeleted'> = (state) => state
