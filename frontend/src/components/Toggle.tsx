import type { ReactElement } from 'react'
import { StyleSheet, Switch } from 'react-native'
import { colors, space, TOUCH_SIZE } from '../theme'
import { Row } from './Layout'
import { Tappable } from './Tappable'
import { Body, Caption } from './Text'

interface Props {
  label: string
  hint?: string
  value: boolean
  onChange: (value: boolean) => void
}

// react-native-web takes the thumb's colour when on from a prop of its own.
const WHITE_THUMB = { thumbColor: colors.white, activeThumbColor: colors.white }

export function Toggle({ label, hint, value, onChange }: Props): ReactElement {
  return (
    <Row gap={space.md}>
      <Tappable accessible={false} onPress={() => onChange(!value)} style={styles.words}>
        <Body bold>{label}</Body>
        {hint ? <Caption>{hint}</Caption> : null}
      </Tappable>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.border, true: colors.green }}
        {...WHITE_THUMB}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  words: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center', gap: 2 },
})
