// A graph of millions of edges fits in memory only as typed arrays, one for each attribute.

type NumberArray = Uint8Array | Int32Array | Float32Array | Float64Array;

const INITIAL_CAPACITY = 1024;

function throwRangeError(index: number, length: number): never {
  throw new RangeError(`Index ${index} is outside an array of length ${length}`);
}

export function readAt(array: NumberArray, index: number): number {
  return array[index] ?? throwRangeError(index, array.length);
}

/** Collects numbers for a typed array whose length is not known in advance. */
export class ArrayBuilder<Values extends NumberArray> {
  length = 0;
  private values: Values;

  constructor(private readonly ArrayType: new (length: number) => Values) {
    this.values = new ArrayType(INITIAL_CAPACITY);
  }

  push(value: number): void {
    if (this.length === this.values.length) this.values = this.copyValues(this.length * 2);
    this.values[this.length++] = value;
  }

  build(): Values {
    return this.copyValues(this.length);
  }

  private copyValues(capacity: number): Values {
    const copy = new this.ArrayType(capacity);
    copy.set(this.values.subarray(0, this.length));
    return copy;
  }
}
