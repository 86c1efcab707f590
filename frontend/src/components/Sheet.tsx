import { useRef } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, column, space } from '../theme'
import { IconButton } from './IconButton'
import { Grow, Row } from './Layout'
import { ScrollIntoViewContext, useScrollFrame } from './scrollIntoView'
import { TapCover } from './TapGuard'
import { Tappable } from './Tappable'
import { Title } from './Text'
import { keepSetsTogether } from './keepSetsTogether'

// On the web a modal takes its dialog role, and the focus, only when its animation has ended.
const ENTRANCE = Platform.OS === 'web' ? 'none' : 'fade'

interface Props {
  visible: boolean
  title: string
  onClose: () => void
  children: ReactNode
  footer?: ReactNode
}

function SheetBody({ children }: { children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null)
  const { frameRef, onScroll, scrollIntoView } = useScrollFrame(scrollRef)
  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        onScroll={onScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </ScrollView>
    </View>
  )
}

/** iOS presents one modal at a time: change a sheet's content, and never swap it for another sheet. */
export function Sheet({ visible, title, onClose, children, footer }: Props): ReactElement | null {
  const insets = useSafeAreaInsets()
  if (!visible) return null
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ENTRANCE}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { paddingTop: insets.top + space.xl }]}
      >
        <Tappable accessible={false} feedback="none" onPress={onClose} style={styles.outside} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row style={styles.head}>
            <Grow>
              <Title>{keepSetsTogether(title)}</Title>
            </Grow>
            <IconButton icon="close" label="Close" color={colors.muted} onPress={onClose} />
          </Row>
          <SheetBody>{children}</SheetBody>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      <TapCover />
    </Modal>
  )
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  outside: { ...StyleSheet.absoluteFill, cursor: 'auto' },
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.card,
  },
  head: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.md },
  frame: { flexShrink: 1 },
  body: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
})
