import type { Activity, Analysis, Day, PastSession } from '@coach/engine/records'
import { api } from './client'

export interface ActivityPage {
  activities: Activity[]
  analyses: Analysis[]
  sessions: PastSession[]
  next: Day | null
}

export async function fetchActivities(before: Day): Promise<ActivityPage> {
  return (await api.get<ActivityPage>('/activities', { params: { before } })).data
}
