import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, type StoreApi } from 'zustand';
import { useQuestion } from '@/components/ui';
import type { Problem } from '@/core/result';
import { readCode, showCode, type CodeProblem } from '@/core/sharing/code';
import type { Copy } from '@/store/reader/copies';
import type { JoinProblem } from '@/store/reader/readerStore';
import { crewPaths } from '../crewPaths';
import { useEntranceStore } from '../entrance';

interface Joining {
  text: string;
  type(text: string): void;
  /** From 0 to 1 while the key is derived, and 1 while the purse is fetched. */
  progress: StoreApi<number | null>;
  error: string | undefined;
  join(input: string): Promise<void>;
  dialog: ReactNode;
}

export function useJoining(): Joining {
  const { t } = useTranslation();
  const { ask, dialog } = useQuestion();
  const entrance = useEntranceStore();
  const { lookUp, follow } = entrance.getState();
  const [text, setText] = useState('');
  // A store's changes are drawn at once. In Chromium, plain state would wait out the derivation.
  const [progress] = useState(() => createStore<number | null>(() => null));
  const setProgress = progress.setState;
  const [problem, setProblem] = useState<Problem<CodeProblem | JoinProblem>>();

  // Only the latest attempt counts, and none does once the screen is left.
  const attempts = useRef({ latest: 0 });
  useEffect(() => () => void (attempts.current.latest += 1), []);

  async function mayFollow({ snapshot: { purse } }: Copy): Promise<boolean | null> {
    const followed = entrance.getState().copy?.snapshot.purse;
    if (!followed || followed.id === purse.id) return true;
    return ask({
      title: t('reader.replace.title', { name: purse.name }),
      message: t('reader.replace.message', { name: followed.name }),
      answers: [{ label: t('reader.replace.confirm'), value: true }],
    });
  }

  async function join(input: string): Promise<void> {
    const code = readCode(input);
    setText(code.ok ? showCode(code.value) : input);
    setProblem(code.ok ? undefined : code.problem);
    if (!code.ok) return;

    const attempt = ++attempts.current.latest;
    const counts = (): boolean => attempt === attempts.current.latest;
    setProgress(0);
    const found = await lookUp(code.value, (fraction) => counts() && setProgress(fraction));
    if (!counts()) return;
    setProgress(null);
    if (!found.ok) return setProblem(found.problem);
    if (!(await mayFollow(found.value))) return;

    const kept = await follow(found.value);
    if (kept.ok) router.dismissTo(crewPaths.home);
    else setProblem(kept.problem);
  }

  return {
    text,
    type(typed) {
      setText(typed);
      setProblem(undefined);
    },
    progress,
    error: problem && t(`reader.code.problems.${problem.code}`, { replace: problem.values ?? {} }),
    join,
    dialog,
  };
}
