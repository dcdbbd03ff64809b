import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { themedStyles } from '@/theme';

export function ScreenStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false, contentStyle: useStyles().page }} />;
}

const useStyles = themedStyles((palette) => ({ page: { backgroundColor: palette.page } }));
