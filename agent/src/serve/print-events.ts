import type { Vault } from '@tuckloft/vault/create-vault';
import QRCode from 'qrcode';
import { toTerminalText } from '../cli/terminal-text';
import { DISK_STATE_LABELS } from './run-status';

async function printPairing({ code, link }: { code: string; link: string }): Promise<void> {
  const qrCode = await QRCode.toString(link, {
    type: 'terminal',
    small: true,
    errorCorrectionLevel: 'L',
  });
  console.log(
    `${qrCode}\nPairing code: ${code}\nIn the app, choose Add device, then scan or type the code.`,
  );
}

/** Prints the few events that the person at the terminal needs. Everything else goes to the log. */
export function printEvents({ context, hubStatus, report }: Vault): void {
  const printLine = (line: string) => console.log(toTerminalText(line));
  hubStatus.subscribe((state, previous) => {
    if (state.isConnected && !previous.isConnected) printLine(`Connected to ${context.hubUrl}`);
    if (state.connectionError && state.connectionError !== previous.connectionError) {
      printLine(`${state.connectionError} (${context.hubUrl}). Trying again.`);
    }
    if (state.pairing && state.pairing !== previous.pairing) void printPairing(state.pairing);
  });
  context.access.subscribe(({ accessList }, previous) => {
    if (accessList && !previous.accessList) printLine(`Paired as "${accessList.nodeName}"`);
    if (!accessList && previous.accessList)
      printLine('The owner removed this device. Its files are kept.');
  });
  report.subscribe(({ health }, previous) => {
    if (health.disk !== previous.health.disk) printLine(DISK_STATE_LABELS[health.disk]);
  });
  const { disk } = report.getState().health;
  if (disk !== 'ok') printLine(DISK_STATE_LABELS[disk]);
}
