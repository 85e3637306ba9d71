import { useAccount } from '../../account/use-account';
import { Notice } from '../../kit/Notice';
import { useToast } from '../../kit/toast/use-toast';
import { useNodes } from '../../queries/nodes';

export function AccessRemovedNotice() {
  const { dismissRevokedNodes } = useAccount().nodes;
  const { revokedNodes } = useNodes();
  const { showError } = useToast();
  if (revokedNodes.length === 0) return null;

  const names = revokedNodes.map(({ name }) => name).join(', ');
  return (
    <Notice
      isInset
      tone="warning"
      icon="blocked"
      title="Access removed"
      message={`You can no longer open ${names}. A new invitation brings your files back.`}
      action={{ label: 'Dismiss', onPress: () => void dismissRevokedNodes().catch(showError) }}
    />
  );
}
