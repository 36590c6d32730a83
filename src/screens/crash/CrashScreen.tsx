import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Invitation } from '../../components/common/Invitation';
import { column } from '../../components/layout/column';
import { useWords } from '../../hooks/useWords';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const t = useWords();
  return (
    <View role="main" style={[column, styles.screen]}>
      <Invitation icon="alert-circle" title={t('crash.title')} body={t('crash.body')}>
        <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
      </Invitation>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
