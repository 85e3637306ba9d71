import type { TextInputProps } from 'react-native';

export const SECRET_NOTE = 'Saved only on this device. Your Tuckloft server never sees it.';

/** A private key has several lines, and no system can mask a multiline field. */
export function getSecretInputProps(isPrivateKey: boolean): TextInputProps {
  return isPrivateKey
    ? { multiline: true, placeholder: '-----BEGIN OPENSSH PRIVATE KEY-----' }
    : { secureTextEntry: true };
}
