import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuestion } from '@/components/ui';

/** Asks before the screen is left with unsaved input. Returns the dialog to render. */
export function useDiscardGuard(unsaved: boolean, onDiscard?: () => void): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ask, dialog } = useQuestion();

  usePreventRemove(unsaved, async ({ data }) => {
    const discard = await ask({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      answers: [{ label: t('common.discard.confirm'), kind: 'danger', value: true }],
      cancelLabel: t('common.discard.keep'),
    });
    if (!discard) return;
    onDiscard?.();
    // Left to itself, dispatch names this screen as the source, which an outer stack does not know.
    navigation.dispatch({ source: undefined, ...data.action });
  });
  return dialog;
}
