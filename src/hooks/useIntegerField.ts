import { useState } from 'react';

import type { IntegerRange } from '@/domain/cart/refusals';
import { getVisibleRefusal, parseIntegerInput } from '@/domain/input/parseIntegerInput';

export type IntegerField = ReturnType<typeof useIntegerField>;

/** The text of one numeric field. An empty field shows its refusal only after `submit`. */
export function useIntegerField(initialValue: number | null, range: IntegerRange) {
  // No separators: a number pad cannot repair them after a digit is added or removed.
  const formatValue = (value: number | null) => String(value ?? '');
  const [initialText] = useState(formatValue(initialValue));
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { value, refusal } = parseIntegerInput(text, range);

  return {
    text,
    value,
    refusal: getVisibleRefusal(refusal, isSubmitted),
    isChanged: text !== initialText,
    setText,
    setValue(newValue: number | null) {
      setText(formatValue(newValue));
      setIsSubmitted(false);
    },
    submit(): number | null {
      setIsSubmitted(true);
      return value;
    },
  };
}
