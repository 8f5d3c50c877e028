import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { cleanLine, cleanParagraphs, line, visibleLength } from '../src/text.ts';

test('line ends, stray spaces and composed accents give the same text', () => {
  assert.equal(cleanParagraphs('\uFEFF Cafe\u0301\r\nlot\r2 \n'), 'Café\nlot\n2');
  assert.equal(cleanLine('Cars \u00A0and\tcoffee\n'), 'Cars and coffee');
});

test('a flag, a family and an accent each count once', () => {
  assert.equal(visibleLength('🇸🇪👨‍👩‍👧‍👦e\u0301'), 3);
});

test('one character cannot carry an unbounded pile of accents', () => {
  assert.equal(line(10).isValidSync(`x${'\u0301'.repeat(500)}`), false);
});

test('cleaned text can be stored, and cleaning it again changes nothing', () => {
  const anyUnits = fc.array(fc.oneof(fc.nat(0x40), fc.nat(0xffff)));
  const property = fc.property(anyUnits, (codes) => {
    const clean = cleanParagraphs(String.fromCharCode(...codes));
    return clean.isWellFormed() && !clean.includes('\0') && cleanParagraphs(clean) === clean;
  });
  return fc.assert(property, { seed: 1, numRuns: 1000 });
});
