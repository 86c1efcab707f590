import { useNavigation } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { AccessibilityInfo } from 'react-native'

/** An error or a message is said when it appears or changes. A value is said only when it changes. */
type Kind = 'error' | 'message' | 'value'

/**
 * Has a screen reader say `text`, unless its screen is covered. Spread the result on the part that shows the text:
 * a phone has to be told the words, and a browser reads them from a part with that role.
 */
export function useAnnouncement(text: string | null | undefined, kind: Kind): { role: 'alert' | 'status' } {
  const navigation = useNavigation()
  const last = useRef(kind === 'value' ? text : null)
  useEffect(() => {
    // A screen that replaces all others, as Welcome does, has the focus only once its navigator's effects have run.
    if (text && text !== last.current)
      queueMicrotask(() => navigation.isFocused() && AccessibilityInfo.announceForAccessibility(text))
    last.current = text
  }, [text, navigation])
  return { role: kind === 'error' ? 'alert' : 'status' }
}
