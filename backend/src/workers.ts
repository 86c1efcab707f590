/** Piscina's options for a worker's entry, such as `imports/importWorker`. The build puts each beside the server. */
export function workerEntry(path: string): { filename: string; workerData?: string } {
  const beside = (file: string): string => new URL(`./${file}`, import.meta.url).href
  return import.meta.url.endsWith('.ts')
    ? { filename: beside('sourceWorker.mjs'), workerData: beside(`${path}.ts`) }
    : { filename: beside(`${path.slice(path.lastIndexOf('/') + 1)}.js`) }
}
