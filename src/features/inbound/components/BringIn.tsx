import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemBanner, useSaving } from '@/components/form';
import { Button, IconTile, ListCard, ListRow, Section, Sheet, TextField } from '@/components/ui';
import { receiveInbound } from '@/core/actions/inbound';
import { readExpenseFile, type Reading } from '@/core/exchange/expenseFile';
import { readLink } from '@/core/exchange/expenseLink';
import { fail } from '@/core/result';
import { useKeeperServices } from '@/store/keeperContext';
import { useOpenPurse } from '@/store/openPurse';
import { refusalText, toArrival, type Refusal } from '../receiving';
import { RefusalBanner } from './RefusalBanner';

/** Receives into the open purse from a picked file, or from a link that a chat app left as text. */
export function BringIn(): ReactNode {
  const { t } = useTranslation();
  const services = useKeeperServices();
  const { perform } = useOpenPurse();
  const { save, busy, problem } = useSaving();
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [pasted, setPasted] = useState<string | null>(null);

  async function receive(read: () => Promise<Reading | null> | Reading): Promise<void> {
    const received = await save(async () => {
      const reading = await read();
      if (!reading || !perform) return null;
      const arrival = await toArrival(services, reading);
      setRefusal(arrival.ok ? null : arrival.problem);
      return arrival.ok ? perform(receiveInbound(arrival.value.item), arrival.value.photos) : null;
    }, t('inbound.received'));
    if (received) setPasted(null);
  }

  const pickFile = (): Promise<Reading | null> =>
    services.filePicker.pick().then(
      (file) => file && readExpenseFile(file),
      () => fail('fileUnreadable'),
    );

  function paste(text: string | null): void {
    setPasted(text);
    setRefusal(null);
  }

  return (
    <Section title={t('inbound.bringIn.title')}>
      {refusal && pasted === null && <RefusalBanner refusal={refusal} />}
      {pasted === null && <ProblemBanner problem={problem} />}
      <ListCard>
        <ListRow
          title={t('inbound.bringIn.file')}
          leading={<IconTile name="document-outline" tone={perform ? 'accent' : 'muted'} />}
          chevron={!!perform}
          onPress={perform && (() => void receive(pickFile))}
        />
        <ListRow
          title={t('inbound.bringIn.paste')}
          leading={<IconTile name="link-outline" tone={perform ? 'accent' : 'muted'} />}
          chevron={!!perform}
          onPress={perform && (() => paste(''))}
        />
      </ListCard>
      {pasted !== null && (
        <Sheet
          title={t('inbound.bringIn.paste')}
          onClose={() => paste(null)}
          footer={
            <Button
              label={t('inbound.bringIn.receive')}
              busy={busy}
              onPress={() => void receive(() => readLink(pasted))}
            />
          }
        >
          <TextField
            label={t('inbound.bringIn.link')}
            hint={t('inbound.bringIn.linkHint')}
            error={refusal ? refusalText(t, refusal) : undefined}
            value={pasted}
            onChangeText={paste}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
          />
          <ProblemBanner problem={problem} />
        </Sheet>
      )}
    </Section>
  );
}
