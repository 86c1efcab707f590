/** Expo inlines this setting when it bundles the app. The default reaches `npm start` from a simulator. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL || 'http://localhost:3000'
