import { createHash } from 'node:crypto';
import { v4 as createUuidV4 } from 'uuid';

/** A deterministic random stream. Each actor has its own, so that their interleaving cannot shift it. */
export class Random {
  private counter = 0;

  constructor(private readonly seed: string) {}

  createStream(name: string): Random {
    return new Random(`${this.seed}/${name}`);
  }

  createUuid(): string {
    return createUuidV4({ random: this.generateBytes() });
  }

  /** Returns true with `probability`, from 0 to 1. */
  drawBoolean(probability: number): boolean {
    return this.generateBytes().readUInt32BE() / 2 ** 32 < probability;
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    return min + (this.generateBytes().readUInt32BE() % (max - min + 1));
  }

  drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(0, Math.max(items.length - 1, 0))];
  }

  drawWeighted<Item>(options: readonly (readonly [weight: number, item: Item])[]): Item {
    return this.drawItem(
      options.flatMap(([weight, item]) => Array<Item>(weight).fill(item)),
    ) as Item;
  }

  private generateBytes(): Buffer {
    this.counter += 1;
    return createHash('sha256').update(`${this.seed}:${this.counter}`).digest();
  }
}
