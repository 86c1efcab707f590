// The entry of the worker threads when the server runs from source: a thread doesn't inherit the TypeScript loader.
import { register } from 'tsx/esm/api'

register()

export default (await import('./importWorker.ts')).default
