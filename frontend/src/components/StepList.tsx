import { isRepeat } from '@coach/engine/library'
import type { Sport, Step } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useAthlete } from '../store/hooks'
import { colors, radius, space } from '../theme'
import { Icon } from './Icon'
import { Row, Stack } from './Layout'
import { StepRow } from './StepRow'
import { Body } from './Text'

interface Props {
  /** Personal steps, with their targets. */
  steps: Step[]
  sport: Sport
}

export function StepList({ steps, sport }: Props): ReactElement {
  const { profile } = useAthlete()
  return (
    <Stack>
      {steps.map((step, index) =>
        isRepeat(step) ? (
          <Stack key={index} gap={space.sm} style={styles.group}>
            <Row gap={space.xs}>
              <Icon name="repeat" size={18} color={colors.green} />
              <Body bold tone="green">
                {`${step.repeat} ${sport === 'strength' ? 'sets' : 'times'}`}
              </Body>
            </Row>
            <StepList steps={step.steps} sport={sport} />
          </Stack>
        ) : (
          <StepRow key={`${index} ${step.label}`} step={step} sport={sport} display={profile} />
        ),
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  group: {
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  },
})
