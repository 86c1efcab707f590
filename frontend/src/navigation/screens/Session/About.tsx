import type { SessionTemplate } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { Body, Caption, Card, Stack } from '../../../components'

const TOPICS = {
  purpose: 'Purpose',
  feel: 'How it should feel',
  tip: 'Tip',
  mistake: 'Common mistake',
} as const

interface Props {
  template: SessionTemplate
  /** For a screen that has already said what the session is for. */
  withoutPurpose?: boolean
}

export function About({ template, withoutPurpose }: Props): ReactElement | null {
  const topics = (Object.keys(TOPICS) as (keyof typeof TOPICS)[])
    .slice(withoutPurpose ? 1 : 0)
    .filter((topic) => template[topic])
  if (topics.length === 0) return null
  return (
    <Card title="About this session">
      {topics.map((topic) => (
        <Stack key={topic} gap={2}>
          <Caption bold>{TOPICS[topic]}</Caption>
          <Body>{template[topic]}</Body>
        </Stack>
      ))}
    </Card>
  )
}
