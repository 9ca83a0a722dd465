import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { catchLostFocus, setPageTitle } from '../platform/browserPage';
import { keepToastsBelow } from '../stores/toast';
import KeyboardRoom from './KeyboardRoom';
import PageSurround from './PageSurround';
import PageWidth, { NarrowPage } from './PageWidth';
import TitleBar from './TitleBar';

function usePullToRefresh(onRefresh) {
  const [refreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }
  return onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}

function useToolbarLayout() {
  const navigation = useNavigation();
  const height = useRef(0);
  useFocusEffect(useCallback(() => keepToastsBelow(height.current), []));
  return function onLayout({ nativeEvent }) {
    if (!navigation.isFocused()) return;
    height.current = nativeEvent.layout.height;
    keepToastsBelow(height.current);
  };
}

/**
 * The frame of every screen. A `header` replaces the title bar and scrolls with the page. With
 * `scroll` off, the children fill the page and scroll by themselves.
 */
export default function Page({
  title,
  header,
  actions,
  toolbar,
  footer,
  scroll = true,
  narrow = false,
  desk,
  onRefresh,
  children,
}) {
  const { t } = useTranslation();
  const { bottomInset } = useContext(PageSurround);
  const refreshControl = usePullToRefresh(onRefresh);
  useFocusEffect(useCallback(() => setPageTitle(`${title} · ${t('appName')}`), [title, t]));
  const onToolbarLayout = useToolbarLayout();
  const main = useRef(null);
  useFocusEffect(useCallback(() => catchLostFocus(main.current), []));

  return (
    <NarrowPage value={narrow}>
      <KeyboardRoom style={desk ? styles.desk : styles.page}>
        <View ref={main} role="main" style={styles.fill}>
          {!header && <TitleBar title={title} actions={actions} />}
          {!scroll && header}
          {toolbar && (
            <View onLayout={onToolbarLayout}>
              <PageWidth style={styles.toolbar}>{toolbar}</PageWidth>
            </View>
          )}
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
            >
              {header}
              <PageWidth style={styles.content}>{children}</PageWidth>
            </ScrollView>
          ) : (
            <PageWidth style={styles.fill}>{children}</PageWidth>
          )}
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
  underFooter: { backgroundColor: colors.surface },
});
