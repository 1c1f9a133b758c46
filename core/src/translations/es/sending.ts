export const recipients = {
  add: 'Agregar destinatario',
  edit: 'Editar destinatario',
  editNamed: 'Editar a {{name}}',
  search: 'Buscar destinatarios',
  empty: 'Agrega a alguien a quien le envías dinero.',
  emptyText: 'Pesos a Filipinas o México, o euros a Europa.',

  currency: 'Recibe',
  currencies: { PHP: 'Pesos filipinos', MXN: 'Pesos mexicanos', EUR: 'Euros' },
  paidTo: {
    PHP: 'Pesos filipinos, a una billetera o cuenta bancaria',
    MXN: 'Pesos mexicanos, a una cuenta bancaria',
    EUR: 'Euros, a una cuenta bancaria',
  },
  payoutType: 'Enviar a su',
  payoutTypes: { wallet: 'Billetera', bank: 'Banco' },
  wallet: 'Billetera',
  mobile: 'Número de celular',
  mobileHint: 'El número con el que registró su billetera',
  bank: 'Banco',
  accountNumber: 'Número de cuenta',
  clabe: 'CLABE',
  clabeHint: '18 dígitos. Está en la app de su banco y no es el número de la tarjeta.',
  clabeBank: 'Banco: {{bank}}',
  iban: 'IBAN',
  ibanHint: 'Empieza con las dos letras del país.',
  name: 'Nombre completo en la cuenta',
  nameHint: 'Los bancos lo revisan, así que escríbelo tal como lo tienen.',
  nickname: 'Apodo (opcional)',
  country: 'País',
  doubts: {
    unlisted_bank: 'No conocemos el banco de esta CLABE. Revisa los tres primeros dígitos.',
    unusual_length:
      'Las cuentas de este banco suelen tener otra cantidad de dígitos. Revisa el número.',
  },

  save: 'Guardar destinatario',
  saved: 'Destinatario guardado',
  confirmChange: 'Cambiar adónde va el dinero para {{name}}, a {{account}}',
  delete: 'Eliminar destinatario',
  deleteQuestion: '¿Eliminar a {{name}}?',
  deleteConsequence:
    'Los envíos anteriores se quedan en tu actividad, y los que van en camino sí llegarán.',
  deleted: 'Destinatario eliminado',
  correct: 'Corregir los datos',
  clear: 'Borrar',
  alreadySaved: 'Ya tienes esta cuenta como {{name}}.',
  useSaved: 'Usar a {{name}}',
  deleteStopsPlans:
    '{{name}} está en uno o más de tus planes, que no se podrán enviar hasta que los edites.',
  purpose: 'Para qué es',
};

export const send = {
  title: 'Enviar',
  change: 'Cambiar',
  again: 'Repetir envío',
  note: 'Nota (opcional)',
  noteHint: 'Solo tú la ves. No aparece en el recibo ni se envía con el dinero.',
  youSend: 'Tú envías',
  theyGet: 'Recibe',
  available: '{{cents, usd}} disponibles',
  maximum: 'Enviar el máximo',
  arrival: {
    instant: 'Llega en segundos',
    business_day: 'Llega el mismo día hábil o el siguiente',
  },
  // Regulated labels, worded after the CFPB's Spanish model forms for remittances.
  figures: {
    amount: 'Cantidad de Envío',
    fees: 'Cargos por Envío',
    total: 'Total',
    rate: 'Tipo de Cambio',
    rateValue: '1 USD = {{rate}} {{currency}}',
    toRecipient: 'Total al Destinatario',
  },
  rateHeld: 'Tipo de cambio fijo por {{seconds}} s',
  renewing: 'Actualizando el tipo de cambio…',

  review: 'Revisar',
  gets: '{{name}} recibe',
  warnings: {
    first_send: 'Es tu primer envío a esta cuenta. Confirma el número con esa persona.',
    repeat_send: 'Ya le enviaste esta misma cantidad en las últimas 24 horas.',
    wallet_ceiling:
      'Con este, tus envíos a esta billetera pasan de ₱100,000 este mes. Si eso supera su límite, el dinero vuelve a ti.',
    failed_before:
      'Tu último envío a esta cuenta se devolvió porque estaba cerrada o sus datos eran incorrectos. Es probable que se devuelva otra vez.',
    added_elsewhere:
      'Este destinatario se agregó en otro dispositivo ({{device}}), sin tu PIN. Si no fuiste tú, no envíes.',
    earlier_send_delayed:
      'Tu último envío a esta cuenta está retrasado y aún puede llegar. Si envías ahora, podría recibir los dos.',
  },
  rights:
    'Tienes 30 minutos para cancelar con reembolso total, a menos que el dinero ya se haya entregado, lo que suele tardar segundos. Si el número de cuenta está mal, podrías perder el dinero.',
  priceChanged: 'Hay un nuevo tipo de cambio. No se envió nada.',
  deal: '{{amount}} por {{cents, usd}}',
  wasAndIs: 'Antes: {{was}}. Ahora: {{is}}.',
  confirm: 'Confirmar y enviar',
  amountTo: '{{amount}} a {{name}}',
  allTogether: 'Todo junto',
  confirmPurpose: 'Enviar {{sends}} por {{cents, usd}}',
  notSent: 'No se envió',
  safeToRetry:
    'Por ahora no tenemos registro de este envío. Puedes confirmar otra vez sin riesgo: no se puede enviar dos veces.',
  unknownOutcome:
    'Se perdió la conexión y estamos averiguando si se envió. No se puede enviar dos veces.',
  wentThrough: 'Tu envío sí se realizó.',
  earlierInstead: 'Tu envío anterior sí se hizo, así que no mandamos este.',
  refusedFor: '{{name}}: {{reason}}',
  cameBack: 'Un envío anterior no se entregó.',
  foundText: 'Es el del {{when}}: {{amount}} para {{name}}.',
  enterAgain: 'Escribir la cantidad',
  amountChanged: 'La cantidad cambió. No se envió nada.',
  thisIsAnother: 'Un envío anterior sí salió. El de abajo es nuevo.',
  mayGetLess:
    'El destinatario podría recibir menos por comisiones de su banco e impuestos extranjeros.',
};

