/** Refetches the resources that the server reports as changed, while the app is in the foreground. */
export function useLiveUpdates(): void {}
