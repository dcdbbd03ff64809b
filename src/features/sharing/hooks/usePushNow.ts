import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui';
import { useDevice } from '@/store/deviceContext';
import { useOpenPurse } from '@/store/openPurse';
import { useSharingActions } from '@/store/sharing/sharingContext';

export function usePushNow(): () => void {
  const { t } = useTranslation();
  const { confirmByTouch } = useDevice();
  const { snapshot } = useOpenPurse();
  const { pushNow } = useSharingActions();
  const toast = useToast();

  return () =>
    void pushNow(snapshot.purse.id).then((state) => {
      if (state === 'waiting') toast(t('sharing.queued'));
      if (state !== 'upToDate') return;
      confirmByTouch();
      toast(t('sharing.pushed'));
    });
}
