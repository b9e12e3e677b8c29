import { getSharedPhotoName } from './shared-photo-name';

const AT = new Date(2027, 0, 10, 16, 5, 12).toISOString();

test.each([
  ['North field', 'North field 2027-01-10 16.05.12.jpg'],
  ['Pré d’Éloïse 🐴', 'Pré d’Éloïse 🐴 2027-01-10 16.05.12.jpg'],
  ['Gate/barn: #2', 'Gate barn 2 2027-01-10 16.05.12.jpg'],
  ['../..', '2027-01-10 16.05.12.jpg'],
])('names a photo of camera %j', (cameraName, expectedName) => {
  expect(getSharedPhotoName(cameraName, AT)).toBe(expectedName);
});
