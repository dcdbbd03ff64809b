import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { corner, size, space, themedStyles, useIsWide } from '@/theme';
import { IconButton } from './Button';
import { FieldScroll } from './FieldScroll';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  onClose(): void;
  /** Stays above the scrolling content, as a search field should. */
  header?: ReactNode;
  children?: ReactNode;
  footer?: ReactNode;
}

/** Open while it is rendered: within a thumb's reach on a phone, centred on a tablet. */
export function Sheet({ title, onClose, header, children, footer }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  // A keyboard that is already up sends no event to make room by, and would cover the sheet.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        {/* A modal is a window of its own, out of reach of the app's provider. */}
        <SafeAreaProvider>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <SafeAreaView style={[styles.stage, wide && styles.centred]}>
            <Column style={[styles.sheet, !!header && styles.steady]}>
              <Row style={styles.titleRow}>
                <Text variant="heading" role="heading" aria-level={2} grow>
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </Row>
              {header && <Column style={styles.inset}>{header}</Column>}
              <FieldScroll contentContainerStyle={styles.content}>{children}</FieldScroll>
              {footer && <Column style={styles.inset}>{footer}</Column>}
            </Column>
          </SafeAreaView>
        </SafeAreaProvider>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  stage: {
    flex: 1,
    padding: space.sm,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: size.sheet,
    maxHeight: '96%',
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderRadius: corner.pill,
    backgroundColor: palette.page,
  },
  // A list that is being searched would otherwise change height at each letter.
  steady: { height: size.column },
  titleRow: { paddingLeft: space.md, paddingRight: space.sm },
  inset: { paddingHorizontal: space.md },
  content: { paddingHorizontal: space.md, paddingVertical: space.xs, gap: space.md },
}));
