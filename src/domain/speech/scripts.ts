import type { Script } from './tokens';

const KATAKANA_CODE_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

export function getScript(character: string): Script {
  if (/\d/.test(character)) return 'arabic';
  if (/[a-z]/.test(character)) return 'latin';
  if (/[ぁ-ゖ]/.test(character)) return 'hiragana';
  if (/[ァ-ヺー]/.test(character)) return 'katakana';
  return /[\u4e00-\u9fff々〇○]/.test(character) ? 'kanji' : 'other';
}

export function isKana(script: Script): boolean {
  return script === 'hiragana' || script === 'katakana';
}

export function convertToKatakana(text: string): string {
  return text.replace(/[ぁ-ゖ]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) + KATAKANA_CODE_OFFSET),
  );
}
