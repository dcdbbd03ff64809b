import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskProgress } from '@/components/task/TaskProgress';
import { Card, Column, EmptyState, Text } from '@/components/ui';
import { BACKUP_LIMITS } from '@/core/backup/format';
import { backupProblemText } from '../backupProblemText';
import { RestoreFrame } from '../components/RestoreFrame';
import { RestorePreview } from '../components/RestorePreview';
import { useChosenBackup } from '../hooks/useChosenBackup';

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { plan, checking, choose } = useChosenBackup();
  const onPress = (): void => void choose();

  if (checking !== null) {
    return (
      <RestoreFrame>
        <Card>
          <TaskProgress label={t('backup.restore.checking')} fraction={checking} />
        </Card>
      </RestoreFrame>
    );
  }
  if (plan?.ok) return <RestorePreview plan={plan.value} onChooseAnother={onPress} />;
  return (
    <RestoreFrame>
      {plan ? (
        <Column gap="none" role="alert">
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={t('backup.restore.refused')}
            message={backupProblemText(t, plan.problem)}
            action={{ label: t('backup.restore.chooseAnother'), onPress }}
          />
          <Text variant="small" tone="muted" align="center">
            {t('backup.restore.unchanged')}
          </Text>
        </Column>
      ) : (
        <EmptyState
          icon="folder-open-outline"
          title={t('backup.restore.intro.title')}
          message={t('backup.restore.intro.message', { max: BACKUP_LIMITS.file })}
          action={{ label: t('backup.restore.choose'), onPress }}
        />
      )}
    </RestoreFrame>
  );
}
