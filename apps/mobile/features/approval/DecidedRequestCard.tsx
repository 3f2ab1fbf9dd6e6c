import type { AnyRequest, TimeOffRequest } from '@arrivo/api-client';
import { router } from 'expo-router';
import { useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { describeRequest } from '@/features/request/describeRequest';
import { RequestCardFrame } from '@/features/request/RequestCardFrame';
import { RequestOutcome } from '@/features/request/RequestOutcome';
import { RequestStateBadge } from '@/features/request/RequestStateBadge';
import { TimeOffChangeSheet } from '@/features/timeoff/TimeOffChangeSheet';
import { getText } from '@/lib/i18n';

function ChangeTimeOffButton({ request }: { request: TimeOffRequest }) {
  const [isOpen, setIsOpen] = useState(false);
  const label = getText('timeOff.change.action');
  return (
    <>
      <Button
        label={label}
        accessibilityLabel={`${label}: ${request.memberName}`}
        variant="outline"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      <TimeOffChangeSheet
        key={`${request.startDate} ${request.endDate}`}
        request={request}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function findSubjectPath(request: AnyRequest): string | undefined {
  if (request.kind === 'correction') return request.timeEntryId && `/entries/${request.timeEntryId}`;
  return request.kind === 'site' ? request.siteId && `/sites/${request.siteId}` : undefined;
}

/** A decided request. It opens its entry or site, and approved time off can be changed from it. */
export function DecidedRequestCard({ request, today }: { request: AnyRequest; today: string }) {
  const { title, detail } = describeRequest(request, today);
  const subjectPath = findSubjectPath(request);

  return (
    <RequestCardFrame
      title={request.memberName}
      subtitle={`${title} · ${detail}`}
      leading={<Avatar name={request.memberName} />}
      trailing={<RequestStateBadge request={request} />}
      onPress={subjectPath ? () => router.push(subjectPath) : undefined}
    >
      <RequestOutcome request={request} />
      {request.kind === 'timeOff' && request.state === 'approved' && <ChangeTimeOffButton request={request} />}
    </RequestCardFrame>
  );
}
