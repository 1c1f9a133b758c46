import { subjectsTo, test } from './support/after-a-send';
import { expect } from './support/journey';

test.describe('on a phone set to Spain', () => {
  test.use({ locale: 'es-ES' });

  test('a whole send is in Spanish, with a comma keypad', async ({
    page,
    phone,
    signedIn,
    world,
    outside,
  }) => {
    const maria = await signedIn({ balanceCents: 2_000_00 });
    await phone.sees('$2.000,00');
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');
    await phone.tab('Enviar');
    await phone.tap('Agregar destinatario');
    await phone.tap(/^Filipinas/);
    await phone.type('Número de celular', '0917 555 4567');
    await phone.type('Nombre completo en la cuenta', 'Niño Peña');
    await phone.tap('Guardar destinatario');

    await phone.field('Tú envías (USD)').click();
    // The field selects its text a tick after the tap, and no thumb types sooner.
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
    await page.keyboard.type('45,5');
    await expect(phone.field('Recibe (PHP)')).toHaveValue('2.566,20');
    await phone.tap('Revisar');
    await phone.sees('1 USD = 56,4000 PHP');
    await phone.type('Nota (opcional)', 'Cumpleaños');
    await phone.isAccessible();
    await phone.tap('Confirmar y enviar');
    await phone.sees('Enviar ₱2.566,20 a Niño Peña por $47,49');
    await phone.type('PIN', maria.pin);

    await phone.sees('Pendiente, para Niño Peña');
    await world.advance(15);
    await phone.sees('Entregado a Niño Peña');
    await phone.sees('Cumpleaños');
    expect(await maria.balance()).toBe(1_952_51);
    await expect
      .poll(() => subjectsTo(outside, maria.email))
      .toContain('Recibo: ₱2.566,20 para Niño Peña');
  });
});

test('a language chosen before sign-in outlasts a restart, and the code comes in it', async ({
  page,
  phone,
  outside,
}) => {
  await page.goto('/');
  await phone.tap('English');
  await page.getByRole('dialog').getByText('Filipino').click();
  await phone.sees('Isang account para sa buong pamilya');
  await page.reload();
  await phone.type('Email', 'lola@example.com');
  await phone.isAccessible();
  await phone.tap('Magpatuloy');
  await phone.sees('Nagpadala kami ng code');

  const [subject] = await subjectsTo(outside, 'lola@example.com');
  expect(subject).toMatch(/^Ang sign-in code mo ay \d{6}$/);
  await phone.type('6-digit na code', subject.slice(-6));
  await phone.sees('Tungkol sa iyo');
});
