import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuestion } from '@/components/ui';
import type { Problem, Result } from '@/core/result';
import { useOpenPurse } from '@/store/openPurse';
import type { PushState } from '@/store/sharing/shareStatus';
import { useSharingActions, useSharingState } from '@/store/sharing/sharingContext';

type Step = (purseId: string) => Promise<Result>;

export interface ShareControls {
  turnOn(): void;
  turnOff(): void;
  newCode(): void;
  replaceLeftover(): void;
  removeLeftover(): void;
  keepLeftover(): void;
  problem: Problem | null;
  dialog: ReactNode;
}

/** The Share screen's actions, with their warnings. */
export function useShareControls(state: PushState): ShareControls {
  const { t } = useTranslation();
  const { snapshot } = useOpenPurse();
  const { issueCode, turnOff, removeLeftover, keepLeftover } = useSharingActions();
  const online = useSharingState((sharing) => sharing.online);
  const { ask, dialog } = useQuestion();
  const [problem, setProblem] = useState<Problem | null>(null);

  async function run(...steps: Step[]): Promise<void> {
    setProblem(null);
    for (const step of steps) {
      const result = await step(snapshot.purse.id);
      if (!result.ok) return setProblem(result.problem);
    }
  }

  async function warnAndRun(topic: 'newCode' | 'turnOff', step: Step): Promise<void> {
    const usualWarning = online ? 'warning' : 'warningOffline';
    const confirmed = await ask({
      title: t(`sharing.${topic}.question`),
      message: t(`sharing.${topic}.${state === 'keysLost' ? 'warningKeysLost' : usualWarning}`),
      answers: [{ label: t(`sharing.${topic}.confirm`), kind: 'danger', value: true }],
    });
    if (confirmed) await run(step);
  }

  return {
    turnOn: () => void run(issueCode),
    turnOff: () => void warnAndRun('turnOff', turnOff),
    newCode: () => void warnAndRun('newCode', issueCode),
    replaceLeftover: () => void run(removeLeftover, issueCode),
    removeLeftover: () => void run(removeLeftover),
    keepLeftover: () => void run(keepLeftover),
    problem,
    dialog,
  };
}
