import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { ErrorLine } from '../../../components/common/Field';
import { Note } from '../../../components/common/Note';
import { Column } from '../../../components/common/Stacks';
import { Text } from '../../../components/common/Text';
import { useServices } from '../../../hooks/useServices';
import { useWords } from '../../../hooks/useWords';
import type { BillingResult } from '../../../services/billing/subscription';
import { colors } from '../../../theme/colors';

/** The store's price with the terms beside it, as both stores ask. */
export function Price() {
  const t = useWords();
  const { subscription } = useServices();
  const [price, setPrice] = useState<BillingResult<string>>();

  useEffect(() => {
    if (!price) void subscription.getPrice().then(setPrice);
  }, [price, subscription]);

  return (
    <Column gap="xs">
      {!price && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.brown}
          style={styles.spinner}
        />
      )}
      {price?.ok && (
        <Text variant="title" center>
          {t('premium.price', { price: price.value })}
        </Text>
      )}
      {price?.ok === false && (
        <>
          <ErrorLine>{t(`premium.failure.${price.error}`)}</ErrorLine>
          <Button kind="link" label={t('common.tryAgain')} onPress={() => setPrice(undefined)} />
        </>
      )}
      {!subscription.takesPayment && (
        <Text variant="label" center>
          {t('premium.noPayment')}
        </Text>
      )}
      <Note center>{t('premium.terms')}</Note>
    </Column>
  );
}

const styles = StyleSheet.create({ spinner: { height: 32 } });
