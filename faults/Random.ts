import { createHash } from 'node:crypto';

/** A repeatable sequence of pseudo-random numbers. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** An integer from 0 to `limit - 1`. */
  nextInteger(limit: number): number {
    this.drawCount += 1;
    const digest = createHash('md5').update(`${this.seed}/${this.drawCount}`).digest();
    return digest.readUInt32BE() % limit;
  }

  /** True in `percent` of the calls. */
  nextBoolean(percent: number): boolean {
    return this.nextInteger(100) < percent;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.nextInteger(items.length)] as Item;
  }
}
