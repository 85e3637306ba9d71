import type { Grant } from '@tuckloft/core/contract/models/membership';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { formatDate } from '../../format/format-date';
import { useDialogs } from '../../kit/dialogs/use-dialogs';
import { FormGroup } from '../../kit/FormGroup';
import { FormRow } from '../../kit/FormRow';
import { Notice } from '../../kit/Notice';
import { useToast } from '../../kit/toast/use-toast';
import { useEraseMemberSpace, useSendEraseNotice } from '../../queries/grants';

interface FormerMemberGroupsProps {
  grant: Grant;
  revokedAt: string;
}

export function FormerMemberGroups({ grant, revokedAt }: FormerMemberGroupsProps) {
  return (
    <>
      <FormGroup note="A new invitation gives them their private files back.">
        <FormRow label="Access removed" value={formatDate(revokedAt)} />
        <FormRow label="Still stored" value={formatBytes(grant.usedBytes)} />
      </FormGroup>
      {(grant.usedBytes > 0 || grant.erasableAt !== null) && <EraseStep grant={grant} />}
    </>
  );
}

function EraseStep({ grant }: { grant: Grant }) {
  if (grant.erasableSpaceId) return <EraseGroup grant={grant} spaceId={grant.erasableSpaceId} />;
  if (!grant.erasableAt) return <EraseNoticeGroup grant={grant} />;
  return (
    <Notice
      icon="clock"
      message={`They were told by email. You can erase their private files from ${formatDate(grant.erasableAt)}.`}
    />
  );
}

function EraseNoticeGroup({ grant }: { grant: Grant }) {
  const dialogs = useDialogs();
  const { showError } = useToast();
  const sendNotice = useSendEraseNotice(grant);

  async function confirmNotice() {
    const isConfirmed = await dialogs.confirm({
      title: `Email ${grant.displayName}?`,
      message:
        'The email says that you may erase their private files after 30 days. Nothing is erased until you do it.',
      confirmLabel: 'Send email',
    });
    if (isConfirmed) await sendNotice.mutateAsync();
  }

  return (
    <FormGroup note="You can erase their private files, unseen, 30 days after they are told.">
      <FormRow
        tone="accent"
        label="Give 30 days’ notice"
        isDisabled={sendNotice.isPending}
        onPress={() => void confirmNotice().catch(showError)}
      />
    </FormGroup>
  );
}

function EraseGroup({ grant, spaceId }: { grant: Grant; spaceId: string }) {
  const dialogs = useDialogs();
  const { showError } = useToast();
  const eraseSpace = useEraseMemberSpace(grant);

  async function confirmErasure() {
    const isConfirmed = await dialogs.confirm({
      title: `Erase the private files of ${grant.displayName}?`,
      message: 'These may be their only copies. This cannot be undone.',
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (isConfirmed) await eraseSpace.mutateAsync(spaceId);
  }

  if (eraseSpace.isSuccess)
    return <Notice tone="good" message="Their private files were erased." />;

  return (
    <FormGroup note="Files that they added to the shared space stay.">
      <FormRow
        tone="danger"
        label="Erase private files"
        isDisabled={eraseSpace.isPending}
        onPress={() => void confirmErasure().catch(showError)}
      />
    </FormGroup>
  );
}
