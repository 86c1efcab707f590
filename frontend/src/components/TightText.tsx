import { createContext } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { TIGHT_TEXT_SCALE } from '../theme'
import { useIsNarrow } from './useIsNarrow'

export const LargestScaleContext = createContext<number | undefined>(undefined)

interface Props {
  /** Columns already fill the narrowest phones, so there they don't grow. */
  columns?: boolean
  children: ReactNode
}

/** For text that has no room to wrap. It follows the phone's text size only part of the way. */
export function TightText({ columns, children }: Props): ReactElement {
  const isFull = useIsNarrow() && columns
  return <LargestScaleContext value={isFull ? 1 : TIGHT_TEXT_SCALE}>{children}</LargestScaleContext>
}
