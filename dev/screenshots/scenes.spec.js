/**
 * One Playwright test per scene. Each file in scenes/ exports `scenes`, which maps names to
 * `async ({ openPhone, openGuestPhone, t }) => void`. The first phone that a scene opens is captured.
 */
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../../test/acceptance/support/fixtures.js';
import { loadTranslator } from '../../test/acceptance/support/loadTranslator.js';
import { resolveFromRoot } from '../processes/paths.js';
import { captureVariant } from './captureVariant.js';
import { composeSheet } from './composeSheet.js';
import { selectVariants } from './variants.js';

const SERIOUS_IMPACTS = ['serious', 'critical'];

const variants = selectVariants(process.env.TILLTHEN_SCREENSHOT_VARIANT);
const languages = [...new Set(variants.map(variant => variant.language))];

const writeScreenshot = (name, file) => {
  const filePath = resolveFromRoot('screenshots', `${name}.png`);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, file);
};

const findSeriousViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
};

/** Runs `scene` on phones set to `language`, and resolves to those phones. */
const runScene = async (scene, language, { openPhone, openGuestPhone }) => {
  const phones = [];
  const bindLanguage = openAnyPhone => async options => {
    const phone = await openAnyPhone({ language, ...options });
    phones.push(phone);
    return phone;
  };
  await scene({
    openPhone: bindLanguage(openPhone),
    openGuestPhone: bindLanguage(openGuestPhone),
    t: await loadTranslator(language.split('-')[0]),
  });
  return phones;
};

const defineSceneTest = (name, scene) =>
  test(name, async ({ openPhone, openGuestPhone }) => {
    const files = [];
    for (const language of languages) {
      const phones = await runScene(scene, language, { openPhone, openGuestPhone });
      const { page } = phones[0];
      for (const variant of variants.filter(candidate => candidate.language === language)) {
        files.push(await captureVariant(page, variant));
        writeScreenshot(`${name}/${variant.name}`, files.at(-1));
        if (variant.isAudited) {
          expect.soft(await findSeriousViolations(page), `axe-core, ${variant.name}`).toEqual([]);
        }
      }
      await Promise.all(phones.map(phone => phone.close()));
    }
    writeScreenshot(name, composeSheet(files));
  });

const sceneFiles = readdirSync(resolveFromRoot('dev', 'screenshots', 'scenes'));
for (const file of sceneFiles.filter(name => name.endsWith('.js'))) {
  const { scenes } = await import(`./scenes/${file}`);
  for (const [sceneName, scene] of Object.entries(scenes)) {
    defineSceneTest(`${path.basename(file, '.js')}/${sceneName}`, scene);
  }
}
