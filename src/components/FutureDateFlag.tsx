import { useTranslation } from 'react-i18next';
import { Caption } from './common/Caption';
import { Icon } from './common/Icon';
import { Row } from './common/Stacks';

/** Marks a row whose result is dated after today. */
export function FutureDateFlag() {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Icon name="alert-circle" size={16} color="error" />
      <Caption color="error">{t('figures.futureDate')}</Caption>
    </Row>
  );
}
