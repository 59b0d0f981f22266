import { StyleSheet } from 'react-native';

import { formatYen } from '@/domain/formatYen';
import type { ItemForm } from '@/hooks/useItemForm';
import { useTranslate } from '@/hooks/useTranslate';
import { describeRefusal } from '@/i18n/describe';
import { SPACE } from '@/theme';

import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { Spread } from '../Layout';
import { ErrorNote } from '../Note';

export function ItemEditFooter({
  form: { saveRefusal, lineTotalYen, saveItem, deleteItem },
}: {
  form: ItemForm;
}) {
  const t = useTranslate();
  return (
    <>
      <ErrorNote message={saveRefusal && describeRefusal(t, saveRefusal)} />
      {saveRefusal === null && (
        <Spread style={styles.total}>
          <AppText variant="caption" color="secondaryText" isInFixedArea>
            {t('itemEdit.lineTotal')}
          </AppText>
          <AppText testID="line-total" variant="largeAmount" isInFixedArea>
            {lineTotalYen === null ? '—' : formatYen(lineTotalYen)}
          </AppText>
        </Spread>
      )}
      <ButtonRow
        secondary={{
          title: t('common.delete'),
          icon: 'trash',
          variant: 'danger',
          onPress: deleteItem,
        }}
        primary={{ title: t('common.save'), onPress: saveItem }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: SPACE.xs, marginBottom: -SPACE.xs },
});
