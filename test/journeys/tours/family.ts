import { gcash, member, person } from '../../support/callers';
import { link } from '../../support/deputies';
import { invite, pesos } from '../../support/invitations';

export const family = {
  screens: [
    'family',
    'members/[id]/index',
    'members/[id]/link',
    'members/[id]/settings',
    'members/invite',
    'card',
    'ask',
    'move',
    'invitation',
  ],
  async walk({ phone, world, look, visit }) {
    const maria = await person(world.url, { balanceCents: 4_286_51 });
    const kuya = await person(world.url);
    const nanay = await member(world.url, maria, {
      nickname: 'Nanay',
      monthlyLimitCents: 400_00,
      visibility: 'allowance',
      simpleView: true,
    });
    await invite(maria, {
      email: kuya.email,
      nickname: 'Kuya',
      canSend: true,
      monthlyLimit: pesos(11_280_00),
    });
    await nanay.buy(150_00);
    await nanay.buy(260_00, {
      merchant: 'Town Pharmacy',
      currency: 'PHP',
      merchantMinor: 14_664_00,
    });

    await link(maria, nanay, (await maria.post('/v1/recipients', gcash)).id, true);

    await phone.openAs(maria);
    await phone.tap(/^Town Pharmacy/);
    await phone.sees('It was over the monthly limit');
    await look('declined purchase');
    await visit('/family', '3 of 5 members');
    await phone.tap(/^Nanay/);
    await phone.sees('Town Pharmacy');
    await look('member');
    await phone.tap('Limit and permissions');
    await phone.sees('Remove from account');
    await look("a member's settings");
    await visit(`/members/${nanay.memberId}/link`, 'Can move money there');
    await visit('/members/invite', 'Their email');
    await visit('/card', 'Freeze card');
    await phone.tap('Show details');
    await phone.type('PIN', maria.pin);
    await phone.issuersPage.getByText(/^9999 /).waitFor();
    await look('card details');

    await phone.openAs(nanay);
    await phone.sees('Last purchase');
    await look('simple view');
    await phone.tap('My card');
    await phone.sees('Freeze card');
    await look('card in the simple view');
    await visit('/ask', 'How much more');
    await visit('/move', 'Move to my GCash');

    await phone.openAs(kuya);
    await visit('/invitation', 'Accept');
  },
};
