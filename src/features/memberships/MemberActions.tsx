import type { TeamMember } from '@floorcall/domain/memberships/types';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useClose } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm } from '../../hooks/useConfirm';
import { useMembership } from '../../stores/sessionStore';

import { useOrganizationName } from './useTeam';

interface RemovalTexts {
  label: string;
  summary: string;
  question: string;
  consequence: string;
  outcome: string;
}

function getRemovalTexts(
  member: TeamMember,
  isSelf: boolean,
  organizationName: string,
): RemovalTexts {
  const { displayName } = member;
  const shiftConsequence =
    member.role === 'dealer' ? ' An open shift ends and its table is freed.' : '';
  if (isSelf) {
    return {
      label: 'Leave organization',
      summary: 'The other owners keep it running',
      question: `Leave ${organizationName}?`,
      consequence: 'You’re signed out and lose every venue. Only a new invite brings you back.',
      outcome: `You left ${organizationName}`,
    };
  }
  if (member.hasOtherVenues) {
    return {
      label: 'Remove from my venues',
      summary: 'They keep their access elsewhere',
      question: `Remove ${displayName}?`,
      consequence: `They lose your venues at once and keep the others. Only an owner can add them back.${shiftConsequence}`,
      outcome: `${displayName} was removed from your venues`,
    };
  }
  return {
    label: 'Revoke access',
    summary: 'Signs them out on every device',
    question: `Revoke access for ${displayName}?`,
    consequence: `They’re signed out at once and lose every venue of ${organizationName}.${shiftConsequence} You can invite them again later.`,
    outcome: `${displayName} no longer has access`,
  };
}

/** The changes to a member's access that ask for confirmation. */
export function MemberActions({ member }: { member: TeamMember }): ReactNode {
  const actor = useMembership();
  const organizationName = useOrganizationName();
  const requestConfirmation = useConfirm();
  const closeScreen = useClose();
  const transferOwnership = useCommand('transferOwnership');
  const revokeMembership = useCommand('revokeMembership');
  const input = { organizationId: actor.organizationId, membershipId: member.membershipId };
  const isSelf = member.membershipId === actor.id;
  const canTransferOwnership =
    actor.role === 'owner' && !isSelf && (member.role === 'manager' || member.role === 'owner');
  const removal = getRemovalTexts(member, isSelf, organizationName);

  async function confirmTransfer(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Hand over to ${member.displayName}?`,
      message: `They own ${organizationName} and you become a manager of every venue. Only an owner can undo this. To share ownership instead, change their role to Owner.`,
      confirmLabel: 'Hand over',
      isDestructive: true,
    });
    if (!isConfirmed || !(await transferOwnership.execute(input))) return;
    showToast({ message: `${member.displayName} now owns ${organizationName}` });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: removal.question,
      message: removal.consequence,
      confirmLabel: removal.label,
      isDestructive: true,
    });
    if (!isConfirmed || !(await revokeMembership.execute(input))) return;
    closeScreen();
    showToast({ message: removal.outcome });
  }

  return (
    <ListGroup>
      {canTransferOwnership && (
        <ListRow
          title="Hand over ownership"
          subtitle="You stay on as a manager"
          leading={<IconTile icon="swap-horizontal" />}
          accessibilityLabel="Hand over ownership"
          hasChevron={false}
          onPress={confirmTransfer}
          {...transferOwnership.buttonProps}
        />
      )}
      <ListRow
        title={removal.label}
        titleColor="danger"
        subtitle={removal.summary}
        leading={<IconTile icon="person-remove-outline" tone="danger" />}
        accessibilityLabel={`${removal.label}, ${member.displayName}`}
        hasChevron={false}
        onPress={confirmRemoval}
        {...revokeMembership.buttonProps}
      />
    </ListGroup>
  );
}
