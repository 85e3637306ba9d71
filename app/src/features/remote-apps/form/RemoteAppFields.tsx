import { remoteAppTypeSchema, type RemoteAppType } from '@tuckloft/core/contract/models/remote-app';
import type {
  RemoteAppFormValues,
  RemoteAppSubmission,
} from '@tuckloft/core/remote-apps/remote-app-form';
import { getDefaultPort, REMOTE_APP_TRAITS } from '@tuckloft/core/remote-apps/remote-app-types';
import { useController, useWatch, type Control } from 'react-hook-form';
import type { GestureResponderEvent } from 'react-native';
import { FormGroup } from '../../../kit/FormGroup';
import { FormRow } from '../../../kit/FormRow';
import { Icon } from '../../../kit/Icon';
import { getPressAnchor, useMenu } from '../../../kit/menu/use-menu';
import { SwitchRow } from '../../../kit/SwitchRow';
import { getSecretLabel, TYPE_LABELS } from '../remote-app-labels';
import { FieldRow } from './FieldRow';
import { getSecretInputProps, SECRET_NOTE } from './secret-input-props';

interface FieldGroupProps {
  control: Control<RemoteAppFormValues, unknown, RemoteAppSubmission>;
}

export function TypeFields({ control }: FieldGroupProps) {
  const { openMenu } = useMenu();
  const { field } = useController({ control, name: 'type' });
  const labels = TYPE_LABELS[field.value];

  function showTypes(event: GestureResponderEvent) {
    const items = remoteAppTypeSchema.options.map((type) => ({
      label: TYPE_LABELS[type].name,
      icon: TYPE_LABELS[type].icon,
      isChecked: type === field.value,
      onPress: () => field.onChange(type),
    }));
    openMenu({ items, anchor: getPressAnchor(event) });
  }

  return (
    <FormGroup>
      <FormRow
        label={`Type: ${labels.name}`}
        detail={labels.description}
        icon={labels.icon}
        trailing={<Icon name="switcher" size={18} color="muted" />}
        onPress={showTypes}
      />
      <FieldRow
        control={control}
        name="name"
        label="Name"
        placeholder="Required"
        autoCapitalize="sentences"
      />
    </FormGroup>
  );
}

interface AddressFieldsProps extends FieldGroupProps {
  nodeName: string;
  /** Called when Host may hold a whole address. */
  onHostEntered(): void;
}

export function AddressFields({ control, nodeName, onHostEntered }: AddressFieldsProps) {
  const type = useWatch({ control, name: 'type' });
  const { field: httpsField } = useController({ control, name: 'isHttps' });
  const { view, usesHttp } = REMOTE_APP_TRAITS[type];

  return (
    <FormGroup
      title="Address"
      note={`As ${nodeName} reaches it. You can paste a whole link into Host.`}
    >
      <FieldRow
        control={control}
        name="host"
        label="Host"
        placeholder="Name or IP"
        inputMode="url"
        onBlur={onHostEntered}
        onChangeText={(text, previousText) => {
          const isPaste =
            !text.startsWith(previousText.slice(0, -1)) || text.length > previousText.length + 1;
          if (isPaste && text.includes('://')) onHostEntered();
        }}
      />
      <FieldRow
        control={control}
        name="port"
        label="Port"
        placeholder={String(getDefaultPort(type, httpsField.value))}
        inputMode="numeric"
      />
      {type === 'samba' && (
        <FieldRow control={control} name="share" label="Share" placeholder="Required" />
      )}
      {type === 's3' && (
        <FieldRow control={control} name="bucket" label="Bucket" placeholder="Required" />
      )}
      {type === 's3' && (
        <FieldRow control={control} name="region" label="Region" placeholder="us-east-1" />
      )}
      {view !== 'terminal' && (
        <FieldRow
          control={control}
          name="path"
          label="Path"
          placeholder={type === 'sftp' ? 'Home folder' : '/'}
        />
      )}
      {usesHttp && (
        <SwitchRow label="Use HTTPS" value={httpsField.value} onChange={httpsField.onChange} />
      )}
    </FormGroup>
  );
}

interface SignInFieldsProps extends FieldGroupProps {
  isEditing: boolean;
}

export function SignInFields({ control, isEditing }: SignInFieldsProps) {
  const type = useWatch({ control, name: 'type' });
  const { field: keyField } = useController({ control, name: 'usesPrivateKey' });
  const { field: secretField } = useController({ control, name: 'secret' });
  const { acceptsPrivateKey } = REMOTE_APP_TRAITS[type];
  const isPrivateKey = acceptsPrivateKey && keyField.value;
  const placeholder = acceptsPrivateKey || type === 's3' ? 'Required' : 'Optional';

  function switchSecretKind(usesPrivateKey: boolean) {
    keyField.onChange(usesPrivateKey);
    // The key's field is not masked, so it must not reveal a typed password.
    secretField.onChange('');
  }

  return (
    <FormGroup title="Sign-in" note={getSignInNote(type)}>
      <FieldRow
        control={control}
        name="username"
        label={type === 's3' ? 'Access key' : 'Username'}
        placeholder={placeholder}
      />
      {type === 'samba' && (
        <FieldRow control={control} name="domain" label="Domain" placeholder="WORKGROUP" />
      )}
      {acceptsPrivateKey && (
        <SwitchRow label="Use a private key" value={keyField.value} onChange={switchSecretKind} />
      )}
      <FieldRow
        key={String(isPrivateKey)}
        control={control}
        name="secret"
        label={getSecretLabel(type, isPrivateKey)}
        placeholder={placeholder}
        {...getSecretInputProps(isPrivateKey)}
        {...(isEditing && { placeholder: 'Unchanged' })}
      />
      {isPrivateKey && (
        <FieldRow
          control={control}
          name="passphrase"
          label="Passphrase"
          placeholder="Optional"
          secureTextEntry
        />
      )}
    </FormGroup>
  );
}

function getSignInNote(type: RemoteAppType): string {
  if (REMOTE_APP_TRAITS[type].view !== 'web') return SECRET_NOTE;
  return 'Leave these empty if the app has a sign-in page of its own.';
}
