import axios from 'axios';

import { createFakeDevice } from '../../../../dev/testing/createFakeDevice';
import { type EmailFields, sendEmail } from '../emails';

const FIELDS: EmailFields = {
  ticket_id: 'ticket-1',
  pnr: 'AB12CD',
  ticket_numbers: ['0981234567890', '0981234567891'],
  recipient: 'asha@mail.example',
  format: 'separate',
  message: '',
};

test('an email has 15 seconds to upload each PDF', async () => {
  const client = axios.create();
  const post = jest.spyOn(client, 'post').mockResolvedValue({});
  const pdfs = ['first.pdf', 'second.pdf'].map(name =>
    createFakeDevice().createFile(name),
  );

  await sendEmail(client, FIELDS, pdfs, 'key');

  expect(post.mock.calls[0]?.[2]?.timeout).toBe(30_000);
});
