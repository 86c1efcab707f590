import { searchLibrary, sizeAsked, suitsDistance } from '@coach/engine/library'
import { readShorthand, shorthandContext } from '@coach/engine/own'
import {
  Refusal,
  shorthandSchema,
  sportSchema,
  stepSchema,
  templateSchema,
  wholeNumber,
  zoneSchema,
} from '@coach/engine/records'
import { z } from 'zod'
import { route } from '../http/route'

/** A filter is read in any letter case, and an empty one is no filter. */
function filter<Value>(schema: z.ZodType<Value, string>): z.ZodType<Value | undefined> {
  return z
    .string({ error: 'Give each filter once.' })
    .transform((text) => text.trim().toLowerCase() || undefined)
    .pipe(schema.optional())
    .optional()
}

const numeric = z.string().transform(Number)

export const listTemplates = route({
  method: 'GET',
  path: '/templates',
  summary: 'Search the session library. Gives every match, best first',
  query: z.object({
    q: z.string({ error: 'Give the search text once.' }).optional(),
    sport: filter(z.string().pipe(sportSchema)),
    zone: filter(numeric.pipe(zoneSchema)),
    maxMin: filter(numeric.pipe(wholeNumber('maxMin', 0, 100_000, 'minutes'))),
  }),
  answer: z.array(templateSchema.extend({ distanceM: z.number().optional() })),
  async handle(call) {
    const { templates } = (await call.read()).state
    const { matches, passedOver } = searchLibrary({ ...call.query, own: templates })
    if (passedOver.length > 0)
      call.reply.header('x-passed-over', passedOver.map(encodeURIComponent).join(','))
    const { metres } = sizeAsked(call.query.q ?? '')
    return matches.map((match) =>
      metres && suitsDistance(match, metres) ? { ...match, distanceM: metres } : match,
    )
  },
})

export const readTemplate = route({
  method: 'POST',
  path: '/templates/read',
  summary: 'Read a session as athletes write it, without saving it',
  body: shorthandSchema,
  answer: z.object({ steps: z.array(stepSchema) }),
  async handle(call) {
    const { sport, text } = call.body
    const read = readShorthand(text, shorthandContext((await call.read()).state, sport))
    if (!read.ok) throw new Refusal(read.message, 'invalid', 'text')
    return { steps: read.steps }
  },
})
