import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Section from '../../components/Section';

const FIRST_SHOWN = 10;
const MORE_SHOWN = 200;

/** Rows of the file under a title. `linesOf(item)` gives each one's heading, then its details. */
export default function RowList({ title, note, tone, action, items, linesOf }) {
  const { t } = useTranslation('imports');
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (items.length === 0) return null;
  return (
    <Card tone={tone}>
      <Section title={title} action={action}>
        {note ? <AppText variant="secondary">{note}</AppText> : null}
        {items.slice(0, shown).map((item, index) => {
          const [heading, ...details] = linesOf(item).filter(Boolean);
          return (
            <View key={index}>
              <AppText bold>{t('row', { row: item.row, heading })}</AppText>
              {details.map((line, at) => (
                <AppText key={at} variant="secondary">
                  {line}
                </AppText>
              ))}
            </View>
          );
        })}
        {items.length > shown && (
          <Button
            variant="secondary"
            label={t('showMore', { rest: items.length - shown })}
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
      </Section>
    </Card>
  );
}
