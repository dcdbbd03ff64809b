import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Opening } from '../components/Opening';
import { crewPaths } from '../crewPaths';
import { useEntrance } from '../entrance';
import { CodeScreen } from './CodeScreen';

function PurseOrCode({ linked }: { linked: boolean }): ReactNode {
  const following = useEntrance((state) => !!state.copy);
  // Decided once, because the code screen wipes a link's code and then leaves by itself.
  const [asks] = useState(linked || !following);
  return asks ? <CodeScreen /> : <Redirect href={crewPaths.home} />;
}

export function StartScreen(): ReactNode {
  const { '#': fragment } = useLocalSearchParams<{ '#'?: string }>();
  return useEntrance((state) => state.loaded) ? <PurseOrCode linked={!!fragment} /> : <Opening />;
}
