import { useEffect } from 'react'
import type { ReactElement } from 'react'
import { ListRow, useToast } from '../../../../components'
import { saveFile } from '../../../../platform/saveFile'
import { fetchExport } from '../../../../services/account'
import { useRefresh, useToday } from '../../../../store/hooks'
import { useServerCall } from '../useServerCall'

export function DownloadRow(): ReactElement {
  const today = useToday()
  const refresh = useRefresh()
  const toast = useToast()
  const { isBusy, failure, run } = useServerCall()

  useEffect(() => {
    if (failure) toast(failure.message, { isError: true })
  }, [failure, toast])

  const download = () =>
    run(async () => {
      await refresh()
      const bytes = await fetchExport()
      await saveFile(`training-data-${today}.json`, bytes, 'application/json').catch(() =>
        toast('This device could not save the file.', { isError: true }),
      )
    })

  return (
    <ListRow
      icon="download-outline"
      title="Download my data"
      detail={isBusy ? 'Preparing the file…' : 'Everything stored about you, as one JSON file'}
      onPress={download}
    />
  )
}
