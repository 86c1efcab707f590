import { needsClearance, redFlagAdvice, redFlagsIn } from '@coach/engine/athlete'
import { formatDate, formatDay } from '@coach/engine/calendar'
import type { HealthEpisode } from '@coach/engine/records'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Button, Body, Caption, Confirm, Notice, Card, Row, Tag, useToast } from '../../../components'
import { useWrite } from '../../../store/hooks'
import { ReportForm } from './ReportForm'

const QUESTIONS = {
  episodeCleared: {
    title: 'Has a doctor cleared you?',
    message: 'Confirm only if a doctor has seen you about these symptoms and says that you can train.',
    confirmTitle: 'Yes, I am cleared',
  },
  episodeRemoved: {
    title: 'Remove this entry?',
    message: 'This is for an entry made by mistake. Full training comes back at once, with no return stages.',
    confirmTitle: 'Remove entry',
    destructive: true,
  },
}

export function EpisodeCard({ episode }: { episode: HealthEpisode }): ReactElement {
  const write = useWrite()
  const toast = useToast()
  const [asking, setAsking] = useState<keyof typeof QUESTIONS | null>(null)
  const [isAdding, setAdding] = useState(false)
  const { kind, start, end, symptoms, clearedOn, returnStep } = episode

  function confirm(type: keyof typeof QUESTIONS) {
    setAsking(null)
    const result = write(type, { episodeId: episode.id })
    if (!result.ok) toast(result.message, { isError: true })
  }

  const what = kind === 'sick' ? 'Sick' : 'Injured'
  let when = `since ${formatDay(start)}`
  if (end) when = end === start ? `on ${formatDay(start)}` : `from ${formatDate(start)} to ${formatDate(end)}`
  const flags = redFlagsIn(symptoms).map(({ label }) => label)
  return (
    <>
      <Card title={`${what} ${when}`} action={returnStep === 0 && <Tag kind="warning" label="Plan paused" />}>
        {symptoms.length > 0 && <Body>{symptoms.join(' · ')}</Body>}
        {needsClearance(episode) && (
          <Notice
            kind="error"
            title="See a doctor"
            action={{ title: 'A doctor has cleared me', onPress: () => setAsking('episodeCleared') }}
          >
            {flags.join('; ')}. {redFlagAdvice(symptoms)} Your return waits until a doctor clears you.
          </Notice>
        )}
        {clearedOn && <Caption>You confirmed a doctor's clearance on {formatDay(clearedOn)}.</Caption>}
        <Row wrap spread>
          {end === null && !isAdding && (
            <Button kind="quiet" compact title="Add symptoms" onPress={() => setAdding(true)} />
          )}
          <Button
            kind="quiet"
            compact
            title="Entered by mistake"
            onPress={() => setAsking('episodeRemoved')}
          />
        </Row>
        {asking && (
          <Confirm
            visible
            {...QUESTIONS[asking]}
            onConfirm={() => confirm(asking)}
            onCancel={() => setAsking(null)}
          />
        )}
      </Card>
      {isAdding && end === null && <ReportForm addingTo={episode} onDone={() => setAdding(false)} />}
    </>
  )
}
