import { MAX_PRICE_YEN, MAX_QUANTITY } from '../cart/limits';

export type DigitKey = '0' | '00' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type EntryKey = DigitKey | 'backspace' | 'quantity';

export interface KeypadEntry {
  priceDigits: string;
  /** Empty means one unit. */
  quantityDigits: string;
  activeField: 'price' | 'quantity';
}

export const EMPTY_ENTRY: KeypadEntry = {
  priceDigits: '',
  quantityDigits: '',
  activeField: 'price',
};

/**
 * Keeps one digit more than `maxValue` has. An entry that is too long then shows as out of range
 * and is refused, instead of being cut to a valid but wrong number.
 */
function appendDigits(digits: string, key: DigitKey, maxValue: number): string {
  return (digits + key).replace(/^0+(?=\d)/, '').slice(0, String(maxValue).length + 1);
}

function applyQuantityKey(entry: KeypadEntry, key: EntryKey): KeypadEntry {
  const { quantityDigits } = entry;
  if (key === 'quantity' || (key === 'backspace' && quantityDigits === '')) {
    return { ...entry, activeField: 'price' };
  }
  if (key === 'backspace') return { ...entry, quantityDigits: quantityDigits.slice(0, -1) };
  return { ...entry, quantityDigits: appendDigits(quantityDigits, key, MAX_QUANTITY) };
}

function applyPriceKey(entry: KeypadEntry, key: EntryKey): KeypadEntry {
  if (key === 'quantity') return { ...entry, quantityDigits: '', activeField: 'quantity' };
  if (key === 'backspace') {
    return entry.priceDigits === ''
      ? EMPTY_ENTRY
      : { ...entry, priceDigits: entry.priceDigits.slice(0, -1) };
  }
  return { ...entry, priceDigits: appendDigits(entry.priceDigits, key, MAX_PRICE_YEN) };
}

export function applyKey(entry: KeypadEntry, key: EntryKey): KeypadEntry {
  return entry.activeField === 'price' ? applyPriceKey(entry, key) : applyQuantityKey(entry, key);
}

export function createKeypadEntry(priceYen: number, quantity: number): KeypadEntry {
  return {
    ...EMPTY_ENTRY,
    priceDigits: String(priceYen),
    quantityDigits: quantity > 1 ? String(quantity) : '',
  };
}
