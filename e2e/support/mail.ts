import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';

/** Waits for a mail to email that matches pattern, and returns the match. */
export async function waitForMail(mailDirectory: string, email: string, pattern: RegExp) {
  function findMatch() {
    const fileNames = existsSync(mailDirectory) ? readdirSync(mailDirectory) : [];
    return fileNames
      .filter((fileName) => fileName.endsWith(`${email}.txt`))
      .map((fileName) => pattern.exec(readFileSync(path.join(mailDirectory, fileName), 'utf8')))
      .findLast(Boolean);
  }
  await expect.poll(findMatch).toBeTruthy();
  return findMatch()!;
}
