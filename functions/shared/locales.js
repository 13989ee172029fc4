export const LOCALES = ['en', 'fr', 'es', 'ar'];
export const DEFAULT_LOCALE = 'en';
