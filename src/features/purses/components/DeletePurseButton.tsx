import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemBanner, useSaving } from '@/components/form';
import { Button, Column, useQuestion } from '@/components/ui';
import { usePurses } from '@/store/keeperContext';

interface Props {
  purseId: string;
  disabled?: boolean;
}

export function DeletePurseButton({ purseId, disabled }: Props): ReactNode {
  const { t } = useTranslation();
  const deletePurse = usePurses((state) => state.deletePurse);
  const { ask, dialog } = useQuestion();
  const { save, busy, problem } = useSaving();

  async function confirmAndDelete(): Promise<void> {
    const confirmed = await ask({
      title: t('purses.delete.question'),
      message: t('purses.delete.warning'),
      answers: [{ label: t('purses.delete.confirm'), kind: 'danger', value: true }],
    });
    if (!confirmed) return;
    if (await save(() => deletePurse(purseId), t('purses.delete.done'))) router.dismissTo('/');
  }

  return (
    <Column>
      <ProblemBanner problem={problem} />
      <Button
        kind="danger"
        icon="trash-outline"
        label={t('purses.delete.action')}
        {...{ busy, disabled }}
        onPress={() => void confirmAndDelete()}
      />
      {dialog}
    </Column>
  );
}
