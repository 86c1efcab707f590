import { Platform, Vibration } from 'react-native'

const BUZZ_MS = 400
const GAP_MS = 200

/** A pattern lists waits on iOS, whose buzz has one length, and waits and buzzes by turns on Android. */
export function vibrate(times: number): void {
  const later = Platform.OS === 'ios' ? [BUZZ_MS + GAP_MS] : [GAP_MS, BUZZ_MS]
  const first = Platform.OS === 'ios' ? [0] : [0, BUZZ_MS]
  Vibration.vibrate([...first, ...Array.from({ length: times - 1 }, () => later).flat()])
}
