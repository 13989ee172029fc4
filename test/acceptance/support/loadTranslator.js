import { runnerImport } from 'vite';
import { resolveFromRoot } from '../../../dev/processes/paths.js';

let i18nModulePromise;

/** Resolves to the app's own `t` for `language`. Vite loads it, as Node cannot resolve src/. */
export const loadTranslator = async language => {
  i18nModulePromise ??= runnerImport(resolveFromRoot('src', 'text', 'createI18n.js'));
  const { module } = await i18nModulePromise;
  return module.createI18n(language).t;
};
