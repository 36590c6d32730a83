import { useT } from '#/hooks/useLanguage';
import { Icon } from './common/Icon';
import { Row } from './common/Stacks';
import { Caption } from './common/Text';

/** Marks a row whose result is dated after today. */
export function FutureDateFlag() {
  const t = useT();
  return (
    <Row gap="xs">
      <Icon name="alert-circle" size={16} color="error" />
      <Caption color="error">{t('figures.futureDate')}</Caption>
    </Row>
  );
}
