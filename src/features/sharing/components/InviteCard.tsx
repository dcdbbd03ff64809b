import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Banner, Button, Card, Column, Row, Text, useToast } from '@/components/ui';
import { crewLink, showCode } from '@/core/sharing/code';
import { useKeeperServices } from '@/store/keeperContext';
import { useOpenPurse } from '@/store/openPurse';
import { corner, PALETTES, space } from '@/theme';

const QR_SIZE = 168;
// Scanners expect dark on light, whatever the theme.
const { text: QR_INK, card: QR_PAPER } = PALETTES.light;

export function InviteCard({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const { crewUrl, shareSheet } = useKeeperServices();
  const { viewer, snapshot } = useOpenPurse();
  const toast = useToast();
  const handOut = useMutation({
    mutationFn: (way: () => Promise<'shared' | 'copied' | void>) => way(),
    onSuccess: (outcome) => outcome === 'shared' || toast(t('sharing.invite.copied')),
  });

  const shown = showCode(code);
  const link = viewer === 'keeper' && crewUrl ? crewLink(crewUrl, code) : '';
  const invitation = t('sharing.invite.text', { purse: snapshot.purse.name, link, code: shown });
  const copies = [
    { label: t('sharing.invite.copyCode'), text: shown },
    { label: t('sharing.invite.copyLink'), text: link },
  ];

  return (
    <Card>
      <Column gap="none" align="center">
        <Text variant="label" tone="muted">
          {t('sharing.invite.code')}
        </Text>
        <Text variant="figure" align="center" selectable testID="share-code" style={styles.code}>
          {shown}
        </Text>
      </Column>
      <View accessible role="img" aria-label={t('sharing.invite.qr')} style={styles.qr}>
        <QRCode value={link || shown} size={QR_SIZE} color={QR_INK} backgroundColor={QR_PAPER} />
      </View>
      <Column gap="xs" style={styles.words}>
        <Text variant="small" tone="muted" align="center">
          {t(link ? 'sharing.invite.hint' : 'sharing.invite.sampleHint')}
        </Text>
        {link !== '' && (
          <Text variant="label" tone="accent" align="center" selectable testID="share-link">
            {link}
          </Text>
        )}
      </Column>
      {handOut.isError && <Banner tone="danger" message={t('sharing.invite.failed')} />}
      <Button
        icon="paper-plane-outline"
        label={t('sharing.invite.send')}
        disabled={!link}
        onPress={() => handOut.mutate(() => shareSheet.shareText(invitation))}
      />
      <Row wrap>
        {copies.map(({ label, text }) => (
          <Button
            key={label}
            kind="secondary"
            compact
            label={label}
            disabled={!link}
            style={styles.copy}
            onPress={() => handOut.mutate(() => shareSheet.copyText(text))}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 1 },
  qr: {
    alignSelf: 'center',
    padding: space.md,
    borderRadius: corner.input,
    backgroundColor: QR_PAPER,
  },
  words: { paddingVertical: space.xs },
  copy: { flexGrow: 1 },
});
