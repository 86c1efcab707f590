import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext, useRef, useState } from 'react'
import type { ReactElement, ReactNode, RefObject } from 'react'
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, column, space } from '../theme'
import { ScrollIntoViewContext, useScrollFrame } from './scrollIntoView'
import { ToastOutlet, ToastRoom } from './Toast'
import { useKeyboardOffset } from './useKeyboardOffset'

interface Props {
  children: ReactNode
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode
  /** Off for a screen that brings its own list. */
  scroll?: boolean
  padded?: boolean
  /** For a screen without a header. */
  dark?: boolean
  onRefresh?: () => Promise<unknown>
  scrollRef?: RefObject<ScrollView | null>
}

export function Screen(props: Props): ReactElement {
  const { children, footer, scroll = true, padded = true, dark, onRefresh } = props
  const ownRef = useRef<ScrollView>(null)
  const scrollRef = props.scrollRef ?? ownRef
  const { frameRef, onScroll, scrollIntoView } = useScrollFrame(scrollRef)
  const insets = useSafeAreaInsets()
  const [keyboardOffset, measure] = useKeyboardOffset()
  const homeBar = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0
  const underContent = footer ? 0 : homeBar
  const [isRefreshing, setRefreshing] = useState(false)
  const refresh = () => {
    const stop = () => setRefreshing(false)
    setRefreshing(true)
    onRefresh?.().then(stop, stop)
  }

  const content = [styles.content, padded && styles.padded]
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset - (footer ? homeBar : 0)}
      onLayout={measure}
      style={[styles.fill, dark && [styles.dark, { paddingTop: insets.top }]]}
    >
      <View ref={frameRef} role="main" collapsable={false} style={styles.fill}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            onScroll={onScroll}
            scrollEventThrottle={16}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrolled, { paddingBottom: underContent + space.sm }]}
            refreshControl={onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
          >
            <ScrollIntoViewContext value={scrollIntoView}>
              <View style={[content, styles.scrolled]}>{children}</View>
            </ScrollIntoViewContext>
            <ToastRoom />
          </ScrollView>
        ) : (
          <View style={[content, styles.fill, { marginBottom: underContent }]}>{children}</View>
        )}
        <ToastOutlet bottom={underContent} />
      </View>
      {footer ? (
        <View style={[styles.footer, dark && styles.darkFooter, { paddingBottom: homeBar }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dark: { backgroundColor: colors.dark },
  scrolled: { flexGrow: 1 },
  content: column,
  padded: { padding: space.lg, gap: space.lg },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
  darkFooter: { backgroundColor: colors.dark, borderTopWidth: 0 },
  footerContent: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
})
