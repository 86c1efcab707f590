import { codeOf } from './log'

const REASONS: [RegExp, string][] = [
  [/^(?:SQLITE_READONLY|SQLITE_CANTOPEN|EACCES|EPERM|EROFS)/, 'this user may not write there'],
  [/^SQLITE_(?:CORRUPT|NOTADB)/, 'the file is damaged, or is not a database'],
  [/^(?:SQLITE_FULL|ENOSPC)$/, 'the disk is full'],
  [/^(?:EEXIST|ENOTDIR)$/, 'it is not a folder'],
  [/^ECONNREFUSED$/, 'the connection was refused. Is MariaDB running there?'],
  [/^(?:ENOTFOUND|EAI_AGAIN)$/, 'its host name is not known'],
  [/^EADDRNOTAVAIL$/, 'it is not an address of this machine'],
  [/^ETIMEDOUT$/, 'the database does not answer'],
]

/** A library's error as one that tells the operator which setting to look at. */
export function blame(setting: string, error: unknown): Error {
  const known = REASONS.find(([codes]) => codes.test(codeOf(error)))?.[1]
  const reason = known ?? ((error instanceof Error && error.message) || codeOf(error))
  return new Error(`${setting} cannot be used: ${reason.replace(/(?<![.?])$/, '.')}`, { cause: error })
}

export async function blaming<Result>(
  setting: string,
  work: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await work()
  } catch (error) {
    throw blame(setting, error)
  }
}
