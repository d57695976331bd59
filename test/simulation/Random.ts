import {randomUUID} from 'node:crypto';
import {
  mersenne,
  unsafeUniformIntDistribution,
  type RandomGenerator,
} from 'pure-rand';

export function sortById<Row extends {id: string}>(rows: Row[]): Row[] {
  return rows.toSorted((first, second) => (first.id < second.id ? -1 : 1));
}

/** The source of every choice in one simulation. */
export class Random {
  private readonly generator: RandomGenerator;
  private idCount = 0;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both bounds are inclusive. */
  generateInteger(min: number, max: number): number {
    return unsafeUniformIntDistribution(min, max, this.generator);
  }

  generateBoolean(truePercentage: number): boolean {
    return this.generateInteger(1, 100) <= truePercentage;
  }

  generateText(): string {
    return `Text ${this.generateInteger(0, 1e9)}`;
  }

  /** Returns a UUID that sorts in creation order, and is unique even if a seed runs twice. */
  generateId(): string {
    this.idCount += 1;
    return this.idCount.toString(16).padStart(8, '0') + randomUUID().slice(8);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.generateInteger(0, items.length - 1)];
  }

  pickWeightedItem<Item>(choices: [weight: number, item: Item][]): Item {
    return this.pickItem(
      choices.flatMap(([weight, item]) => Array<Item>(weight).fill(item)),
    );
  }

  /** The choice is independent of the order of `rows`, which the server does not define. */
  pickRow<Row extends {id: string}>(rows: Row[]): Row | undefined {
    return rows.length > 0 ? this.pickItem(sortById(rows)) : undefined;
  }
}
