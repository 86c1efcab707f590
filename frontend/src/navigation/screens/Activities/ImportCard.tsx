import type { ReactElement } from 'react'
import {
  Button,
  Body,
  Caption,
  Grow,
  Icon,
  Card,
  ProgressBar,
  Row,
  useToast,
  useAnnouncement,
} from '../../../components'
import type { FileResult } from '../../../services/imports'
import { colors, space } from '../../../theme'
import { useImports } from './useImports'
import type { FileImport } from './useImports'

const count = (amount: number) => `${amount} ${amount === 1 ? 'activity' : 'activities'}`

function outcome({ imported, duplicates }: FileResult): string {
  const parts = [
    imported > 0 && `${count(imported)} imported.`,
    duplicates > 0 && `${count(duplicates)} already on record.`,
  ]
  return parts.filter(Boolean).join(' ')
}

function FileRow({ name, progress, result }: FileImport): ReactElement {
  const isRefused = result !== null && result.problems.length > 0
  const icon = result ? (isRefused ? 'alert-circle-outline' : 'check-circle-outline') : 'file-upload-outline'
  const announced = useAnnouncement(
    result && [`${name}:`, outcome(result), ...result.problems].filter(Boolean).join(' '),
    'message',
  )
  return (
    <Row {...announced} gap={space.md}>
      <Icon name={icon} color={isRefused ? colors.red : colors.green} />
      <Grow gap={space.xs}>
        <Body numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Body>
        {!result && <ProgressBar value={progress} label={`Sending ${name}`} />}
        {!result && progress === 1 && <Caption>Reading the file…</Caption>}
        {result && outcome(result) ? <Caption>{outcome(result)}</Caption> : null}
        {result?.problems.map((problem, index) => (
          <Caption key={index} tone="error">
            {problem}
          </Caption>
        ))}
      </Grow>
    </Row>
  )
}

export function ImportCard({ onImported }: { onImported: () => void }): ReactElement {
  const { files, isBusy, pickFiles } = useImports(onImported)
  const toast = useToast()
  const pick = () =>
    pickFiles().catch(() => toast('Those files could not be opened. Try again.', { isError: true }))
  return (
    <Card title="Import from your watch">
      <Body tone="muted">
        FIT, TCX or GPX files from your watch, Garmin Connect or Strava, also zipped, up to 50 MB each. Your
        route is never stored.
      </Body>
      <Button title="Choose files" icon="file-upload-outline" busy={isBusy} onPress={pick} />
      {files.map((file, index) => (
        <FileRow key={index} {...file} />
      ))}
    </Card>
  )
}
