/** The phone's own list of notifications, as expo-notifications sees it. */
export const centre = {
  isAllowed: true,
  scheduled: new Map(),
  shown: [],
  channels: new Set(),
  listeners: new Set<(notification) => void>(),

  /** Shows what is due by now. An open app is told instead. */
  deliver() {
    for (const request of [...centre.scheduled.values()].filter(
      ({ trigger }) => trigger.date <= Date.now(),
    )) {
      centre.scheduled.delete(request.identifier)
      if (centre.listeners.size === 0) centre.shown.push(request.content.body)
      for (const listener of centre.listeners) listener({ request })
    }
  },
}

export const SchedulableTriggerInputTypes = { DATE: 'date' }
export const AndroidImportance = { DEFAULT: 5 }
export const getPermissionsAsync = async () => ({ granted: centre.isAllowed })
export const requestPermissionsAsync = getPermissionsAsync
export const setNotificationChannelAsync = async (id) => void centre.channels.add(id)
export const getAllScheduledNotificationsAsync = async () => [...centre.scheduled.values()]
export const cancelScheduledNotificationAsync = async (id) => void centre.scheduled.delete(id)
export const dismissAllNotificationsAsync = async () => void centre.shown.splice(0)

export async function scheduleNotificationAsync(request) {
  // iOS refuses a time that has passed.
  if (request.trigger.date <= Date.now()) throw new Error('The time interval must be greater than 0.')
  centre.scheduled.set(request.identifier, request)
}

export function addNotificationReceivedListener(listener) {
  centre.listeners.add(listener)
  return { remove: () => centre.listeners.delete(listener) }
}
