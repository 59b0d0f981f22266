export function sumBy<T>(values: readonly T[], getNumber: (value: T) => number): number {
  return values.reduce((sum, value) => sum + getNumber(value), 0);
}
