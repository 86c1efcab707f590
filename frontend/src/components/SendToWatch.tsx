import { formatDay } from '@coach/engine/calendar'
import type { OnboardedState } from '@coach/engine/records'
import { needsResending } from '@coach/engine/workout'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { saveFile } from '../platform/saveFile'
import { failureOf } from '../services/client'
import { useAthlete, usePremium, useToday } from '../store/hooks'
import { useCatchUp } from '../store/useCatchUp'
import { space } from '../theme'
import { Button } from './Button'
import { Stack } from './Layout'
import { Notice } from './Notice'
import { Caption } from './Text'
import { watchFileOf } from './watchFile'
import type { WatchFile, WatchSubject } from './watchFile'

export const HOW_IT_REACHES_THE_WATCH =
  'You get a FIT workout file. Copy it to the Garmin/NewFiles folder of a Garmin watch with a USB cable. Nothing is sent wirelessly.'

interface Outcome {
  kind: 'success' | 'error'
  text: string
}

async function deliver({ fetch, markSent, fileName, mimeType, advice }: WatchFile): Promise<Outcome> {
  const bytes = await fetch()
  try {
    await saveFile(fileName, bytes, mimeType)
  } catch {
    return {
      kind: 'error',
      text: 'The file could not be saved. Check the free space on this device and try again.',
    }
  }
  await markSent?.()
  return { kind: 'success', text: `${fileName} is ready. ${advice}` }
}

const NOT_CAUGHT_UP: Outcome = {
  kind: 'error',
  text: 'Your latest changes haven’t reached the server, so the file would be out of date. Try again once they have.',
}

/** What is on the watch and no longer in the plan, or null. */
function staleNote(
  { sessions, withdrawn = [] }: WatchFile,
  state: OnboardedState,
  isWeek: boolean,
): string | null {
  const changed = sessions?.filter((session) => needsResending(state, session)).length ?? 0
  const what = !isWeek ? 'This session has' : changed === 1 ? '1 session has' : `${changed} sessions have`
  const days = [...new Set(withdrawn)].sort().map(formatDay).join(', ')
  const notes = [
    changed > 0 && `${what} changed since you sent the file.`,
    withdrawn.length > 0 && `Your watch still has what is no longer planned for ${days}. Delete it there.`,
  ]
  return notes.filter(Boolean).join(' ') || null
}

function FileButton(subject: WatchSubject): ReactElement | null {
  const navigation = useNavigation()
  const state = useAthlete()
  const isPremium = usePremium()
  const catchUp = useCatchUp()
  const file = watchFileOf(subject, state, useToday())
  const [isBusy, setBusy] = useState(false)
  const [last, setLast] = useState<(Outcome & { fileName: string }) | null>(null)

  const { sessions, fileName } = file
  const stale = staleNote(file, state, 'weekFrom' in subject)
  const warning = stale && !isBusy ? <Notice kind="warning">{stale}</Notice> : null
  if (sessions?.length === 0) return warning
  const isSent = !stale && Boolean(sessions?.every((session) => session.pushedToWatch))
  const outcome = last?.fileName === fileName && (last.kind === 'error' || !stale) ? last : null

  const send = async () => {
    if (!isPremium) return navigation.navigate('Paywall', { feature: 'watch' })
    if (isBusy) return
    setBusy(true)
    setLast(null)
    // The server makes the file, so it must first have every change that is still queued.
    const ended = (await catchUp())
      ? await deliver(file).catch((error): Outcome => ({ kind: 'error', text: failureOf(error).message }))
      : NOT_CAUGHT_UP
    setLast({ ...ended, fileName })
    if (ended.kind === 'success') await catchUp()
    setBusy(false)
  }

  return (
    <Stack gap={space.sm}>
      {warning}
      <Button
        kind="outline"
        icon={file.icon}
        title={stale ? 'Send again' : file.title}
        busy={isBusy}
        onPress={send}
      />
      {outcome ? (
        <Notice kind={outcome.kind}>{outcome.text}</Notice>
      ) : (
        isSent && <Caption tone="green">Sent to your watch, and unchanged since.</Caption>
      )}
    </Stack>
  )
}

/** The button for a session, a week or the race plan, and for a ride its trainer file. A week with nothing left to do has none. */
export function SendToWatch(subject: WatchSubject): ReactElement {
  return (
    <>
      <FileButton {...subject} />
      {'session' in subject && subject.session.sport === 'bike' && <FileButton {...subject} forTrainer />}
    </>
  )
}
