import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { PrintButton } from '../../components/DocumentButtons';
import EmptyState from '../../components/EmptyState';
import Fact from '../../components/Fact';
import FigureTile from '../../components/FigureTile';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import Section from '../../components/Section';
import SelectField from '../../components/SelectField';
import { TableHeader, TableRow } from '../../components/Table';
import figuresHtml from '../../exporters/enrolments/figuresHtml';
import { useThisYear, useYearFigures } from '../../hooks/enrolments';
import useGovernmentName from '../../hooks/useGovernmentName';
import useWideScreen from '../../hooks/useWideScreen';
import { describeYear } from '../../utils/i18n/enrolments';

const TILES = {
  underWay: { tone: 'info', params: { tab: 'enrolled' } },
  completed: { tone: 'good', params: { tab: 'ended', status: 'completed' } },
  withdrawn: { tone: 'neutral', params: { tab: 'ended', status: 'withdrawn' } },
};

function ByProgramme({ titles, rows }) {
  if (useWideScreen()) {
    // In proportion to each column's longest word.
    const widths = [13, 9, 7, 12, 11, 9, 12];
    const columns = titles.map((title, key) => ({ key, title, flex: widths[key] }));
    return (
      <View role="table">
        <TableHeader inTable columns={columns} />
        {rows.map((row) => (
          <TableRow inTable key={row[0]} {...{ columns, row }} />
        ))}
      </View>
    );
  }
  return rows.map(([name, ...figures]) => (
    <Card key={name}>
      <AppText bold level={3}>
        {name}
      </AppText>
      <Row align="flex-start">
        {figures.map((value, index) => (
          <Fact key={index} label={titles[index + 1]} value={value} style={styles.fact} />
        ))}
      </Row>
    </Card>
  ));
}

function Figures({ figures, onOpen }) {
  const { t } = useTranslation('enrolments');
  const issuer = useGovernmentName();
  const words = describeYear(figures, t);
  return (
    <>
      <Card tone="action">
        <Row gap="lg" align="flex-start">
          {words.headlines.map(({ label, value, detail }) => (
            <View key={label} style={styles.headline}>
              <AppText variant="label">{label}</AppText>
              <AppText variant="figure">{value}</AppText>
              <AppText variant="secondary">{detail}</AppText>
            </View>
          ))}
        </Row>
      </Card>
      <Row gap="md" align="stretch">
        {Object.entries(TILES).map(([name, { tone, params }]) => (
          <FigureTile
            key={name}
            tone={tone}
            figure={figures.total[name]}
            label={t(`figures.${name}`)}
            onPress={() => onOpen(params)}
          />
        ))}
      </Row>
      <Section
        title={t('figures.byProgramme')}
        action={
          <PrintButton
            compact
            variant="secondary"
            printsScreen
            title={words.title}
            issuer={issuer}
            body={() => figuresHtml(words)}
          />
        }
      >
        <ByProgramme {...words} />
      </Section>
      <AppText variant="secondary">{words.method}</AppText>
    </>
  );
}

export default function EnrolmentFiguresScreen({ navigation, route }) {
  const { t } = useTranslation('enrolments');
  const thisYear = useThisYear();
  const year = /^2\d{3}$/.test(route.params?.year) ? Number(route.params.year) : thisYear;
  const query = useYearFigures(year);
  const years = [...new Set([thisYear, year, ...(query.data?.years ?? [])])].sort().reverse();
  const openList = (params) => navigation.push('ConsultingList', { ...params, year: String(year) });
  return (
    <Page title={t('common:routes.EnrolmentFigures')} onRefresh={query.refetch}>
      <SelectField
        label={t('fields.year')}
        options={years.map((value) => ({ value, label: t('yearName', { year: value }) }))}
        value={year}
        onChange={(chosen) => navigation.setParams({ year: String(chosen) })}
        style={styles.year}
      />
      <QueryState
        query={query}
        isEmpty={({ total }) => total.enrolled === 0}
        empty={
          <EmptyState
            icon="bar-chart-2"
            title={t('figures.none', { year })}
            message={t('figures.noneHint')}
          />
        }
      >
        {(figures) => <Figures figures={figures} onOpen={openList} />}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({
  year: { maxWidth: 240 },
  headline: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  fact: { flexGrow: 1, flexBasis: 130 },
});
