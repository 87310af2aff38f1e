import { createPayload } from '@mikor/schedule/dev';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev';

let database;
beforeAll(async () => {
  database = await createTemporaryDatabase(createPayload());
});
afterAll(() => database.drop());

test.each([
  ['sets SET ends_at = starts_at', 'ends_at_must_be_after_starts_at'],
  ["sets SET ends_at = starts_at + interval '24 hours 1 second'", 'set_must_last_at_most_24_hours'],
  ["sets SET stage_id = 'unknown'", 'stage_id_must_name_a_stage'],
  ["sets SET kind = 'talk'", 'kind_must_be_act_or_break'],
  ["sets SET title_en = ''", 'title_en_must_have_1_to_300_characters'],
  ["sets SET title_en = U&' \\00A0\\0009'", 'title_en_must_have_1_to_300_characters'],
  ["sets SET title_hu = repeat('ő', 301)", 'title_hu_must_have_1_to_300_characters'],
  ["sets SET description_hu = repeat('x', 4001)", 'description_hu_must_have_at_most_4000_characters'],
  ["sets SET description_en = repeat('x', 4001)", 'description_en_must_have_at_most_4000_characters'],
  ["sets SET genre = repeat('x', 301)", 'genre_must_have_at_most_300_characters'],
  ['sets SET festival_day = festival_day + 1', 'festival_day_must_be_the_start_date_or_the_day_before'],
  ['sets SET festival_day = festival_day - 2', 'festival_day_must_be_the_start_date_or_the_day_before'],
  ["stages SET lat = 'NaN'", 'lat_must_be_between_minus_90_and_90'],
  ['stages SET lng = 181', 'lng_must_be_between_minus_180_and_180'],
  ["festivals SET timezone = 'UTC'", 'timezone_must_be_europe_budapest'],
  ["festivals SET gates_open_at = 'infinity'", 'gates_open_at_must_be_in_the_years_2000_to_2999'],
])('UPDATE %s violates %s', async (statement, constraint) => {
  await expect(database.query(`UPDATE ${statement}`)).rejects.toMatchObject({ constraint });
});

test('values at the limits are accepted', async () => {
  const rows = await database.query(`
    UPDATE sets SET title_hu = repeat('ő', 300), description_en = repeat('x', 4000),
      ends_at = starts_at + interval '24 hours' RETURNING id`);
  expect(rows).toHaveLength(1);
});

test('a second festival is rejected', async () => {
  const statement = `INSERT INTO festivals (id, name_hu, name_en, gates_open_at, opening_day)
    VALUES ('second', 'Második', 'Second', '2026-08-12 12:00', '2026-08-12')`;
  await expect(database.query(statement)).rejects.toMatchObject({ constraint: 'festivals_must_have_at_most_one_row' });
});

test('a time without an offset is Budapest time', async () => {
  const [{ instant }] = await database.query("SELECT '2026-08-14 21:00'::timestamptz AS instant");
  expect(instant).toEqual(new Date('2026-08-14T19:00:00Z'));
});
