import { SAMPLE_PIN } from '@family/dev';

export const confirmation = { pin: SAMPLE_PIN };

/** An act made of steps. A name alone is a button to tap. */
export const steps =
  (...list) =>
  async (phone, scene) => {
    for (const step of list)
      await (typeof step === 'function' ? step(phone, scene) : phone.tap(step));
  };

export const type = (label, value) => (phone) => phone.type(label, value);
export const pick = (label, option) => (phone) => phone.pick(label, option);
export const toggle = (name) => (phone) => phone.toggle(name);
export const pin = type('PIN', SAMPLE_PIN);

/** For a write that only a phone's hardware starts, which a browser lacks: the page makes its request. */
export const asOnAPhone = (method, path, body?) => async (phone, scene) =>
  phone.page.evaluate(
    ([address, init]) => void fetch(address, init).catch(() => {}),
    [
      typeof path === 'function' ? path(scene) : path,
      {
        method,
        headers: {
          authorization: `Bearer ${scene.phoneSession.token}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify(typeof body === 'function' ? await body(scene) : (body ?? {})),
      },
    ],
  );

/** For a write that only prices or reads something. */
export const movesNoMoney = { effect: ({ maria }) => maria.balance(), changes: [500_00, 500_00] };
