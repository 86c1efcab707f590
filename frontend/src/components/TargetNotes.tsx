import type { SessionTemplate } from '@coach/engine/records'
import { clampNoteOf, goesByEffort } from '@coach/engine/workout'
import type { ReactElement } from 'react'
import { useAthlete } from '../store/hooks'
import { Notice } from './Notice'
import { Caption } from './Text'

/** Why a session's targets may not be what the athlete expects. */
export function TargetNotes({ template }: { template: SessionTemplate }): ReactElement {
  const state = useAthlete()
  const clampNote = clampNoteOf(state, template)
  return (
    <>
      {clampNote && <Notice title="Goal pace is held back">{clampNote}</Notice>}
      {goesByEffort(state.profile, template.sport) && (
        <Caption>
          These steps go by effort. A threshold entered in Settings, or a test from the library, gives you
          ranges.
        </Caption>
      )}
    </>
  )
}
