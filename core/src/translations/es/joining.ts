export const signIn = {
  headline: 'Una cuenta para toda tu familia',
  promises: {
    rewards: { title: 'Gana 3% en recompensas', text: 'Sobre todo tu saldo, cada mes' },
    card: {
      title: 'Tarjetas para tu familia en otro país',
      text: 'Un saldo, con un límite por persona',
    },
    receive: { title: 'Cobra en dólares', text: 'Por ACH, wire, SEPA, SPEI o USDC, gratis' },
    send: {
      title: 'Envía dinero a casa',
      text: 'A billeteras y bancos, casi siempre en segundos',
    },
  },
  notABank: 'Family Account no es un banco. Puede haber cargos.',
  email: 'Correo electrónico',
  emailHint: 'Tengas cuenta o no, te enviamos un código. Sin contraseña.',
  haveCode: 'Ya tengo un código',
  otherEmail: 'Usar otro correo',
  checkEmail: 'Revisa tu correo',
  sentTo: 'Enviamos un código a {{email}}. Sirve por 10 minutos.',
  code: 'Código de 6 dígitos',
  resend: 'Enviar otro código',
  resent: 'Enviamos otro código',
  elsewhere: 'Se acaba de iniciar sesión en tu cuenta desde otro dispositivo.',
  codeUsedUp: 'Ese código tuvo demasiados intentos fallidos y ya no sirve. Pide uno nuevo.',
  welcomeBack: 'Hola de nuevo',
  renewText: 'Ha pasado un tiempo. Escribe tu PIN de 6 dígitos para continuar.',
  useEmail: 'Iniciar sesión con el correo',
  long: {
    ask: 'Envíenme un código más largo',
    text: 'Usa el código de 16 dígitos de tu correo. Enviamos uno cada 20 minutos como máximo, así que quizá ya lo tengas.',
    code: 'Código de 16 dígitos',
    digits: 'Escribe los 16 dígitos.',
  },
};

export const onboarding = {
  step: 'Paso {{step}} de {{steps}}',
  details: {
    title: 'Tus datos',
    why: 'Tenemos que comprobar quién eres antes de guardar tu dinero. Ten a mano tu identificación.',
    legalName: 'Nombre legal completo',
    dob: 'Fecha de nacimiento',
    month: 'Mes',
    day: 'Día',
    year: 'Año',
    address: 'Domicilio',
    country: 'País',
    line1: 'Calle y número',
    line2: 'Apartamento o colonia (opcional)',
    city: 'Ciudad',
    state: 'Estado',
    region: 'Estado o provincia (opcional)',
    zip: 'Código postal',
    postalCode: 'Código postal',
    ssn: 'SSN o ITIN',
    taxId: 'Número fiscal',
    taxIdHint: 'Se usa para verificar tu identidad. No lo guardamos.',
    givenName: 'Nombres',
    familyName: 'Apellidos',
    familyNameHint: 'Déjalo vacío solo si tu identificación no tiene apellidos.',
    nationality: 'Nacionalidad',
    phone: 'Número de celular',
    localTaxId: 'Número fiscal ({{name}})',
    useSsn: 'Usar mi SSN o ITIN de EE. UU.',
    withoutTaxId: {
      label: 'Seguir sin él',
      question: '¿Omitir tu número fiscal?',
      consequence:
        'Es probable que la verificación lo pida antes de abrir tu cuenta. Podrás agregarlo entonces.',
    },
  },
  fees: {
    title: 'Cuánto cuesta',
    why: 'Estos son todos nuestros cargos. Recibir dinero es gratis.',
    howMoneyLeaves:
      'Tu saldo se guarda en dólares de EE.\u00a0UU. El dinero sale con la tarjeta, o cuando lo envías o lo retiras. {{providerName}} no es un banco.',
  },
  document: {
    title: 'Tu identificación',
    why: 'Las fotos se usan para verificar tu identidad. No las guardamos.',
    type: 'Tipo de identificación',
    types: {
      passport: 'Pasaporte',
      drivers_license: 'Licencia de conducir',
      national_id: 'Identificación nacional',
      residence_permit: 'Permiso de residencia',
    },
    number: 'Número de identificación',
    take: 'Toca para tomarla',
    retake: 'Toca para repetirla',
    issuingCountry: 'País que la emitió',
    taxIdAgain: 'No lo guardamos, así que escríbelo otra vez.',
    again:
      'Por tu seguridad, este dispositivo no guarda el número ni las fotos de tu identificación. Agrégalos de nuevo.',
    inPhilippines:
      'La tarjeta PhilSys (PhilID) es una identificación nacional. Nuestro socio no incluye la UMID ni las credenciales de adulto mayor, postal o de votante entre las que acepta.',
  },
  photos: {
    frontPhoto: {
      title: 'Frente del documento',
      how: 'Muestra el lado de tu foto, con las cuatro esquinas y sin reflejos.',
    },
    backPhoto: {
      title: 'Reverso del documento',
      how: 'Dale la vuelta y muestra las cuatro esquinas.',
    },
    selfie: {
      title: 'Selfie',
      how: 'Mira a la cámara con buena luz, sin gorra ni lentes oscuros.',
    },
    proofPhoto: {
      title: 'Foto del documento',
      how: 'Muestra toda la página, con tu nombre, tu dirección y la fecha.',
    },
  },
  camera: {
    take: 'Tomar foto',
    notReady: 'La cámara no estaba lista. Tómala otra vez.',
    library: 'Elegir de la galería',
    denied: 'No podemos usar la cámara',
    deniedText: 'Elige una foto de tu galería, o permite la cámara en los ajustes.',
    openSettings: 'Abrir ajustes',
    allowInBrowser: 'Permitir la cámara',
    allowInBrowserText:
      'Toca el icono junto a la dirección de esta página, abre los ajustes del sitio y permite la cámara. Luego vuelve y toca la foto otra vez.',
    unreadable:
      'Este dispositivo no pudo abrir esa imagen. Algunos navegadores no leen fotos HEIC: elige una JPEG o PNG, o usa la cámara.',
  },
  pin: {
    title: 'Elige un PIN',
    why: 'Confirma cada envío, para que nadie pueda mover tu dinero solo con tu correo.',
  },
  summary: {
    title: 'Revisa y envía',
    why: 'Deben ser iguales a los de tu identificación.',
    changeDetails: 'Cambiar mis datos',
    changeId: 'Cambiar mi identificación o mis fotos',
    submit: 'Enviar',
    notGiven: 'No se indicó',
    endingIn: 'Termina en {{last4}}',
    purpose: 'Enviar estos datos a la verificación de identidad',
  },
  agreements: { title: 'Acuerdos', why: 'Toca cualquiera para leerlo. Quedan en Ajustes.' },
};

