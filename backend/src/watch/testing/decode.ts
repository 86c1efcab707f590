import FitParser from 'fit-file-parser'

const KINDS = { active: 'work', rest: 'rest', warmup: 'warmup', cooldown: 'cooldown', recovery: 'recovery' }

function stepOf(message) {
  const { duration_type: type, duration_value: value } = message
  const prefix = message.target_type === 'swim_stroke' ? 'secondary_' : ''
  const [target, low, high] = ['target_type', 'custom_target_value_low', 'custom_target_value_high'].map(
    (field) => message[prefix + field],
  )
  return {
    kind: KINDS[message.intensity],
    ...(type === 'time' && { sec: value / 1000 }),
    ...(type === 'distance' && { m: value / 100 }),
    ...(type === 'reps' && { reps: value }),
    ...(target === 'power' && { watts: [low - 1000, high - 1000] }),
    ...(target === 'heart_rate' && { beats: [low - 100, high - 100] }),
    ...(target === 'speed' && { speed: [low / 1000, high / 1000] }),
  }
}

/** Reads a workout file with its checksums checked, and nests its repeats again. */
export async function decodeWorkout(bytes: Uint8Array) {
  const { messages } = await new FitParser({ force: false }).parseAsync(Buffer.from(bytes))
  const raw = messages.workout_step
  let open: { first: number; step: object }[] = []
  raw.forEach((message, index) => {
    if (message.duration_type !== 'repeat_until_steps_cmplt')
      return open.push({ first: index, step: stepOf(message) })
    const first = message.duration_value
    const steps = open.filter((each) => each.first >= first).map(({ step }) => step)
    open = [
      ...open.filter((each) => each.first < first),
      { first, step: { repeat: message.target_value, steps } },
    ]
  })
  return {
    file: messages.file_id[0],
    workout: messages.workout[0],
    titles: messages.exercise_title,
    raw,
    steps: open.map(({ step }) => step),
  }
}
