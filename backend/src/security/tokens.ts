import { randomUUID, webcrypto } from 'node:crypto'
import { DAY_MS, MINUTE_MS } from '@coach/engine/calendar'
import { errors, jwtVerify, SignJWT } from 'jose'
import { LRUCache } from 'lru-cache'

const ACCESS_MS = 15 * MINUTE_MS
export const REFRESH_MS = 180 * DAY_MS

export interface SignIn {
  athleteId: string
  signInId: string
  /** How many refreshes this token descends from. */
  generation: number
}

export interface TokenPair {
  token: string
  refreshToken: string
}

type Audience = 'access' | 'refresh'
type Verified = SignIn & { expiresAt: number }

/** Tokens expire by the real time, whatever the stand-in's clock says. */
export class Tokens {
  private readonly verified = new LRUCache<string, Verified>({ max: 20_000 })

  private constructor(private readonly key: webcrypto.CryptoKey) {}

  static async signedWith(secret: string): Promise<Tokens> {
    const hmac = { name: 'HMAC', hash: 'SHA-256' }
    return new Tokens(
      await webcrypto.subtle.importKey('raw', Buffer.from(secret), hmac, false, ['sign', 'verify']),
    )
  }

  async issue(signIn: SignIn): Promise<TokenPair> {
    return {
      token: await this.sign(signIn, 'access', ACCESS_MS),
      refreshToken: await this.sign(signIn, 'refresh', REFRESH_MS),
    }
  }

  async readAccess(token: string): Promise<SignIn | null> {
    const known = this.verified.get(token)
    if (known) return known.expiresAt > Date.now() ? known : null
    const signIn = await this.verify(token, 'access')
    if (signIn) this.verified.set(token, signIn)
    return signIn
  }

  readRefresh(token: string): Promise<SignIn | null> {
    return this.verify(token, 'refresh')
  }

  private sign(
    { athleteId, signInId, generation }: SignIn,
    audience: Audience,
    lifeMs: number,
  ): Promise<string> {
    return new SignJWT({ sid: signInId, gen: generation })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(athleteId)
      .setAudience(audience)
      .setJti(randomUUID())
      .setIssuedAt()
      .setExpirationTime(new Date(Date.now() + lifeMs))
      .sign(this.key)
  }

  private async verify(token: string, audience: Audience): Promise<Verified | null> {
    try {
      type Claims = { sub: string; sid: string; gen: number; exp: number }
      const { payload } = await jwtVerify<Claims>(token, this.key, { audience, algorithms: ['HS256'] })
      return {
        athleteId: payload.sub,
        signInId: payload.sid,
        generation: payload.gen,
        expiresAt: payload.exp * 1000,
      }
    } catch (error) {
      if (error instanceof errors.JOSEError) return null
      throw error
    }
  }
}
