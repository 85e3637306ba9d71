import type { Invite } from '@tuckloft/core/contract/models/membership';
import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { useState } from 'react';
import { formatDate } from '../../format/format-date';
import { FormGroup } from '../../kit/FormGroup';
import { FormRow } from '../../kit/FormRow';
import { Sheet } from '../../kit/Sheet';
import { useInvites } from '../../queries/invites';
import { ACCESS_LABELS } from './access-options';
import { InviteDetails } from './InviteDetails';
import { InviteForm } from './InviteForm';

interface InvitesGroupProps {
  node: StorageNode;
}

export function InvitesGroup({ node }: InvitesGroupProps) {
  const { data: invites = [] } = useInvites(node.id);
  const [sheetContent, setSheetContent] = useState<Invite | 'form' | null>(null);
  const closeSheet = () => setSheetContent(null);
  return (
    <>
      <FormGroup title="Invitations">
        {invites.map((invite) => (
          <FormRow
            key={invite.code}
            icon="mail"
            label={invite.code}
            detail={`${ACCESS_LABELS[invite.access]} · Until ${formatDate(invite.expiresAt)}`}
            onPress={() => setSheetContent(invite)}
          />
        ))}
        <FormRow
          icon="invite"
          tone="accent"
          label="Invite someone"
          onPress={() => setSheetContent('form')}
        />
      </FormGroup>
      {sheetContent && (
        <Sheet
          title={sheetContent === 'form' ? 'Invite someone' : 'Invitation'}
          onClose={closeSheet}
        >
          {sheetContent === 'form' ? (
            <InviteForm nodeId={node.id} onCreated={setSheetContent} />
          ) : (
            <InviteDetails node={node} invite={sheetContent} onCancelled={closeSheet} />
          )}
        </Sheet>
      )}
    </>
  );
}
