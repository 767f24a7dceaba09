const MAX_LAYER_COUNT = 16;

/**
 * A changed copy of a map that costs only its changes: lookups fall through to the original, and
 * the full copy is made when it is first iterated. Copying 50,000 rows takes longer than the rest
 * of a small pull. The original must not change afterwards.
 */
export class LayeredMap<Value> implements ReadonlyMap<string, Value> {
  /** `undefined` marks a deleted key. */
  private readonly changes = new Map<string, Value | undefined>();

  constructor(private base: ReadonlyMap<string, Value>) {
    if (base instanceof LayeredMap && base.countLayers() >= MAX_LAYER_COUNT)
      this.base = base.flattenLayers();
  }

  get size(): number {
    return this.flattenLayers().size;
  }

  get(key: string): Value | undefined {
    return this.changes.has(key) ? this.changes.get(key) : this.base.get(key);
  }

  has(key: string): boolean {
    return this.get(key) !== undefined;
  }

  set(key: string, value: Value): void {
    this.changes.set(key, value);
  }

  delete(key: string): void {
    this.changes.set(key, undefined);
  }

  forEach(callback: (value: Value, key: string, map: ReadonlyMap<string, Value>) => void): void {
    this.flattenLayers().forEach(callback);
  }

  keys(): MapIterator<string> {
    return this.flattenLayers().keys();
  }

  values(): MapIterator<Value> {
    return this.flattenLayers().values();
  }

  entries(): MapIterator<[string, Value]> {
    return this.flattenLayers().entries();
  }

  [Symbol.iterator](): MapIterator<[string, Value]> {
    return this.entries();
  }

  countLayers(): number {
    return this.base instanceof LayeredMap ? this.base.countLayers() + 1 : 1;
  }

  private flattenLayers(): ReadonlyMap<string, Value> {
    if (this.changes.size > 0 || this.base instanceof LayeredMap) {
      this.base = this.copyEntries();
      this.changes.clear();
    }
    return this.base;
  }

  private copyEntries(): Map<string, Value> {
    const copy: Map<string, Value> =
      this.base instanceof LayeredMap ? this.base.copyEntries() : new Map(this.base);
    this.changes.forEach((value, key) =>
      value === undefined ? copy.delete(key) : copy.set(key, value),
    );
    return copy;
  }
}
