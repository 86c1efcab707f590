import { assessTarget, raceLegs, raceSeconds, suggestTargets } from '@coach/engine/race'
import { DISTANCE_NAMES } from '@coach/engine/records'
import type { OnboardedState } from '@coach/engine/records'
import { formatTime } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { Caption, Figure, Notice, Panel, Row, Stack } from '../../../../components'
import { VerdictTag } from '../../../../components/VerdictTag'
import { useToday } from '../../../../store/hooks'
import { useSaveTarget } from '../useSaveTarget'

export function PlanSummary({ state }: { state: OnboardedState }): ReactElement {
  const today = useToday()
  const saveTarget = useSaveTarget()
  const { targetTimeSec, courseName, distance } = state.goal
  const assessment = targetTimeSec === null ? null : assessTarget(state, targetTimeSec, today)
  const { realistic } = suggestTargets(state, today)
  const { powerNote } = raceLegs(state)
  return (
    <Panel>
      <Stack gap={2}>
        <Caption
          bold
        >{`${courseName ?? DISTANCE_NAMES[distance]}, planned for your ${assessment ? 'target' : 'forecast'}`}</Caption>
        <Row wrap>
          <Figure>{formatTime(raceSeconds(state))}</Figure>
          {assessment && <VerdictTag verdict={assessment.verdict} />}
        </Row>
      </Stack>
      {assessment?.verdict === 'unrealistic' && (
        <Notice
          kind="warning"
          action={{
            title: `Aim for ${formatTime(realistic)} instead`,
            onPress: () => saveTarget({ targetTimeSec: realistic }),
          }}
        >
          {assessment.reason}
        </Notice>
      )}
      {powerNote ? <Notice>{powerNote}</Notice> : null}
    </Panel>
  )
}
