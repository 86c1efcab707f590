import { useEffect, useRef, useState } from 'react'
import type { ReactElement } from 'react'
import { BackHandler, Keyboard, Platform } from 'react-native'
import type { ScrollView } from 'react-native'
import {
  Button,
  Body,
  Caption,
  Figure,
  Grow,
  Notice,
  ProgressBar,
  Row,
  Screen,
  Stack,
  useRefusalOf,
  useAnnouncement,
} from '../../../components'
import { deviceTimezone } from '../../../platform/timezone'
import { useAccount, useWrite } from '../../../store/hooks'
import { space } from '../../../theme'
import { Shortfall } from '../Goal/Shortfall'
import { readAnswers } from './answers'
import type { Answers, Problems } from './answers'
import { stepOf, STEPS } from './steps'
import { useSetup } from './useSetup'

const LAST = STEPS.length - 1

export function Onboarding(): ReactElement | null {
  const write = useWrite()
  const refusalOf = useRefusalOf()
  const { signOut } = useAccount()
  const scroller = useRef<ScrollView>(null)
  const { index, setIndex, answers, setAnswers } = useSetup()
  const [problems, setProblems] = useState<Problems>({})

  useEffect(() => {
    Keyboard.dismiss()
    scroller.current?.scrollTo({ y: 0, animated: false })
    if (Platform.OS !== 'android' || index === 0) return
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setIndex(index - 1)
      return true
    })
    return () => listener.remove()
  }, [index, setIndex])

  const change = (patch: Partial<Answers>) => {
    setAnswers({ ...answers, ...patch })
    setProblems({})
  }

  const next = () => {
    const { payload, problems: found } = readAnswers(answers, deviceTimezone())
    const refusal = refusalOf('onboarded', payload)
    if (refusal && !found[refusal.field ?? '']) found[refusal.field ?? ''] = refusal.message
    const firstAtFault = Math.min(...Object.keys(found).map(stepOf))
    setProblems(firstAtFault <= index ? found : {})
    if (firstAtFault <= index) return setIndex(firstAtFault)
    if (index < LAST) return setIndex(index + 1)
    const result = write('onboarded', payload)
    if (!result.ok) setProblems({ '': result.message })
  }

  const step = STEPS[index]
  const progress = `Step ${index + 1} of ${STEPS.length}`
  const announced = useAnnouncement(`${progress}. ${step?.title}`, 'value')
  if (!step) return null
  const problem = Object.entries(problems).find(([field]) => stepOf(field) === index)?.[1]
  const footer = (
    <>
      {problem && index === LAST && <Notice kind="error">{problem}</Notice>}
      <Row>
        {index > 0 ? (
          <Button kind="quiet" title="Back" onPress={() => setIndex(index - 1)} />
        ) : (
          <Button kind="quiet" title="Sign out" onPress={signOut} />
        )}
        <Grow>
          <Button title={index === LAST ? 'Build my plan' : 'Continue'} onPress={next} />
        </Grow>
      </Row>
    </>
  )
  return (
    <Screen footer={footer} scrollRef={scroller}>
      <Row gap={space.md}>
        <Grow>
          <ProgressBar label={progress} value={(index + 1) / STEPS.length} />
        </Grow>
        <Caption {...announced}>{progress}</Caption>
      </Row>
      {index === LAST && (
        <Shortfall
          type="onboarded"
          payload={readAnswers(answers, deviceTimezone()).payload}
          onMend={(answer) => setIndex(stepOf(answer === 'goal' ? 'goal.' : 'profile.availability'))}
        />
      )}
      <Stack gap={space.xs}>
        <Figure role="heading" aria-level={2}>
          {step.title}
        </Figure>
        <Body tone="muted">{step.lead}</Body>
      </Stack>
      <step.Fields answers={answers} problems={problems} onChange={change} />
    </Screen>
  )
}
