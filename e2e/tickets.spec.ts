import { BOOKINGS, buildSourceTicket, expect, test } from './support';
import { getButton, getField, getTab } from './support/authSteps';
import {
  chooseFormat,
  getBookingRow,
  getRadio,
  getSearchField,
  openBooking,
  openPassengerOptions,
  searchFor,
} from './support/ticketSteps';

test('acceptance check 1: an administrator without PCCs is prompted to add one in Profile', async ({
  page,
  signIn,
}) => {
  await signIn('newAdmin');
  await expect(
    page.getByText("Add your agency's PCC in Profile"),
  ).toBeVisible();

  await getButton(page, 'Go to Profile').click();

  await expect(getTab(page, 'Profile')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('acceptance check 3: "AB12" in PNR mode disables the search and shows an error', async ({
  page,
  signIn,
}) => {
  await signIn('agent');

  await getSearchField(page).fill('AB12');

  await expect(getRadio(page, 'PNR')).toBeChecked();
  await expect(getButton(page, 'Search')).toBeDisabled();
  await expect(
    page.getByText('A PNR has exactly 6 letters or digits.'),
  ).toBeVisible();
});

test('acceptance check 4: a ticket number opens the detail with passengers, segments, fare, GST, baggage, seats and meals', async ({
  page,
  signIn,
}) => {
  await signIn('agent');

  await getSearchField(page).fill(BOOKINGS.family.ticketNumber);
  await getSearchField(page).press('Enter');

  for (const text of [
    'Adult · 098 2154867301',
    'Infant · 098 2154867303',
    'Air India AI 2993',
    'Air India AI 2440',
    'Base fare₹20,300.00',
    'GST (K3)₹1,049.00',
    'Total₹24,015.00',
  ]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  await expect(
    page.getByLabel('Seat: 14A, Baggage: 15 kg, Meal: Vegetarian Hindu'),
  ).toHaveCount(2);
});

for (const name of ['dsouza', "d'souza zoë", 'zoe dso']) {
  test(`the name search "${name}" finds D'SOUZA/ZOË`, async ({
    page,
    signIn,
  }) => {
    await signIn('agent');

    await searchFor(page, 'Name', name);

    await expect(
      page.getByRole('heading', { name: BOOKINGS.accentedName.pnr }),
    ).toBeVisible();
  });
}

test('a reused PNR lists both of its bookings', async ({ page, signIn }) => {
  await signIn('agent');

  await searchFor(page, 'PNR', BOOKINGS.reusedPnr.pnr);

  await expect(page.getByText('2 bookings found')).toBeVisible();
  await expect(getBookingRow(page, BOOKINGS.reusedPnr.pnr)).toHaveText([
    /Karthik Subramanian/,
    /Tanvi Joshi/,
  ]);
});

test("another agency's PNR is not found", async ({ page, signIn }) => {
  await signIn('agent');

  await searchFor(page, 'PNR', BOOKINGS.otherAgency.pnr);

  await expect(page.getByText('No booking found')).toBeVisible();
});

test('a list of 500 mounts only the rows near the screen', async ({
  page,
  signIn,
  importTickets,
}) => {
  await importTickets(
    Array.from({ length: 500 }, (_, index) =>
      buildSourceTicket({
        pnr: `ZZ${1000 + index}`,
        pcc: 'BOM3C4D',
        passengers: [
          {
            index: 0,
            name: 'KAPOOR/NEHA MS',
            type: 'ADT',
            ticket_number: `098990000${1000 + index}`,
          },
        ],
      }),
    ),
  );
  await signIn('agent');

  await page.getByRole('button', { name: 'PCC:' }).click();
  await page.getByRole('radio', { name: 'BOM3C4D' }).click();

  await expect(page.getByText('501 bookings')).toBeVisible();
  await expect(page.getByText('Neha Kapoor').first()).toBeVisible();
  expect(await page.getByText('Neha Kapoor').count()).toBeLessThan(20);
});

test("a passenger's own fee and note print on their document", async ({
  page,
  signIn,
}) => {
  await signIn('agent');
  await openBooking(page, BOOKINGS.exactTotal.pnr);
  await openPassengerOptions(page, 'Anirban Bose');
  await getField(page, 'Service fee').fill('₹ 1,250');
  await getField(page, 'Note').fill('Wheelchair booked');
  await getButton(page, 'Save').click();

  await getButton(page, 'Generate').click();

  const sheet = (await chooseFormat(page, 'Separate')).locator('article.sheet');
  await expect(sheet).toContainText('₹6,250.00');
  await expect(sheet).toContainText('Wheelchair booked');
});

test("hiding one passenger's fare leaves the others' visible", async ({
  page,
  signIn,
}) => {
  await signIn('agent');
  await openBooking(page, BOOKINGS.family.pnr);
  await openPassengerOptions(page, 'Asha Rao');
  await page.getByRole('switch', { name: 'Hide fare' }).click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Generate').click();

  const sheets = (await chooseFormat(page, 'Separate')).locator(
    'article.sheet',
  );
  await expect(sheets.nth(1)).toContainText('₹');
  await expect(sheets.nth(0)).not.toContainText('₹');
});
