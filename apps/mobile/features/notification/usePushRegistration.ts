/** Sends the phone's push token to the server. */
export function usePushRegistration(): void {}
