/** Returns the number of requests that the member can decide. It is 0 for staff. */
export function usePendingApprovalCount(): number {
  return 0;
}
