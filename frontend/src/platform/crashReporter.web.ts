export { silentReporter as crashReporter } from '../services/crashReports'
