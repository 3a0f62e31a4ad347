import Link from 'next/link';

import { PageTitle } from './_components/PageTitle';

const PHOTO_CARDS = [
  { title: 'Tread', description: 'Face on, to look for wear and damage.' },
  { title: 'Sidewall', description: 'To look for cracks and bulges, and read the size and age.' },
  { title: 'Whole wheel', description: 'To see whether the tyre looks flat.' },
];

export default function HomePage() {
  return (
    <>
      <PageTitle
        overline="Tyre checks on your phone"
        title="Three photos. One plain answer."
        description="Treadlight looks for visible wear and damage, reads the markings and tells you what it saw."
      />
      <ol className="card-grid">
        {PHOTO_CARDS.map(({ title, description }, index) => (
          <li key={title} className="card">
            <p className="overline">Photo {index + 1}</p>
            <h2>{title}</h2>
            <p className="muted">{description}</p>
          </li>
        ))}
      </ol>
      <h2>A history for every tyre</h2>
      <p>
        Each check is kept in your Garage, by vehicle and by tyre, so you can see what has changed
        and which tyre is due another look.
      </p>
      <p className="notice">
        Treadlight is for information only and doesn’t replace a tyre professional. Read the{' '}
        <Link href="/disclaimer">safety disclaimer</Link>.
      </p>
    </>
  );
}
