export const plastic = {
  title: 'Tarjeta física',
  get: 'Pedir una tarjeta física',
  pitch: 'Para tiendas y cajeros',
  about:
    'Una tarjeta para llevar, para tiendas y cajeros. Llega por correo, y al extranjero puede tardar unas semanas.',
  none: 'No tienes tarjeta física',
  where: '¿Adónde la enviamos?',
  orderFor: 'Pedirla por {{fee}}',
  orderPurpose: 'Enviar una tarjeta física a {{street}}, {{city}}, por {{fee}}',
  deliveries: { being_made: 'En fabricación', shipped: 'En camino' },
  meanwhile: 'Mientras tanto, la tarjeta de esta app sigue funcionando.',
  oldOneWorks:
    'Espera a tener la tarjeta nueva en la mano. Al activarla, la anterior deja de funcionar.',
  endingIn: 'Tarjeta física que termina en {{last4}}',
  mailedTo: 'Dirección de entrega',
  tracking: 'Número de rastreo',
  itCame: 'Ya llegó',
  last4: 'Últimos 4 dígitos',
  last4Hint: 'Cuando llegue la tarjeta, escribe el final de su número largo.',
  activate: 'Activar la tarjeta',
  ready: 'Tu tarjeta está activa',
  needsPin: 'Ahora elige su PIN de 4 dígitos.',
  dailyCash: 'Efectivo máximo en 24 horas',
  cashText:
    'El efectivo cuenta para el límite mensual, igual que la comisión que agregue el cajero.',
  lost: 'Perdida, robada o dañada',
  lostQuestion: '¿Cancelar esta tarjeta física?',
  cancel: 'Cancelar esta tarjeta',
  lostText: 'Deja de funcionar de inmediato y para siempre. Una nueva cuesta {{fee}}.',
  tooDear: 'La tarjeta física cuesta {{fee}}, más de lo que puedes gastar ahora.',
};

export const approval = {
  title: '¿Eres tú?',
  purchase: 'Pagar {{amount}} en línea en {{merchant}}',
  saveCard: 'Dejar que {{merchant}} use tu tarjeta en línea',
  warning: 'Hora límite: {{time}}. Si alguien te pide por teléfono que lo apruebes, recházalo.',
  yes: 'Aprobar',
  no: 'Rechazar',
  approved: 'Aprobado. Vuelve a la tienda para terminar.',
  refused: 'Rechazado. Si no intentaste pagar, reemplaza tu tarjeta.',
};

export const dispute = {
  states: {
    waiting: 'Lo reclamaremos cuando la tienda lo cobre',
    filed: 'Ya reclamamos este cobro',
    won: 'Ganaste este reclamo',
    lost: 'La red de tarjetas no lo revirtió',
    refunded: 'Este dinero ya volvió',
    stalled: 'Lo estamos revisando nosotros',
  },
  credited:
    '{{amount}} volvieron al saldo mientras se decide. Si el cobro se mantiene, te avisamos antes de retirarlos.',
  creditBy: 'Si no se decide para el {{day}}, te devolvemos el dinero mientras tanto.',
  takenBackOn: 'Retiraremos los {{amount}} provisionales el {{day}}.',
  kept: 'El dinero volvió al saldo, y ahí se queda.',
  once: 'El reclamo se cerró. El reembolso reemplaza cualquier abono provisional.',
  stands: 'El cobro se mantiene. Escríbenos si quieres saber por qué.',
  shouldBe: 'Lo que debió costar',
};

export const extra = {
  give: 'Dar un extra',
  amount: 'Extra para {{name}}',
  hint: 'Solo por este mes',
  purpose: 'Agregar {{amount}} para {{name}}, solo este mes',
  given: '{{name}} tiene {{amount}} más este mes',
};

export const categories = {
  groceries: 'Despensa',
  health: 'Salud',
  eating_out: 'Comer fuera',
  transport: 'Transporte',
  travel: 'Viajes',
  bills: 'Servicios',
  education: 'Escuela',
  cash: 'Efectivo',
  gambling: 'Apuestas',
  money_transfer: 'Servicios de dinero',
  shopping: 'Tiendas',
  other: 'Otros',
};
