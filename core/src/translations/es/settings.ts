export const settings = {
  title: 'Ajustes',
  security: 'Seguridad',
  biometrics: 'Rostro o huella',
  biometricsText: 'Confirma con tu rostro o huella en vez del PIN',
  noBiometrics: 'No está disponible en este dispositivo, así que confirmas con tu PIN',
  biometricsPurpose: 'Activar rostro o huella',
  simpleView: 'Vista sencilla',
  simpleViewText: 'Un número grande y tres botones',
  profile: 'Perfil',
  language: 'Idioma',
  deviceLanguage: 'El de este dispositivo',
  profileText:
    'Tu nombre y domicilio son los de tu identificación. Para cambiarlos, contacta a soporte.',
  changeEmail: 'Cambiar correo',
  newEmail: 'Nuevo correo',
  newEmailHint: 'Enviaremos un código allí para confirmar que es tuyo.',
  emailChanged: 'Correo cambiado',
  notifications: 'Avisos',
  fees: 'Tabla de cargos',
  disclosures: 'Información legal',
  signOut: 'Cerrar sesión',
};

export const disclosures = {
  notABank: {
    title: 'No somos un banco',
    text: '{{providerName}} es una empresa de tecnología, no un banco. Puede haber cargos.',
  },
  card: {
    title: 'Tu tarjeta',
    text: 'La tarjeta de débito prepagada la emite nuestro banco asociado, {{partnerBank}}.',
  },
  data: {
    title: 'Qué datos recopilamos',
    text: 'Datos personales: tu nombre, fecha de nacimiento, domicilio y correo. Datos financieros: tu saldo, movimientos y destinatarios. Datos del dispositivo: el nombre de cada dispositivo con sesión abierta y adónde enviar sus avisos.\n\nLas fotos de tu identificación y tu número fiscal se usan para verificar tu identidad, y no los guardamos. Todos los datos viajan cifrados, y puedes pedirnos que eliminemos los tuyos.',
  },
};

export const security = {
  changePin: 'Cambiar PIN',
  changePinPurpose: 'Escribe tu PIN actual para cambiarlo',
  pinChanged: 'PIN cambiado',
  forgot: '¿Olvidaste tu PIN?',
  reset: 'Restablecer PIN',
  resetText:
    'Te enviaremos un código por correo y te pediremos tu fecha de nacimiento y el número de la identificación con la que te registraste. Durante las siguientes 24 horas solo podrás enviar a quienes ya les has enviado. Tu tarjeta sigue funcionando.',
  sendCode: 'Enviarme un código',
  holdTitle: 'Se restableció tu PIN',
  holdText:
    'Hasta que termine la espera ({{until, moment}}), solo puedes enviar a quienes ya les has enviado. Tu tarjeta sigue funcionando.',
  undo: 'No fui yo: deshacer',
  undone: 'Tu PIN anterior vuelve a servir',
  appLock: 'Bloquear la app',
  appLockText: 'Pedir el rostro, la huella o el código del teléfono al abrirla',
  locked: 'Family Account está bloqueada',
  unlock: 'Desbloquear',
  devices: 'Dispositivos con sesión abierta',
  unnamedDevice: 'Dispositivo sin nombre',
  thisDevice: 'Este dispositivo',
  lastUsed: 'Último uso: {{when}}',
  signOutDevice: 'Cerrar sesión en {{name}}',
};

export const inbox = {
  title: 'Avisos',
  unread: 'Avisos, hay nuevos',
  new: 'Nuevo',
  empty: 'Aún no hay nada',
  emptyText: 'Cuando llegue dinero o se use una tarjeta, lo verás aquí.',
  topics: {
    money: 'Dinero que llega',
    transfers: 'Envíos',
    purchases: 'Compras y rechazos',
    family: 'Familia y solicitudes',
    identity: 'Verificación de identidad',
  },
  channels: { push: 'En el teléfono', email: 'Correo' },
  always:
    'Los avisos de seguridad, como un nuevo inicio de sesión o un cambio de PIN, se envían siempre.',
  pushOff: 'Este teléfono no está recibiendo avisos.',
  turnOn: 'Activar avisos',
  noPush: 'Estos llegan a la app del teléfono. Aquí los recibes en Avisos y por correo.',
};

export const leaving = {
  title: 'Eliminar mis datos',
  about:
    'Esto cierra tu cuenta, cancela sus tarjetas, avisa a tu familia y borra tus datos. No se puede deshacer.',
  keptTitle: 'Lo que debemos conservar',
  kept: 'Por ley conservamos tu nombre, fecha de nacimiento, domicilio y movimientos hasta el {{day}}, y luego los borramos. Todo lo demás se borra ahora. Puedes registrarte otra vez con el mismo correo.',
  download: 'Descargar mis datos',
  withdrawFirst: 'Primero retira tu dinero',
  withdrawText:
    'Tu cuenta tiene {{cents, usd}}, con las recompensas. Envíalo a uno de tus destinatarios, sin cargo.',
  sendSomeFirst:
    'Tu cuenta tiene {{cents, usd}}, con las recompensas. Primero envía una parte. Los últimos {{mostCents, usd}} van sin cargo.',
  withdraw: 'Retirar {{cents, usd}}',
  leaveRemainder: 'Cerrar sin retirar',
  remainderText:
    '{{cents, usd}} es muy poco para que algunos bancos lo acepten. Sigue siendo tuyo: lo apartamos, y soporte puede pagártelo de otra forma. Tus datos se eliminan para siempre.',
  setAside: 'Apartado para ti',
  delete: 'Eliminar mis datos',
  question: '¿Eliminar todo?',
  sendAndDelete: 'Enviar y eliminar mis datos',
  whoGetsIt: '¿Quién lo recibe?',
  states: { requested: 'Solicitado', processing: 'Cuenta cerrada', done: 'Datos borrados' },
  waiting:
    'Estamos esperando a que terminen los envíos y las compras en curso. Tu sesión se cerrará cuando se borren tus datos.',
  erasing: 'Tus datos se borrarán en menos de un minuto y se cerrará tu sesión.',
  farewell: 'Cerramos tu sesión para borrar tus datos. Puedes registrarte otra vez cuando quieras.',
  underWay: 'Tu cuenta se está eliminando.',
  seeHow: 'Ver cómo va',
};
