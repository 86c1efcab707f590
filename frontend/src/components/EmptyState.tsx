import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius, space } from '../theme'
import { Button } from './Button'
import type { ButtonAction } from './Button'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { Body, Title } from './Text'

interface Props {
  icon: IconName
  title: string
  message: string
  action?: ButtonAction
}

export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <View style={styles.badge}>
        <Icon name={icon} size={36} color={colors.green} />
      </View>
      <Title style={styles.centred}>{title}</Title>
      <Body tone="muted" style={styles.centred}>
        {message}
      </Body>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.sm, padding: space.xl },
  badge: {
    padding: space.lg,
    marginBottom: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.greenTint,
  },
  centred: { textAlign: 'center' },
  action: { marginTop: space.sm, maxWidth: '100%' },
})
