import type { CourseLeg } from '@coach/engine/records'
import type { PickedFile } from '../platform/pickFiles'
import { upload } from './upload'

/** Sent only while `account` is still signed in. */
export async function uploadCourse(file: PickedFile, leg: CourseLeg, account: string): Promise<void> {
  await upload(file, { method: 'PUT', url: '/goal/course', params: { leg }, account })
}
