import { createHmac, hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_ALPHABET, TYPED_CODE_LENGTH } from '../../rules/codes.js';

const SIGNATURE_LENGTH = 22;
const QR_PATTERN =
  /^(?<purpose>pass|comp|table)\.(?<id>[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.(?<signature>[\w-]{22})$/;

/** 256 random bits, safe in a URL: for sessions and QR secrets. */
export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** A random code that a person can read out and type. */
export function generateCode(length = TYPED_CODE_LENGTH) {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** About 140 random bits, for a link that carries a pass or a seat. */
export function generateLinkCode() {
  return generateCode(32);
}

export function hashSecret(secret) {
  return hash('sha256', secret, 'buffer');
}

function calculateSignature(purpose, { id, qrSecret }) {
  return createHmac('sha256', qrSecret)
    .update(`${purpose}.${id}`)
    .digest('base64url')
    .slice(0, SIGNATURE_LENGTH);
}

/** `purpose` is pass, comp or table. It is signed too, so one kind of QR never works as another. */
export function signQr(purpose, record) {
  return `${purpose}.${record.id}.${calculateSignature(purpose, record)}`;
}

/** Returns `{ purpose, id, signature }`, or null if `text` is not one of our QR payloads. */
export function parseQr(text) {
  return text.trim().match(QR_PATTERN)?.groups ?? null;
}

export function verifyQr({ purpose, signature }, record) {
  return timingSafeEqual(Buffer.from(signature), Buffer.from(calculateSignature(purpose, record)));
}
