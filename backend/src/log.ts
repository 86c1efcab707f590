/** Logs where a fault arose. Its message is left out, since a driver's message can quote an athlete's data. */
export function logFault(during: string, error: unknown): void {
  if (!(error instanceof Error)) return console.error(`${during} failed.`)
  const code = 'code' in error && typeof error.code === 'string' ? ` ${error.code}` : ''
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
  console.error([`${during} failed: ${error.name}${code}`, ...frames].join('\n'))
}
