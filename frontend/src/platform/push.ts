import * as Notifications from 'expo-notifications'
import moment from 'moment'
import { Platform } from 'react-native'
import type { PushService, Reminder } from '../services/push'
import { reportCrash } from './reportCrash'

const CHANNEL = 'reminders'
const TITLES: Record<Reminder['kind'], string> = { checkin: 'Check-in', session: 'Today’s training' }

function requestOf({ kind, day, hour, text }: Reminder) {
  const date = moment(day).hour(hour).valueOf()
  return {
    identifier: `${kind}-${date}`,
    content: { title: TITLES[kind], body: text, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
  } as const
}

/** Changes only what differs, so that an app that is closed halfway loses no reminder. */
async function replaceScheduled(reminders: Reminder[]): Promise<void> {
  const { granted } = await Notifications.getPermissionsAsync()
  const wanted = reminders.map(requestOf).filter(({ trigger }) => granted && trigger.date > Date.now())
  const scheduled = await Notifications.getAllScheduledNotificationsAsync()
  const texts = new Map(scheduled.map(({ identifier, content }) => [identifier, content.body]))
  for (const identifier of texts.keys())
    if (!wanted.some((request) => request.identifier === identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier)
  // A request takes the place of one with its identifier.
  for (const request of wanted)
    if (texts.get(request.identifier) !== request.content.body)
      await Notifications.scheduleNotificationAsync(request)
  // Those on show name the athlete's training, so they too go with a sign-out.
  if (reminders.length === 0) await Notifications.dismissAllNotificationsAsync()
}

async function askForPermission(): Promise<boolean> {
  // Android asks the athlete only once the app has a channel.
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.DEFAULT
    await Notifications.setNotificationChannelAsync(CHANNEL, { name: 'Reminders', importance })
  }
  return (await Notifications.requestPermissionsAsync()).granted
}

let lastTask: Promise<unknown> = Promise.resolve()

/** Runs tasks one after another. One that fails gives undefined, since the app works without reminders. */
function inTurn<Result>(task: () => Promise<Result>): Promise<Result | void> {
  const result = lastTask.then(task).catch(reportCrash)
  lastTask = result
  return result
}

/** Local notifications: the phone itself holds each reminder and shows it, also while the app is closed. */
export const pushService: PushService = {
  requestPermission: async () => (await inTurn(askForPermission)) ?? false,

  getToken: async () => ((await Notifications.getPermissionsAsync()).granted ? 'local' : null),

  onMessage(handler) {
    const listener = Notifications.addNotificationReceivedListener(({ request }) =>
      handler({ text: request.content.body ?? '' }),
    )
    return () => listener.remove()
  },

  schedule: (reminders) => inTurn(() => replaceScheduled(reminders)),
}
