import axios from 'axios'
import { expect, it } from 'vitest'
import { answering, offline } from '../store/testing/testDevice'
import { reportFailedCalls, withoutMessage } from './crashReports'

async function reportOf(adapter, method, url) {
  const reports = []
  const api = axios.create({ adapter, headers: { Authorization: 'Bearer secret' } })
  reportFailedCalls(api, { setUserId() {}, record: (error) => reports.push(error) })
  await expect(api.request({ method, url, data: { symptoms: ['chest pain'] } })).rejects.toThrow()
  expect(reports.map((report) => Object.keys(report))).toEqual([[]])
  return reports[0].message
}

it.each([
  [answering(500), 'post', '/health-episodes/abc/end', 'A call to the plan failed: 500'],
  [answering(400), 'put', '/checkins/2027-01-04', 'A call to the plan failed: 400'],
  [answering(503), 'post', '/chat/abc/apply', 'POST /chat failed: 503'],
  [offline, 'get', '/state?day=2027-01-04', 'GET /state failed: ERR_NETWORK'],
])(
  'reports a failed call with no body, token, id, date or hint of illness (%#)',
  async (adapter, method, url, report) => {
    expect(await reportOf(adapter, method, url)).toBe(report)
  },
)

it('keeps where a crash happened, and drops what it said', () => {
  const report = withoutMessage(new TypeError('HRV 31 ms\n    at night'))
  expect(report.message).toBe('TypeError')
  expect(report.stack).toContain('crashReports.test.ts')
  expect(report.stack).not.toMatch(/HRV|night/)
  expect(withoutMessage('fever').stack).not.toContain('fever')
})
