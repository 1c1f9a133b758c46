export { appName } from '../en/everywhere';

export const actions = {
  back: 'Atrás',
  choose: 'Elegir',
  close: 'Cerrar',
  continue: 'Continuar',
  copy: 'Copiar {{label}}',
  copied: 'Se copió: {{label}}',
  notCopied: 'No se pudo copiar. Mantén presionado el texto.',
  goBack: 'No, volver',
  noMatch: 'Nada coincide con "{{query}}"',
  save: 'Guardar',
  saved: 'Guardado',
  ok: 'Entendido',
  search: 'Buscar',
  tryAgain: 'Reintentar',
  discard: {
    label: 'Descartar cambios',
    question: '¿Salir sin guardar?',
    consequence: 'Se perderá lo que cambiaste aquí.',
    declining: 'Seguir editando',
  },
};

export const connection = {
  loading: 'Cargando',
  offline: 'No tienes conexión.',
  offlineSince: 'Sin conexión. Actualizado: {{when}}',
  unreachable: 'No podemos conectar con el servidor. Revisa tu conexión e inténtalo de nuevo.',
  failed: 'No funcionó. Inténtalo de nuevo.',
  crashed: 'No se pudo mostrar esta pantalla',
  crashedText: 'Si estabas enviando dinero, revisa Actividad antes de enviarlo otra vez.',
  unanswered:
    'No pudimos conectar con el servidor y no sabemos si se realizó. Revisa tu conexión y, si nada cambió, inténtalo de nuevo.',
  unknownValue: 'Actualiza la app para verlo',
  unknownNotice: 'Nueva notificación',
  update: 'Actualizar la app',
};

export const confirmation = {
  title: 'Escribe tu PIN',
  pin: 'PIN',
  newPin: 'Nuevo PIN de {{length}} dígitos',
  repeatHint: 'Muy bien. Escríbelo otra vez para confirmarlo.',
  repeatPin: 'El mismo PIN otra vez',
};

export const account = {
  none: 'No estás en ninguna cuenta',
  ownText: 'Tener tu propia cuenta es gratis, y tu identidad ya está confirmada.',
  openOwn: 'Abrir mi propia cuenta',
  goToOwn: 'Ir a mi cuenta',
  maySpendOnly: 'El titular de la cuenta no te ha activado los envíos',
  maySpendOnlyText: 'Sí puedes pagar con tu tarjeta.',
  nothingMoreSent:
    'Ya no se puede enviar nada desde ella, y no se tomó nada de ninguna otra cuenta.',
  paysFrom: 'Se paga con',
};

export const fees = {
  monthly: 'Cargo mensual',
  perPurchase: 'Por compra',
  atmWithdrawal: 'Retiro en cajero',
  cashReload: 'Recarga en efectivo',
  balanceInquiry: 'Consulta de saldo',
  customerService: 'Servicio al cliente',
  inactivity: 'Inactividad',
  send: 'Cada envío al extranjero',
  notOffered: 'N/A',
  sendInUs: 'Cada envío a un banco de EE. UU.',
  sendIn: 'Cada envío en {{currency}}',
  plasticCard: 'Cada tarjeta física',
};
