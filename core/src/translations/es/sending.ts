export const recipients = {
  add: 'Agregar destinatario',
  edit: 'Editar destinatario',
  editNamed: 'Editar a {{name}}',
  search: 'Buscar destinatarios',
  empty: 'Agrega a alguien a quien le envías dinero.',
  emptyText:
    'A un banco o una billetera en el extranjero, o a cualquier cuenta bancaria de EE. UU.',
  payoutType: 'Enviar a su',
  payoutTypes: { wallet: 'Billetera', bank: 'Banco' },
  clabeBank: 'Banco: {{bank}}',
  name: 'Nombre completo en la cuenta',
  nameHint: 'Los bancos lo revisan, así que escríbelo tal como lo tienen.',
  nickname: 'Apodo (opcional)',
  country: 'Dónde vive',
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
  whereTo: '¿A dónde envías?',
  searchCountries: 'Buscar países',
  notServed: 'Aún no podemos enviar a "{{query}}"',
  cryptoWallet: 'Billetera cripto',
  sendTo: 'Enviar a',
  theyReceive: 'Recibe: {{currency}}',
  paste: 'Pegar su mensaje',
  nothingPasted:
    'No encontramos una cuenta en lo que copiaste. Copia el mensaje con sus datos o escríbelos.',
  scan: 'Escanear un código QR',
  noCamera: 'No podemos usar la cámara. Permítela en tus ajustes o pega la dirección.',
  fields: {
    bankCode: 'Banco',
    routingNumber: 'Número de ruta',
    sortCode: 'Sort code',
    ifsc: 'IFSC',
    accountNumber: 'Número de cuenta',
    accountType: 'Tipo de cuenta',
    walletProvider: 'Billetera',
    mobile: 'Número de celular',
    clabe: 'CLABE',
    iban: 'IBAN',
    upiId: 'ID de UPI',
    network: 'Red',
    walletAddress: 'Dirección de la billetera',
    documentType: 'Su documento',
    documentNumber: 'Número de documento',
  },
  hints: {
    routingNumber: '9 dígitos. Si su banco tiene dos, usa el de ACH, no el de transferencias wire.',
    ifsc: '11 letras y dígitos, de su libreta o de la app de su banco',
    mobile: 'El número con el que está registrada su cuenta',
    clabe: '18 dígitos. Está en la app de su banco, y no es el número de la tarjeta.',
    iban: 'Empieza con las dos letras del país.',
    upiId: 'Se parece a nombre@banco.',
    network: 'Pregúntale cuál es. En la red equivocada, el dinero se puede perder.',
    documentNumber: 'Los bancos de Colombia lo comparan con el de la cuenta.',
  },
  choices: {
    checking: 'Corriente o monetaria',
    savings: 'Ahorros',
    CC: 'Cédula de ciudadanía',
    CE: 'Cédula de extranjería',
    TI: 'Tarjeta de identidad',
    NIT: 'NIT',
    PP: 'Pasaporte',
  },
};

export const send = {
  to: 'Enviar a {{name}}',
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
    minutes: 'Llega en minutos',
    two_business_days: 'Llega en 2 días hábiles o menos',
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
    'Tienes 30 minutos para cancelar con reembolso total, a menos que el dinero ya se haya entregado, lo que puede tardar solo segundos. Si el número de cuenta está mal, podrías perder el dinero.',
  priceChanged: 'Hay un nuevo tipo de cambio. No se envió nada.',
  deal: '{{amount}} por {{cents, usd}}',
  wasAndIs: 'Antes: {{was}}. Ahora: {{is}}.',
  confirm: 'Confirmar y enviar',
  amountTo: '{{amount}} a {{name}}',
  allTogether: 'Todo junto',
  confirmPurpose: 'Enviar {{sends}} por {{total}}',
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
  message: 'Referencia para quien recibe',
  messageField: 'Referencia para quien recibe (opcional)',
  messageHint:
    'Viaja con el dinero, por ejemplo para la renta o una factura. Hasta {{longest}} caracteres.',
  plainMessageHint:
    'Viaja con el dinero. Hasta {{longest}} letras y dígitos. Los bancos quitan los espacios y los signos.',
  cannotBeUndone:
    'Esto no se puede deshacer. Revisa la dirección y que acepte USDC en {{network}}.',
  checkNumber: 'Si los datos están mal, podrías perder el dinero.',
  toOwn: 'A tu propia cuenta, {{name}}',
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
    stopped: 'Lo detuvimos para proteger tu cuenta. Contacta a soporte antes de enviarlo de nuevo.',
  },
  refunded: 'Devolvimos {{amount, money}} a tu saldo, con el cargo incluido.',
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
  bankReference: 'Número de rastreo del banco',
  speiKey: 'Clave de rastreo',
  inReview: 'Estamos verificando que de verdad seas tú.',
  inReviewText:
    'Ya avisamos a nuestro equipo, que quizá te llame. Si no ha salido antes de {{until, moment}}, te devolvemos todo, comisión incluida. También puedes cancelarlo ahora.',
};

export const purposes = {
  family_support: 'Apoyo familiar',
  self: 'Mi propia cuenta',
  goods_or_services: 'Bienes o servicios',
  bills: 'Renta o facturas',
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

export const currencies = {
  PHP: { name: 'Pesos filipinos', in: 'En pesos' },
  MXN: { name: 'Pesos mexicanos', in: 'En pesos' },
  EUR: { name: 'Euros', in: 'En euros' },
  USD: { name: 'Dólares de EE. UU.', in: 'En dólares' },
  USDC: { name: 'USDC', in: 'En USDC' },
  INR: { name: 'Rupias indias', in: 'En rupias' },
  GTQ: { name: 'Quetzales', in: 'En quetzales' },
  COP: { name: 'Pesos colombianos', in: 'En pesos' },
  GBP: { name: 'Libras', in: 'En libras' },
  VND: { name: 'Dongs vietnamitas', in: 'En dongs' },
};

export const price = {
  title: 'Precio de hoy',
  note: 'No cobramos nada más. El tipo de cambio varía durante el día, y ves el precio exacto antes de enviar.',
};

export const tracking = {
  share: 'Compartir un enlace de rastreo',
  shareText: '{{name}} puede seguirlo sin la app',
  link: 'Enlace',
  switchOff: 'Desactivar el enlace',
  switchedOff: 'El enlace ya no funciona',
  title: 'Sigue un envío',
  from: '{{name}} te envió',
  states: {
    pending: 'Se está enviando',
    processing: 'En camino',
    delayed: 'Demorado',
    completed: 'Entregado',
    failed: 'No se entregó',
    cancelled: 'Cancelado',
    returned: 'Devuelto',
  },
  toAccount: 'A la cuenta que termina en {{lastFour}}',
  expectedBy: 'Debe llegar a más tardar el {{day}}',
  arrivedOn: 'Llegó el {{day}}',
  delayedText: 'Está tardando más de lo normal. Ya le avisamos a {{name}}.',
  wentBack: 'El dinero volvió a {{name}}.',
  checkAgain: 'Volver a consultar',
  gone: 'Este enlace ya no funciona',
  goneText: 'Pide uno nuevo a quien te lo envió.',
  neverAsk: 'Nunca tienes que pagar ni dar un código para recibir este dinero.',
};
