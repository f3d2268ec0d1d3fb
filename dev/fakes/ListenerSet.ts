export class ListenerSet<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  get size(): number {
    return this.listeners.size;
  }

  /** Returns the function that removes `listener`. */
  addListener(listener: (value: Value) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitValue(value: Value): void {
    this.listeners.forEach(listener => listener(value));
  }
}
