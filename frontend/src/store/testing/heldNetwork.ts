import type { Step } from './schedule'
import { answering, idle, offline, online } from './testDevice'
import type { Network } from './testDevice'

type Fate = Step['fate']

/** Holds every call until the test moves it on, so that a seed fixes the order of all that happens. */
export class HeldNetwork {
  readonly held: ((fate: Fate) => unknown)[] = []
  /** What the server really answered, with the id of the write if the call was one. */
  readonly answers: { status: number; writeId: unknown }[] = []

  readonly hold: Network = (call) =>
    new Promise((resolve, reject) => {
      const answerWith = (network: Network) => network(call).then(resolve, reject)
      const deliver = async () => {
        const answer = online(call)
        const status = (await answer.catch((error) => error.response))?.status ?? 0
        this.answers.push({ status, writeId: call.headers['Idempotency-Key'] })
        return () => answer.then(resolve, reject)
      }
      this.held.push(async (fate) => {
        if (fate === 'ok') return (await deliver())()
        if (fate === 'slow') return this.held.push(await deliver())
        if (fate === 'lostReply') await deliver()
        if (fate === 'late') this.held.push(deliver)
        return answerWith(Number(fate) ? answering(Number(fate)) : offline)
      })
    })

  async moveOn(pick: number, fate: Fate) {
    await this.held.splice(pick % this.held.length, 1)[0]?.(fate)
    await idle()
  }

  async drain() {
    await idle()
    while (this.held.length > 0) await this.moveOn(0, 'ok')
  }
}
