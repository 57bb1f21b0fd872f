import { createHmac } from 'node:crypto';

export type Hash = (purpose: 'code' | 'email' | 'mailbox' | 'session' | 'device' | 'form', value: string) => string;

/** Keyed, because a plain hash of a six-digit code or an email address can be reversed by trying them all. */
export function keyedHash(secret: string): Hash {
  return (purpose, value) => createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
