import { WRITE_ROUTES } from '@coach/engine/writes'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import type { QueuedWrite } from '../services/writes'
import { HeldNetwork } from './testing/heldNetwork'
import { schedule, someWrite } from './testing/schedule'
import type { Step } from './testing/schedule'
import { standInForSuite } from './testing/suite'
import { idle, TestDevice } from './testing/testDevice'

const SCHEDULES = Number(process.env.FAULT_SCHEDULES ?? 1000)
const SEED = Number(process.env.FAULT_SEED ?? 7)
const SUNDAY = '2027-01-10'
const { server } = await standInForSuite()
const setServerClock = (instant: string) => server.services.time.set(Date.parse(instant))

/** One athlete's two devices, and a record of what they did and were told. */
class Trial {
  readonly network = new HeldNetwork()
  readonly devices = [new TestDevice(server.url), new TestDevice(server.url)]
  readonly made: QueuedWrite[][] = [[], []]
  readonly refusedIds = new Set<string>()

  constructor(readonly account) {}

  async start(lagMs: number) {
    for (const [index, device] of this.devices.entries()) {
      device.nowMs = Date.parse(`${SUNDAY}T08:00:00Z`) - index * lagMs
      await (await device.launch()).signIn(this.account)
      device.network = this.network.hold
    }
  }

  async take({ device: index, action, fate, pick }: Step) {
    const device = this.devices[index]
    for (const each of this.devices) each.nowMs += 7
    if (action === 'call') await this.network.moveOn(pick, fate)
    else if (action === 'restart') await device.launch()
    else if (!device.root.account.userId) void device.app.account.signIn(this.account)
    else if (action === 'wait') await Promise.all(this.devices.map((each) => each.pass(pick)))
    else if (action === 'signOut') await device.app.account.signOut()
    else if (device.athlete && device.app.write(...someWrite(device.athlete, SUNDAY, pick)).ok) {
      this.made[index].push(device.root.queue.writes.at(-1))
    }
    await idle()
    this.noteRefusals()
    this.expectOwnSessionsShown()
  }

  /** Mends the network, and lets both devices sign in, send what they hold, and hear of each other's writes. */
  async recover() {
    for (const device of [...this.devices, ...this.devices]) {
      await this.network.drain()
      void (device.root.account.userId ? device.app.wake() : device.app.account.signIn(this.account))
      await this.network.drain()
      this.noteRefusals()
    }
  }

  /** The added sessions that nobody has deleted or undone, and that were not refused. */
  addedIds(writes: QueuedWrite[]) {
    const deleted = this.made
      .flat()
      .flatMap(({ type, payload }) =>
        type === 'sessionDeleted' ? payload.sessionId : (payload.changeId ?? []),
      )
    return writes
      .filter(({ type, id }) => type === 'sessionAdded' && !deleted.includes(id) && !this.refusedIds.has(id))
      .map(({ id }) => id)
  }

  private noteRefusals() {
    for (const device of this.devices) for (const { id } of device.root.problems) this.refusedIds.add(id)
  }

  /** At no moment does a screen lose what was added on it. A day off from the other device may refuse one. */
  private expectOwnSessionsShown() {
    for (const [index, { athlete }] of this.devices.entries()) {
      const shownIds = athlete?.sessions.map(({ id }) => id)
      const safe = this.made[index].filter(({ payload }) => payload.date === SUNDAY)
      if (shownIds) expect(shownIds).toEqual(expect.arrayContaining(this.addedIds(safe)))
    }
  }
}

