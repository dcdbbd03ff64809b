import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PurseScreen } from '@/components/purse';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Section,
  SideBySide,
  SwitchRow,
  Text,
} from '@/components/ui';
import { useOpenPurse } from '@/store/openPurse';
import type { ShareStatus } from '@/store/sharing/shareStatus';
import { CodeComing } from '../components/CodeComing';
import { HowSharingWorks } from '../components/HowSharingWorks';
import { InviteCard } from '../components/InviteCard';
import { PushCard } from '../components/PushCard';
import { ShareNotices } from '../components/ShareNotices';
import { SkippedReceipts } from '../components/SkippedReceipts';
import { useShareControls } from '../hooks/useShareControls';
import { useShareStatus } from '../hooks/useShareStatus';
import { needsNewCode } from '../pushStates';

function SharedPurse({ status, newCode }: { status: ShareStatus; newCode(): void }): ReactNode {
  const { t } = useTranslation();
  const { viewer } = useOpenPurse();
  const { state, code, isMakingCode } = status;
  const replace = { label: t('sharing.newCode.action'), compact: true, onPress: newCode };

  if (isMakingCode) return <CodeComing />;
  if (needsNewCode(state)) return <PushCard status={status} action={<Button {...replace} />} />;
  if (!code && state === 'tooLarge') return <PushCard status={status} />;
  return (
    <SideBySide>
      {code ? <InviteCard code={code} /> : <CodeComing />}
      <Column gap="lg">
        <PushCard status={status} />
        {code && (
          <Section title={t('sharing.newCode.section')}>
            <Card>
              <Text variant="small" tone="muted">
                {t('sharing.newCode.explanation')}
              </Text>
              <Button {...replace} kind="secondary" disabled={viewer !== 'keeper'} />
            </Card>
          </Section>
        )}
        <SkippedReceipts ids={status.skippedReceiptIds} />
      </Column>
    </SideBySide>
  );
}

function ShareSettings({ status }: { status: ShareStatus }): ReactNode {
  const { t } = useTranslation();
  const { viewer } = useOpenPurse();
  const controls = useShareControls(status.state);
  const isOn = status.state !== 'off' || status.isMakingCode;
  return (
    <>
      <Card>
        <SwitchRow
          label={t('sharing.toggle')}
          hint={t('sharing.toggleHint')}
          value={isOn}
          disabled={viewer !== 'keeper' || status.isMakingCode}
          onChange={isOn ? controls.turnOff : controls.turnOn}
        />
      </Card>
      <ShareNotices status={status} controls={controls} />
      {isOn ? <SharedPurse status={status} newCode={controls.newCode} /> : <HowSharingWorks />}
      {controls.dialog}
    </>
  );
}

export function ShareScreen(): ReactNode {
  const { t } = useTranslation();
  const { paths } = useOpenPurse();
  const status = useShareStatus();
  return (
    <PurseScreen title={t('sharing.title')} wide>
      {status ? (
        <ShareSettings status={status} />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          tone="muted"
          title={t('sharing.notSetUp.title')}
          message={t('sharing.notSetUp.message')}
          action={{
            label: t('sharing.notSetUp.action'),
            onPress: () => router.navigate(paths.export()),
          }}
        />
      )}
    </PurseScreen>
  );
}
