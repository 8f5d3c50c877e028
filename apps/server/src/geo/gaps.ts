/** Replaces each run of NaN, in place, with a straight line between its neighbours. */
export function bridgeGaps(values: number[] | Float32Array): void {
  let known = -1;
  for (let index = 0; index <= values.length; index++) {
    if (index < values.length && Number.isNaN(values[index])) continue;
    const before = values[known] ?? values[index] ?? NaN;
    const after = values[index] ?? before;
    for (let gap = known + 1; gap < index; gap++) {
      values[gap] = before + ((after - before) * (gap - known)) / (index - known);
    }
    known = index;
  }
}

/** The value at a fractional index. */
export function valueAt(values: ArrayLike<number>, index: number): number {
  const before = values[Math.floor(index)] ?? NaN;
  return before + ((values[Math.ceil(index)] ?? before) - before) * (index % 1);
}
