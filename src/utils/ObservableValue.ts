/** A value outside React state, read with useSyncExternalStore, for data that changes on every frame or GPS fix. */
export class ObservableValue<Value> {
  private value: Value;
  private readonly listeners = new Set<() => void>();

  constructor(initialValue: Value) {
    this.value = initialValue;
  }

  readonly getValue = (): Value => this.value;

  readonly setValue = (value: Value): void => {
    this.value = value;
    this.listeners.forEach((listener) => listener());
  };

  readonly addListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
