import '@expo/metro-runtime'
import 'react-native-gesture-handler'
import './src/platform/withoutEval'
import { registerRootComponent } from 'expo'
import { App } from './src/App'

registerRootComponent(App)
