import { buffer } from 'node:stream/consumers'
import { promisify } from 'node:util'
import { gunzipSync } from 'node:zlib'
import yauzl from 'yauzl'
import type { Entry, Options, ZipFile } from 'yauzl'
import { Refusal } from '@coach/engine/records'
import { MEGABYTE, MOST_ENTRIES, MOST_FILE_BYTES, MOST_UNPACKED_BYTES, OverLimit } from './limits'
import { CUT_OFF } from './recording'

/** What one upload may still unpack. */
export class Allowance {
  private bytes = MOST_UNPACKED_BYTES
  private entries = MOST_ENTRIES

  spendBytes(count: number): void {
    this.bytes -= count
    if (this.bytes < 0) {
      throw new OverLimit(
        `Unpacked, this archive is over the limit of ${MOST_UNPACKED_BYTES / MEGABYTE} MB. Split it up.`,
      )
    }
  }

  spendEntries(count: number): void {
    this.entries -= count
    if (this.entries < 0)
      throw new OverLimit(`This archive is over the limit of ${MOST_ENTRIES} files. Split it up.`)
  }
}

const UNPACKS_TOO_LARGE = `Unpacked, this file is over the limit of ${MOST_FILE_BYTES / MEGABYTE} MB.`

/** Folders, macOS's shadow files, and the photos and tables in a platform's export are not worth unpacking. */
const NEVER_AN_ACTIVITY = /\/$|(?:^|\/)(?:__MACOSX\/|\._)|\.(?:jpe?g|png|heic|mp4|mov|csv|json|pdf)$/i

export const isGzip = (bytes: Buffer): boolean => bytes[0] === 0x1f && bytes[1] === 0x8b
export const isZip = (bytes: Buffer): boolean =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] ?? 255) < 8

export function gunzip(bytes: Buffer, allowance: Allowance): Buffer {
  let unpacked: Buffer
  try {
    unpacked = gunzipSync(bytes, { maxOutputLength: MOST_FILE_BYTES })
  } catch (error) {
    if (!(error instanceof RangeError)) throw new Refusal(CUT_OFF)
    allowance.spendBytes(MOST_FILE_BYTES)
    throw new Refusal(UNPACKS_TOO_LARGE)
  }
  allowance.spendBytes(unpacked.length)
  return unpacked
}

export interface ZipEntry {
  name: string
  unpack: () => Promise<Buffer>
}

const openZip = promisify<Buffer, Options, ZipFile>(yauzl.fromBuffer)

function listEntries(zip: ZipFile): Promise<Entry[]> {
  const entries: Entry[] = []
  return new Promise((resolve, reject) => {
    zip.on('entry', (entry: Entry) => {
      if (!NEVER_AN_ACTIVITY.test(entry.fileName)) entries.push(entry)
      zip.readEntry()
    })
    zip.on('end', () => resolve(entries))
    zip.on('error', reject)
    zip.readEntry()
  })
}

function damaged(): never {
  throw new Refusal(CUT_OFF)
}

/** Sizes are checked before anything is unpacked, and yauzl stops an entry that outgrows the size that it stated. */
export async function zipEntries(bytes: Buffer, allowance: Allowance): Promise<ZipEntry[]> {
  const zip = await openZip(bytes, { lazyEntries: true }).catch(damaged)
  allowance.spendEntries(zip.entryCount)
  const entries = await listEntries(zip).catch(damaged)
  const fits = (entry: Entry): boolean => entry.uncompressedSize <= MOST_FILE_BYTES
  allowance.spendBytes(entries.filter(fits).reduce((sum, entry) => sum + entry.uncompressedSize, 0))
  const openEntry = promisify<Entry, NodeJS.ReadableStream>(zip.openReadStream.bind(zip))
  return entries.map((entry) => ({
    name: entry.fileName,
    async unpack() {
      if (!fits(entry)) throw new Refusal(UNPACKS_TOO_LARGE)
      if (entry.isEncrypted()) throw new Refusal('This file is locked with a password. Unpack it first.')
      return openEntry(entry).then(buffer).catch(damaged)
    },
  }))
}
