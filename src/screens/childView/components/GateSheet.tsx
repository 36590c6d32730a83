import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { drawQuestion, GATE_TRIES } from '#/application/rules/gate';
import { BottomSheet } from '#/components/common/BottomSheet';
import { Button } from '#/components/common/Button';
import { Field } from '#/components/common/Field';
import { Text } from '#/components/common/Text';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { formatFailure } from '#/hooks/useDispatch';
import { useServices } from '#/hooks/useServices';
import { useStore } from '#/hooks/useStore';
import { formatFieldError } from '#/i18n/format';

/** The grown-up question. A right answer closes Child View, and this sheet with it. */
export function GateSheet({
  secondsLocked,
  onClose,
}: {
  secondsLocked: number;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { store } = useServices();
  const misses = useStore(({ settings }) => settings.childViewMisses);
  const [question, setQuestion] = useState(() => drawQuestion(Math.random));
  const [answer, setAnswer] = useState('');
  const [error, setError] = useState<string>();
  const checking = useRef(false);

  async function check() {
    if (checking.current) return;
    checking.current = true;
    const result = await store.dispatch({ type: 'childView/answer', question, answer });
    checking.current = false;
    if (result.ok) {
      setQuestion(drawQuestion(Math.random, question));
      setAnswer('');
      return setError(undefined);
    }
    const fieldError = result.error.kind === 'invalid' && result.error.fieldErrors.get('answer');
    setError(fieldError ? formatFieldError(t, fieldError) : formatFailure(t, result.error));
  }

  const asked = `${question.a} × ${question.b}`;
  useAnnouncement(asked);
  const missed = misses > 0 ? t('gate.wrong', { count: GATE_TRIES - misses }) : undefined;

  return (
    <BottomSheet title={t('gate.title')} onClose={onClose}>
      {secondsLocked > 0 ? (
        <Text variant="label" color="error" role="timer">
          {t('gate.locked', { count: secondsLocked })}
        </Text>
      ) : (
        <>
          <Text variant="display" center aria-live="polite">
            {asked}
          </Text>
          <Field
            label={t('gate.answer')}
            value={answer}
            error={error ?? missed}
            onChangeText={setAnswer}
            onSubmitEditing={check}
            blurOnSubmit={false}
            keyboardType="number-pad"
            autoFocus
          />
        </>
      )}
      <Button label={t('gate.check')} onPress={check} disabled={secondsLocked > 0} />
    </BottomSheet>
  );
}
