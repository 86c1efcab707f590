import { readdirSync } from 'node:fs'
import { z } from 'zod'
import { dataFile, once, readData } from '../data'
import { anywhere } from '../language/pattern'

const anyOf = (words: string): RegExp => anywhere(words.replaceAll(', ', '|'))

const entrySchema = z.strictObject({
  /** The topic's plainest wording, which is also its chip. */
  ask: z.string(),
  say: z.string().optional(),
  /** The function in `ANSWERS` that answers from the athlete's state, after any `say`. */
  then: z.string().optional(),
  /** The session or sport that the function is to speak of, where the message names none. */
  of: z.string().optional(),
  /** Words that rule the topic out, however alike the message is: "I used to", for a change of hours. */
  unless: z.string().transform(anyOf).optional(),
  /** Words of which the message must have one. */
  needs: z.string().transform(anyOf).optional(),
  /** What a question about a change gets in place of its card. */
  asked: z.string().optional(),
  like: z.string().transform((lines) => lines.trim().split('\n')),
})

export type Topic = z.infer<typeof entrySchema> & {
  /** Its folder and its file. Topics that share one also share what their examples have in common. */
  areas: string[]
}

export const allTopics = once((): Topic[] =>
  readdirSync(dataFile('topics')).flatMap((folder) =>
    readdirSync(dataFile(`topics/${folder}`)).flatMap((file) =>
      entrySchema
        .array()
        .parse(readData(`topics/${folder}/${file}`))
        .map((entry) => ({ ...entry, areas: [folder, `${folder}/${file}`] })),
    ),
  ),
)
