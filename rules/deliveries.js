import { z } from 'zod';
import * as field from './fields.js';
import { DELIVERIES_PER_REQUEST } from './limits.js';

const delivery = z.object({
  kind: field.choice(['assessment', 'consulting', 'photo']),
  id: field.recordId,
  // Of a record that can be amended: the `updatedAt` that the server gave the delivered version.
  updatedAt: field.instant.optional(),
});

export const deliveriesSchema = z.object({ items: z.array(delivery).max(DELIVERIES_PER_REQUEST) });
