import { bankWrites } from './banks';
import { cardWrites } from './cards';
import { familyWrites } from './family';
import { jarWrites } from './jars';
import { joiningWrites } from './joining';
import { lookingAfterWrites } from './looking-after';
import { partnerRequestWrites } from './partner-requests';
import { passkeyWrites } from './passkeys';
import { planWrites } from './plans';
import { sendingWrites } from './sending';
import { settingsWrites } from './settings';

// How a person makes each write in the app, for `every-write.spec.ts`. Each starts from a scene in
// which `maria` owns an account with $500. The people of the scene are on other devices than the phone.
//
// byMember   The phone is her member's, `nanay`, whose access is removed by ending the membership.
// given      Prepares the scene, and returns what to add to it.
// at, act    The path where the app opens, and what the person does there.
// effect     Reads what the write is meant to change.
// changes    That reading before the write, and after it.
// elsewhere  A conflicting act on a second device, and what the app then says.
export const writes = {
  ...joiningWrites,
  ...sendingWrites,
  ...bankWrites,
  ...jarWrites,
  ...lookingAfterWrites,
  ...planWrites,
  ...cardWrites,
  ...familyWrites,
  ...settingsWrites,
  ...passkeyWrites,
  ...partnerRequestWrites,
};
