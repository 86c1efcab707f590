import { Picker } from '@react-native-picker/picker'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { colors, space, type } from '../theme'
import { Button } from './Button'
import type { Option } from './Choices'
import { inputBox, Labelled } from './Labelled'
import type { LabelProps } from './Labelled'
import { PickerButton } from './PickerButton'
import { Sheet } from './Sheet'

interface Props<Value> extends LabelProps {
  options: readonly Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function Select<Value>({ options, value, onChange, ...labelled }: Props<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false)
  const { label, error } = labelled
  const isWheel = Platform.OS === 'ios'
  // The picker answers in strings on the web, so the choice is read by its position.
  const pick = (_text: string, index: number) => options[index] && onChange(options[index].value)
  const picker = (
    <Picker
      accessibilityLabel={label}
      selectedValue={String(value)}
      onValueChange={pick}
      style={!isWheel && styles.picker}
    >
      {options.map((option) => (
        <Picker.Item
          key={String(option.value)}
          label={option.label}
          value={String(option.value)}
          color={colors.text}
        />
      ))}
    </Picker>
  )
  if (!isWheel) {
    return (
      <Labelled {...labelled}>
        <View style={[styles.box, !!error && styles.invalid]}>{picker}</View>
      </Labelled>
    )
  }
  const close = () => setOpen(false)
  const text = options.find((option) => option.value === value)?.label
  return (
    <Labelled {...labelled}>
      <PickerButton
        label={label}
        text={text}
        placeholder="Choose"
        icon="chevron-down"
        isInvalid={!!error}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={label} onClose={close} footer={<Button title="Done" onPress={close} />}>
        {picker}
      </Sheet>
    </Labelled>
  )
}

const styles = StyleSheet.create({
  box: { ...inputBox, paddingHorizontal: space.sm, justifyContent: 'center' },
  invalid: { borderColor: colors.red },
  picker: {
    minHeight: 46,
    borderWidth: 0,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: 'System',
    fontSize: type.body.fontSize,
  },
})
