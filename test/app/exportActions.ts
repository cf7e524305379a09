import { waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';

import { pressButton } from './interactions';
import type { RunningApp } from './renderApp';

/** Picks an option in the open export sheet, and returns the file that is shared. */
export async function exportFile({ platform }: RunningApp, optionName: RegExp) {
  await pressButton(optionName);
  await waitFor(() => expect(platform.records.sharedFiles).toHaveLength(1));
  await pressButton('Done');
  return platform.records.sharedFiles.splice(0)[0];
}

export function parseCsv(text: string): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(text, { delimiter: ';', header: true, skipEmptyLines: true }).data;
}
