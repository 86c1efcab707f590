/** What a step is called that has no words of its own. */
export const KIND_LABELS = { warmup: 'Warm up', recovery: 'Recover', rest: 'Rest', cooldown: 'Cool down' }
