import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuestion, type Ask } from '@/components/ui';
import { usePurseStore } from '@/store/keeperContext';
import { OpenPurseContext } from '@/store/openPurse';
import { requiredContext } from '@/store/requiredContext';
import { useBrowserExitGuard } from './browserHabits';

const [AskContext, useAsk] = requiredContext<Ask>('the discard question');

/** Above every screen, because iOS shows no modal from a hidden one, such as another tab. */
export function DiscardQuestionHost({ children }: { children: ReactNode }): ReactNode {
  const { ask, dialog } = useQuestion();
  return (
    <AskContext value={ask}>
      {children}
      {dialog}
    </AskContext>
  );
}

/** Asks before the screen is left with unsaved input. */
export function useDiscardGuard(unsaved: boolean, onDiscard?: () => void): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ask = useAsk();

  const purseId = use(OpenPurseContext)?.snapshot.purse.id;
  const purses = usePurseStore();
  useBrowserExitGuard(unsaved);

  function isPurseDeleted(): boolean {
    const { listings } = purses.getState();
    return !!purseId && !!listings?.ok && listings.value.every(({ id }) => id !== purseId);
  }

  usePreventRemove(unsaved, async ({ data }) => {
    const discard =
      isPurseDeleted() ||
      (await ask({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        answers: [{ label: t('common.discard.confirm'), kind: 'danger', value: true }],
        cancelLabel: t('common.discard.keep'),
      }));
    if (!discard) return;
    onDiscard?.();
    // Left to itself, dispatch names this screen as the source, which an outer stack does not know.
    navigation.dispatch({ source: undefined, ...data.action });
  });
}
