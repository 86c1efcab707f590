import type { Analysis } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { Stack } from './Layout'
import { Body, Caption } from './Text'

export function AnalysisText({ analysis }: { analysis: Analysis }): ReactElement {
  return (
    <>
      <Body>{analysis.text}</Body>
      <Stack gap={2}>
        <Caption bold>What worked</Caption>
        <Body>{analysis.worked}</Body>
      </Stack>
      <Stack gap={2}>
        <Caption bold>What to change</Caption>
        <Body>{analysis.change}</Body>
      </Stack>
    </>
  )
}
