import { randomUUID } from 'node:crypto'
import { addDays } from '@coach/engine/calendar'
import { afterEach, beforeEach, describe, expect, test } from 'vitest'
import { clientOf, MARIADB_URL, testDatabase, testServer } from '../testing'
import type { TestServer } from '../testing'

describe.skipIf(!MARIADB_URL)('two replicas on one MariaDB', () => {
  let database: Awaited<ReturnType<typeof testDatabase>>
  let replicas: [TestServer, TestServer]

  beforeEach(async () => {
    database = await testDatabase()
    const settings = { databaseUrl: database.url }
    replicas = await Promise.all([testServer(settings), testServer(settings)])
  })
  afterEach(async () => {
    await Promise.all(replicas.map((replica) => replica.close()))
    await database.drop()
  })

  test("lose none of an athlete's concurrent writes, and apply each once", async () => {
    const athlete = await replicas[0].onboard()
    const clients = replicas.map(({ url }) => clientOf(url, athlete.token))
    const keys = Array.from({ length: 40 }, () => randomUUID())
    const add = (client: (typeof clients)[number], key: string, index: number) =>
      client.ok(
        'POST',
        '/sessions',
        { templateId: 'run-easy-1', date: addDays('2027-01-05', index % 10) },
        { 'idempotency-key': key },
      )
    await Promise.all(keys.flatMap((key, index) => clients.map((client) => add(client, key, index))))

    const [first, second] = await Promise.all(clients.map((client) => client.state()))
    const added = first!.sessions.filter(({ origin }) => origin === 'athlete')
    expect(added.map(({ id }) => id).sort()).toEqual(keys.sort())
    expect(first!.revision).toBe(1 + keys.length)
    expect(second).toEqual(first)
    await clients[1]!.ok('DELETE', '/account')
    expect((await clients[0]!.call('GET', '/state')).status).toBe(401)
  })

  test('recalculate each week once', async () => {
    const athletes = await Promise.all(
      Array.from({ length: 40 }, (_, index) => replicas[index % 2]!.onboard()),
    )
    for (const monday of ['2027-01-11', '2027-01-18']) {
      const [first, second] = await Promise.all(
        replicas.map((replica) => replica.setClock(`${monday}T00:00:00Z`)),
      )
      expect(first!.recalculated + second!.recalculated).toBe(athletes.length)
    }
    for (const athlete of athletes)
      expect(await athlete.state()).toMatchObject({ revision: 3, asOf: '2027-01-18' })
  })
})
