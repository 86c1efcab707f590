import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Caption, Card } from '../../../../components'
import { useAthlete } from '../../../../store/hooks'
import { space } from '../../../../theme'
import { DeleteRow } from './DeleteRow'
import { DownloadRow } from './DownloadRow'
import { PasswordRow } from './PasswordRow'
import { SignOutRow } from './SignOutRow'

export function AccountCard(): ReactElement {
  const { email } = useAthlete().user
  return (
    <Card flush title="Account">
      <Caption style={styles.email}>{email}</Caption>
      <PasswordRow />
      <DownloadRow />
      <SignOutRow />
      <DeleteRow />
    </Card>
  )
}

const styles = StyleSheet.create({
  email: { paddingHorizontal: space.lg, paddingBottom: space.xs },
})
