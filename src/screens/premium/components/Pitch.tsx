import type { TFunction } from 'i18next';
import { FREE_LIMITS } from '../../../application/rules/plan';
import { HeroCard } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Glyph';
import { Note } from '../../../components/common/Note';
import { Row } from '../../../components/common/Stacks';
import { Text } from '../../../components/common/Text';
import type { ScreenProps } from '../../../hooks/useStack';
import { useWords } from '../../../hooks/useWords';

type Reason = ScreenProps<'Premium'>['route']['params']['reason'];

function sayPitch(t: TFunction, member: boolean, reason: Reason) {
  if (member) return { title: t('premium.memberTitle'), lines: [t('premium.memberBody')] };
  if (!reason) return { title: t('premium.pitchTitle'), lines: [t('premium.pitchBody')] };
  const why =
    reason === 'boards'
      ? t('premium.why.boards')
      : t(`premium.why.${reason}`, { limit: FREE_LIMITS[reason] });
  const fromForm = reason === 'subjects' || reason === 'rewards';
  return {
    title: t(`premium.reason.${reason}`),
    lines: fromForm ? [why, t('premium.kept')] : [why],
  };
}

/** Names the limit that led here, or else what Premium is. */
export function Pitch({ member, reason }: { member: boolean; reason: Reason }) {
  const t = useWords();
  const { title, lines } = sayPitch(t, member, reason);
  return (
    <HeroCard>
      <Row>
        <Icon name={member ? 'checkmark-circle' : 'sparkles'} size={26} color="gold" />
        <Text variant="title" color="onBrown" heading={2} grow>
          {title}
        </Text>
      </Row>
      <Note color="onBrown">{lines.join(' ')}</Note>
    </HeroCard>
  );
}
