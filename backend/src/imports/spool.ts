import { randomUUID } from 'node:crypto'
import { open, unlink, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

export interface Spooled {
  fd: number
  size: number
}

/** Keeps a stream on disk while `work` runs. The file has no name, so not even a crash leaves positions behind. */
export async function withSpool<Result>(
  chunks: AsyncIterable<Buffer>,
  work: (file: Spooled) => Promise<Result>,
): Promise<Result> {
  const path = join(tmpdir(), `coach-upload-${randomUUID()}`)
  const file = await open(path, 'wx+', 0o600)
  try {
    await unlink(path)
    await writeFile(file, chunks)
    return await work({ fd: file.fd, size: (await file.stat()).size })
  } finally {
    await file.close()
  }
}
