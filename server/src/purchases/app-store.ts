import { X509Certificate } from 'node:crypto';
import { COLOURS_PRODUCT_ID } from '@timeline/core/purchases/schemas';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { notGenuine, type ReceiptChecker } from './verdict';

// Apple's root also stands behind certificates whose keys developers hold. Only the store's own carry these.
export const STORE_SIGNER_MARK = '1.2.840.113635.100.6.11.1';
export const STORE_ISSUER_MARK = '1.2.840.113635.100.6.2.1';

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  signedDate: z.number(),
  revocationDate: z.number().nullish(),
});
type Transaction = z.infer<typeof transactionSchema>;

const isIssuedBy = (certificate: X509Certificate, issuer: X509Certificate): boolean =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);

/** The transaction, if the store signed it. The root that the token brings along is never trusted. */
async function signedTransaction(token: string, root: X509Certificate): Promise<Transaction | undefined> {
  const { x5c } = decodeProtectedHeader(token);
  if (x5c?.length !== 3) return undefined;
  const signer = new X509Certificate(Buffer.from(x5c[0]!, 'base64'));
  const issuer = new X509Certificate(Buffer.from(x5c[1]!, 'base64'));
  if (!isIssuedBy(signer, issuer) || !isIssuedBy(issuer, root)) return undefined;

  // Node does not list a certificate's extensions. This library is large, so it loads with the first receipt.
  const x509 = await import('@peculiar/x509');
  const carries = ({ raw }: X509Certificate, mark: string): boolean =>
    !!new x509.X509Certificate(raw).getExtension(mark);
  if (!carries(signer, STORE_SIGNER_MARK) || !carries(issuer, STORE_ISSUER_MARK)) return undefined;

  const { payload } = await compactVerify(token, signer.publicKey, { algorithms: ['ES256'] });
  const transaction = transactionSchema.parse(JSON.parse(Buffer.from(payload).toString()));
  const wasValid = ({ validFrom, validTo }: X509Certificate): boolean =>
    Date.parse(validFrom) <= transaction.signedDate && transaction.signedDate <= Date.parse(validTo);
  return [signer, issuer, root].every(wasValid) ? transaction : undefined;
}

/** Checks the App Store's signed transactions here, with no call to Apple. */
export function appStoreChecker(rootFile: Buffer, bundleId: string, environments: string[]): ReceiptChecker {
  const root = new X509Certificate(rootFile);
  return async (token) => {
    const transaction = await signedTransaction(token, root).catch(() => undefined);
    if (!transaction) throw notGenuine('was not signed by the App Store');
    if (transaction.bundleId !== bundleId) throw notGenuine('is for another app');
    if (transaction.productId !== COLOURS_PRODUCT_ID) throw notGenuine('is for another product');
    if (!environments.includes(transaction.environment))
      throw notGenuine(`is from the store's ${transaction.environment} environment`);
    return {
      transactionId: transaction.originalTransactionId,
      state: transaction.revocationDate ? 'refunded' : 'bought',
      verifiedAt: new Date(transaction.signedDate),
    };
  };
}
