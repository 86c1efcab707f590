import { connectionNameSchema, connectionSchema, Refusal, wholeNumber } from '@coach/engine/records'
import { z } from 'zod'
import { route } from '../http/route'
import { hashConnectionKey, newConnectionKey } from '../security/connectionKeys'
import { storeKey } from '../storage/connectionKeys'
import { daysAfter } from '../time'

export const addConnection = route({
  method: 'POST',
  path: '/connections',
  summary: 'Make a key that can only import. It is shown once; a repeated request replaces it',
  body: z.object({
    name: connectionNameSchema,
    days: wholeNumber("A key's life", 1, 365, 'days').default(90),
  }),
  answer: z.object({ connection: connectionSchema, key: z.string() }),
  async handle(call) {
    const { name, days } = call.body
    const { state, writeId } = await call.commit('connectionAdded', (_state, { now }) => ({
      provider: name,
      expiresAt: daysAfter(now, days),
    }))
    const connection = state.connections.find(({ id }) => id === writeId)
    if (connection?.status !== 'connected')
      throw new Refusal('That connection has ended. Make a new key.', 'missing')
    const key = newConnectionKey()
    const owner = { athleteId: call.athleteId, connectionId: connection.id }
    await call.services.database.write(({ db }) => storeKey(db, owner, hashConnectionKey(key)))
    return { connection, key }
  },
})

export const revokeConnection = route({
  method: 'DELETE',
  path: '/connections/:connectionId',
  summary: "Revoke a connection's key",
  answer: connectionSchema,
  async handle(call) {
    const { connectionId = '' } = call.params
    const { state } = await call.commit('connectionRevoked', { connectionId })
    return state.connections.find(({ id }) => id === connectionId) ?? {}
  },
})
