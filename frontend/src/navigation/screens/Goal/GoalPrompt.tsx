import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Button, Body, Card, useToast } from '../../../components'
import { useWrite } from '../../../store/hooks'

export function GoalPrompt(): ReactElement {
  const navigation = useNavigation()
  const write = useWrite()
  const toast = useToast()
  const startOffSeason = () => {
    const result = write('goalStarted', { type: 'offseason' })
    toast(result.ok ? 'Off-season has started' : result.message, { isError: !result.ok })
  }
  return (
    <Card title="What comes next?">
      <Body tone="muted">
        Your race is behind you. Choose the next one, or keep your base with no date to chase.
      </Body>
      <Button title="Set a new goal" onPress={() => navigation.navigate('NewGoal')} />
      <Button kind="outline" title="Start off-season" onPress={startOffSeason} />
    </Card>
  )
}
