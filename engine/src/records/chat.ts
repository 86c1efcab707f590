import { z } from 'zod'
import { daySchema, idSchema, instantSchema } from './basics'
import { performanceSchema, targetTimeSchema } from './goal'
import { episodeSchema } from './health'

export const LONGEST_MESSAGE = 2000
export const COACH_OFFLINE = 'Coach is offline, try again'

export const messageTextSchema = z
  .string({ error: 'A message must be text.' })
  .trim()
  .min(1, 'Write a message first.')
  .max(LONGEST_MESSAGE, 'That message is too long. A message can have 2,000 characters at most.')

/** A write that waits for Apply. Its payload is checked then, as any write's is. */
const heldWriteSchema = z.object({ type: z.string(), payload: z.record(z.string(), z.unknown()) })

/** Any list of writes, or the short form of a common one. */
const proposedChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('targetTime'), targetTimeSec: targetTimeSchema.nullable() }),
  z.object({ type: z.literal('result'), ...performanceSchema.shape, date: daySchema }),
  z.object({ type: z.literal('dayOff'), dates: z.array(daySchema) }),
  z.object({ type: z.literal('travel'), dates: z.array(daySchema) }),
  z.object({ type: z.literal('move'), sessionId: idSchema, date: daySchema }),
  z.object({ type: z.literal('swap'), sessionId: idSchema, templateId: idSchema, durationMin: z.number() }),
  z.object({
    type: z.literal('episode'),
    kind: episodeSchema.shape.kind,
    start: daySchema,
    symptoms: z.array(z.string()),
  }),
  z.object({ type: z.literal('writes'), writes: z.array(heldWriteSchema) }),
])
export type ProposedChange = z.infer<typeof proposedChangeSchema>

export const messageSchema = z.object({
  id: idSchema,
  userId: idSchema,
  role: z.enum(['user', 'coach']),
  text: z.string(),
  createdAt: instantSchema,
  proposedChange: proposedChangeSchema.nullable(),
  /** A fingerprint of the target or the sessions that the proposal names, as they were. */
  proposedAgainst: z.string().nullable(),
  /** Everything that the proposal changes, a sentence each. */
  effects: z.array(z.string()).optional(),
  applied: z.boolean(),
  /** The id of the write that applied it, which `changeUndone` takes back. */
  changeId: idSchema.optional(),
  undone: z.boolean().optional(),
  dismissed: z.boolean(),
  /** Readable without premium: safety advice is never behind the paywall. */
  isFree: z.boolean(),
  /** The coach declines, or asks what was meant. */
  isUnsure: z.boolean().optional(),
  /** Replies that the athlete can tap. */
  chips: z.array(z.string()),
  /** The time under discussion, which a follow-up such as "ok, do it" refers to. */
  discussedSec: z.number().nullable(),
  /** What the coach was speaking of, which decides how a short answer such as "45 minutes" is read. */
  topic: z.enum(['target', 'assessment', 'plan', 'planQuestion', 'resultQuestion']).nullable(),
})
export type ChatMessage = z.infer<typeof messageSchema>

type MessageCore = Pick<ChatMessage, 'id' | 'userId' | 'role' | 'text' | 'createdAt'>

export function newMessage(fields: MessageCore & Partial<ChatMessage>): ChatMessage {
  return {
    proposedChange: null,
    proposedAgainst: null,
    applied: false,
    dismissed: false,
    isFree: false,
    isUnsure: false,
    chips: [],
    discussedSec: null,
    topic: null,
    ...fields,
  }
}
