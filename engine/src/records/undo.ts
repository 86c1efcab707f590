import { z } from 'zod'
import { daySchema, idSchema } from './basics'

/** One record of a collection, or one field, that a write changed. */
const replacedSchema = z.object({
  part: z.string(),
  key: z.string(),
  /** Absent where the write created it. */
  before: z.unknown().optional(),
  /** A fingerprint of what the write left, to tell whether it has changed again. */
  after: z.string(),
  /** The planner's work and not the athlete's, so it can be planned anew. */
  isPlanned: z.boolean(),
})
export type Replaced = z.infer<typeof replacedSchema>

/** What a recent write replaced, for taking it back. `id` is the write's. */
export const undoableSchema = z.object({
  id: idSchema,
  day: daySchema,
  replaced: z.array(replacedSchema),
  stampKeys: z.array(z.string()),
})
export type Undoable = z.infer<typeof undoableSchema>
