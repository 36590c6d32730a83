import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useT } from './useLanguage';
import { usePrompt } from './useOverlays';
import { useStackNavigation } from './useStackNavigation';

/**
 * Asks before a form is left with other values than it opened with. The returned function leaves
 * without asking.
 */
export function useLeaveGuard(values: unknown) {
  const t = useT();
  const navigation = useStackNavigation();
  const prompt = usePrompt();
  const released = useRef(false);
  const current = JSON.stringify(values);
  const [initial] = useState(current);

  usePreventRemove(current !== initial, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (released.current) return leave();
    prompt({
      title: t('leave.title'),
      lines: [t('leave.body')],
      choices: [{ label: t('leave.discard'), kind: 'danger', onPress: leave }],
      dismissLabel: t('leave.keep'),
    });
  });

  return (leave: () => void) => {
    released.current = true;
    leave();
  };
}
