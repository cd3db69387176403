/** Empty in the web build that the server hosts, where every address is then relative. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

export const API_URL = `${SERVER_URL}/api`;