export const verification = {
  title: 'Verificación',
  pendingText: 'Suele tardar unos minutos. Te avisamos por correo al terminar.',
  approved: 'Todo aprobado',
  approvedText: {
    owner: 'Tu cuenta está abierta. Agrega dinero para empezar a enviar.',
    member: 'Ya estás en la cuenta de {{name}}. Pide tu tarjeta en Inicio para empezar a pagar.',
  },
  rejected: 'No pudimos confirmar tu identidad',
  goHome: 'Ir a Inicio',
  fix: {
    document_unreadable:
      'Tu identificación no se pudo leer. Repite las fotos con buena luz y con las cuatro esquinas a la vista.',
    document_expired: 'Tu identificación está vencida. Usa una vigente.',
    selfie_mismatch:
      'Tu selfie no coincide con tu identificación. Repítela con buena luz, sin gorra ni lentes oscuros.',
    details_mismatch:
      'Tus datos no coinciden con tu identificación. Revisa el nombre, la fecha de nacimiento y el número.',
    other: 'Revisa que tus datos coincidan con tu identificación, o prueba con otro documento.',
    details_missing: 'Falta algo, o hay que revisarlo, para terminar la verificación.',
    refused:
      'Nuestro socio de pagos no puede ofrecerte una cuenta, e intentarlo de nuevo no lo cambiará. Si crees que es un error, contacta a soporte.',
  },
  moneyTitle: 'Tu saldo de {{cents, usd}} sigue siendo tuyo',
  moneyText:
    'Por ahora, nadie en tu cuenta puede gastarlo ni enviarlo. Soporte puede ayudarte con la verificación o a recuperar tu dinero.',
  pinFirst: 'Escribe tu PIN y llenaremos lo que nos dijiste la vez pasada.',
  incomplete: 'Necesitamos algo más',
  reviewerSays: 'Quien lo revisó escribió',
  more: {
    title: 'Algo más',
    proofKind: 'Comprobante de domicilio',
    proofHint: 'Debe estar a tu nombre y ser de los últimos 3 meses.',
    proofs: {
      utility_bill: 'Recibo de luz, agua o teléfono',
      bank_statement: 'Estado de cuenta bancario',
      lease: 'Contrato de alquiler',
      tax_return: 'Declaración de impuestos',
    },
    cannot: 'No tengo esto',
  },
};
