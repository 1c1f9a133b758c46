export const rates = {
  title: 'Tipo de cambio',
  see: 'Historial y alertas del cambio',
  today: 'Hoy un dólar compra',
  onDay: 'El {{day}} un dólar compraba',
  highest: 'Máximo',
  lowest: 'Mínimo',
  about:
    'Nuestro último tipo de cambio de cada día, hasta por 30 días. Un envío pequeño puede recibir uno un poco menor.',
  firstDay: 'Por ahora solo tenemos el de este día. Desde el día siguiente verás una gráfica.',
  none: 'No tenemos un tipo de cambio reciente para esta moneda.',
  tellMe: 'Avísame cuando un dólar compre ({{currency}})',
  add: 'Agregar alerta',
  added: 'Alerta agregada',
  alerts: 'Tus alertas',
  watching: 'Te avisamos cada vez que suba hasta aquí',
  reached: 'Un dólar ya compra esto o más',
  delete: 'Eliminar la alerta de {{rate}}',
  typeNear: 'Escribe un tipo de cambio cercano al de hoy, que es {{rate}}.',
};

export const overview = {
  title: 'Tu mes',
  flows: { in: 'Entró', sent: 'Enviado', spent: 'Gastado', saved: 'Ahorrado' },
  about:
    'Son los totales de tu estado de cuenta. Lo enviado incluye comisiones. Se restan los reembolsos y lo que sacaste de las alcancías.',
  aboutOwn: 'Son tus propios pagos. Lo enviado incluye comisiones, y se restan los reembolsos.',
  recent: 'Mes a mes',
  nothing: 'Nada en este mes',
  withoutFees: 'Este total no incluye comisiones. Un reembolso de abajo sí incluye la suya.',
  byCategory: 'En qué se usaron las tarjetas',
  byPerson: 'Lo que recibió cada persona',
  inAll: '{{cents, usd}} en total',
};
