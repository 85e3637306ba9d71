import type { Access, Invite } from '@tuckloft/core/contract/models/membership';
import { useState } from 'react';
import { formatError } from '../../format/format-error';
import { Button } from '../../kit/Button';
import { Notice } from '../../kit/Notice';
import { RadioGroup } from '../../kit/RadioGroup';
import { useCreateInvite } from '../../queries/invites';
import { ACCESS_OPTIONS } from './access-options';

interface InviteFormProps {
  nodeId: string;
  onCreated(invite: Invite): void;
}

export function InviteForm({ nodeId, onCreated }: InviteFormProps) {
  const [access, setAccess] = useState<Access>('readwrite');
  const createInvite = useCreateInvite(nodeId);
  return (
    <>
      <RadioGroup title="Access" options={ACCESS_OPTIONS} value={access} onChange={setAccess} />
      {createInvite.error && <Notice tone="danger" message={formatError(createInvite.error)} />}
      <Button
        label="Create code"
        isLoading={createInvite.isPending}
        onPress={() => createInvite.mutate(access, { onSuccess: (invite) => onCreated(invite) })}
      />
    </>
  );
}
