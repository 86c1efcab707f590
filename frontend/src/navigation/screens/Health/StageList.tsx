import { STAGE_PERCENTS } from '@coach/engine/athlete'
import { formatDay } from '@coach/engine/calendar'
import type { Day } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Body, Caption, Grow, Icon, Row, Stack } from '../../../components'
import { colors, space } from '../../../theme'

interface Props {
  /** Of a day in each stage. */
  minutes: number[]
  /** The present stage; 0 before the return has begun. */
  step: number
  starts?: Day[]
}

export function StageList({ minutes, step, starts = [] }: Props): ReactElement {
  return (
    <Stack role="list">
      {STAGE_PERCENTS.map((percent, index) => {
        const stage = index + 1
        const start = starts[index]
        const when = start && `${stage > step ? 'Expected by' : 'From'} ${formatDay(start)}`
        const icon =
          stage < step
            ? 'check-circle'
            : (`numeric-${stage as 1 | 2 | 3 | 4}-circle${stage === step ? '' : '-outline'}` as const)
        return (
          <Row key={percent} role="listitem" gap={space.md}>
            <Icon name={icon} size={28} color={stage <= step ? colors.green : colors.border} />
            <Grow>
              <Row wrap spread style={styles.head}>
                <Body bold={stage === step}>
                  Stage {stage}
                  {stage === step && ' (now)'}
                </Body>
                <Body bold={stage === step}>{minutes[index]} min a day</Body>
              </Row>
              <Caption>{when ?? `Up to ${percent}% of a normal day`}</Caption>
            </Grow>
          </Row>
        )
      })}
    </Stack>
  )
}

const styles = StyleSheet.create({
  head: { rowGap: 0 },
})
