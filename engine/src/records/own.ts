import { z } from 'zod'
import { distanceSchema, instantSchema, sportSchema, wholeNumber } from './basics'
import { singleStepSchema, targetSchema, templateSchema } from './template'
import type { Step } from './template'

export const LONGEST_SHORTHAND = 2000
export const LONGEST_LABEL = 80
export const LONGEST_NAME = 60
export const MOST_NESTING = 3
export const MOST_REPEATS = 100
export const MOST_REPS = 500
export const MOST_WRITTEN_STEPS = 80

/** A session that the athlete wrote. It is a family of its own, with one level. */
export const ownTemplateSchema = templateSchema.extend({
  /** As it was typed. Null where it was given as steps. */
  text: z.string().nullable(),
  createdAt: instantSchema,
})
export type OwnTemplate = z.infer<typeof ownTemplateSchema>

const givenStepSchema = singleStepSchema
  .omit({ heartRate: true })
  .extend({
    label: z
      .string()
      .trim()
      .max(LONGEST_LABEL, `A label can have ${LONGEST_LABEL} characters at most.`)
      .default(''),
    sec: wholeNumber('A step’s time', 1, 12 * 3600, 'seconds').optional(),
    m: wholeNumber('A step’s distance', 1, 300_000, 'metres').optional(),
    reps: wholeNumber('A step’s repetitions', 1, MOST_REPS).optional(),
    percent: z.tuple([z.number().min(10).max(310), z.number().min(10).max(310)]).optional(),
    target: targetSchema
      .extend({ low: z.number().min(1), high: z.number().max(2000) })
      .refine(({ low, high }) => low <= high, 'A target’s low end must not be above its high end.')
      .optional(),
  })
  .refine(
    ({ sec, m, reps }) => [sec, m, reps].filter((each) => each !== undefined).length === 1,
    'A step needs exactly one of sec, m and reps.',
  )

/** Written out level by level, so that input of any depth is refused at once. */
function givenSteps(depth: number): z.ZodType<Step[]> {
  const repeat =
    depth > 0 && z.object({ repeat: wholeNumber('A repeat', 1, MOST_REPEATS), steps: givenSteps(depth - 1) })
  const error = `Each step needs a kind, a zone and one of sec, m and reps. Repeats can nest ${MOST_NESTING} deep.`
  return z
    .array(repeat ? z.union([givenStepSchema, repeat], { error }) : givenStepSchema)
    .min(1, 'A session or a repeat needs at least one step.')
    .max(MOST_WRITTEN_STEPS, `A session can have ${MOST_WRITTEN_STEPS} steps at most.`)
}

export const shorthandSchema = z.object({
  sport: sportSchema,
  text: z.string().max(LONGEST_SHORTHAND, `A session can have ${LONGEST_SHORTHAND} characters at most.`),
})

/** An own session as it is saved: `text`, or `steps`. With both, the steps count and the text is kept for editing. */
export const ownDraftSchema = shorthandSchema.partial({ text: true }).extend({
  name: z.string().trim().max(LONGEST_NAME, `A name can have ${LONGEST_NAME} characters at most.`).nullish(),
  steps: givenSteps(MOST_NESTING).optional(),
  /** The race whose pace the `goalPace` steps rehearse, where that is not the goal's. */
  raceDistance: distanceSchema.nullish(),
})
export type OwnDraft = z.infer<typeof ownDraftSchema>
