import { createSeenPassages, isPassageUnseen } from '@/helpers/seen-passages';
import { seenPassagesStore } from '@/stores/seen-passages.store';
import { buildPassage, CAMERA_ID, getPastTime } from '@/testing/builders';
import { seedCamera } from '@/testing/stores';

import { markPassageSeen, markPassagesSeenUntil } from './seen-passages';

const older = buildPassage({ at: getPastTime(120_000) });
const newer = buildPassage({ at: getPastTime(60_000) });

const getUnseenPassages = () =>
  [newer, older].filter((passage) =>
    isPassageUnseen(seenPassagesStore.getValue(CAMERA_ID)!, passage),
  );

test('a passage from before the link counts as seen', () => {
  expect(isPassageUnseen(createSeenPassages(newer.at), older)).toBe(false);
});

test('opening a passage leaves older ones unseen', () => {
  seedCamera();

  markPassageSeen(newer);

  expect(getUnseenPassages()).toEqual([older]);
});

test('marking up to a time leaves later passages unseen', () => {
  seedCamera();

  markPassagesSeenUntil(CAMERA_ID, Date.parse(older.at));

  expect(getUnseenPassages()).toEqual([newer]);
});

test('the seen time never moves back', () => {
  seedCamera();
  markPassagesSeenUntil(CAMERA_ID, Date.parse(newer.at));

  markPassagesSeenUntil(CAMERA_ID, Date.parse(older.at));

  expect(getUnseenPassages()).toEqual([]);
});

test('stores nothing for a removed camera', () => {
  markPassagesSeenUntil(CAMERA_ID, Date.now());

  expect(seenPassagesStore.getValue(CAMERA_ID)).toBeUndefined();
});
