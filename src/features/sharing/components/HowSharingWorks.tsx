import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListRow, Section } from '@/components/ui';

const POINTS = [
  { point: 'code', icon: 'qr-code-outline' },
  { point: 'sees', icon: 'eye-outline' },
  { point: 'sealed', icon: 'lock-closed-outline' },
] as const;

export function HowSharingWorks(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('sharing.about.title')}>
      <ListCard>
        {POINTS.map(({ point, icon }) => (
          <ListRow
            key={point}
            title={t(`sharing.about.${point}.title`)}
            detail={t(`sharing.about.${point}.detail`)}
            leading={<IconTile name={icon} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}
