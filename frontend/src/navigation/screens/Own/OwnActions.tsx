import { isOwn } from '@coach/engine/own'
import type { Day, SessionTemplate } from '@coach/engine/records'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Card, Confirm, ListRow, useChange } from '../../../components'

interface Props {
  template: SessionTemplate
  minutes: number
  date?: Day
}

/** On a template's page: edit or delete an own session, or make one from the library's. */
export function OwnActions({ template, minutes, date }: Props): ReactElement {
  const navigation = useNavigation()
  const change = useChange()
  const [isAsking, setAsking] = useState(false)
  const templateId = template.id
  if (!isOwn(template)) {
    const copy = () => navigation.navigate('OwnEditor', { templateId, minutes, ...(date && { date }) })
    return (
      <Card flush>
        <ListRow
          icon="tune-variant"
          title="Make your own version"
          detail="Change repetitions, lengths and zones"
          onPress={copy}
        />
      </Card>
    )
  }
  const remove = () => {
    setAsking(false)
    if (change('templateDeleted', { templateId }, 'Deleted from your library')) navigation.goBack()
  }
  return (
    <Card flush>
      <ListRow
        icon="pencil-outline"
        title="Edit"
        detail="Planned sessions follow. Finished ones stay as they were."
        onPress={() => navigation.navigate('OwnEditor', { templateId })}
      />
      <ListRow destructive icon="trash-can-outline" title="Delete" onPress={() => setAsking(true)} />
      <Confirm
        destructive
        visible={isAsking}
        title="Delete this session?"
        message="It leaves your library. Where it is planned or done, it stays."
        confirmTitle="Yes, delete it"
        onConfirm={remove}
        onCancel={() => setAsking(false)}
      />
    </Card>
  )
}
