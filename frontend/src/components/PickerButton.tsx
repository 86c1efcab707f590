import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { colors, space } from '../theme'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { inputBox } from './Labelled'
import { Grow } from './Layout'
import { Tappable } from './Tappable'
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
export function PickerButton({ label, text, placeholder, icon, isInvalid, onPress }: Props): ReactElement {
  return (
    <Tappable
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={onPress}
      style={[styles.box, isInvalid && styles.invalid]}
    >
      <Grow>
        <Body tone={text ? 'plain' : 'muted'}>{text ?? placeholder}</Body>
      </Grow>
      <Icon name={icon} color={colors.green} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  box: { ...inputBox, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  invalid: { borderColor: colors.red },
})