/** What an undo gives back depends on the order of arrival, so a fact that was undone is not judged. */
function expectLastWritesWon(state, applied: QueuedWrite[]) {
  // The sort is stable, so a tie goes to the later arrival.
  const byTime = applied.toSorted((a, b) => Date.parse(a.at) - Date.parse(b.at))
  const undoneIds = applied.map(({ payload }) => payload.changeId)
  const expectLast = (actual, valueOf, initial) => {
    const writes = byTime.filter((write) => valueOf(write) !== undefined)
    if (!writes.some(({ id }) => undoneIds.includes(id)))
      expect(actual).toBe(writes.map(valueOf).at(-1) ?? initial)
  }
  expectLast(state.checkins[0]?.sleepMin, ({ payload }) => payload.sleepMin, undefined)
  expectLast(state.profile.weightKg, ({ payload }) => payload.weightKg, null)
  expectLast(state.profile.fixedSessions.length, ({ payload }) => payload.fixedSessions?.length, 0)
  expectLast(state.goal.targetTimeSec, ({ payload }) => payload.targetTimeSec, null)
  expectLast(state.goal.expectedTempC, ({ payload }) => payload.expectedTempC, null)
  expectLast(state.daysOff.length, ({ type }) => ({ dayOffTaken: 1, dayOffUndone: 0 })[type], 0)
}

it(
  `loses and doubles no write in ${SCHEDULES} schedules of faults, and the devices end equal`,
  { timeout: 900_000 },
  async () => {
    const totals = { applied: 0, refused: 0 }
    const typesApplied = new Set<string>()
    const property = fc.asyncProperty(schedule, async ({ steps, lagMs, endsOnMonday }) => {
      setServerClock(`${SUNDAY}T05:00:00Z`)
      const trial = new Trial(await server.onboard())
      const before = await trial.account.state()
      setServerClock(`${SUNDAY}T20:00:00Z`)
      await trial.start(lagMs)
      for (const step of steps) await trial.take(step)
      if (endsOnMonday) {
        setServerClock('2027-01-11T20:00:00Z')
        for (const device of trial.devices) device.nowMs += 86_400_000
      }
      await trial.recover()

      const state = await trial.account.state()
      const made = trial.made.flat()
      const applied = state.writeIds.flatMap((id) => made.filter((write) => write.id === id))
      const isTaken = ({ id }) => !trial.refusedIds.has(id)
      for (const own of trial.made) {
        expect(applied.filter((write) => own.includes(write) && isTaken(write))).toEqual(own.filter(isTaken))
      }
      // Each write raises the revision once, and so may the turn of the week.
      expect(state.revision - before.revision - applied.length).toBeOneOf(endsOnMonday ? [0, 1] : [0])
      expectLastWritesWon(state, applied)
      expect(state.sessions.map(({ id }) => id)).toEqual(expect.arrayContaining(trial.addedIds(made)))
      for (const write of made) if (write.type === 'sessionDone') expect(applied).toContain(write)
      for (const device of trial.devices) {
        const { revision, writeIds, stamps } = state
        expect({ ...device.athlete, revision, writeIds, stamps }).toEqual(state)
        expect(device.storedWrites).toEqual([])
        expect(device.reports.filter(({ message }) => !message.includes(' failed: '))).toEqual([])
        device.kill()
      }
      const { answers } = trial.network
      expect(answers.filter(({ status }) => status === 0 || status >= 500)).toEqual([])
      const brokeARule = answers
        .filter(({ status }) => [400, 404, 409].includes(status))
        .map(({ writeId }) => writeId)
      expect(brokeARule).toEqual(expect.arrayContaining([...trial.refusedIds]))
      for (const { type } of applied) typesApplied.add(type)
      totals.applied += applied.length
      totals.refused += trial.refusedIds.size
    })
    await fc.assert(property, { seed: SEED, numRuns: SCHEDULES, endOnFailure: true })
    // A new setup or goal and a pause replace the plan that the other writes are judged on.
    const expected = Object.keys(WRITE_ROUTES).filter(
      (type) => !/^(onboarded|goalStarted|episode)/.test(type),
    )
    if (SCHEDULES >= 1000) expect([...typesApplied].sort()).toEqual(expected.sort())
    expect(totals.applied).toBeGreaterThan(SCHEDULES * 4)
    expect(totals.refused).toBeLessThan(totals.applied / 20)
  },
)
