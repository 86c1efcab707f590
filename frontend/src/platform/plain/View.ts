import { View } from 'react-native'
import { plainOr } from './plainOr'

export default plainOr(View, 'plain-view')
