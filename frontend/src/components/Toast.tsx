import { useIsFocused } from '@react-navigation/native'
import { createContext, useContext, useEffect, useState } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useStoreSelector } from '../store/context'
import { colors, column, radius, shadow, space } from '../theme'
import { Button } from './Button'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Grow, Row } from './Layout'
import { Body } from './Text'

interface Options {
  undo?: () => void
  isError?: boolean
}
type Message = Options & { text: string }
type Shown = { message: Message; dismiss: () => void }
type ShowToast = (text: string, options?: Options) => void

const SHORT_MS = 4000
const LONG_MS = 9000

const ShowContext = createContext<ShowToast>(() => undefined)
const ShownContext = createContext<Shown | null>(null)

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<Message | null>(null)
  const show: ShowToast = (text, options) => setMessage({ text, ...options })
  const shown = message && { message, dismiss: () => setMessage(null) }

  // A message, and above all its Undo, must not outlive the sign-in that it belongs to.
  const userId = useStoreSelector((root) => root.account.userId)
  const [lastUserId, setLastUserId] = useState(userId)
  if (userId !== lastUserId) {
    setLastUserId(userId)
    setMessage(null)
  }

  useEffect(() => {
    if (!message) return
    AccessibilityInfo.announceForAccessibility(message.text)
    const timer = setTimeout(() => setMessage(null), message.undo || message.isError ? LONG_MS : SHORT_MS)
    return () => clearTimeout(timer)
  }, [message])

  return (
    <ShowContext value={show}>
      <ShownContext value={shown}>{children}</ShownContext>
    </ShowContext>
  )
}

export function useToast(): ShowToast {
  return useContext(ShowContext)
}

/** Each screen has its own outlet, so that a toast clears the footer and shows above a native modal. */
export function ToastOutlet({ bottom }: { bottom: number }): ReactElement | null {
  const shown = useContext(ShownContext)
  return shown ? <Toast shown={shown} bottom={bottom} /> : null
}

/** Goes at the end of scrolled content, so that the last button can be scrolled clear of a toast. */
export function ToastRoom(): ReactElement | null {
  return useContext(ShownContext) && <View style={styles.room} />
}

function Toast({ shown, bottom }: { shown: Shown; bottom: number }) {
  if (!useIsFocused()) return null
  const { text, undo, isError } = shown.message
  const undoOnce = () => {
    shown.dismiss()
    undo?.()
  }
  return (
    <View style={[styles.outlet, { bottom }]}>
      <Row role={isError ? 'alert' : 'status'} gap={0} style={styles.toast}>
        {isError && <Icon name="alert-circle" color={colors.redOnDark} />}
        <Grow style={styles.text}>
          <Body tone="light">{text}</Body>
        </Grow>
        {undo && (
          <View>
            <Button kind="quietOnDark" compact title="Undo" onPress={undoOnce} />
          </View>
        )}
        <IconButton icon="close" label="Hide message" color={colors.mutedOnDark} onPress={shown.dismiss} />
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  room: { height: 72 },
  outlet: { position: 'absolute', left: 0, right: 0, padding: space.md, pointerEvents: 'box-none' },
  toast: {
    ...column,
    ...shadow,
    backgroundColor: colors.darkCard,
    borderRadius: radius.card,
    paddingLeft: space.md,
  },
  text: { paddingVertical: space.md, paddingLeft: space.xs },
})
