import { Card as ElementsCard } from '@rneui/themed'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'
import { colors, radius, shadow, space } from '../theme'
import { Row } from './Layout'
import { Heading } from './Text'

interface Props {
  children?: ReactNode
  title?: string
  /** Sits at the right of the title. */
  action?: ReactNode
  /** For rows that run from edge to edge. */
  flush?: boolean
  style?: StyleProp<ViewStyle>
}

export function Card({ children, title, action, flush, style }: Props): ReactElement {
  return (
    <ElementsCard containerStyle={[styles.card, style]} wrapperStyle={flush ? styles.flush : styles.padded}>
      {title ? (
        <Row wrap style={flush && styles.flushTitle}>
          <Heading style={styles.title}>{title}</Heading>
          {action}
        </Row>
      ) : null}
      {children}
    </ElementsCard>
  )
}

const styles = StyleSheet.create({
  card: {
    ...shadow,
    margin: 0,
    marginBottom: 0,
    padding: 0,
    borderWidth: 0,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    elevation: 0,
    shadowColor: undefined,
    shadowOffset: undefined,
    shadowOpacity: undefined,
    shadowRadius: undefined,
  },
  padded: { padding: space.lg, gap: space.md },
  flush: { borderRadius: radius.card, overflow: 'hidden' },
  title: { flexGrow: 1, flexShrink: 1 },
  flushTitle: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
})
