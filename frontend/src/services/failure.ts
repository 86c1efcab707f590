import { isAxiosError } from 'axios'

export interface Failure {
  /** Null when the server gave no answer. */
  status: number | null
  message: string
  /** The field at fault, where the server names one. */
  field?: string
  isAccountDeleted?: boolean
}

const UNREACHABLE = 'The server cannot be reached. Check your connection and try again.'
const UNEXPLAINED = 'The server could not do that just now. Try again in a moment.'

/** What went wrong with a call, in words for the athlete. */
export function failureOf(error: unknown): Failure {
  const response = isAxiosError<Partial<Failure> | null>(error) ? error.response : undefined
  if (!response) return { status: null, message: UNREACHABLE }
  const { message, field, isAccountDeleted } = response.data ?? {}
  return {
    status: response.status,
    message: typeof message === 'string' ? message : UNEXPLAINED,
    field,
    isAccountDeleted,
  }
}

/** Whether the same call may succeed later, as opposed to the server having said no. */
export function isTemporary({ status }: Failure): boolean {
  return status === null || status < 400 || status === 408 || status === 429 || status >= 500
}

/** How long the server asked to be left alone, or 0. */
export function retryAfterMs(error: unknown): number {
  const seconds = isAxiosError(error) ? Number(error.response?.headers['retry-after']) : 0
  return seconds > 0 ? seconds * 1000 : 0
}
