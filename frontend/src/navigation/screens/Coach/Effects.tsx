import { useState } from 'react'
import type { ReactElement } from 'react'
import { Body, Button, Stack } from '../../../components'
import { space } from '../../../theme'

/** More lines than this would push Apply out of sight. */
const SHOWN_AT_FIRST = 5

/** Everything that a card changes. */
export function Effects({ lines }: { lines: string[] }): ReactElement {
  const [showsAll, setShowsAll] = useState(false)
  const isFolded = !showsAll && lines.length > SHOWN_AT_FIRST + 1
  return (
    <Stack gap={space.xs} testID="effects">
      {(isFolded ? lines.slice(0, SHOWN_AT_FIRST) : lines).map((line, place) => (
        <Body key={place}>{line}</Body>
      ))}
      {isFolded && (
        <Button
          kind="quiet"
          compact
          title={`Show all ${lines.length} changes`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Stack>
  )
}
