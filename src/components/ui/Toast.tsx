import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { size, space, themedStyles } from '@/theme';
import { Badge } from './Badge';

const SHOWN_MS = 2200;

const ToastContext = createContext<(message: string) => void>(() => undefined);

/** For confirmations only. A failure needs a banner, which stays. */
export function useToast(): (message: string) => void {
  return use(ToastContext);
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const show = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      <SafeAreaView role="status" edges={['bottom']} style={styles.host}>
        {toast && <Badge label={toast.message} tone="onAccent" icon="checkmark" />}
      </SafeAreaView>
    </ToastContext>
  );
}

const useStyles = themedStyles(() => ({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    // Clear of a footer above the tab bar.
    bottom: 3 * size.mainButton,
    alignItems: 'center',
    pointerEvents: 'none',
  },
}));
