import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, column, space } from '../theme'
import { IconButton } from './IconButton'
import { Grow, Row } from './Layout'
import { RevealContext } from './reveal'
import { Title } from './Text'

// On the web a modal takes its dialog role, and the focus, only when its animation has ended.
const ENTRANCE = Platform.OS === 'web' ? 'none' : 'fade'

interface Props {
  visible: boolean
  title: string
  onClose: () => void
  children: ReactNode
  footer?: ReactNode
}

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
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row style={styles.head}>
            <Grow>
              <Title>{title}</Title>
            </Grow>
            <IconButton icon="close" label="Close" color={colors.muted} onPress={onClose} />
          </Row>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            <RevealContext value={null}>{children}</RevealContext>
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  outside: { ...StyleSheet.absoluteFill, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.card,
  },
  head: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.md },
  body: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.sm },
})
