import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View, type ScrollViewProps } from 'react-native';
import { SafeAreaView, useSafeAreaInsets, type Edge } from 'react-native-safe-area-context';
import { size, space, themedStyles } from '@/theme';
import { IconButton } from './Button';
import { FieldScroll } from './FieldScroll';
import { Column, Row } from './Layout';
import { Text } from './Text';

// In the large size on a small phone, such a title would wrap, or break inside a word.
const LONG_TITLE = /.{15}|\S{13}/;

export interface ScreenProps {
  title: string;
  onBack?: () => void;
  backLabel?: string;
  /** Icon buttons at the header's right. */
  actions?: ReactNode;
  /** A strip across the screen, under the header. */
  notice?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  floating?: ReactNode;
  /** Makes room for two columns. */
  wide?: boolean;
  /** For content that scrolls and pads itself, such as a virtualised list. */
  ownScroll?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** The sides that touch the display's edge. All four by default. */
  edges?: readonly Edge[];
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactNode {
  const { title, onBack, backLabel, actions, notice, footer, floating, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const column = [styles.column, props.wide && styles.wide];
  const { bottom } = useSafeAreaInsets();
  // The keyboard covers the home bar, whose margin would otherwise stay as a gap above it.
  const covered = (props.edges?.includes('bottom') ?? true) ? bottom : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-covered}
      role="main"
      style={styles.page}
    >
      <SafeAreaView edges={props.edges} style={styles.fill}>
        <Row gap="none" style={[column, styles.header, !onBack && styles.headerWithoutBack]}>
          {onBack && (
            <IconButton
              icon="chevron-back"
              label={backLabel ?? t('common.back')}
              onPress={onBack}
            />
          )}
          <Text
            variant={LONG_TITLE.test(title) ? 'heading' : 'title'}
            role="heading"
            aria-level={1}
            numberOfLines={2}
            grow
          >
            {title}
          </Text>
          {actions}
        </Row>
        {notice}
        <View style={styles.fill}>
          {props.ownScroll ? (
            <View style={[column, styles.fill]}>{children}</View>
          ) : (
            <FieldScroll
              refreshControl={props.refreshControl}
              contentContainerStyle={[column, styles.content, !!floating && styles.underFloating]}
            >
              {children}
            </FieldScroll>
          )}
          {floating}
        </View>
        {footer && (
          <View style={styles.footer}>
            <Column style={[column, styles.footerContent]}>{footer}</Column>
          </View>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  wide: { maxWidth: size.wideColumn },
  header: { minHeight: 64, padding: space.xs },
  headerWithoutBack: { paddingLeft: space.md },
  content: { padding: space.md, paddingTop: space.sm, gap: space.md + space.xs },
  underFloating: { paddingBottom: size.floatingClearance },
  footer: { borderTopWidth: 1, borderTopColor: palette.line },
  footerContent: { paddingHorizontal: space.md, paddingVertical: space.sm + space.xs },
}));
