import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { codePath, crewPaths } from '../crewPaths';

export function StartScreen(): ReactNode {
  const { '#': fragment } = useLocalSearchParams<{ '#'?: string }>();
  return <Redirect href={fragment ? codePath(fragment) : crewPaths.home} />;
}