const laterStates = {
  processing: 'En proceso',
  completed: 'Completado',
  failed: 'Fallido',
  cancelled: 'Cancelado',
  returned: 'Devuelto',
};

export const transfer = {
  title: 'Envío',
  recipient: 'Destinatario',
  note: 'Nota',
  dateAvailable: 'Fecha Disponible',
  states: { pending: 'Pendiente', ...laterStates, delayed: 'Con retraso' },
  steps: { pending: 'Confirmado', ...laterStates },
  headlines: {
    pending: 'Pendiente, para {{name}}',
    processing: 'En camino a {{name}}',
    completed: 'Entregado a {{name}}',
    failed: 'No se entregó a {{name}}',
    cancelled: 'Cancelado: no se envió a {{name}}',
    returned: 'Se devolvió el envío a {{name}}',
  },
  failures: {
    account_not_found:
      'Su banco o billetera no encontró esa cuenta. Confirma el número con esa persona.',
    account_closed: 'Esa cuenta está cerrada. Pídele otra.',
    name_mismatch: 'El nombre no coincide con la cuenta. Pregúntale cómo se escribe.',
    recipient_limit:
      'Su cuenta no puede recibir tanto por ahora. Prueba con menos o con otra cuenta.',
    not_started: 'Nuestro socio de pagos no respondió a tiempo. Puedes enviarlo otra vez.',
    other: 'Su banco o billetera no lo aceptó. Confirma los datos con esa persona.',
    price_moved: 'El tipo de cambio se movió mucho antes de que saliera. Puedes enviarlo de nuevo.',
    not_authorized:
      'No se escribió a tiempo el código enviado por SMS al titular de la cuenta. Puedes enviarlo de nuevo.',
    our_fault: 'Un problema nuestro impidió que saliera. Lo sentimos. Puedes enviarlo de nuevo.',
    declined:
      'Nuestro socio de pagos o su banco rechazó este envío. Repetirlo no servirá, así que contacta a soporte.',
    agreements_needed:
      'El titular de la cuenta debe aceptar antes los nuevos términos de nuestro socio de pagos, en Ajustes, en Acuerdos.',
    sender_unverified:
      'Nuestro socio de pagos debe volver a verificar antes la identidad del titular. Contacta a soporte para hacerlo.',
  },
  refunded: 'Devolvimos {{cents, usd}} a tu saldo, con el cargo incluido.',
  cancel: 'Cancelar envío',
  cancelling: 'Cancelando…',
  cancellingText:
    'Ya lo habíamos mandado y aún podría entregarse. Si no se entrega, te devolvemos todo.',
  stopThroughSupport:
    'Para cancelarlo ahora, avisa a soporte en los 30 minutos siguientes al envío.',
  deliveredAfterRefund:
    'Nuestro socio de pagos lo entregó después de que te devolvimos {{cents, usd}}. No lo envíes de nuevo.',
  awaitsOwnersCode:
    'Falta que la persona titular de la cuenta escriba un código de seguridad. Ya le avisamos. Si no lo hace en unos minutos, el dinero se devuelve.',
  tooLateToCancel: 'Ya había salido cuando lo cancelaste.',
  delayed: 'Esto está tardando más de lo debido.',
  getHelp: 'Pedir ayuda',
  delayedText:
    'Nuestro socio de pagos aún no lo entrega y le seguimos preguntando. No lo envíes de nuevo. Si no se entrega, te devolvemos todo, con el cargo.',
  stopWhenDelayed:
    'Para cancelarlo, pídeselo a soporte. Ya salió de nuestras manos, así que tienen que solicitar su devolución.',
  delayedByUs:
    'El problema es nuestro y lo estamos resolviendo. Si no sale a tiempo (límite: {{until, moment}}), te devolvemos todo, con la comisión. También puedes cancelarlo ahora.',
};

export const purposes = {
  family_support: 'Apoyo familiar',
  self: 'Mi propia cuenta',
  goods_or_services: 'Bienes o servicios',
  bills: 'Facturas del hogar',
  education: 'Estudios',
  medical: 'Gastos médicos',
  gift: 'Un regalo',
  loan: 'Pago de un préstamo',
  property: 'Compra de vivienda o terreno',
  tax: 'Impuestos',
  travel: 'Viajes',
  salary: 'Un sueldo',
  donation: 'Una donación',
  other: 'Otro motivo',
};
