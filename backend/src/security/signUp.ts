import { createHash, timingSafeEqual } from 'node:crypto'
import { Refusal } from '@coach/engine/records'

/** A code is passed on by word of mouth, so letter case, spaces and dashes don't count. */
const digestOf = (code: string): Buffer =>
  createHash('sha256').update(code.toLowerCase().replace(/[\s-]/g, '')).digest()

export function checkSignUpCode(required: string | null, typed: string | undefined): void {
  if (required === null || (typed && timingSafeEqual(digestOf(required), digestOf(typed)))) return
  const message = typed
    ? 'That sign-up code is not right. Check it with whoever runs this server.'
    : 'This server needs a sign-up code. Ask whoever runs it.'
  throw new Refusal(message, 'invalid', 'signUpCode')
}
