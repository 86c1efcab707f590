import { needsResending } from '@coach/engine/workout'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { saveFile } from '../platform/saveFile'
import { failureOf } from '../services/client'
import { useAthlete, usePremium, useRefresh, useToday } from '../store/hooks'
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

async function deliver({ fetch, markSent, fileName, mimeType }: WatchFile): Promise<Outcome> {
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
  const copy = fileName.endsWith('.zip') ? 'Unzip it and copy the files' : 'Copy it'
  return { kind: 'success', text: `${fileName} is ready. ${copy} to Garmin/NewFiles on your watch over USB.` }
}

/** The button for a session, a week or the race plan. A week with nothing left to do shows none. */
export function SendToWatch(subject: WatchSubject): ReactElement | null {
  const navigation = useNavigation()
  const state = useAthlete()
  const isPremium = usePremium()
  const refresh = useRefresh()
  const file = watchFileOf(subject, state, useToday())
  const [isBusy, setBusy] = useState(false)
  const [last, setLast] = useState<(Outcome & { fileName: string }) | null>(null)

  const { sessions, fileName } = file
  if (sessions?.length === 0) return null
  const changed = sessions?.filter((session) => needsResending(state, session)).length ?? 0
  const isSent = changed === 0 && Boolean(sessions?.every((session) => session.pushedToWatch))
  const outcome = last?.fileName === fileName && (last.kind === 'error' || changed === 0) ? last : null
  const what =
    sessions?.length === 1 ? 'This session has' : changed === 1 ? '1 session has' : `${changed} sessions have`

  const send = async () => {
    if (!isPremium) return navigation.navigate('Paywall', { feature: 'watch' })
    if (isBusy) return
    setBusy(true)
    setLast(null)
    // The server makes the file, so it must first have every change that is still queued.
    await refresh()
    const ended = await deliver(file).catch((error): Outcome => ({
      kind: 'error',
      text: failureOf(error).message,
    }))
    setLast({ ...ended, fileName })
    await refresh()
    setBusy(false)
  }

  return (
    <Stack gap={space.sm}>
      {changed > 0 && !isBusy && <Notice kind="warning">{`${what} changed since you sent the file.`}</Notice>}
      <Button
        kind="outline"
        icon="watch"
        title={changed > 0 ? 'Send again' : file.title}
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
