import { VERDICT_NAMES } from '@coach/engine/race'
import type { Verdict } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { radius, space } from '../theme'
import { Row, Stack } from './Layout'
import { Tag, TAG_LOOKS } from './Tag'
import type { TagKind } from './Tag'
import { Body, Caption, Title } from './Text'

const KINDS: Record<Verdict, TagKind> = {
  comfortable: 'success',
  realistic: 'success',
  ambitious: 'warning',
  unrealistic: 'error',
}

export function VerdictTag({ verdict }: { verdict: Verdict }): ReactElement {
  return <Tag label={VERDICT_NAMES[verdict]} kind={KINDS[verdict]} />
}

interface BannerProps {
  verdict: Verdict
  /** Goes beside the verdict. */
  aside?: string
  children: string
}

export function VerdictBanner({ verdict, aside, children }: BannerProps): ReactElement {
  const { tone, fill } = TAG_LOOKS[KINDS[verdict]]
  return (
    <Stack gap={2} role="group" aria-label="Verdict" style={[styles.banner, { backgroundColor: fill }]}>
      <Row wrap spread gap={space.xs}>
        <Title tone={tone}>{VERDICT_NAMES[verdict]}</Title>
        {aside ? <Body bold>{aside}</Body> : null}
      </Row>
      <Caption tone="plain">{children}</Caption>
    </Stack>
  )
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, paddingVertical: space.sm + 2, borderRadius: radius.control },
})
