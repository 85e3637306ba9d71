import * as z from 'zod';
import {
  checkRequiredFields,
  remoteAppSettingsSchema,
  type AuthMethod,
  type RemoteAppSettings,
  type RemoteAppType,
} from '../contract/models/remote-app';
import { remoteSecretSchema, type RemoteSecret } from '../contract/node/remote-routes';
import { getDefaultPort, REMOTE_APP_TRAITS } from './remote-app-types';

/** The form as typed. Fields that the type does not use keep their text, and are not submitted. */
export interface RemoteAppFormValues {
  type: RemoteAppType;
  name: string;
  host: string;
  /** Empty for the type's default port. */
  port: string;
  path: string;
  isHttps: boolean;
  username: string;
  usesPrivateKey: boolean;
  /** Empty to keep the saved secret, or to be asked when the entry is opened. */
  secret: string;
  passphrase: string;
  region: string;
  bucket: string;
  share: string;
  domain: string;
}

export interface RemoteAppSubmission {
  /** The only part that goes to the hub. */
  settings: RemoteAppSettings;
  secret: RemoteSecret | null;
}

const submittedFieldsSchema = remoteAppSettingsSchema
  .extend(remoteSecretSchema.shape)
  .superRefine((fields, context) => {
    checkRequiredFields(fields, context);
    const isKeyExpected = fields.authMethod === 'privateKey' && fields.secret !== '';
    if (isKeyExpected && !/PRIVATE KEY-----|^PuTTY-User-Key-File/.test(fields.secret)) {
      const message = 'Paste the whole private key, from its first line to its last';
      context.addIssue({ code: 'custom', path: ['secret'], message });
    }
  });

function getAuthMethod(values: RemoteAppFormValues, saved?: RemoteAppSettings): AuthMethod {
  if (values.usesPrivateKey && REMOTE_APP_TRAITS[values.type].acceptsPrivateKey)
    return 'privateKey';
  // Some routers take a password without a username.
  const hasPasswordOnly = saved?.authMethod === 'password' && !saved.username;
  return values.username.trim() || values.secret || hasPasswordOnly ? 'password' : 'none';
}

function selectSubmittedFields(
  values: RemoteAppFormValues,
  authMethod: AuthMethod,
): z.input<typeof submittedFieldsSchema> {
  const { type, name, host } = values;
  const isHttps = REMOTE_APP_TRAITS[type].usesHttp && values.isHttps;
  const readField = (text: string, fieldType = type) => (fieldType === type && text.trim()) || null;
  const portText = values.port.trim() || String(getDefaultPort(type, isHttps));
  return {
    type,
    name,
    host,
    isHttps,
    authMethod,
    // Zero is out of range, and unlike NaN it lets the other fields be checked too.
    port: /^\d+$/.test(portText) ? Number(portText) : 0,
    path: type === 'ssh' ? '' : values.path,
    username: readField(values.username),
    region: readField(values.region, 's3'),
    bucket: readField(values.bucket, 's3'),
    share: readField(values.share, 'samba'),
    domain: readField(values.domain, 'samba'),
    secret: authMethod === 'privateKey' ? values.secret.trim() : values.secret,
    passphrase: (authMethod === 'privateKey' && values.passphrase) || undefined,
  };
}

/** `saved` is the entry that is being edited. */
export function createRemoteAppFormSchema(saved?: RemoteAppSettings) {
  return z
    .custom<RemoteAppFormValues>()
    .transform((values) => selectSubmittedFields(values, getAuthMethod(values, saved)))
    .pipe(submittedFieldsSchema)
    .transform(({ secret, passphrase, ...settings }): RemoteAppSubmission => ({
      settings,
      secret: secret === '' ? null : { secret, passphrase },
    }));
}

export function getInitialFormValues(
  type: RemoteAppType,
  saved?: RemoteAppSettings,
): RemoteAppFormValues {
  const hasCustomPort = saved && saved.port !== getDefaultPort(type, saved.isHttps);
  return {
    type,
    name: saved?.name ?? '',
    host: saved?.host ?? '',
    port: hasCustomPort ? String(saved.port) : '',
    path: saved?.path ?? '',
    isHttps: saved?.isHttps ?? false,
    username: saved?.username ?? '',
    usesPrivateKey: saved?.authMethod === 'privateKey',
    secret: '',
    passphrase: '',
    region: saved?.region ?? '',
    bucket: saved?.bucket ?? '',
    share: saved?.share ?? '',
    domain: saved?.domain ?? '',
  };
}
