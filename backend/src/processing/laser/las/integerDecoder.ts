// The adaptive arithmetic coding of a LAZ chunk table, as in the LAZ 1.4 specification. laz-perf decodes single chunks
// but does not expose their table, without which a file must be held in memory whole and decoded by one thread.

interface FrequencyModel {
  counts: number[];
  /** The start of each symbol's interval, in units of 2^-precisionBits. */
  distribution: number[];
  precisionBits: number;
  updateCycle: number;
  maxUpdateCycle: number;
  symbolsUntilUpdate: number;
}

const MIN_INTERVAL_LENGTH = 2 ** 24;
const MODELLED_BIT_COUNT = 8;
const MAX_RAW_BIT_COUNT = 19;

function calculateTotal(counts: number[]): number {
  return counts.reduce((total, count) => total + count, 0);
}

function calculateDistribution(counts: number[], precisionBits: number): number[] {
  const scale = Math.floor(2 ** 31 / calculateTotal(counts));
  let total = 0;
  return counts.map((count) => (scale * ((total += count) - count)) >>> (31 - precisionBits));
}

function createModel(
  symbolCount: number,
  { precisionBits = 15, updateCycle = (symbolCount + 6) >> 1, maxUpdateCycle = (symbolCount + 6) << 3 } = {},
): FrequencyModel {
  const counts = new Array<number>(symbolCount).fill(1);
  const distribution = calculateDistribution(counts, precisionBits);
  return { counts, distribution, precisionBits, updateCycle, maxUpdateCycle, symbolsUntilUpdate: updateCycle };
}

function halveBitCounts([zeroCount, oneCount]: number[]): number[] {
  const halvedZeroCount = (zeroCount + 1) >> 1;
  return [halvedZeroCount, Math.max(1, ((zeroCount + oneCount + 1) >> 1) - halvedZeroCount)];
}

function halveSymbolCounts(counts: number[]): number[] {
  return counts.map((count) => (count + 1) >> 1);
}

/** Returns a function that decodes the next integer's difference from the previous one of the same `context`. */
export function createIntegerDecoder(bytes: Buffer): (context: number) => number {
  let value = bytes.readUInt32BE(0);
  let length = 2 ** 32 - 1;
  let offset = 4;
  const bitCountModels: FrequencyModel[] = [];
  const magnitudeModels: FrequencyModel[] = [];
  const bitModel = createModel(2, { precisionBits: 13, updateCycle: 4, maxUpdateCycle: 64 });

  function selectInterval(start: number, end: number): void {
    value -= start;
    for (length = end - start; length < MIN_INTERVAL_LENGTH; length *= 256)
      value = value * 256 + bytes.readUInt8(offset++);
  }

  function decodeSymbol(model: FrequencyModel, halveCounts = halveSymbolCounts): number {
    const { distribution, precisionBits } = model;
    const unit = length >>> precisionBits;
    const symbol = distribution.findLastIndex((start) => start * unit <= value);
    selectInterval(
      distribution[symbol] * unit,
      symbol + 1 < distribution.length ? distribution[symbol + 1] * unit : length,
    );
    model.counts[symbol]++;
    if (--model.symbolsUntilUpdate === 0) {
      if (calculateTotal(model.counts) > 2 ** precisionBits) model.counts = halveCounts(model.counts);
      model.distribution = calculateDistribution(model.counts, precisionBits);
      model.symbolsUntilUpdate = model.updateCycle = Math.min(model.maxUpdateCycle, (5 * model.updateCycle) >> 2);
    }
    return symbol;
  }

  function readRawBits(bitCount: number): number {
    if (bitCount > MAX_RAW_BIT_COUNT) return readRawBits(16) + readRawBits(bitCount - 16) * 2 ** 16;
    const unit = length >>> bitCount;
    const bits = Math.floor(value / unit);
    selectInterval(bits * unit, (bits + 1) * unit);
    return bits;
  }

  return (context) => {
    const bitCount = decodeSymbol((bitCountModels[context] ??= createModel(33)));
    if (bitCount === 0) return decodeSymbol(bitModel, halveBitCounts);
    const rawBitCount = Math.max(0, bitCount - MODELLED_BIT_COUNT);
    const highBits = decodeSymbol((magnitudeModels[bitCount] ??= createModel(2 ** (bitCount - rawBitCount))));
    const code = rawBitCount > 0 ? highBits * 2 ** rawBitCount + readRawBits(rawBitCount) : highBits;
    return code >= 2 ** (bitCount - 1) ? code + 1 : code + 1 - 2 ** bitCount;
  };
}
