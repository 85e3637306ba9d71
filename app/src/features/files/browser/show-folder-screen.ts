import { StackActions, type NavigationAction } from '@react-navigation/native';

interface FolderStack<Params> {
  getState(): { index: number; routes: { params?: Params }[] };
  dispatch(action: NavigationAction): void;
}

interface FolderScreen<Params> {
  name: string;
  params: Params;
  /** Whether the folder lies below the one that is shown. */
  isDescendant: boolean;
  /** Whether a screen of the stack with `params` already shows the folder. */
  matchesParams(params: Params | undefined): boolean;
}

/** Pushes a subfolder and pops to an ancestor, so that Back always leads toward the root. */
export function showFolderScreen<Params extends object | undefined>(
  stack: FolderStack<Params>,
  { name, params, isDescendant, matchesParams }: FolderScreen<Params>,
): void {
  const { routes, index } = stack.getState();
  const existingIndex = routes.findIndex((route) => matchesParams(route.params));
  if (existingIndex === index) return;
  if (existingIndex >= 0) stack.dispatch(StackActions.pop(index - existingIndex));
  else if (isDescendant) stack.dispatch(StackActions.push(name, params));
  else stack.dispatch(StackActions.replace(name, params));
}
