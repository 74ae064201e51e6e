import { bareCode } from "./typed-text";

// ISO 6346 gives A the value 10 and counts up, passing over multiples of 11.
const VALUES = "0123456789A?BCDEFGHIJK?LMNOPQRSTU?VWXYZ";

export function containerCheckDigit(firstTen: string): number {
  const sum = [...firstTen].reduce((total, sign, place) => total + VALUES.indexOf(sign) * 2 ** place, 0);
  return (sum % 11) % 10;
}

export function readContainerNumber(typed: string): { number: string } | { problem: string } {
  const number = bareCode(typed);
  if (!/^[A-Z]{3}[UJZ]\d{7}$/.test(number)) {
    return {
      problem: "A container number is four letters ending in U, then seven digits, like CSQU 305438 3.",
    };
  }
  const expected = containerCheckDigit(number.slice(0, 10));
  if (Number(number[10]) === expected) return { number };
  return {
    problem: `The check digit of ${number} should be ${expected}, so a letter or digit is wrong. Check it against the papers.`,
  };
}
