import { checkinChange, checkinOn, readHrv, readSleep } from '@coach/engine/athlete'
import { VITALS } from '@coach/engine/records'
import type { DailyCheckin, Day, Feeling, Vital } from '@coach/engine/records'
import { formatMinutes } from '@coach/engine/units'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Body, Caption, Field, Grow, Notice, Card, Row, useAnnouncement } from '../../../components'
import { useAthlete, useWrite } from '../../../store/hooks'
import { space } from '../../../theme'
import { FeelingButtons } from './FeelingButtons'
import { ReadinessLine } from './ReadinessLine'

interface Vitals {
  hrvMs: string
  sleepMin: string
}
type Errors = Partial<Vitals & { other: string }>

function vitalsOf({ hrvMs = null, sleepMin = null }: Partial<DailyCheckin> = {}): Vitals {
  return {
    hrvMs: hrvMs === null ? '' : `${hrvMs}`,
    sleepMin: sleepMin === null ? '' : sleepMin === 0 ? '0' : formatMinutes(sleepMin),
  }
}

/** Only what was changed here is sent, so that a figure typed on another device stays. */
function changedVitals(typed: Pick<DailyCheckin, Vital>, checkin: DailyCheckin | undefined) {
  const changed = VITALS.filter((vital) => typed[vital] !== (checkin?.[vital] ?? null))
  const cleared = changed.filter((vital) => typed[vital] === null)
  return { ...Object.fromEntries(changed.map((vital) => [vital, typed[vital]])), cleared }
}

function vitalsLine({ hrvMs, sleepMin }: DailyCheckin): string {
  return [hrvMs !== null && `HRV ${hrvMs} ms`, sleepMin !== null && `sleep ${formatMinutes(sleepMin)}`]
    .filter(Boolean)
    .join(', ')
}

export function CheckinCard({ date }: { date: Day }): ReactElement {
  const state = useAthlete()
  const write = useWrite()
  const navigation = useNavigation()
  const checkin = checkinOn(state, date)
  /** Null while the two optional fields are closed. */
  const [typed, setTyped] = useState<Vitals | null>(null)
  const [errors, setErrors] = useState<Errors>({})
  const outcome = checkin ? checkinChange(state, date) : "Check in to get today's score"
  const announced = useAnnouncement(checkin && `Readiness ${checkin.readiness}. ${outcome}`, 'value')

  function checkIn(feeling: Feeling) {
    const { hrvMs, sleepMin } = typed ?? vitalsOf(checkin)
    const [hrv, sleep] = [readHrv(hrvMs), readSleep(sleepMin)]
    if (!hrv.ok || !sleep.ok) {
      return setErrors({
        hrvMs: hrv.ok ? undefined : hrv.message,
        sleepMin: sleep.ok ? undefined : sleep.message,
      })
    }
    const result = write('checkedIn', {
      date,
      feeling,
      ...changedVitals({ hrvMs: hrv.value, sleepMin: sleep.value }, checkin),
    })
    if (!result.ok)
      return setErrors(result.field === 'hrvMs' ? { hrvMs: result.message } : { other: result.message })
    setErrors({})
    setTyped(null)
    if (feeling === 'exhausted' && checkin?.feeling !== feeling)
      navigation.navigate('Tabs', { screen: 'Coach' })
  }

  const fieldOf = (name: keyof Vitals, vitals: Vitals) => ({
    value: vitals[name],
    error: errors[name],
    onChangeText: (text: string) => setTyped({ ...vitals, [name]: text }),
  })
  const opener = (
    <Button
      kind="quiet"
      compact
      title="HRV and sleep"
      icon="plus"
      onPress={() => setTyped(vitalsOf(checkin))}
    />
  )

  return (
    <Card title="Readiness" action={!typed && opener}>
      {checkin && <ReadinessLine score={checkin.readiness} />}
      <Body {...announced}>{outcome}</Body>
      {typed && (
        <Row gap={space.md} style={styles.fields}>
          <Grow>
            <Field
              label="HRV"
              unit="ms"
              keypad="decimal"
              hint="Counts from your fourth reading."
              {...fieldOf('hrvMs', typed)}
            />
          </Grow>
          <Grow>
            <Field label="Sleep" keypad="time" hint="Hours, such as 7:30." {...fieldOf('sleepMin', typed)} />
          </Grow>
        </Row>
      )}
      {typed && !checkin && <Caption>Then tap how you feel to save.</Caption>}
      {typed && checkin && (
        <Button kind="outline" title="Update score" onPress={() => checkIn(checkin.feeling)} />
      )}
      <FeelingButtons value={checkin?.feeling} onPick={checkIn} />
      {!typed && checkin && vitalsLine(checkin) ? <Caption>Recorded: {vitalsLine(checkin)}.</Caption> : null}
      {errors.other && <Notice kind="error">{errors.other}</Notice>}
    </Card>
  )
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
})
