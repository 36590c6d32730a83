import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/common/Button';
import { EmptyView } from '#/components/common/EmptyView';
import { column } from '#/components/layout/column';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <View role="main" style={[column, styles.screen]}>
      <EmptyView icon="alert-circle" title={t('crash.title')} body={t('crash.body')}>
        <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
      </EmptyView>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
