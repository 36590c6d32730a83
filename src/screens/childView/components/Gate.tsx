import { useEffect, useRef, useState } from 'react';
import { GATE_TRIES } from '#/application/ranges';
import { gateQuestion, lockSecondsLeft } from '#/application/rules/gate';
import { BottomSheet } from '#/components/common/BottomSheet';
import { Button } from '#/components/common/Button';
import { FieldGroup, NumberInput, type Focusable } from '#/components/common/Field';
import { Text } from '#/components/common/Text';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { formatFailure } from '#/hooks/useDispatch';
import { useT } from '#/hooks/useLanguage';
import { useServices, useStore } from '#/hooks/useStore';
import { formatFieldError } from '#/i18n/format';

const TICK_MS = 250;

/** Counts down the seconds until the question unlocks, and then unlocks it. */
function useGateLock(): number {
  const { store } = useServices();
  const lockUntil = useStore(({ settings }) => settings.childViewLockUntil);
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    if (!lockUntil) return;
    const startedAt = Date.now();
    const origin = performance.now();
    const tick = () => {
      const elapsed = performance.now() - origin;
      const left = lockSecondsLeft(lockUntil, { startedAt, elapsed, now: Date.now() });
      setSeconds(left);
      if (left === 0) void store.dispatch({ type: 'childView/unlock' });
    };
    const timer = setInterval(tick, TICK_MS);
    tick();
    return () => clearInterval(timer);
  }, [lockUntil, store]);

  return lockUntil ? seconds : 0;
}

/** The grown-up question. A right answer closes Child View, and this sheet with it. */
function GateSheet({ secondsLocked, onClose }: { secondsLocked: number; onClose: () => void }) {
  const t = useT();
  const { store } = useServices();
  const misses = useStore(({ settings }) => settings.childViewMisses);
  const question = useStore(({ settings }) => gateQuestion(settings));
  const [answer, setAnswer] = useState('');
  const [error, setError] = useState<string>();
  const [checking, setChecking] = useState(false);

  // A field cannot take focus before its sheet is shown, and it is mounted anew after a lock.
  const field = useRef<Focusable>(null);
  const [shown, setShown] = useState(false);
  const locked = secondsLocked > 0;
  useEffect(() => {
    if (shown && !locked) field.current?.focus();
  }, [shown, locked]);

  async function check() {
    if (checking) return;
    setChecking(true);
    const result = await store.dispatch({ type: 'childView/answer', answer });
    setChecking(false);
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
      footer={<Button label={t('gate.check')} onPress={check} disabled={locked} busy={checking} />}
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
          <FieldGroup label={t('gate.answer')} error={error ?? missed}>
            <NumberInput
              ref={field}
              label={t('gate.answer')}
              value={answer}
              error={error ?? missed}
              onChangeText={setAnswer}
              onSubmitEditing={check}
              blurOnSubmit={false}
              inputAccessoryViewButtonLabel={t('gate.check')}
            />
          </FieldGroup>
        </>
      )}
    </BottomSheet>
  );
}

/** Stays mounted, so that a lock counts down while the question is closed. */
export function Gate({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const secondsLocked = useGateLock();
  return visible ? <GateSheet secondsLocked={secondsLocked} onClose={onClose} /> : null;
}
