import { readFileSync } from 'node:fs';

export const SALES_BACKUP = readFileSync('dev/cases/backup-sales.json', 'utf8');

export const asFile = (text, name = 'backup.json', mimeType = 'application/json') => ({
  name,
  mimeType,
  buffer: Buffer.from(text),
});
