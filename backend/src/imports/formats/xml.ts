import { StringDecoder } from 'node:string_decoder'
import { SaxesParser } from 'saxes'
import { Refusal } from '@coach/engine/records'
import { DEEPEST_XML } from '../limits'
import type { Recording } from '../recording'

/** Takes a document's elements as they stream past, so that no document is held. Names come without their prefix. */
export interface XmlReader {
  open(name: string, attributes: Record<string, string>): void
  close(name: string, text: string, parents: readonly string[]): void
  finish(): Recording[]
}

const CHUNK_BYTES = 64 * 1024
const HAS_OFFSET = /(?:Z|[+-]\d\d:?\d\d)$/i
const ISO_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d/

/** Both formats state times in UTC, also where an app leaves out the Z. */
export function xmlTime(text: string | undefined): number | undefined {
  const time = text?.trim()
  if (!time) return undefined
  const ms = ISO_TIME.test(time) ? Date.parse(HAS_OFFSET.test(time) ? time : `${time}Z`) : NaN
  if (Number.isNaN(ms)) throw new Refusal(`This file has a time that cannot be read: "${time.slice(0, 40)}".`)
  return ms
}

/** Some apps write numbers with the phone's decimal comma. Neither format groups thousands. */
export function xmlNumber(text: string | undefined): number | undefined {
  if (!text) return undefined
  const value = Number(text.replace(',', '.'))
  return Number.isNaN(value) ? undefined : value
}

/** Whether these bytes begin as XML. Text in a wider encoding than UTF-8 is refused by that name. */
export function isXml(bytes: Buffer): boolean {
  const wide = /^(?:\0*\xfe\xff|\xff\xfe)?\0*<\0(\0\0)?/.exec(bytes.toString('latin1', 0, 12))
  if (wide)
    throw new Refusal(`This file is saved as UTF-${wide[1] ? 32 : 16}. Save it as UTF-8, or export it again.`)
  return bytes.toString('utf8', 0, 1024).trimStart().startsWith('<')
}

/** Reads a document with the reader that `readerFor` gives for its root element. */
export function readXml(bytes: Buffer, readerFor: (root: string) => XmlReader): Recording[] {
  const parser = new SaxesParser()
  const parents: string[] = []
  let reader: XmlReader | undefined
  let text = ''
  let isComplete = false

  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1)
    if (parents.push(name) > DEEPEST_XML)
      throw new Refusal(`This file is nested over ${DEEPEST_XML} levels deep.`)
    reader ??= readerFor(name)
    reader.open(name, tag.attributes)
    text = ''
    isComplete = false
  })
  const keep = (more: string): void => void (text += more)
  parser.on('text', keep)
  parser.on('cdata', keep)
  parser.on('closetag', (tag) => {
    reader?.close(parents.pop() ?? tag.name, text, parents)
    text = ''
    isComplete = parents.length === 0
  })
  parser.on('error', () => {
    if (!isComplete)
      throw new Refusal(`This file is cut off or damaged at line ${parser.line}. Export it again.`)
  })

  const decoder = new StringDecoder()
  // Strava's export puts spaces before the XML declaration, which XML forbids.
  for (let at = bytes.indexOf('<'); at < bytes.length; at += CHUNK_BYTES)
    parser.write(decoder.write(bytes.subarray(at, at + CHUNK_BYTES)))
  parser.close()
  return reader?.finish() ?? []
}
