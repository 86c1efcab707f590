import { CheckBox } from '@rneui/themed'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { colors, space, TOUCH_SIZE } from '../theme'
import { pressOnSpace } from './access'
import { Icon } from './Icon'
import { Body } from './Text'

interface Props {
  label: string
  value: boolean
  onChange: (value: boolean) => void
  dark?: boolean
}

export function Checkbox({ label, value, onChange, dark }: Props): ReactElement {
  const toggle = () => onChange(!value)
  return (
    <CheckBox
      title={
        <Body tone={dark ? 'light' : 'plain'} style={styles.label}>
          {label}
        </Body>
      }
      checked={value}
      aria-checked={value}
      onPress={toggle}
      {...pressOnSpace('checkbox', toggle)}
      checkedIcon={<Icon name="checkbox-marked" size={26} color={dark ? colors.brightGreen : colors.green} />}
      uncheckedIcon={<Icon name="checkbox-blank-outline" size={26} color={colors.border} />}
      containerStyle={styles.box}
      wrapperStyle={styles.row}
    />
  )
}

const styles = StyleSheet.create({
  box: { margin: 0, marginLeft: 0, marginRight: 0, padding: 0, backgroundColor: 'transparent' },
  row: { minHeight: TOUCH_SIZE, gap: space.sm },
  label: { flex: 1 },
})
