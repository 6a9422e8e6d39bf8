import { zipObject } from 'es-toolkit/array';

const FORMS = {
  sup: zipObject(
    [...'0123456789+-−=()abcdefghijklmnoprstuvwxyz'],
    [...'⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ'],
  ),
  sub: zipObject([...'0123456789+-−=()ijknx'], [...'₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎ᵢⱼₖₙₓ']),
};

/**
 * Native text cannot be moved off its baseline, so this gives Unicode's raised
 * or lowered characters. Words, and text that has no such form, give undefined.
 */
export function shiftedText(text: string, tag: keyof typeof FORMS) {
  if (/[a-z]{3}/.test(text)) return undefined;
  const letters = [...text].map(letter => FORMS[tag][letter]);
  return letters.every(Boolean) ? letters.join('') : undefined;
}
