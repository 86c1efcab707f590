import { stateSchema } from '@coach/engine/records'
import { MONDAY } from '@coach/engine/testing'
import { describe, expect, it, vi } from 'vitest'
import { selectUnsent } from './selectors'
import { standInForSuite } from './testing/suite'
import { answering, forPath, idle, losingReply, offline, online, TestDevice } from './testing/testDevice'

const { server, signedInDevice } = await standInForSuite()
const TUESDAY = '2027-01-05'
const feelingOn = (state) => state.checkins.find(({ date }) => date === MONDAY)?.feeling
const sentWrites = (device) => device.calls.filter(({ headers }) => headers['Idempotency-Key'])

describe('a tap', () => {
  it('shows and is stored before any answer, then goes out with its id and time', async () => {
    const { account, device } = await signedInDevice()
    device.nowMs += 5000
    const id = device.tap('checkedIn', { date: MONDAY, feeling: 'tired' })
    expect(feelingOn(device.athlete)).toBe('tired')
    expect(device.storedWrites).toHaveLength(1)
    await device.app.refresh()
    const [call] = sentWrites(device)
    expect(call).toMatchObject({
      method: 'put',
      url: `/checkins/${MONDAY}`,
      data: '{"feeling":"tired"}',
      timeout: 10_000,
    })
    expect(call.headers).toMatchObject({ 'Idempotency-Key': id, 'X-Written-At': '2027-01-04T08:00:05.000Z' })
    expect(feelingOn(await account.state())).toBe('tired')
    expect(device.storedWrites).toEqual([])
    expect(stateSchema.safeParse(device.root.cache.state).error).toBeUndefined()
  })

  it('that breaks a rule names the field and queues nothing', async () => {
    const { device } = await signedInDevice()
    const result = device.app.write('profileChanged', { weeklyHours: 25 })
    expect(result).toEqual({ ok: false, field: 'weeklyHours', message: expect.stringContaining('3 to 20') })
    expect(device.storedWrites).toEqual([])
  })

  it('on a session carries the session as it was seen', async () => {
    const { device } = await signedInDevice()
    const { id, date, templateId, durationMin } = device.athlete.sessions[0]
    device.tap('sessionSkipped', { sessionId: id })
    await device.app.refresh()
    expect(JSON.parse(sentWrites(device)[0].data)).toMatchObject({ seen: { date, templateId, durationMin } })
  })

  it('on the race names the goal that was seen', async () => {
    const { device } = await signedInDevice()
    device.tap('raceEdited', { courseName: 'Lakeside' })
    await device.app.refresh()
    expect(JSON.parse(sentWrites(device)[0].data).goalId).toBe(device.athlete.goal.id)
  })

  it('changes the screen once, however the answers arrive', async () => {
    const { device } = await signedInDevice()
    const before = device.athlete
    const shown = new Set([before])
    device.app.store.subscribe(() => shown.add(device.athlete))
    device.network = forPath('/state', answering(500), 2)
    device.tap('profileChanged', { units: 'imperial' })
    for (let round = 0; round < 3; round++) await device.app.refresh()
    expect(device.root.cache.state.profile.units).toBe('imperial')
    expect([...shown].map(({ profile }) => profile.units)).toEqual(['metric', 'imperial'])
    expect(device.athlete.sessions).toBe(before.sessions)
  })

  it('outranks what another device wrote earlier, even with a slow clock', async () => {
    const { account, device } = await signedInDevice()
    await server.setClock('2027-01-04T09:00:00Z')
    await account.ok('PUT', `/checkins/${MONDAY}`, { feeling: 'great' })
    await device.app.refresh()
    device.tap('checkedIn', { date: MONDAY, feeling: 'tired' })
    await device.app.refresh()
    expect(feelingOn(await account.state())).toBe('tired')
  })
})

