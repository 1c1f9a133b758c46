export const mail = {
  code: {
    sign_in: 'Tu código para entrar es {{code}}',
    pin_reset: 'Tu código para restablecer el PIN es {{code}}',
    email_change: 'El código para tu nuevo correo es {{code}}',
    text: '{{subject}}.\n\nSirve una sola vez, por {{minutes}} minutos. Nunca te lo pediremos, así que no se lo des a nadie. Si no pediste un código, puedes ignorar este correo.',
  },
  receipt: {
    subject: 'Recibo: {{amount}} para {{name}}',
    text: 'Adjuntamos el recibo de tu envío de {{amount}} a {{name}}. Su referencia es {{reference}}.',
  },
  invitation: {
    subject: '{{name}} te invitó a su Family Account',
    text: '{{name}} quiere compartir contigo su cuenta en dólares, con una tarjeta para ti.\n\nAbre este enlace y entra con esta dirección de correo:\n{{link}}\n\nLa invitación dura 7 días. Si no conoces a esta persona, ignora este correo.',
  },
  closedAccount: {
    subject: 'Tenemos {{cents, usd}} a tu nombre',
    text: 'Llegó dinero a tu Family Account después de que la cerraste. Ahora tiene {{cents, usd}} en dólares de EE. UU., que son tuyos.\n\nPara reclamarlos, escribe a {{supportEmail}} desde este correo o llama al {{supportPhone}}. Confirmaremos quién eres y te los pagaremos a la cuenta que elijas.\n\nSi tu sueldo aún llega a la cuenta cerrada, dale tus nuevos datos a tu empleador.',
  },
  statement: {
    subject: 'Tu estado de cuenta de {{month, month}}',
    text: 'Adjuntamos tu estado de cuenta de {{month, month}}. Su saldo final es de {{cents, usd}}.\n\nCubre el mes en la hora central de EE. UU., como exige nuestro banco. Los de la app usan tu zona horaria, así que allí un pago cerca de la medianoche de fin de mes puede caer en otro mes.',
  },
  authorization: {
    subject: 'Tu autorización para agregar {{cents, usd}} desde tu banco',
    text: 'Diste esta autorización el {{when}}. Guarda esta copia.',
  },
  planAuthorization: {
    subject: 'Tu autorización de un plan automático',
    rights:
      'Para detener un pago, omítelo o pausa el plan en la app antes de que salga, o contáctanos al menos tres días hábiles antes, al {{supportPhone}} o en {{supportEmail}}.\n\nTienes derecho a recibir aviso de cada pago cuyo monto varíe. En su lugar elegiste un máximo: un pago mayor no se hace hasta que lo confirmes. Recibes un comprobante de cada envío.',
  },
};

