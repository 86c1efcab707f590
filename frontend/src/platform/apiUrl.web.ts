/** The server that served the page, unless the build names another. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL || window.location.origin
