import { z } from 'zod'
import { idSchema, instantSchema } from './basics'
import type { Instant } from './basics'

const emailSchema = z
  .string({ error: 'Enter your email address.' })
  .trim()
  .toLowerCase()
  .max(254, 'An email address can have 254 characters at most.')
  .pipe(
    z.email({ pattern: z.regexes.unicodeEmail, error: 'Enter an email address, such as name@example.com.' }),
  )

/** bcrypt reads 72 bytes of a password, so a longer one would be cut without a word. */
export const newPasswordSchema = z
  .string({ error: 'Enter a password.' })
  .min(8, 'A password needs at least 8 characters.')
  .refine((text) => new TextEncoder().encode(text).length <= 72, 'A password can be 72 bytes long at most.')

export const loginSchema = z.object({
  email: emailSchema,
  password: z.string({ error: 'Enter your password.' }).min(1, 'Enter your password.').max(1000),
})

export const registrationSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  disclaimerAccepted: z.literal(true, { error: 'Accept the medical disclaimer to continue.' }),
  /** Only where the server's operator asks for one. */
  signUpCode: z.string({ error: 'A sign-up code is text.' }).trim().optional(),
})

export const connectionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** The name that the athlete gave the key. */
  provider: z.string(),
  status: z.enum(['connected', 'expired', 'revoked']),
  expiresAt: instantSchema,
  lastSyncAt: instantSchema.nullable(),
})
export type Connection = z.infer<typeof connectionSchema>

export const connectionNameSchema = z
  .string({ error: 'Give the connection a name.' })
  .trim()
  .min(1, 'Give the connection a name.')
  .max(60, "A connection's name can have 60 characters at most.")

export function connectionStatus({ status, expiresAt }: Connection, now: Instant): Connection['status'] {
  return status === 'connected' && expiresAt <= now ? 'expired' : status
}

export const entitlementSchema = z.object({
  userId: idSchema,
  premium: z.boolean(),
  expiresAt: instantSchema.nullable(),
})
export type Entitlement = z.infer<typeof entitlementSchema>

export function isPremium(entitlement: Entitlement, now: Instant): boolean {
  return entitlement.premium && (entitlement.expiresAt === null || entitlement.expiresAt > now)
}
