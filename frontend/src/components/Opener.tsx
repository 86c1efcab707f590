import type { ReactElement } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { colors, pressedLook, space } from '../theme'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { inputBox } from './Labelled'
import { Grow } from './Layout'
import { Body } from './Text'

interface Props {
  label: string
  text: string | undefined
  placeholder: string
  icon: IconName
  isInvalid: boolean
  onPress: () => void
}

/** Looks like a field, and opens the sheet in which its value is chosen. */
export function Opener({ label, text, placeholder, icon, isInvalid, onPress }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={onPress}
      style={({ pressed }) => [styles.box, isInvalid && styles.invalid, pressed && pressedLook]}
    >
      <Grow>
        <Body tone={text ? 'plain' : 'muted'}>{text ?? placeholder}</Body>
      </Grow>
      <Icon name={icon} color={colors.green} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  box: { ...inputBox, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  invalid: { borderColor: colors.red },
})
