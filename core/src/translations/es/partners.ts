export const contacts = {
  email: {
    title: 'Confirma tu correo',
    sentTo:
      'Donde vives, nuestro socio de pagos también debe comprobar tu correo. Envió un código a {{address}}.',
  },
  phone: {
    title: 'Confirma tu celular',
    sentTo: 'Nuestro socio de pagos envió un código por SMS al {{address}}.',
  },
  changed: 'Cambió, así que nuestro socio de pagos debe comprobarlo con un código.',
  sendCode: 'Enviarme el código',
};

export const challenge = {
  screen: 'Seguridad',
  title: 'Escribe tu código',
  enter: 'Escribir el código',
  waiting: {
    transfer: 'El envío de {{amount}} a {{name}} espera tu código.',
    deposit: 'El pago de {{amount}} de {{name}} espera tu código.',
  },
  headline: {
    transfer: 'Para {{name}}',
    deposit: 'De {{name}}',
  },
  how: 'Nuestro socio de pagos te envía un código por SMS antes de mover tu dinero. Si no tienes uno de los últimos minutos, pide otro.',
  another: 'Ese código era correcto. Falta uno más, que acaban de enviarte por SMS.',
  accepted: 'Código aceptado',
  overText: 'Si se acabó el tiempo, el dinero que ibas a enviar ya volvió a tu saldo.',
  sentByMember:
    '{{name}} hace este envío, por {{cents, usd}} de tu saldo. Necesita tu código en los próximos minutos.',
};

export const railUnavailable = {
  title: 'Aún no puedes recibir dinero así',
  text: 'Elige otra de las pestañas.',
  again: 'Volver a comprobar',
};

export const agreements = {
  title: 'Acuerdos',
  providedBy: 'Cuenta ofrecida por {{partnerBank}}.',
  kinds: {
    electronic_records: 'Avisos por vía digital',
    terms: 'Términos del servicio',
    account: 'Contrato de la cuenta',
    privacy: 'Política de privacidad',
    card: 'Contrato de la tarjeta',
    other: 'Términos adicionales',
  },
  boxes: {
    electronic: 'Acepto recibir todos los avisos, acuerdos y registros por medios electrónicos.',
    terms:
      'Acepto las comisiones y los términos siguientes, y conozco las políticas de privacidad.',
    card: 'Acepto el contrato de la tarjeta.',
  },
  acceptedOn: '{{party}} · Aceptado el {{day}}',
  accept: 'Aceptar',
  changed: 'Algunos de tus acuerdos son nuevos o cambiaron.',
  review: 'Revisarlos',
  unchanged: 'Ya aceptados',
};

export const partnerLogin = {
  title: 'Antes, un paso de seguridad',
  why: 'En Europa, debes confirmar un código por SMS para que tu cuenta reciba euros o USDC. Vale por unos seis meses.',
  start: 'Enviarme un código',
  sent: 'Nuestro socio de pagos envió un código por SMS a tu celular.',
  due: 'Confirma un código por SMS para seguir recibiendo euros y USDC.',
  done: 'Ahora no hace falta ningún código',
  ownerMust: 'El titular de la cuenta debe abrir antes esta pestaña y confirmar un código.',
};

export const walletDeclaration = {
  declaration: {
    title: '¿De dónde viene este pago?',
    why: 'En Europa debemos saber de quién es la billetera que envió los USDC antes de sumarlos a tu saldo.',
  },
  wallet_proof: {
    title: 'Demuestra que la billetera es tuya',
    why: 'Nuestro socio de pagos hace una breve comprobación con tu cámara. El dinero llega poco después.',
  },
  origin: 'Viene de',
  origins: {
    exchange: 'Una plataforma, como Coinbase',
    own_wallet: 'Mi propia billetera',
    someone_else: 'La billetera de otra persona',
  },
  names: { exchange: 'Nombre de la plataforma', someone_else: 'Su nombre completo' },
  country: 'Dónde vive',
  purpose: 'Declarar de dónde viene este pago',
  open: 'Abrir la comprobación',
};

export const nameCheck = {
  match: 'Coincide',
  close: 'El nombre no es del todo igual',
  different: 'Esta cuenta tiene otro nombre',
  heldBy:
    'Es de {{nameAtBank}}, pero está guardada como {{name}}. El dinero enviado a otra persona puede perderse.',
  notShown:
    'Su banco no la tiene a nombre de {{name}}, y no nos dice el nombre. El dinero enviado a otra persona puede perderse.',
  accept: 'Es la persona correcta',
  atBank: 'Nombre que tiene su banco',
  acceptNamed: 'Es la cuenta correcta de {{name}}',
};
