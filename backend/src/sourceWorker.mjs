// Loads a worker when the server runs from source, since a thread starts without the TypeScript loader.
import { workerData } from 'piscina'
import { register } from 'tsx/esm/api'

register()

export default (await import(workerData)).default
