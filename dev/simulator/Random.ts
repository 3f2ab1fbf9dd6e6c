import { createHash } from 'node:crypto';

/** A seeded source of random values: the SHA-256 of the seed and a counter. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns a number from `min` up to, but not including, `max`. */
  drawNumber(min: number, max: number): number {
    return min + (this.drawBytes().readUInt32BE() / 2 ** 32) * (max - min);
  }

  drawInteger(min: number, max: number): number {
    return Math.floor(this.drawNumber(min, max));
  }

  drawBoolean(probability: number): boolean {
    return probability > 0 && this.drawNumber(0, 1) < probability;
  }

  drawItem<Item>(items: readonly [Item, ...Item[]]): Item {
    return items[this.drawInteger(0, items.length)] ?? items[0];
  }

  /** Returns the time to the next event of a Poisson process. */
  drawInterval(mean: number): number {
    return Math.ceil(-mean * Math.log(1 - this.drawNumber(0, 1)));
  }

  drawUuid(): string {
    return this.drawBytes()
      .toString('hex')
      .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  }

  private drawBytes(): Buffer {
    this.drawCount += 1;
    return createHash('sha256').update(`${this.seed} ${this.drawCount}`).digest();
  }
}
