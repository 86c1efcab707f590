// The entry of the worker threads. The build bundles it beside the server, as importWorker.js.
export { readUpload as default } from './readUpload'
