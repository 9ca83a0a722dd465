import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Dialog from '../../components/Dialog';
import Row from '../../components/Row';
import useFormat from '../../hooks/useFormat';
import PhotoPair from '../components/photos/PhotoPair';
import PhotoThumbnail from '../components/photos/PhotoThumbnail';

function EarlierPhotos({ photos, onChoose }) {
  const { t } = useTranslation('photos');
  const format = useFormat();
  return (
    <Row align="flex-start">
      {photos.map(({ id, date }, index) => (
        <Column key={id} gap="xs">
          <PhotoThumbnail
            large
            id={id}
            name={t('name', { number: index + 1, label: format.day(date) })}
            onChoose={() => onChoose(id)}
          />
          <AppText variant="secondary">{format.day(date)}</AppText>
        </Column>
      ))}
    </Row>
  );
}

/** Pairs each of the record's photos with one of `earlierPhotos`, from the premises' other visits. */
export default function PairsField({ form, earlierPhotos }) {
  const { t } = useTranslation('photos');
  const [photoIds, pairs, date] = useWatch({
    control: form.control,
    name: ['photoIds', 'photoPairs', 'date'],
  });
  const [pairingId, setPairingId] = useState(null);
  const earlier = earlierPhotos.filter((one) => one.date <= date && !photoIds.includes(one.id));
  const pairOf = (id) => pairs.find(({ afterId }) => afterId === id);

  function setBefore(afterId, beforeId) {
    const pairFor = (id) => (id === afterId ? beforeId && { beforeId, afterId } : pairOf(id));
    form.set({ photoPairs: photoIds.map(pairFor).filter(Boolean) });
    setPairingId(null);
  }

  function controlsOf(id, index) {
    const pair = pairOf(id);
    const number = index + 1;
    if (!pair && earlier.length === 0) return null;
    return (
      <Row key={id} align="flex-end">
        {pair && <PhotoPair pair={pair} number={number} />}
        <Button
          compact
          variant="quiet"
          icon={pair ? 'x' : 'columns'}
          label={pair ? t('pair.undo', { number }) : t('pair.make', { number })}
          onPress={() => (pair ? setBefore(id, null) : setPairingId(id))}
        />
      </Row>
    );
  }

  return (
    <>
      {photoIds.map(controlsOf)}
      <Dialog
        visible={Boolean(pairingId)}
        title={t('pair.choose')}
        onClose={() => setPairingId(null)}
      >
        <EarlierPhotos photos={earlier} onChoose={(id) => setBefore(pairingId, id)} />
      </Dialog>
    </>
  );
}
