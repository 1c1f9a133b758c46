export const notes = {
  note: { label: 'Tu nota privada', add: 'Agregar una nota', hint: 'Solo tú la ves.' },
  payer: {
    label: 'Tu nombre para quien paga',
    add: 'Ponerle nombre',
    hint: 'Aparece en todos sus pagos, solo para ti.',
  },
};

export const year = {
  summaryOf: 'Resumen de {{year}}',
  about: 'Para impuestos y visas',
  sections: {
    income: 'Ingresos',
    otherIn: 'Otras entradas',
    relatives: 'A familiares',
    otherOut: 'Otras salidas',
  },
  rest: 'Otros {{number}}',
  added: 'De tu propio banco',
  credits: 'Abonos y correcciones',
  ownCard: 'Tarjeta del titular',
  fees: 'Comisiones',
  saved: 'Puesto en alcancías',
  whoIsFamily:
    'Cuentan como familiares los miembros y los destinatarios cuyo motivo es el apoyo familiar. Puedes cambiarlo al editar el destinatario.',
  onePage: 'Este resumen (PDF)',
  incomeFile: 'Cada pago recibido (CSV)',
  supportFile: 'Constancia de apoyo (PDF)',
  supportIn: 'Constancia de apoyo, {{year}}',
  supportText:
    'Estos montos, en dólares estadounidenses, se enviaron desde esta cuenta a {{name}} o se gastaron con su tarjeta. No incluyen comisiones, y se restan los reembolsos.',
};

export const yourMoney = {
  title: 'Dónde está tu dinero',
  holder: {
    title: 'Quién lo guarda',
    text: '{{fundsHolder}} guarda el saldo y las alcancías, en una cuenta para el titular. {{providerName}} no es un banco. Llevamos los registros y los comparamos con los suyos cada día.',
  },
  insured: {
    title: 'Está asegurado',
    text: 'Está depositado en {{insuredAt}}. Si ese banco quiebra, la FDIC asegura hasta 250 000 dólares para el titular, siempre que se cumplan sus condiciones. Esto no cubre la quiebra de {{providerName}} ni de {{fundsHolder}}.',
  },
  uninsured: {
    title: 'No está asegurado',
    text: 'La FDIC no asegura este saldo. Si {{providerName}} o {{fundsHolder}} quebraran, podrías perder una parte o todo.',
  },
  death: {
    title: 'Si el titular fallece',
    text: 'El dinero pertenece a la herencia del titular, no a los miembros. Contacta a {{estateContact}}. Ten a mano el acta de defunción y los documentos que indican quién representa la herencia.',
  },
};
