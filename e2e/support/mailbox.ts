import { expect } from '@playwright/test';
import { simpleParser, type ParsedMail } from 'mailparser';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { createAnonymousClient } from '../../dev/apiClient';
import type { ApiServer } from '../../dev/apiServer';

function isAddressedTo(mail: ParsedMail, recipient: string): boolean {
  return [mail.to ?? []]
    .flat()
    .some(header => header.value.some(({ address }) => address === recipient));
}

/** The messages that the SMTP sink received during this test. */
export class Mailbox {
  constructor(private readonly apiServer: ApiServer) {}

  /** Returns the messages, oldest first. */
  async readMails(): Promise<ParsedMail[]> {
    const { mailDirectory } = this.apiServer;
    const fileNames = await readdir(mailDirectory);
    return Promise.all(
      fileNames
        .filter(fileName => fileName.endsWith('.eml'))
        .sort()
        .map(async fileName =>
          simpleParser(await readFile(path.join(mailDirectory, fileName))),
        ),
    );
  }

  /** Waits until `recipient` has a message, and returns the newest. */
  async waitForMail(recipient: string): Promise<ParsedMail> {
    const findMail = async () =>
      (await this.readMails()).findLast(mail => isAddressedTo(mail, recipient));
    await expect.poll(findMail, `a message to ${recipient}`).toBeDefined();
    return (await findMail()) as ParsedMail;
  }

  /** While `isRejecting`, the sink refuses every message with SMTP status 554. */
  async setRejecting(isRejecting: boolean): Promise<void> {
    await createAnonymousClient(this.apiServer.url).put('/dev/smtp', null, {
      params: { is_rejecting: isRejecting },
    });
  }
}
