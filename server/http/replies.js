// Replies are described in JSON Schema, which Fastify compiles into a serialiser. It sends only the
// fields that are named, so a new column reaches no one until it is added to a schema.
export const text = { type: 'string' };
export const number = { type: 'number' };
export const boolean = { type: 'boolean' };
/** A file: its bytes are sent as they are. */
export const bytes = { type: 'string', format: 'binary' };

/** Without this, null would be sent as '', 0, false or {}. */
export const nullable = (schema) => ({ ...schema, type: [schema.type, 'null'] });

export const object = (properties) => ({ type: 'object', properties });
export const extend = (schema, properties) => object({ ...schema.properties, ...properties });
export const listOf = (items) => ({ type: 'array', items });
export const pageOf = (item) => object({ items: listOf(item), nextCursor: nullable(text) });

/** Several fields of one kind: `object({ ...each(text, 'id', 'name') })`. */
export const each = (schema, ...names) => Object.fromEntries(names.map((name) => [name, schema]));

/** Of a record that can be edited. */
export const revisionFields = {
  revision: number,
  ...each(nullable(text), 'revisedBy', 'revisedAt'),
};

export const okReply = object({ ok: boolean });
export const idReply = object({ id: text });

export const errorReply = {
  ...object({
    error: { ...text, description: 'A code' },
    message: text,
    fields: { type: 'object', additionalProperties: text },
  }),
  required: ['error', 'message'],
  additionalProperties: true,
};

/**
 * Each later route must have `schema.reply`. A write's 409 may carry the stored record, which has
 * the same shape unless the route gives `schema.current`.
 */
export function requireReplySchemas(app) {
  app.addHook('onRoute', (route) => {
    const { reply, current = reply } = route.schema ?? {};
    if (!reply) throw new Error(`${route.method} ${route.url} has no schema.reply.`);
    const conflict = { ...errorReply, ...extend(errorReply, { current }) };
    const isRead = ['GET', 'HEAD'].includes(route.method);
    route.schema = { ...route.schema, response: { 200: reply, ...(!isRead && { 409: conflict }) } };
  });
}
