import { find } from 'linkifyjs';

const SAFE_URL_PATTERN = /^(https?:\/\/|mailto:)/i;
// These characters can make a link look like another address.
const BIDI_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/;

/** Splits `text` into `{ text, start, url }` parts. Only web and email addresses have a `url`. */
export const splitLinks = text => {
  const links = BIDI_CONTROLS.test(text) ? [] : find(text, { defaultProtocol: 'https' });
  const parts = [];
  let position = 0;

  links
    .filter(({ href }) => SAFE_URL_PATTERN.test(href))
    .forEach(({ start, end, href }) => {
      parts.push({ text: text.slice(position, start), start: position });
      parts.push({ text: text.slice(start, end), start, url: href });
      position = end;
    });
  parts.push({ text: text.slice(position), start: position });

  return parts.filter(part => part.text !== '');
};
