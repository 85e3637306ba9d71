import { normalizeHubUrl } from '@tuckloft/core/client/hub-url';
import { useStore } from 'zustand';
import { useClient } from '../../account/use-client';
import { BenefitRow } from '../../components/BenefitRow';
import { Button } from '../../kit/Button';
import { useDialogs } from '../../kit/dialogs/use-dialogs';
import { FormIntro } from '../../kit/FormIntro';
import { Screen } from '../../kit/Screen';
import { useToast } from '../../kit/toast/use-toast';
import { signInRequestSchema } from '../sign-in/sign-in-request';
import type { StorageMode } from './storage-mode';

/** Explains storage mode and its limits before it is turned on. */
export function StorageIntro({ storageMode }: { storageMode: StorageMode }) {
  const client = useClient();
  const { account, hubUrl } = useStore(client.sessionStore);
  const dialogs = useDialogs();
  const { showError } = useToast();

  function promptForServer() {
    return dialogs.prompt({
      title: 'Which server?',
      message: 'Use the address that your other devices sign in to.',
      label: 'Server address',
      confirmLabel: 'Save',
      initialValue: hubUrl ?? '',
      keyboardType: 'url',
      schema: signInRequestSchema.shape.serverAddress,
      onSubmit: client.setServerAddress,
    });
  }

  async function turnOnStorage() {
    const address = hubUrl ?? (await promptForServer());
    if (address) await storageMode.turnOn(normalizeHubUrl(address));
  }

  const buttons = (
    <>
      <Button label="Turn on storage" onPress={() => void turnOnStorage().catch(showError)} />
      {!account && hubUrl !== null && (
        <Button
          variant="plain"
          size="small"
          label="Change server"
          onPress={() => void promptForServer()}
        />
      )}
    </>
  );
  return (
    <Screen layout="form" footer={buttons}>
      <FormIntro
        icon="storage"
        title="Use this device as storage"
        message="A spare phone or tablet can hold files for your other devices."
      />
      <BenefitRow
        icon="phone"
        title="It serves only while Tuckloft is open"
        detail="Leave it charging on Wi-Fi. The screen stays on, and dims by itself."
      />
      <BenefitRow
        icon="warning"
        title="Uninstalling deletes what it holds"
        detail="The files live inside the app, and the phone’s own backup leaves them out."
      />
      <BenefitRow
        icon="computer"
        title="Keep another copy"
        detail="A flat battery can lose the newest files, so Free up space does not rely on it."
      />
    </Screen>
  );
}
