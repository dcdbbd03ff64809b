import { PursePaths } from '@/navigation/paths';

export const crewPaths = new PursePaths('/purse');

export const NAME_PATH = '/purse/name';

/** `fragment` is what follows the # in an invitation's link. */
export const codePath = (fragment?: string): string => (fragment ? `/code#${fragment}` : '/code');

/** The router drops the fragment of a kittiwake-crew:// link, so it is carried over here. */
export function redirectSystemPath({ path }: { path: string }): string {
  const fragment = path.split('#')[1];
  return fragment ? codePath(fragment) : path;
}
