import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/common/Button';
import { ErrorText } from '#/components/common/Field';
import { Spinner } from '#/components/common/Icon';
import { Column } from '#/components/common/Stacks';
import { Caption, Text } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { useServices } from '#/hooks/useStore';
import type { PriceResult } from '#/services/billing/subscription';

/** The store's price with the terms beside it, as both stores ask. */
export function Price({ price, onRetry }: { price?: PriceResult; onRetry: () => void }) {
  const t = useT();
  const { subscription } = useServices();

  return (
    <Column gap="xs">
      {!price && (
        <View style={styles.spinner}>
          <Spinner />
        </View>
      )}
      {price?.ok && (
        <Text variant="title" center>
          {t('premium.price', { price: price.value })}
        </Text>
      )}
      {price?.ok === false && (
        <>
          <ErrorText>{t(`premium.failure.${price.error}`)}</ErrorText>
          <Button kind="link" label={t('common.tryAgain')} onPress={onRetry} />
        </>
      )}
      {!subscription.takesPayment && (
        <Text variant="label" center>
          {t('premium.noPayment')}
        </Text>
      )}
      <Caption center>{t('premium.terms')}</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({ spinner: { height: 32, justifyContent: 'center' } });
