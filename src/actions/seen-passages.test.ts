import { createSeenPassages, isPassageUnseen } from '@/helpers/seen-passages';
import { seenPassagesStore } from '@/stores/seen-passages.store';
import { buildPassage, CAMERA_ID, getPastTime } from '@/testing/builders';
import { seedCamera } from '@/testing/stores';

import {
  markListSeen,
  markPassageSeen,
  recordLatePassages,
} from './seen-passages';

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

  markListSeen([older]);

  expect(getUnseenPassages()).toEqual([newer]);
});

test('the seen time never moves back', () => {
  seedCamera();
  markListSeen([newer, older]);

  markListSeen([older]);

  expect(getUnseenPassages()).toEqual([]);
});

test('stores nothing for a removed camera', () => {
  markListSeen([newer]);

  expect(seenPassagesStore.getValue(CAMERA_ID)).toBeUndefined();
});

test('a passage that arrives after a newer, seen one is unseen', () => {
  seedCamera();
  markListSeen([newer]);

  recordLatePassages(CAMERA_ID, [older]);

  expect(getUnseenPassages()).toEqual([older]);
});

test('a late passage is seen once the list has shown it', () => {
  seedCamera();
  markListSeen([newer]);
  recordLatePassages(CAMERA_ID, [older]);

  markListSeen([newer, older]);

  expect(getUnseenPassages()).toEqual([]);
});
