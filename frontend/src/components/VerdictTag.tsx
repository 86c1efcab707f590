import { VERDICT_NAMES } from '@coach/engine/race'
import type { Verdict } from '@coach/engine/records'
import type { ReactElement } from 'react'
import { Tag } from './Tag'
import type { TagKind } from './Tag'

const KINDS: Record<Verdict, TagKind> = {
  comfortable: 'success',
  realistic: 'success',
  ambitious: 'warning',
  unrealistic: 'error',
}

export function VerdictTag({ verdict }: { verdict: Verdict }): ReactElement {
  return <Tag label={VERDICT_NAMES[verdict]} kind={KINDS[verdict]} />
}
