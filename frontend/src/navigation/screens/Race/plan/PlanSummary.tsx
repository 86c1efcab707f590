import {
  assessTarget,
  forecastOf,
  paceOf,
  raceLegs,
  raceSeconds,
  suggestTargets,
  verdictLimits,
} from '@coach/engine/race'
import { DISTANCE_NAMES } from '@coach/engine/records'
import type { OnboardedState } from '@coach/engine/records'
import { formatPace, formatTime } from '@coach/engine/units'
import type { ReactElement } from 'react'
import { Body, Caption, Figure, Notice, Card, Row, Stack } from '../../../../components'
import { VerdictTag } from '../../../../components/VerdictTag'
import { useToday } from '../../../../store/hooks'
import { useSaveTarget } from '../useSaveTarget'

export function PlanSummary({ state }: { state: OnboardedState }): ReactElement {
  const today = useToday()
  const saveTarget = useSaveTarget()
  const { targetTimeSec, courseName, distance } = state.goal
  const { verdict, reason } = assessTarget(state, raceSeconds(state), today)
  const { realistic, likely } = suggestTargets(state)
  const forecast = forecastOf(state)
  const { legs, powerNote } = raceLegs(state)
  const run = legs.length === 1 ? legs[0] : undefined
  const hasTarget = targetTimeSec !== null
  const aimFor = (sec: number) => ({
    title: `Aim for ${formatTime(sec)} instead`,
    onPress: () => saveTarget({ targetTimeSec: sec }),
  })
  const title = `${courseName ?? DISTANCE_NAMES[distance]}, planned for your ${hasTarget ? 'target' : 'forecast'}`
  return (
    <Card>
      <Stack gap={2}>
        <Caption bold>{title}</Caption>
        <Row wrap>
          <Figure>{formatTime(raceSeconds(state))}</Figure>
          {run && <Body tone="muted">{formatPace(paceOf(run), state.profile.units)}</Body>}
          {hasTarget && <VerdictTag verdict={verdict} />}
        </Row>
      </Stack>
      {hasTarget && verdict === 'unrealistic' && (
        <Notice kind="warning" action={realistic > targetTimeSec ? aimFor(realistic) : undefined}>
          {reason}
        </Notice>
      )}
      {!hasTarget && raceSeconds(state) < verdictLimits(forecast).realistic && (
        <Notice kind="warning" action={aimFor(likely)}>
          {`These splits are for your forecast, and your likely time on race day is ${formatTime(forecast.likelySec)}.`}
        </Notice>
      )}
      {powerNote ? <Notice>{powerNote}</Notice> : null}
    </Card>
  )
}
