import { startSession } from '@family/server';
import { actingAs, member, person } from '../support/callers';
import { contractRoutes } from '../support/contract-routes';
import { inTurn, outcome } from '../support/outcomes';

import { expect, test } from './support/journey';
import { writes } from './writes';

const writeRoutes = contractRoutes.filter(({ method }) => method !== 'GET');

test.use({ stoppedAt: new Date() });

test('every write of the API is listed', () => {
  expect(Object.keys(writes).toSorted()).toEqual(writeRoutes.map(({ name }) => name).toSorted());
});

for (const route of writeRoutes.filter(({ name }) => name in writes)) {
  const write = { ...writes[route.name], route };

  test(route.name, async ({ phone, world }) => {
    const start = () => startWrite(write, phone, world);

    const { held, effect, sendFrom, phoneSession, secondDevice, thirdDevice } = await start();
    const [before, after] = write.changes;
    // A public route needs no access, so there is none to remove.
    const needsAccess = route.guard !== 'public';

    await test.step('from a device that has been signed out, it changes nothing', async () => {
      if (needsAccess) expect(outcome(await sendFrom(thirdDevice))).toBe('session_expired');
      expect(await effect()).toEqual(before);
    });

    await test.step('a double tap makes one request', async () => {
      expect(outcome(await sendFrom(phoneSession))).toBe('ok');
      expect(await effect()).toEqual(after);
      expect(held).toHaveLength(1);
    });

    await test.step('when its reply is lost, the app does not say that it failed', async () => {
      await held[0].abort();
      await phone.page.unrouteAll();
      await expectAtRest(phone);
      await phone.doesNotSee(/Not sent|didn't work/);
    });

    await test.step('a restart, a retry and a second device do not repeat it', async () => {
      await phone.page.reload();
      await expectAtRest(phone);
      for (const device of [phoneSession, secondDevice])
        expect((await sendFrom(device)).status).toBeLessThan(500);
      expect(await effect()).toEqual(after);
    });

    /** Makes the write for a new family, and interferes while its request is on the way. */
    async function expectRefusal({ act, says }) {
      const attempt = await start();
      await act(attempt.scene);
      const untouched = await attempt.effect();
      const { status, body } = await attempt.sendFrom(attempt.phoneSession);
      await attempt.held[0].fulfill({ status, json: body });
      await phone.page.unrouteAll();

      await phone.sees(says);
      await expectAtRest(phone);
      expect(await attempt.effect()).toEqual(untouched);
    }

    if (write.elsewhere)
      await test.step('a second device changes what it depends on', () =>
        expectRefusal(write.elsewhere));
    if (write.byMember) await test.step('the member is removed', () => expectRefusal(removal));
  });
}

const removal = {
  act: ({ maria, nanay }) => maria.confirm(`/v1/members/${nanay.memberId}/remove`),
  says: /no longer on this account|aren't on any account/,
};

const twice = (control) => control.last().dblclick({ delay: 10 });

async function expectAtRest(phone) {
  await expect(phone.page.getByRole('heading').first()).toBeAttached();
  await expect(phone.page.locator('[aria-busy=true]:visible')).toHaveCount(0);
  await phone.doesNotSee("This screen couldn't be shown");
}

/** Makes the write in the app for a new family, tapping everything twice, and holds its request back. */
async function startWrite({ route, byMember, given, at, act, effect }, phone, world) {
  const onAnotherDevice = async (who) =>
    actingAs(world.url, { ...who, token: (await startSession(world.services, who.email)).token });

  const scene = { world, maria: await person(world.url, { balanceCents: 500_00 }) };
  scene.withNanay = async () => {
    const terms = { nickname: 'Nanay', monthlyLimitCents: 200_00, canSend: true };
    scene.nanay = await member(world.url, scene.maria, terms);
  };
  if (byMember) await scene.withNanay();
  Object.assign(scene, await given?.(scene));

  const holder = byMember ? 'nanay' : 'maria';
  const phoneSession = scene[holder];
  const [observer, secondDevice, thirdDevice] = await inTurn(3, () =>
    onAnotherDevice(phoneSession),
  );
  await thirdDevice.delete('/v1/sessions/current');
  Object.assign(scene, { phoneSession, [holder]: observer });

  const held = [];
  const path = new RegExp(`${route.path.replaceAll(/\{\w+\}/g, '[\\w-]{36}')}$`);

  await phone.page.route(path, (call) =>
    call.request().method() === route.method ? held.push(call) : call.fallback(),
  );
  await phone.openAs(phoneSession, typeof at === 'function' ? at(scene) : at);

  const impatient = {
    ...phone,
    tap: (name) => twice(phone.button(name)),
    toggle: (name) => twice(phone.control('switch', name)),
  };
  await act?.(impatient, scene);
  await expect.poll(() => held.length, { intervals: [20] }).toBeGreaterThan(0);

  const request = held[0].request();
  const sendFrom = (session) =>
    session.try(route.method, new URL(request.url()).pathname, request.postDataJSON() ?? undefined);
  return {
    scene,
    held,
    phoneSession,
    sendFrom,
    effect: () => effect(scene),
    secondDevice,
    thirdDevice,
  };
}
