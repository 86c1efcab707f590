import { courseLegsOf, courseMetres, LEG_NAMES } from '@coach/engine/race'
import { isTriathlon } from '@coach/engine/records'
import type { CourseLeg, Goal, Units } from '@coach/engine/records'
import { formatElevation } from '@coach/engine/units'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { Body, Button, Caption, Card, Confirm, Notice, Row, Stack, useToast } from '../../../../components'
import { pickFiles } from '../../../../platform/pickFiles'
import { uploadCourse } from '../../../../services/course'
import { useRefresh, useWrite } from '../../../../store/hooks'
import { space } from '../../../../theme'
import { useServerCall } from '../../Settings/useServerCall'
import { CourseProfile } from '../CourseProfile'

function LegCourse({ goal, leg, units }: { goal: Goal; leg: CourseLeg; units: Units }) {
  const refresh = useRefresh()
  const write = useWrite()
  const toast = useToast()
  const { isBusy, failure, run } = useServerCall()
  const [isRemoving, setRemoving] = useState(false)
  const course = goal.courses[leg]
  const isTri = isTriathlon(goal.distance)
  const name = isTri ? `${leg} course` : 'course'

  async function choose() {
    const [file] = await pickFiles({ multiple: false })
    if (!file) return
    await run(async () => {
      // A new goal that is still queued must land first, for the file to be measured against its distance.
      await refresh()
      await uploadCourse(file, leg, goal.userId)
      await refresh()
      toast('Course saved')
    })
  }

  function remove() {
    const result = write('courseRemoved', { leg, goalId: goal.id })
    toast(result.ok ? 'Course removed' : result.message, { isError: !result.ok })
    setRemoving(false)
  }

  return (
    <Stack gap={space.sm}>
      {course && (
        <>
          <Body>{`${isTri ? `${LEG_NAMES[leg]}: ` : ''}${formatElevation(course.climbM, units)} of climbing`}</Body>
          <CourseProfile course={course} metres={courseMetres(goal.distance, leg)} units={units} />
        </>
      )}
      {failure && <Notice kind="error">{failure.message}</Notice>}
      {course ? (
        <Row wrap>
          <Button
            kind="outline"
            compact
            busy={isBusy}
            title="Replace"
            label={`Replace the ${name}`}
            onPress={choose}
          />
          <Button
            kind="quiet"
            compact
            title="Remove"
            label={`Remove the ${name}`}
            onPress={() => setRemoving(true)}
          />
        </Row>
      ) : (
        <Button
          kind="outline"
          icon="file-upload-outline"
          busy={isBusy}
          title={`Add the ${name} file`}
          onPress={choose}
        />
      )}
      <Confirm
        destructive
        visible={isRemoving}
        title={`Remove the ${name}?`}
        message="Your likely time and your splits no longer follow its hills. Adding it again takes the file."
        confirmTitle="Remove"
        onConfirm={remove}
        onCancel={() => setRemoving(false)}
      />
    </Stack>
  )
}

export function CourseCard({ goal, units }: { goal: Goal; units: Units }): ReactElement {
  const legs = courseLegsOf(goal.distance)
  return (
    <Card title="The course">
      {legs.map((leg) => (
        <LegCourse key={leg} goal={goal} leg={leg} units={units} />
      ))}
      {legs.some((leg) => !goal.courses[leg]) && (
        <Caption>
          With the organiser’s GPX, TCX or FIT file, your likely time and race plan follow the real hills.
          Only distances and heights are kept.
        </Caption>
      )}
    </Card>
  )
}
