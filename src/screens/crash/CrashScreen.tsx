import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/common/Button';
import { EmptyView } from '#/components/common/EmptyView';
import { pageColumn } from '#/components/common/Stacks';
import { useT } from '#/hooks/useLanguage';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const t = useT();
  return (
    <View role="main" style={[pageColumn, styles.screen]}>
      <EmptyView icon="alert-circle" title={t('crash.title')} body={t('crash.body')}>
        <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
      </EmptyView>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
