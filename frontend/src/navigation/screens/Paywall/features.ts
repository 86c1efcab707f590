import type { IconName } from '../../../components/Icon'
import { HOW_IT_REACHES_THE_WATCH } from '../../../components/SendToWatch'

export const PREMIUM_FEATURES = {
  chat: {
    icon: 'chat-outline',
    name: 'Coach chat',
    headline: 'Talk your plan over with the coach',
    detail: 'Ask about your training and your race, change your goal time, or rearrange a week.',
  },
  racePlan: {
    icon: 'flag-checkered',
    name: 'Race plan',
    headline: 'Know your race, split by split',
    detail: 'Pacing splits, a fuelling timetable and tactics for your target and your course.',
  },
  watch: {
    icon: 'watch',
    name: 'Send to watch',
    headline: 'Take your sessions to your watch',
    detail: HOW_IT_REACHES_THE_WATCH,
  },
} satisfies Record<string, { icon: IconName; name: string; headline: string; detail: string }>

export type PremiumFeature = keyof typeof PREMIUM_FEATURES
