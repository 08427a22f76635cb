import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fakePhoto} from '../../../dev/face/fakeMatcher.js';
import {eventually} from '../../../dev/world/eventually.js';
import {MOST_PER_ACCOUNT} from '../../queues.js';
import {clockIn, createCrew, enrol, selfie} from '../clock/support.js';
import {ok, useTestServer} from '../support/index.js';
import {createGate} from './support.js';

const server = useTestServer();

for (const [name, send] of Object.entries({
  selfies: selfie,
  enrolments: enrol,
})) {
  test(`one account’s flood of ${name} has one place in the matcher, and only its own are refused`, async t => {
    const {employee: flooder, addPerson} = await createCrew(server);
    const bystander = await addPerson();
    await ok(enrol(bystander));

    const {faceMatcher} = server.ctx;
    const {analyse} = faceMatcher;
    const photo = fakePhoto({score: 0.91});
    const gate = createGate();
    t.after(gate.open);
    t.mock.method(faceMatcher, 'analyse', async (jpeg, options) => {
      if (photo.equals(jpeg)) await gate.pass();
      return analyse(jpeg, options);
    });

    const codes = [];
    const flood = Array.from({length: MOST_PER_ACCOUNT + 10}, () =>
      send(flooder, photo).then(({status, body}) =>
        codes.push(body.code ?? status),
      ),
    );
    await eventually(() =>
      assert.deepEqual(codes, Array(10).fill('face_busy')),
    );
    assert.equal((await ok(clockIn(bystander))).faceResult, 'pass');
    assert.equal(gate.arrivals, 1);

    gate.open();
    await Promise.all(flood);
    assert.deepEqual(codes.slice(10), Array(MOST_PER_ACCOUNT).fill(200));
  });
}
