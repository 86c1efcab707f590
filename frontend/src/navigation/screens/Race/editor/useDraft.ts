import { isSame } from '@coach/engine/records'
import type { OnboardedState } from '@coach/engine/records'
import { useEffect, useEffectEvent, useState } from 'react'
import { readDraft, savedDraft } from './draft'
import type { Choice, Draft, ReadDraft } from './draft'

/** "3:" is on its way to "3:45", so a fault shows only once the typing has paused this long. */
const PAUSE_MS = 900

interface DraftState extends ReadDraft {
  draft: Draft
  edit: (change: Partial<Draft>) => void
  isChanged: boolean
  showsFaults: boolean
  showFaults: () => void
  /** The choice to preview: while a time is half typed, the last one that read. */
  shown: Choice | null
}

export function useDraft(state: OnboardedState): DraftState {
  // Only what was touched is held, so the rest follows a change that arrives from another device.
  const [edits, setEdits] = useState<Partial<Draft>>({})
  const [pausedOn, setPausedOn] = useState<Draft | null>(null)
  const draft = { ...savedDraft(state), ...edits }
  const read = readDraft(state, draft)
  const isBlank = draft.time.trim() === ''

  const [lastChoice, setLastChoice] = useState(read.choice)
  const edit = (change: Partial<Draft>) => {
    setEdits((old) => ({ ...old, ...change }))
    setLastChoice((old) => read.choice ?? old)
  }

  const pause = useEffectEvent(() => setPausedOn(draft))
  const isAtFault = !read.choice && !isBlank
  useEffect(() => {
    if (!isAtFault) return
    const timer = setTimeout(pause, PAUSE_MS)
    return () => clearTimeout(timer)
  }, [edits, isAtFault])

  const showsFaults = isSame(pausedOn, draft)
  const { targetTimeSec, pinnedLegs } = state.goal
  return {
    ...read,
    draft,
    edit,
    isChanged: read.choice ? !isSame(read.choice, { targetTimeSec, pinnedLegs }) : !isBlank,
    showsFaults,
    showFaults: () => setPausedOn(draft),
    shown: read.choice ?? (showsFaults || isBlank ? null : lastChoice),
  }
}
