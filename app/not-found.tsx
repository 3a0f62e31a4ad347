import Link from 'next/link';

import { PageTitle } from './(pages)/_components/PageTitle';

export default function NotFoundPage() {
  return (
    <>
      <PageTitle
        overline="Error 404"
        title="Page not found"
        description="The link may be mistyped or out of date."
      />
      <Link href="/">Go to the home page</Link>
    </>
  );
}
