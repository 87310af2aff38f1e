import { expect, test } from 'vitest';
import { createSet, createStage } from '../dev';
import { getSetDescription, getSetTitle, getStageName, selectLanguage } from '../src';
import { createScheduleOf } from './support/builders';

test.each([
  ['hu', 'hu'],
  ['hu-RO', 'hu'],
  ['en-HU', 'en'],
  ['hup', 'en'],
  ['de-DE', 'en'],
])('selectLanguage for %s is %s', (languageTag, expected) => {
  expect(selectLanguage(languageTag)).toBe(expected);
});

test('getStageName follows the language', () => {
  const stage = createStage({ nameHu: 'Jógaterasz', nameEn: 'Yoga Terrace' });
  expect([getStageName(stage, 'hu'), getStageName(stage, 'en')]).toEqual(['Jógaterasz', 'Yoga Terrace']);
});

test('getSetTitle follows the language', () => {
  const set = { titleHu: 'Gongfürdő', titleEn: 'Gong Bath' };
  expect([getSetTitle(set, 'hu'), getSetTitle(set, 'en')]).toEqual(['Gongfürdő', 'Gong Bath']);
});

test.each([
  [{ descriptionHu: 'Leírás', descriptionEn: 'Text' }, ['Leírás', 'Text']],
  [{ descriptionHu: 'Leírás' }, ['Leírás', 'Leírás']],
  [{ descriptionHu: ' ', descriptionEn: 'Text' }, ['Text', 'Text']],
  [{}, [undefined, undefined]],
])('getSetDescription of %j in Hungarian and English is %j', (descriptions, expected) => {
  const { firstAct } = createScheduleOf(createSet(descriptions));
  expect([getSetDescription(firstAct, 'hu'), getSetDescription(firstAct, 'en')]).toEqual(expected);
});
