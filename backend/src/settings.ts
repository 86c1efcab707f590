import { homedir } from 'node:os'
import { join, resolve } from 'node:path'
import { z } from 'zod'

export interface Settings {
  port: number
  host: string
  dataDir: string
  /** Selects MariaDB. */
  databaseUrl: string | null
  /** `local` accepts test purchases. */
  billing: 'local' | 'none'
  webDir: string | null
  /** Without it, anyone can register. */
  signUpCode: string | null
  signingKey: string | null
  corsOrigins: string[]
  /** The addresses of proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[]
  hasRateLimits: boolean
  passwordCost: number
  /** Keeps its data in memory, and has the routes that set the clock and inject faults. */
  standin: boolean
  hasSampleAccount: boolean
}

export const DEFAULT_SETTINGS: Settings = {
  port: 3000,
  host: '127.0.0.1',
  dataDir: join(homedir(), '.adaptive-training-coach'),
  databaseUrl: null,
  billing: 'none',
  webDir: null,
  signUpCode: null,
  signingKey: null,
  corsOrigins: [],
  trustedProxies: [],
  hasRateLimits: true,
  passwordCost: 11,
  standin: false,
  hasSampleAccount: false,
}

/** The stand-in has no real data to guard, and must never reach the database of a real server. */
export const STANDIN_SETTINGS: Partial<Settings> = {
  standin: true,
  databaseUrl: null,
  signingKey: null,
  billing: 'local',
  hasRateLimits: false,
  passwordCost: 4,
}

// No shell expands a ~ that stands in a .env file.
const path = z.string().transform((text) => resolve(text.replace(/^~(?=$|[\\/])/, () => homedir())))
const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean))
const oneOf = <const Word extends string>(...words: [Word, ...Word[]]): z.ZodType<Word, string> =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(words, { error: `must be ${words.join(' or ')}` }))
const PORT_RANGE = 'must be a whole number from 0 to 65535'

const environmentSchema = z
  .object({
    PORT: z.string().regex(/^\d+$/, PORT_RANGE).transform(Number).pipe(z.number().max(65535, PORT_RANGE)),
    HOST: z.string(),
    DATA_DIR: path,
    DATABASE_URL: z.url({
      protocol: /^(mysql|mariadb)$/,
      error: 'must look like mysql://user:password@host/name',
    }),
    BILLING: oneOf('local', 'none'),
    WEB_DIR: path,
    SIGNUP_CODE: z.string(),
    SIGNING_KEY: z.string().min(32, 'must have at least 32 characters'),
    CORS_ORIGINS: list,
    TRUSTED_PROXIES: list,
    RATE_LIMITS: oneOf('on', 'off'),
  })
  .partial()

/** An empty variable counts as unset. */
export function settingsFrom(environment: NodeJS.ProcessEnv): Settings {
  const parsed = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
    ),
  )
  if (!parsed.success) {
    throw new Error(
      parsed.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`).join('\n'),
    )
  }
  const given = parsed.data
  return {
    ...DEFAULT_SETTINGS,
    port: given.PORT ?? DEFAULT_SETTINGS.port,
    host: given.HOST ?? DEFAULT_SETTINGS.host,
    dataDir: given.DATA_DIR ?? DEFAULT_SETTINGS.dataDir,
    databaseUrl: given.DATABASE_URL ?? null,
    billing: given.BILLING ?? DEFAULT_SETTINGS.billing,
    webDir: given.WEB_DIR ?? null,
    signUpCode: given.SIGNUP_CODE ?? null,
    signingKey: given.SIGNING_KEY ?? null,
    corsOrigins: given.CORS_ORIGINS ?? [],
    trustedProxies: given.TRUSTED_PROXIES ?? [],
    hasRateLimits: given.RATE_LIMITS !== 'off',
  }
}
