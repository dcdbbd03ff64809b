import { base64 } from '@scure/base';
import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Never cached, so that no copy outlives its purse. */
export function JpegImage({ jpeg, ...image }: ImageProps & { jpeg: Uint8Array }): ReactNode {
  const { t } = useTranslation();
  const source = useMemo(() => ({ uri: `data:image/jpeg;base64,${base64.encode(jpeg)}` }), [jpeg]);
  return (
    <Image source={source} cachePolicy="none" accessibilityLabel={t('receipts.photo')} {...image} />
  );
}
