import { randomUUID } from 'node:crypto'
import { loginSchema, Refusal, registrationSchema } from '@coach/engine/records'
import { z } from 'zod'
import { createAccount } from '../athletes/accounts'
import { HttpError, signedOut } from '../http/errors'
import { route } from '../http/route'
import { whyEnded } from '../security/guard'
import { LIMITS } from '../security/limits'
import { isPasswordRight, refuseCommonPassword } from '../security/passwords'
import { checkSignUpCode } from '../security/signUp'
import { REFRESH_MS } from '../security/tokens'
import type { TokenPair } from '../security/tokens'
import type { Services } from '../services'
import { findCredentials, lockAthlete } from '../storage/athletes'
import { isDuplicateKey } from '../storage/database'
import { advanceSignIn, endSignIn, insertSignIn } from '../storage/signIns'

const tokenPair = z.object({ token: z.string(), refreshToken: z.string() })
const withRefreshToken = z.object({ refreshToken: z.string({ error: 'A refresh token is needed.' }) })
const wrongCredentials = (): HttpError => new HttpError(401, 'The email address or password is wrong.')

async function signIn(
  { database, tokens }: Services,
  athleteId: string,
  passwordHash: string,
): Promise<TokenPair> {
  const signInId = randomUUID()
  await database.write(async (transaction) => {
    // The password may have been changed while this one was being checked.
    await lockAthlete(transaction, athleteId)
    if ((await findCredentials(transaction.db, 'id', athleteId))?.passwordHash !== passwordHash)
      throw wrongCredentials()
    await insertSignIn(transaction.db, athleteId, signInId, Date.now() + REFRESH_MS)
  })
  return tokens.issue({ athleteId, signInId, generation: 0 })
}

export const register = route({
  method: 'POST',
  path: '/auth/register',
  summary: 'Create an account',
  access: 'public',
  perMinute: LIMITS.signInsPerMinute,
  body: registrationSchema,
  answer: tokenPair,
  async handle({ services, body }) {
    checkSignUpCode(services.settings.signUpCode, body.signUpCode)
    await refuseCommonPassword(body.password, 'password')
    const { id, passwordHash } = await createAccount(services, body.email, body.password).catch(
      (error: unknown) => {
        if (!isDuplicateKey(error)) throw error
        throw new Refusal('That email address already has an account. Sign in instead.', 'conflict', 'email')
      },
    )
    return signIn(services, id, passwordHash)
  },
})

export const login = route({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in',
  access: 'public',
  perMinute: LIMITS.signInsPerMinute,
  checksPassword: true,
  body: loginSchema,
  answer: tokenPair,
  async handle({ services, body }) {
    const account = await findCredentials(services.database.db, 'email', body.email)
    const isRight = await isPasswordRight(
      body.password,
      account?.passwordHash,
      services.settings.passwordCost,
    )
    if (!account || !isRight) throw wrongCredentials()
    return signIn(services, account.id, account.passwordHash)
  },
})

export const refresh = route({
  method: 'POST',
  path: '/auth/refresh',
  summary:
    'Get new tokens. A refresh token stays valid until its successor is used, so a lost reply is harmless',
  access: 'public',
  perMinute: LIMITS.callsPerMinute,
  body: withRefreshToken,
  answer: tokenPair,
  async handle({ services: { database, tokens }, body }) {
    const held = await tokens.readRefresh(body.refreshToken)
    if (!held) throw signedOut()
    const until = Date.now() + REFRESH_MS
    if (!(await database.write(({ db }) => advanceSignIn(db, held.signInId, held.generation, until))))
      throw await whyEnded(database.db, held.athleteId)
    return tokens.issue({ ...held, generation: held.generation + 1 })
  },
})

export const logout = route({
  method: 'POST',
  path: '/auth/logout',
  summary: "End this device's sign-in",
  access: 'public',
  perMinute: LIMITS.signInsPerMinute,
  body: withRefreshToken,
  async handle({ services: { database, tokens }, body }) {
    const held = await tokens.readRefresh(body.refreshToken)
    if (held) await database.write(({ db }) => endSignIn(db, held.signInId))
    return {}
  },
})
