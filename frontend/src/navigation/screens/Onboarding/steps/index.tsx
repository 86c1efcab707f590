import { RUN_DISTANCES, TRI_DISTANCES } from '@coach/engine/records'
import type { ComponentType } from 'react'
import { Card } from '../../../../components'
import { GoalFields } from '../../Goal/GoalFields'
import { AvailabilityFields } from '../fields/AvailabilityFields'
import { CycleFields } from '../fields/CycleFields'
import { PlanModeField } from '../fields/PlanModeField'
import { PresentTrainingField } from '../fields/StartingFields'
import { FitnessStep } from './FitnessStep'
import { GearStep } from './GearStep'
import { SportStep } from './SportStep'
import type { StepProps } from './step'

interface Step {
  title: string
  lead: string
  /** The starts of the paths of the fields whose problems this step shows. */
  fields: string[]
  Fields: ComponentType<StepProps>
}

export const STEPS: Step[] = [
  {
    title: 'What is your sport?',
    lead: 'A few questions, and your first week is ready.',
    fields: [],
    Fields: SportStep,
  },
  {
    title: 'What is your goal?',
    lead: 'You can change it at any time.',
    fields: ['goal.'],
    Fields: ({ answers, problems, onChange }) => (
      <GoalFields
        value={answers.goal}
        onChange={(patch) => onChange({ goal: { ...answers.goal, ...patch } })}
        distances={answers.sport === 'tri' ? TRI_DISTANCES : RUN_DISTANCES}
        units={answers.units}
        errorOf={(field) => problems[`goal.${field}`]}
      />
    ),
  },
  {
    title: 'How much time do you have?',
    lead: 'Think of an ordinary week, not your best one.',
    fields: ['profile.availability'],
    Fields: ({ answers, problems, onChange }) => (
      <AvailabilityFields
        weeklyHours={answers.weeklyHours}
        availability={answers.availability}
        onChange={onChange}
        error={problems['profile.availability']}
      >
        <PresentTrainingField label="How much do you train now?" value={answers} onChange={onChange} />
      </AvailabilityFields>
    ),
  },
  {
    title: 'How fit are you now?',
    lead: 'A recent time sets your paces and your forecast.',
    fields: ['recentResult.', 'profile.longestRunMin'],
    Fields: FitnessStep,
  },
  {
    title: 'What do you train with?',
    lead: 'All of this is optional.',
    fields: ['profile.weightKg', 'profile.ftpW', 'profile.cssSecPer100m'],
    Fields: GearStep,
  },
  {
    title: 'Plan around your cycle?',
    lead: 'Optional. If this is not for you, just continue.',
    fields: ['profile.lastPeriodStart'],
    Fields: ({ answers, problems, onChange }) => (
      <Card>
        <CycleFields
          value={answers}
          onChange={onChange}
          errors={{ lastPeriodStart: problems['profile.lastPeriodStart'] }}
        />
      </Card>
    ),
  },
  {
    title: 'How should the plan mix easy and hard?',
    lead: 'If you are unsure, keep pyramidal.',
    fields: [],
    Fields: ({ answers, onChange }) => (
      <PlanModeField value={answers.planMode} onChange={(planMode) => onChange({ planMode })} />
    ),
  },
]

/** The step that shows a field's problem. The last step shows those that no field does. */
export function stepOf(field: string): number {
  const index = STEPS.findIndex(({ fields }) => fields.some((start) => field.startsWith(start)))
  return index < 0 ? STEPS.length - 1 : index
}
