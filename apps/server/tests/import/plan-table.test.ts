import { describe, expect, test } from 'vitest';
import { createSetAt, HEADER, planCsv } from '../helpers/plan-rows';

const SLOT = '2026-08-14,Oasis,21:00,22:00';
const yoga = createSetAt('yoga', 'Morning Yoga', '14T21:00', {
  titleHu: 'Reggeli jóga',
  genre: 'Yoga',
  descriptionHu: 'Hozz matracot',
  descriptionEn: 'Bring a mat',
});

describe('a new set', () => {
  test('takes one title for both languages and a readable ID', async () => {
    expect(await planCsv([HEADER, `${SLOT},Őszi Szél`])).toMatchObject([
      { id: 'oszi-szel-2026-08-14', kind: 'act', titleHu: 'Őszi Szél', titleEn: 'Őszi Szél' },
    ]);
  });

  test.each(['Break', 'SZÜNET'])('titled %s is a break', async (title) => {
    const [, set] = await planCsv([HEADER, `${SLOT},A`, `2026-08-14,Oasis,22:00,22:30,${title}`]);
    expect(set).toMatchObject({ kind: 'break', titleHu: 'Szünet', titleEn: 'Break' });
  });

  test.each(['yoga terrace', 'JÓGA TERASZ', 'yoga-terrace'])('finds the stage %s', async (stage) => {
    expect(await planCsv([HEADER, `2026-08-14,${stage},9:00,10:00,A`])).toMatchObject([{ stageId: 'yoga-terrace' }]);
  });

  test('never takes the ID of a removed set with another title', async () => {
    const removed = [createSetAt('a-2026-08-14', 'Other', '14T12:00')];
    expect(await planCsv([HEADER, `${SLOT},A`], { removed })).toMatchObject([{ id: 'a-2026-08-14-2' }]);
  });
});

describe('a partial file', () => {
  const planOverYoga = (...lines) => planCsv(lines, { stored: [yoga] });

  test.each(['Morning Yoga', 'Reggeli jóga'])('with the single title %s changes nothing', async (title) => {
    expect(await planOverYoga(HEADER, `${SLOT},${title}`)).toEqual([yoga]);
  });

  test('with only IDs and genres changes only the genre', async () => {
    expect(await planOverYoga('id,genre', 'yoga,Hatha')).toEqual([{ ...yoga, genre: 'Hatha' }]);
  });

  test('with one language leaves the other', async () => {
    expect(await planOverYoga('id,title_en,description_en', 'yoga,Dawn Yoga,Mats provided')).toEqual([
      { ...yoga, titleEn: 'Dawn Yoga', descriptionEn: 'Mats provided' },
    ]);
  });

  test('that changes the case of one title leaves the other', async () => {
    expect(await planOverYoga('title', 'MORNING YOGA')).toEqual([{ ...yoga, titleEn: 'MORNING YOGA' }]);
  });

  test('clears a value with an empty cell', async () => {
    expect(await planOverYoga('id,genre', 'yoga,')).toEqual([{ ...yoga, genre: undefined }]);
  });

  test('with one stored description keeps both', async () => {
    expect(await planOverYoga('id,description', 'yoga,Bring a mat')).toEqual([yoga]);
  });

  test('with a new description must name its language', async () => {
    await expect(planOverYoga('id,description', 'yoga,New')).rejects.toThrow('--column description_hu=HEADER');
  });

  test('keeps the kind of a break that has another title', async () => {
    const changeover = createSetAt('b', 'Changeover', '14T22:00', { kind: 'break' });
    expect(await planCsv(['title', 'Morning Yoga', 'Changeover'], { stored: [yoga, changeover] })).toEqual([
      yoga,
      changeover,
    ]);
  });

  test('without times cannot address a repeated title', async () => {
    const stored = [yoga, createSetAt('yoga-2', 'Morning Yoga', '15T21:00')];
    await expect(planCsv(['title,genre', 'Morning Yoga,Hatha'], { stored })).rejects.toThrow('2 sets have this title');
  });
});

describe('errors', () => {
  test('come all at once, each with row, column, value and expectation', async () => {
    const lines = [
      'Line-up',
      HEADER,
      '2026-08-14,Dome,21:00,22:00,A',
      '',
      '2062-08-14,Oasis,21:00,22:00,B',
      `${SLOT},${'x'.repeat(301)}`,
      '2026-08-14,Oasis,21:00,2026-08-16 21:00,C',
      `${SLOT},#NAME?`,
      `${SLOT},`,
    ];
    const { message } = await planCsv(lines).catch((error) => error);
    expect(message.split('\n')).toEqual([
      'Nothing was published. The file has 6 errors:',
      '  Row 3, column "stage", value "Dome": Expected one of the stages Oasis, Wadi, Yoga Terrace',
      '  Row 5, column "date", value "2062-08-14": Expected a date from 2026-08-05 to 2026-09-02, around the opening day 2026-08-12',
      `  Row 6, column "title", value "${'x'.repeat(60)}…": Expected at most 300 characters`,
      '  Row 7, column "end", value "2026-08-16 21:00": Expected at most 24 hours after startsAt',
      '  Row 8, column "title", value "#NAME?": Expected text, but this is the error of a formula',
      '  Row 9, column "title", value "": Expected a title',
    ]);
  });

  test.each([
    [
      'a repeated ID',
      [`id,${HEADER}`, `a,${SLOT},A`, `a,${SLOT},B`],
      'Row 3, column "id", value "a": Expected a unique',
    ],
    ['only breaks', [HEADER, `${SLOT},Break`], 'Expected at least one act'],
    ['a new set without times', ['title,stage', 'A,Oasis'], 'needs more columns: start, end'],
    ['times without a date', ['stage,start,end,title', 'Oasis,21:00,22:00,A'], '--column date=HEADER'],
    [
      'a date that contradicts the start',
      [HEADER, '2026-08-16,Oasis,2026-08-14 21:00,22:00,A'],
      'the date of the start',
    ],
    ['a wrong festival day', [`festival_day,${HEADER}`, `2026-08-12,${SLOT},A`], 'column "festival_day"'],
  ])('include %s', async (_, lines, message) => {
    await expect(planCsv(lines)).rejects.toThrow(message);
  });

  test('include a payload over the size limit', async () => {
    const rows = Array.from({ length: 600 }, (_, index) => `${SLOT},Act ${index},${'x'.repeat(4000)}`);
    await expect(planCsv([`${HEADER},description`, ...rows])).rejects.toThrow('Expected at most 2000000 bytes');
  });
});
