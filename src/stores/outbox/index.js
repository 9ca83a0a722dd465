import AsyncStorage from '@react-native-async-storage/async-storage';
import { api, serverNow } from '../../api/client';
import newId from '../../platform/newId';
import { deliveriesOf } from '../deliveries';
import createOutbox from './createOutbox';
import guardClosing from './guardClosing';
import assessment from './kinds/assessment';
import consulting from './kinds/consulting';
import photo from './kinds/photo';
import { watchPhotos } from './photoUpkeep';

const kinds = [assessment, consulting, photo];

const clock = {
  read: () => ({ server: serverNow(), device: Date.now() }),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

// Kept past signing out: if the device's storage is full, memory holds the only copy.
const byUser = new Map();

export function outboxOf(userId) {
  if (!byUser.has(userId)) {
    const deliveries = deliveriesOf(userId);
    const outbox = createOutbox({
      userId,
      storage: AsyncStorage,
      deliveries,
      api,
      clock,
      kinds,
      newId,
    });
    watchPhotos(outbox, deliveries);
    guardClosing(outbox);
    byUser.set(userId, outbox);
  }
  return byUser.get(userId);
}
