import { useRef, useState } from 'react';
import { drawQuestion, GATE_TRIES } from '../../../application/rules/gate';
import { Button } from '../../../components/common/Button';
import { Field } from '../../../components/common/Field';
import { Sheet } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { sayFailure } from '../../../hooks/useDispatch';
import { useServices } from '../../../hooks/useServices';
import { useStored } from '../../../hooks/useStored';
import { useWords } from '../../../hooks/useWords';
import { sayProblem } from '../../../i18n/phrases';

/** The grown-up question. A right answer closes Child View, and this sheet with it. */
export function GateSheet({
  secondsLocked,
  onClose,
}: {
  secondsLocked: number;
  onClose: () => void;
}) {
  const t = useWords();
  const { store } = useServices();
  const misses = useStored(({ settings }) => settings.childViewMisses);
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
    const problem = result.error.kind === 'invalid' && result.error.problems.get('answer');
    setError(problem ? sayProblem(t, problem) : sayFailure(t, result.error));
  }

  const asked = `${question.a} × ${question.b}`;
  useAnnouncement(asked);
  const missed = misses > 0 ? t('childView.wrong', { count: GATE_TRIES - misses }) : undefined;

  return (
    <Sheet title={t('childView.gateTitle')} onClose={onClose}>
      {secondsLocked > 0 ? (
        <Text variant="label" color="error" role="timer">
          {t('childView.locked', { count: secondsLocked })}
        </Text>
      ) : (
        <>
          <Text variant="display" center aria-live="polite">
            {asked}
          </Text>
          <Field
            label={t('childView.answer')}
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
      <Button label={t('childView.check')} onPress={check} disabled={secondsLocked > 0} />
    </Sheet>
  );
}
