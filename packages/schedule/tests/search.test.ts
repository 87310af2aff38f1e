import { describe, expect, test } from 'vitest';
import { buildSearchIndex, searchActs } from '../src';
import { createAct, createBreak, createScheduleOf, listIds } from './support/builders';

const index = buildSearchIndex(
  createScheduleOf(
    createAct('korosi', 'Fri 18:00', 'Fri 19:00', { titleEn: 'Kőrösi Ármin', genre: 'Techno' }),
    createAct('gong', 'Fri 19:00', 'Fri 20:00', { titleEn: 'Gong Bath', titleHu: 'Gongfürdő', genre: 'Ének' }),
    createBreak('changeover', 'Fri 20:00', 'Fri 21:00', { titleEn: 'Break', genre: 'Silence' }),
    createAct('soren', 'Fri 21:00', 'Fri 22:00', { titleEn: 'Søren’s Band (live)' }),
    createAct('dust', 'Fri 22:00', 'Fri 23:00', { titleEn: 'Dust Radio', genre: 'dub' }),
    createAct('basalt', 'Fri 23:00', 'Sat 00:00', { titleEn: 'Basalt', genre: 'Techno' }),
  ),
);

describe('searchActs', () => {
  test.each([
    ['ignores case and accents in the title', 'korosi', ['korosi']],
    ['ignores case and accents in the query', 'BÁSÁLT', ['basalt']],
    ['matches the Hungarian title', 'furdo', ['gong']],
    ['matches the English title', 'bath', ['gong']],
    ['matches the genre', 'techno', ['korosi', 'basalt']],
    ['matches words in any order', ' armin  korosi ', ['korosi']],
    ['requires every word', 'dust bath', []],
    ['matches a stroked letter and a typographic apostrophe', "soren's", ['soren']],
    ['treats punctuation as text', '(li', ['soren']],
    ['never finds a break', 'break', []],
    ['lists every act for a blank query', ' ', ['korosi', 'gong', 'soren', 'dust', 'basalt']],
  ])('%s', (_, query, expectedIds) => {
    expect(listIds(searchActs(index, query, []))).toEqual(expectedIds);
  });

  test('keeps the acts of any selected genre', () => {
    expect(listIds(searchActs(index, '', ['dub', 'Techno']))).toEqual(['korosi', 'dust', 'basalt']);
  });

  test('applies the query and the genres together', () => {
    expect(listIds(searchActs(index, 'ba', ['Techno']))).toEqual(['basalt']);
  });
});

test("buildSearchIndex lists the acts' genres once, alphabetically regardless of case and accents", () => {
  expect(index.genres).toEqual(['dub', 'Ének', 'Techno']);
});
