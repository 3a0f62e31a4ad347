import type { Metadata } from 'next';

import { PageTitle } from '../_components/PageTitle';
import { SupportContact } from '../_components/SupportContact';
import { DeleteAccountForm } from './DeleteAccountForm';

export const metadata: Metadata = { title: 'Delete your account' };

export default function DeleteAccountPage() {
  return (
    <>
      <PageTitle
        overline="Your account"
        title="Delete your account"
        description="This removes your e-mail address, vehicles, checks, tyre records and photos. It can’t be undone."
      />
      <p className="notice">
        Deleting your account doesn’t cancel Premium. Cancel the subscription in your app store
        first.
      </p>

      <h2>In the app</h2>
      <p>
        Open <strong>Settings</strong> and choose <strong>Delete account</strong>. You can export
        your data there first.
      </p>

      <h2>Without the app</h2>
      <DeleteAccountForm />
      <SupportContact />
    </>
  );
}
