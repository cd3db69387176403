import type { Dish } from '@yuzhny-stol/contract';

export type PricedDish = Pick<Dish, 'id' | 'name' | 'price' | 'pointsPrice' | 'available'>;

const ID_BYTES = 16;
/** Where each field of a dish lies in its record. */
const AT = { id: 0, price: 16, pointsPrice: 20, available: 24, nameEnd: 25 };
const RECORD_BYTES = 29;

const idBytes = (id: string): Buffer => Buffer.from(id.replaceAll('-', ''), 'hex');

/**
 * A venue's dishes in one buffer: a record for each, cheapest first, and then their names.
 * As objects they would take six times the memory, and a large city's menus would not fit a cache.
 */
export class PricedMenu {
  private readonly packed: Buffer;
  private readonly namesStart: number;

  /** Dishes of one price keep the order in which they are given. */
  constructor(dishes: readonly PricedDish[]) {
    this.namesStart = dishes.length * RECORD_BYTES;
    this.packed = Buffer.alloc(
      dishes.reduce((sum, { name }) => sum + Buffer.byteLength(name), this.namesStart),
    );
    let nameEnd = this.namesStart;
    dishes
      .toSorted((a, b) => a.price - b.price)
      .forEach((dish, index) => {
        const record = index * RECORD_BYTES;
        nameEnd += this.packed.write(dish.name, nameEnd);
        this.packed.set(idBytes(dish.id), record + AT.id);
        this.packed.writeUInt32LE(dish.price, record + AT.price);
        this.packed.writeUInt32LE(dish.pointsPrice ?? 0, record + AT.pointsPrice);
        this.packed.writeUInt8(Number(dish.available), record + AT.available);
        this.packed.writeUInt32LE(nameEnd, record + AT.nameEnd);
      });
  }

  get bytes(): number {
    return this.packed.length;
  }

  find(id: string): PricedDish | undefined {
    const wanted = idBytes(id);
    let record = this.packed.indexOf(wanted);
    // The same bytes could also turn up across other fields, or in a name.
    while (record > 0 && record % RECORD_BYTES !== 0)
      record = this.packed.indexOf(wanted, record + 1);
    if (record < 0 || record >= this.namesStart) return undefined;

    const nameStart = record === 0 ? this.namesStart : this.nameEndAt(record - RECORD_BYTES);
    return {
      id,
      name: this.packed.toString('utf8', nameStart, this.nameEndAt(record)),
      price: this.priceAt(record),
      pointsPrice: this.packed.readUInt32LE(record + AT.pointsPrice) || null,
      available: this.isAvailableAt(record),
    };
  }

  /** The available dishes that cost this much or more, cheapest first. */
  *availableFrom(leastPrice: number): Generator<Pick<Dish, 'id' | 'price'>> {
    for (let record = 0; record < this.namesStart; record += RECORD_BYTES) {
      const price = this.priceAt(record);
      if (price >= leastPrice && this.isAvailableAt(record)) yield { id: this.idAt(record), price };
    }
  }

  private idAt(record: number): string {
    const hex = this.packed.toString('hex', record, record + ID_BYTES);
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
  }

  private priceAt(record: number): number {
    return this.packed.readUInt32LE(record + AT.price);
  }

  private isAvailableAt(record: number): boolean {
    return this.packed.readUInt8(record + AT.available) === 1;
  }

  private nameEndAt(record: number): number {
    return this.packed.readUInt32LE(record + AT.nameEnd);
  }
}
