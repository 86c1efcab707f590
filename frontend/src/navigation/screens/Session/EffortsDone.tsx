import { effortsDone, formatDone, verdictWord } from '@coach/engine/athlete'
import type { PlannedSession } from '@coach/engine/records'
import { capitalised } from '@coach/engine/units'
import { formatShortAmount, formatTarget } from '@coach/engine/workout'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Body, Caption, Card, Grow, Row, Tag } from '../../../components'
import { useAthlete } from '../../../store/hooks'
import { space } from '../../../theme'

/** Each effort against its range, where an import's laps fit the steps. */
export function EffortsDone({ session }: { session: PlannedSession }): ReactElement | null {
  const state = useAthlete()
  const { profile } = state
  const { sport } = session
  const efforts = effortsDone(state, session)
  if (!efforts) return null
  return (
    <Card title="Planned against done">
      {efforts.map(({ step, done }, at) => (
        <Row key={at} accessible testID="effort-done" gap={space.md}>
          <Body tone="muted" style={styles.number}>
            {at + 1}
          </Body>
          <Grow>
            <Row wrap spread style={styles.head}>
              <Body bold={Boolean(done)} tone={done ? 'plain' : 'muted'} style={styles.figures}>
                {done ? formatDone({ step, done }, sport, profile) : 'No lap for this one'}
              </Body>
              {done?.verdict && (
                <Tag
                  kind={done.verdict === 'within' ? 'success' : 'warning'}
                  label={capitalised(verdictWord(done.verdict, sport))}
                />
              )}
            </Row>
            <Caption>
              {[formatShortAmount(step, sport, profile), step.target && formatTarget(step.target, profile)]
                .filter(Boolean)
                .join(' · ')}
            </Caption>
          </Grow>
        </Row>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  number: { minWidth: 20, textAlign: 'right', fontVariant: ['tabular-nums'] },
  head: { rowGap: 0 },
  figures: { fontVariant: ['tabular-nums'] },
})
