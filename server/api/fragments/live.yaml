paths:
components:
  schemas:
    Resource: { type: string, enum: [me, shiftState, entries, hours, requests, notifications, onsite, members, sites, schedule, payroll] }
