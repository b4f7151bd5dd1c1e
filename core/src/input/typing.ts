const ARABIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;

/** Undoes what keyboards and pasting add: other digit sets, wide forms, direction marks, padding. */
export const foldTyping = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/[٠-٩]/g, digit => String(digit.charCodeAt(0) - ARABIC_ZERO))
    .replace(/[۰-۹]/g, digit => String(digit.charCodeAt(0) - PERSIAN_ZERO))
    .trim();

/** A serial, reset code or microchip number without its case, spaces and dashes. */
export const foldCode = (typed: string): string =>
  foldTyping(typed)
    .replace(/[\s_\u0640\u2010-\u2015\u2212-]/g, '')
    .toUpperCase();

/** Text as search compares it: without case, diacritics, spacing or variant Arabic letters. */
export const foldForSearch = (text: string): string =>
  foldCode(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[\u064b-\u065f]|\u0670/g, '')
    .replace(/['’ʼ]/g, '')
    .replace(/ٱ/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك');
