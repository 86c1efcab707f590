/** The server that served the page. Only under Expo's development server is the API somewhere else. */
export const API_URL = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin
