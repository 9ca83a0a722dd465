import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { colors, gradients, spacing } from '../theme';
import { keepFocusIn, setPageTitle } from '../platform/browserPage';
import FormScroll from './FormScroll';
import KeyboardRoom from './KeyboardRoom';
import PageSurround from './PageSurround';
import PageWidth, { NarrowPage } from './PageWidth';
import SubmitOnEnter from './SubmitOnEnter';
import TitleBar from './TitleBar';
import ToastHost from './ToastHost';

function usePullToRefresh(onRefresh) {
  const [refreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }
  return onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}

// Covered screens stay mounted.
const ToastIfInView = () => useIsFocused() && <ToastHost />;

/**
 * The frame of every screen. A `header` replaces the title bar and scrolls with the page. With
 * `scroll` off, the children fill the page and scroll by themselves. Enter in a field calls `onSubmit`.
 */
export default function Page({
  title,
  shortTitleBar,
  header,
  actions,
  toolbar,
  footer,
  scroll = true,
  narrow = false,
  desk,
  onRefresh,
  onSubmit,
  children,
}) {
  const { t } = useTranslation();
  const { topInset, bottomInset } = useContext(PageSurround);
  const refreshControl = usePullToRefresh(onRefresh);
  useFocusEffect(useCallback(() => setPageTitle(`${title} · ${t('appName')}`), [title, t]));
  const main = useRef(null);
  useFocusEffect(useCallback(() => keepFocusIn(main.current), []));

  return (
    <NarrowPage value={narrow}>
      <KeyboardRoom style={desk ? styles.desk : styles.page}>
        <View ref={main} role="main" style={styles.fill}>
          {header ? (
            <View style={[styles.overHeader, { height: topInset }]} />
          ) : (
            <TitleBar title={title} actions={actions} short={shortTitleBar} />
          )}
          {!scroll && header}
          {toolbar && <PageWidth style={styles.toolbar}>{toolbar}</PageWidth>}
          <View style={styles.fill}>
            <SubmitOnEnter value={onSubmit}>
              {scroll ? (
                <FormScroll tabIndex={0} refreshControl={refreshControl}>
                  {header}
                  <PageWidth style={styles.content}>{children}</PageWidth>
                </FormScroll>
              ) : (
                <PageWidth style={styles.fill}>{children}</PageWidth>
              )}
            </SubmitOnEnter>
            <ToastIfInView />
          </View>
          {footer}
          <View style={[{ height: bottomInset }, footer && styles.underFooter]} />
        </View>
      </KeyboardRoom>
    </NarrowPage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { backgroundColor: colors.page },
  desk: { backgroundColor: colors.desk },
  toolbar: { gap: spacing.sm, paddingVertical: spacing.sm },
  content: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xxl },
  overHeader: { backgroundColor: gradients.header[0] },
  underFooter: { backgroundColor: colors.surface },
});
