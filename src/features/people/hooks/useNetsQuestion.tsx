import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Perform } from '@/components/form';
import { useQuestion } from '@/components/ui';
import type { Action } from '@/core/actions/action';
import { previewNote } from '@/core/actions/notes';
import type { Result } from '@/core/result';
import { useDevice } from '@/store/deviceContext';
import { useOpenPurse } from '@/store/openPurse';
import { stampNow } from '@/store/stamp';
import { NetChanges } from '../components/NetChanges';

/** For a step that needs confirming even while the ledger is empty. */
interface Warning {
  title: string;
  confirm: string;
}

interface NetsQuestion {
  /** Resolves with null when the user backs out. */
  confirmAndPerform(action: Action, perform: Perform, warning?: Warning): Promise<Result | null>;
  dialog: ReactNode;
}

/** Shows each net before and after a change to shares or dates, ahead of saving it. */
export function useNetsQuestion(): NetsQuestion {
  const { t } = useTranslation();
  const device = useDevice();
  const { snapshot } = useOpenPurse();
  const { ask, dialog } = useQuestion();

  return {
    dialog,
    async confirmAndPerform(action, perform, warning) {
      const preview = previewNote(action, snapshot, stampNow(device));
      if (!preview.ok) return preview;
      const note = preview.value;
      if (!note && !warning) return perform(action);

      const confirmed = await ask({
        title: warning?.title ?? t('people.nets.title'),
        message: note ? t('people.nets.explanation') : undefined,
        body: note && <NetChanges nets={note.nets} />,
        answers: [
          {
            label: warning?.confirm ?? t('people.nets.confirm'),
            kind: warning ? 'danger' : 'primary',
            value: true,
          },
        ],
      });
      return confirmed ? perform(action) : null;
    },
  };
}
