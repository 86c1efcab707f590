import { Text } from 'react-native'
import { plainOr } from './plainOr'

export default plainOr(Text, 'plain-text')
