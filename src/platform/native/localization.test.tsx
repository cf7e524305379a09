import { localization } from './localization';

const mockGetLocales = jest.fn();

jest.mock('expo-localization', () => ({ getLocales: () => mockGetLocales() }));

test.each([
  [['en', 'pt'], 'en'],
  [['pt', 'en'], 'pt-BR'],
  [['es'], 'pt-BR'],
  [[null], 'pt-BR'],
])('maps the preferred languages %j to %s', (languageCodes, expectedLanguage) => {
  mockGetLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  expect(localization.getLanguage()).toBe(expectedLanguage);
});
