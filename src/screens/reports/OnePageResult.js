import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import { PrintButton, ShareButton } from '../../components/DocumentButtons';
import Row from '../../components/Row';
import onePageHtml, { ONE_PAGE_CSS } from '../../exporters/reports/onePageHtml';
import onePageText from '../../exporters/reports/onePageText';
import SignatureMark from '../../forms/components/reports/SignatureMark';
import useFormat from '../../hooks/useFormat';
import useGovernmentName from '../../hooks/useGovernmentName';
import { useUser } from '../../stores/session';
import { colors } from '../../theme';

/** The signatures, and the short result that is handed over at the end of a visit. */
export default function OnePageResult({ report, words }) {
  const { t } = useTranslation('reports');
  const issuer = useGovernmentName();
  const { phone } = useUser().government;
  const title = `${words.shortTitle} ${report.premisesName} ${useFormat().dayOf(report.submittedAt)}`;
  const contact = phone ? t('onePage.phone', { issuer, phone }) : t('onePage.noPhone', { issuer });
  const signatures = words.isSigned ? words.signatures : [];
  if (report.voided && !words.isSigned) return null;

  return (
    <Card>
      <AppText variant="cardTitle" level={2}>
        {t(report.voided ? 'signatures:title' : 'onePage.title')}
      </AppText>
      <Row gap="md" align="stretch">
        {signatures.map((signature) => (
          <View key={signature.label} style={styles.signature}>
            <AppText variant="secondary">{signature.label}</AppText>
            <SignatureMark {...signature} />
          </View>
        ))}
      </Row>
      {!report.voided && (
        <ButtonRow>
          <PrintButton
            compact
            label={t('onePage.print')}
            {...{ title, issuer }}
            css={ONE_PAGE_CSS}
            body={() => onePageHtml(words, t, contact)}
          />
          <ShareButton
            compact
            variant="secondary"
            label={t('onePage.share')}
            title={title}
            text={() => onePageText(words, t, contact)}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  signature: { flex: 1, borderBottomWidth: 1, borderColor: colors.outline },
});
