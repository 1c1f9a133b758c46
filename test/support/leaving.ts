export const DELETION = '/v1/me/deletion';

export const leave = (who, how?) => who.confirm(DELETION, how);

/** As the person sees it. Once it is done, they are signed out. */
export async function stateOf(who) {
  const { status, body } = await who.try('GET', DELETION);
  return status === 200 ? body.state : body.code;
}
