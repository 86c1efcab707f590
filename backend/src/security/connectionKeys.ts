import { createHash, randomBytes } from 'node:crypto'

const PREFIX = 'import_'

export const newConnectionKey = (): string => PREFIX + randomBytes(32).toString('base64url')

export const isConnectionKey = (credential: string): boolean => credential.startsWith(PREFIX)

/** A key is random and long, so a fast hash is enough. */
export const hashConnectionKey = (key: string): string => createHash('sha256').update(key).digest('hex')