describe('sending', () => {
  it('goes one write at a time, in order', async () => {
    const { device } = await signedInDevice()
    let [inFlight, most] = [0, 0]
    device.network = (call) => ((most = Math.max(most, ++inFlight)), online(call).finally(() => inFlight--))
    const ids = ['dayOffTaken', 'dayOffUndone', 'dayOffTaken'].map((type) =>
      device.tap(type, { date: TUESDAY }),
    )
    await device.app.refresh()
    expect(sentWrites(device).map(({ headers }) => headers['Idempotency-Key'])).toEqual(ids)
    expect(most).toBe(1)
  })

  it.each([408, 429, 500, 503])('keeps a write after a %i', async (status) => {
    const { account, device } = await signedInDevice()
    device.network = forPath('/checkins', answering(status))
    device.tap('checkedIn', { date: MONDAY, feeling: 'ok' })
    await device.app.refresh()
    expect(selectUnsent(device.root)).toHaveLength(1)
    expect(device.root.queue).toMatchObject({ isDelayed: true, isOffline: false })
    device.network = online
    await device.app.refresh()
    expect(feelingOn(await account.state())).toBe('ok')
  })

  it.each([400, 403, 404, 409])('drops a write after a %i, says why, and sends the next', async (status) => {
    const { account, device } = await signedInDevice()
    device.network = forPath('/checkins', answering(status))
    const id = device.tap('checkedIn', { date: MONDAY, feeling: 'ok' })
    device.tap('dayOffTaken', { date: TUESDAY })
    await device.app.refresh()
    expect(feelingOn(device.athlete)).toBeUndefined()
    expect((await account.state()).daysOff).toHaveLength(1)
    await device.launch()
    expect(device.root.problems).toEqual([
      { id, message: `A change was not saved: your check-in (Mon 4 Jan). Status ${status}.` },
    ])
    expect(device.storedWrites).toEqual([])
  })

  it('does not take a hotel’s sign-in page for the server', async () => {
    const { device } = await signedInDevice()
    device.network = async (config) => ({
      status: 200,
      headers: { 'content-type': 'text/html' },
      data: '<p>',
      config,
    })
    device.tap('checkedIn', { date: MONDAY, feeling: 'ok' })
    await device.app.refresh()
    expect(selectUnsent(device.root)).toHaveLength(1)
    expect(device.root.queue.isOffline).toBe(true)
  })

  it('backs off from one second to thirty, or as long as the server asks', async () => {
    const { device } = await signedInDevice()
    const secondsToNextTry = async () => {
      const tries = device.calls.length
      let seconds = 0
      for (; device.calls.length === tries; seconds++) await device.pass(1000)
      return seconds
    }
    device.network = offline
    device.tap('checkedIn', { date: MONDAY, feeling: 'ok' })
    await idle()
    const waits = []
    for (let count = 0; count < 6; count++) waits.push(await secondsToNextTry())
    device.network = answering(429, { 'retry-after': '45' })
    waits.push(await secondsToNextTry(), await secondsToNextTry())
    expect(waits).toEqual([1, 2, 4, 8, 16, 30, 30, 45])
  })

  it('applies a write once when its reply is lost, even after fifty newer ones', async () => {
    const { account, device } = await signedInDevice()
    device.network = (call) => ((device.network = offline), losingReply(call))
    const id = device.tap('resultAdded', { distanceM: 10_000, timeSec: 3000 })
    await device.app.refresh()
    await account.ok('DELETE', `/results/${id}`)
    for (let kg = 40; kg < 95; kg++) await account.ok('PATCH', '/profile', { weightKg: kg })
    device.network = online
    await device.app.refresh()
    expect(device.athlete.efforts.map((effort) => effort.id)).not.toContain(id)
    expect(device.storedWrites).toEqual([])
  })

  it('empties a queue that is longer than the list of ids in a state', async () => {
    const { account, device } = await signedInDevice()
    for (let kg = 40; kg <= 120; kg++) device.tap('profileChanged', { weightKg: kg })
    await device.app.refresh()
    expect(device.root.queue.writes).toEqual([])
    expect((await account.state()).profile.weightKg).toBe(120)
  })
})

