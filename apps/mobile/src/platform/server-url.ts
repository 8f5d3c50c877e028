/** The default reaches `npm start` from a simulator on the same machine. */
export const SERVER_URL: string = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:8080';
