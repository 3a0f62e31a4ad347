import { readFile } from 'node:fs/promises';

import { buildAnalysisResult } from '../stand-ins/stub-results';
import { extractPdfPages } from '../support/pdf-text';
import type { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';
import { answerChecklistItem, getGroup, selectRadio } from './support/tyre-steps';

async function photographNextTyre(app: AppPage) {
  await app.getButton('Take photos').click();
  await app.takePhotos();
  await app.getButton('Submit').click();
}

test('before a trip: a walk round and a checklist produce a summary, worst first', async ({
  app,
  page,
  backend,
  premiumUser,
}) => {
  const outcomes = [
    buildAnalysisResult({ tread: 'moderate' }),
    buildAnalysisResult({}, { sizeCode: '195/55R16' }),
    buildAnalysisResult({ sidewall: 'severe' }),
    buildAnalysisResult(),
  ];
  await premiumUser.createVehicle();
  await app.signIn(premiumUser);
  await app.openVehicle();

  await app.getButton('Walk round the car').click();
  for (const [index, outcome] of outcomes.entries()) {
    backend.analyser.setOutcome(outcome);
    await photographNextTyre(app);
    await expect.poll(() => backend.analyser.calls.length).toBe(index + 1);
  }
  await app.getButton(/^Checklist by hand/).click();
  await selectRadio(page, 'Spare');
  await answerChecklistItem(page, 'Spare or repair kit', 'Problem');
  await app.getButton('Save').click();

  await expect(getGroup(page, 'Car summary')).toContainText('4 of 4 checked');
  await expect(getGroup(page, 'Car summary')).toContainText(
    /Rear right.*Have this tyre checked by a professional/,
  );
  await expect(getGroup(page, 'What was found').getByRole('link')).toContainText([
    'Severe sidewall finding',
    'Different sizes on one axle',
    'Moderate tread finding',
    'Not ready to use',
  ]);
});

test('a used-car buyer: checks made offline reach the report once the network returns', async ({
  app,
  page,
  backend,
  user,
}) => {
  backend.analyser.setOutcome('old_tyre');
  await app.signIn(user);
  await expect(app.getHeading('No vehicles yet')).toBeVisible();

  await test.step('check the car offline', async () => {
    await app.disableNetwork();
    await app.addVehicle('Blue Škoda');
    await app.getButton('Walk round the car').click();
    await photographNextTyre(app);
    await photographNextTyre(app);
    await app.getButton(/^Checklist by hand/).click();
    await selectRadio(page, 'RL');
    await answerChecklistItem(page, 'Nails and screws', 'Problem');
    await app.getButton('Save').click();

    await expect(getGroup(page, 'What was found')).toContainText('Something stuck in the tread');
    expect((await user.get('/vehicles')).body.items).toEqual([]);
  });

  await test.step('share the report online', async () => {
    await app.enableNetwork();
    await expect(getGroup(page, 'Car summary')).toContainText('2 of 4 checked');
    const download = page.waitForEvent('download');
    await app.getButton('Share car report').click();
    const pdfPath = await (await download).path();
    const text = (await extractPdfPages(await readFile(pdfPath))).join(' ');

    expect(text).toMatch(/Blue Škoda/i);
    expect(text).toContain('at least ten years old');
    expect(text).toContain('Something stuck in the tread');
  });
});
