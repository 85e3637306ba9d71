import { zodResolver } from '@hookform/resolvers/zod';
import type { RemoteApp } from '@tuckloft/core/contract/models/remote-app';
import { parsePastedAddress } from '@tuckloft/core/remote-apps/pasted-address';
import {
  createRemoteAppFormSchema,
  getInitialFormValues,
  type RemoteAppSubmission,
} from '@tuckloft/core/remote-apps/remote-app-form';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../../account/use-is-offline';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { formatError } from '../../../format/format-error';
import { Button } from '../../../kit/Button';
import { Notice } from '../../../kit/Notice';
import { Screen } from '../../../kit/Screen';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import { useNode } from '../../../queries/nodes';
import { spacing } from '../../../theme/metrics';
import { SAMBA_UNAVAILABLE_MESSAGE } from '../remote-app-labels';
import { useSaveRemoteApp } from '../remote-app-queries';
import { AddressFields, SignInFields, TypeFields } from './RemoteAppFields';
import { useConnectionTest } from './use-connection-test';
import { useDiscardGuard } from './use-discard-guard';

interface RemoteAppFormProps {
  nodeId: string;
  /** The entry to edit. Without it, the form adds one. */
  saved?: RemoteApp;
}

export function RemoteAppForm({ nodeId, saved }: RemoteAppFormProps) {
  const node = useNode(nodeId);
  const isOffline = useIsOffline();
  const { goBack } = useAppNavigation();
  const save = useSaveRemoteApp(nodeId, saved);
  const test = useConnectionTest(nodeId, saved);
  const { control, formState, getValues, handleSubmit, reset, subscribe, watch } = useForm({
    resolver: zodResolver(createRemoteAppFormSchema(saved)),
    defaultValues: getInitialFormValues(saved?.type ?? 'web', saved),
  });
  const error = save.error ?? test.error;

  useDiscardGuard(formState.isDirty && !save.isSuccess);
  // Leaving waits for this render, in which the guard has been lifted.
  useEffect(() => {
    if (save.isSuccess) goBack();
  }, [save.isSuccess, goBack]);
  // A test result describes only the values that were tested.
  useEffect(
    () => subscribe({ formState: { values: true }, callback: test.reset }),
    [subscribe, test.reset],
  );

  function expandHost() {
    const values = getValues();
    const fields = parsePastedAddress(values.host, values.type);
    if (fields) reset({ ...values, ...fields }, { keepDefaultValues: true });
  }

  function submitForm(handleSubmission: (submission: RemoteAppSubmission) => void) {
    Keyboard.dismiss();
    expandHost();
    save.reset();
    void handleSubmit((submission) => handleSubmission(submission))();
  }

  const footer = (
    <>
      {error && <Notice tone="danger" message={formatError(error)} />}
      {test.isSuccess && !error && <Notice tone="good" message="The connection works" />}
      <View style={styles.buttons}>
        <Button
          label="Test connection"
          variant="quiet"
          isLoading={test.isPending}
          isDisabled={isOffline}
          style={styles.button}
          onPress={() => submitForm(test.mutate)}
        />
        <Button
          label="Save"
          isLoading={save.isPending}
          isDisabled={isOffline}
          style={styles.button}
          onPress={() => submitForm(save.mutate)}
        />
      </View>
    </>
  );

  return (
    <Screen
      layout="grouped"
      title={saved ? 'Edit remote app' : 'New remote app'}
      banner={<OfflineBanner detail="You can save when you are back online." />}
      footer={footer}
    >
      <TypeFields control={control} />
      {watch('type') === 'samba' && node?.capabilities.samba === false && (
        <Notice tone="warning" message={SAMBA_UNAVAILABLE_MESSAGE} />
      )}
      <AddressFields
        control={control}
        nodeName={node?.name ?? 'the storage device'}
        onHostEntered={expandHost}
      />
      <SignInFields
        control={control}
        isEditing={saved !== undefined && saved.authMethod !== 'none'}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
