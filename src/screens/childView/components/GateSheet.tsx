import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GATE_TRIES } from '#/application/ranges';
import { gateQuestion } from '#/application/rules/gate';
import { BottomSheet } from '#/components/common/BottomSheet';
import { Button } from '#/components/common/Button';
import { Field, type Focusable } from '#/components/common/Field';
import { Text } from '#/components/common/Text';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { formatFailure } from '#/hooks/useDispatch';
import { useServices } from '#/hooks/useServices';
import { useSingleFlight } from '#/hooks/useSingleFlight';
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
  const question = useStore(({ settings }) => gateQuestion(settings));
  const [answer, setAnswer] = useState('');
  const [error, setError] = useState<string>();
  const singleFlight = useSingleFlight();

  // A field cannot take focus before its sheet is shown, and it is mounted anew after a lock.
  const field = useRef<Focusable>(null);
  const [shown, setShown] = useState(false);
  const locked = secondsLocked > 0;
  useEffect(() => {
    if (shown && !locked) field.current?.focus();
  }, [shown, locked]);

  async function check() {
    const result = await singleFlight(() => store.dispatch({ type: 'childView/answer', answer }));
    if (!result) return;
    if (result.ok) {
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
    <BottomSheet
      title={t('gate.title')}
      onShow={() => setShown(true)}
      onClose={onClose}
      footer={<Button label={t('gate.check')} onPress={check} disabled={locked} />}
    >
      {locked ? (
        <Text variant="label" color="error" role="timer">
          {t('gate.locked', { count: secondsLocked })}
        </Text>
      ) : (
        <>
          <Text variant="display" center aria-live="polite">
            {asked}
          </Text>
          <Field
            ref={field}
            label={t('gate.answer')}
            value={answer}
            error={error ?? missed}
            onChangeText={setAnswer}
            onSubmitEditing={check}
            blurOnSubmit={false}
            keyboardType="number-pad"
          />
        </>
      )}
    </BottomSheet>
  );
}
