import { SaxesParser } from 'saxes'
import { Refusal } from '@coach/engine/records'
import { DEEPEST_XML } from './limits'
import type { Summary } from './summary'

/** Takes a document's elements as they stream past, so that no track is held. Names come without their prefix. */
export interface XmlReader {
  open(name: string, attributes: Record<string, string>): void
  close(name: string, text: string, parents: readonly string[]): void
  finish(): Summary[]
}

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

/** Reads a document with the reader that `readerFor` gives for its root element. */
export function readXml(bytes: Buffer, readerFor: (root: string) => XmlReader): Summary[] {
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

  // Strava's export puts spaces before the XML declaration, which XML forbids.
  parser.write(new TextDecoder().decode(bytes).trimStart()).close()
  return reader?.finish() ?? []
}
