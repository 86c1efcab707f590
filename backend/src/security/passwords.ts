import { newPasswordSchema } from '@coach/engine/records'
import bcrypt from 'bcrypt'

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
