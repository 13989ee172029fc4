const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

/**
 * A scene runs once per language, and its variants are captured in this order. Large text comes
 * last because it cannot be undone. `isAudited` variants are checked with axe-core.
 */
const VARIANTS = [
  { name: 'light-390', language: 'en-GB', viewport: LARGE_PHONE, isAudited: true },
  { name: 'dark-390', language: 'en-GB', viewport: LARGE_PHONE, isDark: true, isAudited: true },
  { name: 'light-320', language: 'en-GB', viewport: SMALL_PHONE },
  { name: 'dark-320', language: 'en-GB', viewport: SMALL_PHONE, isDark: true },
  { name: 'large-text-390', language: 'en-GB', viewport: LARGE_PHONE, hasLargeText: true },
  { name: 'arabic-390', language: 'ar-MA', viewport: LARGE_PHONE, isAudited: true },
  { name: 'arabic-320', language: 'ar-MA', viewport: SMALL_PHONE },
  { name: 'french-320', language: 'fr-FR', viewport: SMALL_PHONE, isOptional: true },
  { name: 'spanish-320', language: 'es-ES', viewport: SMALL_PHONE, isOptional: true },
];

/** Returns the variants whose names match `pattern`, or all but the optional ones without it. */
export const selectVariants = pattern => {
  const variants = VARIANTS.filter(({ name, isOptional }) =>
    pattern ? new RegExp(pattern).test(name) : !isOptional,
  );
  if (variants.length === 0) {
    const names = VARIANTS.map(({ name }) => name).join(', ');
    throw new Error(`--variant must match one of ${names}, received ${pattern}`);
  }
  return variants;
};
