import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Caption, Stack, useToast } from '../../../components'
import { useWrite } from '../../../store/hooks'
import { space } from '../../../theme'

export function Recalculate(): ReactElement {
  const write = useWrite()
  const toast = useToast()
  const recalculate = () => {
    const result = write('weekRecalculated', {})
    toast(result.ok ? 'Your week is up to date' : result.message, { isError: !result.ok })
  }
  return (
    <Stack gap={space.xs}>
      <Button kind="outline" icon="refresh" title="Recalculate" onPress={recalculate} />
      <Caption style={styles.note}>
        Plans the open sessions again. What you moved, swapped or added stays.
      </Caption>
    </Stack>
  )
}

const styles = StyleSheet.create({
  note: { textAlign: 'center' },
})
