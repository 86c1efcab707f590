import type { SessionTemplate } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { Body, Caption, Panel, Stack } from '../../../components'

const TOPICS = {
  purpose: 'Purpose',
  feel: 'How it should feel',
  tip: 'Tip',
  mistake: 'Common mistake',
} as const

export function About({ template }: { template: SessionTemplate }): ReactElement {
  return (
    <Panel title="About this session">
      {(Object.keys(TOPICS) as (keyof typeof TOPICS)[]).map((topic) => (
        <Stack key={topic} gap={2}>
          <Caption bold>{TOPICS[topic]}</Caption>
          <Body>{template[topic]}</Body>
        </Stack>
      ))}
    </Panel>
  )
}
