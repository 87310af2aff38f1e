import { mergeFavourites, setFavourite } from '@mikor/schedule';
import { buildSnapshotVector } from '../vectors/build-snapshot-vector';
import favouriteVectors from '../vectors/favourites.json';
import entryVectors from '../vectors/snapshot-entries.json';
import snapshotVector from '../vectors/snapshot.json';

// The XCTest suite in ios/MikorKit reads the same files.

describe('favourites.json', () => {
  test.each(favouriteVectors.merges)('merge: $name', ({ local, remote, now, expected }) => {
    expect(mergeFavourites(local, remote, now)).toEqual(expected);
    expect(mergeFavourites(remote, local, now)).toEqual(expected);
  });

  test.each(favouriteVectors.changes)('change: $name', ({ favourites, setId, isFavourite, now, expected }) => {
    expect(setFavourite(favourites, setId, isFavourite, now)).toEqual(expected);
  });
});

describe('snapshot.json', () => {
  test('is the output of buildSharedSnapshot (tests/vectors/update-snapshot.ts rewrites it)', () => {
    expect(buildSnapshotVector()).toEqual(snapshotVector);
  });
});

describe('snapshot-entries.json', () => {
  test.each(entryVectors)('the entry $name', ({ stageId, at, expected }) => {
    const { entries } = buildSnapshotVector().stages.find((stage) => stage.id === stageId);

    const { kind, setId, nextSetId, endTimeText } = entries.findLast((entry) => entry.startsAt <= Date.parse(at));

    expect({ kind, setId, nextSetId, endTimeText }).toEqual(expected);
  });
});
