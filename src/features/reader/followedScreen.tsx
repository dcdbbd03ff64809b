import { Redirect } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { ReaderContext } from '@/store/reader/readerContext';
import { Opening } from './components/Opening';
import { codePath } from './crewPaths';
import { useEntrance } from './entrance';
import type { screens } from './following';

/** A screen of the followed purse. Without one, it gives way to the code screen. */
export function followedScreen(name: keyof typeof screens): ComponentType {
  return function FollowedScreen(): ReactNode {
    const loaded = useEntrance((state) => state.loaded);
    const inside = useEntrance((state) => state.copy && state.inside);

    if (!loaded) return <Opening />;
    if (!inside) return <Redirect href={codePath()} />;
    const Screen = inside.screens[name];
    return (
      <ReaderContext value={inside.reader}>
        <Screen />
      </ReaderContext>
    );
  };
}
