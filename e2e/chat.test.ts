import type { Locator } from 'playwright-core'
import { describe, expect, it } from 'vitest'
import type { App } from './support'
import { worldForSuite } from './support/suite'

const world = await worldForSuite()

async function openChat(options = {}) {
  const athlete = await world.newAthlete({ premium: true, goal: { targetTimeSec: 14_400 }, ...options })
  const app = await world.open(athlete, '/coach')
  const target = async () => (await athlete.state()).goal?.targetTimeSec
  return { athlete, app, target }
}

async function send(app: App, text: string) {
  await app.field('Message').fill(text)
  await app.button('Send').click()
}

const cards = (app: App) => app.page.getByTestId('proposal')

describe('the coach chat', () => {
  it('check 12: a non-premium athlete who opens chat sees the paywall', async () => {
    const app = await world.open(await world.newAthlete(), '/today')
    await app.tab('Coach').click()
    await app.page.getByTestId('paywall').waitFor()
    await expect.poll(() => app.field('Message').count()).toBe(0)
  })

  it('shows the advice after an Exhausted check-in without premium', async () => {
    const athlete = await world.newAthlete()
    await athlete.ok('PUT', `/checkins/${world.today}`, { feeling: 'exhausted' })
    const app = await world.open(athlete, '/coach')
    await app.sees(/recovery comes first/)
    await expect.poll(() => app.page.getByTestId('paywall').count()).toBe(1)
  })

  it('shows a new proposal from its top, with Apply in sight', async () => {
    const { app } = await openChat()
    await send(app, 'I would love to run 3h20')
    await app.button('Apply').waitFor()
    const box = async (part: Locator) => (await part.boundingBox())!
    const isInSight = async (part: Locator) => {
      const [frame, { y, height }] = [await box(app.page.getByRole('main')), await box(part)]
      return y >= frame.y && y + height <= frame.y + frame.height
    }
    await expect.poll(() => isInSight(app.button('Apply')), { timeout: 10_000 }).toBe(true)
    expect(await isInSight(cards(app))).toBe(true)
  })

  it('changes the target only on Apply, shows it in Race Control, and undoes it', async () => {
    const { app, target } = await openChat()
    await send(app, 'I would love to run 3h50')
    await app.button('Apply').waitFor()
    await expect.poll(() => cards(app).innerText()).toContain('3:50:00')
    expect(await target()).toBe(14_400)
    expect(await app.accessFaults()).toEqual([])

    await app.button('Apply').click()
    await app.sees('Applied')
    expect(await target()).toBe(13_800)
    await app.tab('Race').click()
    await app.sees('3:50:00')

    await app.tab('Coach').click()
    await app.button('Undo').click()
    await app.sees('Undone')
    await app.synced()
    expect(await target()).toBe(14_400)
  })

  it('takes a follow-up in place of the first proposal, and keeps the thread over a reload', async () => {
    const { app, target } = await openChat()
    await send(app, 'go sub 3:50')
    await app.sees('3:49:59')
    await send(app, 'hmm, 3:56 actually')
    await app.sees('A newer proposal has replaced this one.')
    await app.page.reload()
    await app.button('Apply').click()
    await app.sees('Applied')
    expect(await target()).toBe(14_160)
  })

  it('answers a question with chips, and changes nothing on Dismiss', async () => {
    const { app, target } = await openChat()
    await send(app, 'could I manage 4:05?')
    await app.button('Set my target to 4:05:00').click()
    await app.button('Dismiss').click()
    await app.sees('Dismissed')
    await expect.poll(() => app.button('Apply').count()).toBe(0)
    expect(await target()).toBe(14_400)
  })

  it('shows the sent message at once, and on a 503 keeps the typed text and changes nothing', async () => {
    const { athlete, app } = await openChat()
    await world.server.ok('POST', '/standin/faults', { path: '/chat', status: 503, delayMs: 1500, times: 1 })
    await send(app, 'target 3:45')
    await app.page.getByTestId('user-message').waitFor()
    await app.sees('Coach is offline, try again')
    await expect.poll(() => app.field('Message').inputValue()).toBe('target 3:45')
    expect((await athlete.state()).messages).toEqual([])

    await app.button('Send').click()
    await app.button('Apply').waitFor()
    await expect.poll(() => app.page.getByTestId('user-message').count()).toBe(1)
  })

  it('names the limit for a message over 2,000 characters, and keeps it', async () => {
    const { app } = await openChat()
    await send(app, 'a'.repeat(2001))
    await app.sees('2,000 characters at most')
    await expect.poll(() => app.field('Message').inputValue()).toHaveLength(2001)
  })

  it('applies a day off', async () => {
    const { athlete, app } = await openChat()
    await send(app, 'I can’t train on Saturday')
    await app.button('Apply').click()
    await app.sees('Applied')
    expect((await athlete.state()).daysOff.map(({ date }) => date)).toEqual(['2027-01-09'])
  })

  it('lists every change of a card, and is out of date once the list is no longer true', async () => {
    const { athlete, app } = await openChat()
    await send(app, 'I am travelling from Tuesday to Sunday')
    await app.page.getByRole('button', { name: /^Show all \d+ changes$/ }).click()
    await app.sees('Travel on Sun 10 Jan.')
    expect(await app.accessFaults()).toEqual([])
    await athlete.ok('PUT', '/days-off/2027-01-10')
    await app.button('Apply').click()
    await app.sees('Out of date')
    expect((await athlete.state()).travelDays).toEqual([])
  })
})
