import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import type { Problem } from '@/core/result';
import { problemText } from '@/i18n/translator';

export function ProblemBanner({ problem }: { problem: Problem | null }): ReactNode {
  const { t } = useTranslation();
  if (!problem) return null;
  return <Banner tone="danger" title={t('common.notSaved')} message={problemText(t, problem)} />;
}
