import { againstTarget, finishOf } from '@coach/engine/athlete'
import { RUN_METRES } from '@coach/engine/race'
import { activitiesOf, isTriathlon, isTuneUp } from '@coach/engine/records'
import type { OnboardedState } from '@coach/engine/records'
import { capitalised, formatTime } from '@coach/engine/units'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Body, Button, Caption, Card, Figure, Stack } from '../../../../components'
import { MarkDone } from '../../Session/MarkDone'
import { ResultSheet } from '../results/ResultSheet'

/** The race's one finish, or the way to give it. */
export function AfterRaceCard({ state }: { state: OnboardedState }): ReactElement | null {
  const [isEditing, setEditing] = useState(false)
  const { distance, raceDate, targetTimeSec } = state.goal
  const race = state.sessions.find(
    (session) => session.isRace && !isTuneUp(session) && session.date === raceDate,
  )
  if (!race) return null
  const finishSec = finishOf(state, race)
  const result = state.efforts.find(
    ({ id, source }) => source === 'entered' && activitiesOf(state, race).some((each) => each.id === id),
  )
  const likelySec = state.forecastHistory.at(-1)?.likelySec
  const close = () => setEditing(false)
  return (
    <Card title={finishSec ? 'Your finish' : 'How did it go?'}>
      {finishSec ? (
        <Stack gap={2}>
          <Figure>{formatTime(finishSec)}</Figure>
          {targetTimeSec !== null && (
            <Body>{`${capitalised(againstTarget(finishSec, targetTimeSec))}.`}</Body>
          )}
          {likelySec !== undefined && <Caption>{`Your likely time was ${formatTime(likelySec)}.`}</Caption>}
        </Stack>
      ) : (
        <Body>
          {isTriathlon(distance)
            ? 'Add your time, to the second.'
            : 'Add your time, and your next forecast starts from it.'}
          {targetTimeSec !== null && ` Your target was ${formatTime(targetTimeSec)}.`}
        </Body>
      )}
      <Button
        kind="outline"
        icon="timer-outline"
        title={finishSec ? 'Correct your time' : 'Add your result'}
        onPress={() => setEditing(true)}
      />
      {isEditing &&
        (isTriathlon(distance) ? (
          <MarkDone session={race} visible onClose={close} />
        ) : (
          <ResultSheet
            start={result ?? { distanceM: RUN_METRES[distance], date: race.date }}
            onClose={close}
          />
        ))}
    </Card>
  )
}
