import Page from '../components/Page';
import QueryState, { hasData } from '../components/QueryState';

/** For a screen whose whole page needs the data: a page of the query's state until it has come. */
export default function WhenLoaded({ title, query, children }) {
  if (hasData(query)) return children(query.data);
  return (
    <Page title={title} narrow>
      <QueryState query={query} />
    </Page>
  );
}
