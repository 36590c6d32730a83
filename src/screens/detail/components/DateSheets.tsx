import { useState } from 'react';
import { nextTitleOf } from '#/application/forms/repeatForm';
import { isResultDay, proposedResultTime } from '#/application/rules/resultDate';
import { unmarkedSubjects } from '#/application/rules/summary';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { BottomSheet } from '#/components/common/BottomSheet';
import { Button } from '#/components/common/Button';
import { ErrorText, FieldGroup } from '#/components/common/Field';
import { Caption, Text } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { useToday } from '#/hooks/useToday';
import { joinWithCommas } from '#/i18n/format';
import { DatePicker } from './DatePicker';

interface SheetProps {
  selection: ChallengeWithChild;
  onClose: () => void;
}

type OnDay = (day: number) => void;

/** The result's date field. `submit` closes the sheet and passes the day on, if it is allowed. */
function useDateField({ selection, onClose }: SheetProps) {
  const t = useT();
  const today = useToday();
  const [day, setDay] = useState(proposedResultTime(selection.summary, today));
  const allowed = isResultDay(day, today);

  const field = (
    <FieldGroup>
      <Text variant="label">{t('detail.date')}</Text>
      <DatePicker label={t('detail.date')} value={day} max={today} onChange={setDay} />
      <ErrorText>{allowed ? undefined : t('fieldError.badDate')}</ErrorText>
    </FieldGroup>
  );

  function submit(onDay: OnDay) {
    if (!allowed) return;
    onClose();
    onDay(day);
  }

  return { field, submit };
}

export function FinishSheet({
  onFinish,
  onStartNext,
  ...sheet
}: SheetProps & { onFinish: OnDay; onStartNext: OnDay }) {
  const t = useT();
  const { field, submit } = useDateField(sheet);
  const names = joinWithCommas(
    ...unmarkedSubjects(sheet.selection.summary).map(({ name }) => name),
  );
  const buttons = (
    <>
      <Button label={t('detail.finishAndNext')} onPress={() => submit(onStartNext)} />
      <Button kind="outline" label={t('detail.finishConfirm')} onPress={() => submit(onFinish)} />
    </>
  );

  return (
    <BottomSheet title={t('detail.finishTitle')} footer={buttons} onClose={sheet.onClose}>
      {names !== '' && <Text>{t('detail.finishUnmarked', { names })}</Text>}
      {field}
      <Caption>{t('detail.finishBody')}</Caption>
      <Caption>{t('detail.nextUp', { title: nextTitleOf(sheet.selection) })}</Caption>
    </BottomSheet>
  );
}

export function DateSheet({ onSave, ...sheet }: SheetProps & { onSave: OnDay }) {
  const t = useT();
  const { field, submit } = useDateField(sheet);
  return (
    <BottomSheet
      title={t('detail.changeDate')}
      footer={<Button label={t('common.save')} onPress={() => submit(onSave)} />}
      onClose={sheet.onClose}
    >
      {field}
      <Caption>{t('detail.dateHint')}</Caption>
    </BottomSheet>
  );
}
