import type { Grant } from '@tuckloft/core/contract/models/membership';
import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { useState } from 'react';
import { useNow } from '../../account/use-now';
import { formatRelativeTime } from '../../format/format-date';
import { useDialogs } from '../../kit/dialogs/use-dialogs';
import { FormGroup } from '../../kit/FormGroup';
import { FormRow } from '../../kit/FormRow';
import { RadioGroup } from '../../kit/RadioGroup';
import { useToast } from '../../kit/toast/use-toast';
import { useRevokeGrant, useUpdateGrant } from '../../queries/grants';
import { getStorageLimit } from '../devices/node-summary';
import { QuotaSheet } from '../devices/storage/QuotaSheet';
import { ACCESS_OPTIONS } from './access-options';

interface ActiveMemberGroupsProps {
  node: StorageNode;
  grant: Grant;
}

export function ActiveMemberGroups({ node, grant }: ActiveMemberGroupsProps) {
  const nowMs = useNow();
  const dialogs = useDialogs();
  const { showError } = useToast();
  const updateGrant = useUpdateGrant(grant);
  const revokeGrant = useRevokeGrant(grant);
  const [isEditingQuota, setIsEditingQuota] = useState(false);
  const { displayName, lastBackupAt, quotaBytes, usedBytes } = grant;
  const pendingAccess = updateGrant.isPending ? updateGrant.variables.access : undefined;

  async function confirmRevocation() {
    const isConfirmed = await dialogs.confirm({
      title: `Remove ${displayName}?`,
      message: `They lose access to ${node.name} at once. Their private files stay on it, and may be their only copies. A new invitation gives them back.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) revokeGrant.mutate(undefined, { onError: showError });
  }

  return (
    <>
      <RadioGroup
        title="Access"
        options={ACCESS_OPTIONS}
        value={pendingAccess ?? grant.access}
        onChange={(access) => updateGrant.mutate({ access }, { onError: showError })}
      />
      <FormGroup title="Storage">
        <FormRow label="In use" value={formatBytes(usedBytes)} />
        <FormRow
          label="Storage limit"
          value={quotaBytes === null ? 'No limit' : formatBytes(quotaBytes)}
          onPress={() => setIsEditingQuota(true)}
        />
        <FormRow
          label="Last backup"
          value={lastBackupAt ? formatRelativeTime(lastBackupAt, nowMs) : 'Never'}
        />
      </FormGroup>
      <FormGroup>
        <FormRow
          tone="danger"
          label={revokeGrant.isPending ? 'Removing access…' : 'Remove access'}
          isDisabled={revokeGrant.isPending}
          onPress={() => void confirmRevocation()}
        />
      </FormGroup>
      {isEditingQuota && (
        <QuotaSheet
          title="Storage limit"
          message={`The most that ${displayName} may store on ${node.name}.`}
          quotaBytes={quotaBytes}
          bounds={{ usedBytes, capacityBytes: getStorageLimit(node) }}
          onSave={(nextQuotaBytes) => updateGrant.mutateAsync({ quotaBytes: nextQuotaBytes })}
          onClose={() => setIsEditingQuota(false)}
        />
      )}
    </>
  );
}
