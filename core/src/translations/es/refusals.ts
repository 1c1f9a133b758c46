// No Spanish article fits both "3:45 p.m." and "viernes, 3:45 p.m.", so `moment` is in brackets.
export const refusals = {
  invalid_input: 'Hay que corregir algunos datos.',
  not_json: 'La solicitud debe ser JSON.',
  bad_signature: 'La firma del webhook es incorrecta.',
  code_wrong: 'Ese código es incorrecto o ya venció. Revísalo o pide otro.',
  session_expired: 'Tu sesión terminó. Vuelve a entrar.',
  confirmation_required: 'Confírmalo con tu PIN.',
  pin_wrong: 'PIN incorrecto. Intentos restantes: {{triesLeft}}.',
  pin_locked: 'Demasiados PIN incorrectos. Inténtalo más tarde ({{until, moment}}).',
  biometrics_unknown: 'El rostro o la huella no funcionó en este teléfono. Usa tu PIN.',
  not_allowed: 'El titular de la cuenta no te ha dado este permiso.',
  verification_pending: 'Verificación en curso.',
  verification_required: 'Primero verifica tu identidad.',
  account_frozen: 'Esta cuenta está congelada y no puede salir dinero. Contacta a soporte.',
  not_found: 'No lo encontramos.',
  identity_already_submitted: 'Ya tenemos tus datos.',
  quote_expired: 'Ese tipo de cambio venció. No se envió nada.',
  quote_used: 'Ese envío ya se hizo.',
  recipient_changed: 'Los datos de este destinatario cambiaron. No se envió nada.',
  not_cancellable: 'Este envío ya no está pendiente, así que no se puede cancelar.',
  too_large: 'Son demasiados datos para una sola solicitud.',
  too_many_recipients: 'Puedes guardar hasta {{most}} destinatarios. Primero elimina uno.',
  too_many_plans: 'Puedes tener hasta {{most}} planes. Primero elimina uno.',
  occurrence_over: 'Este ya se envió o se omitió.',
  plan_changed: 'Este plan cambió, así que no se envió nada. Ábrelo otra vez.',
  case_answered: 'Este caso ya tiene esa respuesta.',
  too_late_to_report:
    'Aquí puedes reportar problemas durante {{days}} días. Para algo más antiguo, contacta a soporte desde Ayuda.',
  amount_too_small: 'Lo mínimo que puedes enviar es {{minCents, usd}}.',
  amount_too_large: 'Lo máximo que puedes enviar de una vez es {{maxCents, usd}}.',
  insufficient_balance: 'Saldo insuficiente (cargo de {{feeCents, usd}}).',
  daily_cap:
    'Esto supera tu límite de 24 horas. Puedes enviar {{leftCents, usd}} ahora, y más después ({{freesAt, moment}}).',
  monthly_limit: 'Con los cargos, esto supera tu límite mensual. Te quedan {{leftCents, usd}}.',
  frozen_by_owner: 'El titular de la cuenta congeló esta tarjeta, y nadie más puede descongelarla.',
  card_not_ready: 'Aún estamos creando esta tarjeta. Inténtalo en un momento.',
  plastic_exists:
    'Ya tienes una tarjeta física, o hay una en camino. Solo puedes tener una a la vez.',
  card_cancelled: 'Esta tarjeta se canceló.',
  issuer_unavailable: 'No pudimos conectar con el banco de la tarjeta. Inténtalo en un momento.',
  family_full: 'Una cuenta tiene hasta 5 miembros, contándote a ti y las invitaciones abiertas.',
  invitation_expired: 'Esta invitación venció. Pide una nueva.',
  owner_stays: 'No se puede quitar al titular de su propia cuenta.',
  request_answered: 'Esta solicitud ya tiene respuesta, o su mes ya terminó.',
  proof_wrong: 'Esa fecha de nacimiento y ese número de identificación no son los que nos diste.',
  reset_hold:
    'Tu PIN se acaba de restablecer. Para proteger tu dinero, esto tiene que esperar hasta más tarde ({{until, moment}}).',
  email_taken: 'Ese correo ya está registrado.',
  leaving: 'Nos pediste eliminar tus datos, así que esto ya no es posible.',
  withdraw_first: 'Primero retira los {{leftCents, usd}} de tu cuenta.',
  balance_owed: 'Tu saldo es negativo. Primero agrega {{owedCents, usd}}.',
  rates_unavailable: 'Tipo de cambio no disponible, inténtalo de nuevo',
  mail_unavailable: 'No pudimos enviar el correo. Inténtalo en un momento.',
  verification_unavailable: 'No pudimos enviar tus datos a revisión. Inténtalo en un momento.',
  too_many_requests: 'Demasiados intentos. Inténtalo más tarde ({{until, moment}}).',
  https_required: 'Usa HTTPS.',
  not_in_that_state: 'Nada tiene ese id, o su estado no lo permite.',
  contact_unconfirmed: 'Primero escribe el código de nuestro socio de pagos.',
  challenge_over: 'Esto ya no espera un código.',
  codes_locked:
    'Se probaron o pidieron demasiados códigos. Inténtalo más tarde. Si sigue así, restablece tu PIN.',
  institution_unlisted: 'Aún no podemos enviar a este banco o billetera. Pídele otra cuenta.',
  account_number_unpayable:
    'No podemos enviar a un número de cuenta de este largo. Confírmalo con la persona.',
  corridor_paused: 'Los envíos en esta moneda están en pausa. Inténtalo más tarde.',
  partner_unavailable: 'No pudimos contactar a nuestro socio de pagos. Inténtalo en un momento.',
  credit_too_large: 'Lo máximo que se puede abonar ahora en este caso es {{maxCents, usd}}.',
  membership_ended: 'Ya no formas parte de esta cuenta.',
  changed_elsewhere:
    'Esto se acaba de cambiar en otro dispositivo, así que no se guardó nada. Revísalo e inténtalo de nuevo.',
  currency_changed:
    'Este destinatario ahora recibe otra moneda. No se envió nada. Escribe la cantidad otra vez.',
  needs_second_operator: 'Otro operador debe aprobar esto, con su propio usuario.',
  case_credited: 'Este caso ya tiene un abono.',
  already_closed: 'Tu cuenta ya se cerró.',
  too_many_open_requests: 'Ya tienes {{most}} solicitudes sin respuesta. Primero retira una.',
  plan_over_daily_cap:
    'Este plan nunca podría enviarse, porque lo máximo que puedes enviar en un día es {{maxCents, usd}}.',
  agreements_needed: 'Primero acepta los acuerdos. Están en Ajustes.',
  agreements_changed: 'Un acuerdo acaba de cambiar. Léelo y acéptalo de nuevo.',
  identity_refused:
    'Nuestro socio de pagos no puede ofrecerte una cuenta. Contacta a soporte si crees que es un error.',
  details_refused:
    'Nuestro socio de pagos no puede aceptar estos datos. No opera en todos los países y estados. Si son correctos, contacta a soporte.',
  card_refused:
    'El banco de la tarjeta no pudo aprobarte una. El resto de tu cuenta funciona igual. Revisa tu dirección en Ajustes o contacta a soporte.',
  name_unconfirmed:
    'Su banco tiene otro nombre en esta cuenta. Comprueba que es la persona correcta.',
  name_check_pending: 'Estamos comprobando el nombre con su banco. Podrás enviar cuando responda.',
  account_invalid:
    'Su banco o billetera no reconoce esta cuenta. Confirma el número con esa persona.',
  partner_refused: 'Nuestro socio de pagos no puede hacer esto. Contacta a soporte.',
  amount_out_of_range: 'Ese monto es muy bajo o muy alto para esta forma de pago.',
  problem_on_our_side:
    'Hay un problema de nuestro lado y ya tenemos el aviso. Inténtalo más tarde.',
  corridor_off: 'Por ahora no enviamos esta moneda.',
  bank_code_wrong: 'Ese no es el código. Intentos restantes: {{triesLeft}}.',
  debits_stopped:
    'Ya no puedes agregar dinero desde un banco, porque tu banco dice que un cargo no fue autorizado.',
  bank_not_proved: 'Este banco no está listo para usarse.',
  debit_sent: 'Esto ya se envió a tu banco. Cuando llegue, puedes retirarlo gratis.',
  too_many_banks:
    'Puedes vincular {{most}} bancos al año. Tu banco aún puede enviar dinero a tus datos de Recibir.',
  debit_limit:
    'Ahora puedes agregar hasta {{leftCents, usd}}. El límite es de {{dailyLimitCents, usd}} cada 24 horas.',
  jar_not_empty: 'Saca su dinero antes de eliminar esta alcancía.',
  too_many_jars: 'Puedes tener hasta {{most}} alcancías.',
  too_much_to_move: 'Solo hay {{maxCents, usd}} para mover.',
  too_many_alerts: 'Puedes tener hasta {{most}} alertas. Elimina una primero.',
  plan_too_costly: 'Sumaba {{costCents, usd}}, más de los {{maxCents, usd}} que permitiste.',
  plan_needs_code:
    'Las normas europeas piden un código por mensaje para cada envío, así que no puede salir solo.',
  approval_over:
    'Esa compra ya tiene respuesta, o se acabó su tiempo. Revisa la página de la tienda antes de pagar otra vez.',
  frozen_by_deputy:
    'Un suplente congeló esta tarjeta. Puede descongelarla esa persona o el titular.',
  over_own_limit:
    'Es más que los {{leftCents, usd}} que quedan de tu propio límite mensual. Solo el titular puede dar más.',
  cover_used: 'Esa cuenta ya se pagó.',
  recipient_linked: 'Ese destinatario ya está vinculado a otro miembro.',
  passkey_unknown: 'Esa llave de acceso no funcionó. Puede que se haya quitado de tu cuenta.',
  too_many_passkeys: 'Puedes tener hasta {{most}} llaves de acceso. Quita una primero.',
  app_outdated:
    'Esta versión de la app es muy antigua. Actualízala para continuar. Tu dinero no se ve afectado.',
  unknown: 'No fue posible y no se cambió nada. Actualizar la app puede ayudar.',
};
