function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatYen(amountYen: number): string {
  return `¥${formatInteger(amountYen)}`;
}

export function formatSignedYen(amountYen: number): string {
  return `${amountYen < 0 ? '−' : '+'}${formatYen(Math.abs(amountYen))}`;
}

/** Formats an amount in sen (1/100 yen), with decimals only if it has any. */
export function formatSen(amountSen: number): string {
  const decimals = amountSen % 100 === 0 ? '' : `.${String(amountSen % 100).padStart(2, '0')}`;
  return formatYen(Math.floor(amountSen / 100)) + decimals;
}
