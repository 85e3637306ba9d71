import './native-view-mocks';

import { renderHook } from '@testing-library/react-native';
import { DialogProvider } from '@tuckloft/app/src/kit/dialogs/DialogProvider';
import { useDialogs } from '@tuckloft/app/src/kit/dialogs/use-dialogs';
import { MenuProvider } from '@tuckloft/app/src/kit/menu/MenuProvider';
import { useMenu } from '@tuckloft/app/src/kit/menu/use-menu';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { ActionSheetIOS, Alert, type AlertButton } from 'react-native';

function renderDialogs() {
  return renderHook(useDialogs, { wrapper: DialogProvider }).result.current;
}

function pressAlertButton(buttons: unknown, label: string, typedText?: string): void {
  const button = (buttons as AlertButton[]).find(({ text }) => text === label);
  (button?.onPress as (text?: string) => void)(typedText);
}

test.each([
  ['Remove', true],
  ['Cancel', false],
])('pressing %s in a system alert confirms with %s', async (label, expected) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) => pressAlertButton(buttons, label));

  expect(await renderDialogs().confirm({ title: 'Remove it?', confirmLabel: 'Remove' })).toBe(
    expected,
  );
});

test('a failed save reopens the system prompt with the typed text and the error', async () => {
  const prompt = jest
    .spyOn(Alert, 'prompt')
    .mockImplementation((_title, _message, buttons) =>
      pressAlertButton(buttons, 'Save', 'Attic PC'),
    );
  const onSubmit = jest.fn().mockRejectedValueOnce(new TuckloftError('hub_unreachable'));

  await renderDialogs().prompt({ title: 'Rename', label: 'Name', confirmLabel: 'Save', onSubmit });

  expect(prompt).toHaveBeenLastCalledWith(
    'Rename',
    'The server cannot be reached',
    expect.anything(),
    'plain-text',
    'Attic PC',
    undefined,
  );
});

test('a menu runs the item chosen in the action sheet', () => {
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options }, onChoice) => onChoice(options.indexOf('Delete')));
  const chosenLabels: string[] = [];
  const items = ['Rename', 'Delete'].map((label) => ({
    label,
    onPress: () => chosenLabels.push(label),
  }));

  renderHook(useMenu, { wrapper: MenuProvider }).result.current.openMenu({ items });

  expect(chosenLabels).toEqual(['Delete']);
});
