// Loads the worker when the server runs from source, since a thread starts without the TypeScript loader.
import { register } from 'tsx/esm/api'

register()

export default (await import('./weeklyWorker.ts')).default
