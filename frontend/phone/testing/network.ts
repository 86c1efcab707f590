import { AxiosError } from 'axios'
import type { AxiosAdapter } from 'axios'
import { File } from 'expo-file-system'

export const network = { isOffline: false, kills: 0 }

/** A phone's networking reads each file of a form from its address. */
async function bodyOf(data) {
  if (!(data instanceof FormData)) return data
  const form = new outside.FormData()
  for (const { fieldName, string, uri, name } of data.getParts()) {
    if (uri) form.append(fieldName, new outside.Blob([Buffer.from(await new File(uri).bytes())]), name)
    else form.append(fieldName, string)
  }
  return form
}

const call: AxiosAdapter = async (config) => {
  const { baseURL, url, params = {}, method, data, responseType, validateStatus } = config
  const query = Object.entries(params).flatMap(([key, value]) =>
    value == null ? [] : `${key}=${encodeURIComponent(value)}`,
  )
  const headers = config.headers.toJSON()
  if (data instanceof FormData) delete headers['Content-Type']
  const request = { method: method.toUpperCase(), headers, body: await bodyOf(data) }
  const answer = network.isOffline
    ? null
    : await outside.fetch(`${baseURL}${url}?${query.join('&')}`, request).catch(() => null)
  if (!answer) throw new AxiosError('Network Error', 'ERR_NETWORK', config)
  const response = {
    config,
    status: answer.status,
    statusText: answer.statusText,
    headers: Object.fromEntries(answer.headers),
    data: await (responseType === 'arraybuffer' ? answer.arrayBuffer() : answer.text()),
  }
  if (!validateStatus(answer.status)) throw new AxiosError('Refused', undefined, config, null, response)
  return response
}

/** Takes the place of a phone's XMLHttpRequest, and really calls the stand-in. A killed app gets no answer. */
export const sendCall: AxiosAdapter = (config) => {
  const { kills } = network
  return call(config).finally(() => kills === network.kills || new Promise(() => {}))
}
