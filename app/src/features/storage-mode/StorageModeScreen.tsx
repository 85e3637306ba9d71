import type { Vault } from '@tuckloft/vault/create-vault';
import { useContext } from 'react';
import { useStore } from 'zustand';
import { AccountContext } from '../../account/use-account';
import { useDialogs } from '../../kit/dialogs/use-dialogs';
import { EmptyState } from '../../kit/EmptyState';
import { ErrorState } from '../../kit/ErrorState';
import { FormGroup } from '../../kit/FormGroup';
import { FormRow } from '../../kit/FormRow';
import { LoadingState } from '../../kit/LoadingState';
import { Notice } from '../../kit/Notice';
import { Screen } from '../../kit/Screen';
import { useToast } from '../../kit/toast/use-toast';
import { useRequiredContext } from '../../kit/use-required-context';
import { usePlatform } from '../../platform/use-platform';
import { useNode } from '../../queries/nodes';
import { ImportGroup } from './ImportGroup';
import { NodeStatus } from './NodeStatus';
import type { StorageMode } from './storage-mode';
import { StorageIntro } from './StorageIntro';
import { EnterStandbyContext } from './use-standby';

const TITLE = 'This device as storage';

/** Opens both signed in and signed out, since a spare phone needs no account of its own. */
export function StorageModeScreen() {
  const { storageMode } = usePlatform();
  if (storageMode) return <StorageModeView storageMode={storageMode} />;
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="phone"
        title="A browser cannot hold files"
        message="Install Tuckloft on a spare phone or tablet, and turn on storage there."
      />
    </Screen>
  );
}

function StorageModeView({ storageMode }: { storageMode: StorageMode }) {
  const { settings, vault, startError } = useStore(storageMode.store);
  const isSignedIn = useContext(AccountContext) !== null;
  const enterStandby = useRequiredContext(EnterStandbyContext, 'EnterStandbyContext');
  const dialogs = useDialogs();
  const { showError } = useToast();
  const { hubUrl, nodeId } = settings;
  if (hubUrl === null) return <StorageIntro storageMode={storageMode} />;

  async function confirmTurnOff() {
    const isConfirmed = await dialogs.confirm({
      title: 'Turn off storage?',
      message:
        'Other devices cannot open its files or back up to it until you turn it on again. Nothing is deleted.',
      confirmLabel: 'Turn off',
      isDestructive: true,
    });
    if (isConfirmed) await storageMode.turnOff();
  }

  return (
    <Screen title={TITLE} layout="grouped">
      {vault && <NodeStatus vault={vault} />}
      {!vault && startError === null && <LoadingState message="Starting…" />}
      {!vault && startError !== null && (
        <ErrorState
          title="Storage could not start"
          error={startError}
          onRetry={() => storageMode.turnOn(hubUrl).catch(showError)}
        />
      )}
      <Notice message="This device serves only while Tuckloft is open on its screen. Uninstalling Tuckloft deletes the files that it holds." />
      {isSignedIn && nodeId !== null && <OwnerGroup vault={vault} nodeId={nodeId} />}
      <FormGroup>
        <FormRow label="Server" value={hubUrl} />
        {!isSignedIn && (
          <FormRow
            label="Its own photos and folders"
            detail="To add them, sign in here as the owner."
          />
        )}
        {vault && <FormRow tone="accent" label="Dim the screen" onPress={enterStandby} />}
        <FormRow
          tone="danger"
          label="Turn off storage"
          onPress={() => void confirmTurnOff().catch(showError)}
        />
      </FormGroup>
    </Screen>
  );
}

function OwnerGroup({ vault, nodeId }: { vault: Vault | null; nodeId: string }) {
  const node = useNode(nodeId);
  const privateSpace = node?.spaces.find(({ kind }) => kind === 'private');
  if (node?.role !== 'owner' || !privateSpace) return null;
  return <ImportGroup vault={vault} spaceId={privateSpace.id} />;
}
