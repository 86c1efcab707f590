import { fingerprint, instantSchema, parseOrRefuse } from '@coach/engine/records'
import type { Clock, OnboardedState, WriteType } from '@coach/engine/records'
import { requireOnboarded } from '@coach/engine/writes'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { z } from 'zod'
import type { CommitOptions, Committed, PayloadOrMaker, Reading } from '../athletes/athletes'
import type { Caller } from '../security/guard'
import type { Services } from '../services'
import { signedOut } from './errors'
import { tidyInstant } from './tidy'

const BAD_INSTANT = 'X-Written-At must be an ISO 8601 instant, such as 2027-01-06T07:30:00Z.'

export const writeHeadersSchema = z.object({
  'idempotency-key': z
    .string()
    .regex(/^[\w-]{1,64}$/, 'Idempotency-Key must be a uuid.')
    .optional(),
  'x-written-at': z
    .string()
    .overwrite((text) => tidyInstant(text) as string)
    .refine((text) => instantSchema.safeParse(text).success && Date.parse(text) >= 0, BAD_INSTANT)
    .optional(),
})

/** One request, as a controller sees it. It can read and write only the caller's own data. */
export class Call<Body = unknown, Query = unknown> {
  private commits = 0
  private digest: string | undefined
  private version: string | undefined

  constructor(
    readonly services: Services,
    readonly request: FastifyRequest,
    readonly reply: FastifyReply,
    readonly caller: Caller | null,
    readonly body: Body,
    readonly query: Query,
  ) {
    this.version = caller?.version
  }

  get params(): Record<string, string> {
    return this.request.params as Record<string, string>
  }

  get athleteId(): string {
    if (!this.caller) throw signedOut()
    return this.caller.athleteId
  }

  get connectionId(): string | undefined {
    return this.caller?.connectionId
  }

  async read(): Promise<Reading> {
    const reading = await this.services.athletes.read(this.athleteId, this.version)
    this.version = reading.stored.version
    return reading
  }

  async readOnboarded(): Promise<{ state: OnboardedState; clock: Clock }> {
    const { state, clock } = await this.read()
    return { state: requireOnboarded(state), clock }
  }

  /** Applies a write once, however often the request is repeated with the same Idempotency-Key. */
  async commit<Type extends WriteType>(
    type: Type,
    payload: PayloadOrMaker<Type>,
    {
      uploaded,
      ...options
    }: Pick<CommitOptions, 'withDays' | 'withSessionId' | 'timezone'> & { uploaded?: string[] } = {},
  ): Promise<Committed> {
    const { 'idempotency-key': id, 'x-written-at': at } = parseOrRefuse(
      writeHeadersSchema,
      this.request.headers,
    )
    const suffix = this.commits++ === 0 ? '' : `-${this.commits}`
    // An upload has no parsed body, so what was read from its files stands for it.
    const digest = this.request.isMultipart()
      ? fingerprint([type, uploaded])
      : (this.digest ??= fingerprint([type, { ...this.params, ...this.query }, this.body]))
    const committed = await this.services.athletes.commit(this.athleteId, type, payload, {
      ...options,
      key: id ? { id: id + suffix, digest } : undefined,
      writtenAt: at ? Date.parse(at) : undefined,
    })
    this.version = committed.stored.version
    return committed
  }
}
