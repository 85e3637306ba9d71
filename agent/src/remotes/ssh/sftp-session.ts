import { TuckloftError } from '@tuckloft/core/contract/errors';
import ssh2, { type Client, type SFTPWrapper } from 'ssh2';

const { NO_SUCH_FILE, PERMISSION_DENIED } = ssh2.utils.sftp.STATUS_CODE;

type SftpCallback<Result> = (error: Error | null | undefined, result: Result) => void;

/** Sends one SFTP request, given as a call of ssh2's callback API. */
export type SendSftpRequest = <Result = void>(
  startRequest: (sftp: SFTPWrapper, callback: SftpCallback<Result>) => void,
) => Promise<Result>;

/** Starts the SFTP subsystem. `connection` ends with it. */
export async function openSftpSession(connection: Client): Promise<SendSftpRequest> {
  let isClosed = false;
  function closeSession() {
    isClosed = true;
    connection.end();
  }

  const sftp = await new Promise<SFTPWrapper>((resolve, reject) => {
    connection.sftp((cause, wrapper) => {
      if (!cause) return resolve(wrapper.on('error', closeSession).on('end', closeSession));
      closeSession();
      reject(new TuckloftError('remote_failed', 'The server does not offer SFTP', { cause }));
    });
  });

  return (startRequest) =>
    new Promise((resolve, reject) => {
      // ssh2 never answers a request that is made after its channel has closed.
      if (isClosed) return reject(new Error('SFTP channel is closed'));
      startRequest(sftp, (error, result) => (error ? reject(toSftpError(error)) : resolve(result)));
    });
}

function toSftpError(error: Error): Error {
  const code = 'code' in error ? error.code : undefined;
  if (code === NO_SUCH_FILE) return new TuckloftError('not_found');
  if (code === PERMISSION_DENIED) return new TuckloftError('forbidden');
  return error;
}
