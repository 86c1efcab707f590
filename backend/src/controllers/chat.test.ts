import { afterAll, describe, expect, it, vi } from 'vitest'
import { exchange } from '../coach'
import { testServer } from '../testing'

vi.mock('../coach', { spy: true })

const server = await testServer()
afterAll(() => server.close())
const premiumAthlete = () => server.onboard({ premium: true, goal: { targetTimeSec: 14_400 } })

describe('POST /chat', () => {
  it('needs premium', async () => {
    const athlete = await server.onboard()
    expect((await athlete.call('POST', '/chat', { text: 'hello' })).status).toBe(402)
  })

  it('answers with a proposal that waits for Apply, and applies it once', async () => {
    const athlete = await premiumAthlete()
    const answer = await athlete.ok('POST', '/chat', { text: 'let’s go for 3h50' })
    expect(answer.proposedChange).toEqual({ type: 'targetTime', targetTimeSec: 13_800 })
    expect(await athlete.state()).toMatchObject({
      goal: { targetTimeSec: 14_400 },
      messages: [{ role: 'user' }, { id: answer.id }],
    })
    expect(await athlete.ok('POST', `/chat/${answer.id}/apply`)).toMatchObject({ applied: true })
    expect((await athlete.state()).goal?.targetTimeSec).toBe(13_800)
    expect((await athlete.call('POST', `/chat/${answer.id}/apply`)).status).toBe(409)
  })

  it('keeps one athlete’s proposals from another', async () => {
    const [owner, other] = [await premiumAthlete(), await premiumAthlete()]
    const { id } = await owner.ok('POST', '/chat', { text: 'target 3:50' })
    expect((await other.call('POST', `/chat/${id}/apply`)).status).toBe(404)
    expect(await owner.ok('POST', `/chat/${id}/dismiss`)).toMatchObject({ dismissed: true, applied: false })
  })

  it('posts a repeated request once', async () => {
    const athlete = await premiumAthlete()
    const send = () => athlete.call('POST', '/chat', { text: 'hello' }, { 'Idempotency-Key': 'one-message' })
    expect((await send()).body).toEqual((await send()).body)
    expect((await athlete.state()).messages).toHaveLength(2)
  })

  it.each([
    [{ text: '   ' }, /Write a message/],
    [{ text: 'a'.repeat(2001) }, /2,000 characters/],
    [{ text: 345 }, /must be text/],
  ])('refuses bad text with its cause (%#)', async (body, cause) => {
    const athlete = await premiumAthlete()
    const { status, body: error } = await athlete.call('POST', '/chat', body)
    expect([status, error.message]).toEqual([400, expect.stringMatching(cause)])
    expect((await athlete.state()).messages).toEqual([])
  })

  it('answers 503 when the coach fails, stores nothing and logs none of the message', async () => {
    const athlete = await premiumAthlete()
    const before = await athlete.state()
    const log = vi.spyOn(console, 'error').mockImplementation(() => {})
    vi.mocked(exchange).mockImplementationOnce((_state, text) => {
      throw new Error(text)
    })
    const { status, body } = await athlete.call('POST', '/chat', { text: 'my knee hurts' })
    expect([status, body.message]).toEqual([503, 'Coach is offline, try again'])
    expect(await athlete.state()).toEqual(before)
    expect(log.mock.calls.join()).toMatch(/^The coach failed(?![^]*knee)/)
    log.mockRestore()
  })
})
