import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  PHOTO_MEGABYTE_LIMIT,
  PHOTO_WAIT_DAYS,
  REMOVED_PHOTO_DAYS,
  REMOVED_PHOTO_LIMIT,
  UNUSED_PHOTO_LIMIT,
} from '../../../rules/limits.js';
import { photoRow } from '../../photos/links.js';
import { daysAgo } from '../../photos/removed.js';
import { onEachEngine } from '../support/engines.js';
import {
  describePicture,
  plainPicture,
  sidewaysPhotoWithPlace,
  uploadPhoto,
} from '../support/pictures.js';
import { makeReport, submission } from '../support/reports.js';

const naming = (...photoIds) => ({ general: 90, extras: { G30: { photoIds } } });
const get = (actor, id, size = 'full') => actor.get(`/api/photos/${id}?size=${size}`);
const statusesFor = (id, actors) =>
  Promise.all(actors.map(async (actor) => (await get(actor, id)).status));

onEachEngine('photos', (server) => {
  async function setUp() {
    const g = await server.government();
    const upload = async ({ by = g.operator, id = randomUUID(), ...file } = {}) => ({
      id,
      ...(await uploadPhoto(by, { id, premisesId: g.premises.id, ...file })),
    });
    return { g, upload };
  }

  const backdate = (ids, times) =>
    server.db.updateTable('photos').set(times).where('id', 'in', ids).execute();

  test('a portrait photo with a place is stored upright, smaller and without it', async () => {
    const { g, upload } = await setUp();
    const bytes = await sidewaysPhotoWithPlace();
    assert.equal((await describePicture(bytes)).hasMetadata, true);
    const { id } = await upload({ bytes });
    const upright = { format: 'jpeg', hasMetadata: false, top: 'red' };
    for (const [size, height] of Object.entries({ full: 1600, thumbnail: 320 })) {
      const stored = await describePicture((await get(g.operator, id, size)).body);
      assert.deepEqual(stored, { ...upright, width: height / 2, height });
    }
  });

  test('JPEG, PNG and WebP are taken, and served as JPEG', async () => {
    const { g, upload } = await setUp();
    for (const format of ['jpeg', 'png', 'webp']) {
      const bytes = await plainPicture(40, 30).toFormat(format).toBuffer();
      const { id } = await upload({ bytes, type: `image/${format}` });
      const { headers, body } = await get(g.operator, id);
      assert.equal(headers['content-type'], 'image/jpeg');
      assert.equal((await describePicture(body)).width, 40);
    }
  });

  test('what is not a whole image within the limits is refused, and nothing is stored', async () => {
    const { g, upload } = await setUp();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    const whole = await sidewaysPhotoWithPlace();
    const vast = await plainPicture(8100, 8000).png({ compressionLevel: 1 }).toBuffer();
    const refusals = [
      [{ bytes: Buffer.from('Only some words') }, 400, 'notAnImage'],
      [{ bytes: Buffer.alloc(0) }, 400, 'notAnImage'],
      [{ bytes: Buffer.from(svg) }, 400, 'notAnImage'],
      [{ bytes: whole.subarray(0, whole.length / 2) }, 400, 'notAnImage'],
      [{ bytes: '"photo.jpg"', type: 'application/json' }, 400, 'notAnImage'],
      [{ bytes: Buffer.from(svg), type: 'image/svg+xml' }, 415, 'unsupportedType'],
      [{ bytes: vast, type: 'image/png' }, 400, 'tooManyPixels'],
      [{ bytes: Buffer.alloc(PHOTO_MEGABYTE_LIMIT * 1024 * 1024 + 1) }, 413, 'bodyTooLarge'],
    ];
    for (const [file, ...expected] of refusals) {
      const { id, status, body } = await upload(file);
      assert.deepEqual([status, body.error], expected);
      assert.equal((await get(g.operator, id)).body.error, 'notFound');
    }
  });

  test('an upload can be repeated, and a stored photo is never replaced', async () => {
    const { g, upload } = await setUp();
    const id = randomUUID();
    const replies = await Promise.all([upload({ id }), upload({ id }), upload({ id })]);
    assert.deepEqual(
      replies.map(({ body }) => body.id),
      [id, id, id],
    );
    const bytes = await plainPicture(9, 9).jpeg().toBuffer();
    assert.equal((await upload({ id, bytes })).body.error, 'photoAlreadyStored');
    assert.equal((await upload({ id, bytes, by: g.officer })).status, 404);
    assert.equal((await describePicture((await get(g.operator, id)).body)).width, 64);
  });

  test("a photo is its uploader's until the submit, and then has the report's readers", async () => {
    const { g, upload } = await setUp();
    const { operator: nextDoor } = await g.addPremises();
    const elsewhere = await server.government();
    const readers = [g.operator, g.officer, nextDoor, elsewhere.officer];
    const { id } = await upload();
    await g.operator.put(`/api/assessments/${randomUUID()}`, submission(g, naming(id)));
    assert.deepEqual(await statusesFor(id, readers), [200, 404, 404, 404]);
    await makeReport(g, naming(id));
    assert.deepEqual(await statusesFor(id, readers), [200, 200, 404, 404]);
    assert.equal((await g.operator.delete(`/api/photos/${id}`)).body.error, 'photoInUse');
  });

  test("naming someone else's photo in a report does not open it", async () => {
    const { g, upload } = await setUp();
    const { id } = await upload({ by: g.officer });
    await makeReport(g, naming(id));
    assert.deepEqual(await statusesFor(id, [g.operator, g.officer]), [404, 200]);
  });

  test('a report does not wait for its photo, which only its author can then supply', async () => {
    const { g, upload } = await setUp();
    const id = randomUUID();
    await makeReport(g, { type: 'followUp', ...naming(id) });
    assert.equal((await get(g.operator, id)).body.error, 'photoOnItsWay');
    assert.equal((await upload({ id })).status, 404);
    await upload({ id, by: g.officer });
    assert.equal((await get(g.operator, id)).status, 200);
    assert.equal(server.announced.at(-1).changed, 'photos');
  });

  test('a photo that never comes stops being awaited, and is still taken', async () => {
    const { g, upload } = await setUp();
    const id = randomUUID();
    await makeReport(g, naming(id));
    await backdate([id], { createdAt: daysAgo(PHOTO_WAIT_DAYS + 1) });
    assert.equal((await get(g.officer, id)).body.error, 'photoMissing');
    await upload({ id });
    assert.equal((await get(g.officer, id)).status, 200);
  });

  test('photos let go on one device still reach the report sent from another', async () => {
    const { g, upload } = await setUp();
    const ids = [(await upload()).id, (await upload()).id];
    const draft = `/api/assessments/${randomUUID()}`;
    await g.operator.put(draft, submission(g, naming(ids[0])));
    await g.operator.delete(draft);
    await g.operator.delete(`/api/photos/${ids[1]}`);
    await backdate(ids, { spareSince: daysAgo(REMOVED_PHOTO_DAYS - 1) });
    await upload();
    await makeReport(g, naming(...ids));
    for (const id of ids) assert.equal((await get(g.officer, id)).status, 200);
  });

  test('a photo removed long ago goes and then reads as missing, unless a draft or record names it', async () => {
    const { g, upload } = await setUp();
    const ids = [randomUUID(), randomUUID(), randomUUID()];
    const [dropped, drafted, reported] = ids;
    for (const id of ids) await upload({ id, spare: true });
    await g.operator.put(`/api/assessments/${randomUUID()}`, submission(g, naming(drafted)));
    await makeReport(g, naming(reported));
    await backdate(ids, { spareSince: daysAgo(REMOVED_PHOTO_DAYS + 1) });
    await upload();
    await makeReport(g, naming(...ids));
    assert.equal((await get(g.officer, dropped)).body.error, 'photoMissing');
    for (const id of [drafted, reported]) assert.equal((await get(g.officer, id)).status, 200);
  });

  test('removed photos take none of the bound, and past their own only the oldest goes', async () => {
    const { g, upload } = await setUp();
    const removed = { user: g.operator.user, premisesId: g.premises.id, used: 0 };
    const rows = Array.from({ length: REMOVED_PHOTO_LIMIT + 1 }, (_, place) =>
      photoRow({ id: randomUUID(), ...removed, spareSince: daysAgo(place / 100) }),
    );
    const file = { uploadDigest: 'x', image: Buffer.from('x'), thumbnail: Buffer.from('x') };
    const files = rows.map(({ id }) => ({ id, ...file }));
    await server.db.insertInto('photos').values(rows).execute();
    await server.db.insertInto('photoFiles').values(files).execute();

    assert.equal((await upload()).status, 200);
    assert.equal((await get(g.operator, rows.at(-2).id)).status, 200);
    assert.equal((await get(g.operator, rows.at(-1).id)).body.error, 'photoMissing');
  });

  test('at the bound a new photo is refused and none is evicted, until a record uses it', async () => {
    const { g, upload } = await setUp();
    const first = await upload();
    const unused = { user: g.operator.user, premisesId: g.premises.id, used: 0 };
    const others = Array.from({ length: UNUSED_PHOTO_LIMIT - 1 }, () =>
      photoRow({ id: randomUUID(), ...unused }),
    );
    await server.db.insertInto('photos').values(others).execute();

    const { id, body } = await upload();
    assert.equal(body.error, 'tooManyUnusedPhotos');
    assert.equal((await upload({ spare: true })).status, 200);
    assert.equal((await get(g.operator, first.id)).status, 200);
    await makeReport(g, naming(id));
    assert.equal((await upload({ id })).status, 200);
  });
});
