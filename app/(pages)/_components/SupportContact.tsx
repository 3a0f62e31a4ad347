import { connection } from 'next/server';

import { getApiContext } from '@/lib/context';

export async function SupportContact() {
  // Settings exist only at run time, so this must not be prerendered.
  await connection();
  const supportEmail = getApiContext().settings.SUPPORT_EMAIL;
  if (!supportEmail) return null;
  return (
    <>
      <h2>Contact us</h2>
      <p>
        For help, or any question about your data, write to{' '}
        <a href={`mailto:${supportEmail}`}>{supportEmail}</a>.
      </p>
    </>
  );
}
