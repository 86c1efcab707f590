/** The code that Node and the database drivers give an error, or ''. */
export const codeOf = (error: unknown): string =>
  error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : ''

/** Logs where a fault arose. Its message is left out, since a driver's message can quote an athlete's data. */
export function logFault(during: string, error: unknown): void {
  if (!(error instanceof Error)) return console.error(`${during} failed.`)
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
  console.error([`${during} failed: ${error.name} ${codeOf(error)}`.trimEnd(), ...frames].join('\n'))
}
