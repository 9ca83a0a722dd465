import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import useWideScreen from '../../../hooks/useWideScreen';

/** A titled part of a DocumentSheet. */
export default function SheetPart({ title, children }) {
  const Part = useWideScreen() ? Column : Card;
  return (
    <Part>
      <AppText variant="cardTitle" tone="action" level={3}>
        {title}
      </AppText>
      {children}
    </Part>
  );
}
