import { useRef, useState } from 'react';
import { letScreenDraw, pausing, type Progress } from '@/core/steps';

export interface LongTask {
  /** From 0 to 1, and null when nothing is running. */
  fraction: number | null;
  /** Does nothing while an earlier task is running. */
  run(task: (report: Progress) => Promise<void>): Promise<void>;
}

/** Shows a task's progress, and pauses it often enough for the screen to answer a touch. */
export function useLongTask(): LongTask {
  const running = useRef(false);
  const [fraction, setFraction] = useState<number | null>(null);

  const run: LongTask['run'] = async (task) => {
    if (running.current) return;
    running.current = true;
    setFraction(0);
    await letScreenDraw();
    await task(pausing(setFraction)).finally(() => {
      running.current = false;
      setFraction(null);
    });
  };

  return { fraction, run };
}
