import { isRepeat } from '@coach/engine/library'
import type { Sport, Step } from '@coach/engine/records'
import { formatPoolTotal, sectionsOf } from '@coach/engine/workout'
import type { Display } from '@coach/engine/workout'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useAthlete } from '../store/hooks'
import { colors, radius, space } from '../theme'
import { Icon } from './Icon'
import { Grow, Row, Stack } from './Layout'
import { StepRow } from './StepRow'
import { Body, Caption } from './Text'

interface Props {
  /** Personal steps, with their targets. */
  steps: Step[]
  sport: Sport
}

function Rows({ steps, sport, display }: Props & { display: Display }): ReactElement {
  return (
    <Stack>
      {steps.map((step, index) =>
        isRepeat(step) ? (
          <Stack key={index} gap={space.sm} style={styles.group}>
            <Row gap={space.xs}>
              <Icon name="repeat" size={18} color={colors.green} />
              <Grow>
                <Body bold tone="green">
                  {`${step.repeat} ${sport === 'strength' ? 'sets' : 'times'}`}
                </Body>
              </Grow>
              <Caption>{formatPoolTotal([step], sport, display.pool)}</Caption>
            </Row>
            <Rows steps={step.steps} sport={sport} display={display} />
          </Stack>
        ) : (
          <StepRow key={`${index} ${step.label}`} step={step} sport={sport} display={display} />
        ),
      )}
    </Stack>
  )
}

export function StepList({ steps, sport }: Props): ReactElement {
  const { units, pool } = useAthlete().profile
  const display = { units, pool }
  const sections = sectionsOf(steps)
  const total = formatPoolTotal(steps, sport, display.pool)
  return (
    <Stack gap={space.lg}>
      {sections.map((section) => (
        <Stack key={section.name} gap={space.sm}>
          {sections.length > 1 && (
            <Caption bold role="heading" aria-level={3} style={styles.section}>
              {section.name}
            </Caption>
          )}
          <Rows steps={section.steps} sport={sport} display={display} />
        </Stack>
      ))}
      {total && <Caption bold>{`In all: ${total}`}</Caption>}
    </Stack>
  )
}

const styles = StyleSheet.create({
  section: { textTransform: 'uppercase', letterSpacing: 0.6 },
  group: {
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  },
})
