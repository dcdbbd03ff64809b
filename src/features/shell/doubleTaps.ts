/** On a phone the slide from screen to screen takes the second tap. */
export function useDoubleTapGuard(): void {}
