export const partnerTerms = {
  read: 'Lee los términos de nuestro socio de pagos',
  consent:
    'Acepto estos cargos y los términos del socio de pagos, y acepto recibir documentos electrónicos.',
};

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
};
