export const settings = {
  title: 'Ajustes',
  security: 'Seguridad',
  biometrics: 'Rostro o huella',
  biometricsText: 'Confirma con tu rostro o huella en vez del PIN',
  noBiometrics: 'No está disponible en este dispositivo, así que confirmas con tu PIN',
  biometricsPurpose: 'Activar rostro o huella',
  simpleView: 'Vista sencilla',
  simpleViewText: 'Letra grande, pocas palabras y sin dólares que convertir',
  profile: 'Perfil',
  language: 'Idioma',
  deviceLanguage: 'El de este dispositivo',
  profileText: 'Tu nombre es el de tu identificación. Para cambiarlo, contacta a soporte.',
  changeEmail: 'Cambiar correo',
  newEmail: 'Nuevo correo',
  newEmailHint: 'Enviaremos un código allí para confirmar que es tuyo.',
  emailChanged: 'Correo cambiado',
  notifications: 'Avisos',
  fees: 'Tabla de cargos',
  disclosures: 'Información legal',
  signOut: 'Cerrar sesión',
  signOutQuestion: '¿Cerrar sesión y perder lo que escribiste?',
  signOutLosesDraft:
    'Tienes un formulario sin terminar. Al cerrar sesión se borra de este dispositivo.',
  showAddress: 'Mostrar mi dirección y celular',
  showDetailsPurpose: 'Ver tus datos personales en este dispositivo',
  changeEmailTo: 'Entrar con {{email}} de ahora en adelante',
  contactDetails: 'Dirección y celular',
  changeContactDetails: 'Cambiar dirección o celular',
  saveContactDetails: 'Guardar',
  contactDetailsSaved: 'Datos guardados',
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
    text: 'Datos personales: tu nombre, fecha de nacimiento, nacionalidad, dirección, celular y correo. Datos financieros: tu saldo, movimientos y destinatarios. Datos del dispositivo: el nombre y el idioma de cada dispositivo con sesión, y adónde enviar sus notificaciones.\n\nLas fotos de tu identificación y tu número fiscal van a la verificación de identidad, y no los guardamos. Todos los datos viajan cifrados, y puedes pedirnos que eliminemos los tuyos.',
  },
};

export const security = {
  changePin: 'Cambiar PIN',
  changePinPurpose: 'Escribe tu PIN actual para cambiarlo',
  pinChanged: 'PIN cambiado',
  forgot: '¿Olvidaste tu PIN?',
  reset: 'Restablecer PIN',
  resetText:
    'Te enviaremos un código por correo y te pediremos tu fecha de nacimiento y el número de la identificación con la que te registraste.',
  sendCode: 'Enviarme un código',
  holdTitle: 'Se restableció tu PIN',
  holdText:
    'Por ahora ({{until, moment}}) solo puedes enviar a quienes ya les pagaste, y todo lo demás que pide tu PIN tiene que esperar. Una tarjeta que no esté congelada sigue funcionando.',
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
  oldPin: 'Escribe tu PIN anterior',
  undoPurpose:
    'Deshacer el cambio y cerrar la sesión de los dispositivos que nunca supieron este PIN',
  resetAfterRejection:
    'Te enviaremos un código por correo y te pediremos tu fecha de nacimiento y el número de tu identificación. Escríbelos tal como aparecen en ella.',
  holdList: 'Durante las 24 horas siguientes no podrás:',
  holdItems:
    'Enviar a alguien a quien no le hayas pagado, ni cambiar la cuenta de un destinatario\nPedir, reponer, descongelar o ver una tarjeta, elegir su PIN ni agregarla a Wallet\nInvitar o quitar a un miembro, ni darle más\nCrear o editar un plan\nCambiar tu PIN o correo, activar rostro o huella, ni cerrar otras sesiones\nDescargar o eliminar tus datos',
  holdSpares: 'Una tarjeta que no esté congelada sigue funcionando, y aún puedes congelarla.',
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
    'Los avisos de seguridad, como un nuevo inicio de sesión o un cambio de PIN, siempre se envían. También tus estados de cuenta y el recibo de cada envío y depósito, por correo, porque lo exige la ley. Un tema con ambas opciones apagadas llega igual a la bandeja, ya leído.',
  pushOff: 'Este teléfono no está recibiendo avisos.',
  turnOn: 'Activar avisos',
  noPush: 'Estos llegan a la app del teléfono. Aquí los recibes en Avisos y por correo.',
  pushFailed: 'No pudimos activar las notificaciones en este teléfono. Inténtalo de nuevo.',
};

