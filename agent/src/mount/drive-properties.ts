import {
  PropertyIsProtectedError,
  PropertyNotFoundError,
  type Properties,
  type Resource,
} from 'nephele';

export type PropertyValue = string | object;
export type PropertyValues = Map<string, PropertyValue>;

export interface PropertyParts {
  resource: Resource;
  /** Derived from the entry, and read-only. */
  liveValues: PropertyValues;
  /** Set by WebDAV clients. */
  deadValues: PropertyValues;
  saveDeadValues(values: PropertyValues): void;
}

export function createDriveProperties({
  resource,
  liveValues,
  deadValues,
  saveDeadValues,
}: PropertyParts): Properties {
  const runInstructions: Properties['runInstructions'] = async (instructions) => {
    const protectedNames = instructions
      .map(([, name]) => name)
      .filter((name) => liveValues.has(name));
    if (protectedNames.length > 0) {
      return protectedNames.map((name) => [
        name,
        new PropertyIsProtectedError(`${name} is protected`),
      ]);
    }
    for (const [action, name, value] of instructions) {
      if (action === 'set') deadValues.set(name, value as PropertyValue);
      else deadValues.delete(name);
    }
    saveDeadValues(deadValues);
    return undefined;
  };

  async function runInstruction(
    action: 'set' | 'remove',
    name: string,
    value?: PropertyValue,
  ): Promise<void> {
    const [failure] = (await runInstructions([[action, name, value]])) ?? [];
    if (failure) throw failure[1];
  }

  async function getValue(name: string): Promise<PropertyValue> {
    const value = liveValues.get(name) ?? deadValues.get(name);
    if (value === undefined) throw new PropertyNotFoundError(`${name} is not set`);
    return value;
  }

  const setValue = (name: string, value?: PropertyValue) => runInstruction('set', name, value);
  const removeValue = (name: string) => runInstruction('remove', name);
  const getAllValues = async () => Object.fromEntries([...deadValues, ...liveValues]);
  const listLiveNames = async () => [...liveValues.keys()];
  const listDeadNames = async () => [...deadValues.keys()];
  const listNames = async () => [...liveValues.keys(), ...deadValues.keys()];

  // A mount has one user, so each `ByUser` method equals its plain form.
  return {
    resource,
    get: getValue,
    getByUser: getValue,
    set: setValue,
    setByUser: setValue,
    remove: removeValue,
    removeByUser: removeValue,
    runInstructions,
    runInstructionsByUser: runInstructions,
    getAll: getAllValues,
    getAllByUser: getAllValues,
    list: listNames,
    listByUser: listNames,
    listLive: listLiveNames,
    listLiveByUser: listLiveNames,
    listDead: listDeadNames,
    listDeadByUser: listDeadNames,
  };
}
