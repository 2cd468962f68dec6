/** How often each fault or action really happened, which shows that a run exercised it. */
export class FaultCounts {
  readonly countsByName = new Map<string, number>();

  add(name: string): void {
    this.countsByName.set(name, (this.countsByName.get(name) ?? 0) + 1);
  }
}
