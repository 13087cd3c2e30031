import { createPassToken, getPassWindow } from '@/utils/access/passToken';

test('the token equals the example in docs/door-readers.md', () => {
  const token = createPassToken({
    personId: '0f8fad5b-d9cb-469f-a165-70867728950e',
    keyId: '7C9E6679742540DE944BE07FC1F90AE7',
    signingKey: '0b'.repeat(32),
    windowIndex: 29_993_820,
  });

  expect(token).toBe(
    'P1.0F8FAD5BD9CB469FA16570867728950E.7C9E6679742540DE944BE07FC1F90AE7.29993820.B5373E5520261F0389A57BA862E8CF7E',
  );
});

test.each([
  ['2027-01-11T09:00:00.000+08:00', { windowIndex: 29_993_820, remainingSeconds: 60 }],
  ['2027-01-11T09:00:59.999+08:00', { windowIndex: 29_993_820, remainingSeconds: 1 }],
  ['2027-01-11T09:01:00.000+08:00', { windowIndex: 29_993_821, remainingSeconds: 60 }],
])('the window at %s is %j', (instant, expectedWindow) => {
  expect(getPassWindow(Date.parse(instant))).toEqual(expectedWindow);
});
