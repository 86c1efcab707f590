import { randomUUID } from 'node:crypto'
import { addDays } from '@coach/engine/calendar'
import type { OnboardedState, Payload } from '@coach/engine/records'
import { EVERY_DAY } from '@coach/engine/testing'

export const PASSWORD = 'correct horse battery'

type Onboarding = Payload<'onboarded'>
export interface OnboardOptions {
  profile?: Partial<Onboarding['profile']>
  goal?: Partial<Onboarding['goal']>
  recentResult?: Onboarding['recentResult']
  premium?: boolean
}

/** Calls the API over HTTP, with a token if it has one. */
export function clientOf(url: string, token?: string) {
  async function call(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const isJson = body !== undefined && !(body instanceof FormData)
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body:
        isJson && typeof body !== 'string' ? JSON.stringify(body) : (body as string | FormData | undefined),
    })
    const bytes = Buffer.from(await response.arrayBuffer())
    const hasJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json')
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: hasJson ? JSON.parse(String(bytes)) : null,
    }
  }

  /** The body of a call that must succeed. */
  async function ok(...request: Parameters<typeof call>) {
    const { status, body } = await call(...request)
    if (status !== 200) throw new Error(`${request[0]} ${request[1]} answered ${status}: ${body?.message}`)
    return body
  }

  return { call, ok, state: (): Promise<OnboardedState> => ok('GET', '/state') }
}

export async function registerAt(url: string, email = `${randomUUID()}@example.com`) {
  const account = { email, password: PASSWORD, disclaimerAccepted: true }
  const tokens: { token: string; refreshToken: string } = await clientOf(url).ok(
    'POST',
    '/auth/register',
    account,
  )
  return { ...clientOf(url, tokens.token), ...tokens, email, password: PASSWORD }
}

export type TestClient = Awaited<ReturnType<typeof registerAt>>

/** By default a 25:00 5K runner in Paris with 6 hours a week and a marathon 20 weeks from `today`. */
export async function onboardAt(
  url: string,
  today: string,
  { profile, goal, recentResult, premium }: OnboardOptions = {},
) {
  const athlete = await registerAt(url)
  await athlete.ok('POST', '/onboarding', {
    profile: { sport: 'run', weeklyHours: 6, availability: EVERY_DAY, timezone: 'Europe/Paris', ...profile },
    goal: { type: 'race', distance: 'marathon', raceDate: addDays(today, 139), ...goal },
    recentResult: recentResult === undefined ? { distanceM: 5000, timeSec: 1500 } : recentResult,
  })
  if (premium) await athlete.ok('POST', '/entitlement/purchase', { offerId: 'yearly' })
  return athlete
}
