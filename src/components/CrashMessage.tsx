import { SafeAreaView } from 'react-native-safe-area-context';

import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, SPACE } from '@/theme';

import { Button } from './Button';
import { StateMessage } from './StateMessage';

/** The error boundary's fallback. The store is outside the boundary, so the cart survives. */
export function CrashMessage({ resetErrorBoundary }: { resetErrorBoundary(): void }) {
  const t = useTranslate();
  return (
    <SafeAreaView style={useStyles().page}>
      <StateMessage
        icon="triangleAlert"
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button title={t('crash.recover')} onPress={() => resetErrorBoundary()} />
      </StateMessage>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, padding: SPACE.lg, backgroundColor: colors.page },
}));
