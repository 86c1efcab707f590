import { templateOf } from '@coach/engine/library'
import type { PlannedSession } from '@coach/engine/records'
import { lacksTestResult } from '@coach/engine/workout'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Button, Confirm, Grow, Row, useChange } from '../../../components'
import { useAthlete } from '../../../store/hooks'
import { MarkDone } from './MarkDone'

/** The footer: Mark done and Skip, or the way back from either. */
export function Finish({ session }: { session: PlannedSession }): ReactElement {
  const change = useChange()
  const state = useAthlete()
  const [asking, setAsking] = useState<'done' | 'undo' | null>(null)
  const close = () => setAsking(null)
  const payload = { sessionId: session.id }
  const reopen = () => {
    close()
    change('sessionReopened', payload, session.status === 'done' ? 'Marked as not done' : 'Back in your plan')
  }

  if (session.status === 'skipped')
    return <Button kind="outline" icon="undo" title="Undo skip" onPress={reopen} />
  if (session.status === 'done') {
    const lacksResult = lacksTestResult(state, session)
    return (
      <>
        {templateOf(session)?.role === 'test' && (
          <>
            <Button
              kind={lacksResult ? 'primary' : 'outline'}
              icon="check"
              title={lacksResult ? 'Enter the result' : 'Correct the result'}
              onPress={() => setAsking('done')}
            />
            <MarkDone session={session} visible={asking === 'done'} onClose={close} />
          </>
        )}
        <Button kind="outline" icon="undo" title="Mark as not done" onPress={() => setAsking('undo')} />
        <Confirm
          destructive
          visible={asking === 'undo'}
          title="Mark as not done?"
          message="What you entered for this session is removed. An imported activity stays, as unplanned training."
          confirmTitle="Yes, it’s not done"
          onConfirm={reopen}
          onCancel={close}
        />
      </>
    )
  }
  const isPlanned = session.status === 'planned'
  return (
    <Row>
      {isPlanned && (
        <Button
          kind="outline"
          title="Skip"
          onPress={() => change('sessionSkipped', payload, 'Session skipped')}
        />
      )}
      <Grow>
        <Button
          kind={isPlanned ? 'primary' : 'outline'}
          icon="check"
          title="Mark done"
          onPress={() => setAsking('done')}
        />
      </Grow>
      <MarkDone key={session.templateId} session={session} visible={asking === 'done'} onClose={close} />
    </Row>
  )
}
