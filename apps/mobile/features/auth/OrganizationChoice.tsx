import type { SignInOrganization } from '@arrivo/api-client';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { getText } from '@/lib/i18n';

import { StepHeading } from './SignInFrame';

interface OrganizationChoiceProps {
  organizations: SignInOrganization[];
  /** The organization whose sign-in is in progress. */
  pendingId?: string;
  onChoose: (organizationId: string) => void;
}

export function OrganizationChoice({ organizations, pendingId, onChoose }: OrganizationChoiceProps) {
  return (
    <>
      <StepHeading title={getText('auth.organization.title')} message={getText('auth.organization.message')} />
      <ListCard>
        {organizations.map(({ id, name }) => (
          <Row
            key={id}
            title={name}
            leading={<IconTile name="business-outline" />}
            trailing={id === pendingId && <Spinner color="accent" />}
            onPress={() => onChoose(id)}
          />
        ))}
      </ListCard>
    </>
  );
}
