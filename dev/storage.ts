/** JSON state of the stand-ins and fake servers. In the browser it survives a reload. */
export interface DevStorage {
  readValue<Value>(key: string, defaultValue: Value): Value;
  writeValue(key: string, value: unknown): void;
}

export function createDevStorage(backend: Pick<Storage, 'getItem' | 'setItem'>): DevStorage {
  return {
    readValue: (key, defaultValue) => JSON.parse(backend.getItem(`dev.${key}`) ?? 'null') ?? defaultValue,
    writeValue: (key, value) => backend.setItem(`dev.${key}`, JSON.stringify(value ?? null)),
  };
}

export function createMemoryStorage(): DevStorage {
  const values = new Map<string, string>();
  return createDevStorage({
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
  });
}