export const leaving = {
  title: 'Eliminar mis datos',
  closesAccount: 'También cierra tu cuenta',
  about: {
    owner:
      'Esto quita a tu familia de la cuenta y cancela todas las tarjetas de inmediato, aunque después cambies de idea. Luego cierra tu cuenta y borra tus datos. Primero cambia tu sueldo y otros depósitos directos a otra cuenta. Una vez cerrada la cuenta, no se puede deshacer.',
    member:
      'Esto te quita de la cuenta familiar, cancela tu tarjeta y borra tus datos. La cuenta y su dinero siguen con su titular, a quien le avisamos. No se puede deshacer.',
    nobody: 'Esto borra tus datos y cierra tu sesión. No se puede deshacer.',
  },
  keptTitle: 'Lo que debemos conservar',
  kept: 'Por ley guardamos tu nombre, fecha de nacimiento, dirección y registros de dinero hasta el {{day}}, y luego los eliminamos. Tu correo se guarda con ellos, para avisarte si te llega dinero. Todo lo demás se borra ahora. Puedes volver a registrarte con el mismo correo.',
  download: 'Descargar mis datos',
  withdrawFirst: 'Primero retira tu dinero',
  withdrawText:
    'Tu cuenta tiene {{cents, usd}}, con las recompensas. Envíalo a uno de tus destinatarios, sin cargo.',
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
  waiting: 'Cerraremos tu sesión cuando se borren tus datos. Antes esperamos:',
  willWait: 'Antes de cerrar la cuenta, tenemos que esperar:',
  findDeposit: 'Quizá tengas que hacer algo para liberar un pago retenido. Revísalo en Actividad.',
  erasing: 'Tus datos se borrarán en menos de un minuto y se cerrará tu sesión.',
  farewell: 'Cerramos tu sesión para borrar tus datos. Puedes registrarte otra vez cuando quieras.',
  underWay: 'Tu cuenta se está eliminando.',
  seeHow: 'Ver cómo va',
  waitingFor: {
    transfer: 'Que se entregue un envío',
    hold: 'Que se cobre una compra con tarjeta',
    deposit: 'Un pago pendiente o retenido',
    dispute: 'Un problema que reportaste. Cuando soporte responda, tienes 14 días para contestar.',
  },
  keep: 'Conservar mi cuenta',
  keptText:
    'No se borró nada. Las tarjetas, los planes y los miembros no regresan solos: pide otra tarjeta e invita de nuevo a tu familia. El dinero que tuvieras ahorrado está ahora en tu saldo.',
  keptAsMember:
    'No se borró nada. Para volver a una cuenta familiar, pide a su titular que te invite.',
  keptWithPayout:
    'Tu cuenta sigue abierta, pero su pago ya se había iniciado. Si no se entrega, el dinero vuelve a tu saldo.',
  thenDelete: 'Después, cerrar la cuenta y eliminar mis datos',
  waits:
    'Por ser grande, este pago espera 48 horas antes de salir. Hasta entonces puedes cancelarlo.',
  leavesAt: 'Sale el {{when}}. Si lo cancelas, tu cuenta sigue abierta.',
};

export const passkeys = {
  title: 'Llaves de acceso',
  add: 'Agregar una llave de acceso',
  about: 'Entra y confirma con tu cara, tu huella o el bloqueo de pantalla',
  added: 'Llave de acceso agregada',
  addedOn: 'Agregada el {{day}}',
  remove: 'Quitar',
  removePurpose: 'Quitar la llave de acceso agregada el {{day}}',
  use: 'Usar una llave de acceso',
  signIn: 'Entrar con una llave de acceso',
  stillWork: 'PIN cambiado. Tus llaves de acceso siguen funcionando: quita las que no sean tuyas.',
  exists: 'Este dispositivo ya tiene tu llave de acceso',
};
