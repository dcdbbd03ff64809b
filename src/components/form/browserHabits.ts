/** On a phone every way out goes through the router, which asks by itself. */
export function useBrowserExitGuard(_unsaved: boolean): void {}

/** On a phone the return key only puts the keyboard away. */
export function useEnterKey(_onEnter: () => void): void {}
