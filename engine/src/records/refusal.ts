import type { z } from 'zod'

/** The API answers these with 400, 402, 404 and 409. */
export type RefusalKind = 'invalid' | 'premium' | 'missing' | 'conflict'

/** A write that the rules don't allow. Its message is for the athlete to read. */
export class Refusal extends Error {
  constructor(
    message: string,
    readonly kind: RefusalKind = 'invalid',
    /** The dotted path of the field at fault, for showing the message beside it. */
    readonly field: string | null = null,
  ) {
    super(message)
  }
}

/** Parses input, or refuses it with the first problem. */
export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input)
  if (parsed.success) return parsed.data
  const [issue] = parsed.error.issues
  const field = issue?.path.join('.') || null
  const message = issue?.message ?? 'That input is not valid.'
  // The schemas' own messages are sentences that name their field; zod's defaults are neither.
  throw new Refusal(field && !message.endsWith('.') ? `${field}: ${message}.` : message, 'invalid', field)
}

/** What `work` gives, or what it refuses with. */
export function orRefusal<Result>(work: () => Result): Result | Refusal {
  try {
    return work()
  } catch (error) {
    if (error instanceof Refusal) return error
    throw error
  }
}
