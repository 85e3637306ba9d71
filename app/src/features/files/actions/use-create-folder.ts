import { fileNameSchema } from '@tuckloft/core/contract/models/fields';
import { joinPath, normalizePath } from '@tuckloft/core/rules/paths';
import * as z from 'zod';
import { useDialogs } from '../../../kit/dialogs/use-dialogs';
import type { BrowserSource } from '../browser/browser-source';
import { useRunChange } from './use-run-change';

/** Phone keyboards add a space after a suggested word. */
export const typedNameSchema = z.string().trim().pipe(fileNameSchema);

/** Returns a function that asks for a name and creates the folder, unless the source cannot. */
export function useCreateFolder({
  createFolder,
  queryKey,
}: Pick<BrowserSource, 'createFolder' | 'queryKey'>) {
  const { prompt } = useDialogs();
  const runChange = useRunChange(queryKey);
  if (!createFolder) return undefined;
  return (parentPath: string) =>
    void prompt({
      title: 'New folder',
      label: 'Folder name',
      confirmLabel: 'Create',
      schema: typedNameSchema,
      onSubmit: async (name) => runChange(createFolder(normalizePath(joinPath(parentPath, name)))),
    });
}
