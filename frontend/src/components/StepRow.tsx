import { EXERCISES } from '@coach/engine/library'
import type { SingleStep, Sport } from '@coach/engine/records'
import { formatStepAmount, formatStepHeartRate, formatStepTarget } from '@coach/engine/workout'
import type { Display } from '@coach/engine/workout'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { isEndurance } from '@coach/engine/records'
import { colors, space, TOUCH_SIZE, ZONE_COLORS } from '../theme'
import { Icon } from './Icon'
import { Grow, Row } from './Layout'
import { Tappable } from './Tappable'
import { Body, Caption } from './Text'
import { useIsNarrow } from './useIsNarrow'

interface Props {
  step: SingleStep
  sport: Sport
  display: Display
}

export function StepRow({ step, sport, display }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false)
  const exercise = step.exercise ? EXERCISES[step.exercise] : undefined
  const isNarrow = useIsNarrow()
  const target = [formatStepTarget(step, sport, display), formatStepHeartRate(step)]
    .filter(Boolean)
    .join(isNarrow ? '\n' : ' · ')
  const zone = isEndurance(sport) && !step.goalPace ? `Z${step.zone} · ` : ''
  const amount = formatStepAmount(step, sport, display)
  const isBreak = step.kind === 'rest' || step.kind === 'recovery'

  const content = (
    <>
      <View
        style={[styles.bar, { backgroundColor: step.kind === 'rest' ? colors.line : ZONE_COLORS[step.zone] }]}
      />
      <Grow gap={2}>
        <Row style={styles.head}>
          <Grow>
            <Body bold={step.kind === 'work'} tone={isBreak ? 'muted' : 'plain'}>
              {step.label}
            </Body>
          </Grow>
          <Body bold={step.kind === 'work'} tone={isBreak ? 'muted' : 'plain'} style={styles.amount}>
            {isNarrow ? amount.replace(' (', '\n(') : amount}
          </Body>
        </Row>
        {target !== '' && <Caption>{`${zone}${target}`}</Caption>}
        {exercise && (
          <Row gap={2}>
            <Caption bold tone="green">
              How to
            </Caption>
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color={colors.green} />
          </Row>
        )}
        {exercise && isOpen && <Body>{exercise.howTo}</Body>}
      </Grow>
    </>
  )

  if (!exercise) {
    return (
      <View accessible testID="step" style={styles.row}>
        {content}
      </View>
    )
  }
  return (
    <Tappable
      testID="step"
      aria-expanded={isOpen}
      onPress={() => setOpen(!isOpen)}
      style={[styles.row, styles.tappable]}
    >
      {content}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  tappable: { minHeight: TOUCH_SIZE },
  bar: { width: 4, borderRadius: 2 },
  head: { alignItems: 'flex-start' },
  amount: { maxWidth: '60%', textAlign: 'right', fontVariant: ['tabular-nums'] },
})
