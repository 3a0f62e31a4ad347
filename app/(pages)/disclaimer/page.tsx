import { DISCLAIMER_PARAGRAPHS } from '@treadlight/domain/disclaimer';
import { RATING_DESCRIPTIONS, RATING_LABELS } from '@treadlight/domain/labels';
import { RATINGS } from '@treadlight/domain/rating';
import type { Metadata } from 'next';

import { PageTitle } from '../_components/PageTitle';

export const metadata: Metadata = { title: 'Safety disclaimer' };

export default function DisclaimerPage() {
  return (
    <>
      <PageTitle
        overline="Before you drive"
        title="Safety disclaimer"
        description="What a Treadlight result is, and what it isn’t."
      />
      <section className="card notice">
        {DISCLAIMER_PARAGRAPHS.map((paragraph) => (
          <p key={paragraph}>{paragraph}</p>
        ))}
      </section>

      <h2>What the ratings mean</h2>
      <ul>
        {RATINGS.map((rating) => (
          <li key={rating}>
            <strong>{RATING_LABELS[rating]}.</strong> {RATING_DESCRIPTIONS[rating]}
          </li>
        ))}
      </ul>
      <p>Even Good doesn’t mean that a tyre is safe or legal.</p>

      <h2>What a photo can’t show</h2>
      <ul>
        <li>Tyre pressure, or tread depth in millimetres</li>
        <li>Damage inside the tyre or on its inner wall</li>
        <li>Any part of the tyre that is out of the picture</li>
        <li>Wheel nuts behind a trim</li>
      </ul>
    </>
  );
}
