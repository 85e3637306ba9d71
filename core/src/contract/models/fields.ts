import * as z from 'zod';
import { normalizeName, normalizePath } from '../../rules/paths';
import { toErrorBody } from '../errors';

/** Characters of pairing and invitation codes. 0, O, 1, I and L are left out as look-alikes. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 8;

/** Accepts a code as people type or paste it: any case, full-width forms, spaces and dashes. */
function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\u200b-\u2015\u2212-]/g, '')
    .toUpperCase();
}

function createNormalizingSchema(normalizeText: (text: string) => string) {
  return z.string().transform((text, context) => {
    try {
      return normalizeText(text);
    } catch (error) {
      context.addIssue({ code: 'custom', message: toErrorBody(error).message });
      return z.NEVER;
    }
  });
}

export const fileNameSchema = createNormalizingSchema(normalizeName);
export const pathSchema = createNormalizingSchema(normalizePath);
/** Text that PostgreSQL can store: no NUL and no unpaired surrogate. */
export const storableTextSchema = z
  .string()
  .regex(/^[^\0\ud800-\udfff]*$/u, 'expected valid Unicode text');
export const timestampSchema = z.iso.datetime();
export const byteCountSchema = z.int().nonnegative();
export const contentHashSchema = z.string().regex(/^[0-9a-f]{64}$/, 'expected SHA-256 in hex');
/** A raw Ed25519 public key in unpadded base64url. */
export const publicKeySchema = z.string().regex(/^[\w-]{43}$/, 'expected an Ed25519 public key');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter a valid email address').max(254, 'That email address is too long'));

export const signInCodeSchema = z
  .string()
  .transform(normalizeCode)
  .pipe(z.string().regex(/^\d{6}$/, 'Enter the 6-digit code'));

/** A pairing code or an invitation code. */
export const shortCodeSchema = z
  .string()
  .transform(normalizeCode)
  .pipe(z.string().regex(/^[A-Z0-9]{8}$/, 'Enter the 8-character code'));

/** The name of a person, device or remote app. */
export const displayNameSchema = storableTextSchema
  .trim()
  .min(1, 'Enter a name')
  .max(80, 'Use at most 80 characters')
  .regex(/^\P{Cc}*$/u, 'Use a single line of text');

/** An integer that arrives as a number in JSON and as text in a query string. */
export const queryIntegerSchema = z.coerce.number<number>().int().nonnegative();
/** A boolean that arrives as such in JSON and as text in a query string. */
export const queryBooleanSchema = z.union([z.boolean(), z.stringbool()]);
