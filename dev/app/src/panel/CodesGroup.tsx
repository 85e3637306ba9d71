import { useClient } from '@tuckloft/app/src/account/use-client';
import { FormGroup } from '@tuckloft/app/src/kit/FormGroup';
import { FormRow } from '@tuckloft/app/src/kit/FormRow';
import { Icon } from '@tuckloft/app/src/kit/Icon';
import { useToast } from '@tuckloft/app/src/kit/toast/use-toast';
import { useCopyText } from '@tuckloft/app/src/kit/use-copy-text';
import type { Client } from '@tuckloft/core/client/client';
import type { DevState } from '@tuckloft/dev/server/dev-api-contract';
import { useEffect, useState } from 'react';
import { fetchDevState } from '../dev-api';

const POLL_INTERVAL_MS = 1_000;

interface CodesGroupProps {
  onSignedIn(): void;
}

export function CodesGroup({ onSignedIn }: CodesGroupProps) {
  const client = useClient();
  const { showError } = useToast();
  const [state, setState] = useState<DevState | null>(null);

  useEffect(() => {
    const refreshState = () => void fetchDevState().then(setState, showError);
    refreshState();
    const timer = setInterval(refreshState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [showError]);
  if (!state) return null;

  const { latestSignInCode, pairingCodes, testLoginEmail } = state;
  return (
    <FormGroup title="Codes">
      {latestSignInCode ? (
        <CodeRow
          label="Sign-in code"
          detail={latestSignInCode.email}
          code={latestSignInCode.code}
        />
      ) : (
        <FormRow label="Sign-in code" value="None sent yet" />
      )}
      {pairingCodes.map(({ nodeName, code }) => (
        <CodeRow key={code} label="Pairing code" detail={nodeName} code={code} />
      ))}
      {testLoginEmail && (
        <FormRow
          tone="accent"
          label="Use the test login"
          detail={testLoginEmail}
          onPress={() => void signIn(client, testLoginEmail).then(onSignedIn, showError)}
        />
      )}
    </FormGroup>
  );
}

function CodeRow({ code, ...text }: { label: string; detail: string; code: string }) {
  const copyText = useCopyText();
  return (
    <FormRow
      {...text}
      value={code}
      trailing={<Icon name="copy" size={18} color="muted" />}
      onPress={() => copyText(code, 'Code copied')}
    />
  );
}

/** Signs in the usual way, reading the emailed code from the mail catcher. */
async function signIn(client: Client, email: string): Promise<void> {
  await client.requestCode({ email });
  const { latestSignInCode } = await fetchDevState();
  await client.verifyCode({ email, code: latestSignInCode?.code ?? '' });
}
