import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  Button,
  Body,
  Field,
  Figure,
  Grow,
  Icon,
  IconButton,
  Row,
  Screen,
  Stack,
  Title,
  useAnnouncement,
} from '../../../components'
import { Scene } from '../../../components/Scene'
import { useAccount } from '../../../store/hooks'
import type { Refused } from '../../../store/hooks'
import { colors, radius, space } from '../../../theme'
import { Disclaimer } from './Disclaimer'

const NOT_ACCEPTED: Refused = {
  ok: false,
  field: 'disclaimerAccepted',
  message: 'Accept the medical disclaimer to continue.',
}
const EXPIRED = 'Your sign-in has expired. Sign in again, and any waiting changes will be sent.'
const DELETED = 'Your account and all its data are deleted.'
const FIELDS = ['email', 'password', 'signUpCode']

export function Welcome(): ReactElement {
  const { signIn, register, hasExpired, isDeleted } = useAccount()
  const [isNew, setNew] = useState(false)
  const [email, setEmail] = useState('')
  const [password, setPassword] = useState('')
  // Undefined until the server asks for one.
  const [signUpCode, setSignUpCode] = useState<string>()
  const [showsPassword, setShowsPassword] = useState(false)
  const [isAccepted, setAccepted] = useState(false)
  const [isBusy, setBusy] = useState(false)
  const [problem, setProblem] = useState<Refused | null>(null)

  const submit = async () => {
    if (isBusy) return
    if (!isAccepted) return setProblem(NOT_ACCEPTED)
    setProblem(null)
    setBusy(true)
    const result = await (isNew
      ? register({ email, password, disclaimerAccepted: true, signUpCode })
      : signIn({ email, password }))
    setBusy(false)
    if (result.ok) return
    setProblem(result)
    if (result.field === 'signUpCode') setSignUpCode(signUpCode ?? '')
  }
  const thenClear =
    <Value,>(set: (value: Value) => void) =>
    (value: Value) => {
      set(value)
      setProblem(null)
    }
  const errorOf = (field: string) => (problem?.field === field ? problem.message : null)
  const isBesideField = FIELDS.some((field) => field === problem?.field)
  const ending = (hasExpired && EXPIRED) || (isDeleted && DELETED) || null
  const announcedEnding = useAnnouncement(ending, 'message')
  const announcedProblem = useAnnouncement(isBesideField ? null : problem?.message, 'error')

  return (
    <Screen dark>
      <View style={styles.cover}>
        <Scene sport="run" />
        <Stack gap={space.xs} style={styles.pitch}>
          <Figure role="heading" aria-level={1} tone="light">
            Training Coach
          </Figure>
          <Body tone="light">A running and triathlon plan that bends when life does.</Body>
        </Stack>
      </View>
      <Title tone="light">{isNew ? 'Create your account' : 'Welcome'}</Title>
      {ending && !isNew && (
        <Body {...announcedEnding} tone="lightMuted">
          {ending}
        </Body>
      )}
      <Stack role="form" gap={space.lg}>
        <Field
          dark
          label="Email"
          keypad="email"
          value={email}
          onChangeText={thenClear(setEmail)}
          error={errorOf('email')}
        />
        <Field
          dark
          label="Password"
          value={password}
          onChangeText={thenClear(setPassword)}
          error={errorOf('password')}
          hint={isNew ? 'At least 8 characters.' : undefined}
          secureTextEntry={!showsPassword}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete={isNew ? 'new-password' : 'current-password'}
          returnKeyType="go"
          onSubmitEditing={submit}
          accessory={
            <IconButton
              icon={showsPassword ? 'eye-off-outline' : 'eye-outline'}
              label={showsPassword ? 'Hide characters' : 'Show characters'}
              color={colors.mutedOnDark}
              onPress={() => setShowsPassword(!showsPassword)}
            />
          }
        />
        {isNew && signUpCode !== undefined && (
          <Field
            dark
            label="Sign-up code"
            value={signUpCode}
            onChangeText={thenClear(setSignUpCode)}
            error={errorOf('signUpCode')}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={submit}
          />
        )}
      </Stack>
      <Disclaimer
        isAccepted={isAccepted}
        isInvalid={problem === NOT_ACCEPTED}
        onChange={thenClear(setAccepted)}
      />
      {problem && !isBesideField && (
        <Row {...announcedProblem} style={styles.error}>
          <Icon name="alert-circle" color={colors.redOnDark} />
          <Grow>
            <Body tone="light">{problem.message}</Body>
          </Grow>
        </Row>
      )}
      <Stack gap={space.xs}>
        <Button kind="onDark" title={isNew ? 'Create account' : 'Sign in'} busy={isBusy} onPress={submit} />
        <Button
          kind="quietOnDark"
          title={isNew ? 'I already have an account' : 'New here? Register'}
          onPress={() => thenClear(setNew)(!isNew)}
        />
      </Stack>
    </Screen>
  )
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', minHeight: 184, padding: space.lg, borderRadius: radius.card },
  pitch: { maxWidth: '70%', marginRight: 96 },
  error: {
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.red,
    backgroundColor: colors.darkRed,
  },
})
