import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { space } from '../theme'
import { useAnnouncement } from './announce'
import { IconButton } from './IconButton'
import { Labelled } from './Labelled'
import type { LabelProps } from './Labelled'
import { Row } from './Layout'
import { Body } from './Text'

interface Props extends LabelProps {
  value: number
  onChange: (value: number) => void
  min: number
  max: number
  format?: (value: number) => string
}

export function Stepper({ value, onChange, min, max, format = String, ...labelled }: Props): ReactElement {
  const { label, hideLabel } = labelled
  const change = (by: number) => onChange(Math.min(max, Math.max(min, value + by)))
  const announced = useAnnouncement(format(value), 'value')
  return (
    <Labelled {...labelled} hideLabel>
      <Row wrap role="group" aria-label={label} gap={space.xs}>
        {!hideLabel && (
          <Body bold style={styles.label}>
            {label}
          </Body>
        )}
        <Row gap={space.xs}>
          <IconButton
            repeats
            tinted
            icon="minus"
            label={`Decrease ${label}`}
            disabled={value <= min}
            onPress={() => change(-1)}
          />
          <Body bold {...announced} style={styles.value}>
            {format(value)}
          </Body>
          <IconButton
            repeats
            tinted
            icon="plus"
            label={`Increase ${label}`}
            disabled={value >= max}
            onPress={() => change(1)}
          />
        </Row>
      </Row>
    </Labelled>
  )
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1 },
  value: { minWidth: 88, textAlign: 'center', fontVariant: ['tabular-nums'] },
})
