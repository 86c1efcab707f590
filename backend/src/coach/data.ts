import { readFileSync } from 'node:fs'
import { load } from 'js-yaml'

/** The build copies this folder beside the bundle. */
export const dataFile = (path: string): URL => new URL(`./data/${path}`, import.meta.url)

export const readData = <Shape>(path: string): Shape => load(readFileSync(dataFile(path), 'utf8')) as Shape

export const wordsIn = (list: string): string[] => list.split(' ')

/** The topics are read for the first message, so a server starts without them. */
export function once<Value>(read: () => Value): () => Value {
  let value: Value | undefined
  return () => (value ??= read())
}