export const notices = {
  new_sign_in: {
    subject: 'Nuevo inicio de sesión en tu cuenta',
    text: 'Se acaba de iniciar sesión en tu cuenta desde un dispositivo nuevo. Si no fuiste tú, cambia la contraseña de tu correo y contáctanos. Nadie puede mover tu dinero sin tu PIN.',
  },
  identity_approved: {
    subject: 'Tu cuenta está lista',
    text: 'Confirmamos tu identidad, así que ya puedes usar la app.',
  },
  identity_rejected: {
    subject: 'No pudimos confirmar tu identidad',
    text: 'Abre la app para ver qué puedes hacer ahora.',
  },
  money_arrived: {
    subject: 'Recibiste {{cents, usd}}',
    text: 'Ya tienes en tu saldo {{cents, usd}} de {{name}}.',
  },
  deposit_reversed: {
    subject: 'Se revirtió un pago de {{cents, usd}}',
    text: 'El pago de {{cents, usd}} de {{name}} volvió al banco de quien lo envió, así que no está en tu saldo.',
  },
  transfer_completed: {
    subject: '{{name}} ya tiene tu dinero',
    text: 'Tu envío a {{name}} se entregó. Costó {{cents, usd}} en total.',
  },
  move_completed: {
    subject: 'Ya llegaron {{amount, money}}',
    text: 'Están en tu propia cuenta o billetera.',
  },
  transfer_undelivered: {
    subject: 'Tu envío a {{name}} no se entregó',
    text: 'Devolvimos {{amount, money}} a tu saldo, con el cargo incluido. Abre el envío en la app para ver por qué.',
  },
  plan_due: {
    subject: 'Es hora de enviar a {{name}}',
    text: 'Tu plan está listo. No se envía nada hasta que lo confirmes.',
  },
  plan_needs_mending: {
    subject: 'Ya toca tu plan, pero hay que revisarlo',
    text: 'Se eliminó o se cambió a alguien del plan. Edítalo y luego envíalo.',
  },
  case_answered: { subject: 'Soporte te respondió', text: 'Abre tu caso para leer la respuesta.' },
  limit_reached: {
    subject: 'Se rechazó la tarjeta de {{name}}',
    text: 'Una compra superó su límite mensual por {{cents, usd}}. Abre la app para cubrirla y ver los intentos posteriores.',
  },
  more_asked: {
    subject: '{{name}} pide {{amount, money}} más',
    text: 'Puedes sumarlo a su límite de este mes, o decir que no.',
  },
  more_granted: {
    subject: '{{name}} sumó {{amount, money}} para este mes',
    text: 'Si se rechazó tu tarjeta, pruébala otra vez ahora.',
  },
  more_declined: {
    subject: '{{name}} no pudo sumar más esta vez',
    text: 'Tu límite mensual queda igual.',
  },
  card_frozen: {
    subject: '{{name}} congeló tu tarjeta',
    text: 'Será rechazada en todas partes hasta que la descongele.',
  },
  card_unfrozen: {
    subject: '{{name}} descongeló tu tarjeta',
    text: 'Ya puedes usarla, a menos que tú también la hayas congelado.',
  },
  limit_changed: {
    subject: '{{name}} cambió tu límite mensual',
    text: 'En Inicio ves cuánto puedes gastar ahora.',
  },
  invitation_accepted: {
    subject: '{{name}} se unió a tu cuenta',
    text: 'Podrá pedir su tarjeta cuando se confirme su identidad.',
  },
  invitation_declined: {
    subject: '{{name}} rechazó tu invitación',
    text: 'Su lugar en tu cuenta vuelve a estar libre.',
  },
  member_left: {
    subject: '{{name}} dejó tu cuenta',
    text: 'Su tarjeta se canceló. Lo que gastó se queda en tu actividad.',
  },
  member_removed: {
    subject: 'Ya no estás en la cuenta de {{name}}',
    text: 'Tu tarjeta de esa cuenta se canceló. Todavía puedes entrar y abrir tu propia cuenta.',
  },
  account_closing: {
    subject: '{{name}} está cerrando su cuenta',
    text: 'Tu tarjeta de esa cuenta se canceló. Todavía puedes entrar y abrir tu propia cuenta.',
  },
  invited: {
    subject: '{{name}} te invitó',
    text: 'Quiere compartir su cuenta contigo, con una tarjeta para ti.',
  },
  purchase_made: {
    subject: '{{amount, money}} en {{merchant}}',
    text: 'Se pagó con tu tarjeta. Si no fuiste tú, congélala ahora.',
  },
  member_purchase: {
    subject: '{{cents, usd}} en {{merchant}}',
    text: 'Se pagó con la tarjeta de {{name}}.',
  },
  purchase_refunded: {
    subject: '{{merchant}} reembolsó {{amount, money}}',
    text: 'Ya está de vuelta en el saldo.',
  },
  purchase_declined: {
    subject: 'Se rechazó tu tarjeta en {{merchant}}',
    text: 'No se pagaron {{amount, money}}. {{why}}',
  },
  pin_changed: {
    subject: 'Se cambió tu PIN',
    text: 'Si no fuiste tú, congela tu tarjeta y contáctanos de inmediato.',
  },
  pin_reset: {
    subject: 'Se restableció tu PIN',
    text: 'Si no fuiste tú, abre la app en las próximas 24 horas y deshazlo con tu PIN anterior. Hasta entonces, solo se puede enviar a quienes ya les pagaste.',
  },
  pin_reset_undone: {
    subject: 'Tu PIN anterior vuelve a servir',
    text: 'Se deshizo el cambio y se cerró la sesión en los dispositivos que no sabían tu PIN. Cambia también la contraseña de tu correo.',
  },
  email_changed: {
    subject: 'Se cambió tu dirección de correo',
    text: 'Ahora entras con la nueva dirección. Si no fuiste tú, contáctanos de inmediato.',
  },
  deletion_requested: {
    subject: 'Estamos eliminando tus datos',
    text: 'Cuando terminen los envíos, compras y disputas en curso, cerraremos tu cuenta propia si la tienes, borraremos tus datos y cerraremos tu sesión. Cambia ya tus depósitos directos a otra cuenta. Hasta el cierre, puedes arrepentirte en la app.',
  },
  withdraw_again: {
    subject: 'Tu cuenta aún no se puede cerrar',
    text: 'Hubo un movimiento después de que pediste eliminarla, así que el saldo ya no es cero.',
  },
  code_needed: {
    subject: 'Tu dinero espera un código',
    text: 'Abre la app en los próximos minutos y escribe el código que nuestro socio de pagos te envía por SMS. No se lo des a nadie.',
  },
  access_restored: {
    subject: 'Soporte restableció tu acceso',
    text: 'Se cerró la sesión en todos los dispositivos. Si no lo pediste, contáctanos antes de 24 horas.',
  },
  account_frozen: {
    subject: 'Tu cuenta está congelada',
    text: 'Por ahora no puede salir dinero de ella. Abre la app para contactar a soporte.',
  },
  account_unfrozen: {
    subject: 'Tu cuenta ya está activa otra vez',
    text: 'Puedes gastar y enviar como antes.',
  },
  credit_taken_back: {
    subject: 'Retiramos un abono de {{amount, money}}',
    text: 'El pago por el que te lo dimos ya volvió a ti, así que lo tenías dos veces.',
  },
  deposit_held: {
    subject: 'Un pago de {{cents, usd}} está retenido',
    text: 'El pago de {{cents, usd}} de {{name}} necesita una revisión y por ahora no está en tu saldo. Ábrelo para contactar a soporte.',
  },
  reward_paid: {
    subject: 'Ganaste {{cents, usd}} en recompensas',
    text: 'Las recompensas del mes pasado ya están en tu saldo.',
  },
  credit_given: {
    subject: 'Soporte devolvió {{amount, money}}',
    text: 'Ya está en el saldo. Ábrelo para ver a qué corresponde.',
  },
  credit_withdrawn: {
    subject: 'Soporte retiró un abono de {{amount, money}}',
    text: 'El pago al que correspondía ya se devolvió, así que la cuenta lo tenía dos veces.',
  },
  balance_corrected_up: {
    subject: 'Sumamos {{cents, usd}} a tu saldo',
    text: 'Esto corrige un error en nuestros registros. No tienes que hacer nada.',
  },
  balance_corrected_down: {
    subject: 'Restamos {{cents, usd}} de tu saldo',
    text: 'Esto corrige un error en nuestros registros. Si quieres saber más o crees que está mal, ábrelo y toca Reportar un problema.',
  },
  transfer_delivered_late: {
    subject: '{{name}} sí recibió tu envío',
    text: 'Nuestro socio de pagos lo entregó después de que te devolvimos {{cents, usd}}, así que no lo envíes de nuevo. No te lo hemos cobrado, y te avisaremos si lo hacemos.',
  },
  transfer_delayed: {
    subject: 'Tu envío a {{name}} está retrasado',
    text: 'Le estamos dando seguimiento, así que no lo envíes de nuevo. Si no se entrega, te devolvemos los {{amount, money}}.',
  },
  member_sent: {
    subject: '{{name}} envió {{cents, usd}}',
    text: 'Es para {{recipient}}. Esa cantidad incluye el cargo y salió de tu saldo.',
  },
  member_send_undone: {
    subject: 'El envío de {{name}} no se entregó',
    text: 'Los {{cents, usd}} para {{recipient}} volvieron a tu saldo.',
  },
  balance_too_low: {
    subject: 'Se rechazó la tarjeta de {{name}}: tu saldo no alcanza',
    text: 'Intentó pagar {{cents, usd}} en {{merchant}}. Agrega dinero para que pueda intentarlo de nuevo.',
  },
  member_not_verified: {
    subject: 'No pudimos confirmar la identidad de {{name}}',
    text: 'Por ahora no puede usar la cuenta. Su app le dice qué puede hacer.',
  },
  former_member_left: {
    subject: 'Un miembro dejó tu cuenta',
    text: 'Pidió eliminar sus datos, así que ya no mostramos su nombre. Lo que gastó se queda en tu actividad.',
  },
  shared_account_closed: {
    subject: 'Se cerró una cuenta que compartías',
    text: 'Su titular la cerró y tu tarjeta de esa cuenta se canceló. Aún puedes entrar y abrir tu propia cuenta.',
  },
  recipient_added: {
    subject: 'Se agregó a {{name}} a tus destinatarios',
    text: 'Se hizo en un dispositivo donde nunca se ha escrito tu PIN. Si no fuiste tú, cierra esa sesión y elimina al destinatario.',
  },
  recipient_renamed: {
    subject: 'Se editó a tu destinatario {{name}}',
    text: 'Se hizo en un dispositivo donde nunca se ha escrito tu PIN. Si no fuiste tú, cierra esa sesión y revisa tus destinatarios.',
  },
  recipient_deleted: {
    subject: 'Se eliminó a {{name}} de tus destinatarios',
    text: 'Se hizo en un dispositivo donde nunca se ha escrito tu PIN. Si no fuiste tú, cierra esa sesión y revisa tus destinatarios.',
  },
  deletion_withdrawn: {
    subject: 'Tu cuenta sigue abierta',
    text: 'Se retiró tu solicitud de eliminación, o su pago no se realizó. No se borró nada. Puedes pedir otra tarjeta e invitar de nuevo a tu familia. El dinero que tuvieras ahorrado está ahora en tu saldo.',
  },
  closing_payout_waiting: {
    subject: '{{cents, usd}} irán a {{name}} en 48 horas',
    text: 'Es todo lo que hay en tu cuenta, que después se cierra. Si no lo pediste, ábrelo y cancélalo ahora.',
  },
  late_transfer_charged: {
    subject: 'Cobramos {{cents, usd}} por el envío a {{name}}',
    text: 'El dinero llegó después de que te lo reembolsamos, así que lo descontamos otra vez de tu saldo. No hay comisión.',
  },
  identity_incomplete: {
    subject: 'Necesitamos un poco más para confirmar tu identidad',
    text: 'Abre la app para ver qué falta. No tienes que empezar de nuevo. Mientras tanto, no se puede gastar ni enviar dinero.',
  },
  partner_login_needed: {
    subject: 'Confirma un código para seguir recibiendo euros',
    text: 'Las normas europeas piden un código por SMS cada seis meses, más o menos. Abre la app para recibir el tuyo.',
  },
  deposit_needs_answer: {
    subject: 'Un pago de {{cents, usd}} espera tu respuesta',
    text: 'Tenemos una pregunta sobre la billetera que lo envió. Ábrelo y responde en la app.',
  },
  card_not_issued: {
    subject: 'No se pudo emitir tu tarjeta',
    text: 'El banco de la tarjeta no aceptó el pedido. El resto de tu cuenta funciona igual. Soporte puede decirte más.',
  },
  contact_details_changed: {
    subject: 'Se cambió tu dirección o tu celular',
    text: 'Si no fuiste tú, contáctanos de inmediato.',
  },
  member_send_completed: {
    subject: 'Un envío de tu cuenta le llegó a {{name}}',
    text: 'Lo hizo un miembro de tu familia. Costó {{cents, usd}} en total.',
  },
  bank_added: {
    subject: 'Vinculaste {{name}}',
    text: 'En dos días hábiles o menos aparecerá en ese banco un pago pequeño con un código. Escribe el código en la app. Si no fuiste tú, cambia tu PIN.',
  },
  bank_failed: {
    subject: 'No pudimos llegar a {{name}}',
    text: 'Nuestro pago con tu código no llegó. Revisa los números y vuelve a vincular el banco.',
  },
  debit_returned: {
    subject: '{{cents, usd}} de {{name}} no están en tu saldo',
    text: 'El cargo no se pagó, o tu banco lo recuperó. Abre la app para ver por qué. No lo intentaremos de nuevo si no lo pides.',
  },
  plan_coming: {
    subject: 'Tu plan sale el {{day, day}}',
    text: 'Es para {{name}} y se envía solo. Para detenerlo esta vez, ábrelo y omítelo.',
  },
  plan_coming_short: {
    subject: 'Te faltan {{cents, usd}} para tu plan',
    text: 'Tu plan para {{name}} se envía solo el {{day, day}}. Agrega dinero antes, u omítelo.',
  },
  plan_ran: {
    subject: 'Tu plan se envió solo',
    text: 'Tomó {{cents, usd}} del saldo, para {{name}}.',
  },
  plan_lacks_money: {
    subject: 'A tu plan le faltan {{cents, usd}}',
    text: 'Aún no se envía nada a {{name}}. Durante tres días desde su fecha, lo intentamos de nuevo cada vez que llegue dinero.',
  },
  plan_balance_low: {
    subject: 'Tu plan espera dinero',
    text: 'El saldo familiar no alcanza, así que aún no se envía nada a {{name}}. Durante tres días desde su fecha, lo intentamos de nuevo cuando llegue dinero.',
  },
  plan_delayed: {
    subject: 'Tu plan está retrasado',
    text: 'Aún no se envía nada a {{name}}, porque nuestro socio de pagos no puede recibirlo ahora. Seguimos intentando y te avisaremos.',
  },
  plan_too_costly: {
    subject: 'Tu plan necesita tu visto bueno',
    text: 'Ahora suma {{cents, usd}}, más de lo que permitiste. No se envía nada a {{name}} hasta que lo confirmes.',
  },
  plan_may_have_gone: {
    subject: 'Puede que tu plan ya se haya enviado',
    text: 'Tras un problema técnico, no sabemos si tu plan se envió hace poco a {{name}}. Lo pausamos para que nadie reciba el pago dos veces. Pregunta si el dinero llegó antes de reanudarlo.',
  },
  plan_needs_tap: {
    subject: 'Tu plan no pudo enviarse solo',
    text: 'No se envió nada a {{name}}. Ábrelo para ver por qué y enviarlo tú.',
  },
  plan_authorization_ended: {
    subject: 'Tu plan ya no es automático',
    text: 'Se cambió o eliminó a un destinatario, o ya no puedes enviar desde esta cuenta. Nada se envía solo hasta que lo autorices de nuevo.',
  },
  rate_reached: {
    subject: 'Un dólar ya compra {{buys, rate}}',
    text: 'Nos pediste avisarte. El tipo de cambio sigue moviéndose, así que revisa el precio antes de enviar.',
  },
  purchase_partly_paid: {
    subject: 'Solo se pagaron {{amount, money}} en {{merchant}}',
    text: 'Era todo lo que tu tarjeta podía gastar. La tienda pide el resto de otra forma.',
  },
  purchase_needs_approval: {
    subject: '¿Estás pagando {{amount, money}} en {{merchant}}?',
    text: 'Abre la app en los próximos minutos para aprobarlo o rechazarlo.',
  },
  dispute_credited: {
    subject: 'Te devolvimos {{amount, money}} mientras lo revisamos',
    text: 'Este abono por {{merchant}} es provisional. Si el cobro resulta correcto, te avisamos antes de retirarlo.',
  },
  dispute_won: {
    subject: 'Ganaste tu reclamo con {{merchant}}',
    text: 'Los {{amount, money}} están en el saldo, y ahí se quedan.',
  },
  dispute_lost: {
    subject: 'El cobro de {{merchant}} se mantiene',
    text: 'La red de tarjetas no lo revirtió. Escríbenos en tu caso para ver en qué se basó, o para agregar algo.',
  },
  dispute_credit_ends: {
    subject: 'El cobro de {{merchant}} se mantiene',
    text: 'Retiraremos los {{amount, money}} provisionales el {{day, day}}. Escríbenos en tu caso para ver en qué se basó, o para agregar algo.',
  },
  dispute_credit_ended: {
    subject: 'Retiramos los {{amount, money}} provisionales',
    text: 'El cobro de {{merchant}} se mantiene, como te avisamos.',
  },
  plastic_ordered: {
    subject: 'Pediste una tarjeta física',
    text: 'Te avisamos cuando vaya en camino. Si no fuiste tú, cambia tu PIN y contáctanos.',
  },
  plastic_shipped: {
    subject: 'Tu tarjeta física va en camino',
    text: 'Cuando llegue, actívala en la app.',
  },
  plastic_renewed: {
    subject: 'Viene una nueva tarjeta física',
    text: 'La tuya vence pronto, así que enviamos otra a la dirección de tu perfil, gratis. Cuando llegue, actívala en la app.',
  },
  card_renewed: {
    subject: 'Tu tarjeta tiene nueva fecha de vencimiento',
    text: 'El número es el mismo, pero la fecha y el código de seguridad son nuevos. Actualízalos donde esté guardada.',
  },
  card_pin_blocked: {
    subject: 'El PIN de tu tarjeta está bloqueado',
    text: 'Se escribió mal demasiadas veces. Desbloquéalo en la app. Si no fuiste tú, congela la tarjeta.',
  },
  plan_coming_costly: {
    subject: 'Tu plan podría necesitar tu aprobación el {{day, day}}',
    text: 'Al tipo de cambio de hoy, tu plan para {{name}} cuesta más de lo que permites. Solo se envía solo si el tipo de cambio mejora o si permites más.',
  },
  plastic_cancelled: {
    subject: 'Tu tarjeta física está cancelada',
    text: 'Ya nadie puede usarla. Puedes pedir una nueva en la app.',
  },
  bill_covered: {
    subject: '{{name}} cubre tu cuenta en {{merchant}}',
    text: 'Vuelve a pagar los {{amount, money}} con la misma tarjeta, en menos de 48 horas. No se descuenta de tu límite.',
  },
  cover_withdrawn: {
    subject: 'Tu cuenta en {{merchant}} ya no está cubierta',
    text: 'Un pago ahí ahora se descuenta de tu límite.',
  },
  transfer_arrived: {
    subject: '{{name}} te envió {{amount, money}}',
    text: 'Ya llegó a tu propia cuenta o billetera.',
  },
  made_deputy: {
    subject: 'Ahora eres suplente',
    text: 'Te avisaremos de las solicitudes y los rechazos de la familia, y podrás responderlos. Lo que des cuenta para tu propio límite mensual.',
  },
  deputy_gave: {
    subject: '{{name}} le dio {{cents, usd}} más a un miembro',
    text: 'Es para este mes, y cuenta para el límite de {{name}}.',
  },
  deputy_covered: {
    subject: '{{name}} cubrió una cuenta de {{cents, usd}}',
    text: 'Puedes retirarla mientras no se pague.',
  },
  deputy_declined: {
    subject: '{{name}} rechazó la solicitud de un miembro',
    text: 'Aún puedes dar un extra.',
  },
  deputy_withdrew: {
    subject: '{{name}} ya no cubre una cuenta de {{cents, usd}}',
    text: 'No se pagó nada.',
  },
  deputy_froze: {
    subject: '{{name}} congeló la tarjeta de un miembro',
    text: 'Puedes descongelarla en Familia.',
  },
  deputy_unfroze: {
    subject: '{{name}} descongeló la tarjeta de un miembro',
    text: 'Ya se puede usar de nuevo.',
  },
  passkey_added: {
    subject: 'Se agregó una llave de acceso a tu cuenta',
    text: 'Puede iniciar sesión y confirmar pagos. Si no fuiste tú, contáctanos de inmediato.',
  },
  transfer_in_review: {
    subject: 'Estamos revisando tu envío a {{name}}',
    text: 'Para protegerte, los {{amount, money}} no saldrán hasta que nuestro equipo lo revise. Quizá te llamemos, pero nunca pedimos tu PIN ni un código. Si no lo enviaste tú, cancélalo y contáctanos de inmediato.',
  },
};
