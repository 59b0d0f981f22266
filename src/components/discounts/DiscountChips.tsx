import { PRESET_PERCENTS, type DiscountDraft } from '@/domain/input/discountDraft';
import { useTranslate } from '@/hooks/useTranslate';

import { Chip, ChipGroup } from '../Chip';

type Choice = DiscountDraft['choice'];

const CHOICES: Choice[] = ['none', ...PRESET_PERCENTS, 'custom'];

export function DiscountChips({
  choice,
  onChoose,
}: {
  choice: Choice;
  onChoose(choice: Choice): void;
}) {
  const t = useTranslate();
  function getTitle(option: Choice) {
    if (option === 'none') return t('discount.none');
    if (option === 'custom') return t('discount.other');
    return option === 50 ? t('discount.half') : `${option}%`;
  }
  return (
    <ChipGroup label={t('discount.title')}>
      {CHOICES.map((option) => (
        <Chip
          key={option}
          title={getTitle(option)}
          isSelected={option === choice}
          onPress={() => onChoose(option)}
        />
      ))}
    </ChipGroup>
  );
}