describe('the state', () => {
  it('is not downloaded again while unchanged', async () => {
    const { device } = await signedInDevice()
    const statuses = []
    device.network = (call) => online(call).then((answer) => (statuses.push(answer.status), answer))
    await device.app.refresh()
    expect(statuses).toEqual([304])
  })

  it('ignores a lower revision, until it is plain that a backup was restored', async () => {
    const { account, device } = await signedInDevice()
    const old = await account.state()
    device.tap('checkedIn', { date: MONDAY, feeling: 'ok' })
    await device.app.refresh()
    device.network = async (config) => ({ status: 200, headers: {}, data: old, config })
    const feelings = []
    for (let round = 0; round < 3; round++)
      feelings.push(await device.app.refresh().then(() => feelingOn(device.athlete)))
    expect(feelings).toEqual(['ok', 'ok', undefined])
  })
})

describe('the stored queue', () => {
  async function withWaitingCheckin() {
    const { account, device } = await signedInDevice()
    device.network = offline
    device.tap('checkedIn', { date: MONDAY, feeling: 'tired' })
    return { account, device }
  }

  it('survives a kill straight after the tap, and a cold start offline shows it', async () => {
    const { device } = await withWaitingCheckin()
    const shown = device.athlete
    await device.launch()
    expect(device.athlete).toEqual(shown)
  })

  it('survives a kill between the server’s answer and the new state', async () => {
    const { device } = await signedInDevice()
    device.network = forPath('/state', offline)
    device.tap('checkedIn', { date: MONDAY, feeling: 'tired' })
    await device.app.refresh()
    device.network = offline
    await device.launch()
    expect(feelingOn(device.athlete)).toBe('tired')
  })

  it.each(['getItem', 'getAllKeys'])('is not overwritten after %s fails', async (method) => {
    const { account, device } = await withWaitingCheckin()
    Object.assign(device, { broken: [method], network: online })
    await device.launch()
    await device.app.refresh()
    device.tap('dayOffTaken', { date: TUESDAY })
    await device.app.refresh()
    device.broken = []
    await device.app.refresh()
    const state = await account.state()
    expect([feelingOn(state), state.daysOff.length]).toEqual(['tired', 1])
  })

  it('leaves an entry that it can’t read where it is', async () => {
    const { device } = await withWaitingCheckin()
    const key = `${device.storedWrites[0]}-other`
    device.disk.set(key, '{"id":')
    device.network = online
    await (await device.launch()).app.refresh()
    expect(device.storedWrites).toEqual([key])
    expect(feelingOn(device.athlete)).toBe('tired')
  })

  it('tells the athlete while the device is full, and stores the write once it can', async () => {
    vi.spyOn(console, 'error').mockImplementation(() => {})
    const { device } = await signedInDevice()
    Object.assign(device, { broken: ['setItem'], network: offline })
    device.tap('checkedIn', { date: MONDAY, feeling: 'ok' })
    await device.app.refresh()
    expect(device.root.problems[0].message).toContain('could not store')
    device.broken = []
    await device.app.refresh()
    expect([device.root.problems.length, device.storedWrites.length]).toEqual([0, 1])
  })

  it('holds the writes of two tabs, and either tab sends them all', async () => {
    const { account, device } = await withWaitingCheckin()
    const tab = new TestDevice(server.url, device.disk, device.keychain)
    tab.network = offline
    await tab.launch()
    tab.tap('dayOffTaken', { date: TUESDAY })
    tab.kill()
    device.tap('profileChanged', { units: 'imperial' })
    device.network = online
    await device.app.wake()
    const state = await account.state()
    expect([feelingOn(state), state.daysOff.length, state.profile.units]).toEqual(['tired', 1, 'imperial'])
  })
})
