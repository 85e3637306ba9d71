import type { EditorSession, EditorState } from '@tuckloft/core/text/editor-session';
import { StyleSheet, TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { useIsOffline } from '../../../account/use-is-offline';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Button } from '../../../kit/Button';
import { useDialogs } from '../../../kit/dialogs/use-dialogs';
import { Divider } from '../../../kit/Divider';
import { Notice } from '../../../kit/Notice';
import { Screen } from '../../../kit/Screen';
import { Text } from '../../../kit/Text';
import { useToast } from '../../../kit/toast/use-toast';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import { useSpace } from '../../../queries/nodes';
import { spacing } from '../../../theme/metrics';
import { textStyles } from '../../../theme/typography';
import { useColors } from '../../../theme/use-colors';
import { listActions } from '../actions/browser-action';
import { MoreButton } from '../browser/HeaderButtons';
import { useSaveShortcut } from './use-save-shortcut';

const STATUS_LABELS = { saved: 'Saved', edited: 'Draft, not saved yet', pending: 'Saving…' };

interface TextEditorProps {
  session: EditorSession;
  onReload(): void;
}

export function TextEditor({ session, onReload }: TextEditorProps) {
  const colors = useColors();
  const { confirm } = useDialogs();
  const { showError } = useToast();
  const { pushScreen } = useAppNavigation();
  const state = useStore(session.store);
  const { file, status } = state;
  const location = useSpace(file.spaceId);
  const isEditable = location?.space.access === 'readwrite';
  const isWaiting = (useIsOffline() || location?.node.status !== 'online') && status === 'pending';
  const statusLabel = isWaiting ? 'Waiting to save' : STATUS_LABELS[status];
  const canSave = isEditable && status === 'edited';

  function saveText() {
    if (canSave) session.saveText().catch(showError);
  }
  useSaveShortcut(saveText);

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      message: 'The text goes back to the last saved version.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await session.discardDraft().then(onReload, showError);
  }

  const menuItems = listActions(
    {
      label: 'Version history',
      icon: 'history',
      onPress: () => pushScreen('Versions', { fileId: file.id }),
    },
    status === 'edited' && {
      label: 'Discard changes',
      icon: 'delete',
      isDestructive: true,
      onPress: () => void discardDraft(),
    },
  );
  const heading = (
    <View>
      <Text role="heading" variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
        {file.name}
      </Text>
      <Text role="status" aria-live="polite" variant="caption" color="muted">
        {isEditable ? statusLabel : 'View only'}
      </Text>
    </View>
  );
  const actions = (
    <>
      <MoreButton items={menuItems} />
      {isEditable && (
        <Button
          size="small"
          label="Save"
          isDisabled={!canSave}
          onPress={saveText}
          style={styles.save}
        />
      )}
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen
        center={heading}
        actions={actions}
        banner={<EditorBanner state={state} onReload={onReload} />}
      >
        <Divider />
        <TextInput
          aria-label="File text"
          multiline
          readOnly={!isEditable}
          defaultValue={session.initialText}
          onChangeText={session.setText}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          cursorColor={colors.accent}
          textAlignVertical="top"
          style={[styles.input, { color: colors.text }]}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

function EditorBanner({ state, onReload }: { state: EditorState; onReload(): void }) {
  const change = `This file was changed on ${state.file.modifiedByDevice}.`;
  if (state.isOutdated && state.status === 'saved') {
    return <Notice isInset message={change} action={{ label: 'Reload', onPress: onReload }} />;
  }
  if (state.isOutdated)
    return <Notice isInset tone="warning" message={`${change} Saving keeps both texts.`} />;
  if (state.hasConflictCopy) {
    return (
      <Notice
        isInset
        message="Your text is saved. The other edit is kept beside it as a conflict copy."
      />
    );
  }
  return <OfflineBanner detail="Saving finishes when you are back online." />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  save: { marginHorizontal: spacing.sm },
  input: {
    ...textStyles.code,
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 900,
    padding: spacing.gutter,
    paddingTop: spacing.gutter,
    lineHeight: 22,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
