import { Input } from '@rneui/themed'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Platform, StyleSheet } from 'react-native'
import type { TextInputProps } from 'react-native'
import { colors, space, type } from '../theme'
import { inputBox, Labelled } from './Labelled'
import type { LabelProps } from './Labelled'
import { Body } from './Text'

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const

const KEYPADS = {
  text: {},
  number: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  // Only iOS has a number pad with a colon.
  time: { ...VERBATIM, keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
} satisfies Record<string, TextInputProps>

interface Props extends LabelProps, TextInputProps {
  keypad?: keyof typeof KEYPADS
  unit?: string
  /** A button inside the field, at its right. */
  accessory?: ReactElement
}

export function Field(props: Props): ReactElement {
  const {
    label,
    hint,
    error,
    hideLabel,
    dark,
    keypad = 'text',
    unit,
    accessory,
    onFocus,
    onBlur,
    ...input
  } = props
  const [isFocused, setFocused] = useState(false)
  return (
    <Labelled {...{ label, hint, error, hideLabel, dark, isFocused }}>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={dark ? colors.mutedOnDark : colors.muted}
        {...KEYPADS[keypad]}
        {...input}
        onFocus={(event) => {
          setFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          onBlur?.(event)
        }}
        renderErrorMessage={false}
        rightIcon={accessory ?? (unit ? <Body tone="muted">{unit}</Body> : undefined)}
        rightIconContainerStyle={[styles.right, accessory && styles.accessory]}
        containerStyle={styles.container}
        inputContainerStyle={[
          styles.box,
          dark && styles.dark,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
        inputStyle={[styles.input, dark && styles.light]}
      />
    </Labelled>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 0 },
  box: inputBox,
  dark: { backgroundColor: colors.darkCard },
  focused: { borderColor: colors.brightGreen, boxShadow: `0 0 0 1px ${colors.brightGreen}` },
  invalid: { borderColor: colors.red, boxShadow: `0 0 0 1px ${colors.red}` },
  input: {
    fontSize: type.body.fontSize,
    minHeight: 46,
    minWidth: 0,
    paddingVertical: space.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  light: { color: colors.white },
  right: { marginVertical: 0, paddingRight: 0, paddingLeft: space.sm },
  accessory: { marginRight: -space.sm },
})
