import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui';
import type { Problem, Result } from '@/core/result';
import { useDevice } from '@/store/deviceContext';

export interface Saving {
  /**
   * Runs one save at a time, and confirms it with a touch and a toast. `work` returns null when
   * the user backed out of a question. Resolves with whether it saved.
   */
  save(work: () => Promise<Result | null>, confirmation?: string): Promise<boolean>;
  busy: boolean;
  problem: Problem | null;
}

export function useSaving(): Saving {
  const { t } = useTranslation();
  const { confirmByTouch } = useDevice();
  const toast = useToast();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);

  const save: Saving['save'] = async (work, confirmation = t('common.saved')) => {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    const result = await work().finally(() => {
      running.current = false;
      setBusy(false);
    });
    setProblem(result && !result.ok ? result.problem : null);
    if (!result?.ok) return false;
    confirmByTouch();
    toast(confirmation);
    return true;
  };

  return { save, busy, problem };
}
