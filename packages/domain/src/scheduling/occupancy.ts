/** From `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

function countUpTo(sorted: Float64Array, limit: number): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle]! <= limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns a function that gives the most holds in force at any one moment of a span. */
export function peakOccupancy(holds: Span[]): (start: number, end: number) => number {
  const starts = new Float64Array(holds.map((hold) => hold.start)).sort();
  const ends = new Float64Array(holds.map((hold) => hold.end)).sort();

  return (start, end) => {
    let begun = countUpTo(starts, start);
    let peak = begun - countUpTo(ends, start);
    // The count only rises where a hold begins.
    while (begun < starts.length && starts[begun]! < end) {
      const ended = countUpTo(ends, starts[begun]!);
      peak = Math.max(peak, ++begun - ended);
    }
    return peak;
  };
}
