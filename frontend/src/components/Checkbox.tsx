import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { colors, space, TOUCH_SIZE } from '../theme'
import { Icon } from './Icon'
import { Grow } from './Layout'
import { Tappable } from './Tappable'
import { Body } from './Text'

interface Props {
  label: string
  value: boolean
  onChange: (value: boolean) => void
  dark?: boolean
}

export function Checkbox({ label, value, onChange, dark }: Props): ReactElement {
  const tick = dark ? colors.brightGreen : colors.green
  return (
    <Tappable role="checkbox" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <Icon
        name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={value ? tick : colors.border}
      />
      <Grow>
        <Body tone={dark ? 'light' : 'plain'}>{label}</Body>
      </Grow>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.sm },
})
