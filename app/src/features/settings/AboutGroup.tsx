import { useAccount } from '../../account/use-account';
import { FormGroup } from '../../kit/FormGroup';
import { FormRow } from '../../kit/FormRow';
import { useToast } from '../../kit/toast/use-toast';
import { usePlatform } from '../../platform/use-platform';

const LOG_FILE_NAME = 'tuckloft-log.txt';

export function AboutGroup() {
  const { hubUrl, device } = useAccount();
  const { appVersion, log, exportTextFile } = usePlatform();
  const { showError } = useToast();

  function exportLog() {
    const text = `Tuckloft ${appVersion} (${device.platform})\n${log.readText()}\n`;
    exportTextFile(LOG_FILE_NAME, text).catch(showError);
  }

  return (
    <FormGroup
      title="About"
      note="The log lists recent problems. It holds no passwords, codes or keys."
    >
      <FormRow icon="server" label="Server" value={hubUrl.replace(/^https:\/\//, '')} />
      <FormRow icon="info" label="Version" value={appVersion} />
      <FormRow icon="share" tone="accent" label="Export log" onPress={exportLog} />
    </FormGroup>
  );
}
