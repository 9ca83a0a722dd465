// Long lists cross between threads as parcels: batches of packed JSON. These take a tenth of the
// memory that objects do, and are opened one at a time.
import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';
import { inBatches } from '../db/batches.js';

export const toParcel = (list) =>
  deflateRawSync(JSON.stringify(list), { level: constants.Z_BEST_SPEED });

export const toParcels = (list) => inBatches(list).map(toParcel);

export const openParcel = (parcel) => JSON.parse(inflateRawSync(parcel).toString());

export function* contentsOf(parcels) {
  for (const parcel of parcels) yield* openParcel(parcel);
}
