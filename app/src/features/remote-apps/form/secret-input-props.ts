import type { TextInputProps } from 'react-native';

export const SECRET_NOTE =
  'Kept in this device’s secure storage. It goes only to your storage device, never to the server.';

/** A private key has several lines, and no system can mask a multiline field. */
export function getSecretInputProps(isPrivateKey: boolean): TextInputProps {
  return isPrivateKey
    ? { multiline: true, placeholder: '-----BEGIN OPENSSH PRIVATE KEY-----' }
    : { secureTextEntry: true };
}
