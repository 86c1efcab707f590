import { newPasswordSchema, Refusal } from '@coach/engine/records'
import bcrypt from 'bcrypt'

/** The list leaves out what a pattern finds: a short group repeated, or a run along the digits or the alphabet. */
const REPEATED = /^(?=.{0,16}$)(.{1,4})\1+.?$/
const RUNS = '01234567890 09876543210 abcdefghijklmnopqrstuvwxyz'

/** The list is loaded on first use, and only new passwords are checked, so nobody is locked out. */
export async function refuseCommonPassword(password: string, field: string): Promise<void> {
  const { dictionary } = await import('@zxcvbn-ts/language-common')
  const plain = password.toLowerCase().trim()
  if (dictionary['passwords-common'].includes(plain) || REPEATED.test(plain) || RUNS.includes(plain))
    throw new Refusal(
      'That password is too common, so it is easy to guess. Choose another.',
      'invalid',
      field,
    )
}

export function hashPassword(password: string, cost: number): Promise<string> {
  return bcrypt.hash(password, cost)
}

/** An unknown account takes as long as a wrong password, so the time tells nothing. */
export async function isPasswordRight(
  password: string,
  hash: string | undefined,
  cost: number,
): Promise<boolean> {
  if (hash !== undefined)
    return (await bcrypt.compare(password, hash)) && newPasswordSchema.safeParse(password).success
  await hashPassword(password, cost)
  return false
}
