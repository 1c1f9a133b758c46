export const deputy = {
  title: 'Suplente',
  text: 'Ve todo, responde las solicitudes de la familia dentro de su propio límite y puede congelar una tarjeta',
  countsForYou: 'Lo que des cuenta para tu propio límite mensual.',
};

export const cover = {
  offer: 'Cubrir la cuenta',
  about: 'Si cubres la cuenta, su límite no se toca.',
  purpose:
    'Permitir que {{name}} pague una vez en {{reason}}, hasta {{mostCents, usd}}, en las próximas 48 horas',
  done: '{{name}} ya puede pagar',
  toMember:
    '{{owner}} cubre los {{amount}} en {{reason}}. Vuelve a pagar con la misma tarjeta antes de dos días. No se descuenta de tu límite.',
  given: 'Extras y cuentas cubiertas',
  extra: 'Extra para el mes',
  by: 'De {{name}}',
  byYou: 'De tu parte',
  states: { open: 'Cubierta hasta: {{until, moment}}', used: 'Pagada', ended: 'No se usó' },
  withdraw: 'Retirarla',
  withdrawQuestion: '¿Dejar de cubrir esta cuenta?',
  withdrawText: 'Su tarjeta volverá a ser rechazada al pagarla.',
};

export const link = {
  title: 'Su banco o billetera',
  offer: 'Permite que pase su dinero ahí',
  addFirst: 'Primero guarda la cuenta o billetera de {{name}} como destinatario.',
  label: '¿Qué destinatario es {{name}}?',
  hint: 'Lo que envíes ahí aparecerá junto a las compras de {{name}}, y le avisamos cuando llegue.',
  nobody: 'Ninguno',
  purpose: 'Vincular a {{name}} con {{recipient}}',
  allow: 'Puede pasar dinero ahí',
  allowText: '{{name}} puede enviar solo a esta cuenta, dentro de su límite y con su propio PIN',
  allowPurpose: 'Permitir que {{name}} pase su dinero a {{recipient}}',
  moveTo: 'Pasar a mi {{place}}',
  move: 'Pasar a mi cuenta',
  howMuch: 'Cuánto',
  uses: 'De tu límite',
  figures: 'Ver el tipo de cambio',
  tooLittle: 'Lo mínimo que puedes pasar es {{amount, money}}.',
  tooMuch: 'Con la comisión, es más de lo que puedes gastar ahora.',
  most: 'Lo máximo que puedes pasar ahora es {{amount, money}}.',
  ends: 'Al guardar, {{name}} ya no podrá pasar dinero.',
  cannotMove: 'No puede pasar dinero ahí',
  useMost: 'Usar ese monto',
  nothingLeft: 'Por ahora queda muy poco para pasar.',
  balanceTooLow:
    'El saldo de la familia no alcanza por ahora. Prueba con menos, o pide a {{name}} que agregue dinero.',
  askToCorrect: 'Si estos datos están mal, pide a {{name}} que los cambie.',
  refused: 'Tu banco o billetera no lo aceptó. Pide a {{name}} que revise los datos.',
  cameBack: 'Se devolvieron {{amount, money}}, con la comisión incluida.',
  ended: 'Ahora no puedes pasar dinero aquí. Pide a {{name}} que lo permita.',
  headlines: {
    pending: 'Pendiente',
    processing: 'Va en camino',
    completed: 'Ya lo recibiste',
    failed: 'No se entregó',
    cancelled: 'Cancelado: no se envió',
    returned: 'Se devolvió',
  },
  moveIt: 'Pasarlo',
  moved: 'Ya va en camino',
};

export const urgent = {
  call: 'Llamar a {{name}}',
  text: 'Avisamos a nuestro equipo de inmediato',
  advice:
    'Di dónde estás y qué necesitas. Si alguien corre peligro, llama primero al número local de emergencias.',
  alerted: 'Ya avisamos a nuestro equipo, que responderá aquí hoy. Si no puedes esperar, llámanos.',
  callUs: 'Llámanos desde cualquier país',
  common: 'Preguntas frecuentes',
};

export const questions = {
  declined: {
    question: 'Rechazaron mi tarjeta',
    answer:
      'No se cobró nada. Abre la compra en esta app para ver el motivo. Si superaba tu límite, ya avisamos a tu familia, que puede cubrir la cuenta en un momento. Después vuelve a pagar con la misma tarjeta.',
  },
  lost: {
    question: 'Perdí mi tarjeta o mi teléfono',
    answer:
      'Congela tu tarjeta en esta app, o pídeselo al titular de la cuenta. Deja de funcionar al instante. Si la tarjeta no aparece, reemplázala. Si perdiste el teléfono, inicia sesión en otro y cierra la sesión del anterior en Ajustes.',
  },
  pin: {
    question: 'Olvidé mi PIN',
    answer:
      'El PIN de la tarjeta tiene 4 dígitos. Abre tu tarjeta en esta app para elegir otro.\n\nEl PIN de la app tiene 6 dígitos. Para restablecerlo necesitas tu correo, tu fecha de nacimiento y el número de tu identificación.',
    reset: 'Restablecer el PIN de la app',
  },
  late: {
    question: 'El dinero no ha llegado',
    answer:
      'Abre el envío para ver dónde está y el día que prometimos. Los montos grandes, y algunos bancos, esperan al siguiente día hábil. Si no se puede entregar, vuelve completo, con la comisión.',
  },
  notMine: {
    question: 'No hice esta compra',
    answer:
      'Primero congela tu tarjeta. Luego abre la compra y reporta el problema. Tienes 120 días.',
  },
  cash: {
    question: '¿Cómo saco efectivo?',
    answer:
      'Usa una tarjeta física en un cajero, con su PIN de 4 dígitos. Si el cajero ofrece cobrarte en dólares, di que no: su tipo de cambio suele ser peor.',
  },
};
