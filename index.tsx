import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { keepAppOffline } from '@/infrastructure/offline/keepAppOffline';

// The setting is inlined, so a release bundle holds only its own build.
const { Root }: { Root: ComponentType } =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  process.env.EXPO_PUBLIC_APP === 'crew' ? require('@/builds/crew') : require('@/builds/keeper');

registerRootComponent(Root);
keepAppOffline();
