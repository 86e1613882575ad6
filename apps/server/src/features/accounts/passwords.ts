import { hash, verify } from '@node-rs/argon2';

/** The library's defaults are argon2id with OWASP's costs. */
export const hashPassword = (password: string): Promise<string> => hash(password);

/** Takes as long for an unknown account as for a known one. */
export async function passwordMatches(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hash(password);
  return false;
}
