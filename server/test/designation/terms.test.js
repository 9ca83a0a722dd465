import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, dayInZone } from '../../../rules/calendar.js';
import { onEachEngine } from '../support/engines.js';
import { newBizRegNo } from '../support/government.js';

const dayIn = (count) => addDays(dayInZone(Date.now(), 'Asia/Seoul'), count);
const termOf = ({ designatedFrom, validUntil }) => [designatedFrom, validUntil];

onEachEngine('terms of designation', (server) => {
  test('a premises entered as designated has its real dates, or none', async () => {
    const g = await server.government();
    const enter = async (term) => {
      const profile = { name: 'Hill Diner', category: 'Korean', bizRegNo: newBizRegNo() };
      const body = { ...profile, designation: 'designated', ...term };
      return (await g.lead.post('/api/admin/premises', body)).body;
    };
    assert.deepEqual(termOf((await enter()).premises), [null, null]);
    const term = { designatedFrom: '2025-03-01', validUntil: '2027-02-28' };
    const { premises } = await enter({ ...term, designationNo: ' 2025-14 ' });
    assert.deepEqual([termOf(premises), premises.designationNo], [termOf(term), '2025-14']);
    const backwards = await enter({ ...term, validUntil: '2024-01-01' });
    assert.deepEqual(backwards.fields, { validUntil: 'endBeforeStart' });
  });

  test('Keep with a later last day is Keep, and a renewal after a lapse is a new term', async () => {
    const term = { designatedFrom: dayIn(-800), validUntil: dayIn(-70) };
    const g = await server.government({ premises: term });
    const decide = (more) =>
      g.officer.put(`/api/premises/${g.premises.id}/designation`, {
        ...{ designation: 'designated', reason: 'As decided' },
        ...more,
      });
    await decide({ act: 'keep', validUntil: dayIn(-40) });
    const { body } = await decide({ validUntil: dayIn(700) });
    assert.deepEqual(
      body.designationHistory.map((decision) => [decision.act, ...termOf(decision)]),
      [
        ['renew', dayIn(0), dayIn(700)],
        ['keep', dayIn(-800), dayIn(-40)],
        ['register', dayIn(-800), dayIn(-70)],
      ],
    );
  });
});
