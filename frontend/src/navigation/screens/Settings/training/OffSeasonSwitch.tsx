import { DISTANCE_NAMES } from '@coach/engine/records'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Confirm, Toggle, useToast } from '../../../../components'
import { useAthlete, useWrite } from '../../../../store/hooks'

export function OffSeasonSwitch(): ReactElement {
  const { goal } = useAthlete()
  const { navigate } = useNavigation()
  const write = useWrite()
  const toast = useToast()
  const [isAsking, setAsking] = useState(false)

  function start() {
    const result = write('goalStarted', { type: 'offseason' })
    setAsking(false)
    toast(result.ok ? 'Off-season has started.' : result.message, { isError: !result.ok })
  }

  return (
    <>
      <Toggle
        label="Off-season"
        hint="Keep your base in waves of build, build, easy, with no race date."
        value={goal.type === 'offseason'}
        onChange={(isOn) => (isOn ? setAsking(true) : navigate('NewGoal'))}
      />
      <Confirm
        visible={isAsking}
        title="Start off-season?"
        message={`Your race date and target are dropped, and this week is planned again. Your distance stays: ${DISTANCE_NAMES[goal.distance]}.`}
        confirmTitle="Start off-season"
        onConfirm={start}
        onCancel={() => setAsking(false)}
      />
    </>
  )
}
