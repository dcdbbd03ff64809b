import { useRef, useState } from 'react';
import { letScreenDraw, type Progress } from '@/core/steps';

const DRAW_EVERY_MS = 50;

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
    let drawnAt = -Infinity;
    async function report(reached: number): Promise<void> {
      if (reached < 1 && performance.now() - drawnAt < DRAW_EVERY_MS) return;
      setFraction(reached);
      await letScreenDraw();
      drawnAt = performance.now();
    }

    await report(0);
    await task(report).finally(() => {
      running.current = false;
      setFraction(null);
    });
  };

  return { fraction, run };
}
