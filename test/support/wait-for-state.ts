interface ObservableStore<State> {
  getState(): State;
  subscribe(listener: (state: State) => void): () => void;
}

/** Resolves with the first truthy value that `selectValue` returns for a state of `store`. */
export function waitForState<State, Value>(
  store: ObservableStore<State>,
  selectValue: (state: State) => Value | false | null | undefined,
): Promise<Value> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());

    function checkState(state: State) {
      const value = selectValue(state);
      if (!value) return;
      unsubscribe();
      resolve(value);
    }
  });
}
