import type { ReactElement } from 'react'
import { bulleted, Notice } from './Notice'

export function LimitWarnings({ warnings }: { warnings: string[] }): ReactElement | null {
  if (warnings.length === 0) return null
  return (
    <Notice kind="warning" title="This breaks a limit of your week">
      {bulleted(warnings)}
    </Notice>
  )
}
