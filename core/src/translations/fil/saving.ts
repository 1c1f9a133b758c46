export const rates = {
  title: 'Palitan',
  see: 'Kasaysayan at alert ng rate',
  today: 'Ang isang dolyar ngayon ay',
  onDay: 'Noong {{day}}, ang isang dolyar ay',
  highest: 'Pinakamataas',
  lowest: 'Pinakamababa',
  about:
    'Ang huling rate namin sa bawat araw, hanggang 30 araw. Puwedeng mas mababa nang kaunti ang rate ng maliit na padala.',
  firstDay:
    'Rate pa lang ng araw na ito ang mayroon kami. May chart na rito simula sa susunod na araw.',
  none: 'Wala kaming bagong rate para sa currency na ito.',
  tellMe: 'Sabihan ako kapag ang isang dolyar ay ({{currency}})',
  add: 'Magdagdag ng alert',
  added: 'Naidagdag ang alert',
  alerts: 'Mga alert mo',
  watching: 'Sasabihan ka namin tuwing aabot ito rito',
  reached: 'Ganito na o higit pa ang palit ng dolyar',
  delete: 'Burahin ang alert para sa {{rate}}',
  typeNear: 'Mag-type ng rate na malapit sa ngayon, na {{rate}}.',
};

export const overview = {
  title: 'Ang buwan mo',
  flows: { in: 'Pumasok', sent: 'Naipadala', spent: 'Nagastos', saved: 'Naipon' },
  about:
    'Ito ang mga kabuuan sa statement mo. Kasama sa naipadala ang mga fee. Ibinabawas ang mga refund at ang kinuha sa alkansya.',
  aboutOwn:
    'Sarili mong mga bayad ito. Kasama sa naipadala ang mga fee, at ibinabawas ang mga refund.',
  recent: 'Buwan-buwan',
  nothing: 'Wala sa buwang ito',
  withoutFees: 'Hindi kasama ang mga fee sa kabuuang ito. Kasama ang fee sa refund sa ibaba.',
  byCategory: 'Saan ginamit ang mga card',
  byPerson: 'Ang napunta sa bawat tao',
  inAll: '{{cents, usd}} lahat',
};
