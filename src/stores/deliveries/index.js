import { api } from '../../api/client';
import { deliveryStorage as storage } from '../../platform/cacheStorage';
import photoFiles from '../../platform/photoFiles';
import createDeliveries from './createDeliveries';

export const deliveriesOf = (userId) => createDeliveries({ userId, storage, photoFiles, api });
